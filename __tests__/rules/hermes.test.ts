import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { feeCases } from '../support/feeCases';
import { hasHermes, onNodeAndHermes } from '../support/onHermes';
import { typedRates } from '../support/typedRates';

const sample = <T>(arbitrary: fc.Arbitrary<T>) => fc.sample(arbitrary, 300);
const typedCases = JSON.parse(readFileSync('__tests__/cases/typedRates.json', 'utf8')).cases;
const clockChanges = ['2027-03-14T09:59:00Z', '2027-03-14T10:00:00Z', '2027-11-07T08:30:00Z'];
const inputs = {
  money: [
    ...feeCases,
    ...sample(
      fc.record({
        rateCents: fc.integer({ min: 1, max: 500_000_000 }),
        rateUnit: fc.constantFrom('hour', 'read', 'shift', 'salary'),
        quantity: fc.integer({ min: 1, max: 40_000 }).map((quarters) => quarters / 4),
      }),
    ),
  ],
  typed: [...typedCases.map(({ text }) => ({ text, unit: 'hour' })), ...sample(typedRates)],
  dates: [
    ...[...clockChanges, '2028-02-29T23:59:59Z'].map((moment) => ({ moment, offset: 1 })),
    ...sample(
      fc.record({
        moment: fc
          .date({ min: new Date('2024-01-01'), max: new Date('2037-01-01'), noInvalidDate: true })
          .map((date) => date.toISOString()),
        offset: fc.integer({ min: -800, max: 800 }),
      }),
    ),
  ],
};

const run = onNodeAndHermes('__tests__/support/hermesRules.ts', inputs);

test.skipIf(!hasHermes).each(['America/Los_Angeles', 'Pacific/Guam'])(
  "the money, date and typed-rate rules give Node's results on Hermes, in %s",
  (TZ) => {
    const { onNode, onHermes } = run(TZ);
    expect(onNode).toHaveLength(Object.values(inputs).flat().length);
    expect(onHermes).toEqual(onNode);
  },
);
