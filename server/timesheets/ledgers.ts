import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { withMarks, type Marks } from '@/helpers/rules/entryWarnings';
import type { PricedWork } from '@/helpers/rules/estimate';
import { agreements } from '../agreements/tables';
import type { Context } from '../platform/context';
import { timesheetEntries } from './tables';

export const workMonth = sql<string>`to_char(${timesheetEntries.workDate}, 'YYYY-MM')`;

export interface Ledger {
  agreement: PricedWork & { id: string };
  entries: (typeof timesheetEntries.$inferSelect & Marks)[];
}

/**
 * The entries of these months with their marks, and whatever else the marks rest on. Marks are
 * worked out on each read, so that deleting a slip clears the mark that it caused.
 */
export async function readLedgers(
  ctx: Context,
  months: { agreementId: string; month: string }[],
): Promise<Ledger[]> {
  if (months.length === 0) return [];
  const { id, rateCents, rateUnit, otherRates, startOn, endOn, weekdays, days } = agreements;
  const { expectedQuantity, shiftHours, dailyStartTime, dailyEndTime } = agreements;
  const terms = await ctx.db
    .select({
      ...{ id, rateCents, rateUnit, otherRates, startOn, endOn, weekdays, days },
      ...{ expectedQuantity, shiftHours, dailyStartTime, dailyEndTime },
    })
    .from(agreements)
    .where(
      inArray(
        id,
        months.map(({ agreementId }) => agreementId),
      ),
    );
  // Ongoing work is expected by the month, so its other months have no bearing.
  const isInMonths = inArray(workMonth, [...new Set(months.map(({ month }) => month))]);
  const bearing = terms.map((agreement) =>
    and(eq(timesheetEntries.agreementId, agreement.id), agreement.endOn ? undefined : isInMonths),
  );
  const entries = await ctx.db
    .select()
    .from(timesheetEntries)
    .where(or(...bearing))
    .orderBy(timesheetEntries.submittedAt, timesheetEntries.position);
  return terms.map((agreement) => ({
    agreement,
    entries: withMarks(
      agreement,
      entries.filter(({ agreementId }) => agreementId === agreement.id),
    ),
  }));
}
