import type { ReactNode } from 'react';
import { Card, Divider } from '@/components/primitives/Card';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { useDeskRoom } from '@/components/primitives/ScreenFrame';
import { Section } from '@/components/primitives/Section';
import { Row, Stack } from '@/components/primitives/Stack';
import { SumRow } from '@/components/primitives/SumRow';
import { columnsThatFit, type Column } from '@/components/primitives/table/columns';
import { Table } from '@/components/primitives/table/Table';
import { Text } from '@/components/primitives/Text';
import { formatMonth } from '@/helpers/format/dates';
import { formatMoney } from '@/helpers/format/money';
import { sumOf } from '@/helpers/rules/sortRows';
import { useBooks } from '@/hooks/books';
import { useGo } from '@/hooks/navigation';
import type { BookMonth } from '@/types/books';

const monthSums = Object.entries({
  'Fees earned': 'feesCents',
  'Written off': 'writtenOffCents',
  Received: 'receivedCents',
  Refunded: 'refundedCents',
  'Paid out': 'paidOutCents',
} as const);

const columns: Column<BookMonth>[] = [
  {
    heading: 'Month',
    width: 160,
    cell: ({ month }) => formatMonth(month),
    total: () => 'All time',
  },
  ...monthSums.map(([heading, field]): Column<BookMonth> => ({
    heading,
    width: 140,
    isNumeric: true,
    cell: (month) => formatMoney(month[field]),
    total: (all) => formatMoney(sumOf(all, (month) => month[field])),
  })),
];

function Sums({ title, sums }: { title: string; sums: Record<string, number> }): ReactNode {
  return (
    <Section title={title}>
      <Card gap="sm" testID={title}>
        {Object.entries(sums).map(([label, cents]) => (
          <SumRow key={label} label={label} cents={cents} />
        ))}
        <Divider />
        <SumRow label="Total" cents={sumOf(Object.values(sums), (cents) => cents)} kind="total" />
      </Card>
    </Section>
  );
}

function MonthsCard({ title, months }: { title: string; months: BookMonth[] }): ReactNode {
  return (
    <Card gap="xs">
      <Text weight={600}>{title}</Text>
      {monthSums.map(([label, field]) => (
        <SumRow key={label} label={label} cents={sumOf(months, (month) => month[field])} />
      ))}
    </Card>
  );
}

export default function BooksScreen(): ReactNode {
  const go = useGo();
  const remote = useBooks({});
  const isDesk = columnsThatFit(columns, useDeskRoom()) !== null;
  if (!remote.data) return <PendingScreen title="Books" onBack={go.back} remote={remote} />;
  const { receivables, payOwed, partPaymentsCents, refundsOwedCents } = remote.data;
  const months = remote.data.months.map((month) => ({ ...month, id: month.month }));
  const parts = Object.entries<Record<string, number>>({
    Receivables: {
      'Not yet due': receivables.notDueCents,
      '1–30 days late': receivables.upTo30Cents,
      '31–60 days late': receivables.upTo60Cents,
      '61–90 days late': receivables.upTo90Cents,
      'Over 90 days late': receivables.over90Cents,
    },
    'Pay owed': {
      'Not yet invoiced': payOwed.uninvoicedCents,
      'Invoice unpaid': payOwed.awaitingPaymentCents,
      'To send': payOwed.scheduledCents,
      'Returned by bank': payOwed.failedCents,
    },
    "Facilities' money held": {
      'Part payments': partPaymentsCents,
      'Refunds to send': refundsOwedCents,
    },
  }).map(([title, sums]) => (
    <Stack key={title} grows={isDesk}>
      <Sums title={title} sums={sums} />
    </Stack>
  ));
  return (
    <Screen title="Books" onBack={go.back} onRefresh={remote.refresh} usesWidth={isDesk}>
      {isDesk ? (
        <Row gap="lg" align="flex-start">
          {parts}
        </Row>
      ) : (
        parts
      )}
      <Section title="By month">
        <Text variant="small" color="muted">
          A fee counts in the month that its invoice was paid, less any write-off. A later credit
          removes it.
        </Text>
        {isDesk ? (
          <Table label="By month" columns={columns} rows={months} all={months} />
        ) : (
          <>
            <MonthsCard title="All time" months={months} />
            {months.map((month) => (
              <MonthsCard key={month.id} title={formatMonth(month.month)} months={[month]} />
            ))}
          </>
        )}
      </Section>
    </Screen>
  );
}
