import type { ReactNode } from 'react';
import { Badge } from '@/components/primitives/Badge';
import { ListRow } from '@/components/primitives/ListRow';
import { useGo } from '@/hooks/navigation';
import { useTabCounts } from '@/hooks/tabCounts';

/** A facility's way to its agreements where there is no sidebar. */
export function AgreementsRow(): ReactNode {
  const go = useGo();
  const toSign = useTabCounts().Agreements ?? 0;
  return (
    <ListRow
      icon="edit-3"
      title="Agreements"
      detail="Everyone you have hired"
      trailing={toSign > 0 && <Badge tone="warning" label={`${toSign} to sign`} />}
      onPress={() => go.to('Agreements')}
    />
  );
}
