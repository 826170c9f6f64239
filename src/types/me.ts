import * as z from 'zod';
import {
  facility,
  facilityDetails,
  radiologistDetails,
  radiologistProfile,
  user,
} from './accounts';
import { bankDetails, payoutAccount } from './bankDetails';
import { byId, done, route } from './contract';
import { id, instant } from './fields';
import { packetStatus } from './packets';
import { invitedEmails, receivedInvitation } from './team';

export const account = z.object({
  user,
  facility: facility
    .extend({ memberIds: z.array(id), suspensionReason: z.string().nullable() })
    .nullable(),
  radiologist: radiologistDetails
    .extend({ userId: id, payoutAccountRef: id.nullable(), packetStatus })
    .nullable(),
  payoutAccount: payoutAccount.nullable(),
  /** Teams that someone with no role yet may join. */
  invitations: z.array(receivedInvitation),
  /** The server's time, so that a wrong device clock cannot shift "today". */
  now: instant,
});
export type Account = z.infer<typeof account>;

export const deletionEffects = z.object({
  agreementsEnded: z.int(),
  agreementsCancelled: z.int(),
  isLastMember: z.boolean(),
  isLastOperator: z.boolean(),
});
export type DeletionEffects = z.infer<typeof deletionEffects>;

export const meRoutes = {
  read: route({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in account',
    access: 'signedIn',
    response: account,
  }),
  joinAsFacility: route({
    method: 'POST',
    path: '/onboarding/facility',
    summary: 'Registers a facility with the caller as its first member',
    access: 'signedIn',
    body: facilityDetails.extend({ invitations: invitedEmails.optional() }),
    response: account,
  }),
  joinAsRadiologist: route({
    method: 'POST',
    path: '/onboarding/radiologist',
    summary: 'Makes the caller a radiologist with an empty packet',
    access: 'signedIn',
    body: radiologistDetails.extend({ payoutDetails: bankDetails.optional() }),
    response: account,
  }),
  acceptInvitation: route({
    method: 'POST',
    path: '/invitations/:id/accept',
    summary: 'Joins the team that invited the caller',
    access: 'signedIn',
    params: byId,
    response: account,
  }),
  declineInvitation: route({
    method: 'POST',
    path: '/invitations/:id/decline',
    summary: 'Turns an invitation down',
    access: 'signedIn',
    params: byId,
    response: done,
  }),
  saveRadiologist: route({
    method: 'PUT',
    path: '/me/radiologist',
    summary: 'Changes the profile. A new name or NPI reopens the checks that rest on it',
    access: ['radiologist'],
    body: radiologistProfile,
    shown: radiologistProfile,
    response: account,
  }),
  saveFacility: route({
    method: 'PUT',
    path: '/me/facility',
    summary: "Changes the facility's details",
    access: ['facility'],
    body: facilityDetails,
    shown: facilityDetails,
    response: account,
  }),
  readDeletionEffects: route({
    method: 'GET',
    path: '/me/deletion',
    summary: 'What deleting the account would do to others',
    access: 'signedIn',
    response: deletionEffects,
  }),
  deleteAccount: route({
    method: 'DELETE',
    path: '/me',
    summary:
      'Deletes the account and ends its agreements. Their records, invoices and payouts stay',
    access: 'signedIn',
    shown: deletionEffects,
    response: done,
  }),
};
