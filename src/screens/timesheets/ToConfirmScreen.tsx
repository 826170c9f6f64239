import { useState, type ReactNode } from 'react';
import { Badge } from '@/components/primitives/Badge';
import { Card } from '@/components/primitives/Card';
import { RadioChips } from '@/components/primitives/Choices';
import { ListRow } from '@/components/primitives/ListRow';
import { ListScreen } from '@/components/primitives/ListScreen';
import { Notice } from '@/components/primitives/Notice';
import { EmptyState } from '@/components/primitives/States';
import { EntryCard } from '@/components/timesheets/EntryCard';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import { useSheet } from '@/hooks/sheet';
import { useTabCounts } from '@/hooks/tabCounts';
import { useOpenEntries } from '@/hooks/timesheets';
import type { TimesheetEntry } from '@/types/timesheets';
import { confirmableAmong, ConfirmAllButton, DisputeSheet, ReviewButtons } from './Review';

const lists = { submitted: 'To confirm', disputed: 'Disputed' };
const whenEmpty = {
  submitted: {
    title: 'Nothing to confirm',
    message: 'Work that radiologists log on a signed agreement comes here.',
  },
  disputed: {
    title: 'No disputes',
    message: 'An entry that you dispute stays here until it is corrected or settled.',
  },
};

export default function ToConfirmScreen(): ReactNode {
  const go = useGo();
  const today = useToday();
  const toSign = useTabCounts().Agreements ?? 0;
  const [status, setStatus] = useState<keyof typeof lists>('submitted');
  const list = useOpenEntries({ query: { status } });
  const disputing = useSheet<TimesheetEntry>();
  const confirmable = confirmableAmong(list.data);

  return (
    <>
      <ListScreen
        title="Timesheets"
        list={list}
        lead={
          <>
            <Card>
              <ListRow
                icon="edit-3"
                title="Agreements"
                detail="With each one's full timesheet"
                trailing={toSign > 0 && <Badge tone="warning" label={`${toSign} to sign`} />}
                onPress={() => go.to('Agreements')}
              />
            </Card>
            <RadioChips label="Entries" options={lists} value={status} onChange={setStatus} />
            <Notice
              tone="warning"
              message={
                confirmable.some((entry) => entry.isFlagged) &&
                'Some work is overdue for confirmation. The operator decides what is still open 30 days after its month ended.'
              }
            />
          </>
        }
        renderItem={(entry) => (
          <EntryCard
            entry={entry}
            today={today}
            context={`${entry.radiologistName} · ${entry.title}`}
          >
            <ReviewButtons key={entry.id} entry={entry} onDispute={() => disputing.open(entry)} />
          </EntryCard>
        )}
        empty={<EmptyState icon="check-circle" {...whenEmpty[status]} />}
        footer={confirmable.length > 1 && <ConfirmAllButton entries={confirmable} />}
      />
      <DisputeSheet sheet={disputing} />
    </>
  );
}
