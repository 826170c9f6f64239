import { useState, type ReactNode } from 'react';
import { InvoiceCard } from '@/components/billing/InvoiceCard';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { RadioChips } from '@/components/primitives/Choices';
import { useFeedback } from '@/components/primitives/Feedback';
import { ListScreen } from '@/components/primitives/ListScreen';
import type { HeaderProps } from '@/components/primitives/ScreenFrame';
import { Row, Stack } from '@/components/primitives/Stack';
import { EmptyState } from '@/components/primitives/States';
import { SumRow } from '@/components/primitives/SumRow';
import { Text } from '@/components/primitives/Text';
import { TextField } from '@/components/primitives/TextField';
import { useIsWide } from '@/components/theme/useTheme';
import { saveExport } from '@/helpers/client/transferFiles';
import { formatMoney } from '@/helpers/format/money';
import { useAccount, useToday } from '@/hooks/account';
import { useInvoices } from '@/hooks/billing';
import { useBillingTotals } from '@/hooks/books';
import { useGo } from '@/hooks/navigation';
import { bookRoutes, type BillingTotals } from '@/types/books';
import { maxSearchLength } from '@/types/contract';
import type { InvoiceFilter } from '@/types/invoices';
import { useInvoiceTable } from './useInvoiceTable';

const views = { all: 'All', open: 'Open', overdue: 'Overdue', paid: 'Paid' };
const filters: Record<keyof typeof views, InvoiceFilter> = {
  all: {},
  open: { status: 'open' },
  overdue: { overdue: 'true' },
  paid: { status: 'paid' },
};

function Totals({ invoicedCents, balanceCents, overdueCents }: BillingTotals): ReactNode {
  const sums = Object.entries({
    Invoiced: invoicedCents,
    'Still due': balanceCents,
    'Past due': overdueCents,
  });
  return (
    <Card gap="xs" testID="billing totals">
      {useIsWide() ? (
        <Row>
          {sums.map(([label, cents]) => (
            <Stack key={label} gap="none" grows>
              <Text variant="small" color="muted">
                {label}
              </Text>
              <Text variant="heading" isTabular>
                {formatMoney(cents)}
              </Text>
            </Stack>
          ))}
        </Row>
      ) : (
        sums.map(([label, cents]) => <SumRow key={label} label={label} cents={cents} />)
      )}
    </Card>
  );
}

interface Props extends Omit<HeaderProps, 'actions'> {
  /** Whose invoices these are, if not all that the reader may see. */
  of?: InvoiceFilter;
  children?: ReactNode;
}

export function InvoiceList({ of, children, ...frame }: Props): ReactNode {
  const go = useGo();
  const today = useToday();
  const { report } = useFeedback();
  const isOperator = !useAccount().facility;
  const [view, setView] = useState<keyof typeof views>('all');
  const [typed, setTyped] = useState('');
  const search = typed.trim() || undefined;
  const query = { ...of, ...filters[view], search };
  const list = useInvoices({ query });
  const totals = useBillingTotals({ query });
  const download = async (): Promise<unknown> =>
    report(await saveExport(bookRoutes.csv, `Invoices ${today}.csv`, query), 'Your file is ready');
  return (
    <ListScreen
      {...frame}
      actions={
        <Button
          kind="link"
          icon="download"
          label="CSV"
          spokenLabel="Download CSV"
          onPress={download}
          needsConnection
        />
      }
      list={list}
      table={useInvoiceTable(isOperator)}
      toolbar={<RadioChips label="Show" options={views} value={view} onChange={setView} />}
      lead={
        <>
          {children}
          <TextField
            label="Search"
            placeholder="Number, amount, name, site or PO"
            enterKeyHint="search"
            autoCorrect={false}
            maxLength={maxSearchLength}
            value={typed}
            onChange={setTyped}
          />
          {totals.data && totals.data.count > 0 && <Totals {...totals.data} />}
        </>
      }
      empty={
        search ? (
          <EmptyState
            icon="search"
            title="Nothing found"
            message="Search by an invoice's number or exact total, or by part of a name, site, PO number or payment reference."
          />
        ) : (
          <EmptyState
            icon="credit-card"
            title={view === 'all' ? 'No invoices yet' : `No ${view} invoices`}
            message="Confirmed work is invoiced on the 1st and 8th of each month, and a permanent hire when the offer is accepted."
          />
        )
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
