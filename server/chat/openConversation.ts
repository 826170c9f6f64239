import type { ApplicationRow } from '../applications/applications';
import type { Context } from '../platform/context';
import { conversations } from './tables';

/** An application keeps its one conversation, also when it is made again. */
export async function openConversation(
  ctx: Context,
  { id, facilityId }: ApplicationRow,
): Promise<void> {
  await ctx.db
    .insert(conversations)
    .values({ applicationId: id, facilityId, lastMessageAt: ctx.clock.now() })
    .onConflictDoNothing();
}
