import type { FeedFilters } from '@/types/feed';
import type { Day } from '@/types/fields';
import { formatShortDay } from './dates';
import { typeLabels } from './labels';
import { formatRate, unitNames } from './money';
import { formatShortSpan } from './schedule';

// Each gives what a filter's chip reads while the filter is set, and otherwise undefined.

export const whereLicensed = "Where I'm licensed";

function formatFew(names: string[], shown: number): string | undefined {
  const more = names.length > shown ? ` +${names.length - shown}` : '';
  return names.slice(0, shown).join(', ') + more || undefined;
}

export function formatTypeFilter({ type = [] }: FeedFilters): string | undefined {
  return formatFew(
    type.map((one) => typeLabels[one]),
    2,
  );
}

export function formatStateFilter({ state = [], licensed }: FeedFilters): string | undefined {
  return licensed ? formatFew([whereLicensed, ...state], 1) : formatFew(state, 3);
}

export function formatRateFilter({ minRateCents, rateUnit }: FeedFilters): string | undefined {
  if (!rateUnit) return undefined;
  return minRateCents
    ? `${formatRate(minRateCents, rateUnit)} or more`
    : `Paid per ${unitNames[rateUnit]}`;
}

export function formatDatesFilter({ from, until }: FeedFilters, today: Day): string | undefined {
  if (from && until)
    return formatShortSpan({ startOn: from, endOn: until, weekdays: null, days: null }, today);
  if (from) return `From ${formatShortDay(from, today)}`;
  return until && `Until ${formatShortDay(until, today)}`;
}
