import fc from 'fast-check';
import { expect, test } from 'vitest';
import { holdOrder } from '@/helpers/rules/feedOrder';

const rows = (ids: string) => Array.from(ids, (id) => ({ id, isGone: false }));
const held = (shown: string, fetched: string, hasMore: boolean) =>
  holdOrder(rows(shown), rows(fetched), hasMore)
    .map(({ id, isGone }) => (isGone ? id.toUpperCase() : id))
    .join('');

test.each([
  ['a further page joins', 'abc', 'abcdef', true, 'abcdef'],
  ['a new row waits', 'abc', 'axbc', false, 'abc'],
  ['a row that has left is marked', 'abc', 'acd', true, 'aBcd'],
  ['so is the last of all', 'abc', 'ab', false, 'abC'],
  ['one pushed to the next page is not', 'abc', 'xab', true, 'abc'],
  ['an empty list fills', '', 'ab', false, 'ab'],
])('%s', (_name, shown, fetched, hasMore, expected) => {
  expect(held(shown, fetched, hasMore)).toBe(expected);
});

test('whatever is fetched, each row keeps its place and none shows twice', () => {
  const anyIds = fc.shuffledSubarray(Array.from('abcdefgh')).map((ids) => ids.join(''));
  fc.assert(
    fc.property(anyIds, anyIds, fc.boolean(), (shown, fetched, hasMore) => {
      const ids = held(shown, fetched, hasMore).toLowerCase();
      expect(ids.slice(0, shown.length)).toBe(shown);
      expect(new Set(ids).size).toBe(ids.length);
    }),
  );
});
