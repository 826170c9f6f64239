import type { Day } from '@/types/fields';
import type { DateOrder } from '@/types/tables';
import { weekdayOf } from '../../calendar/days';
import type { WrittenDate } from './writtenDates';

export interface DateColumn {
  order: DateOrder | null;
  dayOf(written: WrittenDate): { day: Day } | { problem: string };
}

const aLeapYear = 2000;
/** February 29 comes around within this many years. */
const yearsToSearch = [0, 1, 2, 3, 4];

export function dateProblem(cell: string): string {
  return cell === ''
    ? 'This row has no date.'
    : 'The date cannot be read. Write one day, as month/day/year.';
}

function dayFrom(
  year: number,
  { month, date, isReversible }: WrittenDate,
  order: DateOrder,
): Day | null {
  const [inYear, inMonth] = isReversible && order === 'dayFirst' ? [date, month] : [month, date];
  const exists = new Date(Date.UTC(year, inYear - 1, inMonth)).getUTCMonth() === inYear - 1;
  if (!exists || year < 2000 || year > 2099) return null;
  return `${year}-${String(inYear).padStart(2, '0')}-${String(inMonth).padStart(2, '0')}`;
}

/** Settles a whole column at once: month first, unless it can only be day first. */
export function dateColumn(
  dates: WrittenDate[],
  { today, yearless, chosen }: { today: Day; yearless: 'next' | 'last'; chosen?: DateOrder },
): DateColumn {
  const reversible = dates.filter(({ isReversible }) => isReversible);
  const fitsOnly = (written: WrittenDate, order: DateOrder): boolean =>
    written.isReversible &&
    Math.max(written.month, written.date) > 12 &&
    dayFrom(aLeapYear, written, order) !== null;
  const needs = (order: DateOrder): boolean =>
    reversible.some((written) => fitsOnly(written, order));
  const order = chosen ?? (needs('dayFirst') && !needs('monthFirst') ? 'dayFirst' : 'monthFirst');
  const [other, mixed] =
    order === 'monthFirst'
      ? ([
          'dayFirst',
          'This date has its day first, and the others were read month first.',
        ] as const)
      : ([
          'monthFirst',
          'This date has its month first, and the others were read day first.',
        ] as const);

  function nearest(written: WrittenDate): Day | null | undefined {
    const isNext = yearless === 'next';
    return yearsToSearch
      .map((step) => dayFrom(Number(today.slice(0, 4)) + (isNext ? step : -step), written, order))
      .find((day) => day !== null && (isNext ? day >= today : day <= today));
  }

  return {
    order: reversible.length > 0 ? order : null,
    dayOf(written) {
      if (fitsOnly(written, other)) return { problem: `${mixed} Write them all one way.` };
      const day = written.year === null ? nearest(written) : dayFrom(written.year, written, order);
      if (!day) return { problem: 'There is no such date. Check its day, month and year.' };
      if (written.weekday !== null && written.weekday !== weekdayOf(day)) {
        return { problem: 'The weekday does not match the date. Check both, and give the year.' };
      }
      return { day };
    },
  };
}
