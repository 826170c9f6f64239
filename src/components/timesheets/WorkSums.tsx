import type { ReactNode } from 'react';
import { formatQuantityOf } from '@/helpers/format/rateKinds';
import { addCharges, feePercent } from '@/helpers/rules/fees';
import { rateOf, totalsByRate, type RateTotal } from '@/helpers/rules/pay';
import type { Pay } from '@/types/pay';
import type { MonthTotal } from '@/types/timesheets';
import type { Side } from '@/types/vocabulary';
import { Stack } from '../primitives/Stack';
import { SumRow } from '../primitives/SumRow';

interface Props {
  agreement: Pay;
  months: MonthTotal[];
  reader: Side;
}

/** Rounded by month and rate, as invoices are. */
export function WorkSums({ agreement, months, reader }: Props): ReactNode {
  const totalsOf = (part: 'confirmedQuantity' | 'openQuantity'): RateTotal[] =>
    totalsByRate(
      agreement,
      months.map((month) => ({ ...month, quantity: month[part] })),
    );
  const confirmed = totalsOf('confirmedQuantity');
  const nothing = { ...rateOf(agreement, null), quantity: 0, workCents: 0 };
  return (
    <Stack gap="xs">
      {(confirmed.length > 0 ? confirmed : [nothing]).map((total) => (
        <SumRow
          key={total.rateKind}
          kind="total"
          label={`Confirmed, ${formatQuantityOf(total)}`}
          cents={total.workCents}
        />
      ))}
      {reader === 'facility' && (
        <SumRow label={`Platform fee ${feePercent}%`} cents={addCharges(confirmed).feeCents} />
      )}
      {totalsOf('openQuantity').map((total) => (
        <SumRow
          key={total.rateKind}
          kind="minor"
          label={`Not yet confirmed, ${formatQuantityOf(total)}`}
          cents={total.workCents}
        />
      ))}
    </Stack>
  );
}
