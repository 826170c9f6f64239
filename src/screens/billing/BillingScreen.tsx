import type { ReactNode } from 'react';
import { InvoiceCard } from '@/components/billing/InvoiceCard';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { useToday } from '@/hooks/account';
import { useInvoices } from '@/hooks/billing';

export default function BillingScreen(): ReactNode {
  const today = useToday();
  return (
    <ListScreen
      title="Billing"
      list={useInvoices({ query: {} })}
      empty={
        <EmptyState
          icon="credit-card"
          title="No invoices yet"
          message="Nothing is billed until there is a hire."
        />
      }
      renderItem={(invoice) => <InvoiceCard invoice={invoice} today={today} />}
    />
  );
}
