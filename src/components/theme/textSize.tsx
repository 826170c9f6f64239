import { createContext, use, type ReactNode } from 'react';
import { maxTextScale } from './tokens';

/** Whether the phone's setting makes text larger than pinned text grows. A browser zooms instead. */
export const LargeTextContext = createContext(false);
const PinnedContext = createContext(false);

/** Holds what stays in view. Its text grows less, to leave room for what scrolls and the keyboard. */
export function Pinned({ children }: { children: ReactNode }): ReactNode {
  return <PinnedContext value>{children}</PinnedContext>;
}

/** Holds what scrolls within something pinned. Its text grows in full. */
export function Unpinned({ children }: { children: ReactNode }): ReactNode {
  return <PinnedContext value={false}>{children}</PinnedContext>;
}

export function useMaxTextScale(): number {
  return use(PinnedContext) ? maxTextScale.pinned : maxTextScale.usual;
}

/** True where things that sit side by side need a line each. */
export function useIsLargeText(): boolean {
  return use(LargeTextContext) && !use(PinnedContext);
}
