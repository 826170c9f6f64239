import type { RotaShift } from '@/types/tables';
import { hoursBetween, plusHours } from '../../calendar/times';
import { readTypedNumber } from '../../rules/typedNumber';
import { saysNothing } from '../cells/words';
import { plainDateIn } from '../cells/writtenDates';

type Times = Pick<RotaShift, 'startTime' | 'endTime' | 'hours'>;

interface Clock {
  /** Hours since midnight, as written. */
  at: number;
  /** `marked` has AM or PM, `full` can only be on a 24-hour clock, and `padded` is like 08:00. */
  form: 'marked' | 'full' | 'padded' | 'bare';
}

const clock =
  '(?:\\d\\d?(?:[:.h]?\\d\\d)?(?::\\d\\d)?(?: ?[ap]\\.?(?:m\\.?)?| ?noon| ?midnight|mn)?|noon|midnight|mn)';
const range = new RegExp(
  `(^|[^a-z\\d/$])(${clock}) ?(?:[-‐-―−]|to|until) ?(${clock})(?![a-z\\d/])`,
  'i',
);

function clockIn(cell: string): Clock | null {
  // A spreadsheet's time, saved without its format, is a fraction of a day.
  if (/^0[.,]\d+$/.test(cell)) return { at: Number(cell.replace(',', '.')) * 24, form: 'marked' };
  const text = cell
    .toLowerCase()
    .replace(/^(12(:00)? ?)?noon$/, '12p')
    .replace(/^(12(:00)? ?)?(midnight|mn)$/, '12a');
  const parts = /^(\d\d?)(?:[:.h]?([0-5]\d))?(?::\d\d(?:\.0+)?)? ?(?:([ap])\.?(?:m\.?)?)?$/.exec(
    text,
  );
  if (!parts) return null;
  const [, digits = '', minutes, half] = parts;
  const [hour, part] = [Number(digits), Number(minutes ?? 0) / 60];
  if (hour + part > 24 || (half === 'a' && hour > 12)) return null;
  if (half) return { at: (hour % 12) + (half === 'p' ? 12 : 0) + part, form: 'marked' };
  if (hour === 0 || hour > 12) return { at: hour + part, form: 'full' };
  return {
    at: hour + part,
    form: digits.length === 2 && (minutes || hour < 10) ? 'padded' : 'bare',
  };
}

/** The hours from one reading of a 12-hour clock to the next time that it shows the other. */
const onTheDial = (from: number, to: number): number => (to - from + 24) % 12 || 12;

function startOf(start: Clock, end: Clock | null, name: string): number {
  if (start.form === 'marked' || start.form === 'full' || end?.form === 'full') return start.at;
  if (start.form === 'padded' && (start.at < 10 || end?.form === 'padded')) return start.at;
  if (end?.form === 'marked') return end.at - onTheDial(start.at, end.at) + 24;
  if (/night|\bnoc|\beve/i.test(name) && start.at >= 4) return start.at + 12;
  // A working day: 3-11 and 5-11 start in the afternoon, and 5-1 in the morning.
  const isAfternoon = start.at < 5 || (start.at < 6 && end !== null && end.at > start.at);
  return isAfternoon ? start.at + 12 : start.at;
}

function endOf(end: Clock, start: Clock, startsAt: number): number {
  const isAsWritten =
    end.form === 'marked' ||
    end.form === 'full' ||
    start.form === 'full' ||
    (start.form === 'padded' && end.form === 'padded');
  return isAsWritten ? end.at : startsAt + onTheDial(startsAt, end.at);
}

/** Half a second keeps a third of an hour from falling short of its minute. */
const timeAt = (hours: number): string =>
  plusHours('00:00', (Math.round(hours * 60) + 1 / 120) / 60);

/** Takes the hours out of a text such as "Evening ER 3p-11p". */
export function splitHours(text: string): { rest: string; start: string; end: string } | null {
  const parts = range.exec(text);
  if (!parts) return null;
  const [whole, lead = '', start = '', end = ''] = parts;
  const before = text.slice(0, parts.index) + lead;
  const isNumbering = /\b(rooms?|seats?|stations?|scanners?|floors?|weeks?|ages?) $/i.test(before);
  if (isNumbering || !clockIn(start) || !clockIn(end)) return null;
  return { rest: before + text.slice(parts.index + whole.length), start, end };
}

function lengthIn(text: string): number | null {
  const [, hours, minutes] = /^(\d\d?):([0-5]\d)(?::00)?$/.exec(text) ?? [];
  return hours ? Number(hours) + Number(minutes) / 60 : readTypedNumber(text);
}

/** From a shift's own columns, or else from its name. Null if they cannot be read. */
export function shiftTimes(cells: {
  name: string;
  start?: string;
  end?: string;
  hours?: string;
}): Times | null {
  const [from = '', to = '', span = ''] = [cells.start, cells.end, cells.hours].map((cell = '') =>
    saysNothing(cell) || /^tb[dac]$/i.test(cell) ? '' : cell,
  );
  if (plainDateIn(span)) return null;
  // A workbook's timestamp at midnight shows as its date alone.
  const stamps = [from, to].map(plainDateIn);
  const midnight = stamps.some((stamp) => stamp?.time) ? '00:00' : '';
  const [ownStart = '', ownEnd = ''] = [from, to].map((cell, at) =>
    stamps[at] ? stamps[at].time || midnight : cell,
  );

  const length = splitHours(span) ? null : lengthIn(span);
  const written = splitHours(ownStart) ??
    (ownStart || ownEnd ? null : (splitHours(span) ?? splitHours(cells.name))) ?? {
      start: ownStart,
      end: ownEnd,
    };
  const [start, end] = [clockIn(written.start), clockIn(written.end)];
  if ((written.start && !start) || (written.end && !end)) return null;
  if (start && end) {
    const startsAt = startOf(start, end, cells.name);
    const [startTime, endTime] = [timeAt(startsAt), timeAt(endOf(end, start, startsAt))];
    return { startTime, endTime, hours: hoursBetween(startTime, endTime) };
  }

  if (length !== null && !(length > 0 && length <= 24)) return null;
  if (!start) return { startTime: null, endTime: end && timeAt(end.at), hours: length };
  const startsAt = startOf(start, null, cells.name);
  return {
    startTime: timeAt(startsAt),
    endTime: length ? timeAt(startsAt + length) : null,
    hours: length,
  };
}
