import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Card, Divider } from '@/components/primitives/Card';
import { useFeedback } from '@/components/primitives/Feedback';
import { Section } from '@/components/primitives/Section';
import { Row, Stack } from '@/components/primitives/Stack';
import { SumRow } from '@/components/primitives/SumRow';
import { Text } from '@/components/primitives/Text';
import { formatDay } from '@/helpers/format/dates';
import { formatMoney } from '@/helpers/format/money';
import { joinFacts } from '@/helpers/wording/job';
import { useToday } from '@/hooks/account';
import { useTakeBackPayment, useTakeBackWriteOff } from '@/hooks/billing';
import { useGo } from '@/hooks/navigation';
import type { Day } from '@/types/fields';
import type { InvoiceDetail } from '@/types/invoices';
import type { Refund } from '@/types/ledger';
import type { Outcome } from '@/types/remote';

function refundStanding({ sentOn, reference, mayHaveBeenSent }: Refund, today: Day): string {
  if (sentOn) return joinFacts(`Sent ${formatDay(sentOn, today)}`, reference);
  return mayHaveBeenSent ? 'Perhaps sent already' : 'Not sent yet';
}

function Entry({
  label,
  cents,
  detail,
  children,
}: {
  label: string;
  cents: number;
  detail: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Stack gap="none">
      <SumRow label={label} cents={cents} />
      <Row spreads wraps>
        <Text variant="small" color="muted">
          {detail}
        </Text>
        {children}
      </Row>
    </Stack>
  );
}

/** Each sum that moved on an invoice, and what is left to pay. */
export function InvoiceLedger({
  invoice,
  isOperator,
}: {
  invoice: InvoiceDetail;
  isOperator: boolean;
}): ReactNode {
  const go = useGo();
  const today = useToday();
  const { confirm, report } = useFeedback();
  const takeBackPayment = useTakeBackPayment();
  const takeBackWriteOff = useTakeBackWriteOff();
  const { payments, writeOff, refunds } = invoice;
  if (payments.length === 0 && !writeOff) return null;
  const asShown = { params: { id: invoice.id }, shown: invoice };

  function takeBack(what: string, send: () => Promise<Outcome<unknown>>): ReactNode {
    const question = {
      title: `Take back the ${what}?`,
      message:
        'Any write-off, refund or payout that rested on it is cancelled. The facility is told, and so is each radiologist whose pay waits again.',
      confirmLabel: 'Take back',
      isDestructive: true,
    };
    return (
      <Button
        kind="link"
        label="Take back"
        spokenLabel={`Take back the ${what}`}
        onPress={async () => (await confirm(question)) && report(await send(), 'Taken back')}
        needsConnection
      />
    );
  }

  return (
    <Section title="Payments">
      <Card gap="sm" testID="ledger">
        {payments.map(({ id, amountCents, receivedOn, reference }) => (
          <Entry
            key={id}
            label={`Received ${formatDay(receivedOn, today)}`}
            cents={amountCents}
            detail={`Reference ${reference}`}
          >
            {invoice.reversiblePaymentIds.includes(id) &&
              takeBack(`payment of ${formatMoney(amountCents)}`, () =>
                takeBackPayment({ ...asShown, query: { paymentId: id } }),
              )}
          </Entry>
        ))}
        {writeOff && (
          <Entry
            label={`Written off ${formatDay(writeOff.writtenOffOn, today)}`}
            cents={writeOff.amountCents}
            detail={writeOff.reason}
          >
            {invoice.canTakeBackWriteOff && takeBack('write-off', () => takeBackWriteOff(asShown))}
          </Entry>
        )}
        {refunds.map((refund) => (
          <Entry
            key={refund.id}
            label="Refund"
            cents={-refund.amountCents}
            detail={refundStanding(refund, today)}
          >
            {isOperator && !refund.sentOn && (
              <Button kind="link" label="Go to refunds" onPress={() => go.to('Refunds')} />
            )}
          </Entry>
        ))}
        <Divider />
        <SumRow label="Balance" cents={invoice.balanceCents} kind="total" />
      </Card>
    </Section>
  );
}
