import * as z from 'zod';
import { agreementStatus } from './agreements';
import { pageOf, route, searchQuery } from './contract';
import { cents, day, id, state } from './fields';
import { pay } from './pay';
import { jobTypes, roles } from './vocabulary';

export const foundPerson = z.object({
  id,
  email: z.string(),
  role: z.enum(roles).nullable(),
  facility: z.object({ id, name: z.string() }).nullable(),
  radiologist: z
    .object({
      fullName: z.string(),
      npi: z.string(),
      comingCents: cents,
      sentCents: cents,
      needsBankDetails: z.boolean(),
    })
    .nullable(),
});
export type FoundPerson = z.infer<typeof foundPerson>;

export const foundFacility = z.object({
  id,
  name: z.string(),
  city: z.string(),
  state,
  billingEmail: z.string(),
  isSuspended: z.boolean(),
  isClosed: z.boolean(),
  balanceCents: cents,
  overdueCents: cents,
});
export type FoundFacility = z.infer<typeof foundFacility>;

export const foundAgreement = z.object({
  id,
  title: z.string(),
  type: z.enum(jobTypes),
  facilityName: z.string(),
  radiologistName: z.string(),
  siteName: z.string().nullable(),
  ...pay.shape,
  startOn: day,
  endOn: day.nullable(),
  status: agreementStatus,
  closedOn: day.nullable(),
  closeReason: z.string().nullable(),
});
export type FoundAgreement = z.infer<typeof foundAgreement>;

const agreementSearch = searchQuery.extend({
  facilityId: id.optional(),
  radiologistId: id.optional(),
});
export type AgreementSearch = z.output<typeof agreementSearch>;

const access = ['operator'] as const;

export const lookUpRoutes = {
  people: route({
    method: 'GET',
    path: '/look-up/people',
    summary: 'People, newest first, by name, e-mail address, NPI or facility',
    access,
    query: searchQuery,
    response: pageOf(foundPerson),
  }),
  facilities: route({
    method: 'GET',
    path: '/look-up/facilities',
    summary: 'Facilities, closed ones too, by name, city or billing contact, with what they owe',
    access,
    query: searchQuery,
    response: pageOf(foundFacility),
  }),
  agreements: route({
    method: 'GET',
    path: '/look-up/agreements',
    summary: 'Agreements, newest first, by either side, title, site or id',
    access,
    query: agreementSearch,
    response: pageOf(foundAgreement),
  }),
};
