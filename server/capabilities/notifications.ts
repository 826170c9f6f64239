import { notificationRoutes } from '@/types/notifications';
import { accountDeleted } from '../accounts/events';
import { mailNotice, pushNotice, queueDeliveries } from '../notifications/deliver';
import { sendJobAlerts } from '../notifications/jobAlerts';
import { erasePreferences, readPreferences, setPreference } from '../notifications/preferences';
import { dropDeadTokens, registerPushToken } from '../notifications/pushTokens';
import { handle, type Capability } from '../platform/capability';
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
  ],
  jobs: [mailNotice, pushNotice],
  sweeps: [sendJobAlerts, dropDeadTokens],
  reactions: [
    onEvent(noticesGiven, queueDeliveries),
    onEvent(accountDeleted, (ctx, { userId }) => erasePreferences(ctx, userId)),
  ],
};
