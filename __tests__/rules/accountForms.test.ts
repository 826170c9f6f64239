import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkedNpi, typedAddresses } from '@/helpers/rules/accountForms';
import { bankDetails, isRoutingNumber } from '@/types/bankDetails';

const { routingNumber, accountNumber, holderName } = bankDetails.shape;
const problem = (schema, typed) => schema.safeParse(typed).error?.issues[0].message;

test('numbers may be typed with spaces, dashes and the marks that a copy brings along', () => {
  expect(checkedNpi.parse(' 2999-999 990\u200b')).toBe('2999999990');
  expect(routingNumber.parse('2313\u20118010 4\n')).toBe('231380104');
  expect(accountNumber.parse('000-123 456')).toBe('000123456');
});

test.each([
  [checkedNpi, '2999999991', /check digit/],
  [checkedNpi, '299999999', /10 digits/],
  [routingNumber, '231380105', /check digit/],
  [routingNumber, '000000000', /check digit/],
  [routingNumber, '23138010', /9 digits/],
  [accountNumber, '0000', /not only zeros/],
  [accountNumber, '1'.repeat(18), /4 to 17/],
  [holderName, '王芳', /Latin letters/],
])('a wrong value is refused with its cause (%#)', (schema, typed, cause) => {
  expect(problem(schema, typed)).toMatch(cause);
});

test('any one mistyped digit of a routing number is caught', () => {
  const stems = fc
    .integer({ min: 1, max: 99_999_999 })
    .map((stem) => String(stem).padStart(8, '0'));
  fc.assert(
    fc.property(stems, fc.nat(8), fc.integer({ min: 1, max: 9 }), (stem, place, shift) => {
      const valid = [...'0123456789'].map((digit) => stem + digit).filter(isRoutingNumber);
      expect(valid).toHaveLength(1);
      const digits = [...valid[0]!].map(Number);
      digits[place] = (digits[place]! + shift) % 10;
      expect(isRoutingNumber(digits.join(''))).toBe(false);
    }),
  );
});

test.each([
  'ann@a.org, bo@b.org',
  ' Ann@A.org;\nbo@b.org; ann@a.org ',
  'Ann Lee <ann@a.org>, Bo <bo@b.org>',
  '"Lee, Ann" <ann@a.org>; bo@b.org',
  'ann@a.org, Lind, Bo <bo@b.org>',
])('addresses are read from %j', (typed) => {
  expect(typedAddresses.parse(typed)).toEqual(['ann@a.org', 'bo@b.org']);
});

test('a mistyped address is named', () => {
  expect(problem(typedAddresses, 'ann@a.org bo.b.org')).toBe(
    '“bo.b.org” is not an e-mail address.',
  );
});
