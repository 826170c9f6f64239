import { and, count, eq, isNotNull, sql } from 'drizzle-orm';
import type { Page, PageQuery } from '@/types/contract';
import type { FileInfo } from '@/types/files';
import type { ItemKind } from '@/types/packets';
import type { QueueEntry, Review } from '@/types/verification';
import { radiologists } from '../accounts/tables';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { toPage } from '../platform/paging';
import { found } from '../platform/problems';
import type { Item } from './items';
import { readPacket } from './readPacket';
import { packets, verificationItems as items } from './tables';

const isQueued = isNotNull(items.queuedAt);

const cursorOf = ({ queuedAt, id }: Item): string => `${Date.parse(queuedAt ?? '')}_${id}`;

export async function listQueue(ctx: Context, query: PageQuery): Promise<Page<QueueEntry>> {
  const [time, id] = query.cursor?.split('_') ?? [];
  const isAfterCursor = id
    ? sql`(${items.queuedAt}, ${items.id}) > (${new Date(Number(time)).toISOString()}::timestamptz, ${id}::uuid)`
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
      position: cursorOf(item),
    })),
    query,
  );
}

/** Looks only ahead, so that an item that was passed over does not keep coming back. */
export async function nextAfter(ctx: Context, item: Item): Promise<{ nextId: string | null }> {
  const page = await listQueue(ctx, { limit: 1, cursor: cursorOf(item) });
  return { nextId: page.items[0]?.id ?? null };
}

export async function countQueue(ctx: Context): Promise<number> {
  return only(await ctx.db.select({ waiting: count() }).from(items).where(isQueued)).waiting;
}

export async function radiologistOf(ctx: Context, itemId: string): Promise<string> {
  return found(await ctx.db.select().from(items).where(eq(items.id, itemId)), 'item').userId;
}

export function readReview(ctx: Context, itemId: string): Promise<Review> {
  // Under a lock, so that the revision belongs to all that is shown with it.
  return ctx.transaction(async () => {
    const userId = await radiologistOf(ctx, itemId);
    await ctx.db.select().from(packets).where(eq(packets.userId, userId)).for('share');
    const { packet, ...person } = only(
      await ctx.db
        .select({ packet: packets, fullName: radiologists.fullName, npi: radiologists.npi })
        .from(packets)
        .innerJoin(radiologists, eq(radiologists.userId, packets.userId))
        .where(eq(packets.userId, userId)),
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
