import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Bound, SubmitButton } from '@/components/primitives/Bound';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { Sheet } from '@/components/primitives/Sheet';
import { Row } from '@/components/primitives/Stack';
import { TextField } from '@/components/primitives/TextField';
import { formatCount, formatRate } from '@/helpers/format/money';
import { formatPaymentOrder } from '@/helpers/format/offer';
import { showFailure } from '@/hooks/forms';
import { useAcceptOffer, useDeclineOffer } from '@/hooks/hiring';
import { useGo } from '@/hooks/navigation';
import type { ApplicationDetail } from '@/types/applications';
import { offerRoutes, type Offer } from '@/types/offers';

interface Props {
  application: ApplicationDetail;
  offer: Offer;
}

function DeclineButton({ offer }: Pick<Props, 'offer'>): ReactNode {
  const { toast } = useFeedback();
  const declineOffer = useDeclineOffer();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({
    defaultValues: { reason: '' },
    resolver: zodResolver(offerRoutes.decline.body),
  });
  const submit = form.handleSubmit(async (body) => {
    const { error } = await declineOffer({ params: { id: offer.id }, body });
    if (error) return showFailure(form, error);
    setIsOpen(false);
    toast('You declined the offer');
  });
  return (
    <>
      <Button kind="secondary" label="Decline" onPress={() => setIsOpen(true)} needsConnection />
      {isOpen && (
        <Sheet
          title="Decline this offer?"
          onClose={() => setIsOpen(false)}
          footer={<SubmitButton control={form.control} label="Decline offer" onPress={submit} />}
        >
          <Bound control={form.control} name="reason">
            {(field) => (
              <TextField
                {...field}
                value={field.value ?? ''}
                label="Reason (optional)"
                hint="The facility sees it, and can send you another offer."
                multiline
              />
            )}
          </Bound>
        </Sheet>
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
      `You will be paid ${formatRate(offer.rateCents, offer.rateUnit)}. Next, you both sign the agreement.`,
      overlaps.length > 0 &&
        `It overlaps ${formatCount(overlaps.length, 'job')} that you already accepted.`,
      formatPaymentOrder(offer),
    ]
      .filter(Boolean)
      .join('\n\n');
    if (!(await confirm({ title: 'Accept this offer?', message, confirmLabel: 'Accept' }))) return;
    const outcome = await acceptOffer({ params: { id: offer.id } });
    report(outcome, 'You accepted the offer');
    if (outcome.data) go.to('Agreement', { id: outcome.data.id });
  }

  return (
    <Row>
      <DeclineButton offer={offer} />
      {radiologist.packetStatus === 'verified' ? (
        <Button grows label="Accept offer" onPress={accept} needsConnection />
      ) : (
        <Button grows label="Finish verification" onPress={() => go.to('Verification')} />
      )}
    </Row>
  );
}
