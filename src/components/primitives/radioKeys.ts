import { Platform, type ViewProps } from 'react-native';

const steps: Record<string, number> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

/**
 * A radio group's props. On the web, the arrows move within it and choose as they go. Where
 * choosing closes a sheet or discards dates they only move, and Space or Enter chooses.
 */
export function radioGroup(label: string, { arrowsChoose = true } = {}): ViewProps {
  function onKeyDown(event: KeyboardEvent): void {
    const step = steps[event.key];
    if (!step || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    const group = event.currentTarget as HTMLElement;
    const radios = [...group.querySelectorAll<HTMLElement>('[role=radio]')];
    const next = radios.at((radios.indexOf(event.target as HTMLElement) + step) % radios.length);
    next?.focus();
    if (arrowsChoose) next?.click();
  }
  return { role: 'radiogroup', 'aria-label': label, ...(Platform.OS === 'web' && { onKeyDown }) };
}

/** Tab stops once in a group, on its chosen radio or else its first. */
export function radioTabIndex<Value>(
  option: Value,
  options: readonly Value[],
  chosen: Value | null | undefined,
): -1 | undefined {
  const stop = options.find((one) => one === chosen) ?? options[0];
  // Android would take -1 to mean that a keyboard or a switch can never reach it.
  return Platform.OS === 'web' && option !== stop ? -1 : undefined;
}
