import type { RotaShift } from '@/types/tables';
import { wholeNumberIn } from '../cells/numbers';
import { splitHours } from './shiftTimes';

/** `unstaffed` is a row of a rota that has nowhere to name anyone. */
export type Standing = 'open' | 'taken' | 'empty' | 'unstaffed';

/** A place for a radiologist on a day, as text. Every layout comes down to a list of these. */
export interface Slot {
  row: number;
  day: string;
  /** Where the date is written, if not on `row`. */
  dayRow?: number;
  name: string;
  standing: Standing;
  count?: string;
  site?: string;
  start?: string;
  end?: string;
  endDay?: string;
  hours?: string;
  rates?: { text: string; unit: RotaShift['rateUnit'] }[];
  problem?: string;
}

/** A grid's cell with its label, or a week block's two cells. Unless `isCertain`, they may be reversed. */
export type Pair = Omit<Slot, 'standing' | 'count'> & { staff: string; isCertain?: boolean };

export const rateColumns = [
  ['shiftRate', 'shift'],
  ['hourlyRate', 'hour'],
  ['rate', null],
] as const;

const helper = '(?:locums?(?: tenens)?|cover(?:age)?|radiologists?|rads?)';
/** These mark a shift open even beside a remark, as in "OPEN (Dana away)". */
const openWords = `open(?: ?shifts?)?|t\\.?b\\.?[dac]|vacant|vacancy|un(?:filled|covered|assigned|staffed)|not (?:filled|covered|assigned)|no cover(?:age)?|(?:${helper} )?(?:needed|required|wanted)|needs?(?: an?)?(?: ${helper})?`;
const leadingMark = new RegExp(
  `^\\W*(?:(\\d+) ?[x×]? ?)?(?:${openWords})\\b(?: ?[x×(]? ?(\\d+)\\)?$)?`,
  'i',
);
const trailingMark = new RegExp(`(?:[-–—:(] ?|\\d[ap]?m? )(${openWords})[)!?*]*$`, 'i');
/** These do so only alone: "Locum (Dana)" is taken. */
const loneMark = /^(\?+|locums?( tenens)?( ?\?| tb[dac])?|gap|hole)$/i;

const shiftWords =
  /\b(days?|evenings?|nights?|overnight|swing|weekend|call|early|late|general|neuro|body|msk|mammo|breast|chest|cardiac|peds|nucs?|er|ed|ir|ct|mri?|us|pet|fluoro|tele|shift)\b/i;

/** The text around an open mark, and the number beside it. Null if there is no mark. */
export function openMarkIn(text: string): { rest: string; count?: string } | null {
  if (loneMark.test(text)) return { rest: '' };
  // An open MRI is a scanner.
  const leading = /^open mri?\b/i.test(text) ? null : leadingMark.exec(text);
  if (leading) return { rest: text.slice(leading[0].length), count: leading[1] ?? leading[2] };
  const trailing = trailingMark.exec(text)?.[1];
  return trailing ? { rest: text.slice(0, text.lastIndexOf(trailing)) } : null;
}

export const isOpenMark = (text: string): boolean => openMarkIn(text) !== null;

export function looksLikeShift(text: string): boolean {
  return shiftWords.test(text) || splitHours(text) !== null;
}

/** What a cell that would hold a radiologist's name says. */
export function standingOf(staff: string): Pick<Slot, 'standing' | 'count'> {
  const mark = openMarkIn(staff);
  if (mark) return { standing: 'open', count: mark.count };
  return { standing: staff === '' ? 'empty' : 'taken' };
}

/** From -1 for a side with only open marks to 1 for one with only shifts' names. */
function likenessToShifts(texts: string[]): number {
  const filled = texts.filter(Boolean).slice(0, 2000);
  const score = (text: string): number => (isOpenMark(text) ? -1 : Number(looksLikeShift(text)));
  return filled.reduce((sum, text) => sum + score(text), 0) / (filled.length || 1);
}

/** Some rotas label by person and put the shift in the cell. No person may become a shift's name. */
export function slotsOfPairs(pairs: Pair[]): Slot[] {
  const unsure = pairs.filter(({ isCertain }) => !isCertain);
  const areReversed =
    likenessToShifts(unsure.map(({ staff }) => staff)) >
    likenessToShifts(unsure.map(({ name }) => name)) + 0.3;
  return pairs.flatMap((pair): Slot | [] => {
    const isReversed = areReversed && !pair.isCertain;
    const [name, staff] = isReversed ? [pair.staff, pair.name] : [pair.name, pair.staff];
    if (name === '' && (isReversed || staff === '')) return [];
    const needed = wholeNumberIn(staff);
    if (needed) return { ...pair, name, standing: 'open', count: staff };
    // "OPEN 8a-12p" is open for those hours, whatever the shift's usual ones.
    const hours = splitHours(staff) ? staff : pair.hours;
    return { ...pair, name, hours, ...standingOf(staff) };
  });
}
