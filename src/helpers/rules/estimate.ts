import type { Day } from '@/types/fields';
import type { Schedule } from '@/types/schedule';
import type { RateUnit } from '@/types/vocabulary';
import { monthOf, plusDays } from '../calendar/days';
import { closingDay } from '../calendar/months';
import { formatCount } from '../format/money';
import { timedHours, type DailyHours } from './dailyHours';
import { addCharges, chargeFor, type Charge } from './fees';
import { workDays } from './schedule';

export interface PricedWork extends Schedule, Partial<DailyHours> {
  rateCents: number;
  rateUnit: RateUnit;
  expectedQuantity: number | null;
}

export interface Estimate extends Charge {
  quantity: number;
  /** True for ongoing work, whose figures are a month's. */
  isMonthly: boolean;
}

function stepOf(unit: RateUnit): number {
  return unit === 'hour' ? 0.25 : 1;
}

/** The most that one radiologist could work on these dates, or in a month of ongoing work. */
function mostOf(work: PricedWork): { quantity: number; dayCount: number } {
  const dayCount = workDays(work)?.length ?? Math.min(31, (work.weekdays?.length ?? 7) * 5);
  const perDay = {
    hour: 24,
    shift: Math.floor(24 / (work.shiftHours ?? 1)),
    read: Infinity,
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
  if (Number.isInteger(quantity / stepOf(unit))) return null;
  return unit === 'hour' ? 'Use quarter hours, such as 7.25.' : `Use a whole number of ${unit}s.`;
}

/** Spreads a quantity evenly over the days, in whole steps, and adds it up by month. */
function quantityByMonth(quantity: number, step: number, days: readonly Day[]): number[] {
  const soFarByMonth = new Map<string, number>();
  days.forEach((day, index) => {
    soFarByMonth.set(monthOf(day), Math.round(((quantity / step) * (index + 1)) / days.length));
  });
  const soFar = [...soFarByMonth.values()];
  return soFar.map((steps, index) => (steps - (soFar[index - 1] ?? 0)) * step);
}

/** What the work would be invoiced at, month by month. Null when its quantity is unknown. */
export function estimateOf(work: PricedWork): Estimate | null {
  const { rateCents, rateUnit } = work;
  const days = workDays(work);
  const quantity = quantityOf(work, days);
  if (!quantity || days?.length === 0 || quantityProblem(quantity, rateUnit)) return null;
  const months = days ? quantityByMonth(quantity, stepOf(rateUnit), days) : [quantity];
  const total = addCharges(months.map((inMonth) => chargeFor(rateCents, inMonth)));
  return { ...total, quantity, isMonthly: days === null };
}

const usualHoursADay = 8;

/** A day's hours or reads, for a rough cost while the facility has stated no quantity. */
export function assumedPerDay(job: {
  rateUnit: RateUnit;
  studiesPerDay: number | null;
}): number | null {
  return job.rateUnit === 'hour' ? usualHoursADay : job.studiesPerDay;
}

/** How many months of an ongoing job some days come to, each day by its share of its own month. */
function monthsIn(days: Day[], weekdays: number[] | null): number {
  const months = [...new Set(days.map(monthOf))].map((month) => {
    const whole = {
      startOn: `${month}-01`,
      endOn: plusDays(closingDay(month), -1),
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
export function quantityOn(dates: Schedule, work: PricedWork): number | null {
  const share = shareOf(dates, work);
  if (work.expectedQuantity === null || !share) return null;
  const step = stepOf(work.rateUnit);
  const steps = Math.max(1, Math.round((work.expectedQuantity * share) / step));
  return Math.min(steps * step, mostOf({ ...work, ...dates }).quantity);
}
