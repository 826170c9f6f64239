import { and, eq, ne } from 'drizzle-orm';
import { formatDay } from '@/helpers/format/dates';
import { formatCount } from '@/helpers/format/money';
import { hoursOfShifts, isTimeless } from '@/helpers/rules/entryErrors';
import { addQuantities } from '@/helpers/rules/fees';
import { errorIn } from '@/helpers/rules/workErrors';
import type { Day } from '@/types/fields';
import { hoursInADay } from '@/types/timesheets';
import { agreements } from '../agreements/tables';
import type { Context } from '../platform/context';
import { lockName } from '../platform/lockName';
import { requireValid } from '../platform/problems';
import type { EntryRow } from './entries';
import { timesheetEntries } from './tables';

type Work = Pick<EntryRow, 'agreementId' | 'rateKind' | 'hours' | 'shifts'> & {
  shiftHours: number | null;
};

function lengthOfShifts(work: Work): number {
  return isTimeless(work.rateKind) ? 0 : hoursOfShifts(work.shifts ?? 0, work);
}

const hoursOf = (work: Work): number => work.hours ?? lengthOfShifts(work);

/** A day's sums span rows that may not exist yet, so no row lock or constraint could hold them. */
export function lockDay(ctx: Context, radiologistId: string, day: Day): Promise<void> {
  return lockName(ctx, `hours of ${radiologistId} on ${day}`);
}

/** Refuses work that cannot fit beside what the radiologist has logged for its day. */
export async function requireRoomInDay(
  ctx: Context,
  work: Work & Pick<EntryRow, 'radiologistId' | 'workDate'>,
  replacedId?: string,
): Promise<void> {
  const { id, agreementId, radiologistId, workDate, rateKind, hours, shifts, status } =
    timesheetEntries;
  await lockDay(ctx, work.radiologistId, work.workDate);
  const others = await ctx.db
    .select({ agreementId, rateKind, hours, shifts, shiftHours: agreements.shiftHours })
    .from(timesheetEntries)
    .innerJoin(agreements, eq(agreements.id, agreementId))
    .where(
      and(
        eq(radiologistId, work.radiologistId),
        eq(workDate, work.workDate),
        ne(status, 'rejected'),
        replacedId ? ne(id, replacedId) : undefined,
      ),
    );
  const day = formatDay(work.workDate);
  const ofAgreement = others.filter((other) => other.agreementId === work.agreementId);
  const logged = addQuantities(others.map(hoursOf));
  const inShifts = addQuantities(ofAgreement.map(lengthOfShifts));
  const errors = [
    ...errorIn(
      'shifts',
      work.rateKind === 'call' &&
        ofAgreement.some((other) => other.rateKind === 'call') &&
        `Call is already logged for ${day}, and is at most one a day.`,
    ),
    ...errorIn(
      work.hours === null ? 'shifts' : 'hours',
      hoursOf(work) > 0 &&
        logged + hoursOf(work) > hoursInADay &&
        `You have already logged ${formatCount(logged, 'hour')} on ${day}, across all your agreements. A day has ${hoursInADay}.`,
    ),
    ...errorIn(
      'shifts',
      lengthOfShifts(work) > 0 &&
        inShifts + lengthOfShifts(work) > hoursInADay &&
        `With those already logged for ${day}, the shifts would last more than ${hoursInADay} hours.`,
    ),
  ];
  requireValid(errors.slice(0, 1));
}
