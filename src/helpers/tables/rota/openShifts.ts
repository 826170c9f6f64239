import { groupDigits } from '@/types/digits';
import type { Day } from '@/types/fields';
import type { DateOrder, RotaReason, RotaSheet, RotaShift, TableProblem } from '@/types/tables';
import { daysBetween, monthOf } from '../../calendar/days';
import { parseRate } from '../../rules/parseRate';
import { dateColumn, dateProblem, type DateColumn } from '../cells/dateColumn';
import { wholeNumberIn } from '../cells/numbers';
import { notDataNames, summarizeLeftOut, type ReasonNames } from '../cells/otherRows';
import { firstSpellings, saysNothing } from '../cells/words';
import { dateIn, plainDateIn, type WrittenDate } from '../cells/writtenDates';
import { maxShifts, maxShiftsInARow } from '../limits';
import { shiftTimes, splitHours } from './shiftTimes';
import type { Slot } from './slots';

type Rate = Pick<RotaShift, 'rateCents' | 'rateUnit'>;

const noRate: Rate = { rateCents: null, rateUnit: null };
const reasonNames: ReasonNames<RotaReason> = {
  notOpen: ['shift that is covered or not needed', 'shifts that are covered or not needed'],
  unmarked: ['empty cell that is not marked open', 'empty cells that are not marked open'],
  notData: notDataNames,
};

/** Null if a rate is written and cannot be read. Exports write 0 where there is none. */
function rateOf({ rates = [] }: Slot): Rate | null {
  const rate = rates.find(
    ({ text }) => !saysNothing(text) && !/^([-$0., ]+|tb[dac]|\?+)$/i.test(text),
  );
  if (!rate) return noRate;
  const parsed = parseRate(rate.text);
  if ('problem' in parsed) return null;
  const unit = parsed.unit ?? rate.unit;
  if (unit !== null && unit !== 'hour' && unit !== 'shift') return null;
  // A cell that contradicts its heading settles nothing.
  return { rateCents: parsed.cents, rateUnit: unit === (rate.unit ?? unit) ? unit : null };
}

function nameOf({ name }: Slot): string {
  return (splitHours(name)?.rest ?? name)
    .replace(/[([] ?[)\]]/g, '')
    .replace(/ +/g, ' ')
    .replace(/^[-–—:,@/ ]{1,9}|[-–—:,@/( ]{1,9}$/g, '');
}

const endDateOf = ({ endDay = '', end = '' }: Slot): WrittenDate | null =>
  dateIn(endDay) ?? plainDateIn(end);

/** A slot's shift without its rate, or what is wrong with it. */
function shiftOf(slot: Slot, day: Day, dates: DateColumn): Omit<RotaShift, keyof Rate> | string {
  const [name, site = ''] = [nameOf(slot), slot.site];
  if ([name, site, slot.hours].join().includes('\ufffd'))
    return 'Some characters cannot be read. Save the file as XLSX or “CSV UTF-8”.';
  const timeOfDate = dateIn(slot.day)?.time.replace(/^(0?0:00[:.0]*|12:00[:.0]* ?am)$/, '');
  const times = shiftTimes({ ...slot, start: slot.start || timeOfDate });
  if (!times) return 'The hours cannot be read. Write them like 8:00 AM, 16:00 or 7a-3p.';
  const endDate = endDateOf(slot);
  const last = endDate ? dates.dayOf(endDate) : { day };
  if ('problem' in last) return last.problem;
  const isOvernight =
    times.startTime !== null && times.endTime !== null && times.endTime <= times.startTime;
  if (last.day !== day && !(isOvernight && daysBetween(day, last.day) === 1)) {
    return 'This row does not end within a day of its start. Give each day a row of its own.';
  }
  return { day, name: name || null, site: site || null, ...times };
}

function openByOf(slots: Slot[]): NonNullable<RotaSheet['openBy']> {
  if (slots.some(({ standing }) => standing === 'unstaffed')) return 'everyRow';
  const hasMarks = slots.some(({ standing }) => standing === 'open');
  return !hasMarks && slots.some(({ standing }) => standing === 'empty') ? 'emptyCells' : 'marks';
}

/** One shift for each radiologist needed, by day and then in the file's order. */
export function openShifts(
  { slots, otherRows }: { slots: Slot[]; otherRows: number[] },
  today: Day,
  chosen: DateOrder | undefined,
): Omit<RotaSheet, 'columns' | 'layoutKey' | 'layout'> {
  const written = new Map(
    [...new Set(slots.map(({ day }) => day))].map((day) => [day, dateIn(day)]),
  );
  const dates = dateColumn(
    [...written.values(), ...slots.map(endDateOf)].filter((date) => date !== null),
    { today, yearless: 'next', chosen },
  );
  const openBy = openByOf(slots);
  const [spellName, spellSite] = [
    firstSpellings((text) => text.toLowerCase()),
    firstSpellings((text) => text.toLowerCase()),
  ];
  const skipped = otherRows.map((row): { row: number; reason: RotaReason } => ({
    row,
    reason: 'notData',
  }));
  // A grid's row has many slots, and its fault is told once.
  const problems = new Map<string, TableProblem>();
  function report(row: number, message: string): [] {
    problems.set(row + message, { row, message });
    return [];
  }

  const months = new Set<string>();
  function shiftsOf(slot: Slot): RotaShift[] {
    const { row, dayRow = row, standing } = slot;
    if (slot.problem) return report(row, slot.problem);
    const date = written.get(slot.day);
    const dated = date ? dates.dayOf(date) : { problem: dateProblem(slot.day) };
    if ('problem' in dated) return report(dayRow, dated.problem);
    months.add(monthOf(dated.day));
    const count = wholeNumberIn(slot.count ?? '') ?? 1;
    const isNotOpen = standing === 'taken' || count === 0;
    if (isNotOpen || (standing === 'empty' && openBy !== 'emptyCells')) {
      skipped.push({ row, reason: isNotOpen ? 'notOpen' : 'unmarked' });
      return [];
    }
    if (!(count <= maxShiftsInARow))
      return report(row, `The number needed must be a whole number from 0 to ${maxShiftsInARow}.`);
    const shift = shiftOf(slot, dated.day, dates);
    if (typeof shift === 'string') return report(row, shift);
    const rate = rateOf(slot);
    if (!rate)
      report(
        row,
        'The rate is not one exact dollar amount by the hour or shift, so the shift was read without it.',
      );
    const spelled = {
      name: shift.name && spellName(shift.name),
      site: shift.site && spellSite(shift.site),
    };
    return Array.from({ length: count }, () => ({ ...shift, ...spelled, ...(rate ?? noRate) }));
  }

  const byDay = new Map<Day, RotaShift[]>();
  let total = 0;
  for (const slot of slots) {
    for (const shift of shiftsOf(slot)) {
      if (!byDay.get(shift.day)?.push(shift)) byDay.set(shift.day, [shift]);
      total += 1;
    }
    if (total > maxShifts) {
      const message = `This schedule has over ${groupDigits(maxShifts)} open shifts. Import fewer months at a time.`;
      return {
        shifts: [],
        months: [],
        problems: [{ row: null, message }],
        leftOut: [],
        openBy,
        dateOrder: dates.order,
      };
    }
  }
  return {
    shifts: [...byDay.keys()].sort().flatMap((day) => byDay.get(day) ?? []),
    months: [...months].sort(),
    problems: [...problems.values()],
    leftOut: summarizeLeftOut(skipped, reasonNames),
    openBy,
    dateOrder: dates.order,
  };
}
