import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { fontOf } from '../theme/fonts';
import { typeScale, type ColorName, type Weight } from '../theme/tokens';
import { useColors } from '../theme/useTheme';

type Variant = keyof typeof typeScale;

interface Props extends TextProps {
  variant?: Variant;
  color?: ColorName;
  weight?: Weight;
  /** Marks it as a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
  isCentered?: boolean;
  /** Figures of equal width, for sums. */
  isTabular?: boolean;
  /** In a row, takes the room that its siblings leave, and breaks a word that is longer. */
  grows?: boolean;
}

const variants = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typeScale).map(([name, { weight, ...size }]) => [
      name,
      { ...size, ...fontOf(weight) },
    ]),
  ) as Record<Variant, TextStyle>,
);

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  grows: { flex: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  level,
  isCentered,
  isTabular,
  grows,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        styles.base,
        variants[variant],
        { color: colors[color] },
        weight && fontOf(weight),
        isCentered && styles.centered,
        isTabular && styles.tabular,
        grows && styles.grows,
        style,
      ]}
    />
  );
}
