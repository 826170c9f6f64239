import { and, desc, eq, gt, inArray, isNull, lte } from 'drizzle-orm';
import { plusDays } from '@/helpers/calendar/days';
import { formatCount, formatRate } from '@/helpers/format/money';
import { licensingOf } from '@/helpers/rules/licences';
import { statesOf } from '@/helpers/rules/postings';
import { subspecialtyMask } from '@/helpers/rules/subspecialties';
import { formatPlace, joinFacts } from '@/helpers/wording/job';
import type { Instant } from '@/types/fields';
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
const noticesPerInsert = 500;

type NewJob = Pick<
  PostingRow,
  | 'id'
  | 'title'
  | 'rateCents'
  | 'rateUnit'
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
  return joinFacts(formatRate(job.rateCents, job.rateUnit), job.title, formatPlace(job));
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
  const beforeOldest = Math.min(...jobs.map(({ publishOrder }) => publishOrder ?? 1)) - 1;
  return {
    ...alert,
    body: `${describe(newest)}, and ${jobs.length - 1} more.`,
    opens: ['NewJobs', { after: String(beforeOldest) }],
    items: jobs
      .slice(0, maxJobsListed)
      .map((job) => ({ label: describe(job), opens: ['Job', { id: job.id }] })),
  };
}

async function alertsAbout(ctx: Context, jobs: NewJob[]): Promise<Notice[]> {
  const applied = await ctx.db
    .select({ postingId: applications.postingId, userId: applications.radiologistId })
    .from(applications)
    .where(
      inArray(
        applications.postingId,
        jobs.map(({ id }) => id),
      ),
    );
  const appliedPairs = new Set(applied.map(({ userId, postingId }) => userId + postingId));
  const readers = await ctx.db
    .select({
      userId: users.id,
      subspecialties: radiologists.subspecialties,
      licences: approvedLicencesOf(users.id),
    })
    .from(radiologists)
    .innerJoin(users, eq(users.id, radiologists.userId))
    .where(isNull(users.deletedAt));

  const now = ctx.clock.now();
  return readers.flatMap(({ userId, subspecialties, licences }) => {
    const mask = subspecialtyMask(subspecialties);
    const { current } = licensingOf(licences, now);
    const [first, ...others] = jobs.filter(
      (job) =>
        (job.subspecialtyMask & mask) !== 0 &&
        statesOf(job).every((state) => current.includes(state)) &&
        !appliedPairs.has(userId + job.id),
    );
    return first ? [alertFor(userId, [first, ...others])] : [];
  });
}

/** Once a day, tells radiologists of the jobs published since, that suit them and are still open. */
export async function sendJobAlerts(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  await ctx.transaction(async () => {
    await ctx.db
      .insert(jobAlertProgress)
      .values({ lastPublishOrder: 0, nextAt: now })
      .onConflictDoNothing();
    const [progress] = await ctx.db
      .update(jobAlertProgress)
      .set({ nextAt: nextAlertTime(now) })
      .where(lte(jobAlertProgress.nextAt, now))
      .returning();
    if (!progress) return;

    const { id, title, rateCents, rateUnit, city, state, publishOrder } = postings;
    // The last minute waits for tomorrow, since an earlier publication may not have committed yet.
    const jobs = await ctx.db
      .select({
        id,
        title,
        rateCents,
        rateUnit,
        city,
        state,
        otherStates: postings.otherStates,
        publishOrder,
        subspecialtyMask: postings.subspecialtyMask,
      })
      .from(postings)
      .where(
        and(
          eq(postings.status, 'open'),
          gt(publishOrder, progress.lastPublishOrder),
          lte(postings.publishedAt, before(now, { minutes: 1 })),
        ),
      )
      .orderBy(desc(publishOrder))
      .limit(maxJobsConsidered);
    const lastPublishOrder = jobs[0]?.publishOrder;
    if (!lastPublishOrder) return;

    await ctx.db.update(jobAlertProgress).set({ lastPublishOrder });
    const alerts = await alertsAbout(ctx, jobs);
    while (alerts.length > 0) await notify(ctx, ...alerts.splice(0, noticesPerInsert));
  });
}
