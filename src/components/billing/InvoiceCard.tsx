import type { ReactNode } from 'react';
import { formatDay } from '@/helpers/format/dates';
import { formatInvoiceSubject } from '@/helpers/format/invoices';
import { formatMoney } from '@/helpers/format/money';
import { joinFacts } from '@/helpers/wording/job';
import type { Day } from '@/types/fields';
import type { Invoice } from '@/types/invoices';
import { Card } from '../primitives/Card';
import { FactLine } from '../primitives/Fact';
import { Text } from '../primitives/Text';
import { AmountHeading, type Standing } from './AmountHeading';

export function invoiceStanding(invoice: Invoice, today: Day): Standing {
  if (invoice.isUnderReview) return { label: 'Under review', tone: 'warning' };
  if (invoice.status === 'void') return { label: 'Void' };
  if (invoice.status === 'credited') return { label: 'Credited' };
  if (invoice.totalCents === 0) return { label: 'Nothing to pay', tone: 'accent' };
  if (invoice.writeOff?.amountCents === invoice.totalCents) return { label: 'Written off' };
  if (invoice.status === 'paid') return { label: 'Paid', tone: 'accent', icon: 'check' };
  return invoice.dueOn < today
    ? { label: 'Overdue', tone: 'danger' }
    : { label: invoice.receivedCents > 0 ? 'Partly paid' : 'Open', tone: 'warning' };
}

function latestDate(
  { status, issuedOn, dueOn, paidOn, receivedCents }: Invoice,
  today: Day,
): string {
  if (status === 'open') return `Due ${formatDay(dueOn, today)}`;
  return paidOn && receivedCents > 0
    ? `Paid ${formatDay(paidOn, today)}`
    : `Issued ${formatDay(issuedOn, today)}`;
}

export function peopleOn({ lines }: Invoice): string {
  const names = [...new Set(lines.map((line) => line.radiologistName))];
  return names.length > 2 ? `${names.length} radiologists` : joinFacts(...names);
}

interface Props {
  invoice: Invoice;
  today: Day;
  namesFacility?: boolean;
  onPress?: () => void;
}

export function InvoiceCard({ invoice, today, namesFacility, onPress }: Props): ReactNode {
  return (
    <Card gap="xs" testID="invoice" onPress={onPress}>
      <AmountHeading cents={invoice.totalCents} standing={invoiceStanding(invoice, today)} />
      <Text weight={600}>{formatInvoiceSubject(invoice)}</Text>
      {namesFacility && <FactLine icon="home" text={invoice.facilityName} />}
      <FactLine icon="user" text={peopleOn(invoice)} />
      <FactLine icon="calendar" text={joinFacts(latestDate(invoice, today), invoice.number)} />
      {invoice.status === 'open' && invoice.receivedCents > 0 && (
        <FactLine icon="credit-card" text={`${formatMoney(invoice.balanceCents)} still due`} />
      )}
      {invoice.refundCents > 0 && (
        <FactLine icon="corner-up-left" text={`Refund of ${formatMoney(invoice.refundCents)}`} />
      )}
    </Card>
  );
}
