import { sql } from 'drizzle-orm';
import type { MovableClock } from '../../server/demo/clock';
import type { Context } from '../../server/platform/context';

/** Unlike the demo's route, it runs no sweep and waits for no job. */
export function passDays(ctx: Context, days: number) {
  (ctx.clock as MovableClock).offsetMilliseconds += days * 86_400_000;
}

/** How many jobs of a kind wait or run. */
export async function countJobs(ctx: Context, kind: string) {
  const { rows } = await ctx.db.execute(
    sql`select from pgboss.job where data->>'name' = ${kind} and state <= 'active'`,
  );
  return rows.length;
}

/** Skips two days of backoff: each job that is failing gets its last try now. */
export async function useUpTries(ctx: Context) {
  await ctx.jobs.drain();
  await ctx.db.execute(
    sql`update pgboss.job set retry_limit = 0, start_after = now() where state in ('retry', 'active')`,
  );
  await ctx.jobs.drain();
}
