import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { Row } from '@/components/primitives/Stack';
import { formatMoney } from '@/helpers/format/money';
import { useDecideCancelledPlacement } from '@/hooks/billing';
import type { Invoice, PlacementDecision } from '@/types/invoices';

export function PlacementDecisions({ invoice }: { invoice: Invoice }): ReactNode {
  const { confirm, report } = useFeedback();
  const decide = useDecideCancelledPlacement();
  const total = formatMoney(invoice.totalCents);
  const refundCents = invoice.receivedCents - invoice.refundCents;
  const refund =
    refundCents > 0
      ? ` A refund of ${formatMoney(refundCents)} will wait under Cases for you to send.`
      : '';
  const forgiven = `${invoice.facilityName} will no longer owe ${total}.${refund}`;
  const choices: Record<PlacementDecision, { label: string; message: string; done: string }> = {
    void: {
      label: 'Void invoice',
      message: forgiven,
      done: 'Invoice voided',
    },
    credit: {
      label: 'Credit and refund',
      message: forgiven,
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
