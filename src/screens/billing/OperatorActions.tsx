import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { Row } from '@/components/primitives/Stack';
import { formatMoney } from '@/helpers/format/money';
import { useDecideCancelledPlacement, useTakeBackPayment } from '@/hooks/billing';
import type { Invoice, PlacementDecision } from '@/types/invoices';

export function PaymentAction({
  invoice,
  onRecord,
}: {
  invoice: Invoice;
  onRecord: () => void;
}): ReactNode {
  const { confirm, report } = useFeedback();
  const takeBackPayment = useTakeBackPayment();

  async function takeBack(): Promise<void> {
    const isSure = await confirm({
      title: 'Take this payment back?',
      message:
        'The invoice opens again, and its payouts are dropped until it is paid. The facility and its radiologists are told.',
      confirmLabel: 'Take back',
      isDestructive: true,
    });
    if (isSure)
      report(
        await takeBackPayment({ params: { id: invoice.id }, query: {}, shown: invoice }),
        'Payment taken back',
      );
  }

  return invoice.status === 'open' ? (
    <Button
      kind={invoice.isUnderReview ? 'secondary' : 'primary'}
      label="Record a payment"
      onPress={onRecord}
      needsConnection
    />
  ) : (
    <Button kind="danger" label="Take payment back" onPress={takeBack} needsConnection />
  );
}

export function PlacementDecisions({ invoice }: { invoice: Invoice }): ReactNode {
  const { confirm, report } = useFeedback();
  const decide = useDecideCancelledPlacement();
  const total = formatMoney(invoice.totalCents);
  const choices: Record<PlacementDecision, { label: string; message: string; done: string }> = {
    void: {
      label: 'Void invoice',
      message: `${invoice.facilityName} will no longer owe ${total}.`,
      done: 'Invoice voided',
    },
    credit: {
      label: 'Credit and refund',
      message: `A refund of ${total} is recorded. Send it to ${invoice.facilityName} from your bank.`,
      done: 'Invoice credited',
    },
    keep: {
      label: 'Keep invoice',
      message: `The hire took place, so the fee of ${total} stands.`,
      done: 'Invoice kept',
    },
  };

  async function choose(decision: PlacementDecision): Promise<void> {
    const { label, message, done } = choices[decision];
    if (await confirm({ title: `${label}?`, message, confirmLabel: 'Confirm' }))
      report(
        await decide({ params: { id: invoice.id }, body: { decision }, shown: invoice }),
        done,
      );
  }

  const forgiving = invoice.status === 'paid' ? 'credit' : 'void';
  return (
    <Row>
      <Button
        kind="secondary"
        label={choices.keep.label}
        onPress={() => choose('keep')}
        needsConnection
      />
      <Button
        grows
        label={choices[forgiving].label}
        onPress={() => choose(forgiving)}
        needsConnection
      />
    </Row>
  );
}
