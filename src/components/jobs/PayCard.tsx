import type { ReactNode } from 'react';
import { formatQuantity } from '@/helpers/format/job';
import { formatAmount } from '@/helpers/format/money';
import { estimateOf, type PricedWork } from '@/helpers/rules/estimate';
import { Card } from '../primitives/Card';
import { Text } from '../primitives/Text';
import { Rate } from './Rate';

/** What the radiologist is paid, that nothing comes out of it, and when it arrives. */
export function PayCard({ work }: { work: PricedWork }): ReactNode {
  const estimate = estimateOf(work);
  const total = estimate
    ? `${formatAmount(estimate.workCents)} for ${formatQuantity(estimate, work.rateUnit)}. `
    : '';
  return (
    <Card isTinted gap="xs">
      <Rate rateCents={work.rateCents} rateUnit={work.rateUnit} />
      <Text>{total}You keep all of it.</Text>
      <Text variant="small" color="muted">
        {work.rateUnit === 'salary'
          ? 'First-year base salary, paid to you by the facility.'
          : "Paid by direct deposit once the facility pays the month's invoice."}
      </Text>
    </Card>
  );
}
