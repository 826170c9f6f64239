import type { Day } from '@/types/fields';
import type { TimeZone } from '@/types/vocabulary';
import { runsOf } from '../calendar/days';
import { formatDay } from '../format/dates';
import { formatList, timeZoneLabels } from '../format/labels';
import { formatCount } from '../format/money';
import { formatClockTime, formatShortSpan, weekdayNames } from '../format/schedule';
import { countedBy, type Dated, type Slot } from '../rules/cover';
import { endTimeOf, type DailyHours } from '../rules/dailyHours';

/** "9:00 PM – 7:00 AM Central", "From 8:00 AM Pacific", or null without a start time. */
export function formatDailyHours(
  job: DailyHours & { dailyStartZone: TimeZone | null },
): string | null {
  if (!job.dailyStartTime || !job.dailyStartZone) return null;
  const [start, end] = [formatClockTime(job.dailyStartTime), endTimeOf(job)];
  return `${end ? `${start} – ${formatClockTime(end)}` : `From ${start}`} ${timeZoneLabels[job.dailyStartZone]}`;
}

const maxRunsNamed = 4;

/** "Worked Apr 5 – 7 and Apr 10": every day, however many, of a month that is named beside it. */
export function formatDaysWorked(days: Day[]): string {
  const names = runsOf(days).map((run) =>
    formatShortSpan({ ...run, weekdays: null, days: null }, run.startOn),
  );
  return `Worked ${formatList(names)}`;
}

/** "Apr 5 – 7 and Apr 10". Days that make too many runs to name are counted. */
export function formatDayRuns(days: Day[], today?: Day): string {
  const runs = runsOf(days);
  const name = (startOn = '', endOn = ''): string =>
    formatShortSpan({ startOn, endOn, weekdays: null, days: null }, today);
  return runs.length > maxRunsNamed
    ? `${formatCount(days.length, 'day')} in ${name(days[0], days.at(-1))}`
    : formatList(runs.map(({ startOn, endOn }) => name(startOn, endOn)));
}

/** Some of a job's slots within a sentence: its days, "Tuesdays and Thursdays", or "the job". */
export function formatSlots(job: Dated, slots: Slot[], today?: Day): string {
  if (countedBy(job) === 'whole') return 'the job';
  return job.endOn === null
    ? formatList(slots.map((slot) => `${weekdayNames[Number(slot)]}s`))
    : formatDayRuns(slots, today);
}

/** One slot as a choice or a heading: "Mon Apr 5", or "Mondays". */
export function formatSlot(job: Dated, slot: Slot, today?: Day): string {
  return job.endOn === null ? formatSlots(job, [slot]) : formatDay(slot, today);
}
