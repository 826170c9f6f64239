import type { Application, ApplicationDetail } from '@/types/applications';
import type { Day } from '@/types/fields';
import type { Offer } from '@/types/offers';
import type { JobSummary } from '@/types/postings';
import { countedBy, slotsOf } from './cover';
import { applicationTransitions, type ApplicationAction } from './hiringStates';
import { slotsChosen, slotsFreeFor, workOn } from './openDays';
import { allows } from './transitions';

/** Whether a screen offers the step. A filled job may still have an offer for days that it lacks. */
export function can(action: ApplicationAction, { status, job }: Application): boolean {
  const isLive = job.status === 'open' || (job.status === 'filled' && status === 'offered');
  return isLive && allows(applicationTransitions[action], status);
}

/** The latest offer, unless the radiologist has withdrawn and applied again since. */
export function currentOffer({ offer, createdAt }: Application): Offer | null {
  return offer && offer.sentAt >= createdAt ? offer : null;
}

export function liveOffer({ offer }: Application): Offer | null {
  return offer?.status === 'sent' ? offer : null;
}

/** Why the facility can neither send nor revise an offer now, or null when it can. */
export function whyNoOffer({ status, job, radiologist }: Application): string | null {
  if (status === 'accepted' && (job.status !== 'open' || countedBy(job) === 'whole'))
    return 'They have accepted your offer.';
  if (status === 'withdrawn') return 'They have withdrawn their application.';
  if (status === 'rejected') return 'You declined this applicant.';
  if (job.status !== 'open')
    return job.status === 'filled' ? 'This job has been filled.' : 'This job has closed.';
  return radiologist.packetStatus === 'verified'
    ? null
    : 'Their packet is no longer verified. No offer can be sent or accepted until it is again.';
}

/** The offer that awaits an answer, or that was accepted and not cancelled. */
export function standingOffer({ status, offer }: Application): Offer | null {
  return (status === 'offered' || status === 'accepted') &&
    (offer?.status === 'sent' || offer?.status === 'accepted')
    ? offer
    : null;
}

/** Whether someone who is hired could take further days of the job. */
export function hasMoreDays({ status, job, hires }: ApplicationDetail, today: Day): boolean {
  return (
    status === 'accepted' &&
    countedBy(job) !== 'whole' &&
    slotsFreeFor(job, hires, today).length > 0
  );
}

/** The job cut down to the days applied for that it still has. */
export function appliedWork({ job, ...applied }: Application): JobSummary {
  const chosen = new Set(slotsChosen(applied));
  return (
    workOn(
      job,
      slotsOf(job).filter((slot) => chosen.has(slot)),
    ) ?? job
  );
}
