import fc from 'fast-check';
import { expect, test } from 'vitest';
import { monthOf, plusDays, weekdayOf } from '@/helpers/calendar/days';
import { blankEntryForm, readEntryForm } from '@/helpers/rules/entryForm';
import { estimateOf } from '@/helpers/rules/estimate';
import { parseRate } from '@/helpers/rules/parseRate';
import { holidaysAmong, payFormOf, readPayForm } from '@/helpers/rules/payForm';
import { readOtherRate } from '@/helpers/rules/typedRate';
import { formatLeftOut, formatPay } from '@/helpers/wording/pay';
import { rateCases } from '../support/otherRates';

const cases = rateCases('2027-06-28').map((one) => ({
  ...one,
  job: { weekdays: null, days: null, expectedQuantity: null, ...one.job },
}));

test('an estimate is what invoices would bill for the same hours on each day', () => {
  const cents = fc.integer({ min: 1, max: 500_000 });
  fc.assert(
    fc.property(
      cents,
      cents,
      cents,
      fc.nat(365),
      fc.nat(90),
      fc.integer({ min: 1, max: 96 }),
      fc.array(fc.nat(90), { minLength: 1 }),
      (main, weekend, holiday, start, length, quarters, holidayAt) => {
        const days = Array.from({ length: length + 1 }, (_, at) =>
          plusDays('2027-01-01', start + at),
        );
        const holidays = holidayAt.map((at) => plusDays(days[0], at));
        const lines = new Map();
        for (const day of days) {
          const at = holidays.includes(day) ? 2 : Number([0, 6].includes(weekdayOf(day)));
          const key = `${monthOf(day)} ${at}`;
          lines.set(key, (lines.get(key) ?? 0) + [main, weekend, holiday][at] * quarters);
        }
        const work = [...lines.values()].map((quarterCents) => Math.floor((quarterCents + 2) / 4));
        expect(
          estimateOf({
            ...{ startOn: days[0], endOn: days.at(-1), weekdays: null, days: null },
            ...{
              rateCents: main,
              rateUnit: 'hour',
              expectedQuantity: (days.length * quarters) / 4,
            },
            otherRates: [
              { kind: 'weekend', rateCents: weekend },
              { kind: 'holiday', rateCents: holiday, days: holidays },
            ],
          }),
        ).toMatchObject({
          workCents: work.reduce((sum, line) => sum + line),
          feeCents: work.reduce((sum, line) => sum + Math.floor((line * 15 + 50) / 100), 0),
        });
      },
    ),
  );
});

test('an estimate counts stated quantities, and names the rates that it leaves out', () => {
  const july = estimateOf(cases[2].job);
  expect(july.workCents + july.feeCents).toBe(cases[2].totalCents);
  expect(formatLeftOut(july)).toBeNull();
  const nights = estimateOf(cases[1].job);
  expect(nights.workCents + nights.feeCents).toBe(1_196_000);
  expect(formatLeftOut(nights)).toMatch(/^Not counted: extra hours/);
});

test('every rate is stated exactly, and comes back from its form as it was', () => {
  expect(formatPay(cases[0].job)).toBe(
    '$12.35/read (X-ray), $28/read (Ultrasound), $45.50/read (CT), $60/read (MRI), $1.75 more for STAT',
  );
  for (const { job } of cases) {
    const { pay, errors } = readPayForm({
      ...payFormOf(job),
      modalities: job.modalities,
      schedule: job,
    });
    expect(errors).toEqual([]);
    expect([pay.rateCents, new Set(pay.otherRates)]).toEqual([
      job.rateCents,
      new Set(job.otherRates),
    ]);
  }
});

test('a federal holiday is suggested on its day and where it is observed', () => {
  expect(holidaysAmong(cases[2].job).map(({ day }) => day)).toEqual(['2027-07-04', '2027-07-05']);
  const yearEnd = { startOn: '2027-12-30', endOn: '2027-12-31', weekdays: null, days: null };
  expect(holidaysAmong(yearEnd).map(({ day }) => day)).toEqual(['2027-12-31']);
});

test('two rates typed as one are told where each goes, and each field reads what people type', () => {
  expect(parseRate('$45 + $2 stat').problem).toBe(
    'That is two rates. Enter $45 here, and $2 under “STAT, on top”.',
  );
  expect(parseRate('3,200, 4,000 weekends').problem).toContain('$4,000 under “Weekend');
  for (const [text, kind, unit, cents] of [
    ['+$2 stat', 'stat', 'read', 200],
    ['1k/night', 'call', 'hour', 100_000],
    ['$450 an extra hour', 'extraHour', 'shift', 45_000],
    ['42,50 per wRVU', 'extraWrvu', 'shift', 4250],
  ])
    expect(readOtherRate(text, kind, unit)).toEqual({ cents });
  expect(readOtherRate('400/hr', 'weekend', 'shift').problem).toMatch(/per hour/);
});

test("extra wRVUs are worked out from the day's total", () => {
  const terms = { ...cases[3].job, closedOn: null };
  const read = (wrvus) =>
    readEntryForm(
      { ...blankEntryForm(terms, terms.endOn), rateKind: 'extraWrvu', wrvus },
      terms,
      terms.endOn,
    );
  expect(read('97.41').value).toEqual({
    workDate: terms.endOn,
    rateKind: 'extraWrvu',
    wrvus: 37.41,
    note: '',
  });
  expect(read('60').errors[0].message).toMatch(/none of these is extra/);
});
