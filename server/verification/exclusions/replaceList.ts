import { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import { formatCount } from '@/helpers/format/money';
import type { Context } from '../../platform/context';
import { only } from '../../platform/database';
import { exclusionList, exclusionRows } from '../tables';
import { getItAgain, readLeieFile, UnusableList } from './leieFile';
import { toListEntry, type ListEntry } from './leieRows';

export const maxListBytes = 64 * 1024 * 1024;
export const tooLargeList = 'The file is larger than 64 MB. The exclusion list is about 15 MB.';
/** The full list has over 80,000 rows. A monthly supplement has the same header and a few hundred. */
export const fewestPlausibleRows = 10_000;
const batchSize = 2000;

export async function ensureListRow(ctx: Context): Promise<void> {
  await ctx.db
    .insert(exclusionList)
    .values({ downloadDueAt: ctx.clock.now() })
    .onConflictDoNothing();
}

async function* batchesOf(content: Buffer): AsyncGenerator<ListEntry[]> {
  const batch: ListEntry[] = [];
  for await (const records of readLeieFile(content)) {
    for (const record of records) batch.push(toListEntry(record));
    if (batch.length >= batchSize) yield batch.splice(0);
  }
  yield batch;
}

async function insertEntries(ctx: Context, entries: ListEntry[]): Promise<void> {
  // One JSON parameter is far quicker to build and send than thousands of placeholders.
  await ctx.db.execute(sql`
    insert into ${exclusionRows} (npi, name_keys, details)
    select details ->> 'npi', "nameKeys", details
    from json_to_recordset(${JSON.stringify(entries)}::text::json) as entry("nameKeys" text[], details jsonb)`);
}

interface Options {
  minRows?: number;
  /** Accepts a file that is much shorter than the list it replaces. */
  allowsShorter?: boolean;
}

/** Replaces the list whole or not at all, and gives the number of rows. Every packet is then due. */
export function replaceList(
  ctx: Context,
  content: Buffer,
  { minRows = 1, allowsShorter = false }: Options = {},
): Promise<number> {
  return ctx.transaction(async () => {
    await ensureListRow(ctx);
    const before = only(await ctx.db.select().from(exclusionList).for('update'));
    await ctx.db.delete(exclusionRows);
    let rowCount = 0;
    // As a stream, the next batch is read while the database stores this one.
    for await (const batch of Readable.from(batchesOf(content)) as AsyncIterable<ListEntry[]>) {
      rowCount += batch.length;
      await insertEntries(ctx, batch);
    }

    const size = `The file has ${formatCount(rowCount, 'row')}`;
    if (rowCount < minRows)
      throw new UnusableList(`${size}, so it is not the whole list. ${getItAgain}`);
    const hasShrunk = before.rowCount >= fewestPlausibleRows && rowCount < before.rowCount * 0.9;
    if (hasShrunk && !allowsShorter) {
      throw new UnusableList(
        `${size} and the current list has ${formatCount(before.rowCount, 'row')}, so it may be cut off or a monthly supplement. If it is the whole list, import it with --allow-shorter.`,
      );
    }
    await ctx.db
      .update(exclusionList)
      .set({ version: before.version + 1, rowCount, loadedAt: ctx.clock.now() });
    return rowCount;
  });
}
