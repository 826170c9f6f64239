import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's Back to a step that no navigator knows of. Without one, Back leaves the app. */
export function useHardwareBack(goBack: (() => void) | false): void {
  useEffect(() => {
    if (!goBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [goBack]);
}
