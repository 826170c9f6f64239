import { eq, inArray, sql } from 'drizzle-orm';
import { maxRetriedAtOnce } from '@/types/failedJobs';
import type { Context } from './context';
import { refreshScreens } from './notify';
import { Problem } from './problems';
import { failedJobs } from './tables';

type FailedJobRow = typeof failedJobs.$inferSelect;
export type Failure = Omit<typeof failedJobs.$inferInsert, 'failedAt'>;

const maxCauseLength = 500;

/** One that a sweep queued again, and that failed again, keeps its one place in the list. */
export async function keepFailedJobs(ctx: Context, failures: Failure[]): Promise<void> {
  for (const failure of failures) {
    const latest = { cause: failure.cause.slice(0, maxCauseLength), failedAt: ctx.clock.now() };
    await ctx.db
      .insert(failedJobs)
      .values({ ...failure, ...latest })
      .onConflictDoUpdate({ target: failure.key ? failedJobs.key : failedJobs.id, set: latest });
  }
  await refreshScreens(ctx, ['queue']);
}

/** For work that has been done after all. */
export async function forgetFailure(ctx: Context, key: string): Promise<void> {
  const gone = await ctx.db.delete(failedJobs).where(eq(failedJobs.key, key)).returning();
  if (gone.length > 0) await refreshScreens(ctx, ['queue']);
}

export async function countFailedJobs(ctx: Context): Promise<number> {
  return ctx.db.$count(failedJobs);
}

export async function removeFailedJob(ctx: Context, id: string): Promise<FailedJobRow> {
  const [job] = await ctx.db.delete(failedJobs).where(eq(failedJobs.id, id)).returning();
  if (!job) throw new Problem(404, 'That task has been done, retried or dismissed meanwhile.');
  return job;
}

export async function retryFailedJob(ctx: Context, id: string): Promise<void> {
  await ctx.jobs.enqueueAgain([await removeFailedJob(ctx, id)]);
}

/** Takes the oldest first, and gives how many it took. */
export async function retryFailedJobs(ctx: Context): Promise<number> {
  const oldest = ctx.db
    .select({ id: failedJobs.id })
    .from(failedJobs)
    .orderBy(failedJobs.position)
    .limit(maxRetriedAtOnce);
  const jobs = await ctx.db.delete(failedJobs).where(inArray(failedJobs.id, oldest)).returning();
  await ctx.jobs.enqueueAgain(jobs);
  return jobs.length;
}

/** Erases the notices and codes that never reached someone. */
export async function eraseFailedMessagesTo(
  ctx: Context,
  userId: string,
  email: string,
  sessionIds: string[],
): Promise<void> {
  const { data } = failedJobs;
  await ctx.db.delete(failedJobs).where(
    sql`${data}->>'email' = ${email} or ${inArray(sql`${data}->>'sessionId'`, sessionIds)}
      or (${data} ? 'notice' and ${userId} in (${data}->>'userId', ${data}#>>'{notice,to,userId}'))`,
  );
}
