import type { ReactNode } from 'react';
import { formatMoney } from '@/helpers/format/money';
import { Row } from './Stack';
import { Text } from './Text';

const looks = {
  plain: {},
  minor: { variant: 'small', color: 'muted' },
  total: { weight: 600 },
} as const;

/** One line of a sum: a label, and its amount with cents. */
export function SumRow({
  label,
  cents,
  kind = 'plain',
}: {
  label: string;
  cents: number;
  kind?: keyof typeof looks;
}): ReactNode {
  return (
    <Row spreads align="flex-start" gap="lg" accessible testID={`sum: ${label}`}>
      <Text {...looks[kind]}>{label}</Text>
      <Text {...looks[kind]} isTabular>
        {formatMoney(cents)}
      </Text>
    </Row>
  );
}
