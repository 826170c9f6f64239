import { failedJobRoutes } from '@/types/failedJobs';
import { defineList } from './store/defineList';
import { defineWrite } from './store/defineWrite';

export const useFailedJobs = defineList(failedJobRoutes.list, ['queue']);
export const useRetryJob = defineWrite(failedJobRoutes.retry, ['queue']);
export const useRetryAllJobs = defineWrite(failedJobRoutes.retryAll, ['queue']);
export const useDismissJob = defineWrite(failedJobRoutes.dismiss, ['queue']);
