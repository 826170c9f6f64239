import { useState, type ReactNode } from 'react';
import { InvoiceCard } from '@/components/billing/InvoiceCard';
import { RadioChips } from '@/components/primitives/Choices';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { useAccount, useToday } from '@/hooks/account';
import { useInvoices } from '@/hooks/billing';
import { useGo } from '@/hooks/navigation';
import { useIsDemo } from '@/hooks/session';
import { DemoClock } from './DemoClock';

const filters = { all: 'All', open: 'Open', paid: 'Paid' };

export default function BillingScreen(): ReactNode {
  const go = useGo();
  const today = useToday();
  const isOperator = !useAccount().facility;
  const [filter, setFilter] = useState<keyof typeof filters>('all');
  return (
    <ListScreen
      title="Billing"
      list={useInvoices({ query: filter === 'all' ? {} : { status: filter } })}
      toolbar={<RadioChips label="Show" options={filters} value={filter} onChange={setFilter} />}
      lead={useIsDemo() && <DemoClock />}
      empty={
        <EmptyState
          icon="credit-card"
          title={filter === 'all' ? 'No invoices yet' : `No ${filter} invoices`}
          message="Confirmed work is invoiced on the 1st and 8th of each month, and a permanent hire when the offer is accepted."
        />
      }
      renderItem={(invoice) => (
        <InvoiceCard
          invoice={invoice}
          today={today}
          namesFacility={isOperator}
          onPress={() => go.to('Invoice', { id: invoice.id })}
        />
      )}
    />
  );
}
