import { and, eq, inArray, isNull, lte, or, type SQL } from 'drizzle-orm';
import { formatEntryCount } from '@/helpers/format/timesheets';
import { sides, type Side } from '@/types/vocabulary';
import { users } from '../accounts/tables';
import { audienceOf } from '../agreements/agreements';
import type { Context } from '../platform/context';
import { notify, type Notice } from '../platform/notify';
import { isOpen, type EntryRow } from './entries';
import { timesheetEntries } from './tables';

type Overdue = Pick<EntryRow, 'facilityId' | 'radiologistId' | 'status'>;

/** Records the notice on the entries that are due for it, so that each gets it once. */
function claim(
  ctx: Context,
  noticeSent: EntryRow['noticeSent'],
  isDue: SQL | undefined,
): Promise<Overdue[]> {
  const { id, facilityId, radiologistId, status, flagsAt } = timesheetEntries;
  const due = ctx.db
    .select({ id })
    .from(timesheetEntries)
    .where(and(isOpen, lte(flagsAt, ctx.clock.now()), isDue))
    .for('no key update', { skipLocked: true });
  return ctx.db
    .update(timesheetEntries)
    .set({ noticeSent })
    .where(inArray(id, due))
    .returning({ facilityId, radiologistId, status });
}

/** One notice for each facility or radiologist, however many entries they have. */
function noticesTo(side: Side, entries: Overdue[], title: string, advice: string): Notice[] {
  const groups = new Map<string, { entry: Overdue; count: number }>();
  for (const entry of entries) {
    const key = entry[`${side}Id`];
    groups.set(key, { entry, count: (groups.get(key)?.count ?? 0) + 1 });
  }
  return [...groups.values()].map(({ entry, count }) => ({
    to: audienceOf(entry, side),
    topic: 'timesheets',
    title: `${title}: ${formatEntryCount(count)}`,
    body: advice,
    opens: side === 'facility' ? ['Timesheets'] : ['Work'],
  }));
}

async function escalate(ctx: Context): Promise<void> {
  const { escalatesAt, noticeSent } = timesheetEntries;
  const entries = await claim(
    ctx,
    'escalation',
    and(lte(escalatesAt, ctx.clock.now()), or(isNull(noticeSent), eq(noticeSent, 'flag'))),
  );
  if (entries.length === 0) return;
  const operators = await ctx.db
    .select({ userId: users.id })
    .from(users)
    .where(and(eq(users.role, 'operator'), isNull(users.deletedAt)));
  const why = 'This work is still unconfirmed 30 days after its month ended.';
  const advice = `${why} The operator will decide it, unless you settle it first.`;
  await notify(
    ctx,
    ...sides.flatMap((side) => noticesTo(side, entries, 'Sent to the operator', advice)),
    ...operators.map((to): Notice => ({
      to,
      topic: 'timesheets',
      title: `Timesheets to decide: ${formatEntryCount(entries.length)}`,
      body: why,
      opens: ['OverdueTimesheets'],
    })),
  );
}

async function flag(ctx: Context): Promise<void> {
  const entries = await claim(ctx, 'flag', isNull(timesheetEntries.noticeSent));
  const warning = 'The operator decides what is still open 30 days after its month ended.';
  await notify(
    ctx,
    ...noticesTo(
      'facility',
      entries.filter(({ status }) => status === 'submitted'),
      'Overdue for confirmation',
      `Please confirm or dispute this work. ${warning}`,
    ),
    ...noticesTo(
      'radiologist',
      entries.filter(({ status }) => status === 'disputed'),
      'Still disputed',
      `Please correct or delete this work. ${warning}`,
    ),
  );
}

export function noticeOverdueEntries(ctx: Context): Promise<void> {
  return ctx.transaction(async () => {
    await escalate(ctx);
    await flag(ctx);
  });
}
