import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { LargeTextContext } from './textSize';
import { maxTextScale, tightUnder, wideFrom } from './tokens';
import { SchemeContext, WidthContext } from './useTheme';

/** Watches the system once for the whole app. A resize redraws only as it crosses a breakpoint. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { width, fontScale } = useWindowDimensions();
  return (
    <SchemeContext value={scheme}>
      <WidthContext value={width >= wideFrom ? 'wide' : width < tightUnder ? 'tight' : 'usual'}>
        <LargeTextContext value={fontScale > maxTextScale.pinned}>{children}</LargeTextContext>
      </WidthContext>
    </SchemeContext>
  );
}
