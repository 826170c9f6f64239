import { eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { statement, type Given } from '../platform/statement';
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
  const [posting, , row] = await Promise.all([
    lockPosting(ctx, postingId),
    lockPacket(ctx, { userId: radiologistId, isShared: true }),
    read(),
  ]);
  return { row, posting };
}

export const lockPacket = statement((db, given: Given<{ userId: string; isShared: boolean }>) =>
  db
    .select({ userId: packets.userId })
    .from(packets)
    .where(eq(packets.userId, given.userId))
    .for(given.isShared ? 'share' : 'no key update'),
);
