import type { ExtraConfigColumn, IndexBuilder } from 'drizzle-orm/pg-core';

/** Columns of `postings` that exist only to make the feed fast. */
export const feedColumns = {};

export function feedIndexes(_table: Record<string, ExtraConfigColumn>): IndexBuilder[] {
  return [];
}
