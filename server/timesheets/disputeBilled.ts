import { inArray, sql } from 'drizzle-orm';
import { formatEntryCount } from '@/helpers/format/timesheets';
import { daysToAnswer, entryTransitions } from '@/helpers/rules/timesheets';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { notify } from '../platform/notify';
import { selectEntries, toViews } from './entries';
import { noticeAbout } from './notices';
import { timesheetEntries } from './tables';

/** Gives entries that the caller has taken off a void invoice back to their two sides. */
export async function disputeBilledEntries(
  ctx: Context,
  ids: string[],
  disputeReason: string,
): Promise<void> {
  const now = ctx.clock.now();
  const { flagsAt, escalatesAt } = timesheetEntries;
  const isNamed = inArray(timesheetEntries.id, ids);
  await ctx.db
    .update(timesheetEntries)
    .set({
      status: entryTransitions.unbill.to,
      confirmedAt: null,
      disputeReason,
      decisionReason: null,
      // Their month may be long over, and the radiologist needs time to answer.
      escalatesAt: sql`greatest(${escalatesAt}, ${after(now, { days: daysToAnswer })})`,
      noticeSent: sql`case when ${flagsAt} <= ${now} then 'flag' end`,
    })
    .where(isNamed);
  const entries = await toViews(ctx, await selectEntries(ctx.db, isNamed));
  const oneOfEach = new Map(entries.map((entry) => [entry.agreementId, entry]));
  await notify(
    ctx,
    ...[...oneOfEach.values()].map((entry) => {
      const { length } = entries.filter(({ agreementId }) => agreementId === entry.agreementId);
      const body = `The operator took ${formatEntryCount(length)} off an invoice to ${entry.facilityName}. Read why, then correct or delete that work.`;
      return noticeAbout(entry, 'radiologist', 'Invoiced work disputed', body);
    }),
  );
}
