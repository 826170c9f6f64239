import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
    <Row spreads align="flex-start" gap="lg" style={styles.row} accessible testID={`sum: ${label}`}>
      <Text {...looks[kind]}>{label}</Text>
      <Text {...looks[kind]} isTabular style={styles.amount}>
        {formatMoney(cents)}
      </Text>
    </Row>
  );
}

// Large text can move the amount to a line of its own, where it keeps to the right.
const styles = StyleSheet.create({ row: { rowGap: 0 }, amount: { marginLeft: 'auto' } });
