import { useState, type ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { RadioChips } from '@/components/primitives/Choices';
import { ListScreen } from '@/components/primitives/ListScreen';
import { Notice } from '@/components/primitives/Notice';
import { EmptyState } from '@/components/primitives/States';
import { useIsWide } from '@/components/theme/useTheme';
import { EntryCard } from '@/components/timesheets/EntryCard';
import { WaitingMonthCard } from '@/components/timesheets/WaitingMonthCard';
import { batchOf } from '@/helpers/rules/waitingMonths';
import { nameOfMonth } from '@/helpers/wording/timesheets';
import { useToday } from '@/hooks/account';
import { useOpenEntries, useWaitingMonths } from '@/hooks/timesheets';
import { AgreementsRow } from '../agreements/AgreementsRow';
import { ConfirmAllButton, ReviewButtons } from './Review';
import { useWaitingTable } from './useWaitingTable';

const lists = { submitted: 'To confirm', disputed: 'Disputed' };

export default function ToConfirmScreen(): ReactNode {
  const today = useToday();
  const [status, setStatus] = useState<keyof typeof lists>('submitted');
  const disputed = useOpenEntries(status === 'disputed' ? { query: { status } } : null);
  const table = useWaitingTable();
  const list = useWaitingMonths({ query: {} });
  const batch = batchOf(list.data ?? []);
  const toolbar = (
    <RadioChips label="Entries" options={lists} value={status} onChange={setStatus} />
  );
  const lead = !useIsWide() && (
    <Card>
      <AgreementsRow />
    </Card>
  );

  if (status === 'disputed') {
    return (
      <ListScreen
        title="Timesheets"
        list={disputed}
        toolbar={toolbar}
        lead={lead}
        renderItem={(entry) => (
          <EntryCard
            entry={entry}
            today={today}
            context={`${entry.radiologistName} · ${entry.title}`}
          >
            <ReviewButtons entry={entry} />
          </EntryCard>
        )}
        empty={
          <EmptyState
            icon="check-circle"
            title="No disputes"
            message="An entry that you dispute stays here until it is corrected or settled."
          />
        }
      />
    );
  }
  return (
    <ListScreen
      title="Timesheets"
      list={list}
      table={table}
      toolbar={toolbar}
      lead={
        <>
          {lead}
          <Notice
            tone="warning"
            message={
              list.data?.some((month) => month.isFlagged) &&
              'Some work is overdue for confirmation. The operator decides what is still open 30 days after its month ended.'
            }
          />
        </>
      }
      renderItem={(month) => (
        <WaitingMonthCard month={month}>
          <Button
            grows
            kind="secondary"
            label="Review"
            spokenLabel={`Review: ${nameOfMonth(month)}`}
            onPress={() => table.onOpen(month)}
          />
          <ConfirmAllButton
            kind="secondary"
            batch={batchOf([month])}
            subject={nameOfMonth(month)}
          />
        </WaitingMonthCard>
      )}
      empty={
        <EmptyState
          icon="check-circle"
          title="Nothing to confirm"
          message="Work that radiologists log on a signed agreement comes here."
        />
      }
      // "All" is offered only where it means all.
      footer={
        !list.hasMore &&
        !batch.acceptOverExpected &&
        batch.months.length > 1 && <ConfirmAllButton batch={batch} />
      }
    />
  );
}
