import type { ScreenName } from '@/types/addresses';
import { tabCountsRoute, type TabCounts } from '@/types/tabCounts';
import { handle, type Capability } from '../platform/capability';

/** Adds up what each capability says is waiting. */
export function tabCounts(capabilities: Capability[]): Capability {
  return {
    routes: [
      handle(tabCountsRoute, async (ctx, { actor }) => {
        const parts = await Promise.all(
          capabilities.map(async (capability) => capability.countWaiting?.(ctx, actor) ?? {}),
        );
        const total: TabCounts = {};
        for (const [tab, count] of parts.flatMap(Object.entries) as [ScreenName, number][]) {
          total[tab] = (total[tab] ?? 0) + count;
        }
        return total;
      }),
    ],
  };
}
