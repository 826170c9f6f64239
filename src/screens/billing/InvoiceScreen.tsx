import type { ReactNode } from 'react';
import { InvoiceCard } from '@/components/billing/InvoiceCard';
import { InvoiceLineCard } from '@/components/billing/InvoiceLineCard';
import { Button } from '@/components/primitives/Button';
import { Card, Divider } from '@/components/primitives/Card';
import { Fact } from '@/components/primitives/Fact';
import { ListRow } from '@/components/primitives/ListRow';
import { Notice } from '@/components/primitives/Notice';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { Section } from '@/components/primitives/Section';
import { Row } from '@/components/primitives/Stack';
import { SumRow } from '@/components/primitives/SumRow';
import { Text } from '@/components/primitives/Text';
import { formatDay } from '@/helpers/format/dates';
import { formatHowToPay } from '@/helpers/format/invoices';
import { formatMoney } from '@/helpers/format/money';
import { canReissue, canWriteOff, isCancelled } from '@/helpers/rules/ledger';
import { useAccount, useToday } from '@/hooks/account';
import { useInvoice } from '@/hooks/billing';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { useSheet } from '@/hooks/sheet';
import type { Invoice, InvoiceDetail, InvoiceLine, InvoiceMailing } from '@/types/invoices';
import { PdfRow } from '../files/PdfRow';
import { InvoiceLedger } from './InvoiceLedger';
import { PaymentSheet } from './PaymentSheet';
import { PlacementDecisions } from './PlacementDecisions';
import { WriteOffSheet } from './WriteOffSheet';

function remarkOn(invoice: Invoice, isOperator: boolean): string | null {
  if (invoice.isUnderReview) {
    return isOperator
      ? 'The agreement was cancelled after the offer was accepted. Find out whether the hire took place, then decide.'
      : 'The agreement was cancelled. We will void or credit this invoice if no hire took place.';
  }
  if (invoice.voidReason)
    return `Nothing is due on this invoice. It was voided: ${invoice.voidReason}`;
  return isCancelled(invoice) ? 'Nothing is due on this invoice.' : null;
}

const contactLabels: Record<InvoiceMailing, string> = {
  sent: 'Billing contact',
  unsent: 'Billing contact. Not mailed yet',
  bounced: 'Billing contact. The mail bounced',
};

function Bounce({
  billingEmail,
  isOperator,
}: {
  billingEmail: string;
  isOperator: boolean;
}): ReactNode {
  const go = useGo();
  const who = isOperator ? 'the facility changes its' : 'you change your';
  return (
    <Notice
      tone="warning"
      message={`Mail to ${billingEmail} bounced. This invoice is sent again once ${who} billing contact.`}
    >
      {!isOperator && (
        <Button kind="secondary" label="Change billing contact" onPress={() => go.to('Profile')} />
      )}
    </Notice>
  );
}

function Cancellation({
  byName,
  on,
  reason,
  isHiredAgain,
}: NonNullable<InvoiceDetail['cancellation']>): ReactNode {
  return (
    <Card testID="cancellation">
      <Fact
        icon="x-circle"
        text={`Cancelled by ${byName} on ${formatDay(on, useToday())}`}
        detail={reason ?? 'No reason was given.'}
      />
      {isHiredAgain && (
        <Fact
          icon="repeat"
          text="The same radiologist has since accepted another offer"
          detail="That placement has its own invoice, so keeping this one would bill the hire twice."
        />
      )}
    </Card>
  );
}

function LineLinks({
  line: { id: line, agreementId: id, workMonth },
}: {
  line: InvoiceLine;
}): ReactNode {
  const go = useGo();
  return (
    <>
      {workMonth ? (
        <ListRow
          icon="clock"
          title="Timesheet entries"
          onPress={() => go.to('Timesheet', { id, month: workMonth, line })}
        />
      ) : (
        <ListRow
          icon="shield"
          title="Replacement guarantee"
          onPress={() => go.to('Guarantee', { id })}
        />
      )}
      <ListRow icon="edit-3" title="Agreement" onPress={() => go.to('Agreement', { id })} />
    </>
  );
}

function Settlement({
  invoice,
  isPayer,
  refresh,
}: {
  invoice: InvoiceDetail;
  isPayer: boolean;
  refresh: () => Promise<unknown>;
}): ReactNode {
  const today = useToday();
  const { pdfRef, issuerName, poNumber, remindedOn } = invoice;
  return (
    <>
      {invoice.kind === 'monthly' && (
        <Card gap="sm">
          <SumRow label="Work value" cents={invoice.lineTotalCents} />
          <SumRow label="Platform fee" cents={invoice.feeCents} />
          <Divider />
          <SumRow label="Total" cents={invoice.totalCents} kind="total" />
        </Card>
      )}
      {isPayer && invoice.status === 'open' && (
        <Card gap="xs" isTinted>
          <Text weight={600}>How to pay</Text>
          <Text selectable>{formatHowToPay(invoice)}</Text>
        </Card>
      )}
      <Card>
        <Fact
          icon="calendar"
          text={`Issued ${formatDay(invoice.issuedOn, today)}`}
          detail={invoice.totalCents > 0 ? `Due ${formatDay(invoice.dueOn, today)}` : null}
        />
        {issuerName && (
          <Fact icon="send" text={`From ${issuerName}`} detail={invoice.issuerAddress} />
        )}
        <Fact icon="home" text={`To ${invoice.facilityName}`} detail={invoice.facilityAddress} />
        {poNumber && <Fact icon="hash" text={poNumber} detail="PO number" />}
        <Fact icon="mail" text={invoice.billingEmail} detail={contactLabels[invoice.mailing]} />
        {remindedOn && <Fact icon="bell" text={`Last reminded ${formatDay(remindedOn, today)}`} />}
        <PdfRow title="Invoice PDF" pdfRef={pdfRef} refresh={refresh} />
      </Card>
    </>
  );
}

function OtherIssues({ invoice: { replaces, replacedBy } }: { invoice: Invoice }): ReactNode {
  const go = useGo();
  if (!replaces && !replacedBy) return null;
  return (
    <Card>
      {replacedBy && (
        <ListRow
          icon="repeat"
          title={`Reissued as ${replacedBy.number}`}
          detail="Payments go on the new invoice."
          onPress={() => go.to('Invoice', { id: replacedBy.id })}
        />
      )}
      {replaces && (
        <ListRow
          icon="repeat"
          title={`Replaces ${replaces.number}`}
          onPress={() => go.to('Invoice', { id: replaces.id })}
        />
      )}
    </Card>
  );
}

export default function InvoiceScreen({ route }: ScreenProps<'Invoice'>): ReactNode {
  const go = useGo();
  const today = useToday();
  const isOperator = !useAccount().facility;
  const remote = useInvoice({ params: { id: route.params.id } });
  const recording = useSheet<string>();
  const writingOff = useSheet<string>();
  const invoice = remote.data;
  if (!invoice) return <PendingScreen title="Invoice" onBack={go.back} remote={remote} />;
  const { id, isUnderReview } = invoice;
  const isOpen = invoice.status === 'open';
  return (
    <Screen
      title={`Invoice ${invoice.number}`}
      onBack={go.back}
      onRefresh={remote.refresh}
      aside={<Settlement invoice={invoice} isPayer={!isOperator} refresh={remote.refresh} />}
      footer={
        isOperator &&
        (isOpen || isUnderReview) && (
          <>
            {isUnderReview && <PlacementDecisions invoice={invoice} />}
            {isOpen && (
              <Button
                kind={isUnderReview ? 'secondary' : 'primary'}
                label="Record a payment"
                onPress={() => recording.open(id)}
                needsConnection
              />
            )}
          </>
        )
      }
    >
      <InvoiceCard invoice={invoice} today={today} namesFacility />
      <Notice
        tone={invoice.isUnderReview ? 'warning' : 'accent'}
        message={remarkOn(invoice, isOperator)}
      />
      {invoice.status === 'open' && invoice.mailing === 'bounced' && (
        <Bounce billingEmail={invoice.billingEmail} isOperator={isOperator} />
      )}
      {invoice.cancellation && <Cancellation {...invoice.cancellation} />}
      <OtherIssues invoice={invoice} />
      <InvoiceLedger invoice={invoice} isOperator={isOperator} />
      {isOperator && !invoice.replacedBy && (
        <Row wraps>
          {canWriteOff(invoice) && (
            <Button
              kind="secondary"
              label={`Write off ${formatMoney(invoice.balanceCents)}`}
              onPress={() => writingOff.open(id)}
              needsConnection
            />
          )}
          {canReissue(invoice) && (
            <Button
              kind="secondary"
              label="Void and reissue"
              onPress={() => go.to('ReissueInvoice', { id })}
            />
          )}
          {!isOpen && (
            <Button
              kind="secondary"
              label="Record an extra payment"
              onPress={() => recording.open(id)}
              needsConnection
            />
          )}
        </Row>
      )}
      <Section title="What it bills">
        {invoice.lines.map((line) => (
          <InvoiceLineCard key={line.id} line={line} periodMonth={invoice.periodMonth}>
            {!isOperator && !invoice.voidReason && <LineLinks line={line} />}
          </InvoiceLineCard>
        ))}
      </Section>
      {recording.subject === id && <PaymentSheet invoice={invoice} sheet={recording} />}
      {writingOff.subject === id && <WriteOffSheet invoice={invoice} sheet={writingOff} />}
    </Screen>
  );
}
