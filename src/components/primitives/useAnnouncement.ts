import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader say an error as it appears. Only browsers do so for `role="alert"`. */
export function useAnnouncement(message: string | null | undefined | false): void {
  useEffect(() => {
    // Queued, so that of several errors each is heard.
    if (message && Platform.OS !== 'web')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
