import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Sheet } from '@/components/primitives/Sheet';
import { Row } from '@/components/primitives/Stack';
import type { FeedFilters } from '@/types/feed';

export interface FilterProps {
  filters: FeedFilters;
  onChange: (filters: FeedFilters) => void;
}

export interface FilterSheetProps {
  title: string;
  filters: FeedFilters;
  /** Changes these filters at once, and leaves the others. */
  update: (changes: FeedFilters) => void;
  onClose: () => void;
}

interface Props extends FilterSheetProps {
  /** The filters that "Clear" takes away. */
  holds: (keyof FeedFilters)[];
  onShow?: () => void;
  children: ReactNode;
}

export function FilterSheet({ title, holds, update, onClose, onShow, children }: Props): ReactNode {
  function clear(): void {
    update(Object.fromEntries(holds.map((name) => [name, undefined])));
    onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Row>
          <Button kind="secondary" label="Clear" onPress={clear} />
          <Button grows label="Show jobs" onPress={onShow ?? onClose} />
        </Row>
      }
    >
      {children}
    </Sheet>
  );
}
