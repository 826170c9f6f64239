import { lt, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import type { Page, PageQuery } from '@/types/contract';
import type { OrGiven } from './statement';

/** For lists that run newest first: the rows after the cursor. */
export function olderThan(
  position: Column,
  { cursor }: OrGiven<Pick<PageQuery, 'cursor'>>,
): SQL | undefined {
  return cursor === undefined ? undefined : lt(position, cursor);
}

/**
 * How many rows a statement fetches for `toPage`. PostgreSQL keeps a plan only if it can see the
 * number, which is rounded up so that few texts result.
 */
export function moreThan({ limit }: Pick<PageQuery, 'limit'>): Placeholder {
  // Drizzle takes any SQL as a limit, although its types do not say so.
  return sql.raw(String(Math.ceil(limit / 10) * 10 + 1)) as unknown as Placeholder;
}

/** Makes a page of rows that were fetched past the limit; an extra one shows that more follow. */
export function toPage<Row extends { position: number | string }>(
  rows: Row[],
  { limit }: Pick<PageQuery, 'limit'>,
): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.position) : null };
}
