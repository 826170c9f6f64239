import type { ExclusionRow } from '@/types/outsideRecords';
import type { Context } from '../../platform/context';
import { announce } from '../../platform/events';
import { onJob, type JobKind } from '../../platform/jobs';
import { exclusionLifted, radiologistExcluded } from '../events';
import { changeItem, changePacket, rejected, verified, type Item, type Packet } from '../items';
import { tellAboutPacket } from '../notices';

const exclusionJob: JobKind<{ userId: string }> = { name: 'announce exclusion', isUrgent: true };

/** A job, because its reactions lock postings, which must never be locked after a packet. */
export const announceExclusion = onJob(exclusionJob, (ctx, { userId }) =>
  ctx.transaction(() => announce(ctx, radiologistExcluded, { userId })),
);

export async function exclude(
  ctx: Context,
  { userId, isExcluded }: Packet,
  item: Item,
  exclusionHits: ExclusionRow[],
  reason: string,
): Promise<void> {
  await changeItem(ctx, item, rejected(ctx, reason));
  await changePacket(ctx, userId, { isExcluded: true, exclusionHits });
  if (isExcluded) return;
  await ctx.jobs.enqueue(exclusionJob, { userId });
  await tellAboutPacket(
    ctx,
    userId,
    'The exclusion check found a match',
    `${reason} You cannot apply, and facilities no longer see your applications.`,
  );
}

export async function clear(
  ctx: Context,
  { userId, isExcluded }: Packet,
  item: Item,
): Promise<void> {
  await changeItem(ctx, item, verified(ctx));
  await changePacket(ctx, userId, { isExcluded: false, exclusionHits: [] });
  if (!isExcluded) return;
  await announce(ctx, exclusionLifted, { userId });
  await tellAboutPacket(
    ctx,
    userId,
    'Your exclusion is lifted',
    'The check no longer finds a match. Applications that were withdrawn can be sent again.',
  );
}

/** The operator found that the rows are about someone else, so they are not raised again. */
export async function clearHits(ctx: Context, packet: Packet, item: Item): Promise<void> {
  const clearedRows = [...packet.clearedRows, ...packet.exclusionHits.map(({ key }) => key)];
  await changePacket(ctx, packet.userId, { clearedRows });
  await clear(ctx, packet, item);
}
