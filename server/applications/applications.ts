import { and, eq, inArray } from 'drizzle-orm';
import { applicationTransitions, type ApplicationAction } from '@/helpers/rules/hiringStates';
import type { Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { involves } from '../platform/ownership';
import { changedMeanwhile, found } from '../platform/problems';
import { lockPosting, type PostingRow } from '../postings/readPosting';
import { applications } from './tables';

export type ApplicationRow = typeof applications.$inferSelect;

export async function createApplication(
  ctx: Context,
  posting: PostingRow,
  radiologistId: string,
  note: string,
): Promise<ApplicationRow> {
  const [created] = await ctx.db
    .insert(applications)
    .values({
      postingId: posting.id,
      facilityId: posting.facilityId,
      radiologistId,
      note,
      status: 'applied',
      createdAt: ctx.clock.now(),
    })
    .onConflictDoNothing()
    .returning();
  if (!created) throw changedMeanwhile('You have already applied to this job.');
  return created;
}

/** Locks the posting, then reads the caller's application as it stands under that lock. */
export async function lockApplication(
  ctx: Context,
  party: Party,
  id: string,
): Promise<{ application: ApplicationRow; posting: PostingRow }> {
  const read = async (): Promise<ApplicationRow> =>
    found(
      await ctx.db
        .select()
        .from(applications)
        .where(and(eq(applications.id, id), involves(applications, party))),
      'application',
    );
  const posting = await lockPosting(ctx, (await read()).postingId);
  return { application: await read(), posting };
}

export async function moveApplications(
  ctx: Context,
  ids: string[],
  action: ApplicationAction,
): Promise<void> {
  const { from, to } = applicationTransitions[action];
  const moved = await ctx.db
    .update(applications)
    .set({ status: to })
    .where(and(inArray(applications.id, ids), inArray(applications.status, [...from])))
    .returning({ id: applications.id });
  if (moved.length < ids.length)
    throw changedMeanwhile('This application has moved on. Open it again to see where it stands.');
}
