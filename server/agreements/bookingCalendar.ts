import ical, { ICalEventStatus, type ICalEventData } from 'ical-generator';
import { plusDays } from '@/helpers/calendar/days';
import { addressOf } from '@/helpers/format/address';
import { productName } from '@/helpers/format/labels';
import { daysWithin, standsOn } from '@/helpers/rules/bookedDays';
import { countedBy } from '@/helpers/rules/cover';
import { endTimeOf } from '@/helpers/rules/dailyHours';
import { formatDailyHours } from '@/helpers/wording/days';
import { formatPlace, joinFacts } from '@/helpers/wording/job';
import { daysBookedAhead, type Booking } from '@/types/bookings';
import type { Day } from '@/types/fields';
import type { Radiologist } from '../platform/actor';
import { momentIn, todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { listBookings } from './bookings';

const maxEvents = 5000;
/** In the order in which an event can pass through them, since a calendar takes the highest sequence. */
const statuses = [ICalEventStatus.TENTATIVE, ICalEventStatus.CONFIRMED, ICalEventStatus.CANCELLED];

function timesOn(booking: Booking, day: Day): Pick<ICalEventData, 'start' | 'end' | 'allDay'> {
  const { dailyStartTime: start, dailyStartZone: zone } = booking;
  const end = endTimeOf(booking);
  if (!start || !end || !zone) return { start: new Date(day), allDay: true };
  return {
    start: momentIn(day, start, zone),
    end: momentIn(end > start ? day : plusDays(day, 1), end, zone),
  };
}

function eventOn(ctx: Context, booking: Booking, day: Day): ICalEventData {
  const sequence = standsOn(booking, day) ? Number(booking.status !== 'awaitingSignatures') : 2;
  return {
    id: `${booking.id}-${day}`,
    sequence,
    status: statuses[sequence],
    stamp: ctx.clock.now(),
    ...timesOn(booking, day),
    summary: `${countedBy(booking) === 'whole' ? 'First day: ' : ''}${booking.title}`,
    location: joinFacts(booking.facilityName, booking.siteName, formatPlace(booking)),
    description: formatDailyHours(booking),
    url: ctx.settings.publicUrl + addressOf('Agreement', { id: booking.id }),
  };
}

/** An event for each day, named by its agreement and day, so that importing the file again doubles nothing. */
export async function writeCalendar(ctx: Context, radiologist: Radiologist): Promise<string> {
  const from = plusDays(todayIn(ctx.clock, 'UTC'), -1);
  const bookings = await listBookings(ctx, radiologist, { withGivenUp: true });
  const events = bookings
    .flatMap((booking) =>
      daysWithin(booking, from, plusDays(from, daysBookedAhead + 1)).map((day) => ({
        booking,
        day,
      })),
    )
    .sort((one, other) => one.day.localeCompare(other.day))
    .slice(0, maxEvents)
    .map(({ booking, day }) => eventOn(ctx, booking, day));
  return ical({ prodId: { company: productName, product: 'Work' }, events }).toString();
}
