import type { ReactNode } from 'react';
import { Rate } from '@/components/jobs/Rate';
import { Badge } from '@/components/primitives/Badge';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { FactLine } from '@/components/primitives/Fact';
import { Row } from '@/components/primitives/Stack';
import { SumRow } from '@/components/primitives/SumRow';
import { Text } from '@/components/primitives/Text';
import { formatShortDay } from '@/helpers/format/dates';
import { typeLabels } from '@/helpers/format/labels';
import { formatPlace, joinFacts } from '@/helpers/wording/job';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import type { FoundAgreement, FoundFacility, FoundPerson } from '@/types/lookUp';

const roleLabels = { radiologist: 'Radiologist', facility: 'Facility team', operator: 'Operator' };
const statusLabels = {
  awaitingSignatures: 'Unsigned',
  signed: 'Signed',
  cancelled: 'Cancelled',
  ended: 'Ended',
};

function Records(of: { name: string; facilityId?: string; radiologistId?: string }): ReactNode {
  const go = useGo();
  return (
    <Row wraps gap="lg">
      <Button
        kind="link"
        label="Agreements"
        spokenLabel={`Agreements: ${of.name}`}
        onPress={() => go.to('AgreementsOf', { ...of })}
      />
      <Button
        kind="link"
        label="Invoices"
        spokenLabel={`Invoices: ${of.name}`}
        onPress={() => go.to('InvoicesOf', { ...of })}
      />
    </Row>
  );
}

export function PersonCard({ id, email, role, facility, radiologist }: FoundPerson): ReactNode {
  return (
    <Card gap="xs" fills testID="person">
      <Row spreads wraps>
        <Text variant="heading">{radiologist?.fullName ?? email}</Text>
        <Badge label={role ? roleLabels[role] : 'No role yet'} />
      </Row>
      {facility && (
        <>
          <FactLine icon="home" text={facility.name} />
          <Records name={facility.name} facilityId={facility.id} />
        </>
      )}
      {radiologist && (
        <>
          <FactLine icon="mail" text={email} />
          <FactLine icon="hash" text={`NPI ${radiologist.npi}`} />
          {radiologist.needsBankDetails && (
            <FactLine icon="alert-circle" text="No working bank details" />
          )}
          <SumRow label="Pay to come" cents={radiologist.comingCents} />
          <SumRow label="Pay sent" cents={radiologist.sentCents} />
          <Records name={radiologist.fullName} radiologistId={id} />
        </>
      )}
    </Card>
  );
}

export function FacilityCard(facility: FoundFacility): ReactNode {
  return (
    <Card gap="xs" fills testID="facility">
      <Row spreads wraps>
        <Text variant="heading">{facility.name}</Text>
        {facility.isSuspended && <Badge tone="danger" label="Suspended" />}
        {facility.isClosed && <Badge label="Closed" />}
      </Row>
      <FactLine icon="map-pin" text={formatPlace(facility)} />
      {!!facility.billingEmail && <FactLine icon="mail" text={facility.billingEmail} />}
      <SumRow label="Still due" cents={facility.balanceCents} />
      <SumRow label="Past due" cents={facility.overdueCents} />
      <Records name={facility.name} facilityId={facility.id} />
    </Card>
  );
}

export function AgreementCard(agreement: FoundAgreement): ReactNode {
  const go = useGo();
  const today = useToday();
  const { id, title, startOn, endOn, closedOn, radiologistName } = agreement;
  const status = statusLabels[agreement.status];
  const dates = `From ${formatShortDay(startOn, today)}${endOn ? ` to ${formatShortDay(endOn, today)}` : ''}`;
  const name = joinFacts(title, radiologistName);
  return (
    <Card gap="xs" fills testID="agreement">
      <Rate pay={agreement} today={today} badge={<Badge label={status} />} />
      <Text variant="heading">{title}</Text>
      <FactLine icon="user" text={radiologistName} />
      <FactLine icon="home" text={joinFacts(agreement.facilityName, agreement.siteName)} />
      <FactLine icon="calendar" text={joinFacts(typeLabels[agreement.type], dates)} />
      {closedOn && (
        <FactLine
          icon="x-circle"
          text={joinFacts(`${status} ${formatShortDay(closedOn, today)}`, agreement.closeReason)}
        />
      )}
      <Row>
        <Button
          kind="link"
          label="Invoices"
          spokenLabel={`Invoices: ${name}`}
          onPress={() => go.to('InvoicesOf', { name, agreementId: id })}
        />
      </Row>
    </Card>
  );
}
