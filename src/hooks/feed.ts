import { feedRoutes } from '@/types/feed';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';

export const useFeed = defineList(feedRoutes.list, ['feed']);
export const useJob = defineRead(feedRoutes.readJob, ['postings', 'applications']);
