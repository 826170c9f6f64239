import type { Day, Instant } from '@/types/fields';
import type { LicenceStanding } from '@/types/packets';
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

/** The states in which someone holds a licence, and those of them in which it is current. */
export interface Licensing {
  held: State[];
  current: State[];
}

/** Works the dates out once, for use on a whole page of jobs. */
export function licensingOf(licences: readonly Licence[], now: Instant): Licensing {
  return {
    held: licences.map(({ state }) => state),
    current: licences.filter((licence) => isCurrent(licence, now)).map(({ state }) => state),
  };
}

export function standingIn(jobStates: State[], { held, current }: Licensing): LicenceStanding {
  const unlicensedStates = jobStates.filter((state) => !current.includes(state));
  if (unlicensedStates.length === 0) return { licenceFit: 'licensed', unlicensedStates };
  const isAllHeld = unlicensedStates.every((state) => held.includes(state));
  return { licenceFit: isAllHeld ? 'expired' : 'none', unlicensedStates };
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
