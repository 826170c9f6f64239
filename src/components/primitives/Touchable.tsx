import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It dims under a finger or a pointer. */
export function Touchable({ style, ...rest }: Props): ReactNode {
  // On the web, Pressable answers the space bar only as a button.
  function onKeyDown(event: Pick<KeyboardEvent, 'key' | 'repeat' | 'preventDefault'>): void {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    if (!event.repeat) rest.onPress();
  }

  return (
    <Pressable
      role="button"
      {...(rest['aria-checked'] !== undefined && { onKeyDown })}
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
