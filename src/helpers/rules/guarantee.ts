import type { AgreementStatus } from '@/types/agreements';
import type { Day } from '@/types/fields';
import type { ClaimStatus } from '@/types/guarantee';
import type { JobType } from '@/types/vocabulary';
import { plusDays } from '../calendar/days';
import { formatDay } from '../format/dates';
import type { Transitions } from './transitions';

export const guaranteeDays = 90;

export const claimTransitions = {
  replaced: { from: ['open'], to: 'replaced' },
  // From `replaced` only while the free replacement is unused.
  refunded: { from: ['open', 'replaced'], to: 'refunded' },
} as const satisfies Transitions<ClaimStatus>;

/** The start date is day 0, and leaving on day 90 counts. */
export function lastCoveredDay(startOn: Day): Day {
  return plusDays(startOn, guaranteeDays);
}

/** Why an agreement has no guarantee to claim on, or null when it has. */
export function whyNotCovered(agreement: {
  type: JobType;
  status: AgreementStatus;
}): string | null {
  if (agreement.type !== 'permanent') return 'Only a permanent placement carries the guarantee.';
  if (agreement.status === 'cancelled')
    return 'This agreement was cancelled, so its invoice goes to the operator without a claim.';
  return agreement.status === 'awaitingSignatures'
    ? 'The guarantee begins once both sides have signed. Until then you can cancel the agreement.'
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
