import type { DraftSummary } from '@/types/postingDrafts';
import { titleOf } from '../format/postingTitle';

/** In lower case. "X-ray" is stored as "xray", so hyphens count for nothing on either side. */
export function searchWords(search = ''): string[] {
  return (
    search
      .toLowerCase()
      .replaceAll('-', '')
      .match(/[^\s,]+/g) ?? []
  );
}

/** For drafts, as the server searches postings. */
export function matchesSearch(form: DraftSummary['form'], search: string): boolean {
  const facts = [
    titleOf(form),
    form.type,
    form.city,
    form.state,
    ...form.subspecialties,
    ...form.modalities,
  ];
  const searched = searchWords(facts.join(' ')).join(' ');
  return searchWords(search).every((word) => searched.includes(word));
}
