import type { DraftSummary } from '@/types/postingDrafts';
import { modalityLabels, subspecialtyLabels } from '../format/labels';
import { titleOf } from '../format/postingTitle';
import { stateNames } from '../format/stateNames';
import { parseRate } from './parseRate';
import { ratesOf } from './pay';
import { readPayForm } from './payForm';

/** One word of a search. A job must match each word, in any of these ways. */
export interface SearchTerm {
  /** Found anywhere in the title, type, place, subspecialties or modalities as they are stored. */
  text: string;
  /** The states, subspecialties and modalities that it names: "texas" names TX. */
  codes: string[];
  /** The rate, when the word reads as one. */
  rateCents: number | null;
}

/** In lower case. "X-ray" is stored as "xray", so hyphens count for nothing on either side. */
function wordsOf(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replaceAll('-', '')
      .match(/(?:\d,(?=\d)|[^\s,])+/g) ?? []
  );
}

const named = [stateNames, subspecialtyLabels, modalityLabels].flatMap((names) =>
  Object.entries(names),
);

/** Two letters are a state's own code: "MI" must not find Missouri. */
function codesNamedBy(word: string): string[] {
  const fits = (part: string): boolean => (word.length > 2 ? part.startsWith(word) : part === word);
  return named.filter(([, name]) => wordsOf(name).some(fits)).map(([code]) => code);
}

export function searchTerms(search = ''): SearchTerm[] {
  return wordsOf(search).map((text) => {
    const rate = parseRate(text);
    return { text, codes: codesNamedBy(text), rateCents: 'cents' in rate ? rate.cents : null };
  });
}

/** For drafts, as the server searches postings. */
export function matchesSearch(form: DraftSummary['form'], search: string): boolean {
  const held: string[] = [form.state, ...form.subspecialties, ...form.modalities];
  const city = form.workMode === 'remote' ? '' : form.city;
  const stored = wordsOf([titleOf(form), form.type, form.workMode, city, ...held].join(' ')).join(
    ' ',
  );
  const { pay } = readPayForm(form);
  const amounts = pay ? ratesOf(pay).map(({ rateCents }) => rateCents) : [];
  return searchTerms(search).every(
    ({ text, codes, rateCents }) =>
      stored.includes(text) ||
      codes.some((code) => held.includes(code)) ||
      amounts.includes(rateCents ?? 0),
  );
}
