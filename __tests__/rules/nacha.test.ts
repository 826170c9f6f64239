import { parse, validate } from 'achkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isRoutingNumber } from '@/types/bankDetails';
import { nextBankingDay } from '../../server/billing/nacha/bankingDays';
import { readReturnFile, UnreadableFile } from '../../server/billing/nacha/readReturnFile';
import {
  entriesWrittenIn,
  maxEntryCents,
  traceNumber,
  writeBankFile,
} from '../../server/billing/nacha/writeBankFile';
import { demoSettings } from '../../server/demo/settings';
import { bankAccount, entriesIn, returnFile } from '../support/billing';

function write(credits) {
  return writeBankFile({
    originator: demoSettings.originator,
    createdOn: '2027-02-02',
    createdTime: '0905',
    modifier: 'B',
    effectiveOn: '2027-02-03',
    credits: credits.map((credit, index) => ({
      ...bankAccount,
      amountCents: 300_000,
      reference: 'WORK 2027-01',
      trace: traceNumber('999999992', index + 1),
      ...credit,
    })),
  });
}

describe('the writer', () => {
  const anyCredit = fc.record({
    holderName: fc.string({ unit: 'binary', maxLength: 40 }),
    routingNumber: fc
      .integer({ min: 1_000_000, max: 99_999_999 })
      .map((stem) =>
        [...'0123456789'].map((last) => `${stem}${last}`.padStart(9, '0')).find(isRoutingNumber),
      ),
    accountNumber: fc.stringMatching(/^\d{4,17}$/),
    accountType: fc.constantFrom('checking', 'savings'),
    isBusiness: fc.boolean(),
    amountCents: fc.integer({ min: 1, max: 2_000_000_000 }),
  });

  test('makes files that an independent validator accepts and reads back', () => {
    fc.assert(
      fc.property(fc.array(anyCredit, { minLength: 1, maxLength: 30, size: 'max' }), (credits) => {
        credits.sort((one, other) => Number(one.isBusiness) - Number(other.isBusiness));
        const text = write(credits);
        expect(validate(text).errors).toEqual([]);
        expect(text).toMatch(/^([ -~]{94}\r\n)+$/);
        expect(
          parse(text).batches.flatMap(({ sec, entries }) =>
            entries.map((entry) => ({ ...entry, sec })),
          ),
        ).toMatchObject(
          credits.map((credit) => ({
            sec: credit.isBusiness ? 'CCD' : 'PPD',
            txnCode: credit.accountType === 'savings' ? 32 : 22,
            routing: credit.routingNumber,
            account: credit.accountNumber,
            amountCents: credit.amountCents,
          })),
        );
        expect(credits).toMatchObject(
          [...entriesWrittenIn(text).values()].map(({ paidTo, amountCents, isBusiness }) => ({
            ...paidTo,
            amountCents,
            isBusiness,
          })),
        );
      }),
      { numRuns: 100 },
    );
  });

  test('keeps the last ten digits of a hash that overflows', () => {
    const text = write(Array.from({ length: 101 }, () => ({})));
    expect(validate(text).errors).toEqual([]);
    expect(parse(text).control!.entryHash).toBe('0099999899');
  });

  test('heads a payroll batch of credits', () => {
    const file = parse(write([{}]));
    expect(file).toMatchObject({
      creationDate: '270202',
      creationTime: '0905',
      fileIdModifier: 'B',
    });
    expect(file.batches).toMatchObject([
      { serviceClass: 220, sec: 'PPD', description: 'PAYROLL', effectiveDate: '270203' },
    ]);
  });

  test.each([
    ["Zoë Núñez-O'Hara/Vandersloot", "ZOE NUNEZ-O'HARA/VANDE"],
    ['Łucja Nguyễn', 'LUCJA NGUYEN'],
    ['Søren O’Strauß\r\n6', "SOREN O'STRAUSS 6"],
  ])('writes %j as %s', (holderName, written) => {
    const text = write([{ holderName }]);
    expect(entriesIn(text)).toMatchObject([{ name: written.padEnd(22) }]);
    expect(text.split('\r\n')[2]!.slice(29, 39)).toBe('0000300000');
    expect(Buffer.byteLength(text)).toBe(960);
  });

  test('never cuts an amount to fit', () => {
    expect(() => write([{ amountCents: maxEntryCents + 1 }])).toThrow(RangeError);
  });
});

test.each([
  ['2027-02-02', '2027-02-03'],
  ['2027-01-15', '2027-01-19'],
  ['2027-07-02', '2027-07-06'],
  ['2027-06-17', '2027-06-18'],
  ['2027-12-23', '2027-12-24'],
  ['2027-12-30', '2027-12-31'],
  ['2027-11-24', '2027-11-26'],
])('the banking day after %s is %s', (day, next) => {
  expect(nextBankingDay(day)).toBe(next);
});

describe('the reader', () => {
  const trace = '999999990000007';
  const clean = returnFile([{ trace, code: 'R03', amountCents: 300_000 }]);
  const trimmed = clean.replace(/ +$/gm, '');

  test.each(
    Object.entries({
      'as specified': clean,
      'with CRLF and trailing spaces cut': trimmed.replaceAll('\n', '\r\n'),
      'with CR alone': clean.replaceAll('\n', '\r'),
      'with no line ends': clean.replaceAll('\n', ''),
      'with a byte order mark, blank lines and an end mark': `\ufeff\n${clean.replaceAll('\n', '  \n\n')}\x1a`,
      'without its padding': trimmed.replace(/^9{94}\n/gm, ''),
      'with an accent in a name': clean.replace('PAYEE', 'NÚÑEZ'),
      'after another file': returnFile([]) + clean,
    }),
  )('reads a return %s', (_name, text) => {
    expect(readReturnFile(text)).toEqual([
      { kind: 'return', trace, accountNumber: '123456789', code: 'R03', amountCents: 300_000 },
    ]);
  });

  test.each([
    ['C01', '5550001', { accountNumber: '5550001' }],
    ['C02', '999999992', { routingNumber: '999999992' }],
    ['C03', '999999992   5550001', { routingNumber: '999999992', accountNumber: '5550001' }],
    ['C05', '32', { accountType: 'savings' }],
    ['C06', `${'5550001'.padEnd(20)}32`, { accountNumber: '5550001', accountType: 'savings' }],
    [
      'C07',
      `999999992${'5550001'.padEnd(17)}22`,
      { routingNumber: '999999992', accountNumber: '5550001', accountType: 'checking' },
    ],
    ['C06', '123456 22', { accountNumber: '123456', accountType: 'checking' }],
    ['C01', '744-5678-99', { accountNumber: '744567899' }],
    ['C09', 'OTHER ID', null],
    ['C01', '123456 22', null],
    ['C01', '1'.repeat(18), null],
    ['C02', '9999999921', null],
    ['C03', '999999992', null],
    ['C03', '999999991 5550001', null],
    ['C06', '12345622', null],
    ['C06', `${'5550001'.padEnd(20)}27`, null],
    ['C07', '999999992 0000 22', null],
    ['C07', '999999992 5550001', null],
  ])('reads the notice of change %s %j', (code, corrected, correction) => {
    expect(readReturnFile(returnFile([{ trace, code, corrected }]))).toEqual([
      { kind: 'change', trace, accountNumber: '123456789', code, correction },
    ]);
  });

  test('reads the same values from a notice whether they are padded or spaced', () => {
    const anyAccount = fc.stringMatching(/^\d{3,16}[1-9]$/, { size: 'max' });
    fc.assert(
      fc.property(anyAccount, fc.constantFrom(' ', '  '), (accountNumber, gap) => {
        const [routingNumber, accountType] = ['999999992', 'savings'];
        const padded = accountNumber.padEnd(17);
        for (const [code, fixed, values] of [
          ['C03', `${routingNumber}   ${padded}`, { routingNumber, accountNumber }],
          ['C06', `${padded}   32`, { accountNumber, accountType }],
          ['C07', `${routingNumber}${padded}32`, { routingNumber, accountNumber, accountType }],
        ] as const) {
          const spaced = Object.values(values).join(gap).replace(accountType, '32');
          const text = returnFile([fixed, spaced].map((corrected) => ({ trace, code, corrected })));
          expect(readReturnFile(text)).toMatchObject([
            { correction: values },
            { correction: values },
          ]);
        }
      }),
      { examples: [['12345678901234567', ' ']] },
    );
  });

  test.each([
    ['', 'not a NACHA file'],
    ['trace,code\n1,R03', 'not a NACHA file'],
    [clean.slice(0, 95 * 4), 'incomplete'],
    [clean.replace(/^799.*\n/m, ''), 'incomplete'],
    [clean.replace(trace, 'damaged trace  '), 'line 4 is damaged'],
    [clean.replace('\n8', '\nPage 2\n8'), 'Line 5 is not'],
  ])('refuses a damaged file (%#)', (text, cause) => {
    expect(() => readReturnFile(text)).toThrow(cause);
  });

  test('never reads a file that was cut short as one with fewer returns', () => {
    const whole = returnFile([1, 2, 3].map(() => ({ trace, code: 'R02', amountCents: 5 })));
    for (let length = 0; length < whole.length; length++) {
      let count;
      try {
        count = readReturnFile(whole.slice(0, length)).length;
      } catch (error) {
        expect(error).toBeInstanceOf(UnreadableFile);
        continue;
      }
      expect(count).toBe(3);
    }
  });
});
