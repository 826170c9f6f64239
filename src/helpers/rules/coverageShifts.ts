import type {
  Coverage,
  CoverageHire,
  CoverageOffer,
  CoveragePosting,
  DayRange,
  WorkingHours,
} from '@/types/coverage';
import type { Day } from '@/types/fields';
import type { Rate } from '@/types/pay';
import { lastDayOf, monthsBetween } from '../calendar/months';
import { placesLeft, slotOn, slotsFilledBy, type Slot } from './cover';
import { portionsByDay, quantityOn, type PricedWork } from './estimate';
import { groupedBy } from './groupedBy';
import { rateOn, type Portion } from './pay';
import { isWorkDay, workDays } from './schedule';

export const shiftStatuses = ['open', 'offered', 'hired'] as const;
export type ShiftStatus = (typeof shiftStatuses)[number];

/** One place on one day. */
export interface Shift {
  day: Day;
  status: ShiftStatus;
  posting: CoveragePosting;
  /** The agreement or live offer, which has its own rates. */
  holder: CoverageOffer | null;
  /** A hire keeps the hours that were agreed, whatever the posting says since. */
  hours: WorkingHours;
  rate: Rate;
  /** Tells a posting's open places apart, since each would be billed by itself. */
  place: number;
  /** Null for work with no stated quantity. */
  portion: Portion | null;
  /** False for a day's share of ongoing work that names no days. It costs money, and is no shift. */
  isScheduled: boolean;
}

type WorkDay = Pick<Shift, 'day' | 'hours' | 'rate' | 'portion' | 'isScheduled'>;

/** Ongoing work is priced by the month, so that no day's share depends on the range asked for. */
function datedParts(work: PricedWork, { from, until }: DayRange): PricedWork[] {
  if (work.endOn !== null) return [work];
  return monthsBetween(work.startOn > from ? work.startOn : from, until).map((month) => {
    const first = `${month}-01`;
    const dates = {
      ...work,
      startOn: work.startOn > first ? work.startOn : first,
      endOn: lastDayOf(month),
    };
    return { ...dates, expectedQuantity: quantityOn(dates, work) };
  });
}

function daysOf(work: PricedWork & WorkingHours, range: DayRange): WorkDay[] {
  const isScheduled = work.endOn !== null || work.weekdays !== null;
  // Work that names no days is not worked on each of them, so no quantity or rate follows from a day.
  const pay = isScheduled ? work : { ...work, otherRates: [] };
  const isCounted = isScheduled || work.expectedQuantity !== null;
  return datedParts(pay, range)
    .flatMap((part) => {
      const days = workDays(part) ?? [];
      const portions = isCounted ? portionsByDay(part, days) : null;
      return days.map((day, at) => ({
        day,
        hours: work,
        rate: rateOn(pay, day),
        portion: portions?.[at] ?? null,
        isScheduled,
      }));
    })
    .filter(({ day }) => day >= range.from && day <= range.until);
}

function shiftsOfPosting(
  posting: CoveragePosting,
  hires: CoverageHire[],
  offers: CoverageOffer[],
  range: DayRange,
  today: Day,
): Shift[] {
  const held = (status: ShiftStatus, holder: CoverageOffer): Shift[] =>
    daysOf({ ...posting, ...holder }, range).map((day) => ({
      ...day,
      status,
      posting,
      holder,
      place: 0,
    }));
  const hired = hires.flatMap((hire) =>
    held('hired', hire).filter(({ day }) => day <= (hire.closedOn ?? day)),
  );

  const left = placesLeft(posting, hires);
  const offeredOn = new Map<Day, number>();
  const freeOn = (day: Day): number =>
    (left.get(slotOn(posting, day)) ?? 0) - (offeredOn.get(day) ?? 0);
  // Of several offers for one place only one can be accepted, so only the first counts.
  function takesPlace(day: Day, fills: Set<Slot>): boolean {
    if (!isWorkDay(posting, day) || !fills.has(slotOn(posting, day))) return true;
    if (freeOn(day) <= 0) return false;
    offeredOn.set(day, (offeredOn.get(day) ?? 0) + 1);
    return true;
  }
  const offered = offers.flatMap((offer) => {
    const fills = new Set(slotsFilledBy(posting, offer));
    return held('offered', offer).filter(({ day }) => takesPlace(day, fills));
  });

  const open = (posting.status === 'open' ? daysOf(posting, range) : [])
    .filter(({ day }) => day >= today)
    .flatMap((day) =>
      Array.from({ length: freeOn(day.day) }, (_, place): Shift => ({
        ...day,
        status: 'open',
        posting,
        holder: null,
        place,
      })),
    );
  return [...open, ...offered, ...hired];
}

/** By day and start time. A place that nobody took before its day passed is not among them. */
export function shiftsIn(
  { postings, hires, liveOffers }: Coverage,
  range: DayRange,
  today: Day,
): Shift[] {
  const hiresOf = groupedBy(hires, ({ postingId }) => postingId);
  const offersOf = groupedBy(liveOffers, ({ postingId }) => postingId);
  const shifts = [...postings]
    .sort((one, other) => (one.dailyStartTime ?? '').localeCompare(other.dailyStartTime ?? ''))
    .flatMap((posting) =>
      shiftsOfPosting(
        posting,
        hiresOf.get(posting.id) ?? [],
        offersOf.get(posting.id) ?? [],
        range,
        today,
      ),
    );
  const byDay = groupedBy(shifts, ({ day }) => day);
  return [...byDay.keys()].sort().flatMap((day) => byDay.get(day) ?? []);
}
