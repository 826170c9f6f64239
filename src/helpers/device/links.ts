import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

export const shareLabel: string = 'Share link';

export async function openLink(url: string): Promise<void> {
  await openBrowserAsync(url);
}

/** Opens the share sheet. Gives what to tell the user, where the system does not. */
export async function shareLink(title: string, url: string): Promise<string | null> {
  await Share.share({ title, message: `${title}\n${url}` });
  return null;
}
