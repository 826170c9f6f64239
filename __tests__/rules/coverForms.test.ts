import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plusDays } from '@/helpers/calendar/days';
import { daysOfRotation, rotationOf } from '@/helpers/calendar/rotation';
import { formatSchedule } from '@/helpers/format/schedule';
import { coverRuns } from '@/helpers/rules/coverRuns';
import { outlookOf } from '@/helpers/rules/offerCover';
import { dateModesOf, inRotation } from '@/helpers/rules/pickDates';
import { blankPostingForm } from '@/helpers/rules/postingForm';
import {
  holidaysFollowing,
  quantityFollowing,
  withPlace,
  withSite,
  withUnit,
} from '@/helpers/rules/postingFormChanges';
import { withEndTime, withShiftLength, withStartTime } from '@/helpers/rules/postingFormTimes';
import { formatRivals, formatUnpostedDays, formatWhatStaysOpen } from '@/helpers/wording/offerDays';
import { demoFacility } from '../support/typedRates';

const today = '2027-03-01';
const range = (startOn, endOn, weekdays = null) => ({ startOn, endOn, weekdays, days: null });
const job = { type: 'locum', ...range('2027-04-05', '2027-04-11') };

test('7 on and 7 off', () => {
  const dates = inRotation(range('2027-04-05', '2027-05-04'), { on: 7, off: 7 });
  expect(dates.days).toHaveLength(16);
  expect(dates.days.slice(6, 8)).toEqual(['2027-04-11', '2027-04-19']);
  expect(formatSchedule(dates, today)).toBe('Mon Apr 5 – Tue May 4 · 7 on, 7 off');
});

test('400 days less one are named as their stretches', () => {
  const days = Array.from({ length: 400 }, (_, at) => plusDays(today, at)).filter(
    (_, at) => at !== 1,
  );
  expect(formatSchedule({ ...range(today, days.at(-1)), days })).toBe(
    'Mon Mar 1, 2027; Wed Mar 3, 2027 – Mon Apr 3, 2028',
  );
});

test('days are only ever called a rotation that gives exactly those days', () => {
  const runs = fc.integer({ min: 1, max: 8 });
  fc.assert(
    fc.property(runs, runs, fc.nat(60), fc.option(fc.nat(30)), (on, off, length, dropped) => {
      const days = daysOfRotation({ on, off }, today, plusDays(today, length)).filter(
        (_, at) => at !== dropped,
      );
      const named = rotationOf(days);
      if (named) expect(daysOfRotation(named, days[0], days.at(-1))).toEqual(days);
      if (dropped === null && on >= 3 && days.length >= 2 * on) expect(named).toEqual({ on, off });
    }),
  );
});

test('a shift has the length of its times, whichever is edited', () => {
  const hourly = withEndTime(withStartTime(blankPostingForm(demoFacility), '21:00'), '07:00');
  const night = withUnit(hourly, 'shift');
  expect(night.shiftHours).toBe('10 hours');
  expect(withStartTime(night, '23:00')).toMatchObject({
    dailyEndTime: '09:00',
    shiftHours: '10 hours',
  });
  expect(withShiftLength(night, '12').dailyEndTime).toBe('09:00');
  expect(withShiftLength(night, '').dailyEndTime).toBe('07:00');
  expect(withEndTime(night, '05:30').shiftHours).toBe('8.5 hours');
  expect(withStartTime(night, null).dailyEndTime).toBeNull();
});

test("the form's quantity follows its dates", () => {
  const form = blankPostingForm(demoFacility);
  const week = {
    ...form,
    rateUnit: 'shift',
    expectedQuantity: '5',
    schedule: range('2027-03-01', '2027-03-05'),
  };
  expect(quantityFollowing(week, range('2027-03-01', '2027-03-02'))).toBe('2');
  const ongoing = { ...form, expectedQuantity: '64', schedule: range('2027-03-01', null) };
  expect(quantityFollowing(ongoing, range('2027-03-01', '2027-08-31'))).toBe('384');
  expect(dateModesOf.partTime[0]).toBe('range');
});

test('chosen holidays follow the dates, and an unticked one stays so', () => {
  // Memorial Day is ticked, Juneteenth is not, and Jun 1 is the practice's own.
  const form = {
    ...blankPostingForm(demoFacility),
    schedule: range('2027-05-24', '2027-06-30'),
    holidays: ['2027-05-31', '2027-06-01'],
  };
  const later = range('2027-06-01', '2027-07-09');
  expect(holidaysFollowing(form, later)).toEqual(['2027-06-01', '2027-07-04', '2027-07-05']);
  expect(holidaysFollowing({ ...form, holidays: null }, later)).toBeNull();
});

test("an earlier site's name does not go along to another place", () => {
  const blank = blankPostingForm(demoFacility);
  const site: any = { siteName: 'North clinic', city: 'Madera', state: 'CA' };
  const nameAfter = (form, place, sites = [site]) => withPlace(form, place, sites).siteName;
  const atSite = withSite(blank, site);
  expect(nameAfter(atSite, { city: 'Clovis' })).toBe('');
  expect(nameAfter(atSite, { state: 'NV' })).toBe('');
  expect(nameAfter(atSite, { city: 'madera ' })).toBe('North clinic');
  expect(nameAfter(atSite, { city: 'Clovis' }, [{ ...site, city: null }])).toBe('North clinic');
  expect(nameAfter({ ...blank, siteName: 'New wing' }, { city: 'Clovis' })).toBe('New wing');
});

test('an offer says what stays open, and warns only when places will not go round', () => {
  const hire = {
    id: 'h',
    ...range('2027-04-05', '2027-04-06'),
    status: 'signed',
    closedOn: null,
    isReleased: false,
  };
  const rival = {
    id: 'o',
    applicationId: 'b',
    radiologistName: 'Omar',
    ...range('2027-04-10', '2027-04-11'),
  };
  const cover = { hires: [hire], liveOffers: [rival], openings: 1, unneeded: [] };
  const offer = { ...range('2027-04-08', '2027-04-10'), applicationId: 'a' };
  const outlook = outlookOf(job, cover, offer, today);
  expect(formatWhatStaysOpen(job, outlook, today)).toBe(
    'Once accepted, Apr 7 and Apr 11 stay open.',
  );
  expect(formatRivals(job, outlook, today)).toMatch(/^Omar also holds an offer for Apr 10\./);
  expect(outlookOf(job, { ...cover, openings: 2 }, offer, today).rivals).toEqual([]);
  expect(outlookOf(job, cover, { ...offer, applicationId: 'b' }, today).rivals).toEqual([]);
  const runs = coverRuns({ ...job, takenDays: ['2027-04-05', '2027-04-06'] }, cover, today);
  expect(
    runs.map((run) => [run.slots.length, run.hires.length, run.offers.length, run.openCount]),
  ).toEqual([
    [2, 1, 0, 0],
    [3, 0, 0, 1],
    [2, 0, 1, 1],
  ]);
});

test('days that the posting lacks are labelled', () => {
  const ongoing = { type: 'partTime', ...range(today, null, [2, 4]) };
  expect(formatUnpostedDays(job, range('2027-04-10', '2027-04-13'), today)).toBe(
    'Not in the posting: Apr 12 – 13.',
  );
  expect(formatUnpostedDays(job, job, today)).toBeNull();
  expect(formatUnpostedDays(ongoing, range(today, null, [1, 2]), today)).toBe(
    'Not in the posting: Mondays.',
  );
  expect(formatUnpostedDays(ongoing, job, today)).toMatch(/does not fill the job/);
});
