import * as z from 'zod';
import { byId, done, route } from './contract';
import { id, instant } from './fields';
import { topics } from './topics';
import { roles } from './vocabulary';

/** The app makes this channel, and each push names it. */
export const androidChannel = 'default';

export const optionalTopic = z
  .enum(topics)
  .exclude(['account'], 'That is not a topic that can be turned off.');
export type OptionalTopic = z.infer<typeof optionalTopic>;

const channels = z.object({
  byPush: z.boolean('Use true or false.'),
  byEmail: z.boolean('Use true or false.'),
});
export type Channels = z.infer<typeof channels>;

export const preferences = z.record(optionalTopic, channels);
export type Preferences = z.infer<typeof preferences>;

export const deliveryFault = z.object({
  id,
  channel: z.enum(['mail', 'push', 'storage']),
  cause: z.string(),
  count: z.int(),
  firstAt: instant,
  lastAt: instant,
});
export type DeliveryFault = z.infer<typeof deliveryFault>;
export type DeliveryChannel = DeliveryFault['channel'];

export const notificationRoutes = {
  readPreferences: route({
    method: 'GET',
    path: '/me/notifications',
    summary: 'Which topics reach the caller, by push and by e-mail',
    access: roles,
    response: preferences,
  }),
  setPreference: route({
    method: 'PATCH',
    path: '/me/notifications',
    summary: "Turns one topic's push or e-mail on or off",
    access: roles,
    body: channels.partial().extend({ topic: optionalTopic }),
    response: preferences,
  }),
  registerPushToken: route({
    method: 'POST',
    path: '/me/push-tokens',
    summary: 'Sends push notifications to this phone until its session ends',
    access: roles,
    body: z.object({
      token: z
        .string('Give an Expo push token.')
        .regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/, 'Give an Expo push token.'),
    }),
    response: done,
  }),
  listDeliveryFaults: route({
    method: 'GET',
    path: '/delivery-faults',
    summary:
      'The ways in which the mail server, the push service or file storage has failed, latest first',
    access: ['operator'],
    response: z.object({ faults: z.array(deliveryFault) }),
  }),
  clearDeliveryFault: route({
    method: 'DELETE',
    path: '/delivery-faults/:id',
    summary: 'Clears a fault, which returns if it happens again',
    access: ['operator'],
    params: byId,
    response: done,
  }),
};
