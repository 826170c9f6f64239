import type { Notice } from '../platform/notify';
import type { PostingRow } from '../postings/readPosting';
import type { OfferRow } from './offers';

type About = Pick<OfferRow, 'applicationId' | 'facilityId' | 'radiologistId'>;

export function toRadiologist(about: About, title: string, body: string): Notice {
  const { radiologistId: userId, applicationId: id } = about;
  return { to: { userId }, topic: 'offers', title, body, opens: ['Application', { id }] };
}

export function toFacility(about: About, title: string, body: string): Notice {
  const { facilityId, applicationId: id } = about;
  return { to: { facilityId }, topic: 'offers', title, body, opens: ['Application', { id }] };
}

export function withdrawalNotice(offer: OfferRow, posting: PostingRow): Notice {
  return toRadiologist(
    offer,
    `Offer withdrawn: ${posting.title}`,
    `The offer from ${posting.facilityName} has been withdrawn. Your conversation stays open.`,
  );
}
