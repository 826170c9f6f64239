import type { ReactNode } from 'react';
import { formatExtras, formatMainRates, type NamedPay } from '@/helpers/wording/pay';
import type { Day } from '@/types/fields';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';

/** Every rate of a job in a table's cell, a line each. */
export function RateCell({ pay, today }: { pay: NamedPay; today: Day }): ReactNode {
  return (
    <Stack gap="none">
      {formatMainRates(pay).map((rate) => (
        <Text key={rate} weight={700}>
          {rate}
        </Text>
      ))}
      {formatExtras(pay, today).map((rate) => (
        <Text key={rate} variant="small">
          {rate}
        </Text>
      ))}
    </Stack>
  );
}
