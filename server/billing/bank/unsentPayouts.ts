import { and, count, desc, eq, getTableColumns, gte, ne, sql, type SQL } from 'drizzle-orm';
import type { BankSummary, Hold, PayoutView, UnsentPayout } from '@/types/bank';
import type { Page, PageQuery } from '@/types/contract';
import type { Instant } from '@/types/fields';
import { readKeptEmails } from '../../accounts/payoutAccounts';
import { payoutAccounts, users } from '../../accounts/tables';
import { before } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { only } from '../../platform/database';
import { olderThan, toPage } from '../../platform/paging';
import { maxEntryCents } from '../nacha/writeBankFile';
import { deposits, markedDeposits, payouts } from '../payoutTables';
import { invoiceLines } from '../tables';
import { isInDoubt } from './doubtfulDeposits';

/** One returned payout holds the radiologist's others, which would go to the same account. */
const hold = sql<Hold | null>`case
  when ${payouts.status} = 'sent' then null
  when ${isInDoubt(payouts.id)} then 'voidFileTaken'
  when ${payouts.radiologistId} in (select radiologist_id from ${payouts} where status = 'failed') then 'returned'
  when ${payouts.radiologistId} not in (select user_id from ${payoutAccounts}) then 'noBankDetails'
  when ${payouts.amountCents} > ${maxEntryCents} then 'tooLarge'
end`;

const isUnsent = ne(payouts.status, 'sent');
export const isDue = sql`${isUnsent} and ${hold} is null`;
export const isHeld = sql`${isUnsent} and ${hold} is not null`;
const isMarked = sql`${payouts.id} in (select payout_id from ${markedDeposits} where returned_trace is null)`;
const views = { due: isDue, held: isHeld, marked: isMarked };

/** Joins a payout to bank details saved since a week before then, as a thief's would have been. */
export function withFreshDetails(then: Instant): SQL | undefined {
  return and(
    eq(payoutAccounts.userId, payouts.radiologistId),
    gte(payoutAccounts.updatedAt, before(then, { days: 7 })),
  );
}

export async function summariseBank(ctx: Context): Promise<BankSummary> {
  const dueCents = sql`coalesce(sum(${payouts.amountCents}), 0)`.mapWith(Number);
  const due = await ctx.db.select({ dueCount: count(), dueCents }).from(payouts).where(isDue);
  return { ...only(due), heldCount: await ctx.db.$count(payouts, isHeld) };
}

export async function listUnsentPayouts(
  ctx: Context,
  query: PageQuery & { show: PayoutView },
): Promise<Page<UnsentPayout>> {
  const { items, nextCursor } = toPage(
    await ctx.db
      .select({
        ...getTableColumns(payouts),
        radiologistName: invoiceLines.radiologistName,
        hold,
        isPayeeDeleted: sql<boolean>`${users.deletedAt} is not null`,
        takenFileId: sql<
          string | null
        >`(select file_id from ${deposits} where payout_id = ${payouts.id} and ${deposits.status} = 'doubtful' limit 1)`,
        detailsChangedAt: payoutAccounts.updatedAt,
      })
      .from(payouts)
      .innerJoin(invoiceLines, eq(invoiceLines.id, payouts.lineId))
      .innerJoin(users, eq(users.id, payouts.radiologistId))
      .leftJoin(payoutAccounts, withFreshDetails(ctx.clock.now()))
      .where(and(views[query.show], olderThan(payouts.position, query)))
      .orderBy(desc(payouts.position))
      .limit(query.limit + 1),
    query,
  );
  const heldFor = items.filter((payout) => payout.hold).map((payout) => payout.radiologistId);
  const emails = await readKeptEmails(ctx, heldFor);
  return {
    nextCursor,
    items: items.map((one) => ({ ...one, contactEmail: emails.get(one.radiologistId) || null })),
  };
}
