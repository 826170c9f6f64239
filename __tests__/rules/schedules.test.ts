import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plusDays } from '@/helpers/calendar/days';
import { dayAfterKey, weeksOf } from '@/helpers/calendar/monthGrid';
import { formatDates } from '@/helpers/format/schedule';
import { estimateOf, quantityOn } from '@/helpers/rules/estimate';
import { chargeFor } from '@/helpers/rules/fees';
import { inMode, pickDay } from '@/helpers/rules/pickDates';
import { scheduleError, workDays } from '@/helpers/rules/schedule';
import type { Schedule } from '@/types/schedule';

const days = fc.integer({ min: 0, max: 800 }).map((count) => plusDays('2027-01-01', count));
const weekdays = fc.option(fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }));
const ranges = fc
  .tuple(days, fc.integer({ min: 6, max: 90 }), weekdays)
  .map(([startOn, length, weekdays]) => ({
    startOn,
    endOn: plusDays(startOn, length),
    weekdays,
    days: null,
  }));
const weekends = { startOn: '2027-03-06', endOn: '2027-03-28', weekdays: [0, 6], days: null };
const week = { startOn: '2027-03-08', endOn: '2027-03-12', weekdays: null, days: null };

test('four weekends are eight days, across a change of the clocks', () => {
  expect(workDays(weekends)).toEqual(
    ['06', '07', '13', '14', '20', '21', '27', '28'].map((date) => `2027-03-${date}`),
  );
  expect(formatDates(weekends, '2027-01-06')).toBe(
    'Sat Mar 6 – Sun Mar 28 · Saturdays and Sundays',
  );
});

test('a range holds exactly its chosen weekdays, and keeps them as single days', () => {
  fc.assert(
    fc.property(ranges, (range) => {
      const expected: string[] = [];
      for (
        const date = new Date(range.startOn);
        date <= new Date(range.endOn);
        date.setUTCDate(date.getUTCDate() + 1)
      )
        if (range.weekdays?.includes(date.getUTCDay()) ?? true)
          expected.push(date.toISOString().slice(0, 10));
      expect(workDays(range)).toEqual(expected);
      expect(inMode(range, 'days', null)?.days).toEqual(expected);
    }),
  );
});

test('any taps on the calendar give dates that the server accepts', () => {
  fc.assert(
    fc.property(fc.constantFrom('range', 'days', 'ongoing'), fc.array(days), (mode, taps) => {
      const dates = taps.reduce<Schedule | null>(
        (soFar, day) => pickDay(soFar, day, mode, null),
        null,
      );
      expect(dates && scheduleError(dates, 'partTime')).toBeNull();
    }),
  );
});

test('five shifts at $3,200 are $16,000.00 and a fee of $2,400.00', () => {
  expect(
    estimateOf({
      ...week,
      rateCents: 320_000,
      rateUnit: 'shift',
      otherRates: [],
      expectedQuantity: null,
    }),
  ).toMatchObject({
    workCents: 1_600_000,
    feeCents: 240_000,
    quantity: 5,
    isMonthly: false,
  });
});

test("an estimate of shifts is the sum of each month's invoice line", () => {
  fc.assert(
    fc.property(ranges, fc.integer({ min: 1, max: 5_000_000 }), (range, rateCents) => {
      const all = workDays(range)!;
      const lines = [...new Set(all.map((day) => day.slice(0, 7)))].map((month) =>
        chargeFor(rateCents, all.filter((day) => day.startsWith(month)).length),
      );
      expect(
        estimateOf({
          ...range,
          rateCents,
          rateUnit: 'shift',
          otherRates: [],
          expectedQuantity: null,
        }),
      ).toMatchObject({
        workCents: rateCents * all.length,
        feeCents: lines.reduce((sum, line) => sum + line.feeCents, 0),
      });
    }),
  );
});

test('spreading reads over months loses none, and moves the fee by under a cent a month', () => {
  fc.assert(
    fc.property(
      ranges,
      fc.integer({ min: 1, max: 200_000 }),
      fc.integer({ min: 1, max: 20_000 }),
      (range, rateCents, reads) => {
        const { workCents, feeCents } = estimateOf({
          ...range,
          rateCents,
          rateUnit: 'read',
          otherRates: [],
          expectedQuantity: reads,
        })!;
        expect(workCents).toBe(rateCents * reads);
        expect(Math.abs(feeCents * 100 - workCents * 15)).toBeLessThanOrEqual(4 * 50);
      },
    ),
  );
});

test('a duplicate keeps the pace of work', () => {
  const hourly = {
    ...weekends,
    rateCents: 30_000,
    rateUnit: 'hour',
    otherRates: [],
    expectedQuantity: 50,
  } as const;
  expect(quantityOn(week, hourly)).toBe(31.25);
  expect(quantityOn({ ...week, endOn: null }, hourly)).toBeNull();
  expect(quantityOn({ ...week, endOn: null }, { ...hourly, endOn: null })).toBe(50);
});

test("the calendar's grid holds every day under its weekday, and its keys stay on real days", () => {
  fc.assert(
    fc.property(days, (day) => {
      expect(weeksOf(day.slice(0, 7)).map((row) => row[new Date(day).getUTCDay()])).toContain(day);
    }),
  );
  expect(dayAfterKey('2028-01-31', 'PageDown', false)).toBe('2028-02-29');
  expect(dayAfterKey('2028-02-29', 'PageDown', true)).toBe('2029-02-28');
  expect(dayAfterKey('2028-02-29', 'Tab', false)).toBeNull();
});
