import { and, eq, lt } from 'drizzle-orm';
import { plusDays } from '@/helpers/calendar/days';
import { facilities } from '../accounts/tables';
import { applicantsOf } from '../applications/applicantsOf';
import { returnToHires } from '../applications/applications';
import { endLiveOffers } from '../offers/offers';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { notify, type Notice } from '../platform/notify';
import { sweepEach } from '../platform/sweepEach';
import { hasEnded, markClosed } from '../postings/postingLife';
import { lockPosting, withItsFacility, type PostingRow } from '../postings/readPosting';
import { postings } from '../postings/tables';

interface WaitingApplicant {
  id: string;
  radiologistId: string;
  hadOffer: boolean;
}

/**
 * Closes a posting that the caller has locked, and withdraws its offers. The caller tells those who
 * waited on it, so that each gets one notice that fits the cause.
 */
export async function endPosting(
  ctx: Context,
  posting: PostingRow,
  actorId: string | null = null,
): Promise<{ closed: PostingRow; waiting: WaitingApplicant[] }> {
  const closed = await markClosed(ctx, posting);
  // Those on a filled posting were told when it filled.
  const statuses =
    posting.status === 'filled'
      ? (['offered'] as const)
      : (['applied', 'offered', 'declined'] as const);
  const applicants = await applicantsOf(ctx, posting, [...statuses]);
  const withdrawn = await endLiveOffers(ctx, { postingId: posting.id }, 'withdraw', actorId);
  const offered = new Set(withdrawn.map(({ applicationId }) => applicationId));
  await returnToHires(ctx, posting.id);
  return { closed, waiting: applicants.map((one) => ({ ...one, hadOffer: offered.has(one.id) })) };
}

/** Takes a posting that the caller has locked. */
export async function closePosting(
  ctx: Context,
  posting: PostingRow,
  actorId: string | null = null,
): Promise<PostingRow> {
  const { title, facilityName } = posting;
  const { closed, waiting } = await endPosting(ctx, posting, actorId);
  const why = actorId
    ? `${facilityName} closed this job`
    : `This job at ${facilityName} has closed`;
  await notify(
    ctx,
    ...waiting.map(({ id, radiologistId, hadOffer }): Notice => ({
      to: { userId: radiologistId },
      topic: 'offers',
      title: hadOffer ? `Offer withdrawn: ${title}` : `${title} has closed`,
      body: `${why}, which ${hadOffer ? 'withdraws its offer' : 'ends your application'}. Your conversation stays open.`,
      opens: ['Application', { id }],
    })),
  );
  return closed;
}

export async function closeEndedPostings(ctx: Context): Promise<void> {
  // No time zone is more than a day ahead of UTC; each facility's own decides.
  const candidates = await ctx.db
    .select({ id: postings.id, lastOpenDay: postings.lastOpenDay, timeZone: facilities.timeZone })
    .from(postings)
    .innerJoin(facilities, withItsFacility)
    .where(
      and(
        eq(postings.status, 'open'),
        lt(postings.lastOpenDay, plusDays(todayIn(ctx.clock, 'UTC'), 1)),
      ),
    );
  const ended = candidates.filter((candidate) => hasEnded(ctx, candidate));
  await sweepEach(ctx, ended, async ({ id }) => {
    const posting = await lockPosting(ctx, id);
    if (posting.status === 'open' && hasEnded(ctx, posting)) await closePosting(ctx, posting);
  });
}
