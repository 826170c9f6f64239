import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rateSortKey, sortRows } from '@/helpers/rules/sortRows';

test('sorting keeps every row, with blanks last and ties as they were', () => {
  const keys = fc.array(fc.option(fc.integer({ min: -5, max: 5 })));
  fc.assert(
    fc.property(keys, fc.boolean(), (values, isAscending) => {
      const rows = values.map((value, at) => ({ value, at }));
      const order = Array.from({ length: 11 }, (_, at) => (isAscending ? at - 5 : 5 - at));
      expect(
        sortRows(rows, ({ value }) => value, isAscending ? 'ascending' : 'descending'),
      ).toEqual([...order, null].flatMap((key) => rows.filter(({ value }) => value === key)));
    }),
  );
});

test('words sort as people read them', () => {
  expect(sortRows(['Night 10', 'Zoe', 'night 9', 'Émile'], (word) => word, 'ascending')).toEqual([
    'Émile',
    'night 9',
    'Night 10',
    'Zoe',
  ]);
});

test('rates sort by amount within their unit', () => {
  const rates = [
    { rateUnit: 'hour', rateCents: 9_999 },
    { rateUnit: 'hour', rateCents: 30_000 },
    { rateUnit: 'read', rateCents: 1_235 },
    { rateUnit: 'shift', rateCents: 20_000 },
  ];
  expect(sortRows(rates.toReversed(), rateSortKey, 'ascending')).toEqual(rates);
});
