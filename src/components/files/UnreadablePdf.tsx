import type { ReactNode } from 'react';
import { EmptyState } from '../primitives/States';

export function UnreadablePdf(): ReactNode {
  return (
    <EmptyState
      icon="file"
      title="This PDF cannot be shown here"
      message="It may be damaged or have a password. Save it, and open it in another app."
    />
  );
}
