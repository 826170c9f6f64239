import * as z from 'zod';
import { facility, facilityDetails, radiologistDetails, user } from './accounts';
import { route } from './contract';
import { instant } from './fields';
import { packetStatus } from './packets';

export const account = z.object({
  user,
  facility: facility.nullable(),
  radiologist: radiologistDetails.extend({ packetStatus }).nullable(),
  /** The server's time, so that a wrong device clock cannot shift "today". */
  now: instant,
});
export type Account = z.infer<typeof account>;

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
    body: facilityDetails,
    response: account,
  }),
  joinAsRadiologist: route({
    method: 'POST',
    path: '/onboarding/radiologist',
    summary: 'Makes the caller a radiologist with an empty packet',
    access: 'signedIn',
    body: radiologistDetails,
    response: account,
  }),
};
