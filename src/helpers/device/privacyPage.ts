import { openBrowserAsync } from 'expo-web-browser';
import { serverUrl } from './serverUrl';

export function openPrivacyPage(): void {
  void openBrowserAsync(`${serverUrl}/privacy`);
}
