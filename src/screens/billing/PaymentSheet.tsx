import type { ReactNode } from 'react';
import { Bound, SubmitButton } from '@/components/primitives/Bound';
import { useFeedback } from '@/components/primitives/Feedback';
import { IfUnchanged } from '@/components/primitives/IfUnchanged';
import { Sheet } from '@/components/primitives/Sheet';
import { SumRow } from '@/components/primitives/SumRow';
import { TextField } from '@/components/primitives/TextField';
import { paymentFieldNames, readPaymentForm, type PaymentForm } from '@/helpers/rules/paymentForm';
import { invoiceChanges } from '@/helpers/wording/recordChanges';
import { useRecordPayment } from '@/hooks/billing';
import { readingResolver, showFailure } from '@/hooks/forms';
import { useSeen } from '@/hooks/seen';
import type { SheetControl } from '@/hooks/sheet';
import { useSheetForm } from '@/hooks/sheetForm';
import type { Invoice, Payment } from '@/types/invoices';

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
  const { toast } = useFeedback();
  const seen = useSeen(invoice, invoiceChanges, sheet.isOpen);
  const form = useSheetForm(sheet, { resolver, defaultValues: { amount: '', reference: '' } });
  const submit = form.handleSubmit(async (body) => {
    const { error } = await recordPayment({ params: { id: invoice.id }, body, shown: seen.record });
    if (error) return showFailure(form, error, paymentFieldNames);
    toast(invoice.lineTotalCents > 0 ? 'Payment recorded, payouts scheduled' : 'Payment recorded');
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
      <SumRow label={`Due from ${invoice.facilityName}`} cents={invoice.totalCents} />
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
