import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseRate } from '@/helpers/rules/parseRate';
import { isUnusualRate } from '@/helpers/rules/rates';
import { readTypedNumber } from '@/helpers/rules/typedNumber';
import { readTypedRate } from '@/helpers/rules/typedRate';
import { cases } from '../cases/typedRates.json';
import { typedRates } from '../support/typedRates';

const wordsForCause: Record<string, RegExp> = {
  'a range: ask for one exact rate': /range.*one exact rate/,
  'no number': /number/,
  'weeks are not a unit; name the units that are offered':
    /Weeks are not a unit.*hour, shift, read, wRVU or year/,
  'could be $3.20 or $3,200': /\$3\.20 or \$3,200/,
  'must be above zero': /above zero/,
  'US dollars only': /US dollars only/,
  'a rate is needed': /rate is needed/,
};

test.each(cases)('reads "$text"', ({ text, problem, ...expected }) => {
  expect(parseRate(text)).toEqual(
    problem ? { problem: expect.stringMatching(wordsForCause[problem]) } : expected,
  );
});

test.each([
  ['３００', { cents: 30_000 }],
  ['\u200b$300\u200e', { cents: 30_000 }],
  ['300$', { cents: 30_000 }],
  ['$300/hour.', { cents: 30_000, unit: 'hour' }],
  ['1.234,50', { cents: 123_450 }],
  ["3'200", { cents: 320_000 }],
  ['1.2M', { cents: 120_000_000 }],
  ['$1.25 million a year', { cents: 125_000_000, unit: 'salary' }],
  ['550k annually', { cents: 55_000_000, unit: 'salary' }],
  ['$550,000 base salary', { cents: 55_000_000, unit: 'salary' }],
  ['Rate: $300/hr', { cents: 30_000, unit: 'hour' }],
  ['$350 – $400', { problem: expect.stringContaining('range') }],
  ['$350/hr - $400/hr', { problem: expect.stringContaining('range') }],
  ['400+', { problem: expect.stringContaining('range') }],
  ['300 400', { cents: 30_040_000 }],
  ['12.345', { problem: expect.stringContaining('whole cents') }],
  ['3,20,0', { problem: expect.stringContaining('commas') }],
  ['20k/month', { problem: expect.stringContaining('is not a unit') }],
  ['1e3', { problem: expect.any(String) }],
])('reads %j', (text, expected) => {
  expect(parseRate(text)).toEqual(expected);
});

test('any allowed rate, however it is written, gives its exact cents', () => {
  fc.assert(
    fc.property(typedRates, ({ text, unit, cents }) => {
      expect(readTypedRate(text, unit)).toEqual({ cents });
    }),
  );
});

test('any text gives whole cents above zero, or a problem', () => {
  const ratelike = fc.string({ unit: fc.constantFrom(...'0123456789.,$km/- hr') });
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), ratelike), (text) => {
      const parsed = parseRate(text);
      expect(
        'problem' in parsed
          ? parsed.problem !== ''
          : Number.isSafeInteger(parsed.cents) && parsed.cents > 0,
      ).toBe(true);
    }),
    { numRuns: 3000 },
  );
});

test.each([
  ['hour', 100, 1000, 5000],
  ['read', 3, 300, 2000],
  ['shift', 800, 10_000, 50_000],
  ['salary', 150_000, 1_500_000, 5_000_000],
] as const)('the usual band and the limit per %s include their ends', (unit, low, high, max) => {
  const edges = [low * 100 - 1, low * 100, high * 100, high * 100 + 1];
  expect(edges.map((cents) => isUnusualRate(cents, unit))).toEqual([true, false, false, true]);
  expect(readTypedRate(`${max}`, unit)).toEqual({ cents: max * 100 });
  expect(readTypedRate(`${max}.01`, unit).problem).toContain('at most');
});

test('quantities are read as they are typed', () => {
  expect(['8 hours', '7,5', '1,000', '2 years', ' ', 'a few'].map(readTypedNumber)).toEqual([
    8,
    7.5,
    1000,
    2,
    null,
    NaN,
  ]);
});
