import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Screen } from '@/components/primitives/Screen';
import { EmptyState } from '@/components/primitives/States';
import { useGo } from '@/hooks/navigation';
import { takenDown } from '@/types/postings';

/** What a radiologist sees in place of a job that an operator took down. */
export function TakenDownScreen(): ReactNode {
  const go = useGo();
  return (
    <Screen title="Job" onBack={go.back}>
      <EmptyState
        icon="slash"
        title="This job was taken down"
        message={takenDown.message}
        action={<Button label="See open jobs" onPress={() => go.to('Feed')} />}
      />
    </Screen>
  );
}
