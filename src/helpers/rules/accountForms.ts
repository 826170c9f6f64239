import * as z from 'zod';
import { radiologistDetails, radiologistProfile } from '@/types/accounts';
import type { FieldError } from '@/types/contract';
import { email } from '@/types/fields';
import { invitedEmails } from '@/types/team';
import { withoutMarks } from '@/types/visibleText';
import { hasValidCheckDigit, npiCheckProblem } from './npi';

/** The contract's NPI with its check digit, for the forms and the server alike. */
export const checkedNpi = radiologistDetails.shape.npi.refine(hasValidCheckDigit, npiCheckProblem);

export function npiErrors(npi: string): FieldError[] {
  const issues = checkedNpi.safeParse(npi).error?.issues ?? [];
  return issues.map(({ message }) => ({ field: 'npi', message }));
}

export const radiologistForm = radiologistDetails.extend({ npi: checkedNpi });
export const profileForm = radiologistProfile.extend({ npi: checkedNpi });

/** Reads addresses as they are typed, or pasted from a mail program: `"Lee, Ann" <ann@a.org>; b@a.org`. */
function splitAddresses(typed: string): string[] {
  return typed
    .replace(/(?:"[^"]*"\s*|[^;\n<>@]*)<([^<>]*)>/g, (whole: string, address: string, at: number) =>
      // What stands before the name may be the tail of a bare address.
      typed[at - 1] === '@' ? `${/^[^\s,]*/.exec(whole)?.[0]} ${address} ` : ` ${address} `,
    )
    .split(/[\s,;]+/)
    .filter(Boolean);
}

export const typedAddresses = z
  .string()
  .max(5000, 'Use at most 5,000 characters.')
  .overwrite(withoutMarks)
  .transform(splitAddresses)
  .superRefine((addresses, context) => {
    const mistyped = addresses.find((address) => !email.safeParse(address).success);
    if (mistyped) context.addIssue(`“${mistyped.slice(0, 60)}” is not an e-mail address.`);
  })
  .pipe(invitedEmails);
