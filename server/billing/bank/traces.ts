import { max } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { only } from '../../platform/database';
import { deposits, restores } from '../payoutTables';

/** The highest serial that a trace has had, or may have had before a restore. */
export async function lastSerial(ctx: Context): Promise<number> {
  const used = await ctx.db.select({ serial: max(deposits.serial) }).from(deposits);
  const skipped = await ctx.db.select({ serial: max(restores.tracesResumeAfter) }).from(restores);
  return Math.max(only(used).serial ?? 0, only(skipped).serial ?? 0);
}
