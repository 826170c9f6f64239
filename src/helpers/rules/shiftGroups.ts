import type { Day } from '@/types/fields';
import { maxImportKeyLength, type PostedShifts, type Removal } from '@/types/scheduleImports';
import type { RotaShift } from '@/types/tables';
import { monthOf } from '../calendar/days';

/** What makes two shifts the same kind from one version of a file to the next. Their rate does not. */
export function importKeyOf({
  name,
  site,
  startTime,
  endTime,
}: Pick<RotaShift, 'name' | 'site' | 'startTime' | 'endTime'>): string {
  const plain = (text: string | null): string =>
    (text ?? '')
      .toLowerCase()
      .replace(/[^\p{L}\p{N}]+/gu, ' ')
      .trim();
  return [startTime, endTime, plain(name), plain(site)]
    .join('|')
    .slice(0, maxImportKeyLength)
    .trim();
}

/** Shifts of one kind, site, hours and rate. */
export interface ShiftGroup extends Omit<RotaShift, 'day'> {
  id: string;
  importKey: string;
  /** How many are needed on each day. */
  needs: Map<Day, number>;
}

function add(counts: Map<string, number>, key: string, count: number): number {
  const sum = (counts.get(key) ?? 0) + count;
  counts.set(key, sum);
  return sum;
}

/**
 * Imported days, in the file's months, that have more places open than the file now asks for.
 * A day on which someone is hired cannot be removed.
 */
export function daysNoLongerOpen(
  { shifts, months }: { shifts: RotaShift[]; months: string[] },
  posted: PostedShifts[],
): Removal[] {
  const spare = new Map<string, number>();
  for (const { importKey, days } of posted)
    for (const { day, open } of days) add(spare, day + importKey, open);
  for (const shift of shifts) add(spare, shift.day + importKeyOf(shift), -1);
  // The latest go first, since the earliest have had the longest to gather applicants.
  return [...posted].reverse().flatMap(({ id, importKey, isImported, days }) => {
    const removed: Day[] = [];
    for (const { day, open, hired } of isImported ? days : []) {
      if (hired > 0 || !months.includes(monthOf(day)) || (spare.get(day + importKey) ?? 0) <= 0)
        continue;
      add(spare, day + importKey, -open);
      removed.push(day);
    }
    return removed.length > 0 ? { id, days: removed } : [];
  });
}

export interface NewShifts {
  groups: ShiftGroup[];
  pastCount: number;
  postedCount: number;
  /** Of those already posted, how many the file now prices differently. */
  repricedCount: number;
  /** Days that the file has open and a hire here already holds. The file may lag, or mean a further place. */
  hiredDays: Day[];
}

/** A file's shifts, less those that are past or that stay posted once `removals` are made. */
export function newShifts(
  shifts: RotaShift[],
  posted: PostedShifts[],
  removals: Removal[],
  today: Day,
): NewShifts {
  const places = new Map<string, number[]>();
  for (const { id, importKey, days, rateCents } of posted) {
    const removed = new Set(removals.find((removal) => removal.id === id)?.days);
    for (const { day, open, hired } of days) {
      const rates = Array<number>(removed.has(day) ? 0 : open + hired).fill(rateCents);
      places.set(day + importKey, [...(places.get(day + importKey) ?? []), ...rates]);
    }
  }
  function takePlace(shift: RotaShift, fits: (rateCents: number) => boolean): boolean {
    const rates = places.get(shift.day + importKeyOf(shift)) ?? [];
    const at = rates.findIndex(fits);
    if (at >= 0) rates.splice(at, 1);
    return at >= 0;
  }
  const coming = shifts.filter(({ day }) => day >= today);
  const unmatched = coming.filter((shift) => !takePlace(shift, (rate) => rate === shift.rateCents));
  const fresh = unmatched.filter((shift) => !takePlace(shift, () => true));
  const pricedAmong = (some: RotaShift[]): number =>
    some.filter(({ rateCents }) => rateCents !== null).length;

  const groups = new Map<string, ShiftGroup>();
  for (const { day, ...kind } of fresh) {
    const importKey = importKeyOf(kind);
    const id = [importKey, kind.hours, kind.rateCents, kind.rateUnit].join('|');
    const group = groups.get(id) ?? { ...kind, id, importKey, needs: new Map<Day, number>() };
    add(group.needs, day, 1);
    groups.set(id, group);
  }
  const openLeft = new Map<string, number>();
  for (const { importKey, days } of posted)
    for (const { day, open } of days) add(openLeft, day + importKey, open);
  const unposted = new Set(fresh);
  const hired = coming.filter(
    (shift) => !unposted.has(shift) && add(openLeft, shift.day + importKeyOf(shift), -1) < 0,
  );
  return {
    hiredDays: [...new Set(hired.map(({ day }) => day))].sort(),
    groups: [...groups.values()],
    pastCount: shifts.length - coming.length,
    postedCount: coming.length - fresh.length,
    repricedCount: pricedAmong(unmatched) - pricedAmong(fresh),
  };
}

export function shiftCountOf({ needs }: ShiftGroup): number {
  return [...needs.values()].reduce((sum, count) => sum + count, 0);
}
