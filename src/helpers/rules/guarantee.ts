import type { AgreementStatus } from '@/types/agreements';
import type { Day } from '@/types/fields';
import type { ClaimStatus, Placement } from '@/types/guarantee';
import type { JobType } from '@/types/vocabulary';
import { plusDays } from '../calendar/days';
import { formatDay } from '../format/dates';
import type { Transitions } from './transitions';

export const guaranteeDays = 90;

export const claimTransitions = {
  replaced: { from: ['open'], to: 'replaced' },
  // From `replaced` only while the free replacement is unused.
  refunded: { from: ['open', 'replaced'], to: 'refunded' },
  refused: { from: ['open'], to: 'refused' },
} as const satisfies Transitions<ClaimStatus>;

/** The start date is day 0, and leaving on day 90 counts. */
export function lastCoveredDay(startOn: Day): Day {
  return plusDays(startOn, guaranteeDays);
}

/** What a credit returns. */
export function creditCentsOf({ feeCents, firstFeeCents }: Placement): number {
  return firstFeeCents ?? feeCents;
}

export type FeeStanding = 'stands' | 'underReview' | 'forgiven';

/** Why an agreement has no guarantee to claim on, or null when it has. */
export function whyNotCovered(
  agreement: { type: JobType; status: AgreementStatus; feeCents: number },
  fee: FeeStanding,
): string | null {
  if (agreement.type !== 'permanent') return 'Only a permanent placement carries the guarantee.';
  if (agreement.status === 'cancelled' && agreement.feeCents === 0)
    return 'This free placement was cancelled, which gave its replacement back.';
  if (fee === 'underReview')
    return 'This agreement was cancelled, and its invoice is under review. The guarantee applies if the fee is kept.';
  return fee === 'forgiven'
    ? 'The fee was voided or credited, so there is nothing to guarantee.'
    : null;
}

/** A hire who never started leaves on a day between accepting and the start date. */
export function lastDayProblem(
  lastDayOn: Day,
  placement: { acceptedOn: Day; startOn: Day },
  today: Day,
): string | null {
  const lastCovered = lastCoveredDay(placement.startOn);
  if (lastDayOn > lastCovered)
    return `The guarantee covers a last day up to ${formatDay(lastCovered, today)}, day ${guaranteeDays}.`;
  if (lastDayOn > today) return 'Open the claim on or after their last day.';
  return lastDayOn < placement.acceptedOn ? 'That is before they accepted your offer.' : null;
}
