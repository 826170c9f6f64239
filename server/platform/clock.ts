import { TZDate } from '@date-fns/tz';
import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';
import { dayAt, plusDays } from '@/helpers/calendar/days';
import type { Day, Instant } from '@/types/fields';

export interface Clock {
  /** The product's time, which the demo can move forward. */
  now(): Instant;
  /** The time for sign-ins and rate limits, which never moves. */
  realNow(): Instant;
}

const realNow = (): Instant => new Date().toISOString();
export const systemClock: Clock = { now: realNow, realNow };

export function after(moment: Instant, duration: Duration): Instant {
  return new Date(Date.parse(moment) + milliseconds(duration)).toISOString();
}

export function before(moment: Instant, duration: Duration): Instant {
  return new Date(Date.parse(moment) - milliseconds(duration)).toISOString();
}

export function todayIn(clock: Clock, timeZone: string): Day {
  return dayAt(clock.now(), timeZone);
}

/** The moment at which a time zone's clocks show this HH:MM on this day. */
export function momentIn(day: Day, time: string, timeZone: string): Instant {
  const [year = 0, month = 1, date = 1, hour = 0, minute = 0] = `${day}-${time}`
    .split(/[-:]/)
    .map(Number);
  return new Date(
    new TZDate(year, month - 1, date, hour, minute, timeZone).getTime(),
  ).toISOString();
}

/** The first moment that is no longer this day in the time zone. */
export function endOfDayIn(day: Day, timeZone: string): Instant {
  return momentIn(plusDays(day, 1), '00:00', timeZone);
}
