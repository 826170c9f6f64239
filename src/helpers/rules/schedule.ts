import type { FieldError } from '@/types/contract';
import type { Day } from '@/types/fields';
import { maxSpanDays, type Schedule } from '@/types/schedule';
import type { JobType } from '@/types/vocabulary';
import { daysBetween, plusDays, weekdayOf } from '../calendar/days';

export function scheduleOf({ startOn, endOn, weekdays, days }: Schedule): Schedule {
  return { startOn, endOn, weekdays, days };
}

export function isWorkDay(schedule: Schedule, day: Day): boolean {
  if (day < schedule.startOn || (schedule.endOn !== null && day > schedule.endOn)) return false;
  return schedule.days?.includes(day) ?? schedule.weekdays?.includes(weekdayOf(day)) ?? true;
}

/** Each day of work in order, or null when the work is ongoing. */
export function workDays(schedule: Schedule): Day[] | null {
  const { startOn, endOn, days } = schedule;
  if (days) return days;
  if (endOn === null) return null;
  const length = Math.min(daysBetween(startOn, endOn), maxSpanDays) + 1;
  return Array.from({ length }, (_, index) => plusDays(startOn, index)).filter((day) =>
    isWorkDay(schedule, day),
  );
}

/** Some days in order, written as the schedule that they came from where they still form one. */
export function scheduleOn(days: Day[], like: Schedule): Schedule | null {
  const [startOn, endOn] = [days[0], days.at(-1)];
  if (!startOn || !endOn) return null;
  const rangeEnd = endOn === workDays(like)?.at(-1) ? like.endOn : endOn;
  const range = { startOn, endOn: rangeEnd, weekdays: like.weekdays, days: null };
  const isRange = !like.days && workDays(range)?.length === days.length;
  return isRange ? range : { startOn, endOn, weekdays: null, days };
}

/** A pattern repeats weekly, so the first week decides. */
export function hasNoWorkDay(schedule: Schedule): boolean {
  const week = Array.from({ length: 7 }, (_, index) => plusDays(schedule.startOn, index));
  return !(schedule.days ?? week).some((day) => isWorkDay(schedule, day));
}

export function scheduleError(schedule: Schedule, type: JobType): FieldError | null {
  const { startOn, endOn, weekdays, days } = schedule;
  if (type === 'permanent' && (endOn ?? days) !== null) {
    return { field: 'endOn', message: 'A permanent role has a start date and no end.' };
  }
  if (type === 'locum' && endOn === null) {
    return { field: 'endOn', message: 'A locum job needs an end date.' };
  }
  if (days && weekdays) {
    return { field: 'days', message: 'Give single days or weekdays, not both.' };
  }
  if (days && (days[0] !== startOn || days.at(-1) !== endOn)) {
    return { field: 'days', message: 'The first and last days must be the start and end dates.' };
  }
  if (endOn === null) return null;
  if (endOn < startOn) return { field: 'endOn', message: 'The end date is before the start.' };
  if (daysBetween(startOn, endOn) > maxSpanDays) {
    return { field: 'endOn', message: 'Dates may span at most five years.' };
  }
  if (hasNoWorkDay(schedule)) {
    return { field: 'weekdays', message: 'None of those weekdays falls between the dates.' };
  }
  return null;
}
