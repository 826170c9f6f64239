import type { ComponentProps, ReactNode } from 'react';
import { formatMoney } from '@/helpers/format/money';
import { Badge } from '../primitives/Badge';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

export type Standing = ComponentProps<typeof Badge>;

/** Heads a card with a sum of money and where it stands. */
export function AmountHeading({
  cents,
  standing,
}: {
  cents: number;
  standing: Standing;
}): ReactNode {
  return (
    <Row spreads wraps>
      <Text variant="title" isTabular>
        {formatMoney(cents)}
      </Text>
      <Badge {...standing} />
    </Row>
  );
}
