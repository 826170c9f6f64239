import type { ReactNode } from 'react';
import { Notice } from '@/components/primitives/Notice';
import { dayAt } from '@/helpers/calendar/days';
import { formatShortDay } from '@/helpers/format/dates';
import { maxListAgeDays, type ExclusionListState } from '@/types/verification';

export function OldListNotice({ list: { publishedAt } }: { list: ExclusionListState }): ReactNode {
  const cause = publishedAt
    ? `The exclusion list dates from ${formatShortDay(dayAt(publishedAt))}, over ${maxListAgeDays} days ago.`
    : 'No exclusion list is loaded yet.';
  return (
    <Notice
      tone="warning"
      message={`${cause} Nobody new is cleared until a current one is. If this lasts, download it from the OIG and load it on the server with “exclusions import”.`}
    />
  );
}
