import { and, eq } from 'drizzle-orm';
import { radiologists } from '../accounts/tables';
import type { Radiologist } from '../platform/actor';
import type { Context } from '../platform/context';
import { refused } from '../platform/problems';
import { readPosting } from './readPosting';
import { savedJobs } from './savedJobTables';

const maxSavedJobs = 500;

export async function saveJob(ctx: Context, actor: Radiologist, postingId: string): Promise<void> {
  await readPosting(ctx, actor, postingId);
  const radiologistId = actor.userId;
  // Makes one radiologist's saves take turns, so that the count is right.
  await ctx.db
    .select()
    .from(radiologists)
    .where(eq(radiologists.userId, radiologistId))
    .for('no key update');
  await ctx.db.insert(savedJobs).values({ radiologistId, postingId }).onConflictDoNothing();
  if ((await ctx.db.$count(savedJobs, eq(savedJobs.radiologistId, radiologistId))) > maxSavedJobs) {
    throw refused(`You can save at most ${maxSavedJobs} jobs. Remove one to save this.`);
  }
}

export async function unsaveJob(
  ctx: Context,
  radiologistId: string,
  postingId: string,
): Promise<void> {
  await ctx.db
    .delete(savedJobs)
    .where(and(eq(savedJobs.radiologistId, radiologistId), eq(savedJobs.postingId, postingId)));
}

export async function eraseSavedJobs(ctx: Context, { userId }: { userId: string }): Promise<void> {
  await ctx.db.delete(savedJobs).where(eq(savedJobs.radiologistId, userId));
}
