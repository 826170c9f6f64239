import type { ReactNode } from 'react';
import { formatMoney } from '@/helpers/format/money';
import { invoiceChanges } from '@/helpers/wording/recordChanges';
import { useWriteOff } from '@/hooks/billing';
import { useSeen } from '@/hooks/seen';
import type { SheetControl } from '@/hooks/sheet';
import { writeOffRequest, type Invoice } from '@/types/invoices';
import { ReasonSheet } from '../reasons/ReasonSheet';

export function WriteOffSheet({
  invoice,
  sheet,
}: {
  invoice: Invoice;
  sheet: SheetControl;
}): ReactNode {
  const writeOff = useWriteOff();
  const seen = useSeen(invoice, invoiceChanges, sheet.isOpen);
  const { id, balanceCents, feeCents, lineTotalCents } = invoice;
  const pay =
    lineTotalCents > 0
      ? ` Its radiologists are paid their full ${formatMoney(lineTotalCents)}.`
      : '';
  return (
    <ReasonSheet
      sheet={sheet}
      seen={seen}
      title={`Write off ${formatMoney(balanceCents)}?`}
      message={`This settles the invoice, and leaves you ${formatMoney(feeCents - balanceCents)} of its ${formatMoney(feeCents)} fee.${pay}`}
      rule={writeOffRequest.shape.reason}
      hint="The facility reads this."
      confirmLabel="Write off"
      success="Balance written off"
      send={(reason) => writeOff({ params: { id }, body: { reason }, shown: seen.record })}
    />
  );
}
