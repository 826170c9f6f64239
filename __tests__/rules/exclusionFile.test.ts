import { expect, test } from 'vitest';
import { leieFile } from '../../server/demo/standIns/leieSample';
import { readLeieFile } from '../../server/verification/exclusions/leieFile';
import { toListEntry } from '../../server/verification/exclusions/leieRows';

const clean = leieFile([
  { LASTNAME: 'NÚÑEZ', FIRSTNAME: 'ZOE', NPI: '2999999990' },
  { LASTNAME: 'SAMPLE', FIRSTNAME: 'DANA', MIDNAME: 'Q', DOB: '' },
  { BUSNAME: 'MADE-UP SUPPLY, INC' },
]);

async function read(content: string | Buffer) {
  const entries: ReturnType<typeof toListEntry>[] = [];
  for await (const records of readLeieFile(Buffer.from(content)))
    entries.push(...records.map(toListEntry));
  return entries;
}

test('reads people and businesses, with zeros as nothing', async () => {
  expect((await read(clean)).map(({ details }) => details)).toMatchObject([
    { name: 'ZOE NÚÑEZ', npi: '2999999990', bornOn: '1961-07-04', excludedOn: '2019-03-20' },
    { name: 'DANA Q SAMPLE', npi: null, bornOn: null },
    { name: 'MADE-UP SUPPLY, INC', npi: null },
  ]);
});

test.each([
  ['shortened zeros and bare fields', clean.replace(/"0+"/g, '0').replace(/"([^",]*)"/g, '$1')],
  ['semicolons', `sep=;\n${clean.replace(/(?<=[A-Z"]),(?=[A-Z"])/g, ';')}`],
  [
    'UTF-16 with tabs',
    Buffer.from(`\uFEFF${clean.replace(/(?<=[A-Z"]),(?=[A-Z"])/g, '\t')}`, 'utf16le'),
  ],
  ['a byte order mark, a title and empty rows', `\uFEFFLEIE, January\n\n${clean},,,\n\n`],
  [
    'number formats',
    clean.replace('2999999990', '2,999,999,990').replaceAll('19610704', '19610704.00'),
  ],
  [
    'ISO dates and a lower-case header',
    clean.replaceAll('20190320', '2019-03-20').replace(/.*/, (header) => header.toLowerCase()),
  ],
  ['exponents that lose no digit', clean.replace('2999999990', '2.999999990E+09')],
  ['decomposed accents and a total', `${clean.normalize('NFD')}Total${','.repeat(17)}\n`],
])('gives the same rows for a copy with %s', async (_, copy) => {
  expect(await read(copy)).toEqual(await read(clean));
});

test.each([
  ['Line 2: NPI is "3E+09", which a spreadsheet has rounded', clean.replace('2999999990', '3E+09')],
  ['Line 2: DOB is "7/4/61", not a date', clean.replace('19610704', '7/4/61')],
  ['Line 4: DOB', `A title\n\n${clean.replace('19610704', '7/4/61')}`],
  ['another encoding', Buffer.from(clean, 'latin1')],
  ['cut off', clean.slice(0, clean.lastIndexOf(',"NOWHERE"'))],
  ['cut off', clean.slice(0, clean.lastIndexOf('WHERE'))],
  ['not the exclusion list', '<html>Access denied</html>'],
  ['not the exclusion list', ''],
])('refuses with the cause: %s', async (cause, copy) => {
  await expect(read(copy)).rejects.toThrow(cause);
});
