import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Job } from '@/types/feed';
import type { Remote } from '@/types/remote';
import { useJob } from './feed';

const checkEveryMilliseconds = 15_000;

/** A job that is read again while it is on screen, since nobody is told who is looking at it. */
export function useWatchedJob(id: string): Remote<Job> {
  const remote = useJob({ params: { id } });
  const { refresh } = remote;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    const check = (): void => {
      if (AppState.currentState === 'active') void refresh();
    };
    const timer = setInterval(check, checkEveryMilliseconds);
    const returning = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      returning.remove();
    };
  }, [isFocused, refresh]);
  return remote;
}
