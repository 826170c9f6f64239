import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { ListScreen } from '@/components/primitives/ListScreen';
import { Notice } from '@/components/primitives/Notice';
import { EmptyState } from '@/components/primitives/States';
import { formatCount } from '@/helpers/format/money';
import { filtersAsText } from '@/helpers/rules/feedFilters';
import { countInCommon } from '@/helpers/rules/feedOrder';
import { useAccount } from '@/hooks/account';
import { useFeedFilters } from '@/hooks/feedFilters';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { useSteadyFeed, type FeedRow } from '@/hooks/steadyFeed';
import { VerificationPrompt } from '../verification/VerificationPrompt';
import { WithBookings } from './ClashBadge';
import { FeedItem } from './FeedItem';
import { FilterBar } from './filters/FilterBar';
import type { FilterProps } from './filters/FilterSheet';

const noMatch = 'No open roles match your subspecialties yet.';

function renderJob(job: FeedRow): ReactElement {
  return <FeedItem job={job} />;
}

function Feed({ filters, onChange }: FilterProps): ReactNode {
  const go = useGo();
  const { radiologist } = useAccount();
  const list = useSteadyFeed(filters);
  const isFiltered = filtersAsText(filters) !== '';
  // The best matches come first, so if none of these has anything in common, none has.
  const hasOnlyOthers =
    !!list.data?.length &&
    list.data.every((job) => countInCommon(job, radiologist?.subspecialties ?? []) === 0);
  const onlyOthers = isFiltered ? 'None of these jobs is in your subspecialties.' : noMatch;

  return (
    <ListScreen
      title="Jobs"
      hasColumns
      actions={
        <Button
          kind="link"
          icon="bookmark"
          label="Saved"
          spokenLabel="Saved jobs"
          onPress={() => go.to('SavedJobs')}
        />
      }
      toolbar={<FilterBar filters={filters} onChange={onChange} />}
      lead={
        (hasOnlyOthers || radiologist?.packetStatus !== 'verified') && (
          <>
            <VerificationPrompt />
            <Notice message={hasOnlyOthers && onlyOthers} />
          </>
        )
      }
      list={list}
      news={{
        label: list.newCount > 0 && formatCount(list.newCount, 'new job'),
        show: list.showNew,
      }}
      renderItem={renderJob}
      empty={
        isFiltered ? (
          <EmptyState
            icon="filter"
            title="No jobs match these filters."
            action={<Button kind="secondary" label="Clear filters" onPress={() => onChange({})} />}
          />
        ) : (
          <EmptyState
            icon="search"
            title={noMatch}
            message="New jobs show here as soon as they are posted."
            action={
              <Button kind="secondary" label="Job alerts" onPress={() => go.to('Notifications')} />
            }
          />
        )
      }
    />
  );
}

export default function FeedScreen({ route }: ScreenProps<'Feed'>): ReactNode {
  const [filters, setFilters] = useFeedFilters(route.params);
  return (
    filters && (
      <WithBookings>
        <Feed filters={filters} onChange={setFilters} />
      </WithBookings>
    )
  );
}
