import { lt, sql } from 'drizzle-orm';
import { formatCount } from '@/helpers/format/money';
import { after } from './clock';
import type { Context } from './context';
import { only } from './database';
import { sha256 } from './hash';
import { prepared } from './prepared';
import { Problem } from './problems';
import { rateLimitWindows } from './tables';

export interface RateLimit {
  /** Completes "Too many …", and keeps this limit's counts apart from the others'. */
  what: string;
  max: number;
  minutes: number;
}

const countUse = prepared((db) => {
  const isOver = lt(rateLimitWindows.endsAt, sql.placeholder('now'));
  return db
    .insert(rateLimitWindows)
    .values({
      key: sql.placeholder('key'),
      count: sql.placeholder('uses'),
      endsAt: sql.placeholder('endsAt'),
    })
    .onConflictDoUpdate({
      target: rateLimitWindows.key,
      set: {
        count: sql`case when ${isOver} then excluded.count else ${rateLimitWindows.count} + excluded.count end`,
        endsAt: sql`case when ${isOver} then excluded.ends_at else ${rateLimitWindows.endsAt} end`,
      },
    })
    .returning();
});

/**
 * Counts uses in the database, so that the limit holds across server processes. Within a
 * transaction the count stays locked until the commit, so busy routes use their `limit` option.
 */
export async function spend(ctx: Context, limit: RateLimit, by: string, uses = 1): Promise<void> {
  const now = ctx.clock.realNow();
  const key = sha256(`${limit.what}\n${by}`);
  const endsAt = after(now, { minutes: limit.minutes });
  const window = only(await countUse(ctx).execute({ key, now, endsAt, uses }));
  if (window.count > limit.max * (ctx.settings.demo?.rateLimitFactor ?? 1)) {
    const minutes = Math.ceil((Date.parse(window.endsAt) - Date.parse(now)) / 60_000);
    throw new Problem(
      429,
      `Too many ${limit.what}. Try again in ${formatCount(minutes, 'minute')}.`,
    );
  }
}

export async function forgetOldWindows(ctx: Context): Promise<void> {
  await ctx.db.delete(rateLimitWindows).where(lt(rateLimitWindows.endsAt, ctx.clock.realNow()));
}
