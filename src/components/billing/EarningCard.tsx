import type { ReactNode } from 'react';
import { formatDay, formatMonth, formatShortDay } from '@/helpers/format/dates';
import { formatWork } from '@/helpers/format/invoices';
import { formatReturnReason } from '@/helpers/format/returnReasons';
import { joinFacts } from '@/helpers/wording/job';
import type { Day } from '@/types/fields';
import type { Earning, EarningStage } from '@/types/payouts';
import { Card } from '../primitives/Card';
import { FactLine } from '../primitives/Fact';
import { Text } from '../primitives/Text';
import { AmountHeading, type Standing } from './AmountHeading';

const standings: Record<EarningStage, Standing> = {
  awaitingClose: { label: 'Confirmed' },
  awaitingPayment: { label: 'Invoiced', tone: 'warning' },
  scheduled: { label: 'Scheduled', tone: 'accent' },
  sent: { label: 'Sent', tone: 'accent', icon: 'check' },
  failed: { label: 'Failed', tone: 'danger' },
};

function progressOf(earning: Earning, today: Day, isHeld: boolean): string {
  const nextStep = formatShortDay(earning.nextStepOn, today);
  switch (earning.stage) {
    case 'awaitingClose':
      return `Waiting for the month's close, on ${nextStep}`;
    case 'awaitingPayment':
      return `Waiting for the facility's payment, ${earning.nextStepOn < today ? 'overdue since' : 'due'} ${nextStep}`;
    case 'scheduled':
      return isHeld
        ? 'The facility has paid. Waiting for your bank details'
        : 'The facility has paid. It goes out with the next deposits';
    case 'sent':
      return earning.effectiveOn
        ? `Sent for ${formatDay(earning.effectiveOn, today)} to the account ending ${earning.accountLast4}`
        : 'Sent to your bank';
    case 'failed':
      return `Came back from the account ending ${earning.accountLast4}. ${formatReturnReason(earning.returnCode)}`;
  }
}

function expectationOf({ stage, expectedOn }: Earning, today: Day, isHeld: boolean): string | null {
  if (!expectedOn || stage === 'sent') return null;
  const day = formatShortDay(expectedOn, today);
  if (stage === 'scheduled') return isHeld ? null : `Expected from ${day}`;
  return `Expected around ${day}, if paid on time`;
}

interface Props {
  earning: Earning;
  today: Day;
  /** The radiologist's bank details are missing or wrong. */
  isHeld: boolean;
  onPress: () => void;
}

export function EarningCard({ earning, today, isHeld, onPress }: Props): ReactNode {
  const expectation = expectationOf(earning, today, isHeld);
  return (
    <Card gap="xs" testID="earning" onPress={onPress}>
      <AmountHeading cents={earning.amountCents} standing={standings[earning.stage]} />
      <Text weight={600}>{joinFacts(formatMonth(earning.periodMonth), earning.title)}</Text>
      <FactLine icon="home" text={earning.facilityName} />
      <FactLine icon="clock" text={formatWork(earning)} />
      <FactLine icon="send" text={progressOf(earning, today, isHeld)} />
      {expectation && <FactLine icon="calendar" text={expectation} />}
    </Card>
  );
}
