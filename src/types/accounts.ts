import * as z from 'zod';
import { choices, email, id, instant, line, state, subspecialty, text, timeZone } from './fields';
import { withoutMarks } from './visibleText';
import { roles } from './vocabulary';

/** Numbers are copied from cards and statements with spaces, dashes and invisible marks. */
export function withoutSeparators(typed: string): string {
  return withoutMarks(typed).replace(/[\s\p{Dash}]/gu, '');
}

/** Stands for the name of someone who deleted their account. */
export const deletedName = 'Deleted user';

export const user = z.object({
  id,
  email: z.string(),
  role: z.enum(roles).nullable(),
  facilityId: id.nullable(),
  createdAt: instant,
  /** Null for anyone who can sign in. An account kept on a device may lack it. */
  deletedAt: instant.nullable().default(null),
});
export type User = z.infer<typeof user>;

export const facilityKinds = ['facility', 'group'] as const;

export const facilityDetails = z.object({
  name: line(120, "Enter the facility's name."),
  kind: z.enum(facilityKinds, 'Choose facility or group.'),
  city: line(80, 'Enter the city.'),
  state,
  timeZone,
  billingEmail: email,
  /** These two are printed on new invoices. Left out, they stay as they are. */
  billingAddress: text(300).optional(),
  poNumber: text(60).optional(),
});
export type FacilityDetails = z.infer<typeof facilityDetails>;

export const facility = facilityDetails.extend({ id });
export type Facility = z.infer<typeof facility>;

export const radiologistDetails = z.object({
  fullName: line(120, 'Enter your name as it is on your licence.'),
  npi: z
    .string('Enter your NPI.')
    .overwrite(withoutSeparators)
    .regex(/^\d{10}$/, 'An NPI has 10 digits.'),
  subspecialties: choices(subspecialty, 'Choose at least one subspecialty.'),
  licenceStates: choices(state, 'Choose at least one state.'),
});
export type RadiologistDetails = z.infer<typeof radiologistDetails>;

/** Licence states are changed with their documents, on the checklist. */
export const radiologistProfile = radiologistDetails.omit({ licenceStates: true });
export type RadiologistProfile = z.infer<typeof radiologistProfile>;
