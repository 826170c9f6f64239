import { and, eq, inArray } from 'drizzle-orm';
import { applicationTransitions } from '@/helpers/rules/hiringStates';
import { lockPacket } from '../applications/hiringLock';
import { announceStep } from '../applications/steps';
import { applications } from '../applications/tables';
import { endLiveOffers } from '../offers/offers';
import { offers } from '../offers/tables';
import type { Context } from '../platform/context';
import { announce } from '../platform/events';
import { notify, screensOutdated, type Notice } from '../platform/notify';

/**
 * Ends the live offers and applications of someone who was excluded or has left. The caller may
 * hold their packet, which comes after postings in the lock order, so no posting is locked here.
 */
export async function endRadiologistsHiring(ctx: Context, userId: string): Promise<void> {
  await lockPacket(ctx, { userId, isShared: false });
  const endedOffers = await endLiveOffers(ctx, { radiologistId: userId }, 'withdraw');
  const { from, to } = applicationTransitions.withdraw;
  const ended = await ctx.db
    .update(applications)
    .set({ status: to })
    .where(and(eq(applications.radiologistId, userId), inArray(applications.status, from)))
    .returning();
  for (const { id } of ended) await announceStep(ctx, id, 'applicationWithdrawn', null);
  await announce(ctx, screensOutdated, [
    { userId },
    ...ended.map(({ facilityId }) => ({ facilityId })),
  ]);
  await notify(
    ctx,
    ...endedOffers.map(({ facilityId, postingId }): Notice => ({
      to: { facilityId },
      topic: 'offers',
      title: 'An applicant is no longer available',
      body: 'Your offer to them has been withdrawn, at no cost. You can offer the job to someone else.',
      opens: ['Applicants', { id: postingId }],
    })),
  );
}

/** Also erases all that they wrote to facilities here. */
export async function forgetApplicant(ctx: Context, userId: string): Promise<void> {
  await endRadiologistsHiring(ctx, userId);
  await ctx.db.update(offers).set({ declineReason: null }).where(eq(offers.radiologistId, userId));
  await ctx.db.update(applications).set({ note: '' }).where(eq(applications.radiologistId, userId));
}
