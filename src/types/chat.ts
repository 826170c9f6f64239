import * as z from 'zod';
import { byId, done, pageOf, pageQuery, route } from './contract';
import { id, instant, text } from './fields';
import { fileInfo } from './files';
import { hiringSteps } from './hiringSteps';
import { sides } from './vocabulary';

const maxMessageLength = 4000;

const entry = z.object({
  id,
  conversationId: id,
  /** Counts a conversation's messages and steps from 1 without gaps, so a missed one shows. */
  sequence: z.int(),
  sentAt: instant,
});

export const message = entry.extend({
  kind: z.literal('message'),
  clientId: id,
  senderId: id,
  senderSide: z.enum(sides),
  senderName: z.string(),
  /** Which member of the facility wrote it. Only their own team is told. */
  senderEmail: z.string().nullable(),
  body: z.string(),
  attachmentRef: id.nullable(),
  attachment: fileInfo.nullable(),
});
export type Message = z.infer<typeof message>;

const step = entry.extend({ kind: z.literal('step'), step: z.enum(hiringSteps) });
export type Step = z.infer<typeof step>;

export const threadEntry = z.discriminatedUnion('kind', [message, step]);
export type ThreadEntry = z.infer<typeof threadEntry>;

export const conversation = z.object({
  id,
  applicationId: id,
  participantIds: z.array(id),
  lastMessageAt: instant,
  /** The other side's name. */
  withName: z.string(),
  jobTitle: z.string(),
  latest: threadEntry.nullable(),
  unreadCount: z.int(),
  /** Why the caller can only read it, if so. */
  closedBecause: z.string().nullable(),
  /** The caller's side has blocked the other, and can lift that. */
  hasBlocked: z.boolean().default(false),
});
export type Conversation = z.infer<typeof conversation>;

export const messageBody = text(maxMessageLength, 'Write a message.');

export const newMessage = z
  .object({
    conversationId: id,
    clientId: z.guid('Give each message a UUID of its own.').toLowerCase(),
    body: messageBody.default(''),
    attachmentRef: id.nullish(),
  })
  .refine(({ body, attachmentRef }) => body !== '' || !!attachmentRef, {
    path: ['body'],
    error: 'Write a message or attach a file.',
  });
export type NewMessage = z.output<typeof newMessage>;

export const chatRoutes = {
  list: route({
    method: 'GET',
    path: '/conversations',
    summary: "The caller's conversations, most recently active first",
    access: sides,
    query: pageQuery,
    response: pageOf(conversation),
  }),
  read: route({
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One conversation',
    access: sides,
    params: byId,
    response: conversation,
  }),
  listMessages: route({
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'Its messages, newest first',
    access: sides,
    params: byId,
    query: pageQuery,
    response: pageOf(message),
  }),
  listThread: route({
    method: 'GET',
    path: '/conversations/:id/thread',
    summary: 'Its messages and hiring steps, newest first. Any sequence number serves as a cursor',
    access: sides,
    params: byId,
    query: pageQuery,
    response: pageOf(threadEntry),
  }),
  markRead: route({
    method: 'POST',
    path: '/conversations/:id/read',
    summary: 'Notes that the caller has read up to a sequence number, or else everything',
    access: sides,
    params: byId,
    body: z.object({ sequence: z.int32().min(0).optional() }),
    response: done,
  }),
};
