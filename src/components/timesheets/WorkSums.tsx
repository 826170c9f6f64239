import type { ReactNode } from 'react';
import { formatCount } from '@/helpers/format/money';
import { addCharges, chargeFor, feePercent, type Charge } from '@/helpers/rules/fees';
import type { Agreement } from '@/types/agreements';
import type { MonthTotal } from '@/types/timesheets';
import type { Side } from '@/types/vocabulary';
import { Stack } from '../primitives/Stack';
import { SumRow } from '../primitives/SumRow';

interface Props {
  agreement: Pick<Agreement, 'rateCents' | 'rateUnit'>;
  months: MonthTotal[];
  reader: Side;
}

/** Rounded month by month, as invoices are. */
export function WorkSums({ agreement, months, reader }: Props): ReactNode {
  function sumOf(part: 'confirmedQuantity' | 'openQuantity'): Charge & { amount: string } {
    const quantities = months.map((month) => month[part]);
    const quantity = quantities.reduce((sum, each) => sum + each, 0);
    return {
      ...addCharges(quantities.map((each) => chargeFor(agreement.rateCents, each))),
      amount: formatCount(quantity, agreement.rateUnit),
    };
  }
  const confirmed = sumOf('confirmedQuantity');
  const open = sumOf('openQuantity');
  return (
    <Stack gap="xs">
      <SumRow kind="total" label={`Confirmed, ${confirmed.amount}`} cents={confirmed.workCents} />
      {reader === 'facility' && (
        <SumRow label={`Platform fee ${feePercent}%`} cents={confirmed.feeCents} />
      )}
      {open.workCents > 0 && (
        <SumRow kind="minor" label={`Not yet confirmed, ${open.amount}`} cents={open.workCents} />
      )}
    </Stack>
  );
}
