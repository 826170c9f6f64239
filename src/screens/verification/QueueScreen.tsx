import { useState, type ReactNode } from 'react';
import { Badge } from '@/components/primitives/Badge';
import { Card } from '@/components/primitives/Card';
import { RadioChips } from '@/components/primitives/Choices';
import { ListRow } from '@/components/primitives/ListRow';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { TextField } from '@/components/primitives/TextField';
import { itemIcons } from '@/components/verification/ItemLine';
import { dayAt } from '@/helpers/calendar/days';
import { formatDaysAgo } from '@/helpers/format/dates';
import { isApproved } from '@/helpers/rules/packets';
import { formatItemName } from '@/helpers/wording/packets';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import { useDecidedItems, useExclusionList, useQueue } from '@/hooks/verification';
import { maxSearchLength } from '@/types/contract';
import type { Instant } from '@/types/fields';
import type { ItemName } from '@/types/verification';
import { OldListNotice } from './OldListNotice';

const views = { waiting: 'Waiting', decided: 'Decided' };

interface RowProps {
  item: ItemName & { fullName: string };
  since: Instant | null;
  badge: ReactNode;
}

function ItemRow({ item, since, badge }: RowProps): ReactNode {
  const go = useGo();
  const today = useToday();
  return (
    <Card>
      <ListRow
        icon={itemIcons[item.kind]}
        title={formatItemName(item)}
        detail={`${item.fullName} · ${formatDaysAgo(since ? dayAt(since) : today, today)}`}
        trailing={badge}
        onPress={() => go.to('Review', { id: item.id })}
      />
    </Card>
  );
}

function Waiting({ chips }: { chips: ReactNode }): ReactNode {
  const exclusionList = useExclusionList({}).data;
  return (
    <ListScreen
      title="Queue"
      toolbar={chips}
      lead={exclusionList?.isCurrent === false && <OldListNotice list={exclusionList} />}
      list={useQueue({ query: {} })}
      empty={
        <EmptyState
          icon="check-circle"
          title="Nothing to review"
          message="Documents, registry mismatches and exclusion-list names appear here, oldest first."
        />
      }
      renderItem={(item) => (
        <ItemRow
          item={item}
          since={item.queuedAt}
          badge={isApproved(item) && <Badge label="Update" />}
        />
      )}
    />
  );
}

function Decided({ chips }: { chips: ReactNode }): ReactNode {
  const [search, setSearch] = useState('');
  return (
    <ListScreen
      title="Queue"
      toolbar={
        <>
          {chips}
          <TextField
            label="Name or NPI"
            enterKeyHint="search"
            maxLength={maxSearchLength}
            value={search}
            onChange={setSearch}
          />
        </>
      }
      list={useDecidedItems({ query: { search: search.trim() } })}
      empty={
        <EmptyState
          icon="search"
          title="No decisions found"
          message="Approvals and rejections appear here, latest first, so that a wrong one can be reopened."
        />
      }
      renderItem={(item) => (
        <ItemRow
          item={item}
          since={item.checkedAt}
          badge={
            isApproved(item) ? (
              <Badge tone="accent" label="Approved" />
            ) : (
              <Badge tone="danger" label="Rejected" />
            )
          }
        />
      )}
    />
  );
}

export default function QueueScreen(): ReactNode {
  const [view, setView] = useState<keyof typeof views>('waiting');
  const List = view === 'waiting' ? Waiting : Decided;
  return (
    <List chips={<RadioChips label="Show" options={views} value={view} onChange={setView} />} />
  );
}
