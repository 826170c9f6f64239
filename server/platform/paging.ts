import { lt, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Page, PageQuery } from '@/types/contract';

/** For lists that run newest first: the rows after the cursor. */
export function olderThan(
  position: SQLWrapper,
  { cursor }: Pick<PageQuery, 'cursor'>,
): SQL | undefined {
  return cursor === undefined ? undefined : lt(position, cursor);
}

/** Makes a page of rows that were fetched past the limit; an extra one shows that more follow. */
export function toPage<Row extends { position: number | string }>(
  rows: Row[],
  { limit }: Pick<PageQuery, 'limit'>,
): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.position) : null };
}

/** For lists in an order that no one column gives: the cursor counts the rows already given. */
export function offsetOf({ cursor }: Pick<PageQuery, 'cursor'>): number {
  return Number(cursor ?? 0);
}

export function toOffsetPage<Row extends object>(rows: Row[], query: PageQuery): Page<Row> {
  return toPage(
    rows.map((row, at) => ({ ...row, position: offsetOf(query) + at + 1 })),
    query,
  );
}
