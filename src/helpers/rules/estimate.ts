import type { Day } from '@/types/fields';
import type { Schedule } from '@/types/schedule';
import type { RateUnit } from '@/types/vocabulary';
import { monthOf } from '../calendar/days';
import { addCharges, chargeFor, type Charge } from './fees';
import { workDays } from './schedule';

export interface PricedWork extends Schedule {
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
  const quantity = work.expectedQuantity ?? (rateUnit === 'shift' ? days?.length : null);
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

/** The same pace of work on other dates: 120 hours over 15 days are 40 over 5. */
export function quantityOn(dates: Schedule, work: PricedWork): number | null {
  const [before, after] = [workDays(work), workDays(dates)];
  if (work.expectedQuantity === null || (!before && !after)) return work.expectedQuantity;
  if (!before?.length || !after?.length) return null;
  const step = stepOf(work.rateUnit);
  return (
    Math.max(1, Math.round((work.expectedQuantity * after.length) / before.length / step)) * step
  );
}
