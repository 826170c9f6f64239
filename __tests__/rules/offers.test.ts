import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plusDays } from '@/helpers/calendar/days';
import { openSlots, slotsOf, takenOf } from '@/helpers/rules/cover';
import { estimateOf, quantityOn } from '@/helpers/rules/estimate';
import { lastCoveredDay } from '@/helpers/rules/guarantee';
import { overlapOf } from '@/helpers/rules/offerDays';
import { wantedSchedule } from '@/helpers/rules/offerForm';
import { scheduleFrom } from '@/helpers/rules/offers';
import { openSlotsOf, scheduleOfSlots } from '@/helpers/rules/openDays';
import { isWorkDay, scheduleError, workDays } from '@/helpers/rules/schedule';
import type { Schedule } from '@/types/schedule';

const calendar = Array.from({ length: 80 }, (_, count) => plusDays('2028-02-10', count));
const day = fc.constantFrom(...calendar.slice(0, 40));
const weekdays = fc.option(fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }));
const schedule: fc.Arbitrary<Schedule> = fc
  .oneof(
    fc.record({ startOn: day, endOn: fc.option(day), weekdays, days: fc.constant(null) }),
    fc
      .subarray(calendar.slice(0, 40), { minLength: 1, maxLength: 8 })
      .map((days) => ({ startOn: days[0], endOn: days.at(-1)!, weekdays: null, days })),
  )
  .filter((dates) => scheduleError(dates, 'partTime') === null);

const asJob = (dates: Schedule) => ({
  ...dates,
  type: 'partTime' as const,
  openings: 1,
  unneeded: [],
});
const daysOf = (dates: Schedule | null) => calendar.filter((one) => dates && isWorkDay(dates, one));

test('a start on March 1 is covered through May 30', () => {
  expect(lastCoveredDay('2027-03-01')).toBe('2027-05-30');
});

test("a posting's dates can be offered from any start date", () => {
  fc.assert(
    fc.property(schedule, day, (posted, startOn) => {
      const offered = scheduleFrom(asJob(posted), slotsOf(asJob(posted)), startOn);
      expect(scheduleError(offered, 'partTime')).toBeNull();
      const first = workDays(posted)?.find((one) => one >= startOn);
      expect(offered.startOn).toBe(first ?? startOn);
      expect(daysOf(offered)).toEqual(
        expect.arrayContaining(daysOf(posted).filter((one) => one >= startOn)),
      );
    }),
  );
});

test('the form is prefilled with exactly the posted days that have not passed', () => {
  fc.assert(
    fc.property(schedule, day, (posted, today) => {
      const rest = wantedSchedule(
        { job: asJob(posted), hires: [], days: null, weekdays: null } as any,
        today,
      );
      expect(daysOf(rest)).toEqual(daysOf(posted).filter((one) => one >= today));
      if (rest) expect(scheduleError(rest, 'partTime')).toBeNull();
    }),
  );
});

test('each posted day to come is either hired or open, never both', () => {
  const bounded = schedule.filter(({ endOn }) => endOn !== null);
  fc.assert(
    fc.property(bounded, schedule, day, (posted, offered, today) => {
      const [job, hires] = [
        asJob(posted),
        [{ ...offered, status: 'signed' as const, closedOn: null, isReleased: false }],
      ];
      const open = openSlots(job, hires, today);
      expect(openSlotsOf({ ...job, ...takenOf(job, hires) }, today)).toEqual(open);
      const leftover = scheduleOfSlots(job, open);
      expect(daysOf(leftover)).toEqual(
        workDays(posted)!.filter((one) => one >= today && !isWorkDay(offered, one)),
      );
      if (leftover) expect(scheduleError(leftover, 'locum')).toBeNull();
    }),
  );
});

test('an overlap is the days that both schedules work', () => {
  fc.assert(
    fc.property(schedule, schedule, (one, other) => {
      const shared = daysOf(one).filter((date) => isWorkDay(other, date));
      const dayCount = (one.endOn ?? other.endOn) ? shared.length : null;
      expect(overlapOf(one, other)).toEqual(
        shared.length > 0 ? { firstDay: shared[0], dayCount } : null,
      );
    }),
  );
});

test('a quantity on other dates keeps its pace, and never passes 24 hours a day', () => {
  fc.assert(
    fc.property(
      schedule,
      schedule,
      fc.integer({ min: 1, max: 2000 }),
      (posted, dates, expectedQuantity) => {
        const work = {
          ...posted,
          rateCents: 30_000,
          rateUnit: 'hour' as const,
          otherRates: [],
          expectedQuantity,
        };
        const [before, after, hours] = [workDays(posted), workDays(dates), quantityOn(dates, work)];
        if (before && after)
          expect(
            Math.abs(hours! - Math.min(24, expectedQuantity / before.length) * after.length),
          ).toBeLessThanOrEqual(0.25);
        if (after) expect(hours).toBeLessThanOrEqual(24 * after.length);
        if (before)
          expect(estimateOf(work)?.quantity).toBe(Math.min(expectedQuantity, 24 * before.length));
      },
    ),
  );
});
