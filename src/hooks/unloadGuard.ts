import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Has a browser ask before a reload or a closed tab drops work that lives only in the page. */
export function useUnloadGuard(hasUnsavedWork: boolean): void {
  useEffect(() => {
    if (!hasUnsavedWork || Platform.OS !== 'web') return;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasUnsavedWork]);
}
