import type { ReactNode } from 'react';
import { Text } from '@/components/primitives/Text';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { InvoiceList } from './InvoiceList';

export default function InvoicesOfScreen({ route }: ScreenProps<'InvoicesOf'>): ReactNode {
  const go = useGo();
  const { name, facilityId, radiologistId, agreementId } = route.params ?? {};
  return (
    <InvoiceList title="Invoices" onBack={go.back} of={{ facilityId, radiologistId, agreementId }}>
      {!!name && <Text variant="heading">{name}</Text>}
      {!facilityId && (
        <Text color="muted">The amounts are of whole invoices, which can hold other work too.</Text>
      )}
    </InvoiceList>
  );
}
