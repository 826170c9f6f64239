import anyAscii from 'any-ascii';
import type { PersonName } from '@/types/outsideRecords';

const titles = new Set(['DR', 'DOCTOR', 'PROF', 'MR', 'MRS', 'MS']);
const credentials = new Set(
  'MD DO PHD MBBS MBCHB MBBCH MPH MBA MHA MS MSC JD DABR FACR FSIR FAOCR FRCR FRCPC JR SR II III IV'.split(
    ' ',
  ),
);
/** Parts of a surname that are too common to search by on their own. */
const particles = new Set(
  'DA DE DEL DER DI DOS EL LA LAS LOS ST VAN VON JR SR II III IV'.split(' '),
);

/** A word of a name, as the parts that its hyphens divide it into. */
type Word = string[];

function wordsOf(text: string): Word[] {
  return anyAscii(text)
    .toUpperCase()
    .replace(/^\s*(DR|PROF)\./, '$1 ')
    .replace(/[.'`]/g, '')
    .split(/[^A-Z\d-]+/)
    .map((word) => word.split('-').filter(Boolean))
    .filter((word) => word.length > 0);
}

const joined = (words: Word[]): string => words.flat().join('');
const isCredential = (word: Word): boolean => credentials.has(word.join(''));

function withoutTitle(words: Word[]): Word[] {
  return words.length > 2 && titles.has(joined(words.slice(0, 1))) ? words.slice(1) : words;
}

/**
 * The ways to read a typed name, each from given name to surname. There can be several, since
 * "Do" is a surname as well as a degree, and "Van Dyke, Dana" starts with the surname.
 */
function readingsOf(fullName: string): Word[][] {
  const [before = [], after = []] = fullName.split(',').map(wordsOf);
  const orders = [withoutTitle(before)];
  if (!after.every(isCredential)) orders.push([...after, ...before]);
  return orders.flatMap((words) =>
    words
      .map((_, index) => words.slice(0, index + 1))
      .filter(({ length }) => length >= 2 && words.slice(length, length + 1).every(isCredential)),
  );
}

/** The last word, the last two run together, and so on up to the given name. */
function surnamesOf(words: Word[]): string[] {
  return words.slice(1).map((_, index) => joined(words.slice(index + 1)));
}

/** Letter case, accents, punctuation, middle names and credentials make no difference. */
export function isSameName(fullName: string, { first, last }: PersonName): boolean {
  const given = wordsOf(first);
  const givenForms = [joined(given), joined(given.slice(0, 1))];
  const surname = joined(wordsOf(last).filter((word, index) => index === 0 || !isSuffix(word)));
  return readingsOf(fullName).some(
    (words) =>
      [1, 2].some((count) => givenForms.includes(joined(words.slice(0, count)))) &&
      surnamesOf(words).includes(surname),
  );
}

function isSuffix(word: Word): boolean {
  return /^(JR|SR|II|III|IV)$/.test(word.join(''));
}

/** Whether an edit leaves the name itself alone, as adding a degree or an accent does. */
export function isSameTypedName(one: string, other: string): boolean {
  const [first, second] = [one, other].map((name) =>
    joined(withoutTitle(wordsOf(name)).filter((word, index) => index < 2 || !isCredential(word))),
  );
  return first === second;
}

function keysOf(given: Word[], surnames: string[], surnameParts: string[]): string[] {
  const firsts = [given[0]?.[0] ?? '', joined(given)];
  const parts = surnameParts.filter((part) => part.length > 1 && !particles.has(part));
  return [
    ...new Set(
      firsts.flatMap((first) => [...surnames, ...parts].map((last) => `${first} ${last}`)),
    ),
  ];
}

/** Two names that share a key may be one person's. Each half of a double surname gives a key. */
export function searchKeysOf({ first, last }: PersonName): string[] {
  // Nearly every row of the exclusion list is two plain words.
  const plain = `${first} ${last}`;
  if (/^[A-Z]+ [A-Z]+$/.test(plain)) return [plain];
  const surname = wordsOf(last);
  return keysOf(wordsOf(first), [joined(surname)], surname.flat());
}

/** As `searchKeysOf`. A middle name counts as a surname too, since it is often a former one. */
export function typedSearchKeysOf(fullName: string): string[] {
  return readingsOf(fullName).flatMap((words) =>
    keysOf(words.slice(0, 1), surnamesOf(words), words.slice(1).flat()),
  );
}

/** The given name and surname of a typed name, in capitals without accents. */
export function splitName(fullName: string): PersonName {
  const [words = wordsOf(fullName)] = readingsOf(fullName);
  return { first: words[0]?.join('-') ?? '', last: words.at(-1)?.join('-') ?? '' };
}
