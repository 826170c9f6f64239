import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { androidChannel } from '@/types/notifications';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Asks for permission the first time. Null if it is refused, or this build has no Expo project. */
export async function obtainPushToken(): Promise<string | null> {
  const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
  if (!projectId) return null;
  // Android shows its permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(androidChannel, {
      name: 'Updates',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  if (!(await Notifications.requestPermissionsAsync()).granted) return null;
  return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
}

/** Reports the address of each tapped notification, starting with the one that opened the app. */
export function watchNotificationTaps(onTap: (address: string) => void): () => void {
  const report = (response: Notifications.NotificationResponse | null): void => {
    const address = response?.notification.request.content.data?.address;
    if (typeof address !== 'string') return;
    Notifications.clearLastNotificationResponse();
    onTap(address);
  };
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
