import type { ReactNode } from 'react';
import { formatMonth } from '@/helpers/format/dates';
import { formatEntryCount } from '@/helpers/format/timesheets';
import { addCharges, feePercent } from '@/helpers/rules/fees';
import { waitingTotals } from '@/helpers/rules/waitingMonths';
import { warningLabels } from '@/helpers/wording/timesheets';
import type { WaitingMonth } from '@/types/timesheetMonths';
import { entryWarning } from '@/types/timesheets';
import { ExclusionNotice } from '../agreements/ExclusionNotice';
import { Badge } from '../primitives/Badge';
import { Card } from '../primitives/Card';
import { Row, Stack } from '../primitives/Stack';
import { SumRow } from '../primitives/SumRow';
import { Text } from '../primitives/Text';
import { AgainstEstimate } from './AgainstEstimate';
import { RateSums } from './RateSums';

/** How many entries wait, and how many of them carry each warning. */
export function WaitingBadges({
  month: { entries, isFlagged },
}: {
  month: WaitingMonth;
}): ReactNode {
  return (
    <Row gap="xs" wraps>
      <Badge label={formatEntryCount(entries.length)} />
      {isFlagged && <Badge tone="danger" label="Overdue" />}
      {entryWarning.options.map((warning) => {
        const { length } = entries.filter(({ warnings }) => warnings.includes(warning));
        return (
          length > 0 && (
            <Badge key={warning} tone="warning" label={`${warningLabels[warning]}: ${length}`} />
          )
        );
      })}
    </Row>
  );
}

export function WaitingMonthCard({
  month,
  children,
}: {
  month: WaitingMonth;
  children: ReactNode;
}): ReactNode {
  const totals = waitingTotals(month);
  const { workCents, feeCents } = addCharges(totals);
  return (
    <Card testID="waiting month">
      <Stack gap="none">
        <Text variant="heading">{month.radiologistName}</Text>
        <Text color="muted">
          {formatMonth(month.month)} · {month.title}
        </Text>
      </Stack>
      <ExclusionNotice about={month} />
      <WaitingBadges month={month} />
      <RateSums pay={month} totals={totals}>
        <SumRow label={`Platform fee ${feePercent}%`} cents={feeCents} />
        <SumRow kind="total" label="Total" cents={workCents + feeCents} />
      </RateSums>
      <AgainstEstimate total={month.runningTotal} rateUnit={month.rateUnit} reader="facility" />
      <Row wraps>{children}</Row>
    </Card>
  );
}
