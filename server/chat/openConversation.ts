import type { ApplicationRow } from '../applications/applications';
import type { Context } from '../platform/context';
import { statement, type Given } from '../platform/statement';
import { conversations } from './tables';

const insertConversation = statement((db, row: Given<typeof conversations.$inferInsert>) =>
  db.insert(conversations).values(row).onConflictDoNothing(),
);

/** An application keeps its one conversation, also when it is made again. */
export function openConversation(ctx: Context, { id, facilityId }: ApplicationRow): Promise<void> {
  return ctx.database.sendAhead(
    insertConversation(ctx, { applicationId: id, facilityId, lastMessageAt: ctx.clock.now() }),
  );
}
