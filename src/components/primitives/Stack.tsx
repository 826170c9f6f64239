import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { styleFor } from '../theme/styleFor';
import { useIsLargeText } from '../theme/textSize';
import { space, type Space } from '../theme/tokens';
import { PlainView } from './Plain';
import type { PlainViewProps } from './Plain.types';

interface Props extends PlainViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave. */
  grows?: boolean;
}

export const gapOf = styleFor((gap: Space) => ({ gap: space[gap] }));
const alignmentOf = styleFor((alignItems: Props['align']) => ({ alignItems }));

function layout(gap: Space, align: Props['align'], grows?: boolean): StyleProp<ViewStyle> {
  return [gapOf(gap), align && alignmentOf(align), grows && styles.grows];
}

export function Stack({ gap = 'lg', align, grows, style, ...rest }: Props): ReactNode {
  return <PlainView {...rest} style={[layout(gap, align, grows), style]} />;
}

interface RowProps extends Props {
  wraps?: boolean;
  /** Pushes the first and last child to the two ends. Under large text, they may take a line each. */
  spreads?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  grows,
  wraps,
  spreads,
  style,
  ...rest
}: RowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <PlainView
      {...rest}
      style={[
        styles.row,
        layout(gap, align, grows),
        (wraps || (spreads && isLargeText)) && styles.wraps,
        spreads && styles.spreads,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  grows: { flex: 1 },
  row: { flexDirection: 'row' },
  wraps: { flexWrap: 'wrap' },
  spreads: { justifyContent: 'space-between' },
});
