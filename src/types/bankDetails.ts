import * as z from 'zod';
import { withoutSeparators } from './accounts';
import { route } from './contract';
import { instant, line } from './fields';
import { freshSignInMinutes } from './signIn';

export const accountTypes = ['checking', 'savings'] as const;
export type AccountType = (typeof accountTypes)[number];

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
  /** A business's account is paid in a CCD batch, and a person's in a PPD batch. */
  isBusiness: z.boolean('Use true or false.').optional(),
});
export type BankDetails = z.infer<typeof bankDetails>;

export const newBankDetails = bankDetails.extend({
  /** Needed for an account from which a payout that is still owed came back. */
  confirmSameAccount: z.boolean('Use true or false.').optional(),
});
export type NewBankDetails = z.infer<typeof newBankDetails>;

/** All that ever leaves the server about a bank account, other than in a bank file. */
export const payoutAccount = z.object({
  accountLast4: z.string(),
  accountType: z.enum(accountTypes),
  isBusiness: z.boolean(),
  updatedAt: instant,
});
export type PayoutAccount = z.infer<typeof payoutAccount>;

export const bankDetailsRoutes = {
  save: route({
    method: 'PUT',
    path: '/me/payout-details',
    summary: `Sets the bank account for payouts, within ${freshSignInMinutes} minutes of a sign-in`,
    access: ['radiologist'],
    body: newBankDetails,
    response: payoutAccount,
  }),
};
