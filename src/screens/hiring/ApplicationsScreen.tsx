import { useState, type ReactNode } from 'react';
import { NothingWaits, TurnFilter, type Turn } from '@/components/hiring/TurnFilter';
import { Button } from '@/components/primitives/Button';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { useOwnApplications } from '@/hooks/hiring';
import { useGo } from '@/hooks/navigation';
import { ApplicationCard } from './ApplicationCard';
import { Invitations } from './Invitation';

export default function ApplicationsScreen(): ReactNode {
  const go = useGo();
  const [turn, setTurn] = useState<Turn>();
  const list = useOwnApplications({ query: { turn } });
  const hasNone = turn === undefined && list.data?.length === 0;
  return (
    <ListScreen
      title="My applications"
      toolbar={!hasNone && <TurnFilter turn={turn} onChange={setTurn} />}
      lead={<Invitations />}
      list={list}
      empty={
        turn ? (
          <NothingWaits />
        ) : (
          <EmptyState
            icon="file-text"
            title="No applications yet"
            message="Each job that you apply to shows here, with where it stands."
            action={<Button label="Browse jobs" onPress={() => go.to('Feed')} />}
          />
        )
      }
      renderItem={(application) => (
        <ApplicationCard
          application={application}
          onPress={() => go.to('Application', { id: application.id })}
        />
      )}
    />
  );
}
