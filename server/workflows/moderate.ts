import { and, eq, isNotNull, or } from 'drizzle-orm';
import { liftSuspension, markSuspended } from '../accounts/facilities';
import { facilities } from '../accounts/tables';
import { refreshApplicantsOf } from '../applications/otherSide';
import type { Operator } from '../platform/actor';
import { audit } from '../platform/audit';
import type { Context } from '../platform/context';
import { notify, refreshScreens, type Notice } from '../platform/notify';
import { absent, found } from '../platform/problems';
import { sweepEach } from '../platform/sweepEach';
import { markTakenDown } from '../postings/postingLife';
import { lockPosting, withItsFacility } from '../postings/readPosting';
import { postings } from '../postings/tables';
import { closePosting, endPosting } from './closePosting';

export async function takeDownPosting(ctx: Context, id: string, reason: string): Promise<void> {
  const posting = await lockPosting(ctx, id);
  if (posting.publishedAt === null) throw absent('posting');
  const { closed, waiting } = await endPosting(ctx, posting);
  await markTakenDown(ctx, closed, reason);
  await notify(ctx, {
    to: { facilityId: posting.facilityId },
    topic: 'account',
    title: `Posting taken down: ${posting.title}`,
    body: `An operator closed this posting. The reason: ${reason}`,
    opens: ['Applicants', { id }],
  });
  await notify(
    ctx,
    ...waiting.map((application): Notice => ({
      to: { userId: application.radiologistId },
      topic: 'offers',
      title: `Job taken down: ${posting.title}`,
      body: `An operator removed this job by ${posting.facilityName}, which can no longer see your packet through it.${application.hadOffer ? ' Its offer is withdrawn.' : ''}`,
      opens: ['Application', { id: application.id }],
    })),
  );
}

/**
 * Closes the open postings of facilities that are suspended or have no member left. As a sweep, it
 * also catches a filled posting that a cancelled agreement has opened again.
 */
export async function closeUnattendedPostings(ctx: Context, facilityId?: string): Promise<void> {
  const unattended = await ctx.db
    .select({ id: postings.id })
    .from(postings)
    .innerJoin(facilities, withItsFacility)
    .where(
      and(
        eq(postings.status, 'open'),
        facilityId
          ? eq(facilities.id, facilityId)
          : or(isNotNull(facilities.suspendedAt), isNotNull(facilities.closedAt)),
      ),
    )
    .orderBy(postings.id);
  const close = async ({ id }: { id: string }): Promise<void> => {
    const posting = await lockPosting(ctx, id);
    if (posting.status === 'open') await closePosting(ctx, posting);
  };
  if (!facilityId) return sweepEach(ctx, unattended, close);
  for (const posting of unattended) await ctx.transaction(() => close(posting));
}

async function showNewStanding(ctx: Context, facilityId: string): Promise<void> {
  await refreshScreens(ctx, ['postings', 'applications', 'conversations'], [{ facilityId }]);
  await refreshApplicantsOf(ctx, facilityId);
}

async function requireFacility(ctx: Context, id: string): Promise<void> {
  found(await ctx.db.select().from(facilities).where(eq(facilities.id, id)), 'facility');
}

/** Commits before it closes the postings, whose locks must never be taken after a facility's. */
export async function suspendFacility(
  ctx: Context,
  operator: Operator,
  facilityId: string,
  reason: string,
): Promise<void> {
  await requireFacility(ctx, facilityId);
  await ctx.transaction(async () => {
    const suspended = await markSuspended(ctx, facilityId, reason);
    if (!suspended) return;
    await showNewStanding(ctx, facilityId);
    await audit(ctx, {
      actorId: operator.userId,
      action: 'suspended facility',
      subjectId: facilityId,
    });
    await notify(ctx, {
      to: { facilityId },
      topic: 'account',
      title: `${suspended.name} is suspended`,
      body: `Its postings are closed and it cannot hire for now. Timesheets and invoices go on as before. The reason: ${reason}`,
      opens: ['Account'],
    });
  });
  await closeUnattendedPostings(ctx, facilityId);
}

export async function reinstateFacility(ctx: Context, facilityId: string): Promise<void> {
  await requireFacility(ctx, facilityId);
  const reinstated = await liftSuspension(ctx, facilityId);
  if (!reinstated) return;
  await showNewStanding(ctx, facilityId);
  await notify(ctx, {
    to: { facilityId },
    topic: 'account',
    title: `${reinstated.name} can hire again`,
    body: 'The suspension is lifted. Postings that were closed can be posted again.',
    opens: ['Postings'],
  });
}
