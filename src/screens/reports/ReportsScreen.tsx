import { useState, type ReactNode } from 'react';
import { ReportSummary } from '@/components/chat/ReportSummary';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { RadioChips } from '@/components/primitives/Choices';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import { useReports } from '@/hooks/reports';
import type { ReportsQuery } from '@/types/reports';

const filters = { waiting: 'Waiting', all: 'All' };

export default function ReportsScreen(): ReactNode {
  const go = useGo();
  const today = useToday();
  const [show, setShow] = useState<ReportsQuery['show']>('waiting');
  return (
    <ListScreen
      title="Reports"
      onBack={go.back}
      toolbar={<RadioChips label="Show" options={filters} value={show} onChange={setShow} />}
      list={useReports({ query: { show } })}
      empty={
        <EmptyState
          icon="flag"
          title={show === 'waiting' ? 'No reports are waiting' : 'No reports yet'}
          message="Either side of a conversation can report the other."
        />
      }
      renderItem={(report) => (
        <Card>
          <ReportSummary report={report} today={today} />
          <Button
            kind="secondary"
            label="Read the conversation"
            spokenLabel={`Read the conversation: ${report.facilityName} and ${report.radiologistName}`}
            onPress={() => go.to('Report', { id: report.id })}
          />
        </Card>
      )}
    />
  );
}
