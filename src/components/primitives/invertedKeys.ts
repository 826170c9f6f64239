import { Platform, type ViewProps } from 'react-native';

const line = 40;

/** How far down the page a key asks to go. */
function distanceOf({ key, shiftKey, target }: KeyboardEvent, list: HTMLElement): number {
  const page = list.clientHeight - line;
  const distances: Record<string, number> = {
    ArrowDown: line,
    ArrowUp: -line,
    PageDown: page,
    PageUp: -page,
    End: list.scrollHeight,
    Home: -list.scrollHeight,
    // On a button in the list, Space presses it.
    ...(target === list && { ' ': shiftKey ? -page : page }),
  };
  return distances[key] ?? 0;
}

function onKeyDown(event: KeyboardEvent): void {
  const list = event.currentTarget as HTMLElement;
  const distance = distanceOf(event, list);
  // A sheet that a row opened is elsewhere in the page, though React passes its keys on to here.
  if (distance === 0 || event.altKey || !list.contains(event.target as Node)) return;
  event.preventDefault();
  list.scrollTop -= distance;
}

/** An inverted list's props. The web draws it upside down, so its keys would run backwards. */
export const invertedKeys = (Platform.OS === 'web' ? { onKeyDown } : {}) as ViewProps;
