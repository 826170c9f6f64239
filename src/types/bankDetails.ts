import * as z from 'zod';
import { route } from './contract';
import { instant, line } from './fields';

export const accountTypes = ['checking', 'savings'] as const;
export type AccountType = (typeof accountTypes)[number];

export function withoutSeparators(typed: string): string {
  return typed.replace(/[\s\p{Dash}\p{Cf}]/gu, '');
}

/** Weights 3, 7, 1. All zeros pass that sum, and are no bank's number. */
export function isRoutingNumber(digits: string): boolean {
  const weights = [3, 7, 1];
  const sum = [...digits].reduce(
    (total, digit, place) => total + Number(digit) * (weights[place % 3] ?? 0),
    0,
  );
  return /^\d{9}$/.test(digits) && sum > 0 && sum % 10 === 0;
}

export const bankDetails = z.object({
  holderName: line(120, "Enter the account holder's name.").regex(
    /\p{Script=Latin}/u,
    'Write the name in Latin letters, as your US bank has it.',
  ),
  routingNumber: z
    .string('Enter the routing number.')
    .overwrite(withoutSeparators)
    .regex(/^\d{9}$/, { error: 'A routing number has 9 digits.', abort: true })
    .refine(
      isRoutingNumber,
      "That routing number's check digit is wrong. Look for a mistyped digit.",
    ),
  accountNumber: z
    .string('Enter the account number.')
    .overwrite(withoutSeparators)
    .regex(/^(?!0+$)\d{4,17}$/, 'An account number has 4 to 17 digits, and not only zeros.'),
  accountType: z.enum(accountTypes, 'Choose checking or savings.'),
});
export type BankDetails = z.infer<typeof bankDetails>;

/** All that ever leaves the server about a bank account, other than in a bank file. */
export const payoutAccount = z.object({
  accountLast4: z.string(),
  accountType: z.enum(accountTypes),
  updatedAt: instant,
});
export type PayoutAccount = z.infer<typeof payoutAccount>;

/** How lately one must have signed in to change bank details, add a passkey or delete the account. */
export const freshSignInMinutes = 10;
/** The field that a refusal names when a fresh sign-in would lift it. */
export const freshSignInField = 'freshSignIn';

export const bankDetailsRoutes = {
  save: route({
    method: 'PUT',
    path: '/me/payout-details',
    summary: `Sets the bank account for payouts, within ${freshSignInMinutes} minutes of a sign-in`,
    access: ['radiologist'],
    body: bankDetails,
    response: payoutAccount,
  }),
};
