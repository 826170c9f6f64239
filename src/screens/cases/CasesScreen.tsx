import type { ReactNode } from 'react';
import { Badge } from '@/components/primitives/Badge';
import { Card } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { Screen } from '@/components/primitives/Screen';
import { useGo } from '@/hooks/navigation';
import { useTabCounts } from '@/hooks/tabCounts';
import { caseKinds } from './caseKinds';

export default function CasesScreen(): ReactNode {
  const go = useGo();
  const counts = useTabCounts();
  return (
    <Screen title="Cases">
      {caseKinds.map(({ name, ...row }) => (
        <Card key={name}>
          <ListRow
            {...row}
            trailing={
              counts[name] ? <Badge tone="warning" label={`${counts[name]} waiting`} /> : null
            }
            onPress={() => go.to(name)}
          />
        </Card>
      ))}
    </Screen>
  );
}
