import { expect, test } from 'vitest';
import { gridOf, scheduledWork } from '@/helpers/rules/monthDraft';
import { cellsOf } from '@/helpers/rules/timesheetCells';
import {
  countReplaced,
  draftOfWorklist,
  gapIn,
  noFilling,
  refill,
} from '@/helpers/rules/worklistDraft';
import { readWorklist } from '@/helpers/tables/readWorklist';
import { gridCautions } from '@/helpers/wording/gridCautions';
import { bytesOf, caseRows, textOf } from '../support/tableFiles';

const today = '2027-05-01';
const terms = (changes: object): any => ({
  ...{ type: 'locum', startOn: '2027-04-05', endOn: '2027-04-09', closedOn: null },
  ...{ weekdays: null, days: null, shiftHours: null, expectedQuantity: null },
  ...{ rateCents: 1200, rateUnit: 'read', otherRates: [], modalities: ['xray', 'ct', 'mri'] },
  ...changes,
});
const read = (name: string) =>
  readWorklist(bytesOf(textOf(caseRows(`worklists/${name}`))), { today });

test.each([
  [
    'one price',
    'totals',
    {},
    { '2027-04-05 main': '71', '2027-04-06 main': '73' },
    ['12 reads of ultrasound, which is not in the agreement'],
  ],
  [
    'a price list',
    'totals',
    { startOn: '2027-04-06', otherRates: [{ kind: 'ct' }] },
    { '2027-04-06 main': '52', '2027-04-06 ct': '21' },
    ["83 reads outside the agreement's dates"],
  ],
  [
    'wRVUs',
    'studies',
    { rateUnit: 'wrvu' },
    { '2027-04-05 main': '1.22', '2027-04-06 main': '2.23' },
    ['2.38 wRVUs of PET, which is not in the agreement'],
  ],
  [
    'extra wRVUs',
    'studies',
    { rateUnit: 'shift', otherRates: [{ kind: 'extraWrvu' }] },
    { '2027-04-05 extraWrvu': '1.22', '2027-04-06 extraWrvu': '4.61' },
    [],
  ],
])('a worklist fills a grid of %s', async (_pay, name, changes, draft, leftOut) => {
  const filled = draftOfWorklist((await read(name)).counts, terms(changes), today);
  expect([filled.draft, filled.leftOut]).toEqual([draft, leftOut]);
});

test('a file that lacks what the agreement pays for says so', async () => {
  const totals = await read('totals');
  expect(gapIn(totals, terms({}))).toBeNull();
  expect(gapIn(totals, terms({ rateUnit: 'wrvu' }))).toContain('no wRVUs for 156 reads');
  expect(gapIn(totals, terms({ otherRates: [{ kind: 'stat' }] }))).toContain('STAT');
});

test.each([
  ['main', '7:30', 7.5, null],
  ['main', '7,25', 7.25, null],
  ['main', '7.1', 0, 'quarter steps'],
  ['main', '-1', 0, 'Enter a number'],
  ['main', '25', 0, '24 hours'],
  ['extraWrvu', '77.31', 17.31, null],
  ['extraWrvu', '41', 0, null],
])('a cell of %s typed as %s bills %d', (kind, text, quantity, problem) => {
  const hourly = terms({ rateUnit: 'hour', otherRates: [{ kind: 'extraWrvu', included: 60 }] });
  const key = `2027-04-05 ${kind}`;
  const [row] = gridOf(hourly, today, '2027-04', [], { [key]: text });
  expect(row!.cells.find((cell) => cell.key === key)).toMatchObject({
    quantity,
    problem: problem && expect.stringContaining(problem),
  });
});

test('the scheduled days are filled up to today, and what is there stays', () => {
  const nights = terms({
    rateUnit: 'hour',
    weekdays: [1, 3, 5],
    dailyStartTime: '21:00',
    dailyEndTime: '07:00',
  });
  const rows = gridOf(nights, '2027-04-08', '2027-04', [], { '2027-04-05 main': '4' });
  expect(scheduledWork(rows, nights)).toEqual({ '2027-04-07 main': '10' });
});

test('a file read again or put away takes out its own figures, and nothing that was typed', () => {
  const first = refill({ a: '1', b: '2' }, noFilling, { b: '20', c: '30', d: '40' });
  expect(first.draft).toEqual({ a: '1', b: '20', c: '30', d: '40' });
  expect(countReplaced(first.draft, first.filling)).toBe(1);
  const second = refill({ ...first.draft, c: '29' }, first.filling, { b: '21', c: '30', e: '50' });
  expect(second.draft).toEqual({ a: '1', b: '21', c: '29', e: '50' });
  expect(refill(second.draft, second.filling, {}).draft).toEqual({ a: '1', b: '2', c: '29' });
});

const entry = (date: number, status: string, claimedQuantity: number | null = null): any => ({
  ...{ workDate: `2027-04-0${date}`, rateKind: null, quantity: 10 },
  ...{ status, claimedQuantity },
});

test('an export over settled work says what it would undo or claim again', () => {
  const reads = terms({ endOn: '2027-04-30', otherRates: [{ kind: 'stat', rateCents: 200 }] });
  const cells = cellsOf([
    entry(5, 'submitted'),
    entry(6, 'disputed'),
    entry(7, 'rejected'),
    entry(8, 'confirmed', 12),
    entry(9, 'confirmed'),
  ]);
  const cautions = (draft) => gridCautions(gridOf(reads, today, '2027-04', cells, draft), reads);
  expect(cautions({ '2027-04-05 main': '12', '2027-04-05 stat': '12' })).toEqual([]);
  expect(
    cautions({
      ...Object.fromEntries([6, 7, 8, 9].map((date) => [`2027-04-0${date} main`, '12'])),
      '2027-04-05 main': '4',
      '2027-04-12 stat': '3',
    }),
  ).toEqual(
    [
      /^Less than.*: Apr 5\.$/,
      /disputed: Apr 6\.$/,
      /rejected.*: Apr 7 and Apr 8\.$/,
      /confirmed.*: Apr 9\.$/,
      /^More STAT.*: Apr 12\.$/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
});

test('the scheduled days leave out one that the operator rejected', () => {
  const shifts = terms({ rateUnit: 'shift', weekdays: [1, 3] });
  const rows = gridOf(shifts, today, '2027-04', cellsOf([entry(5, 'rejected')]), {});
  expect(scheduledWork(rows, shifts)).toEqual({ '2027-04-07 main': '1' });
});
