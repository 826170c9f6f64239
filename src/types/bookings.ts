import * as z from 'zod';
import { agreedPlace, agreement } from './agreements';
import { pageOf, route } from './contract';
import { schedule } from './schedule';

/** An agreement as it stands in its radiologist's diary. */
export const booking = agreement
  .pick({
    id: true,
    title: true,
    facilityName: true,
    type: true,
    shiftHours: true,
    status: true,
    closedOn: true,
  })
  .extend({ ...schedule.shape, ...agreedPlace.shape });
export type Booking = z.infer<typeof booking>;

/** How far ahead the agenda and the calendar file go. */
export const daysBookedAhead = 366;

export const bookingRoutes = {
  list: route({
    method: 'GET',
    path: '/bookings',
    summary: "All of the radiologist's accepted work that is not over, soonest first",
    access: ['radiologist'],
    response: pageOf(booking),
  }),
  calendar: route({
    method: 'GET',
    path: '/bookings/calendar',
    summary: 'The booked days of the next year as an iCalendar file. Each event keeps its id',
    access: ['radiologist'],
    givesFile: ['text/calendar'],
    response: z.unknown(),
  }),
};
