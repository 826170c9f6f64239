import type { GestureResponderEvent } from 'react-native';

const withinMilliseconds = 400;
const withinPoints = 20;

interface Tap {
  control: unknown;
  at: number;
  x: number;
  y: number;
}

let last: Tap | undefined;

/** A browser counts a mouse's clicks by the user's own settings. A finger's are counted here. */
function repeats(earlier: Tap, tap: Tap, click: Partial<PointerEvent>): boolean {
  if (click.detail !== undefined && click.pointerType !== 'touch') return click.detail > 1;
  const distance = Math.hypot(tap.x - earlier.x, tap.y - earlier.y);
  return tap.at - earlier.at < withinMilliseconds && distance < withinPoints;
}

/** Notes a tap. If it is the second of a double tap, says where the first one landed. */
export function noteTap(
  control: unknown,
  event: GestureResponderEvent | undefined,
): 'sameControl' | 'otherControl' | null {
  if (!event?.nativeEvent) return null;
  const { pageX, pageY } = event.nativeEvent;
  const [earlier, tap] = [last, { control, at: event.timeStamp, x: pageX, y: pageY }];
  last = tap;
  if (!earlier || !repeats(earlier, tap, event.nativeEvent as object)) return null;
  return earlier.control === control ? 'sameControl' : 'otherControl';
}
