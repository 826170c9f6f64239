import { tabCountsRoute, type TabCounts } from '@/types/tabCounts';
import { defineRead } from './store/defineRead';

const useCounts = defineRead(tabCountsRoute, [
  'applications',
  'conversations',
  'agreements',
  'timesheets',
  'billing',
  'queue',
]);

export function useTabCounts(): TabCounts {
  return useCounts({}).data ?? {};
}
