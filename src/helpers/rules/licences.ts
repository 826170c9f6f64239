import type { Day, Instant } from '@/types/fields';
import type { LicenceFit } from '@/types/packets';
import { states, type State } from '@/types/states';
import { dayAt, daysBetween } from './days';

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
