import type { ReactNode } from 'react';
import { JobCard } from '@/components/jobs/JobCard';
import { Badge } from '@/components/primitives/Badge';
import { Button } from '@/components/primitives/Button';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { useIsWide } from '@/components/theme/useTheme';
import { postingStatusLabels } from '@/helpers/format/labels';
import { formatCount } from '@/helpers/format/money';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import { useOwnPostings } from '@/hooks/postings';

export default function PostingsScreen(): ReactNode {
  const go = useGo();
  const today = useToday();
  const isWide = useIsWide();
  const postings = useOwnPostings({ query: {} });
  const postButton = <Button icon="plus" label="Post a job" onPress={() => go.to('PostJob')} />;
  return (
    <ListScreen
      title="My postings"
      actions={isWide && postButton}
      footer={!isWide && postButton}
      list={postings}
      empty={
        <EmptyState
          icon="clipboard"
          title="No postings yet"
          message="Post your first job. It takes about a minute, and costs nothing until you hire."
        />
      }
      renderItem={(posting) => (
        <JobCard
          job={posting}
          today={today}
          onPress={() => go.to('Applicants', { id: posting.id })}
          badges={
            <>
              <Badge
                label={postingStatusLabels[posting.status]}
                tone={posting.status === 'open' ? 'accent' : 'neutral'}
              />
              <Badge icon="users" label={formatCount(posting.applicantCount, 'applicant')} />
            </>
          }
        />
      )}
    />
  );
}
