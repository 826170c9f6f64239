import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fontOf } from '../theme/fonts';
import { styleFor } from '../theme/styleFor';
import { useMaxTextScale } from '../theme/textSize';
import { maxTextScale, typeScale, type ColorName, type Weight } from '../theme/tokens';
import { useColors } from '../theme/useTheme';
import { PlainText } from './Plain';
import type { PlainTextProps } from './Plain.types';

type Variant = keyof typeof typeScale;

interface Props extends PlainTextProps {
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

const typeOf = styleFor((variant: Variant) => {
  const { weight, ...size } = typeScale[variant];
  return { flexShrink: 1, ...size, ...fontOf(weight) };
});
const weightOf = styleFor(fontOf);
export const inkOf = styleFor((color: string) => ({ color }));

const styles = StyleSheet.create({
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
  const maxScale = useMaxTextScale();
  const isTitle = variant === 'title' || variant === 'rate';
  return (
    <PlainText
      maxFontSizeMultiplier={isTitle ? Math.min(maxScale, maxTextScale.title) : maxScale}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        typeOf(variant),
        inkOf(colors[color]),
        weight && weightOf(weight),
        isCentered && styles.centered,
        isTabular && styles.tabular,
        grows && styles.grows,
        style,
      ]}
    />
  );
}
