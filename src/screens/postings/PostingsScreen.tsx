import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { JobCard } from '@/components/jobs/JobCard';
import { Badge } from '@/components/primitives/Badge';
import { Button, IconButton } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { RadioChips } from '@/components/primitives/Choices';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { TextField } from '@/components/primitives/TextField';
import { useIsWide } from '@/components/theme/useTheme';
import { formatCount } from '@/helpers/format/money';
import { matchesSearch } from '@/helpers/rules/postingSearch';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import { useDrafts, useFacilityFacts } from '@/hooks/postingDrafts';
import { useOwnPostings } from '@/hooks/postings';
import type { OwnPosting, PostingStatus } from '@/types/postings';
import { AgreementsRow } from '../agreements/AgreementsRow';
import { DraftList } from './DraftList';
import { ScheduleLinks } from './ScheduleLinks';
import { StatusBadge } from './StatusBadge';
import { usePostingTable } from './usePostingTable';

type Filter = PostingStatus | 'all';
const filters: Record<Filter, string> = {
  all: 'All',
  open: 'Open',
  draft: 'Drafts',
  filled: 'Filled',
  closed: 'Closed',
};

const draftsShownAtFirst = 3;
const searchPauseMilliseconds = 250;

function PostingCard({ posting }: { posting: OwnPosting }): ReactNode {
  const go = useGo();
  const { id, status, applicantCount, newApplicantCount } = posting;
  return (
    <JobCard
      job={posting}
      omitsFacility
      today={useToday()}
      onPress={() => go.to('Applicants', { id })}
      badges={
        <>
          <StatusBadge status={status} />
          {status !== 'draft' && (
            <Badge icon="users" label={formatCount(applicantCount, 'applicant')} />
          )}
          {newApplicantCount > 0 && (
            <Badge tone="warning" icon="bell" label={`${newApplicantCount} new`} />
          )}
        </>
      }
    />
  );
}

export default function PostingsScreen(): ReactNode {
  const go = useGo();
  const isWide = useIsWide();
  const [filter, setFilter] = useState<Filter>('all');
  const [typed, setTyped] = useState<string | null>(null);
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed?.trim() ?? ''), searchPauseMilliseconds);
    return () => clearTimeout(timer);
  }, [typed]);
  const postings = useOwnPostings({
    query: { status: filter === 'all' ? undefined : filter, search: search || undefined },
  });
  const { drafts: allDrafts, remove } = useDrafts();
  // Fetched now, so that the form opens at once.
  useFacilityFacts({});

  const drafts = ['all', 'draft'].includes(filter)
    ? allDrafts.filter(({ form }) => matchesSearch(form, search))
    : [];
  const shownDrafts = filter === 'all' ? drafts.slice(0, draftsShownAtFirst) : drafts;
  const linksAgreements = !isWide && filter === 'all' && typed === null && !!postings.data?.length;
  const postButton = <Button icon="plus" label="Post a job" onPress={() => go.to('PostJob')} />;

  function showAll(): void {
    setFilter('all');
    setTyped(null);
  }

  return (
    <ListScreen
      title="My postings"
      actions={
        <>
          {isWide && <ScheduleLinks />}
          {typed === null && (
            <IconButton icon="search" label="Search postings" onPress={() => setTyped('')} />
          )}
          {isWide && postButton}
        </>
      }
      footer={!isWide && postButton}
      toolbar={
        <>
          {typed !== null && (
            <TextField
              label="Search"
              placeholder="Title, place, rate or subspecialty"
              value={typed}
              onChange={setTyped}
              inputMode="search"
              maxLength={100}
              autoFocus
              autoCorrect={false}
              accessory={
                <IconButton icon="x" label="Stop searching" onPress={() => setTyped(null)} />
              }
            />
          )}
          <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.filters}>
            <RadioChips label="Status" options={filters} value={filter} onChange={setFilter} />
          </ScrollView>
        </>
      }
      lead={
        (drafts.length > 0 || !isWide) && (
          <>
            {!isWide && <ScheduleLinks />}
            {linksAgreements && (
              <Card>
                <AgreementsRow />
              </Card>
            )}
            {drafts.length > 0 && <DraftList drafts={shownDrafts} onDelete={remove} />}
            {shownDrafts.length < drafts.length && (
              <Button
                kind="link"
                label={`All ${drafts.length} drafts`}
                onPress={() => setFilter('draft')}
              />
            )}
          </>
        )
      }
      list={postings}
      table={usePostingTable()}
      empty={
        drafts.length === 0 &&
        (filter === 'all' && search === '' ? (
          <EmptyState
            icon="clipboard"
            title="No postings yet"
            message="Post your first job. It takes about a minute, and costs nothing until you hire."
          />
        ) : (
          <EmptyState
            icon="search"
            title="No postings match"
            action={<Button kind="secondary" label="Show all postings" onPress={showAll} />}
          />
        ))
      }
      renderItem={(posting) => <PostingCard posting={posting} />}
    />
  );
}

const styles = StyleSheet.create({ filters: { flexGrow: 0 } });
