import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { plusDays } from '@/helpers/calendar/days';
import { isCurrent } from '@/helpers/rules/licences';
import { hasValidCheckDigit } from '@/helpers/rules/npi';
import { countVerifiedRows, packetStatusOf } from '@/helpers/rules/packets';
import {
  isSameName,
  isSameTypedName,
  searchKeysOf,
  typedSearchKeysOf,
} from '@/helpers/rules/personNames';
import { itemKinds, itemStatuses } from '@/types/packets';
import { stateCodes } from '@/types/states';
import { lapseOf } from '../../server/verification/settlePacket';

test('an NPI has exactly one right check digit, which may be zero', () => {
  expect(['2999999990', '2999999991', '1234567893'].map(hasValidCheckDigit)).toEqual([
    true,
    false,
    true,
  ]);
  fc.assert(
    fc.property(fc.stringMatching(/^\d{9}$/), (stem) => {
      expect([...'0123456789'].filter((digit) => hasValidCheckDigit(stem + digit))).toHaveLength(1);
    }),
  );
});

test('a packet is verified exactly when its seven rows are', () => {
  const status = fc.oneof(
    { arbitrary: fc.constant('verified' as const), weight: 5 },
    fc.constantFrom(...itemStatuses),
  );
  fc.assert(
    fc.property(fc.array(status, { minLength: 8, maxLength: 11 }), (statuses) => {
      const items = statuses.map((one, index) => ({
        kind: itemKinds[index] ?? 'licence',
        status: one,
      }));
      expect(packetStatusOf(items) === 'verified').toBe(countVerifiedRows(items) === 7);
    }),
  );
});

test('a licence lapses at the end of its expiry day in its own state', () => {
  const licence = { state: 'CA', expiresOn: '2027-03-31' } as const;
  expect(isCurrent(licence, '2027-04-01T01:00:00Z')).toBe(true);
  expect(isCurrent(licence, '2027-04-02T01:00:00Z')).toBe(false);
  fc.assert(
    fc.property(fc.constantFrom(...stateCodes), fc.nat(3000), (state, days) => {
      const one = { state, expiresOn: plusDays('2027-01-01', days) };
      const lapse = lapseOf([one])!;
      expect(isCurrent(one, new Date(Date.parse(lapse) - 1).toISOString())).toBe(true);
      expect(isCurrent(one, lapse)).toBe(false);
    }),
  );
});

describe('names', () => {
  test.each([
    ['dana testwell', 'DANA', 'TESTWELL', true],
    ['Dr.Dana Q. Testwell M.D. Ph.D.', 'DANA', 'TESTWELL', true],
    ['Dana Testwell, MD, RPVI', 'DANA', 'TESTWELL', true],
    ['Dana Testwell MD RPVI FSCCT', 'DANA', 'TESTWELL', true],
    ['Testwell, Dana', 'DANA', 'TESTWELL', true],
    ['Łucja Nguyễn', 'LUCJA', 'NGUYEN', true],
    ['Zoë Núñez–O’Hara', 'ZOE', "NUNEZ O'HARA", true],
    ['Mary-Jane van der Berg', 'MARY JANE', 'VANDERBERG', true],
    ['Anh Thi Do, DO', 'ANH', 'DO', true],
    ['Sam Mockford Jr., MD', 'SAM', 'MOCKFORD JR.', true],
    ['Eve Dana Testwell', 'DANA', 'TESTWELL', false],
    ['Dana Testwell-Sample', 'DANA', 'SAMPLE', false],
    ['Dana Testwell Elsewho', 'DANA', 'TESTWELL', false],
    ['D. Testwell', 'DANA', 'TESTWELL', false],
    ['Testwell', 'DANA', 'TESTWELL', false],
    ['???', '', '', false],
  ])('%s against the registry’s %s %s: %s', (typed, first, last, isSame) => {
    expect(isSameName(typed, { first, last })).toBe(isSame);
  });

  test.each([
    ['Dana Testwell-Sample', 'DANA', 'SAMPLE', true],
    ['Dana Sample, MD', 'DANA', 'TESTWELL-SAMPLE', true],
    ['Dana Sample Testwell', 'DANA MARIE', 'SAMPLE', true],
    ['José de la Cruz', 'JOSE', 'DELACRUZ', true],
    ['Pat O’Hara', 'PAT', 'O HARA', true],
    ['Anh Do', 'ANH', 'DO', true],
    ['Jose de Leon', 'JOSE', 'DE LA CRUZ', false],
    ['Dana Sample', 'DAN', 'SAMPLE', false],
  ])('%s against the exclusion list’s %s %s: %s', (typed, first, last, isHit) => {
    expect(
      typedSearchKeysOf(typed).some((key) => searchKeysOf({ first, last }).includes(key)),
    ).toBe(isHit);
  });

  test('an edit of degrees or accents is no new name', () => {
    expect(isSameTypedName('Zoe Nunez', 'Dr. Zoë Núñez, MD')).toBe(true);
    expect(isSameTypedName('Zoe Nunez', 'Zoe Nunez, Eve Elsewho')).toBe(false);
  });
});
