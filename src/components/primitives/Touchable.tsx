import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It dims under a finger or a pointer. */
export function Touchable({ style, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...rest}
      style={(state) => [
        style,
        'hovered' in state && state.hovered === true && { opacity: 0.92 },
        state.pressed && { opacity: 0.65 },
        rest.disabled && { opacity: 0.5 },
      ]}
    />
  );
}
