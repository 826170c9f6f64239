import { formatList } from '../format/labels';
import type { ShiftStatus } from '../rules/coverageShifts';

export const shiftStatusLabels: Record<ShiftStatus, string> = {
  open: 'Open',
  offered: 'Offered',
  hired: 'Hired',
};

const maxTitlesNamed = 6;

export function formatTitles(titles: string[]): string {
  const named = titles.slice(0, maxTitlesNamed).map((title) => `“${title}”`);
  return formatList(
    titles.length > named.length ? [...named, `${titles.length - named.length} more`] : named,
  );
}
