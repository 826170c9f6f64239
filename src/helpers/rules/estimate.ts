import type { Day } from '@/types/fields';
import type { Pay, Rate } from '@/types/pay';
import type { Schedule } from '@/types/schedule';
import type { RateUnit } from '@/types/vocabulary';
import { monthOf } from '../calendar/days';
import { lastDayOf } from '../calendar/months';
import { formatCount } from '../format/money';
import { timedHours, type DailyHours } from './dailyHours';
import { addCharges, type Charge } from './fees';
import { rateOn, rateOnWeekday, ratesOf, totalsByRate, type Portion, type RateTotal } from './pay';
import { workDays } from './schedule';

export interface PricedWork extends Schedule, Pay, Partial<DailyHours> {
  expectedQuantity: number | null;
}

export interface Estimate extends Charge {
  quantity: number;
  /** True for ongoing work, whose figures are a month's. */
  isMonthly: boolean;
  byRate: RateTotal[];
  /** The rates of which it counts nothing, since no quantity is stated for them. */
  leftOut: Rate[];
}

/** Into how many steps a unit divides. */
function stepsIn(unit: RateUnit): number {
  return unit === 'hour' ? 4 : unit === 'wrvu' ? 100 : 1;
}

type Paced = Omit<PricedWork, 'rateCents' | 'otherRates'>;

/** The most that one radiologist could work on these dates, or in a month of ongoing work. */
function mostOf(work: Paced): { quantity: number; dayCount: number } {
  const dayCount = workDays(work)?.length ?? Math.min(31, (work.weekdays?.length ?? 7) * 5);
  const perDay = {
    hour: 24,
    shift: Math.floor(24 / (work.shiftHours ?? 1)),
    read: Infinity,
    wrvu: Infinity,
    salary: 0,
  };
  return { quantity: dayCount * perDay[work.rateUnit], dayCount };
}

export function excessProblem(work: PricedWork): string | null {
  const { quantity, dayCount } = mostOf(work);
  if ((work.expectedQuantity ?? 0) <= quantity) return null;
  const period = work.endOn === null ? 'in a month' : `in ${formatCount(dayCount, 'day')}`;
  return `That is more than 24 hours a day. At most ${formatCount(quantity, work.rateUnit)} fit ${period}.`;
}

/** As stated, or as it follows from the days: a shift each, or the hours between their start and end. */
function quantityOf(work: PricedWork, days: Day[] | null): number | null {
  if (work.expectedQuantity !== null) return Math.min(work.expectedQuantity, mostOf(work).quantity);
  const perDay = work.rateUnit === 'shift' ? 1 : work.rateUnit === 'hour' ? timedHours(work) : null;
  return days && perDay && days.length * perDay;
}

export function quantityProblem(quantity: number, unit: RateUnit): string | null {
  if (unit === 'salary') return 'A salaried role has no expected quantity.';
  if (Math.round(quantity * stepsIn(unit)) / stepsIn(unit) === quantity) return null;
  if (unit === 'wrvu') return 'Use at most two decimals, such as 42.15.';
  return unit === 'hour' ? 'Use quarter hours, such as 7.25.' : `Use a whole number of ${unit}s.`;
}

/** Spreads a quantity evenly over the days, or over an ongoing job's weekdays, in whole steps. */
function portionsOf(work: PricedWork, quantity: number, days: Day[] | null): Portion[] {
  const parts =
    days?.map((day) => ({ rateKind: rateOn(work, day).rateKind, month: monthOf(day) })) ??
    (work.weekdays ?? [1]).map((weekday) => ({
      rateKind: rateOnWeekday(work, weekday).rateKind,
      month: '',
    }));
  const steps = stepsIn(work.rateUnit);
  const stepsBefore = (at: number): number => Math.round((quantity * steps * at) / parts.length);
  return parts.map((part, at) => ({
    ...part,
    quantity: (stepsBefore(at + 1) - stepsBefore(at)) / steps,
  }));
}

/** The share of dated work that falls on each of its days, or null when its quantity is unknown. */
export function portionsByDay(work: PricedWork, days: Day[]): Portion[] | null {
  const quantity = quantityOf(work, days);
  return quantity ? portionsOf(work, quantity, days) : null;
}

/** What the work would be invoiced at, by month and rate. Null when its quantity is unknown. */
export function estimateOf(work: PricedWork): Estimate | null {
  const days = workDays(work);
  const quantity = quantityOf(work, days);
  if (!quantity || days?.length === 0 || quantityProblem(quantity, work.rateUnit)) return null;
  const byRate = totalsByRate(work, portionsOf(work, quantity, days));
  const picksByDate = days ? ['weekend', 'holiday'] : work.weekdays ? ['weekend'] : [];
  const leftOut = ratesOf(work).filter(
    ({ rateKind }) => rateKind && !picksByDate.includes(rateKind),
  );
  return { ...addCharges(byRate), quantity, isMonthly: days === null, byRate, leftOut };
}

const usualHoursADay = 8;

/** A day's hours or reads, for a rough cost while the facility has stated no quantity. */
export function assumedPerDay(job: {
  rateUnit: RateUnit;
  studiesPerDay: number | null;
}): number | null {
  if (job.rateUnit === 'hour') return usualHoursADay;
  return job.rateUnit === 'read' ? job.studiesPerDay : null;
}

/** How many months of an ongoing job some days come to, each day by its share of its own month. */
function monthsIn(days: Day[], weekdays: number[] | null): number {
  const months = [...new Set(days.map(monthOf))].map((month) => {
    const whole = {
      startOn: `${month}-01`,
      endOn: lastDayOf(month),
      weekdays,
      days: null,
    };
    return days.filter((day) => monthOf(day) === month).length / (workDays(whole)?.length ?? 1);
  });
  return months.reduce((sum, share) => sum + share, 0);
}

/** How much work some dates hold, as a multiple of the work's own. Null when nothing says. */
function shareOf(dates: Schedule, work: Schedule): number | null {
  const [before, after] = [workDays(work), workDays(dates)];
  if (before) return after && before.length > 0 ? after.length / before.length : null;
  if (after) return monthsIn(after, work.weekdays ?? dates.weekdays);
  return work.weekdays
    ? (dates.weekdays?.length ?? work.weekdays.length) / work.weekdays.length
    : 1;
}

/** The same pace of work on other dates: 120 hours over 15 days are 40 over 5, and 64 a month are 384 over six. */
export function quantityOn(dates: Schedule, work: Paced): number | null {
  const share = shareOf(dates, work);
  if (work.expectedQuantity === null || !share) return null;
  const perUnit = stepsIn(work.rateUnit);
  const steps = Math.max(1, Math.round(work.expectedQuantity * share * perUnit));
  return Math.min(steps / perUnit, mostOf({ ...work, ...dates }).quantity);
}
