import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../theme/useTheme';

/** The room that a screen must leave for the home bar. A tab bar beneath it leaves that itself. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const isTab = use(NavigationContext)?.getState()?.type === 'tab';
  return isTab && !isWide ? 0 : bottom;
}
