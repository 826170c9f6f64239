import { useEffect } from 'react';
import { callRoute } from '@/helpers/client/callRoute';
import { watchNetwork } from '@/helpers/device/network';
import { serviceRoutes } from '@/types/service';
import { api } from './store/api';
import { connectionChanged } from './store/connectionSlice';
import { useAppDispatch, useAppSelector } from './store/createStore';

const probeMilliseconds = 2000;

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connection.isOnline);
}

/** Offline starts with a lost network or an unanswered call, and ends when the server answers. */
export function useConnectionWatch(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  useEffect(() => {
    const probe = async (): Promise<void> => {
      if ((await callRoute(serviceRoutes.health)).error) return;
      dispatch(connectionChanged(true));
      dispatch(api.internalActions.onOnline());
    };
    const timer = isOnline ? undefined : setInterval(() => void probe(), probeMilliseconds);
    const stopWatching = watchNetwork((hasNetwork) => {
      if (!hasNetwork) dispatch(connectionChanged(false));
      else if (!isOnline) void probe();
    });
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [dispatch, isOnline]);
}
