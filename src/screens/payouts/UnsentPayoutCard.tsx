import type { ReactNode } from 'react';
import { AmountHeading, type Standing } from '@/components/billing/AmountHeading';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { FactLine } from '@/components/primitives/Fact';
import { Row } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { formatMonth } from '@/helpers/format/dates';
import { formatReturnReason } from '@/helpers/format/returnReasons';
import { joinFacts } from '@/helpers/wording/job';
import { useGo } from '@/hooks/navigation';
import type { Hold, UnsentPayout } from '@/types/bank';

const holdReasons: Record<Hold, string> = {
  returned: 'Another payout to this account came back.',
  noBankDetails: 'The radiologist has given no bank details.',
  tooLarge: 'This is more than one direct deposit can carry.',
};

function standingOf({ status, hold }: UnsentPayout): Standing {
  if (status === 'failed') return { label: 'Failed', tone: 'danger' };
  return hold ? { label: 'Held', tone: 'warning' } : { label: 'Scheduled', tone: 'accent' };
}

interface Props {
  payout: UnsentPayout;
  onEnterDetails: () => void;
}

export function UnsentPayoutCard({ payout, onEnterDetails }: Props): ReactNode {
  const go = useGo();
  const { hold, returnCode, contactEmail } = payout;
  return (
    <Card gap="xs" testID="payout">
      <AmountHeading cents={payout.amountCents} standing={standingOf(payout)} />
      <Text weight={600}>{joinFacts(payout.radiologistName, formatMonth(payout.periodMonth))}</Text>
      {hold && (
        <FactLine
          icon="alert-circle"
          text={returnCode ? formatReturnReason(returnCode) : holdReasons[hold]}
        />
      )}
      {hold && hold !== 'tooLarge' && (
        <FactLine
          icon="mail"
          text={
            contactEmail
              ? `They deleted their account. Write to ${contactEmail} for bank details.`
              : 'They have been asked for bank details, which release it.'
          }
        />
      )}
      <Row gap="xl" wraps>
        <Button
          kind="link"
          label="See invoice"
          onPress={() => go.to('Invoice', { id: payout.invoiceId })}
        />
        {contactEmail && <Button kind="link" label="Enter bank details" onPress={onEnterDetails} />}
      </Row>
    </Card>
  );
}
