import type { ReactNode } from 'react';
import { AmountHeading, type Standing } from '@/components/billing/AmountHeading';
import { ChangedDetails } from '@/components/billing/ChangedDetails';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { FactLine } from '@/components/primitives/Fact';
import { useFeedback } from '@/components/primitives/Feedback';
import { Row } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { formatMonth } from '@/helpers/format/dates';
import { formatMoney } from '@/helpers/format/money';
import { formatReturnReason } from '@/helpers/format/returnReasons';
import { joinFacts } from '@/helpers/wording/job';
import { useMarkSent, useUnmarkSent } from '@/hooks/bank';
import { useGo } from '@/hooks/navigation';
import type { Hold, UnsentPayout } from '@/types/bank';

const holdReasons: Record<Hold, string> = {
  voidFileTaken: 'It was in a void file that the bank took, so it may have been paid.',
  returned: 'Another payout to this account came back.',
  noBankDetails: 'The radiologist has given no bank details.',
  tooLarge: 'This is more than one direct deposit can carry.',
};

function nextStepOf({ isPayeeDeleted, contactEmail }: UnsentPayout): string {
  if (!isPayeeDeleted) return 'They have been asked for bank details, which release it.';
  return contactEmail
    ? `They deleted their account. Write to ${contactEmail} for bank details.`
    : 'They deleted their account, and no address was kept. Ask the facility how to reach them.';
}

function standingOf({ status, hold }: UnsentPayout): Standing {
  if (status === 'sent') return { label: 'Marked as sent', icon: 'check' };
  if (status === 'failed') return { label: 'Failed', tone: 'danger' };
  return hold ? { label: 'Held', tone: 'warning' } : { label: 'Scheduled', tone: 'accent' };
}

function MarkButton({ payout }: { payout: UnsentPayout }): ReactNode {
  const { report } = useFeedback();
  const mark = useMarkSent();
  const unmark = useUnmarkSent();
  const { label, send, success } =
    payout.status === 'sent'
      ? { label: 'Undo', send: unmark, success: 'Mark removed, payout owed again' }
      : { label: 'Mark as sent', send: mark, success: 'Moved to Marked' };
  return (
    <Button
      kind="link"
      label={label}
      spokenLabel={`${label}: ${payout.radiologistName}, ${formatMoney(payout.amountCents)}`}
      onPress={async () => report(await send({ params: { id: payout.id } }), success)}
      needsConnection
    />
  );
}

interface Props {
  payout: UnsentPayout;
  /** A backup was restored lately, so the payout may have gone out in a file that was lost. */
  canBeMarked: boolean;
  onEnterDetails: () => void;
}

export function UnsentPayoutCard({ payout, canBeMarked, onEnterDetails }: Props): ReactNode {
  const go = useGo();
  const { hold, returnCode, isPayeeDeleted, takenFileId } = payout;
  const needsDetails = hold === 'returned' || hold === 'noBankDetails';
  return (
    <Card gap="xs" testID="payout">
      <AmountHeading cents={payout.amountCents} standing={standingOf(payout)} />
      <Text weight={600}>{joinFacts(payout.radiologistName, formatMonth(payout.periodMonth))}</Text>
      {hold && (
        <FactLine
          icon="alert-circle"
          text={returnCode && !takenFileId ? formatReturnReason(returnCode) : holdReasons[hold]}
        />
      )}
      {needsDetails && <FactLine icon="mail" text={nextStepOf(payout)} />}
      <ChangedDetails at={payout.detailsChangedAt} />
      <Row gap="xl" wraps>
        {takenFileId && (
          <Button
            kind="link"
            label="See the void file"
            onPress={() => go.to('BankFile', { id: takenFileId })}
          />
        )}
        <Button
          kind="link"
          label="See invoice"
          onPress={() => go.to('Invoice', { id: payout.invoiceId })}
        />
        {needsDetails && isPayeeDeleted && (
          <Button kind="link" label="Enter bank details" onPress={onEnterDetails} />
        )}
        {canBeMarked && <MarkButton payout={payout} />}
      </Row>
    </Card>
  );
}
