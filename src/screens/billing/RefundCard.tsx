import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { AmountHeading, type Standing } from '@/components/billing/AmountHeading';
import { Bound, SubmitButton } from '@/components/primitives/Bound';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { DateField } from '@/components/primitives/DateField';
import { FactLine } from '@/components/primitives/Fact';
import { useFeedback } from '@/components/primitives/Feedback';
import { IfUnchanged } from '@/components/primitives/IfUnchanged';
import { Notice } from '@/components/primitives/Notice';
import { Sheet } from '@/components/primitives/Sheet';
import { Row, Stack } from '@/components/primitives/Stack';
import { SumRow } from '@/components/primitives/SumRow';
import { Text } from '@/components/primitives/Text';
import { TextField } from '@/components/primitives/TextField';
import { formatDay } from '@/helpers/format/dates';
import { joinFacts } from '@/helpers/wording/job';
import { refundCauses } from '@/helpers/wording/ledger';
import { refundChanges } from '@/helpers/wording/recordChanges';
import { useToday } from '@/hooks/account';
import { useMarkRefundSent, useUnmarkRefundSent } from '@/hooks/billing';
import { showFailure } from '@/hooks/forms';
import { useGo } from '@/hooks/navigation';
import { useSeen } from '@/hooks/seen';
import { useSheet, type SheetControl } from '@/hooks/sheet';
import { useSheetForm } from '@/hooks/sheetForm';
import { refundSending, type RefundCase } from '@/types/ledger';

const resolver = zodResolver(refundSending.required());

function SentSheet({ refund, sheet }: { refund: RefundCase; sheet: SheetControl }): ReactNode {
  const today = useToday();
  const { toast } = useFeedback();
  const markSent = useMarkRefundSent();
  const seen = useSeen(refund, refundChanges, sheet.isOpen);
  const form = useSheetForm(sheet, { resolver, defaultValues: { sentOn: today, reference: '' } });
  const submit = form.handleSubmit(async (body) => {
    const { error } = await markSent({ params: { id: refund.id }, body, shown: seen.record });
    if (error) return showFailure(form, error);
    toast('Refund marked as sent');
    sheet.finish();
  });

  if (!sheet.isOpen) return null;
  return (
    <Sheet
      title={`Refund for ${refund.invoiceNumber}`}
      onClose={sheet.close}
      footer={
        <IfUnchanged seen={seen} onContinue={() => form.clearErrors('root')}>
          <SubmitButton control={form.control} label="It was sent" onPress={submit} />
        </IfUnchanged>
      }
    >
      <SumRow label={`To ${refund.facilityName}`} cents={refund.amountCents} />
      <Text color="muted">This moves no money. Send it from your bank first.</Text>
      <Bound control={form.control} name="sentOn">
        {(field) => <DateField {...field} label="Sent on" today={today} maxDay={today} />}
      </Bound>
      <Bound control={form.control} name="reference">
        {(field) => (
          <TextField
            {...field}
            label="Reference"
            hint="The transfer's reference or the check number."
            autoCorrect={false}
            onSubmitEditing={() => void submit()}
          />
        )}
      </Bound>
    </Sheet>
  );
}

function standingOf({ sentOn, mayHaveBeenSent }: RefundCase): Standing {
  if (sentOn) return { label: 'Sent', tone: 'accent', icon: 'check' };
  return { label: mayHaveBeenSent ? 'Perhaps sent already' : 'To send', tone: 'warning' };
}

export function RefundCard({ refund }: { refund: RefundCase }): ReactNode {
  const go = useGo();
  const today = useToday();
  const { confirm, report } = useFeedback();
  const unmarkSent = useUnmarkRefundSent();
  const marking = useSheet<true>();
  const { id, invoiceNumber, sentOn } = refund;

  async function undo(): Promise<void> {
    const isSure = await confirm({
      title: 'Was this refund not sent?',
      message: 'It goes back among those to send.',
      confirmLabel: 'It was not sent',
    });
    if (isSure)
      report(await unmarkSent({ params: { id }, shown: refund }), 'The refund is waiting again');
  }

  return (
    <Card gap="sm" testID="refund">
      <AmountHeading cents={refund.amountCents} standing={standingOf(refund)} />
      <Stack gap="xs">
        <Text weight={600}>{refund.facilityName}</Text>
        <FactLine icon="corner-up-left" text={refundCauses[refund.cause]} />
        <FactLine icon="mail" text={refund.billingEmail} />
        {sentOn && (
          <FactLine icon="calendar" text={joinFacts(formatDay(sentOn, today), refund.reference)} />
        )}
      </Stack>
      <Notice
        tone="warning"
        message={
          refund.mayHaveBeenSent &&
          !sentOn &&
          "This may have been sent with no record here. Check your bank's records before you send it."
        }
      />
      <Row spreads wraps>
        <Button
          kind="link"
          label={invoiceNumber}
          onPress={() => go.to('Invoice', { id: refund.invoiceId })}
        />
        <Button
          kind="secondary"
          label={sentOn ? 'Undo' : 'Mark as sent'}
          onPress={sentOn ? undo : () => marking.open(true)}
          needsConnection
        />
      </Row>
      {marking.subject && <SentSheet refund={refund} sheet={marking} />}
    </Card>
  );
}
