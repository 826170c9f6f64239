import { and, count, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Page, PageQuery } from '@/types/contract';
import type { Instant } from '@/types/fields';
import type { FileInfo } from '@/types/files';
import type { ItemKind } from '@/types/packets';
import type { QueueEntry, Review } from '@/types/verification';
import { radiologists } from '../accounts/tables';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { toPage } from '../platform/paging';
import { found } from '../platform/problems';
import { lockPacket, type Item, type Packet } from './items';
import { readPacket } from './readPacket';
import { packets, verificationItems as items } from './tables';

const isQueued = isNotNull(items.queuedAt);

const isListedByNpi = sql`${packets.exclusionHits} @> jsonb_build_array(jsonb_build_object('npi', ${radiologists.npi}))`;

/**
 * For items joined to their packets and profiles. The exclusion list's own verdicts, a match by NPI
 * or no match at all, are nobody's decision.
 */
export const isReopenable = sql<boolean>`(${items.queuedAt} is null and ${items.checkedAt} is not null and case
  when ${items.kind} = 'npi' then true
  when ${items.kind} <> 'exclusion' then coalesce(${items.fileRef}, ${items.submittedFileRef}) is not null
  when ${items.status} = 'rejected' then not ${isListedByNpi}
  else cardinality(${packets.clearedRows}) > 0
end)`;

export function cursorOf(moment: Instant | null, id: string): string {
  return `${Date.parse(moment ?? '')}_${id}`;
}

/** A pair to compare with a moment and an id. */
export function asCursor(cursor: string): SQL {
  const [time, id] = cursor.split('_');
  return sql`(${new Date(Number(time)).toISOString()}::timestamptz, ${id}::uuid)`;
}

export async function listQueue(ctx: Context, query: PageQuery): Promise<Page<QueueEntry>> {
  const isAfterCursor = query.cursor
    ? sql`(${items.queuedAt}, ${items.id}) > ${asCursor(query.cursor)}`
    : undefined;
  const rows = await ctx.db
    .select({ item: items, fullName: radiologists.fullName })
    .from(items)
    .innerJoin(radiologists, eq(radiologists.userId, items.userId))
    .where(and(isQueued, isAfterCursor))
    .orderBy(items.queuedAt, items.id)
    .limit(query.limit + 1);
  return toPage(
    rows.map(({ item, fullName }) => ({
      ...item,
      fullName,
      position: cursorOf(item.queuedAt, item.id),
    })),
    query,
  );
}

/** Looks only ahead, so that an item that was passed over does not keep coming back. */
export async function nextAfter(ctx: Context, item: Item): Promise<{ nextId: string | null }> {
  const page = await listQueue(ctx, { limit: 1, cursor: cursorOf(item.queuedAt, item.id) });
  return { nextId: page.items[0]?.id ?? null };
}

export async function countQueue(ctx: Context): Promise<number> {
  return only(await ctx.db.select({ waiting: count() }).from(items).where(isQueued)).waiting;
}

async function radiologistOf(ctx: Context, itemId: string): Promise<string> {
  return found(await ctx.db.select().from(items).where(eq(items.id, itemId)), 'item').userId;
}

/** Locks the item's packet, then reads the item as it stands under that lock. */
export async function lockItem(
  ctx: Context,
  itemId: string,
): Promise<{ item: Item; packet: Packet }> {
  const packet = await lockPacket(ctx, await radiologistOf(ctx, itemId));
  return {
    packet,
    item: found(await ctx.db.select().from(items).where(eq(items.id, itemId)), 'item'),
  };
}

export function readReview(ctx: Context, itemId: string): Promise<Review> {
  // Under a lock, so that the revision belongs to all that is shown with it.
  return ctx.transaction(async () => {
    const userId = await radiologistOf(ctx, itemId);
    await ctx.db.select().from(packets).where(eq(packets.userId, userId)).for('share');
    const { packet, ...person } = found(
      await ctx.db
        .select({
          packet: packets,
          fullName: radiologists.fullName,
          npi: radiologists.npi,
          canReopen: isReopenable,
        })
        .from(items)
        .innerJoin(packets, eq(packets.userId, items.userId))
        .innerJoin(radiologists, eq(radiologists.userId, packets.userId))
        .where(eq(items.id, itemId)),
      'item',
    );
    const all = (await readPacket(ctx, userId)).items;
    const usableFileOf = (wanted: ItemKind): FileInfo | null => {
      const item = all.find(({ kind, status }) => kind === wanted && status !== 'rejected');
      return item?.submittedFile ?? item?.file ?? null;
    };
    return {
      ...found(
        all.filter(({ id }) => id === itemId),
        'item',
      ),
      ...person,
      idFile: usableFileOf('id'),
      selfieFile: usableFileOf('selfieMatch'),
      registryRecord: packet.registryRecord,
      exclusionHits: packet.exclusionHits,
    };
  });
}
