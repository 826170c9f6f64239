import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { lockPosting, type PostingRow } from '../postings/readPosting';
import { packets } from '../verification/tables';

/**
 * Gives an application or an offer as it stands once its posting and then its radiologist's
 * packet are locked. Exclusion and deletion hold only the packet, so they wait for this too.
 */
export async function readLocked<Row extends { postingId: string; radiologistId: string }>(
  ctx: Context,
  read: () => Promise<Row>,
): Promise<{ row: Row; posting: PostingRow }> {
  const { postingId, radiologistId } = await read();
  const posting = await lockPosting(ctx, postingId);
  await lockPacket(ctx, radiologistId, 'share');
  return { row: await read(), posting };
}

export async function lockPacket(
  ctx: Context,
  userId: string,
  strength: 'share' | 'no key update',
): Promise<void> {
  await ctx.db.select().from(packets).where(eq(packets.userId, userId)).for(strength);
}
