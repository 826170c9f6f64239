import { useMemo } from 'react';
import { invoiceStanding, peopleOn } from '@/components/billing/InvoiceCard';
import { Badge } from '@/components/primitives/Badge';
import { Cell } from '@/components/primitives/table/Cell';
import type { Column, TableSpec } from '@/components/primitives/table/columns';
import { formatShortDay } from '@/helpers/format/dates';
import { formatInvoiceSubject } from '@/helpers/format/invoices';
import { formatCount, formatMoney } from '@/helpers/format/money';
import { isCancelled } from '@/helpers/rules/ledger';
import { sumOf } from '@/helpers/rules/sortRows';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import type { Day } from '@/types/fields';
import type { Invoice } from '@/types/invoices';

function amountColumn(heading: string, centsOf: (invoice: Invoice) => number): Column<Invoice> {
  return {
    heading,
    width: 120,
    isNumeric: true,
    cell: (invoice) => formatMoney(centsOf(invoice)),
    sortBy: centsOf,
    total: (all) =>
      formatMoney(sumOf(all, (invoice) => (isCancelled(invoice) ? 0 : centsOf(invoice)))),
  };
}

function columnsOn(today: Day, namesFacility: boolean): Column<Invoice>[] {
  const whose = (invoice: Invoice): string =>
    namesFacility ? invoice.facilityName : peopleOn(invoice);
  return [
    {
      heading: 'Invoice',
      width: 150,
      cell: (invoice) => <Cell text={invoice.number} detail={formatInvoiceSubject(invoice)} />,
      sortBy: ({ number }) => number,
      total: (all) => formatCount(all.length, 'invoice'),
    },
    {
      heading: namesFacility ? 'Facility' : 'Radiologists',
      width: 200,
      cell: (invoice) => <Cell text={whose(invoice)} detail={namesFacility && peopleOn(invoice)} />,
      sortBy: whose,
    },
    {
      heading: 'Due',
      width: 110,
      isOptional: true,
      cell: ({ dueOn }) => formatShortDay(dueOn, today),
      sortBy: ({ dueOn }) => dueOn,
    },
    {
      heading: 'Status',
      width: 120,
      cell: (invoice) => <Badge {...invoiceStanding(invoice, today)} />,
      sortBy: (invoice) => invoiceStanding(invoice, today).label,
    },
    { ...amountColumn('Fee', ({ feeCents }) => feeCents), isOptional: true },
    {
      ...amountColumn('Total', ({ totalCents }) => totalCents),
      cell: (invoice) => (
        <Cell
          text={formatMoney(invoice.totalCents)}
          detail={isCancelled(invoice) && 'Not counted'}
        />
      ),
    },
    amountColumn('Balance', ({ balanceCents }) => balanceCents),
  ];
}

export function useInvoiceTable(namesFacility: boolean): TableSpec<Invoice> {
  const go = useGo();
  const today = useToday();
  return useMemo(
    () => ({
      columns: columnsOn(today, namesFacility),
      onOpen: ({ id }) => go.to('Invoice', { id }),
    }),
    [go, today, namesFacility],
  );
}
