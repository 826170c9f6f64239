import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { FactLine } from '@/components/primitives/Fact';
import { useFeedback } from '@/components/primitives/Feedback';
import { ListScreen } from '@/components/primitives/ListScreen';
import { Row, Stack } from '@/components/primitives/Stack';
import { EmptyState } from '@/components/primitives/States';
import { Text } from '@/components/primitives/Text';
import { formatMoment } from '@/helpers/format/dates';
import { formatCount } from '@/helpers/format/money';
import { formatFailure } from '@/helpers/wording/failedJobs';
import { useDismissJob, useFailedJobs, useRetryAllJobs, useRetryJob } from '@/hooks/failedJobs';
import { useGo } from '@/hooks/navigation';
import type { FailedJob } from '@/types/failedJobs';

function FailedJobCard({ job }: { job: FailedJob }): ReactNode {
  const go = useGo();
  const { confirm, report } = useFeedback();
  const retryJob = useRetryJob();
  const dismissJob = useDismissJob();
  const { id, subject, invoiceId } = job;
  const title = formatFailure(job);
  const which = subject ? `${title}, ${subject}` : title;

  async function dismiss(): Promise<void> {
    const isMeant = await confirm({
      title: 'Dismiss this task?',
      message:
        'You cannot retry it afterward. Missing PDFs and the mail of open invoices are still tried automatically.',
      confirmLabel: 'Dismiss task',
      isDestructive: true,
    });
    if (isMeant) report(await dismissJob({ params: { id } }), 'Task dismissed');
  }

  return (
    <Card gap="sm" testID="failed-job">
      <Text variant="heading">{title}</Text>
      {subject !== null && <Text selectable>{subject}</Text>}
      <FactLine icon="alert-triangle" text={job.cause} />
      <FactLine icon="clock" text={`Gave up on ${formatMoment(job.failedAt)}`} />
      {invoiceId !== null && (
        <Button
          kind="link"
          label="Open invoice"
          spokenLabel={`Open invoice ${subject}`}
          onPress={() => go.to('Invoice', { id: invoiceId })}
        />
      )}
      <Row>
        <Button
          kind="secondary"
          grows
          label="Retry"
          spokenLabel={`Retry: ${which}`}
          onPress={async () =>
            report(await retryJob({ params: { id } }), 'Retrying. It returns here if it fails')
          }
          needsConnection
        />
        <Button
          kind="danger"
          grows
          label="Dismiss"
          spokenLabel={`Dismiss: ${which}`}
          onPress={dismiss}
          needsConnection
        />
      </Row>
    </Card>
  );
}

export default function FailedJobsScreen(): ReactNode {
  const go = useGo();
  const { report } = useFeedback();
  const jobs = useFailedJobs({ query: {} });
  const retryAllJobs = useRetryAllJobs();

  async function retryAll(): Promise<void> {
    const outcome = await retryAllJobs({});
    report(outcome, `Retrying ${formatCount(outcome.data?.count ?? 0, 'task')}`);
  }

  return (
    <ListScreen
      title="Failed tasks"
      onBack={go.back}
      list={jobs}
      lead={
        !!jobs.data?.length && (
          <Stack gap="sm" align="flex-start">
            <Text color="muted">Each was tried for about two days. Fix the cause, then retry.</Text>
            {jobs.data.length > 1 && (
              <Button label="Retry all" onPress={retryAll} needsConnection />
            )}
          </Stack>
        )
      }
      empty={
        <EmptyState
          icon="check-circle"
          title="No failed tasks"
          message="A PDF, message or check that still fails after two days waits here for you to retry it."
        />
      }
      renderItem={(job) => <FailedJobCard job={job} />}
    />
  );
}
