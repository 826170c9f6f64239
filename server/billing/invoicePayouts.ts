import { and, eq, gt, isNotNull, or } from 'drizzle-orm';
import { formatMonth } from '@/helpers/format/dates';
import { formatMoney } from '@/helpers/format/money';
import type { Payout } from '@/types/payouts';
import { payoutAccounts } from '../accounts/tables';
import type { Context } from '../platform/context';
import { deposits, markedDeposits, payouts } from './payoutTables';
import type { InvoiceRow } from './readInvoices';
import { invoiceLines } from './tables';
import { tellPayees } from './tellPayees';

/** A month at several rates is several payouts, of which its radiologist hears once. */
function summed<Due extends Pick<Payout, 'agreementId' | 'periodMonth' | 'amountCents'>>(
  all: Due[],
): Due[] {
  const sums = new Map<string, Due>();
  for (const due of all) {
    const key = due.agreementId + due.periodMonth;
    sums.set(key, { ...due, amountCents: due.amountCents + (sums.get(key)?.amountCents ?? 0) });
  }
  return [...sums.values()];
}

export async function schedulePayouts(ctx: Context, invoice: InvoiceRow): Promise<void> {
  const rows = await ctx.db
    .select({ line: invoiceLines, accountLast4: payoutAccounts.accountLast4 })
    .from(invoiceLines)
    .leftJoin(payoutAccounts, eq(payoutAccounts.userId, invoiceLines.radiologistId))
    .where(and(eq(invoiceLines.invoiceId, invoice.id), gt(invoiceLines.lineTotalCents, 0)))
    .orderBy(invoiceLines.position);
  if (rows.length === 0) return;
  const due = rows.map(({ line, accountLast4 }) => ({
    hasAccount: accountLast4 !== null,
    lineId: line.id,
    invoiceId: invoice.id,
    radiologistId: line.radiologistId,
    agreementId: line.agreementId,
    periodMonth: line.workMonth ?? '',
    amountCents: line.lineTotalCents,
    status: 'scheduled' as const,
  }));
  await ctx.db.insert(payouts).values(due);
  await tellPayees(
    ctx,
    summed(due).map(({ radiologistId, amountCents, periodMonth, hasAccount }) => ({
      userId: radiologistId,
      title: hasAccount
        ? `Payout of ${formatMoney(amountCents)} scheduled`
        : `Your bank details are needed for ${formatMoney(amountCents)}`,
      body: `${invoice.facilityName} has paid for your work in ${formatMonth(periodMonth)}.`,
      opens: hasAccount ? ['Payouts'] : ['PayoutDetails'],
    })),
  );
}

/** A void file counts too: nothing here can prove that the bank never took it. */
export async function hasEnteredBankFile(ctx: Context, invoiceId: string): Promise<boolean> {
  const filed = await ctx.db
    .select({ id: payouts.id })
    .from(payouts)
    .leftJoin(deposits, eq(deposits.payoutId, payouts.id))
    .leftJoin(markedDeposits, eq(markedDeposits.payoutId, payouts.id))
    .where(
      and(
        eq(payouts.invoiceId, invoiceId),
        or(isNotNull(deposits.serial), isNotNull(markedDeposits.id)),
      ),
    )
    .limit(1);
  return filed.length > 0;
}

/** The caller holds the payouts' lock, and has found that none has entered a bank file. */
export async function dropPayouts(ctx: Context, invoice: InvoiceRow): Promise<void> {
  const dropped = await ctx.db.delete(payouts).where(eq(payouts.invoiceId, invoice.id)).returning();
  await tellPayees(
    ctx,
    summed(dropped).map(({ radiologistId, amountCents }) => ({
      userId: radiologistId,
      title: `Payout of ${formatMoney(amountCents)} is waiting again`,
      body: `The payment from ${invoice.facilityName} has not arrived after all. You are paid once it does.`,
      opens: ['Payouts'],
    })),
  );
}
