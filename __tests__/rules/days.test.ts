import { format, parseISO } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayAt, daysBetween, plusDays, weekdayOf } from '@/helpers/calendar/days';
import { formatDay } from '@/helpers/format/dates';
import { groupDigits } from '@/types/digits';
import { timeZones } from '@/types/vocabulary';
import { endOfDayIn } from '../../server/platform/clock';

const day = fc.integer({ min: 0, max: 3650 }).map((offset) => plusDays('2026-01-01', offset));

test('adding days and counting them agree, across leap days and clock changes', () => {
  expect(plusDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(weekdayOf('2027-03-08')).toBe(1);
  fc.assert(
    fc.property(day, fc.integer({ min: -2000, max: 2000 }), (from, count) => {
      expect(daysBetween(from, plusDays(from, count))).toBe(count);
      expect(weekdayOf(plusDays(from, count * 7))).toBe(weekdayOf(from));
    }),
  );
});

test('a day ends at the very moment when the next begins, in every time zone', () => {
  expect(endOfDayIn('2027-03-14', 'America/Los_Angeles')).toBe('2027-03-15T07:00:00.000Z');
  fc.assert(
    fc.property(day, fc.constantFrom(...timeZones), (today, timeZone) => {
      const end = endOfDayIn(today, timeZone);
      expect(dayAt(end, timeZone)).toBe(plusDays(today, 1));
      expect(dayAt(new Date(Date.parse(end) - 1).toISOString(), timeZone)).toBe(today);
    }),
  );
});

test('days and numbers read as the general formatters write them', () => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  fc.assert(
    fc.property(day, fc.nat(23), fc.integer({ min: 1, max: 2e9 }), (on, hour, count) => {
      expect(formatDay(on)).toBe(format(parseISO(on), 'EEE MMM d, yyyy'));
      expect(formatDay(on, on)).toBe(format(parseISO(on), 'EEE MMM d'));
      const moment = new Date(Date.parse(on) + hour * 3_600_000).toISOString();
      expect(dayAt(moment)).toBe(dayAt(moment, timeZone));
      for (const value of [count, -count, count / 4, count / 7])
        expect(groupDigits(value)).toBe(value.toLocaleString('en-US'));
    }),
  );
});
