import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoney } from '@/helpers/format/money';
import { feeLineCents } from '@/helpers/rules/fees';
import { inlineControlWidth } from '../primitives/Field';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { TextField, type TextFieldProps } from '../primitives/TextField';
import { useIsLargeText } from '../theme/textSize';

export function PriceHeading({ title }: { title: string }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Row>
      <Text variant="small" color="muted" grows>
        {title}
      </Text>
      {!isLargeText && (
        <Row spreads style={styles.columns}>
          <Text variant="small" color="muted">
            They get
          </Text>
          <Text variant="small" color="muted">
            You pay
          </Text>
        </Row>
      )}
    </Row>
  );
}

/** One rate's field, with what the facility pays for it. `cents` is the rate as it was read. */
export function PriceRow({
  cents,
  ...field
}: TextFieldProps & { cents: number | undefined }): ReactNode {
  const isLargeText = useIsLargeText();
  const cost = cents ? formatMoney(cents + feeLineCents(cents)) : null;
  return (
    <TextField
      {...field}
      isInline
      inputMode="decimal"
      autoCorrect={false}
      autoComplete="off"
      placeholder="$"
      hint={[field.hint, isLargeText && cost && `You pay ${cost}.`].filter(Boolean).join(' ')}
      accessory={
        !isLargeText && (
          <Stack align="flex-end" style={styles.cost} testID={`you pay: ${field.label}`}>
            {cost && (
              <Text variant="small" color="muted" isTabular>
                {cost}
              </Text>
            )}
          </Stack>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  columns: { width: inlineControlWidth },
  cost: { minWidth: 72 },
});
