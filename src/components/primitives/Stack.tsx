import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '../theme/tokens';

interface Props extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave. */
  grows?: boolean;
}

export function Stack({ gap = 'lg', align, grows, style, ...rest }: Props): ReactNode {
  return (
    <View {...rest} style={[{ gap: space[gap], alignItems: align }, grows && { flex: 1 }, style]} />
  );
}

interface RowProps extends Props {
  wraps?: boolean;
  /** Pushes the first and last child to the two ends. */
  spreads?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wraps,
  spreads,
  style,
  ...rest
}: RowProps): ReactNode {
  return (
    <Stack
      {...rest}
      gap={gap}
      align={align}
      style={[
        { flexDirection: 'row' },
        wraps && { flexWrap: 'wrap' },
        spreads && { justifyContent: 'space-between' },
        style,
      ]}
    />
  );
}
