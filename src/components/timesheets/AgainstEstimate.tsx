import type { ReactNode } from 'react';
import { formatQuantityOf } from '@/helpers/format/rateKinds';
import type { RunningTotal } from '@/types/timesheetMonths';
import type { RateUnit, Side } from '@/types/vocabulary';
import { Divider } from '../primitives/Card';
import { Stack } from '../primitives/Stack';
import { SumRow } from '../primitives/SumRow';

interface Props {
  total: RunningTotal | null;
  rateUnit: RateUnit;
  reader: Side;
}

/** The running total beside the offer's estimate, at a card's foot. A facility saw that with its fee. */
export function AgainstEstimate({ total, rateUnit, reader }: Props): ReactNode {
  if (!total) return null;
  const hasFee = reader === 'facility';
  const lines = [
    [total.isMonthly ? 'Logged in the month' : 'Logged so far', total.logged],
    ['Offer estimated', total.estimated],
  ] as const;
  return (
    <>
      <Divider />
      <Stack gap="xs" testID="running total">
        {lines.map(([label, { quantity, workCents, feeCents }]) => (
          <SumRow
            key={label}
            kind="minor"
            label={`${label}: ${formatQuantityOf({ rateKind: null, rateUnit, quantity })}${hasFee ? ', with fee' : ''}`}
            cents={workCents + (hasFee ? feeCents : 0)}
          />
        ))}
      </Stack>
    </>
  );
}
