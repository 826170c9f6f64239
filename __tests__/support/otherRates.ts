import { plusDays } from '@/helpers/calendar/days';
import { feeLineCents } from '@/helpers/rules/fees';
import published from '../cases/otherRates.json' with { type: 'json' };

/** For each case, its days counted from a Monday, and its entries as [day, work]. */
const scenes = [
  {
    days: [0, 4],
    entries: [
      [0, { reads: 800 }],
      [1, { rateKind: 'xray', reads: 21 }],
      [0, { rateKind: 'ultrasound', reads: 187 }],
      [0, { rateKind: 'ct', reads: 300, hours: 8 }],
      [1, { rateKind: 'ct', reads: 11 }],
      [0, { rateKind: 'mri', reads: 96 }],
      [0, { rateKind: 'stat', reads: 143 }],
    ],
  },
  {
    days: [3, 5],
    entries: [
      ...[3, 4, 5].map((day) => [day, { shifts: 1, hours: 10 }]),
      [5, { rateKind: 'extraHour', hours: 1.25 }],
    ],
  },
  { days: [5, 8], entries: [5, 6, 7, 8].map((day) => [day, { hours: 8 }]) },
  {
    days: [0, 4],
    entries: [
      ...[0, 1, 2, 3, 4].map((day) => [day, { shifts: 1 }]),
      ...[0, 1, 2].map((day) => [day, { rateKind: 'call', shifts: 1 }]),
      [1, { rateKind: 'callBack', hours: 2.75 }],
      [1, { rateKind: 'extraWrvu', wrvus: 20.1 }],
      [2, { rateKind: 'extraWrvu', wrvus: 17.31 }],
    ],
  },
  {
    days: [0, 4],
    entries: [
      [0, { wrvus: 1000.1 }],
      [1, { wrvus: 23.37 }],
    ],
  },
  { days: [0, 4], entries: [[0, { wrvus: 0.18 }]] },
];

export const withFees = (otherRates) =>
  otherRates.map((rate) => ({ ...rate, feeCents: feeLineCents(rate.rateCents) }));

/** Each published case with a job and the entries that come to its lines. The Monday is a month's first. */
export function rateCases(monday: string) {
  return published.cases.map((one, index) => {
    const { days, entries } = scenes[index];
    const [main, ...others] = one.lines;
    const job = {
      title: one.about,
      type: ['read', 'wrvu'].includes(one.rateUnit) ? 'perRead' : 'locum',
      modalities: ['xray', 'ultrasound', 'ct', 'mri'],
      rateUnit: one.rateUnit,
      rateCents: main.rateCents,
      otherRates: others.map(({ kind, rateCents }) => ({
        ...{ kind, rateCents },
        ...(kind === 'holiday' && { days: [plusDays(monday, 6), plusDays(monday, 7)] }),
        ...(kind === 'extraWrvu' && { included: 60 }),
      })),
      ...(one.rateUnit === 'shift' && { shiftHours: 10 }),
      ...(one.rateUnit === 'hour' && { expectedQuantity: 32 }),
      startOn: plusDays(monday, days[0]),
      endOn: plusDays(monday, days[1]),
    };
    return {
      ...one,
      job,
      entries: entries.map(([day, work]) => ({ ...work, workDate: plusDays(monday, day) })),
    };
  });
}
