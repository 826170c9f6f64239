import type { ReactNode } from 'react';
import { Bound, SubmitButton } from '@/components/primitives/Bound';
import { DateField } from '@/components/primitives/DateField';
import { useFeedback } from '@/components/primitives/Feedback';
import { IfUnchanged } from '@/components/primitives/IfUnchanged';
import { Sheet } from '@/components/primitives/Sheet';
import { SumRow } from '@/components/primitives/SumRow';
import { TextField } from '@/components/primitives/TextField';
import { formatMoney } from '@/helpers/format/money';
import { paymentFieldNames, readPaymentForm, type PaymentForm } from '@/helpers/rules/paymentForm';
import { describeDifference } from '@/helpers/wording/ledger';
import { invoiceChanges } from '@/helpers/wording/recordChanges';
import { useToday } from '@/hooks/account';
import { useRecordPayment } from '@/hooks/billing';
import { readingResolver, showFailure } from '@/hooks/forms';
import { useSeen } from '@/hooks/seen';
import type { SheetControl } from '@/hooks/sheet';
import { useSheetForm } from '@/hooks/sheetForm';
import type { Invoice } from '@/types/invoices';
import type { Payment } from '@/types/ledger';

const resolver = readingResolver<PaymentForm, Payment>(readPaymentForm, paymentFieldNames);

/** The amount starts empty: copying it from the statement is what catches a short payment. */
export function PaymentSheet({
  invoice,
  sheet,
}: {
  invoice: Invoice;
  sheet: SheetControl;
}): ReactNode {
  const recordPayment = useRecordPayment();
  const { confirm, toast } = useFeedback();
  const today = useToday();
  const seen = useSeen(invoice, invoiceChanges, sheet.isOpen);
  const form = useSheetForm(sheet, {
    resolver,
    defaultValues: { amount: '', receivedOn: today, reference: '' },
  });
  const submit = form.handleSubmit(async (payment) => {
    const { balanceCents, lineTotalCents } = seen.record;
    const differs = payment.amountCents !== balanceCents;
    const question = {
      title: `Did ${formatMoney(payment.amountCents)} arrive?`,
      message: describeDifference(balanceCents, payment.amountCents),
      confirmLabel: 'Yes, record it',
    };
    if (differs && !(await confirm(question))) return;
    const body = { ...payment, confirmDifferentAmount: differs };
    const { error } = await recordPayment({ params: { id: invoice.id }, body, shown: seen.record });
    if (error) return showFailure(form, error, paymentFieldNames);
    const paysOut = lineTotalCents > 0 && balanceCents > 0 && payment.amountCents >= balanceCents;
    toast(paysOut ? 'Payment recorded, payouts scheduled' : 'Payment recorded');
    sheet.finish();
  });

  if (!sheet.isOpen) return null;
  return (
    <Sheet
      title={`Payment of ${invoice.number}`}
      onClose={sheet.close}
      footer={
        <IfUnchanged seen={seen} onContinue={() => form.clearErrors('root')}>
          <SubmitButton control={form.control} label="Record payment" onPress={submit} />
        </IfUnchanged>
      }
    >
      <SumRow label={`Due from ${invoice.facilityName}`} cents={invoice.balanceCents} />
      <Bound control={form.control} name="amount">
        {(field) => (
          <TextField
            {...field}
            label="Amount received"
            hint="As on your bank statement."
            inputMode="decimal"
            isProminent
          />
        )}
      </Bound>
      <Bound control={form.control} name="receivedOn">
        {(field) => <DateField {...field} label="Received on" today={today} maxDay={today} />}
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
