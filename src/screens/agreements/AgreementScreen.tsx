import type { ReactNode } from 'react';
import { AgreementHeading } from '@/components/agreements/AgreementHeading';
import { Clauses, Signatures } from '@/components/agreements/AgreementText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { Notice } from '@/components/primitives/Notice';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { Section } from '@/components/primitives/Section';
import { useIsWide } from '@/components/theme/useTheme';
import { formatDay } from '@/helpers/format/dates';
import { awaitsSignatureOf, hasTimesheet, wasSigned } from '@/helpers/rules/agreements';
import { useAgreement, useSide } from '@/hooks/agreements';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { useSheet } from '@/hooks/sheet';
import type { Agreement } from '@/types/agreements';
import type { Day } from '@/types/fields';
import { PdfRow } from '../files/PdfRow';
import { CloseAgreement } from './CloseAgreement';
import { LeftPlace } from './LeftPlace';
import { SignSheet } from './SignSheet';

function closingNote(agreement: Agreement, today: Day): string | null {
  const { status, closedBy, closedOn, closeReason } = agreement;
  if (!closedBy || !closedOn) return null;
  const verb = status === 'ended' ? 'ended' : 'cancelled';
  const fact = `${agreement[`${closedBy}Name`]} ${verb} this agreement on ${formatDay(closedOn, today)}.`;
  return closeReason ? `${fact} Reason: ${closeReason}` : fact;
}

function Links({
  agreement,
  refresh,
}: {
  agreement: Agreement;
  refresh: () => Promise<unknown>;
}): ReactNode {
  const go = useGo();
  const side = useSide();
  const { id, pdfRef, type, applicationId } = agreement;
  return (
    <Card>
      {wasSigned(agreement) && <PdfRow title="Signed PDF" pdfRef={pdfRef} refresh={refresh} />}
      {type === 'permanent' && side === 'facility' && (
        <ListRow
          icon="shield"
          title="Replacement guarantee"
          detail="If the radiologist leaves within 90 days"
          onPress={() => go.to('Guarantee', { id })}
        />
      )}
      <ListRow
        icon="message-circle"
        title="Application"
        detail="The offer and your conversation"
        onPress={() => go.to('Application', { id: applicationId })}
      />
    </Card>
  );
}

export default function AgreementScreen({ route }: ScreenProps<'Agreement'>): ReactNode {
  const go = useGo();
  const side = useSide();
  const isWide = useIsWide();
  const signing = useSheet<true>();
  const { id } = route.params;
  const remote = useAgreement({ params: { id } });
  const { data: agreement, refresh } = remote;
  if (!agreement) return <PendingScreen title="Agreement" onBack={go.back} remote={remote} />;
  const signatures = (
    <>
      <Section title="Signatures">
        <Signatures agreement={agreement} />
      </Section>
      <Links agreement={agreement} refresh={refresh} />
    </>
  );
  // On a phone the text comes first until it is signed, and the PDF first from then on.
  const leadsWithSignatures = !isWide && wasSigned(agreement);
  return (
    <Screen
      title="Agreement"
      onBack={go.back}
      onRefresh={refresh}
      aside={
        <>
          {!leadsWithSignatures && signatures}
          <CloseAgreement agreement={agreement} />
          {side === 'facility' &&
            agreement.status === 'ended' &&
            agreement.type !== 'permanent' && <LeftPlace agreement={agreement} />}
        </>
      }
      footer={
        awaitsSignatureOf(agreement, side) ? (
          <Button label="Sign agreement" onPress={() => signing.open(true)} needsConnection />
        ) : (
          hasTimesheet(agreement) && (
            <Button label="Open timesheet" onPress={() => go.to('Timesheet', { id })} />
          )
        )
      }
    >
      <Notice tone="warning" message={closingNote(agreement, agreement.today)} />
      <Card>
        <AgreementHeading agreement={agreement} reader={side} today={agreement.today} />
      </Card>
      {leadsWithSignatures && signatures}
      <Section title="Full text">
        <Clauses clauses={agreement.clauses} />
      </Section>
      {signing.subject && <SignSheet agreement={agreement} sheet={signing} />}
    </Screen>
  );
}
