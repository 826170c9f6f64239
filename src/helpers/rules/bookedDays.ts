import type { Booking } from '@/types/bookings';
import type { Day } from '@/types/fields';
import type { Schedule } from '@/types/schedule';
import { countedBy, daysWorked, slotsFilledBy, type Dated, type Slot } from './cover';
import { workDays } from './schedule';

/** The days of some work between two dates. Work that names no days, such as a permanent role, has its first alone. */
export function daysWithin(work: Dated, from: Day, until: Day): Day[] {
  const bounded: Schedule = {
    ...work,
    startOn: work.startOn > from ? work.startOn : from,
    endOn: work.endOn ?? until,
  };
  const days = countedBy(work) === 'whole' ? [work.startOn] : (workDays(bounded) ?? []);
  return days.filter((day) => day >= from && day <= until);
}

export function standsOn(booking: Booking, day: Day): boolean {
  return booking.status !== 'cancelled' && day <= (booking.closedOn ?? day);
}

export interface BookedDay {
  day: Day;
  booking: Booking;
}

/** In the order of the days, and of their start times. */
export function bookedDays(bookings: readonly Booking[], from: Day, until: Day): BookedDay[] {
  const startOf = ({ day, booking }: BookedDay): string => day + (booking.dailyStartTime ?? '');
  return bookings
    .flatMap((booking) =>
      daysWithin(booking, from, until).flatMap((day) =>
        standsOn(booking, day) ? { day, booking } : [],
      ),
    )
    .sort((one, other) => startOf(one).localeCompare(startOf(other)));
}

/** Which of a job's slots fall on work that is already accepted. It goes by the day, not the hour. */
export function clashingSlots(job: Dated, slots: Slot[], bookings: readonly Booking[]): Slot[] {
  if (countedBy(job) === 'whole') return [];
  const busy = new Set(
    bookings.flatMap((booking) => {
      const work = countedBy(booking) !== 'whole' && daysWorked(booking);
      return work ? slotsFilledBy(job, work) : [];
    }),
  );
  return slots.filter((slot) => busy.has(slot));
}
