import { lt, type Column, type SQL } from 'drizzle-orm';
import type { Page, PageQuery } from '@/types/contract';

/** For lists that run newest first: the rows after the cursor. */
export function olderThan(position: Column, { cursor }: PageQuery): SQL | undefined {
  return cursor === undefined ? undefined : lt(position, Number(cursor));
}

/** Makes a page of rows that were fetched with `limit + 1`; the extra one shows that more follow. */
export function toPage<Row extends { position: number | string }>(
  rows: Row[],
  { limit }: Pick<PageQuery, 'limit'>,
): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.position) : null };
}
