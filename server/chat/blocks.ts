import { and, eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { refreshScreens } from '../platform/notify';
import { blocks } from './reportTables';

/** Says whether a block stands. Saying so twice changes nothing. */
export async function setBlock(
  ctx: Context,
  { facilityId, radiologistId, blocker }: typeof blocks.$inferSelect,
  isBlocked: boolean,
): Promise<void> {
  if (isBlocked) {
    await ctx.db
      .insert(blocks)
      .values({ facilityId, radiologistId, blocker })
      .onConflictDoNothing();
  } else {
    await ctx.db
      .delete(blocks)
      .where(
        and(
          eq(blocks.facilityId, facilityId),
          eq(blocks.radiologistId, radiologistId),
          eq(blocks.blocker, blocker),
        ),
      );
  }
  await refreshScreens(ctx, ['conversations'], [{ facilityId }, { userId: radiologistId }]);
}
