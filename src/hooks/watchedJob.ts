import { useEffect, useEffectEvent, useRef } from 'react';
import type { Job } from '@/types/feed';
import type { Remote } from '@/types/remote';
import { useJob } from './feed';
import { useAppSelector } from './store/createStore';

/** A job that is read again whenever there is news of it. */
export function useWatchedJob(id: string): Remote<Job> {
  const remote = useJob({ params: { id } });
  const news = useAppSelector((state) => state.jobNews[id]);
  const heard = useRef(news);
  const readAgain = useEffectEvent(() => void remote.refresh());
  useEffect(() => {
    if (news && news !== heard.current) readAgain();
    heard.current = news;
  }, [news]);
  return remote;
}
