import { useMemo } from 'react';
import { applicationRoutes } from '@/types/applications';
import { feedRoutes, type FeedCard, type JobNews } from '@/types/feed';
import type { JobSummary } from '@/types/postings';
import type { RemoteList } from '@/types/remote';
import { useAppSelector } from './store/createStore';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';
import { useListed } from './store/useListed';

export const useFeed = defineList(feedRoutes.list, ['feed']);
export const useJob = defineRead(feedRoutes.readJob, ['feed']);
const useNew = defineList(feedRoutes.listNew, ['feed']);
const useSaved = defineList(feedRoutes.listSaved, ['feed']);
export const useSaveJob = defineWrite(feedRoutes.save, ['feed']);
export const useUnsaveJob = defineWrite(feedRoutes.unsave, ['feed']);

export function useJobNews(): Record<string, JobNews> {
  return useAppSelector((state) => state.jobNews);
}

export function withNews<Card extends FeedCard>(job: Card, news: Record<string, JobNews>): Card {
  return news[job.id] ? { ...job, ...news[job.id] } : job;
}

function useWithNews(list: RemoteList<FeedCard>): RemoteList<FeedCard> {
  const news = useJobNews();
  const data = useMemo(() => list.data?.map((job) => withNews(job, news)), [list.data, news]);
  return { ...list, data };
}

export function useSavedJobs(): RemoteList<FeedCard> {
  return useWithNews(useSaved({ query: {} }));
}

export function useNewJobs(after: string | undefined): RemoteList<FeedCard> {
  return useWithNews(useNew({ query: { after } }));
}

/** What any list on this device says of a job. */
export function useListedJob(id: string | false): FeedCard | JobSummary | undefined {
  const inFeed = useListed(feedRoutes.list, id);
  const saved = useListed(feedRoutes.listSaved, id);
  const applied = useListed(applicationRoutes.listOwn, id, 'postingId');
  return inFeed ?? saved ?? applied?.job;
}
