import type { Day, Instant } from '@/types/fields';
import type { LicenceFit } from '@/types/packets';
import { states, type State } from '@/types/states';
import { dayAt } from './days';

/** A licence that the operator has approved, whether or not it has run out since. */
export interface Licence {
  state: State;
  expiresOn: Day;
}

/** A licence is good through the end of its expiry day, in the state that issued it. */
export function isCurrent({ state, expiresOn }: Licence, now: Instant): boolean {
  return dayAt(now, states[state].timeZone) <= expiresOn;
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
