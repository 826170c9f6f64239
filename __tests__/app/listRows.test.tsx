import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ListScreen } from '@/components/primitives/ListScreen';
import { TextField } from '@/components/primitives/TextField';
import { WidthContext } from '@/components/theme/useTheme';

// The list draws again on timers of its own.
jest.useFakeTimers();

function Reason({ id }) {
  const [reason, setReason] = useState('');
  return <TextField label={`Reason for ${id}`} value={reason} onChange={setReason} />;
}

function Letters({ ids, isGrid = false }) {
  const data = [...ids].map((id) => ({ id }));
  const list = { data, failure: undefined, hasMore: false, loadMore() {}, async refresh() {} };
  return (
    <WidthContext value={isGrid ? 'wide' : 'usual'}>
      <ListScreen
        title="Letters"
        list={list}
        empty={null}
        hasColumns
        renderItem={(item) => <Reason {...item} />}
      />
    </WidthContext>
  );
}

function typedReasons() {
  const typed = screen.getAllByLabelText(/^Reason for/).filter(({ props }) => props.value);
  return typed.map(({ props }) => `${props['aria-label']}: ${props.value}`);
}

test.each(['DABC', 'CBA', 'BCA', 'AC', 'DEFA'])(
  'what was typed for A stays with A when ABC becomes %s',
  (ids) => {
    render(<Letters ids="ABC" />);
    fireEvent.changeText(screen.getByLabelText('Reason for A'), 'Spam');
    screen.rerender(<Letters ids={ids} />);
    expect(typedReasons()).toEqual(['Reason for A: Spam']);
  },
);

test.each([false, true])(
  'a row does not inherit from the one that it replaces (in a grid: %s)',
  (isGrid) => {
    render(<Letters ids="ABC" isGrid={isGrid} />);
    fireEvent.changeText(screen.getByLabelText('Reason for B'), 'Spam');
    screen.rerender(<Letters ids="ADC" isGrid={isGrid} />);
    expect(screen.getByLabelText('Reason for D')).toBeOnTheScreen();
    expect(typedReasons()).toEqual([]);
  },
);
