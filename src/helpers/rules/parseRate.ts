import { withoutMarks } from '@/types/visibleText';
import type { RateUnit } from '@/types/vocabulary';

export type ParsedRate = { cents: number; unit?: RateUnit } | { problem: string };

const offeredUnits = 'Rates are per hour, shift, read, wRVU or year.';
const unitWords: [RateUnit, RegExp][] = [
  ['hour', /^(h|hrs?|hours?|hourly)$/],
  ['shift', /^(shifts?|days?|daily|diem|nights?)$/],
  ['read', /^(reads?|study|studies|exams?|cases?)$/],
  ['wrvu', /^(w|work )?-?rvus?$/],
  ['salary', /^(y|yrs?|years?|yearly|annum|annual|annually|salary|base|base salary)$/],
];
const otherCurrency = /[€£¥₹₩₽¢]|\b(eur|euros?|gbp|cad|aud|nzd|inr|mxn|chf)\b|\b(c|ca|au|nz)\$/;
const range = /\d\D*(-|to|or)\s*\$?\s*\d|up to|from|at least|starting|about|approx|[~<>+]/;
const amountAndUnit =
  /^(\d[\d., ]*|\.\d+)\s*(k\b|m\b|million\b)?\s*(?:\/|per\b|an?\b|each\b)?\s*(.*)$/;

function centsOf(digits: string, scale: string | undefined): ParsedRate {
  const ambiguous = /^([1-9]\d{0,2})\.(\d\d0)$/.exec(digits);
  if (ambiguous && !scale) {
    const [, whole, part = ''] = ambiguous;
    return {
      problem: `That could be $${whole}.${part.slice(0, 2)} or $${whole},${part}. Type the one you mean.`,
    };
  }
  const number =
    /^(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d*))?$/.exec(digits) ??
    /^(\d+|[1-9]\d{0,2}(?:[. ]\d{3})+),(\d{1,2})$/.exec(digits);
  if (!number) return { problem: 'Check the commas and points, as in 3,200 or 42.50.' };
  const [, whole = '', fraction = ''] = number;
  const places = scale ? (scale === 'k' ? 5 : 8) : 2;
  if (fraction.length > places) {
    return { problem: 'Use whole cents, as in 42.50, and a comma for thousands.' };
  }
  const cents = Number(whole.replace(/\D/g, '') + fraction.padEnd(places, '0'));
  if (!Number.isSafeInteger(cents)) return { problem: 'That amount is too large.' };
  return cents === 0 ? { problem: 'The rate must be above zero.' } : { cents };
}

const otherFields: [RegExp, string][] = [
  [/stat\b/, '“STAT, on top”'],
  [/weekend|holiday|call|overtime|extra|rvu/, '“Weekend, holiday and call rates”'],
  [/\b(x-?rays?|xr|ct|mri?|ultrasound|mammo\w*)\b/, '“By modality”'],
  [/bonus/, '“Bonus”, in the details'],
];

/** For two rates typed as one, such as "$45 + $2 stat". */
function whereEachPartGoes(text: string): string | null {
  const [first, second] = text.match(/\d+([,.]\d+)*k?/g) ?? [];
  const field = otherFields.find(([words]) => words.test(text))?.[1];
  const isRange = /\d ?(-|to) ?\$?\d/.test(text);
  const isOneNumber = /^\D*\d{1,3}( \d{3})+([,.]\d+)?\D*$/.test(text);
  if (!second || !field || isRange || isOneNumber) return null;
  return `That is two rates. Enter $${first} here, and $${second} under ${field}.`;
}

/** Reads a rate as people type or paste it. Digits go straight to cents, never through a float. */
export function parseRate(typed: string): ParsedRate {
  const text = withoutMarks(typed)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‐-―−]/g, '-')
    .replace(/(?<=\d)['’](?=\d{3})/g, ',')
    .replace(/\s+/g, ' ')
    .trim();
  if (text === '') return { problem: 'A rate is needed.' };
  if (text.length > 60) return { problem: 'That is too long for a rate. Enter just the amount.' };
  if (otherCurrency.test(text)) return { problem: 'Rates are in US dollars only.' };
  if (!/\d/.test(text)) return { problem: 'Enter a number: radiologists see one exact rate.' };
  const parted = whereEachPartGoes(text);
  if (parted) return { problem: parted };
  if (range.test(text)) return { problem: 'That is a range. Enter one exact rate.' };

  const bare = text.replace(/^(rate|pay|salary) ?:|us\$|usd|dollars?|\$/g, '').trim();
  if (bare.startsWith('-')) return { problem: 'The rate must be above zero.' };
  const parts = amountAndUnit.exec(bare);
  if (!parts) return { problem: 'Enter just the amount, such as 300 or $3,200/shift.' };

  const [, digits = '', scale, rest = ''] = parts;
  const amount = centsOf(digits.trim(), scale);
  const word = rest.replace(/\.$/, '');
  if ('problem' in amount || word === '') return amount;
  const unit = unitWords.find(([, words]) => words.test(word))?.[0];
  if (unit) return { ...amount, unit };
  if (/^(wks?|weeks?|weekly)$/.test(word))
    return { problem: `Weeks are not a unit. ${offeredUnits}` };
  return { problem: `“${word}” is not a unit. ${offeredUnits}` };
}
