import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatAmount, unitNames } from '@/helpers/format/money';
import { joinFacts } from '@/helpers/wording/job';
import { formatExtras, priceListOf, type NamedPay } from '@/helpers/wording/pay';
import type { Day } from '@/types/fields';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { space } from '../theme/tokens';

interface Props {
  pay: NamedPay;
  today?: Day;
  /** At the far end of the first line. */
  badge?: ReactNode;
}

/** Every rate of a job. The main one, or each price of a list, is the largest text wherever a job appears. */
export function Rate({ pay, today, badge }: Props): ReactNode {
  const prices = priceListOf(pay);
  const extras = joinFacts(...formatExtras(pay, today));
  return (
    <Stack gap="none">
      <Row spreads wraps>
        {prices.length > 0 ? (
          <Text variant="small" color="muted">
            Per read
          </Text>
        ) : (
          <Text variant="rate" testID="rate">
            {formatAmount(pay.rateCents)}
            <Text color="muted" weight={600}>
              /{unitNames[pay.rateUnit]}
            </Text>
          </Text>
        )}
        {badge}
      </Row>
      {prices.length > 0 && (
        <Row wraps align="flex-start" style={styles.prices} testID="prices">
          {prices.map(({ label, rateCents }) => (
            <Stack key={label} gap="none" accessible style={styles.price}>
              <Text variant="rate">{formatAmount(rateCents)}</Text>
              <Text variant="small" color="muted">
                {label}
              </Text>
            </Stack>
          ))}
        </Row>
      )}
      {extras !== '' && (
        <Text weight={600} testID="other rates">
          {extras}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  prices: { columnGap: space.xl, rowGap: space.xs, marginBottom: space.xs },
  price: { maxWidth: '100%' },
});
