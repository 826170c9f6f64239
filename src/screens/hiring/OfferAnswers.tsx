import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { Row } from '@/components/primitives/Stack';
import { formatCount } from '@/helpers/format/money';
import { formatPaymentOrder } from '@/helpers/format/offer';
import { hiringChanges } from '@/helpers/wording/jobChanges';
import { formatPay } from '@/helpers/wording/pay';
import { useAcceptOffer, useDeclineOffer } from '@/hooks/hiring';
import { useGo } from '@/hooks/navigation';
import { useSeen } from '@/hooks/seen';
import { useSheet } from '@/hooks/sheet';
import type { ApplicationDetail } from '@/types/applications';
import { offerRoutes, type Offer } from '@/types/offers';
import { ReasonSheet } from '../reasons/ReasonSheet';

interface Props {
  application: ApplicationDetail;
  offer: Offer;
}

function DeclineButton({ application, offer }: Props): ReactNode {
  const declineOffer = useDeclineOffer();
  const sheet = useSheet<true>();
  const seen = useSeen({ ...application, offer }, hiringChanges, sheet.isOpen);
  const shown = seen.record;
  return (
    <>
      <Button kind="secondary" label="Decline" onPress={() => sheet.open(true)} needsConnection />
      {sheet.subject && (
        <ReasonSheet
          sheet={sheet}
          seen={seen}
          title="Decline this offer?"
          message={`You are offered ${formatPay({ ...shown.job, ...shown.offer })}.`}
          rule={offerRoutes.decline.body.shape.reason.unwrap()}
          hint="The facility sees it, and can send you another offer."
          confirmLabel="Decline offer"
          success="You declined the offer"
          send={(reason) =>
            declineOffer({ params: { id: shown.offer.id }, body: { reason }, shown })
          }
        />
      )}
    </>
  );
}

export function OfferAnswers({ application, offer }: Props): ReactNode {
  const go = useGo();
  const { confirm, report } = useFeedback();
  const acceptOffer = useAcceptOffer();
  const { overlaps, radiologist } = application;

  async function accept(): Promise<void> {
    const message = [
      `You will be paid ${formatPay({ ...application.job, ...offer })}. Next, you both sign the agreement.`,
      overlaps.length > 0 &&
        `It overlaps ${formatCount(overlaps.length, 'job')} that you already accepted.`,
      formatPaymentOrder(offer),
    ]
      .filter(Boolean)
      .join('\n\n');
    if (!(await confirm({ title: 'Accept this offer?', message, confirmLabel: 'Accept' }))) return;
    const outcome = await acceptOffer({ params: { id: offer.id }, shown: application });
    report(outcome, 'You accepted the offer');
    if (outcome.data) go.to('Agreement', { id: outcome.data.id });
  }

  return (
    <Row>
      <DeclineButton application={application} offer={offer} />
      {radiologist.packetStatus === 'verified' ? (
        <Button grows label="Accept offer" onPress={accept} needsConnection />
      ) : (
        <Button grows label="Finish verification" onPress={() => go.to('Verification')} />
      )}
    </Row>
  );
}
