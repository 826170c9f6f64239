import type { ReactNode } from 'react';
import { ratesBelowPosted } from '@/helpers/rules/offers';
import { formatUnpostedDays } from '@/helpers/wording/offerDays';
import { formatRateDifference } from '@/helpers/wording/pay';
import type { Day } from '@/types/fields';
import type { Offer } from '@/types/offers';
import type { JobSummary } from '@/types/postings';
import { Notice } from '../primitives/Notice';

interface Props {
  offer: Offer;
  job: JobSummary;
  today: Day;
}

/** Draws nothing for an offer at the posted rates, on posted days. */
export function OfferDifferences({ offer, job, today }: Props): ReactNode {
  const isLower = ratesBelowPosted(job, offer).length > 0;
  return (
    <>
      <Notice
        tone={isLower ? 'warning' : 'accent'}
        icon={isLower ? 'arrow-down' : 'arrow-up'}
        message={formatRateDifference(offer, job)}
      />
      <Notice tone="warning" icon="calendar" message={formatUnpostedDays(job, offer, today)} />
    </>
  );
}
