import * as z from 'zod';
import { radiologistProfile } from './accounts';
import { byId, done, maxSearchLength, pageOf, route } from './contract';
import { instant, line, text } from './fields';
import { itemStatuses } from './packets';
import { approval, itemName, queueQuery } from './verification';

const decidedItem = itemName.extend({
  fullName: z.string(),
  status: z.enum(itemStatuses),
  checkedAt: instant.nullable(),
});
export type DecidedItem = z.infer<typeof decidedItem>;

const decidedQuery = queueQuery.extend({ search: text(maxSearchLength).default('') });
export type DecidedQuery = z.output<typeof decidedQuery>;

export const reopening = approval.extend({
  reason: line(500, 'Say why this needs a second look.'),
});

export const reopeningRoutes = {
  listDecided: route({
    method: 'GET',
    path: '/verification-decisions',
    summary: "The decisions that can be reopened, latest first, by the radiologist's name or NPI",
    access: ['operator'],
    query: decidedQuery,
    response: pageOf(decidedItem),
  }),
  reopen: route({
    method: 'POST',
    path: '/verification-items/:id/reopen',
    summary: 'Puts a decided item in the queue again; 409 if it has changed since that revision',
    access: ['operator'],
    params: byId,
    body: reopening,
    response: done,
  }),
  // Not a GET, so that the name stays out of addresses and logs.
  previewProfile: route({
    method: 'POST',
    path: '/me/radiologist/preview',
    summary: 'The passed checks that saving this name and NPI would reopen. It changes nothing',
    access: ['radiologist'],
    body: radiologistProfile.pick({ fullName: true, npi: true }),
    response: z.object({ reopens: z.array(itemName) }),
  }),
};
