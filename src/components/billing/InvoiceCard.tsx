import type { ReactNode } from 'react';
import { formatDay } from '@/helpers/format/dates';
import { joinFacts } from '@/helpers/format/job';
import { formatMoney } from '@/helpers/format/money';
import type { Day } from '@/types/fields';
import type { Invoice, InvoiceStatus } from '@/types/invoices';
import { Badge } from '../primitives/Badge';
import { Card } from '../primitives/Card';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

const statusLabels: Record<InvoiceStatus, string> = {
  open: 'Open',
  paid: 'Paid',
  void: 'Void',
  credited: 'Credited',
};

export function InvoiceCard({ invoice, today }: { invoice: Invoice; today: Day }): ReactNode {
  return (
    <Card gap="xs" testID="invoice">
      <Row spreads>
        <Text variant="title" isTabular>
          {formatMoney(invoice.totalCents)}
        </Text>
        <Badge
          label={statusLabels[invoice.status]}
          tone={invoice.status === 'open' ? 'warning' : 'neutral'}
        />
      </Row>
      <Text weight={600}>{invoice.kind === 'placement' ? 'Placement fee' : 'Monthly invoice'}</Text>
      {invoice.lines.map((line) => (
        <Text key={line.id}>{joinFacts(line.radiologistName, line.title)}</Text>
      ))}
      <Text variant="small" color="muted">
        {joinFacts(invoice.number, `Due ${formatDay(invoice.dueOn, today)}`)}
      </Text>
    </Card>
  );
}
