import type { ReactNode } from 'react';
import { CostPanel } from '@/components/jobs/CostPanel';
import { SubspecialtyBadges } from '@/components/jobs/JobBadges';
import { JobDetail } from '@/components/jobs/JobDetail';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { Section } from '@/components/primitives/Section';
import { scheduleOf } from '@/helpers/rules/schedule';
import { useFacility, useToday } from '@/hooks/account';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { usePosting } from '@/hooks/postings';
import { JobAttachment } from './JobAttachment';
import { StatusBadge } from './StatusBadge';

const title = 'Posting';

/** A facility's own posting in full, as radiologists read it, whatever has become of it since. */
export default function PostingScreen({ route }: ScreenProps<'Posting'>): ReactNode {
  const go = useGo();
  const today = useToday();
  const facility = useFacility();
  const remote = usePosting({ params: { id: route.params.id } });
  const posting = remote.data;
  if (!posting) return <PendingScreen title={title} onBack={go.back} remote={remote} />;
  return (
    <Screen
      title={title}
      onBack={go.back}
      onRefresh={remote.refresh}
      aside={
        posting.facilityId === facility.id && (
          <Section title="What you pay">
            <CostPanel {...posting} schedule={scheduleOf(posting)} />
          </Section>
        )
      }
    >
      <Section title="What radiologists see">
        <JobDetail
          job={posting}
          today={today}
          badges={
            <>
              <StatusBadge status={posting.status} />
              <SubspecialtyBadges all={posting.subspecialties} />
            </>
          }
          attachment={<JobAttachment job={posting} />}
        />
      </Section>
    </Screen>
  );
}
