import { and, desc, eq, or, sql } from 'drizzle-orm';
import { isApproved } from '@/helpers/rules/packets';
import { formatItemName } from '@/helpers/wording/packets';
import type { Page } from '@/types/contract';
import type { DecidedItem, DecidedQuery } from '@/types/reopening';
import { radiologists } from '../accounts/tables';
import type { Context } from '../platform/context';
import { toPage } from '../platform/paging';
import { changedMeanwhile, refused } from '../platform/problems';
import { reopenClearedRows } from './exclusions/screening';
import { awaitingOperator, changeItem, reopenDocument, type Item } from './items';
import { tellAboutPacket } from './notices';
import { releaseNpi } from './npiOwners';
import { asCursor, cursorOf, isReopenable, lockItem, readReview } from './queue';
import { settlePacket } from './settlePacket';
import { packets, verificationItems as items } from './tables';

export async function listDecided(ctx: Context, query: DecidedQuery): Promise<Page<DecidedItem>> {
  const { cursor, search } = query;
  const rows = await ctx.db
    .select({ item: items, fullName: radiologists.fullName })
    .from(items)
    .innerJoin(packets, eq(packets.userId, items.userId))
    .innerJoin(radiologists, eq(radiologists.userId, items.userId))
    .where(
      and(
        isReopenable,
        or(
          sql`strpos(lower(${radiologists.fullName}), lower(${search})) > 0`,
          eq(radiologists.npi, search),
        ),
        cursor ? sql`(${items.checkedAt}, ${items.id}) < ${asCursor(cursor)}` : undefined,
      ),
    )
    .orderBy(desc(items.checkedAt), desc(items.id))
    .limit(query.limit + 1);
  return toPage(
    rows.map(({ item, fullName }) => ({
      ...item,
      fullName,
      position: cursorOf(item.checkedAt, item.id),
    })),
    query,
  );
}

/** The NPI is theirs, and certificates outlast a name, only on the strength of the ID and NPI. */
async function withdrawProof(ctx: Context, { userId }: Item): Promise<void> {
  await releaseNpi(ctx, userId);
  await ctx.db.update(items).set({ outlastedName: false }).where(eq(items.userId, userId));
}

/** An exclusion stands while it is looked at again, and approving it then lifts it. */
export async function reopenDecision(
  ctx: Context,
  itemId: string,
  revision: number,
  reason: string,
): Promise<void> {
  const { item, packet } = await lockItem(ctx, itemId);
  if (item.revision !== revision)
    throw changedMeanwhile('This item changed while you were looking at it. Review it again.');
  if (!(await readReview(ctx, itemId)).canReopen)
    throw refused('This item holds no decision that can be reopened.');

  if (item.kind === 'npi' || !isApproved(item))
    await changeItem(ctx, item, awaitingOperator(ctx, item));
  else if (item.kind === 'exclusion') await reopenClearedRows(ctx, packet);
  else await reopenDocument(ctx, item);
  await changeItem(ctx, item, { reason });
  if (item.kind === 'id' || item.kind === 'npi') await withdrawProof(ctx, item);
  await tellAboutPacket(ctx, item.userId, `${formatItemName(item)} is in review again`, reason);
  await settlePacket(ctx, item.userId);
}
