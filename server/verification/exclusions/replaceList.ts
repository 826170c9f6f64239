import { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import { formatCount } from '@/helpers/format/money';
import type { Instant } from '@/types/fields';
import type { Context } from '../../platform/context';
import { only } from '../../platform/database';
import { sha256 } from '../../platform/hash';
import { refreshScreens } from '../../platform/notify';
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

async function storeRows(ctx: Context, content: Buffer): Promise<number> {
  await ctx.db.delete(exclusionRows);
  let rowCount = 0;
  // As a stream, the next batch is read while the database stores this one.
  for await (const batch of Readable.from(batchesOf(content)) as AsyncIterable<ListEntry[]>) {
    rowCount += batch.length;
    await insertEntries(ctx, batch);
  }
  return rowCount;
}

interface Options {
  minRows?: number;
  /** Accepts a file below `minRows`, or much shorter than the list it replaces. */
  allowsShorter?: boolean;
  /** The file's own date. Without one, a list dates from when its bytes were first seen. */
  modifiedAt?: Instant;
}

function requireWhole(
  rowCount: number,
  before: number,
  { minRows = 1, allowsShorter }: Options,
): void {
  const size = `The file has ${formatCount(rowCount, 'row')}`;
  if (rowCount === 0) throw new UnusableList(`${size}, so it is not the whole list. ${getItAgain}`);
  const hasShrunk = before >= fewestPlausibleRows && rowCount < before * 0.9;
  if (allowsShorter || (rowCount >= minRows && !hasShrunk)) return;
  const expected = hasShrunk
    ? `the current list has ${formatCount(before, 'row')}`
    : 'the full list has over 80,000';
  throw new UnusableList(
    `${size} and ${expected}, so it may be cut off or a monthly supplement. If it is the whole list, import it with --allow-shorter.`,
  );
}

/**
 * Replaces the list whole or not at all, and gives the number of rows. Every packet is then due,
 * unless the file is the one that was loaded last.
 */
export function replaceList(ctx: Context, content: Buffer, options: Options = {}): Promise<number> {
  const digest = sha256(content);
  const now = ctx.clock.now();
  const modifiedAt = options.modifiedAt && options.modifiedAt > now ? now : options.modifiedAt;
  return ctx.transaction(async () => {
    await ensureListRow(ctx);
    const before = only(await ctx.db.select().from(exclusionList).for('update'));
    await refreshScreens(ctx, ['queue']);
    if (digest === before.digest) {
      await ctx.db.update(exclusionList).set({ publishedAt: modifiedAt ?? before.publishedAt });
      return before.rowCount;
    }
    const publishedAt = modifiedAt ?? now;
    // Going back an edition would lift its exclusions. A list with no digest has no true date.
    if (
      before.digest &&
      before.publishedAt &&
      publishedAt.slice(0, 10) < before.publishedAt.slice(0, 10)
    ) {
      throw new UnusableList(
        `The file dates from ${publishedAt.slice(0, 10)}, and the current list from ${before.publishedAt.slice(0, 10)}. ${getItAgain}`,
      );
    }
    const rowCount = await storeRows(ctx, content);
    requireWhole(rowCount, before.rowCount, options);
    await ctx.db
      .update(exclusionList)
      .set({ version: before.version + 1, rowCount, loadedAt: now, publishedAt, digest });
    return rowCount;
  });
}
