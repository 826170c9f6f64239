import type { ReactNode } from 'react';
import { formatMoment } from '@/helpers/format/dates';
import { formatExpiry } from '@/helpers/format/offer';
import { formatSchedule } from '@/helpers/format/schedule';
import { estimateOf } from '@/helpers/rules/estimate';
import { formatQuantity, joinFacts } from '@/helpers/wording/job';
import { formatUnbilled } from '@/helpers/wording/pay';
import type { SentOffer } from '@/types/applications';
import type { Day } from '@/types/fields';
import { Fact } from '../primitives/Fact';

/** An offer's facts other than its rate, as they were sent. Put them in a card. */
export function OfferTerms({ offer, today }: { offer: SentOffer; today: Day }): ReactNode {
  const { rateUnit, terms, status, declineReason, senderEmail } = offer;
  const estimate = estimateOf(offer);
  const sent = joinFacts(`Sent ${formatMoment(offer.sentAt)}`, senderEmail);
  return (
    <>
      <Fact
        icon="calendar"
        text={formatSchedule(offer, today)}
        detail={estimate && `${formatQuantity(estimate, rateUnit)} expected`}
      />
      <Fact
        icon="file-text"
        text={terms || 'No further terms.'}
        detail={rateUnit === 'salary' ? null : `${formatUnbilled(offer)} here.`}
      />
      {declineReason && (
        <Fact icon="message-square" text={declineReason} detail="Why it was declined" />
      )}
      {status === 'sent' ? (
        <Fact icon="clock" text={formatExpiry(offer)} detail={sent} />
      ) : (
        <Fact icon="send" text={sent} />
      )}
    </>
  );
}
