import { and, eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { identityShares } from './tables';

export async function setIdentityShare(
  ctx: Context,
  userId: string,
  facilityId: string,
  isShared: boolean,
): Promise<void> {
  await (isShared
    ? ctx.db.insert(identityShares).values({ userId, facilityId }).onConflictDoNothing()
    : ctx.db
        .delete(identityShares)
        .where(and(eq(identityShares.userId, userId), eq(identityShares.facilityId, facilityId))));
}
