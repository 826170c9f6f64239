import { useState, type ReactNode } from 'react';
import { RadioChips } from '@/components/primitives/Choices';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { TextField } from '@/components/primitives/TextField';
import { useFoundAgreements, useFoundFacilities, useFoundPeople } from '@/hooks/books';
import { useGo } from '@/hooks/navigation';
import { maxSearchLength } from '@/types/contract';
import { AgreementCard, FacilityCard, PersonCard } from './FoundCards';

const views = { people: 'People', facilities: 'Facilities', agreements: 'Agreements' };
const searchedBy = {
  people: 'Name, e-mail, NPI or facility',
  facilities: 'Name, city or billing contact',
  agreements: 'Radiologist, facility, title or site',
};

interface ListProps {
  query: { search: string; limit: number };
  frame: { title: string; onBack: () => void; toolbar: ReactNode; empty: ReactNode };
}

function People({ query, frame }: ListProps): ReactNode {
  return (
    <ListScreen
      {...frame}
      hasColumns
      list={useFoundPeople({ query })}
      renderItem={(one) => <PersonCard {...one} />}
    />
  );
}

function Facilities({ query, frame }: ListProps): ReactNode {
  return (
    <ListScreen
      {...frame}
      hasColumns
      list={useFoundFacilities({ query })}
      renderItem={(one) => <FacilityCard {...one} />}
    />
  );
}

function Agreements({ query, frame }: ListProps): ReactNode {
  return (
    <ListScreen
      {...frame}
      hasColumns
      list={useFoundAgreements({ query })}
      renderItem={(one) => <AgreementCard {...one} />}
    />
  );
}

const lists = { people: People, facilities: Facilities, agreements: Agreements };

export default function LookUpScreen(): ReactNode {
  const go = useGo();
  const [view, setView] = useState<keyof typeof views>('people');
  const [search, setSearch] = useState('');
  const List = lists[view];
  return (
    <List
      query={{ search: search.trim(), limit: 20 }}
      frame={{
        title: 'Look up',
        onBack: go.back,
        toolbar: (
          <>
            <RadioChips label="Show" options={views} value={view} onChange={setView} />
            <TextField
              label="Search"
              placeholder={searchedBy[view]}
              enterKeyHint="search"
              autoCorrect={false}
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
            message="Try a shorter part of a name. Someone who deleted their account is found only in agreements."
          />
        ),
      }}
    />
  );
}
