import { useState, type ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { RadioChips } from '@/components/primitives/Choices';
import { useFeedback } from '@/components/primitives/Feedback';
import { ListRow } from '@/components/primitives/ListRow';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { SumRow } from '@/components/primitives/SumRow';
import { formatCount, formatMoney } from '@/helpers/format/money';
import { useBankFiles, useBankSummary, useMakeBankFile, useUnsentPayouts } from '@/hooks/bank';
import { useGo } from '@/hooks/navigation';
import { useSheet } from '@/hooks/sheet';
import type { BankFile, BankSummary, UnsentPayout } from '@/types/bank';
import type { RemoteList } from '@/types/remote';
import { BankFileCard } from './BankFileCard';
import { ImportReturns } from './ImportReturns';
import { PayeeSheet } from './PayeeSheet';
import { RestoreCheckCard } from './RestoreCheckCard';
import { RestoreCheckSheet } from './RestoreCheckSheet';
import { UnsentPayoutCard } from './UnsentPayoutCard';

const emptyStates = {
  due: { title: 'No payouts are due', message: 'Recording a payment in Billing schedules them.' },
  held: {
    title: 'No payouts are held',
    message: 'One waits here if it came back, or its radiologist has given no bank details.',
  },
  marked: {
    title: 'No payouts are marked',
    message: 'Under Due and Held, mark those that went out after the backup was taken.',
  },
  files: { title: 'No bank files yet', message: 'Make one when payouts are due.' },
};

function NextFile({ due, onMade }: { due: BankSummary; onMade: () => void }): ReactNode {
  const { confirm, report } = useFeedback();
  const makeFile = useMakeBankFile();
  const payouts = formatCount(due.dueCount, 'payout');

  async function make(): Promise<void> {
    const isSure = await confirm({
      title: `Pay out ${formatMoney(due.dueCents)}?`,
      message: `The file holds ${payouts}, dated the next banking day, and the radiologists are told. The payments behind them can no longer be taken back. Download it and send it to the bank today.`,
      confirmLabel: 'Make file',
    });
    const body = { totalCents: due.dueCents };
    if (isSure && report(await makeFile({ body }), 'Bank file made')) onMade();
  }

  return (
    <Card isTinted>
      <SumRow label={`${payouts} due`} cents={due.dueCents} kind="total" />
      <Button label="Make bank file" onPress={make} needsConnection />
    </Card>
  );
}

export default function BankScreen(): ReactNode {
  const go = useGo();
  const [view, setView] = useState<keyof typeof emptyStates>('due');
  const entering = useSheet<UnsentPayout>();
  const finishing = useSheet();
  const summary = useBankSummary({});
  const restore = summary.data?.restore;
  const openCheck = restore?.checkedAt === null && restore;
  const unsent = useUnsentPayouts({ query: { show: view === 'files' ? 'due' : view } });
  const files = useBankFiles({ query: {} });
  const list: RemoteList<BankFile | UnsentPayout> = view === 'files' ? files : unsent;
  const counted = (label: string, count = 0): string => (count ? `${label} (${count})` : label);
  const views = {
    due: counted('Due', summary.data?.dueCount),
    held: counted('Held', summary.data?.heldCount),
    ...(restore && { marked: counted('Marked', restore.markedCount) }),
    files: 'Files',
  };
  return (
    <>
      <ListScreen
        title="Bank"
        actions={<ImportReturns />}
        list={{ ...list, refresh: () => Promise.all([list.refresh(), summary.refresh()]) }}
        toolbar={<RadioChips label="Show" options={views} value={view} onChange={setView} />}
        lead={
          openCheck ? (
            <RestoreCheckCard check={openCheck} onFinish={() => finishing.open(true)} />
          ) : view === 'files' ? (
            <Card>
              <ListRow
                icon="calendar"
                title="Yearly totals"
                detail="By payee, with their W-9s"
                onPress={() => go.to('YearlyTotals')}
              />
            </Card>
          ) : (
            view === 'due' &&
            summary.data &&
            summary.data.dueCount > 0 && (
              <NextFile due={summary.data} onMade={() => setView('files')} />
            )
          )
        }
        empty={<EmptyState icon="dollar-sign" {...emptyStates[view]} />}
        renderItem={(item) =>
          'hold' in item ? (
            <UnsentPayoutCard
              payout={item}
              canBeMarked={Boolean(restore)}
              onEnterDetails={() => entering.open(item)}
            />
          ) : (
            <BankFileCard file={item} onOpen={() => go.to('BankFile', { id: item.id })} />
          )
        }
      />
      {openCheck && <RestoreCheckSheet check={openCheck} sheet={finishing} />}
      {entering.subject && (
        <PayeeSheet
          key={entering.subject.radiologistId}
          payout={entering.subject}
          sheet={entering}
        />
      )}
    </>
  );
}
