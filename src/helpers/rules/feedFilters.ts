import { feedFilters, type FeedFilters } from '@/types/feed';
import type { Day } from '@/types/fields';

type Params = Partial<Record<string, unknown>>;
const names = feedFilters.keyof().options;

/** Reads an address that may have been typed or cut short, and keeps each filter that makes sense. */
export function readFilters(params: Params): FeedFilters {
  const filters: FeedFilters = Object.fromEntries(
    names.map((name) => [name, feedFilters.shape[name].safeParse(params[name]).data]),
  );
  const { from, until, rateUnit, minRateCents } = filters;
  return {
    ...filters,
    minRateCents: rateUnit && minRateCents,
    until: from && until && until < from ? undefined : until,
  };
}

/** The filters that are set, as the address and the API both take them. */
export function filterParams(filters: FeedFilters): Record<string, string> {
  return Object.fromEntries(
    names.map((name) => [name, String(filters[name] || '')]).filter(([, text]) => text !== ''),
  );
}

/** Empty when no filter is set. */
export function filtersAsText(filters: FeedFilters): string {
  return new URLSearchParams(filterParams(filters)).toString();
}

export function paramsOfText(text: string): Record<string, string> {
  return Object.fromEntries(new URLSearchParams(text));
}

/** A first day that has passed narrows nothing, and a last one would hide every job. */
export function withoutPastDays(filters: FeedFilters, today: Day): FeedFilters {
  const ifAhead = (day?: Day): Day | undefined => (day && day >= today ? day : undefined);
  return { ...filters, from: ifAhead(filters.from), until: ifAhead(filters.until) };
}
