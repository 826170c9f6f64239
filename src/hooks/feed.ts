import { feedRoutes } from '@/types/feed';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';

export const useFeed = defineList(feedRoutes.list, ['feed']);
export const useJob = defineRead(feedRoutes.readJob, ['feed', 'postings', 'applications']);
export const useSavedJobs = defineList(feedRoutes.listSaved, ['feed']);
export const useSaveJob = defineWrite(feedRoutes.save, ['feed']);
export const useUnsaveJob = defineWrite(feedRoutes.unsave, ['feed']);
