import type { ReactNode } from 'react';
import type { RateTotal } from '@/helpers/rules/pay';
import type { NamedPay } from '@/helpers/wording/pay';
import { formatRateTotal } from '@/helpers/wording/timesheets';
import { Stack } from '../primitives/Stack';
import { SumRow } from '../primitives/SumRow';

interface Props {
  pay: Required<NamedPay>;
  totals: RateTotal[];
  /** Further lines, after those of the rates. */
  children: ReactNode;
}

export function RateSums({ pay, totals, children }: Props): ReactNode {
  return (
    <Stack gap="xs">
      {totals.map((total) => (
        <SumRow key={total.rateKind} label={formatRateTotal(total, pay)} cents={total.workCents} />
      ))}
      {children}
    </Stack>
  );
}
