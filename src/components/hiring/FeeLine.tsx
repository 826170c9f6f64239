import type { ReactNode } from 'react';
import { formatExactFee, formatFeeLine } from '@/helpers/format/feeLine';
import type { Offer } from '@/types/offers';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';

export function FeeLine({
  rateCents,
  rateUnit,
  feeCents,
}: Pick<Offer, 'rateCents' | 'rateUnit' | 'feeCents'>): ReactNode {
  const exact = feeCents > 0 && formatExactFee(rateCents, rateUnit);
  return (
    <Stack gap="none" role="status">
      <Text weight={600} isCentered testID="fee line">
        {formatFeeLine(feeCents, rateUnit)}
      </Text>
      {exact && (
        <Text variant="small" color="muted" isCentered>
          {exact}
        </Text>
      )}
    </Stack>
  );
}
