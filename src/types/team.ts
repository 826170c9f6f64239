import * as z from 'zod';
import { byId, done, route } from './contract';
import { email, id, instant } from './fields';

export const invitationDays = 14;

export const invitedEmails = z
  .array(email, 'Give a list of e-mail addresses.')
  .max(20, 'Invite at most 20 people at a time.')
  .overwrite((emails) => [...new Set(emails)]);

export const receivedInvitation = z.object({
  id,
  facilityName: z.string(),
  invitedByEmail: z.string(),
});
export type ReceivedInvitation = z.infer<typeof receivedInvitation>;

export const team = z.object({
  members: z.array(z.object({ id, email: z.string() })),
  invitations: z.array(z.object({ id, email: z.string(), expiresAt: instant })),
});
export type Team = z.infer<typeof team>;

const nobodyInvited = "Enter a colleague's e-mail address.";
const access = ['facility'] as const;

export const teamRoutes = {
  read: route({
    method: 'GET',
    path: '/team',
    summary: "The facility's members and open invitations",
    access,
    response: team,
  }),
  invite: route({
    method: 'POST',
    path: '/team/invitations',
    summary: 'Invites colleagues by e-mail. Nobody joins without accepting',
    access,
    body: z.object({ emails: invitedEmails.min(1, nobodyInvited) }),
    response: team,
  }),
  withdrawInvitation: route({
    method: 'DELETE',
    path: '/team/invitations/:id',
    summary: 'Withdraws an invitation',
    access,
    params: byId,
    response: done,
  }),
  removeMember: route({
    method: 'DELETE',
    path: '/team/members/:id',
    summary: 'Removes a member, who loses access at once. Members may remove themselves',
    access,
    params: byId,
    response: done,
  }),
};
