import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { ListScreen } from '@/components/primitives/ListScreen';
import { Notice } from '@/components/primitives/Notice';
import { EmptyState } from '@/components/primitives/States';
import { filterParams, filtersAsText } from '@/helpers/rules/feedFilters';
import { useAccount } from '@/hooks/account';
import { useFeed } from '@/hooks/feed';
import { useFeedFilters } from '@/hooks/feedFilters';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import type { FeedCard } from '@/types/feed';
import { VerificationPrompt } from '../verification/VerificationPrompt';
import { FeedItem } from './FeedItem';
import { FilterBar } from './filters/FilterBar';
import type { FilterProps } from './filters/FilterSheet';

const noMatch = 'No open roles match your subspecialties yet.';

function renderJob(job: FeedCard): ReactElement {
  return <FeedItem job={job} />;
}

function Feed({ filters, onChange }: FilterProps): ReactNode {
  const go = useGo();
  const { radiologist } = useAccount();
  const list = useFeed({ query: filterParams(filters) });
  const isFiltered = filtersAsText(filters) !== '';
  // The best match comes first, so if it has nothing in common, none has.
  const hasOnlyOthers = list.data?.[0]?.subspecialties.every(
    (one) => !radiologist?.subspecialties.includes(one),
  );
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
  return filters && <Feed filters={filters} onChange={setFilters} />;
}
