import * as z from 'zod';
import { byId, pageOf, route } from './contract';
import { id } from './fields';
import { jobSummary } from './postings';

export const maxInvitees = 500;

/** Someone who has signed an agreement with the facility. */
export const pastRadiologist = z.object({
  id,
  fullName: z.string(),
  lastTitle: z.string(),
  standing: z.enum(['uninvited', 'invited', 'applied']),
});
export type PastRadiologist = z.infer<typeof pastRadiologist>;

export const jobInvitationRoutes = {
  listPastRadiologists: route({
    method: 'GET',
    path: '/postings/:id/past-radiologists',
    summary: `The last ${maxInvitees} radiologists who worked for the facility, and how each stands with a posting`,
    access: ['facility'],
    params: byId,
    response: pageOf(pastRadiologist),
  }),
  invite: route({
    method: 'POST',
    path: '/postings/:id/invitations',
    summary: 'Tells past radiologists of a posting, once each',
    access: ['facility'],
    params: byId,
    body: z.object({
      /** Left out, they are all who have neither applied nor been invited. */
      radiologistIds: z
        .array(id, 'Give a list of ids.')
        .max(maxInvitees, `Invite at most ${maxInvitees} at once.`)
        .optional(),
    }),
    response: z.object({ invitedCount: z.int() }),
  }),
  listOwn: route({
    method: 'GET',
    path: '/job-invitations',
    summary: 'The open jobs to which the radiologist is invited and has not applied, newest first',
    access: ['radiologist'],
    response: pageOf(jobSummary),
  }),
};
