import type { Day } from '@/types/fields';

/** Says, a line each, what differs between a record as it was shown and as it now is. */
export type Changes<Shown> = (was: Shown, now: Shown, today?: Day) => string[];

/** Gives "Rate: now $280/hour, was $300/hour" for each fact that reads differently. */
export function changesIn<Shown>(
  facts: Record<string, (record: Shown, today?: Day) => string>,
): Changes<Shown> {
  return (before, after, today) =>
    Object.entries(facts).flatMap(([name, format]) => {
      const [was, now] = [format(before, today), format(after, today)];
      return was === now ? [] : [`${name}: now ${now}, was ${was}`];
    });
}
