import type { ReactNode } from 'react';
import { offerStatusLabels } from '@/helpers/format/offer';
import { formatFeeLine } from '@/helpers/wording/feeLine';
import { formatPay, formatRateDifference } from '@/helpers/wording/pay';
import type { ApplicationDetail } from '@/types/applications';
import type { Day } from '@/types/fields';
import type { Side } from '@/types/vocabulary';
import { Badge } from '../primitives/Badge';
import { Card } from '../primitives/Card';
import { Section } from '../primitives/Section';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { OfferTerms } from './OfferTerms';

interface Props {
  application: ApplicationDetail;
  /** The offer that the screen already shows in full. */
  exceptId: string | undefined;
  reader: Side;
  today: Day;
}

export function OfferHistory({ application, exceptId, reader, today }: Props): ReactNode {
  const { offers, job, hires } = application;
  if (offers.every((offer) => offer.id === exceptId)) return null;
  return (
    <Section title="Earlier offers">
      {offers.map((offer, index) => {
        if (offer.id === exceptId) return null;
        const outcome = offers[index - 1]?.isRevision
          ? 'Revised'
          : offer.status === 'accepted' && !hires.some(({ offerId }) => offerId === offer.id)
            ? 'Accepted, then cancelled'
            : offerStatusLabels[offer.status];
        const notes = [
          formatRateDifference(offer, job),
          reader === 'facility' && formatFeeLine(offer.feeCents, offer.rateUnit),
        ].filter(Boolean);
        return (
          <Card key={offer.id} testID="earlier offer">
            <Stack gap="none">
              <Row spreads wraps>
                <Text variant="heading">{formatPay({ ...job, ...offer }, today)}</Text>
                <Badge label={outcome} />
              </Row>
              {notes.length > 0 && (
                <Text variant="small" color="muted">
                  {notes.join(' ')}
                </Text>
              )}
            </Stack>
            <OfferTerms offer={offer} today={today} />
          </Card>
        );
      })}
    </Section>
  );
}
