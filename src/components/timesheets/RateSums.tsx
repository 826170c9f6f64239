import type { ReactNode } from 'react';
import { formatWork } from '@/helpers/format/invoices';
import { addCharges, feePercent } from '@/helpers/rules/fees';
import type { RateTotal } from '@/helpers/rules/pay';
import type { Side } from '@/types/vocabulary';
import { Stack } from '../primitives/Stack';
import { SumRow } from '../primitives/SumRow';

/** A line for each rate, then the total. A facility's includes the fee. */
export function RateSums({ totals, reader }: { totals: RateTotal[]; reader: Side }): ReactNode {
  const { workCents, feeCents } = addCharges(totals);
  const hasFee = reader === 'facility';
  return (
    <Stack gap="xs">
      {totals.map((total) => (
        <SumRow key={total.rateKind} label={formatWork(total)} cents={total.workCents} />
      ))}
      {hasFee && <SumRow label={`Platform fee ${feePercent}%`} cents={feeCents} />}
      <SumRow kind="total" label="Total" cents={workCents + (hasFee ? feeCents : 0)} />
    </Stack>
  );
}
