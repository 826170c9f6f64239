import type { ReadPart } from './xmlParts';

/** A workbook holds dates and times as numbers, and only a cell's format tells them apart. */
export type NumberKind = 'number' | 'date' | 'time' | 'bareTime';

const millisecondsInADay = 86_400_000;
/** The serial number of 1970-01-01. */
const unixEpoch = 25_569;
/** Workbooks from old Macs count from 1904. */
export const daysFrom1900To1904 = 1462;

function builtInKind(id: number): NumberKind {
  if ((id >= 14 && id <= 17) || id === 22) return 'date';
  if (id === 20 || id === 21) return 'bareTime';
  return id === 18 || id === 19 || id === 46 ? 'time' : 'number';
}

function kindOf(format: string): NumberKind {
  const codes = format.replace(/"[^"]*"|[\\_*].|\[(?!h+\])[^\]]*\]/gi, '');
  if (/[dy]|mmm/i.test(codes)) return 'date';
  if (/hh|am?\/p/i.test(codes)) return 'time';
  return /h/i.test(codes) ? 'bareTime' : 'number';
}

/** The kind of each cell style, by the style's index. */
export async function readNumberKinds(readPart: ReadPart, path: string): Promise<NumberKind[]> {
  const custom = new Map<string, NumberKind>();
  const kinds: NumberKind[] = [];
  let isInCellStyles = false;
  await readPart(path, {
    open(tag, attributes, decode) {
      const { numFmtId = '0', formatCode = '' } = attributes();
      if (tag === 'numFmt') custom.set(numFmtId, kindOf(decode(formatCode).slice(0, 255)));
      if (tag === 'cellXfs') isInCellStyles = true;
      if (tag === 'xf' && isInCellStyles)
        kinds.push(custom.get(numFmtId) ?? builtInKind(Number(numFmtId)));
    },
    close(tag) {
      if (tag === 'cellXfs') isInCellStyles = false;
    },
  });
  return kinds;
}

const twoDigits = (part: number): string => (part < 10 ? `0${part}` : `${part}`);

/** "2027-04-05 08:01:00" for a count of days since 1900. No time zone comes into it. */
export function serialToText(serial: number): string {
  const moment = new Date(Math.round((serial - unixEpoch) * millisecondsInADay));
  // `toISOString` takes several times as long, and a worklist has dates by the hundred thousand.
  const day = `${moment.getUTCFullYear()}-${twoDigits(moment.getUTCMonth() + 1)}-${twoDigits(moment.getUTCDate())}`;
  return `${day} ${twoDigits(moment.getUTCHours())}:${twoDigits(moment.getUTCMinutes())}:${twoDigits(moment.getUTCSeconds())}`;
}

/** A number cell as a CSV would have it, so that both are interpreted alike. */
export function numberText(stored: string, kind: NumberKind, epochDays: number): string {
  // Excel shows 15 digits of the 17 that it stores, so 0.82999999999999996 is 0.83.
  if (kind === 'number')
    return stored.length > 15 && stored.includes('.')
      ? String(Number(Number(stored).toPrecision(15)))
      : stored;
  const serial = Number(stored);
  if (!(serial >= 0 && serial < 1_000_000)) return stored;
  if (serial >= 2) return serialToText(serial + epochDays).replace(' 00:00:00', '');
  const time = serialToText(Math.round(serial * 1440) / 1440).slice(11, 16);
  // "4:00" may be the afternoon, where "04:00" is not.
  return kind === 'bareTime' ? time.replace(/^0/, '') : time;
}
