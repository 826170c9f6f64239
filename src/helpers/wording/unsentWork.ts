import { formatCount } from '../format/money';

const nouns: Partial<Record<string, string>> = {
  'held-message': 'message',
  'typed-message': 'message',
  'attached-file': 'attached file',
  'posting-draft': 'posting draft',
  'posting-edit': 'edited posting',
  'application note': 'application note',
  document: 'document',
  offer: 'offer',
  timesheet: 'timesheet',
};

/**
 * Counts the work among the names in a device's storage. Work is stored as `kind/subject`, and
 * what may be lost, such as a filter or a copy of the server's data, has no slash in its name.
 */
export function describeUnsentWork(names: string[]): { title: string; list: string } | null {
  const found = names
    .filter((name) => name.includes('/'))
    .map((name) => nouns[name.slice(0, name.indexOf('/'))] ?? 'form');
  if (found.length === 0) return null;
  const counts = [...new Set(found)].map((noun) =>
    formatCount(found.filter((other) => other === noun).length, noun),
  );
  const all = counts.length === 1 ? counts[0] : formatCount(found.length, 'thing');
  return { title: `${all} not sent yet`, list: counts.join(', ') };
}
