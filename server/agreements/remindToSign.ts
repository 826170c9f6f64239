import { inArray, lte, sql } from 'drizzle-orm';
import { awaitsSignatureOf, otherSide } from '@/helpers/rules/agreements';
import { sides } from '@/types/vocabulary';
import { after, before } from '../platform/clock';
import type { Context } from '../platform/context';
import { notify } from '../platform/notify';
import { noticeAbout } from './notices';
import { agreements } from './tables';

/** Reminds after a day and then every three, until the agreement is more than a week old. */
export function remindToSign(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const isRecent = sql`${agreements.createdAt} > ${before(now, { days: 7 })}`;
  return ctx.transaction(async () => {
    const due = ctx.db
      .select({ id: agreements.id })
      .from(agreements)
      .where(lte(agreements.remindAt, now))
      .for('no key update', { skipLocked: true });
    const unsigned = await ctx.db
      .update(agreements)
      .set({
        remindAt: sql`case when ${isRecent} then ${after(now, { days: 3 })}::timestamptz end`,
      })
      .where(inArray(agreements.id, due))
      .returning();
    const notices = unsigned.flatMap((agreement) =>
      sides
        .filter((side) => awaitsSignatureOf(agreement, side))
        .map((side) => {
          const body = `Your agreement with ${agreement[`${otherSide(side)}Name`]} is waiting for your signature.`;
          return noticeAbout(agreement, side, 'Reminder to sign', body);
        }),
    );
    await notify(ctx, ...notices);
  });
}
