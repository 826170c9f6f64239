import { useEffect, useEffectEvent } from 'react';
import { isServerReachable } from '@/helpers/client/reachability';
import { watchNetwork } from '@/helpers/device/network';
import { api } from './store/api';
import { connectionChanged } from './store/connectionSlice';
import { useAppDispatch, useAppSelector } from './store/createStore';

const probeMilliseconds = 2000;

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connection.isOnline);
}

/**
 * Offline starts with a lost network or a server that does not answer, and ends when it does,
 * whatever the device says: a demo on this computer needs no network, and some VPNs report none.
 */
export function useConnectionWatch(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  const probe = useEffectEvent(async (): Promise<void> => {
    if (isOnline || !(await isServerReachable())) return;
    dispatch(connectionChanged(true));
    dispatch(api.internalActions.onOnline());
  });

  useEffect(
    () =>
      watchNetwork((hasNetwork) =>
        hasNetwork ? void probe() : dispatch(connectionChanged(false)),
      ),
    [dispatch],
  );

  useEffect(() => {
    if (isOnline) return;
    const timer = setInterval(() => void probe(), probeMilliseconds);
    return () => clearInterval(timer);
  }, [isOnline]);
}
