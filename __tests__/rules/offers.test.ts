import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plusDays } from '@/helpers/calendar/days';
import { lastCoveredDay } from '@/helpers/rules/guarantee';
import { leftoverDays, overlapOf } from '@/helpers/rules/offerDays';
import { remainingSchedule } from '@/helpers/rules/offerForm';
import { scheduleFrom } from '@/helpers/rules/offers';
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

const daysOf = (dates: Schedule | null) => calendar.filter((one) => dates && isWorkDay(dates, one));

test('a start on March 1 is covered through May 30', () => {
  expect(lastCoveredDay('2027-03-01')).toBe('2027-05-30');
});

test("a posting's dates can be offered from any start date", () => {
  fc.assert(
    fc.property(schedule, day, (posted, startOn) => {
      const offered = scheduleFrom(posted, startOn);
      expect(scheduleError(offered, 'partTime')).toBeNull();
      expect(offered.startOn).toBe(startOn);
      expect(daysOf(offered)).toEqual(
        expect.arrayContaining(daysOf(posted).filter((one) => one >= startOn)),
      );
    }),
  );
});

test('the form is prefilled with exactly the posted days that have not passed', () => {
  fc.assert(
    fc.property(schedule, day, (posted, today) => {
      const rest = remainingSchedule(posted, today);
      expect(daysOf(rest)).toEqual(daysOf(posted).filter((one) => one >= today));
      if (rest) expect(scheduleError(rest, 'partTime')).toBeNull();
    }),
  );
});

test('each posted day to come is either offered or left over, never both', () => {
  const bounded = schedule.filter(({ endOn }) => endOn !== null);
  fc.assert(
    fc.property(bounded, schedule, day, (posted, offered, today) => {
      const leftover = leftoverDays(posted, offered, today);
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
