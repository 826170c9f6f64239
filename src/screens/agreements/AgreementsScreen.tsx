import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { useAgreements } from '@/hooks/agreements';
import { useGo } from '@/hooks/navigation';
import { AgreementCard } from './AgreementCard';

export default function AgreementsScreen(): ReactNode {
  const go = useGo();
  return (
    <ListScreen
      title="Agreements"
      onBack={go.back}
      list={useAgreements({ query: {} })}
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
