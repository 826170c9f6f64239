import { and, eq, isNull, sql } from 'drizzle-orm';
import { agreements } from '../../agreements/tables';
import { todayIn } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { bankTimeZone } from '../bank/bankFiles';
import { deposits, markedDeposits, payouts } from '../payoutTables';

export function thisYear(ctx: Context): number {
  return Number(todayIn(ctx.clock, bankTimeZone).slice(0, 4));
}

/**
 * Each payout that was sent and has not come back, with its day and payee. One whose file was lost
 * in a restore takes the day on which it was marked, and the payee of its agreement.
 */
// oxlint-disable-next-line typescript/explicit-function-return-type -- Drizzle derives the row type.
export function sentPayouts(ctx: Context) {
  const { position, radiologistId, periodMonth, amountCents } = payouts;
  const { radiologistName, facilityName } = agreements;
  const paidOn = sql`coalesce(${payouts.effectiveOn}, (${markedDeposits.markedAt} at time zone ${bankTimeZone})::date)`;
  return ctx.db
    .select({
      ...{ position, radiologistId, periodMonth, amountCents, radiologistName, facilityName },
      paidOn: sql<string>`to_char(${paidOn}, 'YYYY-MM-DD')`.as('paid_on'),
      year: sql<number>`extract(year from ${paidOn})::int`.as('paid_in'),
      companyName: sql<string>`coalesce(${deposits.companyName}, ${agreements.companyName})`.as(
        'paid_as',
      ),
    })
    .from(payouts)
    .innerJoin(agreements, eq(agreements.id, payouts.agreementId))
    .leftJoin(deposits, and(eq(deposits.payoutId, payouts.id), eq(deposits.status, 'sent')))
    .leftJoin(
      markedDeposits,
      and(eq(markedDeposits.payoutId, payouts.id), isNull(markedDeposits.returnedTrace)),
    )
    .where(eq(payouts.status, 'sent'))
    .as('sent');
}
