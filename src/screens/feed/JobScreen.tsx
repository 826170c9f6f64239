import { useState, type ReactNode } from 'react';
import { LicenceBadge, SubspecialtyBadges } from '@/components/jobs/JobBadges';
import { JobDetail } from '@/components/jobs/JobDetail';
import { Button } from '@/components/primitives/Button';
import { Notice } from '@/components/primitives/Notice';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { Text } from '@/components/primitives/Text';
import { useAccount, useToday } from '@/hooks/account';
import { useJob } from '@/hooks/feed';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import type { Job } from '@/types/feed';
import { ApplySheet } from './ApplySheet';

function NextStep({ job, onApply }: { job: Job; onApply: () => void }): ReactNode {
  const go = useGo();
  const { radiologist } = useAccount();
  const { applicationId } = job;
  if (applicationId)
    return (
      <Button
        kind="secondary"
        label="See your application"
        onPress={() => go.to('Application', { id: applicationId })}
      />
    );
  if (job.status !== 'open')
    return (
      <Notice
        tone="warning"
        message={job.status === 'filled' ? 'This job has been filled.' : 'This job has closed.'}
      />
    );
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

export default function JobScreen({ route }: ScreenProps<'Job'>): ReactNode {
  const go = useGo();
  const today = useToday();
  const { radiologist } = useAccount();
  const remote = useJob({ params: { id: route.params.id } });
  const [isApplying, setIsApplying] = useState(false);
  const job = remote.data;
  if (!job) return <PendingScreen title="Job" onBack={go.back} remote={remote} />;
  return (
    <Screen
      title="Job"
      onBack={go.back}
      onRefresh={remote.refresh}
      footer={<NextStep job={job} onApply={() => setIsApplying(true)} />}
    >
      <JobDetail
        job={job}
        today={today}
        badges={
          <>
            <SubspecialtyBadges all={job.subspecialties} matching={radiologist?.subspecialties} />
            <LicenceBadge fit={job.licenceFit} state={job.state} />
          </>
        }
      />
      {isApplying && <ApplySheet job={job} onClose={() => setIsApplying(false)} />}
    </Screen>
  );
}
