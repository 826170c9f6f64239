import { and, desc, eq, gt, inArray, isNull, lte, max, type SQL } from 'drizzle-orm';
import { plusDays } from '@/helpers/calendar/days';
import { formatCount } from '@/helpers/format/money';
import { licensingOf, type Licence } from '@/helpers/rules/licences';
import { statesOf } from '@/helpers/rules/postings';
import { subspecialtyMask } from '@/helpers/rules/subspecialties';
import { formatPlace, joinFacts } from '@/helpers/wording/job';
import { formatPay } from '@/helpers/wording/pay';
import type { Instant } from '@/types/fields';
import type { Subspecialty } from '@/types/vocabulary';
import { radiologists, users } from '../accounts/tables';
import { applications } from '../applications/tables';
import { after, before } from '../platform/clock';
import type { Context } from '../platform/context';
import { notify, type Notice } from '../platform/notify';
import type { PostingRow } from '../postings/readPosting';
import { postings } from '../postings/tables';
import { approvedLicencesOf } from '../verification/approvedLicences';
import { jobAlertProgress } from './tables';

const maxJobsConsidered = 5000;
const maxJobsListed = 10;
const readersPerTurn = 200;

type NewJob = Pick<
  PostingRow,
  | 'id'
  | 'title'
  | 'rateCents'
  | 'rateUnit'
  | 'otherRates'
  | 'modalities'
  | 'city'
  | 'state'
  | 'otherStates'
  | 'subspecialtyMask'
  | 'publishOrder'
>;

/** The first 16:00 UTC, which is daytime in every state, that is about a day away or more. */
function nextAlertTime(now: Instant): Instant {
  const earliest = after(now, { hours: 23 });
  const on = (day: string): Instant => `${day}T16:00:00.000Z`;
  const day = earliest.slice(0, 10);
  return on(day) >= earliest ? on(day) : on(plusDays(day, 1));
}

function describe(job: NewJob): string {
  return joinFacts(formatPay(job), job.title, formatPlace(job));
}

/** `jobs` are newest first. */
function alertFor(userId: string, jobs: [NewJob, ...NewJob[]]): Notice {
  const [newest] = jobs;
  const alert = {
    to: { userId },
    topic: 'jobAlerts',
    title: `${formatCount(jobs.length, 'new job')} for you`,
  } as const;
  if (jobs.length === 1)
    return { ...alert, body: describe(newest), opens: ['Job', { id: newest.id }] };
  const beforeOldest = (jobs.at(-1)?.publishOrder ?? 1) - 1;
  return {
    ...alert,
    body: `${describe(newest)}, and ${jobs.length - 1} more.`,
    opens: ['NewJobs', { after: String(beforeOldest) }],
    items: jobs
      .slice(0, maxJobsListed)
      .map((job) => ({ label: describe(job), opens: ['Job', { id: job.id }] })),
  };
}

function isOpenSince(publishOrder: number): SQL | undefined {
  return and(eq(postings.status, 'open'), gt(postings.publishOrder, publishOrder));
}

function selectNewJobs(ctx: Context, afterOrder: number, lastOrder: number): Promise<NewJob[]> {
  const { id, title, rateCents, rateUnit, city, state, otherStates, publishOrder } = postings;
  return ctx.db
    .select({
      id,
      title,
      rateCents,
      rateUnit,
      otherRates: postings.otherRates,
      modalities: postings.modalities,
      city,
      state,
      otherStates,
      publishOrder,
      subspecialtyMask: postings.subspecialtyMask,
    })
    .from(postings)
    .where(and(isOpenSince(afterOrder), lte(publishOrder, lastOrder)))
    .orderBy(desc(publishOrder))
    .limit(maxJobsConsidered);
}

interface Reader {
  userId: string;
  subspecialties: Subspecialty[];
  licences: Licence[];
}

function selectReaders(ctx: Context, afterId: string | null): Promise<Reader[]> {
  return ctx.db
    .select({
      userId: users.id,
      subspecialties: radiologists.subspecialties,
      licences: approvedLicencesOf(users.id),
    })
    .from(radiologists)
    .innerJoin(users, eq(users.id, radiologists.userId))
    .where(and(isNull(users.deletedAt), afterId ? gt(radiologists.userId, afterId) : undefined))
    .orderBy(radiologists.userId)
    .limit(readersPerTurn);
}

async function alertsFor(
  ctx: Context,
  readers: Reader[],
  afterOrder: number,
  lastOrder: number,
): Promise<Notice[]> {
  const jobs = (await selectNewJobs(ctx, afterOrder, lastOrder)).map((job) => ({
    job,
    states: statesOf(job),
  }));
  const applied = await ctx.db
    .select({ postingId: applications.postingId, userId: applications.radiologistId })
    .from(applications)
    .innerJoin(postings, eq(postings.id, applications.postingId))
    .where(
      and(
        isOpenSince(afterOrder),
        inArray(
          applications.radiologistId,
          readers.map(({ userId }) => userId),
        ),
      ),
    );

  const now = ctx.clock.now();
  return readers.flatMap(({ userId, subspecialties, licences }) => {
    const mask = subspecialtyMask(subspecialties);
    const licensed = new Set(licensingOf(licences, now).current);
    const appliedTo = new Set(
      applied.flatMap((row) => (row.userId === userId ? row.postingId : [])),
    );
    const [first, ...others] = jobs
      .filter(
        ({ job, states }) =>
          (job.subspecialtyMask & mask) !== 0 &&
          states.every((state) => licensed.has(state)) &&
          !appliedTo.has(job.id),
      )
      .map(({ job }) => job);
    return first ? [alertFor(userId, [first, ...others])] : [];
  });
}

/** Fixes which jobs the day's alerts are about, when they are due and the last day's are made. */
async function startRound(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  await ctx.db
    .insert(jobAlertProgress)
    .values({ lastPublishOrder: 0, nextAt: now })
    .onConflictDoNothing();
  const [progress] = await ctx.db
    .update(jobAlertProgress)
    .set({ nextAt: nextAlertTime(now) })
    .where(and(lte(jobAlertProgress.nextAt, now), isNull(jobAlertProgress.roundAfterOrder)))
    .returning();
  if (!progress) return;
  // The last minute waits for tomorrow, since an earlier publication may not have committed yet.
  const [newest] = await ctx.db
    .select({ order: max(postings.publishOrder) })
    .from(postings)
    .where(
      and(
        isOpenSince(progress.lastPublishOrder),
        lte(postings.publishedAt, before(now, { minutes: 1 })),
      ),
    );
  if (!newest?.order) return;
  await ctx.db
    .update(jobAlertProgress)
    .set({ lastPublishOrder: newest.order, roundAfterOrder: progress.lastPublishOrder });
}

/** Alerts the round's next few radiologists, and says whether there were any. */
async function takeTurn(ctx: Context): Promise<boolean> {
  const [progress] = await ctx.db.select().from(jobAlertProgress).for('update');
  if (!progress || progress.roundAfterOrder === null) return false;
  const readers = await selectReaders(ctx, progress.roundReachedId);
  const last = readers.at(-1);
  if (!last) {
    await ctx.db.update(jobAlertProgress).set({ roundAfterOrder: null, roundReachedId: null });
    return false;
  }
  await notify(
    ctx,
    ...(await alertsFor(ctx, readers, progress.roundAfterOrder, progress.lastPublishOrder)),
  );
  await ctx.db.update(jobAlertProgress).set({ roundReachedId: last.userId });
  return true;
}

/**
 * Once a day, tells radiologists of the jobs published since, that suit them and are still open.
 * Each turn commits by itself, so requests are served in between, and a restart repeats no one.
 */
export async function sendJobAlerts(ctx: Context): Promise<void> {
  await ctx.transaction(() => startRound(ctx));
  let hasMore = true;
  while (hasMore) hasMore = await ctx.transaction(() => takeTurn(ctx));
}
