import { useEffect } from 'react';
import { obtainPushToken } from '@/helpers/device/push';
import { demoRoutes } from '@/types/demo';
import { notificationRoutes } from '@/types/notifications';
import { useIsOnline } from './connection';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';

export const usePreferences = defineRead(notificationRoutes.readPreferences, ['account']);
export const useSetPreference = defineWrite(notificationRoutes.setPreference, ['account']);
export const useDeliveryFaults = defineRead(notificationRoutes.listDeliveryFaults, ['queue']);
export const useClearDeliveryFault = defineWrite(notificationRoutes.clearDeliveryFault, ['queue']);
export const useDemoOutbox = defineList(demoRoutes.listOutbox, []);
const useRegisterPushToken = defineWrite(notificationRoutes.registerPushToken, []);

/** Registers this phone at each start and reconnection, so a failed try mends itself. */
export function usePushRegistration(): void {
  const register = useRegisterPushToken();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    obtainPushToken().then(
      (token) => (token ? register({ body: { token } }) : undefined),
      () => {},
    );
  }, [isOnline, register]);
}
