import type { Application, ApplicationStatus } from '@/types/applications';
import type { Side } from '@/types/vocabulary';
import { currentOffer } from '../rules/applications';

export interface Standing {
  label: string;
  /** Who has to act next, if anyone. */
  turn: Side | 'both' | null;
}

/** As the radiologist reads it on a job's card, which knows nothing of offers or agreements. */
export const applicationLabels: Record<ApplicationStatus, string> = {
  applied: 'Applied',
  offered: 'Offer received',
  accepted: 'Offer accepted',
  declined: 'Offer ended',
  withdrawn: 'Withdrawn',
  rejected: 'Not selected',
};

function standingOfHire({ agreement }: Application): Standing {
  if (agreement?.status === 'signed') return { label: 'Agreement signed', turn: null };
  if (agreement?.status === 'ended') return { label: 'Agreement ended', turn: null };
  const turn = agreement?.facilitySignedAt
    ? 'radiologist'
    : agreement?.radiologistSignedAt
      ? 'facility'
      : 'both';
  return { label: 'Offer accepted', turn };
}

export function standingOf(application: Application): Standing {
  const { status, job } = application;
  const offer = currentOffer(application);
  if (status === 'offered')
    return { label: offer?.isRevision ? 'Offer revised' : 'Offer sent', turn: 'radiologist' };
  if (status === 'accepted') return standingOfHire(application);
  if (status === 'withdrawn' || status === 'rejected')
    return { label: applicationLabels[status], turn: null };
  if (application.invitedTo) return { label: 'Invited to apply again', turn: null };
  if (job.status !== 'open')
    return { label: job.status === 'filled' ? 'Job filled' : 'Job closed', turn: null };
  if (status === 'declined')
    return { label: application.agreement ? 'Agreement cancelled' : 'Offer declined', turn: null };
  return { label: offer ? `Offer ${offer.status}` : 'Applied', turn: 'facility' };
}

export function isTurnOf(reader: Side, { turn }: Standing): boolean {
  return turn === reader || turn === 'both';
}

export function formatStanding(application: Application, reader: Side): string {
  const standing = standingOf(application);
  if (standing.turn === null) return standing.label;
  const turn = isTurnOf(reader, standing) ? 'your turn' : `waiting for the ${standing.turn}`;
  const label =
    reader === 'radiologist' && standing.label === 'Offer sent' ? 'Offer received' : standing.label;
  return `${label} · ${turn}${application.status === 'accepted' ? ' to sign' : ''}`;
}

/** What happens next, for a radiologist who holds no offer. */
export function formatWithoutOffer(application: Application): string {
  const { status, job } = application;
  const facility = job.facilityName;
  if (status === 'rejected') return `${facility} is not going ahead. Your conversation stays open.`;
  if (application.invitedTo)
    return `${facility} reposted this job, and invites you to apply again. This application does not carry over.`;
  if (job.status !== 'open') return 'This job is no longer open. Your conversation stays open.';
  if (status === 'withdrawn') return 'You can apply again while the job is open.';
  if (status === 'declined') return `${facility} can still send you another offer.`;
  const lostOffer = currentOffer(application);
  if (!lostOffer)
    return `${facility} has your application and packet. We will tell you as soon as they answer.`;
  return lostOffer.status === 'expired'
    ? `The offer ran out. If you still want the job, ask ${facility} for a new one in your conversation.`
    : `${facility} withdrew its offer. Your application stands, so they can send you another.`;
}
