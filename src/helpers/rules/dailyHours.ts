import type { FieldError } from '@/types/contract';
import { hoursBetween, plusHours } from '../calendar/times';
import { formatCount } from '../format/money';

export interface DailyHours {
  shiftHours: number | null;
  dailyStartTime: string | null;
  dailyEndTime: string | null;
}

/** The hours from the day's start to its end, when both are given. */
export function timedHours({
  dailyStartTime,
  dailyEndTime,
}: Partial<Omit<DailyHours, 'shiftHours'>>): number | null {
  return dailyStartTime && dailyEndTime ? hoursBetween(dailyStartTime, dailyEndTime) : null;
}

/** As given, or as it follows from the start and the shift's length. */
export function endTimeOf({ shiftHours, dailyStartTime, dailyEndTime }: DailyHours): string | null {
  return (
    dailyEndTime ?? (dailyStartTime && shiftHours ? plusHours(dailyStartTime, shiftHours) : null)
  );
}

export function isOvernight(job: DailyHours): boolean {
  const end = endTimeOf(job);
  return !!job.dailyStartTime && !!end && end <= job.dailyStartTime && end !== '00:00';
}

export function dailyHoursError(job: DailyHours): FieldError | null {
  if (job.dailyEndTime && !job.dailyStartTime)
    return { field: 'dailyStartTime', message: 'Give the start time too.' };
  const hours = timedHours(job);
  if (hours === null) return null;
  if (hours < 1 || !Number.isInteger(hours * 4))
    return { field: 'dailyEndTime', message: 'A day lasts 1 to 24 hours, in quarter hours.' };
  return job.shiftHours === null || job.shiftHours === hours
    ? null
    : {
        field: 'shiftHours',
        message: `The start and end times are ${formatCount(hours, 'hour')} apart.`,
      };
}
