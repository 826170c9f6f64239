import type { ReactNode } from 'react';
import { Badge } from '@/components/primitives/Badge';
import { Card } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { itemIcons } from '@/components/verification/ItemLine';
import { dayAt } from '@/helpers/calendar/days';
import { formatDaysAgo } from '@/helpers/format/dates';
import { isApproved } from '@/helpers/rules/packets';
import { formatItemName } from '@/helpers/wording/packets';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import { useQueue } from '@/hooks/verification';

export default function QueueScreen(): ReactNode {
  const go = useGo();
  const today = useToday();
  return (
    <ListScreen
      title="Queue"
      list={useQueue({ query: {} })}
      empty={
        <EmptyState
          icon="check-circle"
          title="Nothing to review"
          message="Documents, registry mismatches and exclusion-list names appear here, oldest first."
        />
      }
      renderItem={(entry) => (
        <Card>
          <ListRow
            icon={itemIcons[entry.kind]}
            title={formatItemName(entry)}
            detail={`${entry.fullName} · ${formatDaysAgo(entry.queuedAt ? dayAt(entry.queuedAt) : today, today)}`}
            trailing={isApproved(entry) && <Badge label="Update" />}
            onPress={() => go.to('Review', { id: entry.id })}
          />
        </Card>
      )}
    />
  );
}
