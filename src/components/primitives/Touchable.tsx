import { useId, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { noteTap } from './doubleTap';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Takes a double tap as one. */
  actsOnce?: boolean;
}

/** Anything that can be tapped. It dims under a finger or a pointer. */
export function Touchable({ style, onPress, actsOnce, ...rest }: Props): ReactNode {
  const id = useId();

  // The second half of a double tap was never meant for what the first brought under the finger.
  function press(event?: GestureResponderEvent): void {
    const firstTap = noteTap(id, event);
    if (firstTap === null || (firstTap === 'sameControl' && !actsOnce)) onPress();
  }

  // On the web, Pressable answers the space bar only as a button, and Enter on a link not at all.
  const missedKey = rest.role === 'link' ? 'Enter' : rest['aria-checked'] !== undefined && ' ';
  function onKeyDown(event: Pick<KeyboardEvent, 'key' | 'repeat' | 'preventDefault'>): void {
    if (event.key !== missedKey || rest.disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Pressable
      role="button"
      {...(missedKey && { onKeyDown })}
      {...rest}
      onPress={press}
      style={(state) => [
        style,
        'hovered' in state && state.hovered === true && { opacity: 0.92 },
        state.pressed && { opacity: 0.65 },
        rest.disabled && { opacity: 0.5 },
      ]}
    />
  );
}
