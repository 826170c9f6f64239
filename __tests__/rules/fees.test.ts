import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, formatRate } from '@/helpers/format/money';
import { chargeFor, feeLineCents } from '@/helpers/rules/fees';
import { formatExactFee, formatFeeLine } from '@/helpers/wording/feeLine';
import fees from '../cases/fees.json';

const rate = fc.integer({ min: 1, max: 500_000_000 });

test.each(fees.cases)('$quantity at $rateCents cents per $rateUnit', (row) => {
  expect(feeLineCents(row.rateCents)).toBe(row.feeLineCents);
  expect(chargeFor(row.rateCents, row.quantity)).toEqual({
    workCents: row.workCents,
    feeCents: row.feeCents,
  });
});

test('the work and its fee are each the nearest cent, with halves going up', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 5_000_000 }),
      fc.integer({ min: 1, max: 4_000_000 }),
      (rateCents, quarters) => {
        const { workCents, feeCents } = chargeFor(rateCents, quarters / 4);
        const quartersOfACentOver = workCents * 4 - rateCents * quarters;
        const hundredthsOfACentOver = feeCents * 100 - workCents * 15;
        expect([-1, 0, 1, 2]).toContain(quartersOfACentOver);
        expect(hundredthsOfACentOver).toBeGreaterThan(-50);
        expect(hundredthsOfACentOver).toBeLessThanOrEqual(50);
      },
    ),
  );
});

test('an amount reads back as the same cents', () => {
  fc.assert(
    fc.property(
      rate,
      (cents) => void expect(Number(formatMoney(cents).replace(/\D/g, ''))).toBe(cents),
    ),
  );
});

test('rates are never shortened, and fees always show cents', () => {
  expect([
    formatRate(30_000, 'hour'),
    formatRate(4250, 'read'),
    formatRate(320_000, 'shift'),
    formatRate(55_000_000, 'salary'),
  ]).toEqual(['$300/hour', '$42.50/read', '$3,200/shift', '$550,000/year']);
  expect(formatFeeLine(4500, 'hour')).toBe('Platform fee 15%: $45.00 per hour');
  expect(formatFeeLine(7_500_000, 'salary')).toBe('Placement fee: $75,000.00');
});

test('a fee that is no whole cent is also given exactly', () => {
  expect(formatExactFee(1235, 'read')).toBe(
    'Exactly $1.8525. Each invoice rounds once, on the total.',
  );
  expect(formatExactFee(1250, 'read')).toBe(
    'Exactly $1.875. Each invoice rounds once, on the total.',
  );
  expect(formatExactFee(1007, 'read')).toBe(
    'Exactly $1.5105. Each invoice rounds once, on the total.',
  );
  expect(formatExactFee(30_000, 'hour')).toBeNull();
});
