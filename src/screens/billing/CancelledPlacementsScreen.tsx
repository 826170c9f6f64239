import type { ReactNode } from 'react';
import { InvoiceCard } from '@/components/billing/InvoiceCard';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { useToday } from '@/hooks/account';
import { useCancelledPlacements } from '@/hooks/billing';
import { useGo } from '@/hooks/navigation';

export default function CancelledPlacementsScreen(): ReactNode {
  const go = useGo();
  const today = useToday();
  return (
    <ListScreen
      title="Cancelled placements"
      onBack={go.back}
      list={useCancelledPlacements({ query: {} })}
      empty={
        <EmptyState
          icon="check-circle"
          title="Nothing to decide"
          message="When a permanent hire's agreement is cancelled, its invoice waits here to be voided, credited or kept."
        />
      }
      renderItem={(invoice) => (
        <InvoiceCard
          invoice={invoice}
          today={today}
          namesFacility
          onPress={() => go.to('Invoice', { id: invoice.id })}
        />
      )}
    />
  );
}
