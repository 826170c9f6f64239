import { notificationRoutes } from '@/types/notifications';
import { accountDeleted } from '../accounts/events';
import { mailNotice, pushNotice, queueDeliveries } from '../notifications/deliver';
import { sendJobAlerts } from '../notifications/jobAlerts';
import { erasePreferences, readPreferences, setPreference } from '../notifications/preferences';
import { readPushReceipts, registerPushToken } from '../notifications/pushTokens';
import { mountUnsubscribe } from '../notifications/unsubscribe';
import { handle, type Capability } from '../platform/capability';
import {
  clearDeliveryFault,
  countDeliveryFaults,
  listDeliveryFaults,
} from '../platform/deliveryFaults';
import { onEvent } from '../platform/events';
import { noticesGiven } from '../platform/notify';

export const notifications: Capability = {
  routes: [
    handle(notificationRoutes.readPreferences, (ctx, { actor }) =>
      readPreferences(ctx, actor.userId),
    ),
    handle(notificationRoutes.setPreference, async (ctx, { actor, body }) => {
      await setPreference(ctx, actor.userId, body);
      return readPreferences(ctx, actor.userId);
    }),
    handle(notificationRoutes.registerPushToken, async (ctx, { actor, body }) => {
      await registerPushToken(ctx, actor.sessionId, body.token);
      return {};
    }),
    handle(notificationRoutes.listDeliveryFaults, async (ctx) => ({
      faults: await listDeliveryFaults(ctx),
    })),
    handle(notificationRoutes.clearDeliveryFault, async (ctx, { params }) => {
      await clearDeliveryFault(ctx, params.id);
      return {};
    }),
  ],
  mount: mountUnsubscribe,
  countWaiting: async (ctx, { role }) =>
    role === 'operator' ? { Deliveries: await countDeliveryFaults(ctx) } : {},
  jobs: [mailNotice, pushNotice],
  sweeps: [sendJobAlerts, readPushReceipts],
  reactions: [
    onEvent(noticesGiven, queueDeliveries),
    onEvent(accountDeleted, (ctx, { userId }) => erasePreferences(ctx, userId)),
  ],
};
