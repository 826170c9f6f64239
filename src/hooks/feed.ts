import { applicationRoutes } from '@/types/applications';
import { feedRoutes, type FeedCard } from '@/types/feed';
import type { JobSummary } from '@/types/postings';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';
import { useListed } from './store/useListed';

export const useFeed = defineList(feedRoutes.list, ['feed']);
export const useJob = defineRead(feedRoutes.readJob, ['feed', 'postings', 'applications']);
export const useSavedJobs = defineList(feedRoutes.listSaved, ['feed']);
export const useSaveJob = defineWrite(feedRoutes.save, ['feed']);
export const useUnsaveJob = defineWrite(feedRoutes.unsave, ['feed']);

/** What any list on this device says of a job. */
export function useListedJob(id: string | false): FeedCard | JobSummary | undefined {
  const inFeed = useListed(feedRoutes.list, id);
  const saved = useListed(feedRoutes.listSaved, id);
  const applied = useListed(applicationRoutes.listOwn, id, 'postingId');
  return inFeed ?? saved ?? applied?.job;
}
