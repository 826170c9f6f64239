import { useState, type ReactNode } from 'react';
import { RadioChips } from '@/components/primitives/Choices';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { TextField } from '@/components/primitives/TextField';
import { useModeratedFacilities, useModeratedPostings } from '@/hooks/moderation';
import { useGo } from '@/hooks/navigation';
import { maxSearchLength } from '@/types/contract';
import { FacilityCard, PostingCard } from './ModerationCards';

const views = { postings: 'Open postings', facilities: 'Facilities' };

interface ListProps {
  search: string;
  frame: { title: string; onBack: () => void; toolbar: ReactNode; empty: ReactNode };
}

function Postings({ search, frame }: ListProps): ReactNode {
  const list = useModeratedPostings({ query: { search } });
  return (
    <ListScreen
      {...frame}
      list={list}
      renderItem={(posting) => <PostingCard posting={posting} />}
    />
  );
}

function Facilities({ search, frame }: ListProps): ReactNode {
  const list = useModeratedFacilities({ query: { search } });
  return (
    <ListScreen
      {...frame}
      list={list}
      renderItem={(facility) => <FacilityCard facility={facility} />}
    />
  );
}

export default function ModerationScreen(): ReactNode {
  const go = useGo();
  const [view, setView] = useState<keyof typeof views>('postings');
  const [search, setSearch] = useState('');
  const List = view === 'postings' ? Postings : Facilities;
  return (
    <List
      search={search.trim()}
      frame={{
        title: 'Moderation',
        onBack: go.back,
        toolbar: (
          <>
            <RadioChips label="Show" options={views} value={view} onChange={setView} />
            <TextField
              label="Search"
              enterKeyHint="search"
              maxLength={maxSearchLength}
              value={search}
              onChange={setSearch}
            />
          </>
        ),
        empty: (
          <EmptyState
            icon="search"
            title="Nothing found"
            message="Search by part of a title or of a facility's name."
          />
        ),
      }}
    />
  );
}
