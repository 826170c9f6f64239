import type { ReactNode } from 'react';
import { formatRateDifference } from '@/helpers/format/offer';
import type { Offer } from '@/types/offers';
import type { JobSummary } from '@/types/postings';
import { Notice } from '../primitives/Notice';

/** Draws nothing for an offer at the posted rate. */
export function RateDifference({ offer, job }: { offer: Offer; job: JobSummary }): ReactNode {
  const isLower = offer.rateCents < job.rateCents;
  return (
    <Notice
      tone={isLower ? 'warning' : 'accent'}
      icon={isLower ? 'arrow-down' : 'arrow-up'}
      message={formatRateDifference(offer, job)}
    />
  );
}
