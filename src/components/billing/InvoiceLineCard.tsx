import type { ReactNode } from 'react';
import { formatWork, formatWorkMonth } from '@/helpers/format/invoices';
import { feePercent } from '@/helpers/rules/fees';
import { formatDaysWorked } from '@/helpers/wording/days';
import { formatFeeLine } from '@/helpers/wording/feeLine';
import { joinFacts } from '@/helpers/wording/job';
import type { InvoiceLine } from '@/types/invoices';
import { Card, Divider } from '../primitives/Card';
import { FactLine } from '../primitives/Fact';
import { Stack } from '../primitives/Stack';
import { SumRow } from '../primitives/SumRow';
import { Text } from '../primitives/Text';

interface Props {
  line: InvoiceLine;
  periodMonth: string | null;
  /** Links to what the line bills. */
  children?: ReactNode;
}

export function InvoiceLineCard({ line, periodMonth, children }: Props): ReactNode {
  const { workMonth } = line;
  return (
    <Card gap="sm" testID="invoice line">
      <Stack gap="none">
        <Text weight={600}>{line.radiologistName}</Text>
        <Text variant="small" color="muted">
          {joinFacts(line.title, workMonth && formatWorkMonth(workMonth, periodMonth))}
        </Text>
      </Stack>
      {line.site && <FactLine icon="map-pin" text={line.site} />}
      {line.workDays.length > 0 && (
        <FactLine icon="calendar" text={formatDaysWorked(line.workDays)} />
      )}
      {workMonth ? (
        <SumRow label={formatWork(line)} cents={line.lineTotalCents} />
      ) : (
        <Text>{formatWork(line)}</Text>
      )}
      <SumRow
        label={workMonth ? `Platform fee ${feePercent}%` : 'Placement fee'}
        cents={line.feeCents}
      />
      <FactLine
        icon="check-circle"
        text={`The offer showed “${formatFeeLine(line.offerFeeCents, line.rateUnit, line.rateKind)}”`}
      />
      {children && <Divider />}
      {children}
    </Card>
  );
}
