import { eraseNotesOf, withdrawApplicationsOf } from '../applications/applications';
import { lockPacket } from '../applications/hiringLock';
import { eraseInvitationsOf } from '../applications/jobInvitations';
import { announceStep } from '../applications/steps';
import { endLiveOffers, eraseDeclineReasonsOf } from '../offers/offers';
import type { Context } from '../platform/context';
import { notify, type Notice } from '../platform/notify';

/**
 * Ends the live offers and applications of someone who was excluded or has left. The caller may
 * hold their packet, which comes after postings in the lock order, so no posting is locked here.
 */
export async function endRadiologistsHiring(ctx: Context, userId: string): Promise<void> {
  await lockPacket(ctx, userId, 'no key update');
  const endedOffers = await endLiveOffers(ctx, { radiologistId: userId }, 'withdraw');
  const ended = await withdrawApplicationsOf(ctx, userId);
  await eraseInvitationsOf(ctx, userId);
  for (const { id } of ended) await announceStep(ctx, id, 'applicationWithdrawn', null);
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
  await eraseDeclineReasonsOf(ctx, userId);
  await eraseNotesOf(ctx, userId);
}
