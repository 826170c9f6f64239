import { createContext } from 'react';
import { saveExport } from '@/helpers/client/transferFiles';
import { bookingRoutes, type Booking } from '@/types/bookings';
import type { Outcome } from '@/types/remote';
import { defineRead } from './store/defineRead';

const useBookingList = defineRead(bookingRoutes.list, ['agreements']);
const none: Booking[] = [];

export function useBookings(): Booking[] {
  return useBookingList({}).data?.items ?? none;
}

/** For a list of jobs, whose cards would otherwise each ask the server. */
export const BookingsContext = createContext(none);

export function saveCalendar(): Promise<Outcome<unknown>> {
  return saveExport(bookingRoutes.calendar, 'Work.ics');
}
