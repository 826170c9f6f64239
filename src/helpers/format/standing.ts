import type { Application } from '@/types/applications';

export type Side = 'facility' | 'radiologist';

export interface Standing {
  label: string;
  /** Who has to act next, if anyone. */
  turn: Side | null;
}

export function standingOf({ status, job, offer }: Application): Standing {
  if (status === 'offered') return { label: 'Offer sent', turn: 'radiologist' };
  if (status === 'accepted') return { label: 'Offer accepted', turn: null };
  if (status === 'withdrawn') return { label: 'Withdrawn', turn: null };
  if (status === 'rejected') return { label: 'Not selected', turn: null };
  if (job.status !== 'open')
    return { label: job.status === 'filled' ? 'Job filled' : 'Job closed', turn: null };
  if (status === 'declined') return { label: 'Offer declined', turn: null };
  return { label: offer ? `Offer ${offer.status}` : 'Applied', turn: 'facility' };
}

export function formatStanding({ label, turn }: Standing, reader: Side): string {
  if (turn === null) return label;
  return `${label} · ${turn === reader ? 'your turn' : `waiting for the ${turn}`}`;
}
