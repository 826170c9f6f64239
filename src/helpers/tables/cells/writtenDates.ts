import { serialToText } from '../file/numberFormats';

/** A date as its cell has it, before the column's order and today settle which day it is. */
export interface WrittenDate {
  year: number | null;
  month: number;
  date: number;
  /** Written as 4/5, so that `month` and `date` may be the other way around. */
  isReversible: boolean;
  weekday: number | null;
  /** The time of day that follows, without its offset. */
  time: string;
}

const months = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const weekdays = 'sun mon tue wed thu fri sat'.split(' ');
const monthName =
  '(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\.?';
const weekdayName = /\(?\b(sun|mon|tues?|wed(?:s|nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:day)?\b\.?\)?/;
const gap = '[-/., ]{0,3}';
const ordinal = '(\\d\\d?)(?!\\d)(?:st|nd|rd|th)?';
const maybeYear = `(?:${gap}'?(\\d{4}|\\d\\d))?`;
const maybeTime =
  '(?:(?:t|:|,? (?:at )?)(\\d\\d?:\\d\\d(?::\\d\\d(?:[.,]\\d+)?)?(?: ?[ap]\\.?m\\.?)?|\\d\\d? ?[ap]m?|[0-2]\\d[0-5]\\d)' +
  '(?: ?(?:z|utc|[a-z]{1,3}t))?(?: ?[+-]\\d\\d?(?::?\\d\\d)?)?)?';

/** Each form, with the order in which it gives year, month and date. */
const forms = (
  [
    ['ymd', '(\\d{4})[-/.](\\d\\d?)[-/.](\\d\\d?)'],
    ['??y', '(\\d\\d?)[-/.](\\d\\d?)[-/.](\\d{4}|\\d\\d)'],
    ['??y', '(\\d\\d?)/(\\d\\d?)()'],
    ['mdy', `${monthName}${gap}${ordinal}${maybeYear}`],
    ['dmy', `${ordinal}(?: of)?${gap}${monthName}${maybeYear}`],
    ['ymd', `(\\d{4})${gap}${monthName}${gap}${ordinal}`],
  ] as const
).map(([order, pattern]) => ({ order, pattern: new RegExp(`^${pattern}${maybeTime}$`) }));

const monthHeading = new RegExp(`^${monthName}(?:${gap}\\d{4})?$`, 'i');
export const isMonthName = (text: string): boolean => monthHeading.test(text);

export function isWeekdayName(text: string): boolean {
  return (
    /^(m|tu?|w|th|f|sa?|su|mo|we|fr)$/i.test(text) ||
    weekdayName.exec(text.toLowerCase())?.[0].length === text.length
  );
}

/** A cell that can only be a date. Anything more in it, such as a second date, makes it none. */
export function plainDateIn(cell: string): WrittenDate | null {
  if (cell.length > 60 || !/\d/.test(cell)) return null;
  const lower = cell.toLowerCase().replace(/[‐-―−]/g, '-');
  const weekday = weekdayName.exec(lower)?.[1];
  const text = lower.replace(weekdayName, '').replace(/^[-,' ]+|[-, ]+$| (?= )/g, '');
  for (const { order, pattern } of forms) {
    const parts = pattern.exec(text);
    if (!parts) continue;
    const [year = '', month = '', date = ''] = ['y', 'm', 'd'].map(
      (part) => parts[order.replace('??', 'md').indexOf(part) + 1],
    );
    return {
      year: year === '' ? null : Number(year.padStart(4, '20')),
      month: Number(month) || months.indexOf(month.slice(0, 3)) + 1,
      date: Number(date),
      isReversible: order === '??y',
      weekday: weekday ? weekdays.indexOf(weekday.slice(0, 3)) : null,
      time: parts[4] ?? '',
    };
  }
  return null;
}

/** In a column known to hold dates, these are dates too: 46482, 20270405 and 4-5. */
export function dateIn(cell: string): WrittenDate | null {
  if (/^[3-6]\d{4}([.,]\d+)?$/.test(cell)) {
    return plainDateIn(serialToText(Number(cell.replace(',', '.'))).replace(' 00:00:00', ''));
  }
  return plainDateIn(
    cell
      .replace(/^(20\d\d)(\d\d)(\d\d)(?:[ T]?(\d{4})[\d.]*(?:Z|[+-]\d{4})?)?$/, '$1-$2-$3 $4')
      .replace(/^(\d\d?)-(\d\d?)$/, '$1/$2'),
  );
}

/** For telling dates from other cells, among which 7-3 is more likely a shift's hours. */
export const isDate = (cell: string): boolean => !/^\d+-\d+$/.test(cell) && dateIn(cell) !== null;
