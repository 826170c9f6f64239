import { and, desc, eq, sql } from 'drizzle-orm';
import type { Deposit } from '@/types/bank';
import type { Page, PageQuery } from '@/types/contract';
import { payoutAccounts } from '../../accounts/tables';
import type { Context } from '../../platform/context';
import { olderThan, toPage } from '../../platform/paging';
import { deposits, payouts } from '../payoutTables';
import { invoiceLines } from '../tables';
import { readBankFile } from './bankFiles';
import { entryReader } from './fileContent';
import { withFreshDetails } from './unsentPayouts';

export async function listDeposits(
  ctx: Context,
  fileId: string,
  query: PageQuery,
): Promise<Page<Deposit>> {
  const { createdAt } = await readBankFile(ctx, fileId);
  const page = toPage(
    await ctx.db
      .select({
        id: deposits.trace,
        position: deposits.serial,
        status: deposits.status,
        payoutId: deposits.payoutId,
        payoutStatus: payouts.status,
        periodMonth: payouts.periodMonth,
        radiologistName: invoiceLines.radiologistName,
        detailsChangedAt: payoutAccounts.updatedAt,
      })
      .from(deposits)
      // Release 1.0.0 let a void file's payouts be taken back.
      .leftJoin(payouts, eq(payouts.id, deposits.payoutId))
      .leftJoin(invoiceLines, eq(invoiceLines.id, payouts.lineId))
      .leftJoin(payoutAccounts, withFreshDetails(createdAt))
      .where(and(eq(deposits.fileId, fileId), olderThan(sql`${deposits.serial}::bigint`, query)))
      .orderBy(desc(deposits.serial))
      .limit(query.limit + 1),
    query,
  );
  const entryOf = entryReader(ctx);
  const items: Deposit[] = [];
  for (const row of page.items) {
    const { paidTo, ...entry } = await entryOf({ fileId, trace: row.id });
    items.push({
      ...row,
      ...entry,
      radiologistName: row.radiologistName ?? entry.holderName,
      accountLast4: paidTo.accountNumber.slice(-4),
      isSentAgain: row.status !== 'sent' && row.payoutStatus === 'sent',
    });
  }
  return { ...page, items };
}
