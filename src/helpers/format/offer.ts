import type { Overlap } from '@/types/applications';
import type { Day } from '@/types/fields';
import type { Offer, OfferStatus } from '@/types/offers';
import { formatDay, formatMoment } from './dates';
import { formatCount } from './money';

export const offerStatusLabels: Record<OfferStatus, string> = {
  sent: 'Awaiting an answer',
  accepted: 'Accepted',
  declined: 'Declined',
  expired: 'Expired',
  withdrawn: 'Withdrawn',
};

export function formatOverlap(overlap: Overlap, today: Day): string {
  const { title, facilityName, firstDay, dayCount } = overlap;
  const day = formatDay(firstDay, today);
  const when =
    dayCount === null
      ? `every week from ${day}`
      : dayCount === 1
        ? `on ${day}`
        : `on ${formatCount(dayCount, 'day')} from ${day}`;
  return `Overlaps ${title} at ${facilityName}, which you accepted, ${when}.`;
}

/** How the money reaches a radiologist, told before they accept. */
export function formatPaymentOrder({ rateUnit }: Pick<Offer, 'rateUnit'>): string {
  return rateUnit === 'salary'
    ? 'The facility pays your salary directly. Nothing is taken from it.'
    : 'You log your work and the facility confirms it. The facility is invoiced on the 1st and 8th, and has 30 days to pay. Once it pays, you get the full amount by direct deposit.';
}

/** The last minute in which an offer can be accepted, since "12:00 AM" reads as a day too late. */
export function formatExpiry({ expiresAt }: Pick<Offer, 'expiresAt'>): string {
  return `Expires ${formatMoment(new Date(Date.parse(expiresAt) - 1).toISOString())}`;
}

/** What closing a posting does to its offers. */
export function formatOffersWithdrawn(count: number): string {
  return count === 0
    ? 'It has no open offers.'
    : `Its ${formatCount(count, 'open offer')} ${count === 1 ? 'is' : 'are'} withdrawn.`;
}
