import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { useIsWide } from '@/components/theme/useTheme';
import { useAgreements } from '@/hooks/agreements';
import { useGo } from '@/hooks/navigation';
import { AgreementCard } from './AgreementCard';
import { useAgreementTable } from './useAgreementTable';

export default function AgreementsScreen(): ReactNode {
  const go = useGo();
  return (
    <ListScreen
      title="Agreements"
      onBack={useIsWide() ? undefined : go.back}
      list={useAgreements({ query: {} })}
      table={useAgreementTable()}
      renderItem={(agreement) => <AgreementCard agreement={agreement} />}
      empty={
        <EmptyState
          icon="edit-3"
          title="No agreements yet"
          message="When a radiologist accepts your offer, its agreement is here for you both to sign."
          action={<Button label="See your postings" onPress={() => go.to('Postings')} />}
        />
      }
    />
  );
}
