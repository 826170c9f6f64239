import { readRadiologist } from '../accounts/radiologists';
import { lockApplication, moveApplications, requireAllowed } from '../applications/applications';
import { announceStep } from '../applications/steps';
import { endLiveOffers } from '../offers/offers';
import type { FacilityMember, Radiologist } from '../platform/actor';
import type { Context } from '../platform/context';
import { notify } from '../platform/notify';

export async function withdrawApplication(
  ctx: Context,
  radiologist: Radiologist,
  id: string,
): Promise<void> {
  const { userId } = radiologist;
  const { application, posting } = await lockApplication(ctx, radiologist, id);
  requireAllowed(application, 'withdraw');
  const declined = await endLiveOffers(ctx, { applicationId: id }, 'decline', userId);
  // Ending the offer of someone who is hired has taken them back to `accepted` already.
  if (!application.isHired || declined.length === 0) await moveApplications(ctx, [id], 'withdraw');
  await announceStep(ctx, id, 'applicationWithdrawn', userId);
  const { fullName } = await readRadiologist(ctx, userId);
  await notify(ctx, {
    to: { facilityId: posting.facilityId },
    topic: declined.length > 0 ? 'offers' : 'applicants',
    title: `Application withdrawn: ${posting.title}`,
    body: `${fullName} withdrew${declined.length > 0 ? ', which declines your offer' : ''}.`,
    opens: ['Applicants', { id: posting.id }],
  });
}

export async function rejectApplicant(
  ctx: Context,
  member: FacilityMember,
  id: string,
): Promise<void> {
  const { application, posting } = await lockApplication(ctx, member, id);
  requireAllowed(application, 'reject');
  const withdrawn = await endLiveOffers(ctx, { applicationId: id }, 'withdraw', member.userId);
  if (!application.isHired || withdrawn.length === 0) await moveApplications(ctx, [id], 'reject');
  await announceStep(ctx, id, 'applicantDeclined', member.userId);
  await notify(ctx, {
    to: { userId: application.radiologistId },
    topic: 'offers',
    title: `Your application: ${posting.title}`,
    body: `${posting.facilityName} is not going ahead with ${application.isHired ? 'the further days. Your agreement stands' : 'your application. Your conversation stays open'}.`,
    opens: ['Application', { id }],
  });
}
