import type { ReactNode } from 'react';
import { formatMoment } from '@/helpers/format/dates';
import { formatSchedule } from '@/helpers/format/schedule';
import type { Day } from '@/types/fields';
import type { Offer } from '@/types/offers';
import { Card } from '../primitives/Card';
import { Fact } from '../primitives/Fact';

export function OfferTerms({ offer, today }: { offer: Offer; today: Day }): ReactNode {
  return (
    <Card>
      <Fact icon="calendar" text={formatSchedule(offer, today)} />
      {offer.terms !== '' && <Fact icon="file-text" text={offer.terms} />}
      {offer.status === 'sent' && (
        <Fact icon="clock" text={`Expires ${formatMoment(offer.expiresAt)}`} />
      )}
    </Card>
  );
}
