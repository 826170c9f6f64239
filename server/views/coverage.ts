import { and, eq, getTableColumns, gte, isNull, lte, ne, or, sql } from 'drizzle-orm';
import { daysBetween } from '@/helpers/calendar/days';
import { nounsOf } from '@/helpers/format/rateKinds';
import { shiftsIn } from '@/helpers/rules/coverageShifts';
import { chargesOf, siteNameOf } from '@/helpers/rules/coverageTotals';
import { endTimeOf } from '@/helpers/rules/dailyHours';
import { errorIn } from '@/helpers/rules/workErrors';
import { shiftStatusLabels } from '@/helpers/wording/coverage';
import {
  coveragePosting,
  type Coverage,
  type CoveragePosting,
  type CoverageQuery,
  type DayRange,
} from '@/types/coverage';
import { groupDigits } from '@/types/digits';
import type { Schedule } from '@/types/schedule';
import { readFacility } from '../accounts/facilities';
import { radiologists } from '../accounts/tables';
import { readFacilityHires } from '../agreements/facilityHires';
import { offers } from '../offers/tables';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { dollars, writeCsv } from '../platform/csv';
import { requireValid } from '../platform/problems';
import { postings } from '../postings/tables';

const maxShifts = 100_000;

const postingFields = Object.fromEntries(
  coveragePosting.keyof().options.map((field) => [field, postings[field]]),
) as Pick<typeof postings, keyof CoveragePosting>;

/** Roughly, without listing them. */
function daysWithin(
  { startOn, endOn, weekdays, days }: Schedule,
  { from, until }: DayRange,
): number {
  if (days) return days.filter((day) => day >= from && day <= until).length;
  const span =
    daysBetween(startOn > from ? startOn : from, endOn && endOn < until ? endOn : until) + 1;
  return (Math.max(0, span) * (weekdays?.length ?? 7)) / 7;
}

export async function readCoverage(
  ctx: Context,
  facilityId: string,
  range: DayRange,
): Promise<Coverage> {
  const hires = await readFacilityHires(ctx, facilityId, range.from);
  const liveOffers = await ctx.db
    .select({ ...getTableColumns(offers), radiologistName: radiologists.fullName })
    .from(offers)
    .innerJoin(radiologists, eq(radiologists.userId, offers.radiologistId))
    .where(
      and(
        eq(offers.facilityId, facilityId),
        eq(offers.status, 'sent'),
        ne(offers.rateUnit, 'salary'),
      ),
    )
    .orderBy(offers.position);
  const heldIds = [...new Set([...hires, ...liveOffers].map(({ postingId }) => postingId))];
  const isOpenWithin = and(
    eq(postings.status, 'open'),
    ne(postings.type, 'permanent'),
    lte(postings.startOn, range.until),
    or(isNull(postings.endOn), gte(postings.endOn, range.from)),
  );
  const rows = await ctx.db
    .select(postingFields)
    .from(postings)
    .where(
      and(
        eq(postings.facilityId, facilityId),
        or(isOpenWithin, sql`${postings.id} = any(${sql.param(heldIds)}::uuid[])`),
      ),
    )
    .orderBy(postings.position);
  const shiftCount = rows.reduce(
    (sum, posting) => sum + posting.openings * daysWithin(posting, range),
    0,
  );
  requireValid(
    errorIn(
      'until',
      shiftCount > maxShifts &&
        `These days hold over ${groupDigits(maxShifts)} shifts. Choose fewer.`,
    ),
  );
  return { postings: rows, liveOffers, hires };
}

const columns = [
  'Date',
  'Status',
  'Job',
  'Site',
  'Start',
  'End',
  'Radiologist',
  'Quantity',
  'Unit',
  'Rate',
  'Work',
  'Fee',
  'Total',
  'Note',
];

export async function writeCoverageCsv(
  ctx: Context,
  facilityId: string,
  query: CoverageQuery,
): Promise<string> {
  const today = todayIn(ctx.clock, (await readFacility(ctx, facilityId)).timeZone);
  const shifts = shiftsIn(await readCoverage(ctx, facilityId, query), query, today).filter(
    ({ posting }) => !query.site || siteNameOf(posting) === query.site,
  );
  const charges = chargesOf(shifts);
  const rows = shifts.map(
    ({ day, status, posting, holder, hours, rate, portion, isScheduled }, at) => {
      const charge = charges[at];
      return [
        ...[day, shiftStatusLabels[status], posting.title, siteNameOf(posting)],
        ...[hours.dailyStartTime, endTimeOf(hours), holder?.radiologistName],
        ...[portion?.quantity, nounsOf(rate)[0], dollars(rate.rateCents)],
        ...(charge
          ? [charge.workCents, charge.feeCents, charge.workCents + charge.feeCents].map(dollars)
          : ['', '', '']),
        !charge ? 'No stated quantity' : isScheduled ? '' : "A day's share of ongoing work",
      ];
    },
  );
  return writeCsv(columns, rows);
}
