import type { Day, Instant } from '@/types/fields';
import type { LicenceFit } from '@/types/packets';
import { states, type State } from '@/types/states';
import { dayAt, daysBetween } from '../calendar/days';

/** A licence that the operator has approved, whether or not it has run out since. */
export interface Licence {
  state: State;
  expiresOn: Day;
}

export const reminderDays = 30;

/** Counted in the state that issued the licence. It is 0 on the expiry day. */
export function daysLeft({ state, expiresOn }: Licence, now: Instant): number {
  return daysBetween(dayAt(now, states[state].timeZone), expiresOn);
}

/** A licence is good through the end of its expiry day. */
export function isCurrent(licence: Licence, now: Instant): boolean {
  return daysLeft(licence, now) >= 0;
}

export function expiresSoon(licence: Licence, now: Instant): boolean {
  return isCurrent(licence, now) && daysLeft(licence, now) <= reminderDays;
}

/** Works the dates out once, for use on a whole page of jobs. */
export function licenceFits(
  licences: readonly Licence[],
  now: Instant,
): (state: State) => LicenceFit {
  const fits = new Map<State, LicenceFit>(
    licences.map((licence) => [licence.state, isCurrent(licence, now) ? 'licensed' : 'expired']),
  );
  return (state) => fits.get(state) ?? 'none';
}

const maxYearsAhead = 10;

/** What is wrong with the expiry date given for a licence, if anything. */
export function expiryProblem(
  state: State,
  expiresOn: Day | null | undefined,
  now: Instant,
): string | undefined {
  if (!expiresOn) return 'Choose the expiry date that is on the licence.';
  const days = daysLeft({ state, expiresOn }, now);
  if (days < 0) return 'That date has passed. Send a licence that is still current.';
  if (days > maxYearsAhead * 366)
    return `That is over ${maxYearsAhead} years away. Check the year.`;
  return undefined;
}
