import type { ReactNode } from 'react';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { Text } from '@/components/primitives/Text';
import { useFoundAgreements } from '@/hooks/books';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { AgreementCard } from './FoundCards';

export default function AgreementsOfScreen({ route }: ScreenProps<'AgreementsOf'>): ReactNode {
  const go = useGo();
  const { name, facilityId, radiologistId } = route.params ?? {};
  return (
    <ListScreen
      title="Agreements"
      onBack={go.back}
      hasColumns
      list={useFoundAgreements({ query: { facilityId, radiologistId } })}
      lead={!!name && <Text variant="heading">{name}</Text>}
      empty={
        <EmptyState
          icon="edit-3"
          title="No agreements"
          message="One is made when a radiologist accepts an offer."
        />
      }
      renderItem={(agreement) => <AgreementCard {...agreement} />}
    />
  );
}
