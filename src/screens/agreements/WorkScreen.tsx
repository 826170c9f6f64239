import type { ReactNode } from 'react';
import { Badge } from '@/components/primitives/Badge';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { monthOf } from '@/helpers/calendar/days';
import { formatDay } from '@/helpers/format/dates';
import { formatWork } from '@/helpers/format/timesheets';
import { useToday } from '@/hooks/account';
import { useAgreements } from '@/hooks/agreements';
import { useGo } from '@/hooks/navigation';
import { useTabCounts } from '@/hooks/tabCounts';
import { useOpenEntries } from '@/hooks/timesheets';
import { Agenda } from './Agenda';
import { AgreementCard } from './AgreementCard';

export default function WorkScreen(): ReactNode {
  const go = useGo();
  const today = useToday();
  const failedPayouts = useTabCounts().Payouts ?? 0;
  const agreements = useAgreements({ query: {} });
  const disputes = useOpenEntries({ query: { status: 'disputed', limit: 5 } });
  const refresh = (): Promise<unknown> => Promise.all([agreements.refresh(), disputes.refresh()]);

  return (
    <ListScreen
      title="Work"
      list={{ ...agreements, refresh }}
      lead={
        <>
          <Agenda />
          <Card>
            {disputes.data?.map((entry) => (
              <ListRow
                key={entry.id}
                icon="clock"
                title={`${formatDay(entry.workDate, today)}, ${formatWork(entry)}`}
                detail={entry.title}
                trailing={<Badge tone="warning" label="Disputed" />}
                onPress={() =>
                  go.to('Timesheet', { id: entry.agreementId, month: monthOf(entry.workDate) })
                }
              />
            ))}
            <ListRow
              icon="dollar-sign"
              title="Payouts"
              detail="What you have earned, and when it arrives"
              trailing={
                failedPayouts > 0 && <Badge tone="danger" label={`${failedPayouts} failed`} />
              }
              onPress={() => go.to('Payouts')}
            />
          </Card>
        </>
      }
      renderItem={(agreement) => <AgreementCard agreement={agreement} />}
      empty={
        <EmptyState
          icon="edit-3"
          title="No agreements yet"
          message="Once you accept an offer, you sign its agreement and log your work here."
          action={<Button label="Find a job" onPress={() => go.to('Feed')} />}
        />
      }
    />
  );
}
