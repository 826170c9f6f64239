import type { ReactNode } from 'react';
import { formatMonth } from '@/helpers/format/dates';
import { joinFacts } from '@/helpers/wording/job';
import type { Deposit, DepositStatus } from '@/types/bank';
import { Card } from '../primitives/Card';
import { FactLine } from '../primitives/Fact';
import { Text } from '../primitives/Text';
import { AmountHeading, type Standing } from './AmountHeading';
import { ChangedDetails } from './ChangedDetails';

const standings: Record<DepositStatus, Standing> = {
  sent: { label: 'Sent', tone: 'accent' },
  returned: { label: 'Returned', tone: 'danger' },
  void: { label: 'Void' },
  doubtful: { label: 'In doubt', tone: 'warning' },
  duplicate: { label: 'Paid twice', tone: 'danger' },
};

interface Props {
  deposit: Deposit;
  /** What the operator can do with it. */
  children?: ReactNode;
}

export function DepositCard({ deposit, children }: Props): ReactNode {
  const { status, periodMonth, isBusiness, accountLast4 } = deposit;
  const account = `${isBusiness ? 'Business account' : 'Account'} ending in ${accountLast4}`;
  const remedy = status === 'duplicate' ? ' Ask the bank to get one of the two back.' : '';
  return (
    <Card gap="xs" testID="deposit">
      <AmountHeading cents={deposit.amountCents} standing={standings[status]} />
      <Text weight={600}>
        {joinFacts(deposit.radiologistName, periodMonth && formatMonth(periodMonth))}
      </Text>
      <FactLine icon="credit-card" text={joinFacts(deposit.holderName, account)} />
      <FactLine icon="file" text={`Trace ${deposit.id}`} />
      {deposit.isSentAgain && (
        <FactLine icon="alert-circle" text={`Sent in another file too.${remedy}`} />
      )}
      <ChangedDetails at={deposit.detailsChangedAt} />
      {children}
    </Card>
  );
}
