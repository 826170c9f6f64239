import fc from 'fast-check';

export const demoFacility = {
  id: '00000000-0000-4000-8000-000000000000',
  name: 'Example Valley Imaging',
  kind: 'facility',
  city: 'Fresno',
  state: 'CA',
  timeZone: 'America/Los_Angeles',
  billingEmail: 'billing@example.com',
} as const;

const units = [
  {
    type: 'locum',
    unit: 'hour',
    noun: 'hour',
    maxDollars: 5000,
    words: ['/hr', ' per hour', ' an hour'],
  },
  {
    type: 'partTime',
    unit: 'shift',
    noun: 'shift',
    maxDollars: 50_000,
    words: ['/day', ' per shift'],
  },
  { type: 'perRead', unit: 'read', noun: 'read', maxDollars: 2000, words: ['/read', ' per study'] },
  {
    type: 'permanent',
    unit: 'salary',
    noun: 'year',
    maxDollars: 5_000_000,
    words: ['/yr', ' a year'],
  },
] as const;

/** An allowed rate, one of the ways in which people write it, and how it must then be shown. */
export const typedRates = fc
  .constantFrom(...units)
  .chain(({ type, unit, noun, maxDollars, words }) =>
    fc
      .record({
        cents: fc.oneof(
          fc.integer({ min: 1, max: maxDollars * 100 }),
          fc.integer({ min: 1, max: maxDollars }).map((dollars) => dollars * 100),
        ),
        prefix: fc.constantFrom('', '$', ' $ ', 'USD ', '＄'),
        separator: fc.constantFrom('', ',', ' ', '\u00a0'),
        alwaysCents: fc.boolean(),
        suffix: fc.constantFrom('', ' ', '\n', ...words),
      })
      .map(({ cents, prefix, separator, alwaysCents, suffix }) => {
        const digits = String(cents).padStart(3, '0');
        const whole = (between: string) => digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, between);
        const fraction = (always: boolean) => (always || cents % 100 ? `.${digits.slice(-2)}` : '');
        return {
          type,
          unit,
          cents,
          text: prefix + whole(separator) + fraction(alwaysCents) + suffix,
          shown: `$${whole(',')}${fraction(false)}/${noun}`,
        };
      }),
  );
