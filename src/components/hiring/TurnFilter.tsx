import type { ReactNode } from 'react';
import { RadioChips } from '../primitives/Choices';
import { EmptyState } from '../primitives/States';

export type Turn = 'mine' | undefined;

const options = { all: 'All', mine: 'Your turn' };

export function TurnFilter({
  turn,
  onChange,
}: {
  turn: Turn;
  onChange: (turn: Turn) => void;
}): ReactNode {
  return (
    <RadioChips
      label="Show"
      options={options}
      value={turn ?? 'all'}
      onChange={(choice) => onChange(choice === 'mine' ? choice : undefined)}
    />
  );
}

export function NothingWaits(): ReactNode {
  return (
    <EmptyState
      icon="check-circle"
      title="Nothing waits for you"
      message="Whatever needs your answer or your signature shows here."
    />
  );
}
