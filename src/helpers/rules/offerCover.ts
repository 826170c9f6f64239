import type { PostingCover } from '@/types/cover';
import type { Day } from '@/types/fields';
import type { Schedule } from '@/types/schedule';
import { openSlots, placesLeft, slotsFilledBy, type Dated, type Slot } from './cover';

export interface OfferOutlook {
  /** What is open once the offer is accepted. */
  staysOpen: Slot[];
  /** Live offers to others for places that will not go round. */
  rivals: { radiologistName: string; slots: Slot[] }[];
}

/** What an offer of some work to one applicant would mean for the job's cover. */
export function outlookOf(
  job: Dated,
  cover: PostingCover,
  offer: Schedule & { applicationId: string },
  today: Day,
): OfferOutlook {
  const need = { ...job, ...cover };
  const accepted = { ...offer, status: 'signed', closedOn: null, isReleased: false } as const;
  const others = cover.liveOffers
    .filter(({ applicationId }) => applicationId !== offer.applicationId)
    .map((other) => ({ ...other, wanted: new Set(slotsFilledBy(job, other)) }));
  const left = placesLeft(need, cover.hires);
  const contested = slotsFilledBy(job, offer).filter(
    (slot) => others.filter(({ wanted }) => wanted.has(slot)).length >= (left.get(slot) ?? 0),
  );
  return {
    staysOpen: openSlots(need, [...cover.hires, accepted], today),
    rivals: others
      .map(({ radiologistName, wanted }) => ({
        radiologistName,
        slots: contested.filter((slot) => wanted.has(slot)),
      }))
      .filter(({ slots }) => slots.length > 0),
  };
}
