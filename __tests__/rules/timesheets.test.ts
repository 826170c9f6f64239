import { getDaysInMonth } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { daysBetween, plusDays } from '@/helpers/calendar/days';
import { billedQuantity, entryErrors } from '@/helpers/rules/entryErrors';
import { blankEntryForm, readEntryForm } from '@/helpers/rules/entryForm';
import { entryDeadlines } from '@/helpers/rules/timesheets';
import { chargeForMonths } from '@/helpers/rules/waitingMonths';
import { newEntry } from '@/types/timesheets';

const today = '2027-03-10';
const hourly = {
  startOn: '2027-03-01',
  endOn: null,
  closedOn: null,
  rateUnit: 'hour',
  otherRates: [],
  shiftHours: null,
} as const;
const offset = fc.integer({ min: -6, max: 6 });
const dayAt = (days: number | null) => (days === null ? null : plusDays(today, days));

test('a date is accepted exactly when it is within the agreement and not in the future', () => {
  fc.assert(
    fc.property(
      offset,
      offset,
      fc.option(offset),
      fc.option(offset),
      (work, start, end, closed) => {
        const agreement = {
          ...hourly,
          startOn: dayAt(start)!,
          endOn: dayAt(end),
          closedOn: dayAt(closed),
        };
        const isAllowed = work >= start && work <= Math.min(0, end ?? 0, closed ?? 0);
        const errors = entryErrors({ workDate: dayAt(work)!, hours: 8 }, agreement, today);
        expect(errors.map(({ field }) => field)).toEqual(isAllowed ? [] : ['workDate']);
      },
    ),
    { numRuns: 1000 },
  );
});

test("deadlines fall 7 and 30 days after the month's last day, in leap years too", () => {
  expect(entryDeadlines('2028-02-01')).toEqual({
    flagAfter: '2028-03-07',
    escalateAfter: '2028-03-30',
  });
  fc.assert(
    fc.property(fc.nat(30_000), (days) => {
      const workDate = plusDays('2000-01-01', days);
      const [year, month, date] = workDate.split('-').map(Number);
      const daysLeft = getDaysInMonth(new Date(year!, month! - 1)) - date!;
      const { flagAfter, escalateAfter } = entryDeadlines(workDate);
      expect(daysBetween(workDate, flagAfter)).toBe(daysLeft + 7);
      expect(daysBetween(workDate, escalateAfter)).toBe(daysLeft + 30);
    }),
    { numRuns: 1000 },
  );
});

test('hours pass exactly when they are quarter steps from 0.25 to 24', () => {
  for (let hundredths = -100; hundredths <= 2600; hundredths++) {
    const { success } = newEntry.safeParse({ workDate: today, hours: hundredths / 100 });
    expect(success).toBe(hundredths > 0 && hundredths <= 2400 && hundredths % 25 === 0);
  }
});

test('hours read the same however they are typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 96 }), (quarters) => {
      const hours = quarters / 4;
      const minutes = String((quarters % 4) * 15).padStart(2, '0');
      const spellings = [
        `${hours}`,
        ` ${hours} hours`,
        hours.toFixed(2).replace('.', ','),
        `${Math.floor(hours)}:${minutes}`,
        `${Math.floor(hours)}h ${minutes}m`,
      ];
      for (const typed of spellings) {
        const form = { ...blankEntryForm(hourly, today), hours: typed };
        expect(readEntryForm(form, hourly, today).value?.hours, typed).toBe(hours);
      }
    }),
  );
});

test.each(['', 'eight', '7:20', '7.1', '-1', '25', '1e1'])('"%s" hours is refused', (hours) => {
  const { errors } = readEntryForm({ ...blankEntryForm(hourly, today), hours }, hourly, today);
  expect(errors?.[0]?.field).toBe('hours');
});

test('an entry carries the count that its agreement bills, and no other', () => {
  const count = fc.option(fc.integer({ min: 1, max: 12 }), { freq: 2 });
  const unit = fc.constantFrom('hour', 'read', 'shift');
  fc.assert(
    fc.property(unit, count, count, (rateUnit, reads, shifts) => {
      const entry = { workDate: today, hours: 7.5, reads, shifts };
      const fits =
        (reads !== null) === (rateUnit === 'read') &&
        (shifts !== null) === (rateUnit === 'shift') &&
        (shifts ?? 0) <= 8;
      expect(entryErrors(entry, { ...hourly, rateUnit }, today).length === 0).toBe(fits);
      if (fits) expect(billedQuantity(entry, { ...hourly, rateUnit })).toBe(reads ?? shifts ?? 7.5);
    }),
  );
});

test('entries confirmed together are rounded as their invoice lines are', () => {
  const month = (...kinds: (string | null)[]): any => ({
    rateCents: 33_333,
    rateUnit: 'hour',
    otherRates: [{ kind: 'weekend', rateCents: 33_333 }],
    entries: kinds.map((rateKind) => ({ rateKind, quantity: 7.5 })),
  });
  expect(chargeForMonths([month(null, null)])).toEqual({ workCents: 499_995, feeCents: 74_999 });
  for (const months of [[month(null), month(null)], [month(null, 'weekend')]])
    expect(chargeForMonths(months)).toEqual({ workCents: 499_996, feeCents: 75_000 });
});
