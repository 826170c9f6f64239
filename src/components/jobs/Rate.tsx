import type { ReactNode } from 'react';
import { formatAmount, unitNames } from '@/helpers/format/money';
import type { RateUnit } from '@/types/vocabulary';
import { Text } from '../primitives/Text';

/** The largest text wherever a job appears. */
export function Rate({
  rateCents,
  rateUnit,
}: {
  rateCents: number;
  rateUnit: RateUnit;
}): ReactNode {
  return (
    <Text variant="rate" testID="rate">
      {formatAmount(rateCents)}
      <Text color="muted" weight={600}>
        /{unitNames[rateUnit]}
      </Text>
    </Text>
  );
}
