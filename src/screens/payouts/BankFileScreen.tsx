import type { ReactNode } from 'react';
import { DepositCard } from '@/components/billing/DepositCard';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { ListScreen } from '@/components/primitives/ListScreen';
import { PendingScreen } from '@/components/primitives/Screen';
import { Row } from '@/components/primitives/Stack';
import { formatCount, formatMoney } from '@/helpers/format/money';
import { useBankFile, useDeposits, useRecordFinding } from '@/hooks/bank';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import type { Deposit, DepositFinding, DepositStatus } from '@/types/bank';
import { BankFileCard } from './BankFileCard';

const title = 'Bank file';

const findings = {
  paid: {
    label: 'It was paid',
    verb: 'paid',
    message:
      "Check the bank's records first. What counts as paid is not sent again, unless it comes back.",
    confirmLabel: 'Count as paid',
    success: 'Counted as paid',
  },
  notPaid: {
    label: 'It was not paid',
    verb: 'did not pay',
    message:
      "Check the bank's records first. It is no longer held, so if the bank did pay it, it is paid twice.",
    confirmLabel: 'Count as not paid',
    success: 'Counted as not paid',
  },
};

/** A finding that was made can be turned into the other. */
const choices: Record<DepositStatus, DepositFinding['finding'][]> = {
  doubtful: ['paid', 'notPaid'],
  sent: ['notPaid'],
  duplicate: ['notPaid'],
  void: ['paid'],
  returned: [],
};

const nameOf = ({ amountCents, radiologistName }: Deposit): string =>
  `${formatMoney(amountCents)} to ${radiologistName}`;

const labelOf = (finding: DepositFinding['finding'], { status }: Deposit): string =>
  `${findings[finding].label}${status === 'doubtful' ? '' : ' after all'}`;

export default function BankFileScreen({ route }: ScreenProps<'BankFile'>): ReactNode {
  const go = useGo();
  const { confirm, report } = useFeedback();
  const params = { id: route.params.id };
  const remote = useBankFile({ params });
  const deposits = useDeposits({ params, query: {} });
  const recordFinding = useRecordFinding();
  const file = remote.data;
  if (!file) return <PendingScreen title={title} onBack={go.back} remote={remote} />;
  const allInDoubt = `the ${formatCount(file.doubtfulCount, 'payout')} in doubt`;

  async function record(finding: DepositFinding['finding'], one?: Deposit): Promise<void> {
    const { verb, message, confirmLabel, success } = findings[finding];
    const question = `The bank ${verb} ${one ? nameOf(one) : allInDoubt}?`;
    const isDestructive = finding === 'notPaid';
    if (!(await confirm({ title: question, message, confirmLabel, isDestructive }))) return;
    const isCorrection = one && one.status !== 'doubtful';
    const body = { finding, isCorrection, payoutId: one?.payoutId ?? undefined };
    report(await recordFinding({ params, body }), success);
  }

  return (
    <ListScreen
      title={title}
      onBack={go.back}
      list={{ ...deposits, refresh: () => Promise.all([deposits.refresh(), remote.refresh()]) }}
      lead={<BankFileCard file={file} />}
      footer={
        file.doubtfulCount > 1 ? (
          <Button label="All in doubt were paid" onPress={() => record('paid')} needsConnection />
        ) : undefined
      }
      empty={null}
      renderItem={(deposit) => (
        <DepositCard deposit={deposit}>
          {file.foundTakenAt && deposit.payoutId && deposit.status !== 'returned' && (
            <Row gap="xl" wraps>
              {choices[deposit.status].map((finding) => (
                <Button
                  key={finding}
                  kind="link"
                  label={labelOf(finding, deposit)}
                  spokenLabel={`${labelOf(finding, deposit)}: ${nameOf(deposit)}`}
                  onPress={() => record(finding, deposit)}
                  needsConnection
                />
              ))}
            </Row>
          )}
        </DepositCard>
      )}
    />
  );
}
