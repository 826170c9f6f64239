import { and, eq, inArray, sql } from 'drizzle-orm';
import { fileKindsFor } from '@/helpers/rules/packets';
import type { ItemKind } from '@/types/packets';
import { attachFile, detachFiles, type Holder } from '../files/files';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { refreshScreens } from '../platform/notify';
import { verificationItems as items, packets } from './tables';

export type Packet = typeof packets.$inferSelect;
export type Item = typeof items.$inferSelect;
type ItemChanges = Partial<Omit<Item, 'id' | 'userId' | 'kind' | 'revision'>>;

export async function lockPacket(ctx: Context, userId: string): Promise<Packet> {
  return only(
    await ctx.db.select().from(packets).where(eq(packets.userId, userId)).for('no key update'),
  );
}

export async function changePacket(
  ctx: Context,
  userId: string,
  changes: Partial<Packet>,
): Promise<void> {
  await ctx.db.update(packets).set(changes).where(eq(packets.userId, userId));
}

export function readItems(ctx: Context, userId: string): Promise<Item[]> {
  return ctx.db.select().from(items).where(eq(items.userId, userId));
}

export async function readItem(
  ctx: Context,
  userId: string,
  kind: Exclude<ItemKind, 'licence'>,
): Promise<Item> {
  return only(
    await ctx.db
      .select()
      .from(items)
      .where(and(eq(items.userId, userId), eq(items.kind, kind))),
  );
}

/** Every change is a new revision, which voids a decision made on what was there before. */
export async function changeItem(ctx: Context, item: Item, changes: ItemChanges): Promise<void> {
  await ctx.db
    .update(items)
    .set({ ...changes, revision: sql`${items.revision} + 1` })
    .where(eq(items.id, item.id));
  if (item.queuedAt || changes.queuedAt) await refreshScreens(ctx, ['queue']);
}

export async function voidDecisionsOn(
  ctx: Context,
  userId: string,
  kinds: ItemKind[],
): Promise<void> {
  await ctx.db
    .update(items)
    .set({ revision: sql`${items.revision} + 1` })
    .where(and(eq(items.userId, userId), inArray(items.kind, kinds)));
}

export function verified(ctx: Context): ItemChanges {
  return { status: 'verified', reason: null, queuedAt: null, checkedAt: ctx.clock.now() };
}

export function rejected(ctx: Context, reason: string): ItemChanges {
  return { status: 'rejected', reason, queuedAt: null, checkedAt: ctx.clock.now() };
}

export const awaitingLookup: ItemChanges = {
  status: 'pending',
  reason: null,
  queuedAt: null,
  checkedAt: null,
};

/** An item that is already in the queue keeps its place. */
export function awaitingOperator(ctx: Context, item: Item): ItemChanges {
  return { ...awaitingLookup, queuedAt: item.queuedAt ?? ctx.clock.now() };
}

/** The two stages hold their files apart, since facilities may read only approved ones. */
export function holderOf(item: Pick<Item, 'id'>, stage: 'submitted' | 'approved'): Holder {
  return { kind: `${stage}Document`, id: item.id };
}

export async function holdFile(
  ctx: Context,
  item: Item,
  stage: 'submitted' | 'approved',
  fileRef: string,
): Promise<void> {
  const holder = holderOf(item, stage);
  await detachFiles(ctx, holder);
  await attachFile(ctx, { userId: item.userId, facilityId: null }, fileRef, {
    holder,
    field: 'fileRef',
    kinds: fileKindsFor(item.kind),
  });
}

/** Lets go of both of an item's files, and gives those that nothing else holds. */
export async function dropFiles(ctx: Context, item: Item): Promise<string[]> {
  return [
    ...(await detachFiles(ctx, holderOf(item, 'submitted'))),
    ...(await detachFiles(ctx, holderOf(item, 'approved'))),
  ];
}

/** Takes back an approval or a decision under way, and puts the same file in the queue again. */
export async function reopenDocument(ctx: Context, item: Item): Promise<void> {
  if (item.status === 'missing' || item.status === 'rejected') return;
  // A replacement that was rejected gives way to the approved file.
  const { fileRef, expiresOn } = item.queuedAt
    ? { fileRef: item.submittedFileRef, expiresOn: item.submittedExpiresOn }
    : item;
  if (fileRef) await holdFile(ctx, item, 'submitted', fileRef);
  await detachFiles(ctx, holderOf(item, 'approved'));
  await changeItem(ctx, item, {
    ...(fileRef ? awaitingOperator(ctx, item) : { ...awaitingLookup, status: 'missing' }),
    fileRef: null,
    expiresOn: null,
    submittedFileRef: fileRef,
    submittedExpiresOn: expiresOn,
  });
}
