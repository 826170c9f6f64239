import { and, eq, lt } from 'drizzle-orm';
import { plusDays } from '@/helpers/calendar/days';
import { facilities } from '../accounts/tables';
import { endLiveOffers } from '../offers/offers';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { notify, type Notice } from '../platform/notify';
import { hasEnded, markClosed } from '../postings/postingLife';
import { lockPosting, withItsFacility, type PostingRow } from '../postings/readPosting';
import { postings } from '../postings/tables';

/** Takes a posting that the caller has locked. */
export async function closePosting(
  ctx: Context,
  posting: PostingRow,
  actorId: string | null = null,
): Promise<PostingRow> {
  const closed = await markClosed(ctx, posting);
  const withdrawn = await endLiveOffers(ctx, { postingId: posting.id }, 'withdraw', actorId);
  await notify(
    ctx,
    ...withdrawn.map(({ applicationId, radiologistId }): Notice => ({
      to: { userId: radiologistId },
      topic: 'offers',
      title: `Offer withdrawn: ${posting.title}`,
      body: `${posting.facilityName} closed this job, which withdraws its offer.`,
      opens: ['Application', { id: applicationId }],
    })),
  );
  return closed;
}

export async function closeEndedPostings(ctx: Context): Promise<void> {
  // No time zone is more than a day ahead of UTC; each facility's own decides.
  const candidates = await ctx.db
    .select({ id: postings.id, endOn: postings.endOn, timeZone: facilities.timeZone })
    .from(postings)
    .innerJoin(facilities, withItsFacility)
    .where(
      and(eq(postings.status, 'open'), lt(postings.endOn, plusDays(todayIn(ctx.clock, 'UTC'), 1))),
    );
  for (const { id } of candidates.filter((candidate) => hasEnded(ctx, candidate))) {
    await ctx.transaction(async () => {
      const posting = await lockPosting(ctx, id);
      if (posting.status === 'open' && hasEnded(ctx, posting)) await closePosting(ctx, posting);
    });
  }
}
