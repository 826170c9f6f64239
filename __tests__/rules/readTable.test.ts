import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { openText } from '@/helpers/tables/file/openText';
import { readRota } from '@/helpers/tables/readRota';
import { readWorklist } from '@/helpers/tables/readWorklist';
import { rotaToday, shiftLine } from '../support/tableCases';
import { bytesOf, caseRows, rawWorkbook, savedAs, textOf, workbookOf } from '../support/tableFiles';
import { sampleDocx } from '../support/zip';

const megabytes = (count: number, text: string) => Buffer.alloc(count * 2 ** 20, text);
const refusal = (message: RegExp) => [{ row: null, message: expect.stringMatching(message) }];
const studies = (count: number) => bytesOf(`Date,Modality${'\n4/5/2027,CT'.repeat(count)}`);

/** Rewrites what the archive's directory says that its sheet unpacks to. */
function claiming(size: number, workbook: Uint8Array) {
  const bytes = Buffer.from(workbook);
  bytes.writeUInt32LE(size, bytes.lastIndexOf('xl/worksheet.xml') - 22);
  return bytes;
}

describe('refusals', () => {
  const bomb = rawWorkbook(megabytes(12, '<a/>'));
  test.each([
    ['an empty file', () => new Uint8Array(), /nothing in this table/],
    ['a PDF', () => bytesOf('%PDF-1.7'), /a PDF.*CSV or XLSX/],
    ['a picture', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), /not a table/],
    ['XLS', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), /XLS.*password/],
    ['a web page', () => bytesOf('<html><table>'), /web page/],
    ['JSON', () => bytesOf('[{"date":"4/5/2027"}]'), /not a table/],
    ['DOCX', sampleDocx, /not an XLSX/],
    ['a zipped CSV', () => zipSync({ 'a.csv': studies(1) }), /not an XLSX/],
    ['half a workbook', () => bomb.subarray(0, 5000), /damaged/],
    ['a file past the size', () => new Uint8Array(100 * 2 ** 20 + 1), /over (100|5) MB/],
    ['too many rows', () => studies(100_000), /over (100|20),000 rows/],
    ['too many columns', () => bytesOf('a,'.repeat(1001)), /over 1,000 columns/],
    [
      'a cell far to the right',
      () => rawWorkbook('<row><c r="XFD1"><v>1</v></c></row>'),
      /over 1,000 columns/,
    ],
    ['an endless row', () => bytesOf('Date', `"${'a'.repeat(2 ** 21)}`), /Row 2 is over 1 MB/],
    [
      'an endless cell',
      () => rawWorkbook(`<t>${[...Array(400_000).keys()].join()}</t>`),
      /damaged/,
    ],
    ['a zip bomb', () => bomb, /200 times its size/],
    ['a zip bomb past the size', () => claiming(2 ** 31, bomb), /unpacks to over (400|50) MB/],
    ['a zip bomb that claims to be small', () => claiming(1000, bomb), /damaged/],
  ])('%s', async (_, make, message) => {
    const file = make();
    expect(await readWorklist(file)).toMatchObject({ counts: [], problems: refusal(message) });
    expect(await readRota(file, rotaToday)).toMatchObject({
      shifts: [],
      problems: refusal(message),
    });
  });

  test('a rota holds up to 5,000 shifts', async () => {
    const lines = ['Date,Count', ...Array(100).fill('4/5/2027,50')];
    expect((await readRota(bytesOf(...lines), rotaToday)).shifts).toHaveLength(5000);
    expect(await readRota(bytesOf(...lines, '4/6/2027,1'), rotaToday)).toMatchObject({
      shifts: [],
      problems: refusal(/5,000/),
    });
  });

  test('a quotation mark that is never closed is a problem on its row', async () => {
    const worklist = await readWorklist(
      bytesOf('Date,Modality', '4/5/2027,CT', '4/6/2027,"CT', '4/7/2027,CT'),
    );
    expect(worklist).toMatchObject({ counts: [{ day: '2027-04-05' }], problems: [{ row: 3 }] });
  });

  test('a file damaged anywhere gives a result or a problem, never an exception', async () => {
    const files = await Promise.all(
      ['worklists/studies', 'rotas/list', 'rotas/weeks'].flatMap((name) =>
        ['CSV', 'XLSX'].map(async (form) => savedAs[form]!(caseRows(name))),
      ),
    );
    const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...files), damage, async (file, changes) => {
        const bytes = file.slice();
        for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
        const [worklist, rota] = await Promise.all([
          readWorklist(bytes),
          readRota(bytes, rotaToday),
        ]);
        expect(worklist.counts.length + worklist.problems.length).toBeGreaterThan(0);
        expect(rota.shifts.length + rota.problems.length + rota.leftOut.length).toBeGreaterThan(0);
      }),
    );
  });
});

describe('workbooks', () => {
  test('the first sheet with a result is read, until another is chosen', async () => {
    const file = await workbookOf({
      Empty: [],
      'Read me': [['Ask the office']],
      'Q2 & Q3': caseRows('rotas/grid'),
      Export: caseRows('rotas/export'),
    });
    const sheets = ['Empty', 'Read me', 'Q2 & Q3', 'Export'];
    expect(await readRota(file, rotaToday)).toMatchObject({
      sheets,
      sheet: 'Q2 & Q3',
      layout: 'grid',
    });
    expect((await readRota(file, rotaToday, { sheet: 'Export' })).shifts).toHaveLength(3);
    expect(await readRota(file, rotaToday, { sheet: 'Empty' })).toMatchObject({
      sheets,
      problems: refusal(/nothing/),
    });
    expect(await readRota(file, rotaToday, { sheet: 'Q4' })).toMatchObject({
      sheets,
      problems: refusal(/no such sheet/),
    });
  });

  test('prefixes, 1904 dates, formulas, rich text and hidden sheets', async () => {
    const text = (value: string) => `<x:c t="inlineStr"><x:is><x:t>${value}</x:t></x:is></x:c>`;
    const file = rawWorkbook(
      `<x:worksheet><x:sheetData><x:row>${['Date', 'Shift', 'Start', 'End', 'Rate'].map(text).join('')}</x:row>
      <x:row><x:c s="1"><x:v>45020</x:v></x:c><x:c t="s"><x:v>0</x:v></x:c><x:c s="2"><x:v>0.33333333333333331</x:v></x:c>
      <x:c s="2"><x:v>0.16666666666666666</x:v></x:c><x:c><x:f>375*1.1</x:f><x:v>412.50000000000006</x:v></x:c></x:row></x:sheetData></x:worksheet>`,
      {
        'xl/workbook.xml':
          '<workbook><workbookPr date1904="1"/><sheet name="Old" state="hidden" r:id="worksheet"/><sheet name="New" r:id="worksheet"/></workbook>',
        'xl/styles.xml':
          '<styleSheet><cellStyleXfs><xf/></cellStyleXfs><cellXfs><xf/><xf numFmtId="14"/><xf numFmtId="20"/></cellXfs></styleSheet>',
        'xl/sharedStrings.xml':
          '<sst><si><r><t>Head &amp;</t></r><r><t> </t></r><r><t>neck</t></r><rPh><t>hed</t></rPh></si></sst>',
      },
    );
    const rota = await readRota(file, rotaToday);
    expect(rota.sheets).toEqual(['New']);
    expect(rota.shifts.map(shiftLine)).toEqual([
      ['2027-04-05', 'Head & neck', null, '08:00', '16:00', 41_250],
    ]);
  });

  test('long accession numbers stay apart', async () => {
    const row = (...cells: string[]) =>
      `<row>${cells.map((cell) => `<c t="${/^\d+$/.test(cell) ? 'n' : 'str'}"><v>${cell}</v></c>`).join('')}</row>`;
    const rows =
      row('Accession', 'Date') +
      row('2027040500000001', '4/5/2027') +
      row('2027040500000002', '4/5/2027');
    expect(
      (await readWorklist(rawWorkbook(`<sheetData>${rows}</sheetData>`))).counts,
    ).toMatchObject([{ reads: 2 }]);
  });
});

test('text gives the same rows wherever a piece of the file ends', async () => {
  for (let padding = 65_490; padding < 65_536; padding++) {
    const rows = [
      ['a'.repeat(padding), 'b'],
      ['é😀', 'say "hi",\nthen go'],
      ['', ''],
      ['c', 'd'],
    ];
    const read: string[][] = [];
    await openText(bytesOf(textOf(rows, ',', '\r\n').trimEnd()), async () => {}).read(
      ({ number, cells }) => (read[number - 1] = cells),
    );
    expect(read).toEqual(rows);
  }
});

test('progress rises to 1, timers run meanwhile, and reading can be stopped', async () => {
  const file = studies(20_000);
  const shares: number[] = [];
  const { counts } = await readWorklist(file.buffer, { onProgress: (share) => shares.push(share) });
  expect(counts).toMatchObject([{ reads: 20_000 }]);
  expect(shares).toEqual(shares.toSorted((one, other) => one - other));
  expect([shares[0]! < 0.5, shares.at(-1)]).toEqual([true, 1]);

  const stop = new AbortController();
  setTimeout(() => stop.abort(), 0);
  expect(await readWorklist(file, { signal: stop.signal })).toMatchObject({
    counts: [],
    problems: refusal(/stopped/),
  });
});
