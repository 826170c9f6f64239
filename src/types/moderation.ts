import * as z from 'zod';
import { byId, done, pageOf, route, searchQuery } from './contract';
import { id, instant, state, text } from './fields';
import { fileInfo } from './files';
import { pay } from './pay';

const missingReason = 'Give a reason. The facility will read it.';
export const moderationReason = z.object({
  reason: text(1000, missingReason).min(1, missingReason),
});

export const moderatedPosting = z.object({
  id,
  title: z.string(),
  facilityName: z.string(),
  ...pay.shape,
  descriptionText: z.string(),
  attachment: fileInfo.nullable(),
  attachmentUrl: z.string().nullable(),
});
export type ModeratedPosting = z.infer<typeof moderatedPosting>;

export const moderatedFacility = z.object({
  id,
  name: z.string(),
  city: z.string(),
  state,
  billingEmail: z.string(),
  openPostings: z.int(),
  suspensionReason: z.string().nullable(),
  createdAt: instant,
});
export type ModeratedFacility = z.infer<typeof moderatedFacility>;

export const shownAdvert = moderatedPosting.omit({
  id: true,
  facilityName: true,
  attachment: true,
});
export type ShownAdvert = z.infer<typeof shownAdvert>;

export const shownSuspension = moderatedFacility.pick({ suspensionReason: true });
export type ShownSuspension = z.infer<typeof shownSuspension>;

const access = ['operator'] as const;

export const moderationRoutes = {
  listPostings: route({
    method: 'GET',
    path: '/moderation/postings',
    summary: 'Open postings, newest first, by title or facility',
    access,
    query: searchQuery,
    response: pageOf(moderatedPosting),
  }),
  listFacilities: route({
    method: 'GET',
    path: '/moderation/facilities',
    summary: 'Facilities, newest first, by name or billing contact',
    access,
    query: searchQuery,
    response: pageOf(moderatedFacility),
  }),
  takeDown: route({
    method: 'POST',
    path: '/postings/:id/take-down',
    summary: 'Closes a posting and tells its facility why',
    access,
    params: byId,
    body: moderationReason,
    shown: shownAdvert,
    response: done,
  }),
  suspend: route({
    method: 'POST',
    path: '/facilities/:id/suspend',
    summary: "Closes a facility's postings and stops it from hiring",
    access,
    params: byId,
    body: moderationReason,
    shown: shownSuspension,
    response: done,
  }),
  reinstate: route({
    method: 'POST',
    path: '/facilities/:id/reinstate',
    summary: 'Lifts a suspension. Closed postings stay closed',
    access,
    params: byId,
    shown: shownSuspension,
    response: done,
  }),
};
