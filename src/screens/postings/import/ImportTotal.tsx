import type { ReactNode } from 'react';
import { Card, Divider } from '@/components/primitives/Card';
import { SumRow } from '@/components/primitives/SumRow';
import { Text } from '@/components/primitives/Text';
import { formatCount } from '@/helpers/format/money';
import { feePercent, type Charge } from '@/helpers/rules/fees';
import { shiftCountOf } from '@/helpers/rules/shiftGroups';
import { formatTitles } from '@/helpers/wording/coverage';
import type { PlannedGroup } from '@/hooks/importPlan';
import { nameOf } from './GroupCard';

export function ImportTotal({ groups, cost }: { groups: PlannedGroup[]; cost: Charge }): ReactNode {
  const unready = groups.filter(({ postings }) => postings.errors);
  const count = groups.reduce(
    (sum, { group, postings }) => sum + (postings.errors ? 0 : shiftCountOf(group)),
    0,
  );
  return (
    <Card gap="sm">
      {count > 0 && (
        <>
          <SumRow label="Radiologists receive" cents={cost.workCents} />
          <SumRow label={`Platform fee ${feePercent}%`} cents={cost.feeCents} />
          <Divider />
          <SumRow
            kind="total"
            label={`If ${formatCount(count, 'shift fills', 'shifts fill')}`}
            cents={cost.workCents + cost.feeCents}
          />
        </>
      )}
      <Text variant="small" color="muted">
        The {feePercent}% fee is due only on a hire.
        {unready.length > 0 && ` Not counted until answered: ${formatTitles(unready.map(nameOf))}.`}
      </Text>
    </Card>
  );
}
