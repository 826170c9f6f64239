/** Null is a blank cell. */
export type SortKey = string | number | null;
export type Direction = 'ascending' | 'descending';

const words = new Intl.Collator('en-US', { numeric: true, sensitivity: 'base' });

function compare(a: string | number, b: string | number): number {
  return typeof a === 'number' && typeof b === 'number' ? a - b : words.compare(`${a}`, `${b}`);
}

/** In either direction, blanks come last and equal rows keep their order. */
export function sortRows<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => SortKey,
  direction: Direction,
): Item[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort(({ key: a }, { key: b }) =>
      a === null || b === null ? Number(a === null) - Number(b === null) : sign * compare(a, b),
    )
    .map(({ item }) => item);
}

/** Rates compare only within a unit: $300 an hour is not less than $2,000 a shift. */
export function rateSortKey(pay: { rateUnit: string; rateCents: number }): SortKey {
  return `${pay.rateUnit} ${pay.rateCents}`;
}

export function sumOf<Item>(
  items: readonly Item[],
  amountOf: (item: Item) => number | null,
): number {
  return items.reduce((sum, item) => sum + (amountOf(item) ?? 0), 0);
}
