import { eq, inArray } from 'drizzle-orm';
import type { BankDetails, NewBankDetails, PayoutAccount } from '@/types/bankDetails';
import { audit } from '../platform/audit';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { announce } from '../platform/events';
import type { Reseal } from '../platform/rotateKey';
import { seal, unseal } from '../platform/sealing';
import { payoutDetailsChanged } from './events';
import { keptPayees, payoutAccounts, users } from './tables';

type Row = typeof payoutAccounts.$inferSelect;

const detailsLabel = (userId: string): string => `bank details of ${userId}`;
const emailLabel = (userId: string): string => `kept address of ${userId}`;

function toRow(ctx: Context, userId: string, details: BankDetails): Row {
  return {
    userId,
    sealedDetails: seal(ctx, detailsLabel(userId), JSON.stringify(details)),
    accountLast4: details.accountNumber.slice(-4),
    accountType: details.accountType,
    isBusiness: details.isBusiness ?? false,
    updatedAt: ctx.clock.now(),
  };
}

function toDetails(ctx: Context, { userId, sealedDetails }: Row): BankDetails {
  return JSON.parse(unseal(ctx, detailsLabel(userId), sealedDetails)) as BankDetails;
}

export async function savePayoutAccount(
  ctx: Context,
  userId: string,
  after: NewBankDetails,
): Promise<PayoutAccount> {
  const { confirmSameAccount, ...details } = after;
  const before = (await readBankDetails(ctx, [userId])).get(userId);
  const row = toRow(ctx, userId, details);
  await ctx.db
    .insert(payoutAccounts)
    .values(row)
    .onConflictDoUpdate({ target: payoutAccounts.userId, set: row });
  await announce(ctx, payoutDetailsChanged, { userId, before, after });
  return row;
}

/** In the clear, for a bank file and nothing else. Those who gave none are left out. */
export async function readBankDetails(
  ctx: Context,
  userIds: string[],
): Promise<Map<string, BankDetails>> {
  const rows = await ctx.db
    .select()
    .from(payoutAccounts)
    .where(inArray(payoutAccounts.userId, userIds));
  return new Map(rows.map((row) => [row.userId, toDetails(ctx, row)]));
}

/**
 * Applies a bank's notice of change, and says whether it did. A notice is about the account that
 * was paid, so one is dropped if the radiologist has moved to another since.
 */
export async function correctBankDetails(
  ctx: Context,
  userId: string,
  paidTo: Pick<BankDetails, 'routingNumber' | 'accountNumber'>,
  correction: Partial<Omit<BankDetails, 'holderName'>>,
): Promise<boolean> {
  const theirs = eq(payoutAccounts.userId, userId);
  const [row] = await ctx.db.select().from(payoutAccounts).where(theirs).for('update');
  const current = row && toDetails(ctx, row);
  if (current?.routingNumber !== paidTo.routingNumber) return false;
  if (current.accountNumber !== paidTo.accountNumber) return false;
  const corrected: BankDetails = {
    ...current,
    routingNumber: correction.routingNumber ?? current.routingNumber,
    accountNumber: correction.accountNumber ?? current.accountNumber,
    accountType: correction.accountType ?? current.accountType,
  };
  await ctx.db
    .update(payoutAccounts)
    .set(toRow(ctx, userId, corrected))
    .where(theirs);
  await audit(ctx, { actorId: null, action: 'bank corrected details', subjectId: userId });
  return true;
}

/**
 * Called in reaction to a deletion, it saves the bank details and the address from erasure.
 * Called later, it has no address left to keep.
 */
export async function keepPayee(ctx: Context, userId: string): Promise<void> {
  const user = only(await ctx.db.select().from(users).where(eq(users.id, userId)));
  const email = user.deletedAt ? '' : user.email;
  await ctx.db
    .insert(keptPayees)
    .values({ userId, sealedEmail: seal(ctx, emailLabel(userId), email) })
    .onConflictDoNothing();
}

export async function readKeptEmails(
  ctx: Context,
  userIds: string[],
): Promise<Map<string, string>> {
  const kept = await ctx.db.select().from(keptPayees).where(inArray(keptPayees.userId, userIds));
  return new Map(
    kept.map(({ userId, sealedEmail }) => [userId, unseal(ctx, emailLabel(userId), sealedEmail)]),
  );
}

export async function readKeptEmail(ctx: Context, userId: string): Promise<string | undefined> {
  return (await readKeptEmails(ctx, [userId])).get(userId);
}

/** Erases bank details and any kept address. */
export async function erasePayees(ctx: Context, userIds: string[]): Promise<void> {
  await ctx.db.delete(payoutAccounts).where(inArray(payoutAccounts.userId, userIds));
  await ctx.db.delete(keptPayees).where(inArray(keptPayees.userId, userIds));
}

export async function resealPayees(ctx: Context, reseal: Reseal): Promise<void> {
  for (const { userId, sealedDetails } of await ctx.db.select().from(payoutAccounts)) {
    await ctx.db
      .update(payoutAccounts)
      .set({ sealedDetails: reseal(detailsLabel(userId), sealedDetails) })
      .where(eq(payoutAccounts.userId, userId));
  }
  for (const { userId, sealedEmail } of await ctx.db.select().from(keptPayees)) {
    await ctx.db
      .update(keptPayees)
      .set({ sealedEmail: reseal(emailLabel(userId), sealedEmail) })
      .where(eq(keptPayees.userId, userId));
  }
}
