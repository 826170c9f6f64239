import { use, type ReactNode } from 'react';
import { Badge } from '@/components/primitives/Badge';
import { clashingSlots } from '@/helpers/rules/bookedDays';
import { openSlotsOf } from '@/helpers/rules/openDays';
import { formatClash } from '@/helpers/wording/openDays';
import { useTodayOf } from '@/hooks/account';
import { BookingsContext, useBookings } from '@/hooks/bookings';
import type { JobSummary } from '@/types/postings';

/** Goes around whatever shows jobs to a radiologist. */
export function WithBookings({ children }: { children: ReactNode }): ReactNode {
  return <BookingsContext value={useBookings()}>{children}</BookingsContext>;
}

export function ClashBadge({ job }: { job: JobSummary }): ReactNode {
  const bookings = use(BookingsContext);
  const today = useTodayOf(job);
  const label =
    bookings.length > 0 &&
    formatClash(job, clashingSlots(job, openSlotsOf(job, today), bookings), today);
  return label && <Badge tone="warning" label={label} />;
}
