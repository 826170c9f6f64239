import type { Day, Instant } from '@/types/fields';

// A calendar day is held as its midnight in UTC, where every day is equally long.
const dayLength = 86_400_000;

export function plusDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * dayLength).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / dayLength;
}

/** Some days in order, as their unbroken stretches. */
export function runsOf(days: Day[]): { startOn: Day; endOn: Day }[] {
  const runs: { startOn: Day; endOn: Day }[] = [];
  for (const day of days) {
    const last = runs.at(-1);
    if (last && plusDays(last.endOn, 1) === day) last.endOn = day;
    else runs.push({ startOn: day, endOn: day });
  }
  return runs;
}

/** 0 for Sunday to 6 for Saturday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay();
}

/** The month of a day, as YYYY-MM. */
export function monthOf(day: Day): string {
  return day.slice(0, 7);
}

// Making a formatter costs far more than using one, and a list asks the same for each of its rows.
const zones = new Map<string, { formatter: Intl.DateTimeFormat; moment: Instant; day: Day }>();

/** The calendar day at that moment in a time zone, or in the device's own. */
export function dayAt(moment: Instant, timeZone?: string): Day {
  if (timeZone === undefined) {
    const at = new Date(moment);
    return new Date(at.getTime() - at.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
  }
  const last = zones.get(timeZone);
  if (last?.moment === moment) return last.day;
  const formatter =
    last?.formatter ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  const [month, date, year] = formatter.format(new Date(moment)).split('/');
  const day = `${year}-${month}-${date}`;
  zones.set(timeZone, { formatter, moment, day });
  return day;
}
