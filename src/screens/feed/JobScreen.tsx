import { useState, type ReactNode } from 'react';
import { JobDetail } from '@/components/jobs/JobDetail';
import { PayCard } from '@/components/jobs/PayCard';
import { Button } from '@/components/primitives/Button';
import { Notice } from '@/components/primitives/Notice';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { Text } from '@/components/primitives/Text';
import { useIsWide } from '@/components/theme/useTheme';
import { advertisedPay, slotsFreeFor } from '@/helpers/rules/openDays';
import { useAccount, useTodayOf } from '@/hooks/account';
import { useIsOnline } from '@/hooks/connection';
import { useListedJob } from '@/hooks/feed';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { useWatchedJob } from '@/hooks/watchedJob';
import type { Job } from '@/types/feed';
import { takenDown } from '@/types/postings';
import { JobAttachment } from '../postings/JobAttachment';
import { ShareButton } from '../postings/ShareButton';
import { TakenDownScreen } from '../postings/TakenDownScreen';
import { ApplySheet } from './ApplySheet';
import { WithBookings } from './ClashBadge';
import { closedMessage, JobChanges, LicenceWarning } from './JobNews';
import { ListedJobPage } from './ListedJobPage';
import { SaveButton } from './SaveButton';
import { closedBadge, StandingBadges } from './StandingBadges';

function NextStep({ job, onApply }: { job: Job; onApply: () => void }): ReactNode {
  const go = useGo();
  const { radiologist } = useAccount();
  const { applicationId } = job;
  const hasMoreDays = slotsFreeFor(job, job.ownHires, useTodayOf(job)).length > 0;
  if (applicationId)
    return (
      <>
        {job.applicationStatus === 'accepted' && hasMoreDays && (
          <Button label="Apply for more days" onPress={onApply} needsConnection />
        )}
        <Button
          kind="secondary"
          label="See your application"
          onPress={() => go.to('Application', { id: applicationId })}
        />
      </>
    );
  if (job.status !== 'open') return <Notice tone="warning" message={closedMessage(job)} />;
  if (radiologist?.packetStatus !== 'verified')
    return <Button label="Finish verification" onPress={() => go.to('Verification')} />;
  return (
    <>
      <Button label="Apply" onPress={onApply} needsConnection />
      <Text variant="small" color="muted" isCentered>
        Your verified packet goes with your application.
      </Text>
    </>
  );
}

function JobPage({ job, refresh }: { job: Job; refresh: () => Promise<unknown> }): ReactNode {
  const go = useGo();
  const today = useTodayOf(job);
  const isWide = useIsWide();
  const [firstSeen] = useState(job);
  const [isApplying, setIsApplying] = useState(false);

  function startApplying(): void {
    setIsApplying(true);
    void refresh();
  }

  return (
    <Screen
      title="Job"
      onBack={go.back}
      onRefresh={refresh}
      actions={
        <>
          <SaveButton job={job} />
          <ShareButton job={job} />
        </>
      }
      aside={
        (isWide || job.licenceFit !== 'licensed') && (
          <>
            {isWide && <PayCard work={advertisedPay(job, today)} />}
            <LicenceWarning job={job} />
          </>
        )
      }
      footer={<NextStep job={job} onApply={startApplying} />}
    >
      <JobChanges firstSeen={firstSeen} job={job} />
      <JobDetail
        job={job}
        today={today}
        hidesPay={isWide}
        badges={
          <>
            {closedBadge(job)}
            <StandingBadges job={job} />
          </>
        }
        attachment={<JobAttachment job={job} />}
      />
      {isApplying && (
        <ApplySheet job={job} firstSeen={firstSeen} onClose={() => setIsApplying(false)} />
      )}
    </Screen>
  );
}

export default function JobScreen({ route }: ScreenProps<'Job'>): ReactNode {
  const go = useGo();
  const remote = useWatchedJob(route.params.id);
  const job = remote.data;
  const isOnline = useIsOnline();
  const listed = useListedJob(!job && !isOnline && route.params.id);
  if (listed) return <ListedJobPage job={listed} />;
  if (remote.failure?.errors[0]?.field === takenDown.field) return <TakenDownScreen />;
  if (!job || remote.failure?.status === 404)
    return <PendingScreen title="Job" onBack={go.back} remote={remote} />;
  return (
    <WithBookings>
      <JobPage job={job} refresh={remote.refresh} />
    </WithBookings>
  );
}
