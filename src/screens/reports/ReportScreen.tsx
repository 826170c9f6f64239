import type { ReactNode } from 'react';
import { Bubble } from '@/components/chat/Bubble';
import { ReportSummary } from '@/components/chat/ReportSummary';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { ListScreen } from '@/components/primitives/ListScreen';
import { PendingScreen } from '@/components/primitives/Screen';
import { Row } from '@/components/primitives/Stack';
import { EmptyState } from '@/components/primitives/States';
import { Text } from '@/components/primitives/Text';
import { dayAt } from '@/helpers/calendar/days';
import { formatShortDay } from '@/helpers/format/dates';
import { reportChanges } from '@/helpers/wording/recordChanges';
import { formatTime } from '@/helpers/wording/thread';
import { useToday } from '@/hooks/account';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { useDecideReport, useReport, useReportedMessages } from '@/hooks/reports';
import { useSeen } from '@/hooks/seen';
import { useSheet } from '@/hooks/sheet';
import { reportDecision, type Report, type ReportOutcome } from '@/types/reports';
import { attachmentOf } from '../chat/ThreadRow';
import { ReasonSheet } from '../reasons/ReasonSheet';

const verbs: Record<ReportOutcome, string> = { dismissed: 'Dismiss', upheld: 'Uphold' };

function consequenceOf(outcome: ReportOutcome, { status }: Report): string {
  if (outcome === 'upheld')
    return 'Messages between these two stop, and neither can start them again. Both read your reason. You can reverse this.';
  return status === 'upheld'
    ? 'Messages between these two can be sent again, unless another report or a block stops them. Both read your reason.'
    : 'Nothing changes. The side that reported reads your reason, and the other is not told.';
}

function Decide({ report, outcome }: { report: Report; outcome: ReportOutcome }): ReactNode {
  const decide = useDecideReport();
  const sheet = useSheet<true>();
  const seen = useSeen(report, reportChanges, sheet.isOpen);
  const verb = verbs[outcome];
  return (
    <>
      {report.status !== outcome && (
        <Button
          grows
          kind={outcome === 'upheld' ? 'danger' : 'secondary'}
          label={report.status === 'open' ? verb : `${verb} after all`}
          onPress={() => sheet.open(true)}
        />
      )}
      {sheet.subject && (
        <ReasonSheet
          sheet={sheet}
          seen={seen}
          title={`${verb} this report?`}
          message={consequenceOf(outcome, report)}
          rule={reportDecision.shape.reason}
          confirmLabel={`${verb} report`}
          success={`Report ${outcome}`}
          isDestructive={outcome === 'upheld'}
          send={(reason) =>
            decide({ params: { id: report.id }, body: { outcome, reason }, shown: seen.record })
          }
        />
      )}
    </>
  );
}

export default function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  const go = useGo();
  const today = useToday();
  const params = { id: route.params.id };
  const remote = useReport({ params });
  const messages = useReportedMessages({ params, query: {} });
  const report = remote.data;
  if (!report) return <PendingScreen title="Report" onBack={go.back} remote={remote} />;
  return (
    <ListScreen
      title="Report"
      onBack={go.back}
      list={messages}
      lead={
        <>
          <Card>
            <ReportSummary report={report} today={today} />
          </Card>
          <Text variant="small" color="muted">
            Messages up to the report, newest first
          </Text>
        </>
      }
      renderItem={(message) => (
        <Bubble
          isOwnSide={message.senderSide === report.reporterSide}
          body={message.body}
          attachment={attachmentOf(message)}
          caption={
            <Text variant="tiny" weight={400} color="muted">
              {`${message.senderName} · ${formatShortDay(dayAt(message.sentAt), today)}, ${formatTime(message.sentAt)}`}
            </Text>
          }
        />
      )}
      empty={
        <EmptyState
          icon="message-circle"
          title="No messages"
          message="Neither side had written when this was reported."
        />
      }
      footer={
        <Row key={report.id} gap="md">
          <Decide report={report} outcome="dismissed" />
          <Decide report={report} outcome="upheld" />
        </Row>
      }
    />
  );
}
