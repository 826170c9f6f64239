import { payoutRoutes, type Earning, type EarningsSummary } from '@/types/payouts';
import type { RemoteList } from '@/types/remote';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';

// New bank details schedule a failed payout again.
const shows = ['billing', 'timesheets', 'account'] as const;
const useSummary = defineRead(payoutRoutes.summary, [...shows]);
const useInvoiced = defineList(payoutRoutes.listEarnings, [...shows]);

/** Every period in one list: those that wait for the month's close, then the invoiced ones. */
export function useEarnings(): { summary?: EarningsSummary; periods: RemoteList<Earning> } {
  const summary = useSummary({});
  const invoiced = useInvoiced({ query: {} });
  return {
    summary: summary.data,
    periods: {
      ...invoiced,
      data: summary.data && invoiced.data && [...summary.data.unbilled, ...invoiced.data],
      failure: summary.failure ?? invoiced.failure,
      refresh: () => Promise.all([summary.refresh(), invoiced.refresh()]),
    },
  };
}
