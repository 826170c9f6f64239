import { sql } from 'drizzle-orm';
import type { Context } from './context';

/** Makes transactions that give the same name take turns, for what no one row stands for. */
export async function lockName(ctx: Context, name: string): Promise<void> {
  await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
