import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readWorklist } from '@/helpers/tables/readWorklist';
import { countLine, worklistCases } from '../support/tableCases';
import { bytesOf, caseRows, savedAs } from '../support/tableFiles';

const today = '2027-05-01';
const read = (...lines: string[]) => readWorklist(bytesOf(...lines), { today });

describe.each(Object.entries(savedAs))('with %s', (_, save) => {
  test.each(Object.entries(worklistCases))('%s gives its counts', async (name, counts) => {
    const worklist = await readWorklist(await save(caseRows(`worklists/${name}`)));
    expect(worklist.counts.map(countLine)).toEqual(counts);
    expect(worklist.problems).toHaveLength(name === 'group' ? 1 : 0);
  });

  test('what was left out is told, with nothing of a patient', async () => {
    const worklist = await readWorklist(await save(caseRows('worklists/studies')));
    expect(worklist.leftOut).toEqual([
      { reason: 'repeat', rows: [5], message: '1 repeated study' },
      {
        reason: 'notAStudy',
        rows: [8],
        message: '1 dose report or other item that is not a study',
      },
      { reason: 'unsigned', rows: [9], message: '1 unsigned study' },
    ]);
    expect(JSON.stringify(worklist)).not.toMatch(/A100|90000|Madeup|Unreal|Absent|Chest/);
  });

  test("a group's worklist counts only the chosen radiologist", async () => {
    const file = await save(caseRows('worklists/group'));
    const waiting = {
      counts: [],
      needsRadiologist: true,
      radiologists: ['Sampleton, Omar', 'Testwell, Dana'],
    };
    expect(await readWorklist(file)).toMatchObject(waiting);
    expect(await readWorklist(file, { radiologist: 'Pat Mockford' })).toMatchObject(waiting);
    const own = await readWorklist(file, { radiologist: 'Dr. Dana Testwell, MD' });
    expect(own.counts.map(countLine)).toEqual([['2027-04-05', 'ct', 1, null, null]]);
    expect(own).toMatchObject({
      problems: [],
      leftOut: [{ reason: 'otherRadiologist', rows: [3] }],
    });
  });
});

test.each([
  ['xray', ['CR', 'DX', 'xr', 'X-Ray']],
  ['ct', ['CTA', 'SR\\CT', 'CT angiography']],
  ['mri', ['MR', 'MRA', 'MR\\PR\\KO']],
  ['ultrasound', ['US', 'U/S']],
  ['mammography', ['MG', 'MAMMO', 'MG\\US']],
  ['fluoroscopy', ['RF', 'FLUORO']],
  ['nuclear', ['NM', 'CT\\NM', 'Nuc Med']],
  ['pet', ['PT', 'CT\\PT', 'PET/CT']],
  ['dexa', ['BMD', 'DXA']],
  ['angiography', ['XA', 'IR']],
])('%s is written %j', async (modality, codes) => {
  const { counts } = await read('Date,Modality', ...codes.map((code) => `4/5/2027,${code}`));
  expect(counts).toMatchObject([{ modality, reads: codes.length }]);
});

test.each([
  [
    'a STAT flag',
    'Date,Modality,Is Stat|4/5/2027,CT,TRUE|4/5/2027,CT,FALSE',
    [['2027-04-05', 'ct', 2, 1, null]],
  ],
  [
    'a priority',
    'Date,Modality,Priority|4/5/2027,CT,ED STAT|4/5/2027,CT,Non-STAT',
    [['2027-04-05', 'ct', 2, 1, null]],
  ],
  [
    'counts by row',
    'Date,Modality,Reads,STAT,wRVU|4/5/2027,CT,18,3,20.5',
    [['2027-04-05', 'ct', 18, 3, 20.5]],
  ],
  ['wRVUs by day', 'Date;wRVUs|4/5/2027;52,35', [['2027-04-05', null, null, null, 52.35]]],
  [
    'long decimals',
    'Date,Modality,wRVU|4/5/2027,CT,1.005|4/5/2027,CT,0.8299999999',
    [['2027-04-05', 'ct', 2, null, 1.84]],
  ],
  [
    'total RVUs alone',
    'Date,Modality,Total (RVU)|4/5/2027,CT,3.2',
    [['2027-04-05', 'ct', 1, null, null]],
  ],
  [
    'technical RVUs alone',
    'Date,Modality,RVU (Technical)|4/5/2027,CT,3.2',
    [['2027-04-05', 'ct', 1, null, null]],
  ],
  [
    'descriptions alone',
    'Date,Exam|4/5/2027,Pt fell: CT head',
    [['2027-04-05', 'ct', 1, null, null]],
  ],
  [
    'no years',
    'Date,CT|May 1,1|May 2,2',
    [
      ['2026-05-02', 'ct', 2, null, null],
      ['2027-05-01', 'ct', 1, null, null],
    ],
  ],
  [
    'an addendum listed first',
    'Accession,Signed,Modality|A1,4/9/2027,CT|A1,4/5/2027,CT',
    [['2027-04-05', 'ct', 1, null, null]],
  ],
  [
    'a preliminary report',
    'Accession,Date,Modality,Status|A1,4/4/2027,CT,Prelim|A1,4/5/2027,CT,Final',
    [['2027-04-05', 'ct', 1, null, null]],
  ],
  [
    'rounded accessions',
    'Accession,Date,Modality|1.2E+15,4/5/2027,CT|1.2E+15,4/5/2027,CT',
    [['2027-04-05', 'ct', 2, null, null]],
  ],
  [
    'a record number under MR#',
    'MR#,Date,Modality|900001,4/5/2027,CT',
    [['2027-04-05', 'ct', 1, null, null]],
  ],
  [
    'the time apart',
    'Signed Time,Signed Date,Modality|8:01 AM,4/5/2027,CT',
    [['2027-04-05', 'ct', 1, null, null]],
  ],
])('a worklist with %s', async (_, lines, counts) => {
  const worklist = await read(...lines.split('|'));
  expect([worklist.counts.map(countLine), worklist.problems]).toEqual([counts, []]);
});

test('one late date makes the whole column day first', async () => {
  const { counts } = await read(
    'Date,Modality',
    ...Array(500).fill('05/04/2027,CT'),
    '13/04/2027,CT',
  );
  expect(counts).toMatchObject([
    { day: '2027-04-05', reads: 500 },
    { day: '2027-04-13', reads: 1 },
  ]);
});

test('a row that cannot be read is a problem that quotes none of it', async () => {
  const worklist = await read(
    'Date,Modality,wRVU',
    'Madeup,CT,1',
    '4/5/2027,Madeup,1',
    '4/5/2027,CT,Madeup',
    '4/5/2027,CT,-1',
    ',CT,1',
    '4/5/2027,CT,1,Madeup',
    '4/5/2027,CT,',
  );
  expect(worklist.problems.map(({ row }) => row)).toEqual([2, 3, 4, 5, 6, 7]);
  expect(worklist).toMatchObject({ counts: [{ reads: 1, wrvus: null }], readsWithoutWrvus: 1 });
  expect(JSON.stringify(worklist)).not.toMatch(/Madeup/i);
});

test('a patient is never taken for the headings, nor a birthday for the date', async () => {
  const worklist = await read('900007,Absent,US,STAT,,', '900001,Madeup,CT,STAT,3/2/2001,4/5/2027');
  expect(worklist).toMatchObject({ counts: [], problems: [{ row: null }] });
  expect(JSON.stringify(worklist)).not.toMatch(/Absent|Madeup|90000|2001/);
});

test('a correction replaces what was recognized, and is remembered for that layout alone', async () => {
  const april = bytesOf('Exam Date,Closed out,Modality', '4/4/2027,4/5/2027,CT');
  const corrected = await readWorklist(april, { columns: { 1: 'day' } });
  expect(corrected.columns.map(({ role }) => role)).toEqual([null, 'day', 'modality']);
  const remembered = { [corrected.layoutKey!]: { 1: 'day' as const } };
  const may = bytesOf(
    'Reads of Dana Testwell',
    'EXAM DATE;Closed Out;Modality;',
    '5/4/2027;5/5/2027;MR;',
  );
  expect((await readWorklist(may, { remembered })).counts).toMatchObject([{ day: '2027-05-05' }]);
  const other = bytesOf('Exam Date,Born,Modality', '5/4/2027,5/5/2001,MR');
  expect((await readWorklist(other, { remembered })).counts).toMatchObject([{ day: '2027-05-04' }]);
});

test('totals under an unknown heading are a problem until the user says what they are', async () => {
  const file = bytesOf('Date,CT,Films,Total', '4/5/2027,18,47,65');
  expect((await readWorklist(file)).problems).toEqual([
    { row: 1, message: expect.stringContaining('Column C') },
  ]);
  expect(await readWorklist(file, { columns: { 2: 'xray' } })).toMatchObject({
    problems: [],
    counts: [{ reads: 47 }, { reads: 18 }],
  });
});

test('counts and wRVUs add up exactly, whatever the order, the repeats and the form of the file', async () => {
  const codes = { CR: 'xray', CT: 'ct', MR: 'mri' };
  const study = fc.record({
    date: fc.integer({ min: 10, max: 14 }),
    code: fc.constantFrom('CR', 'CT', 'MR'),
    hundredths: fc.integer({ min: 0, max: 999 }),
    isStat: fc.boolean(),
    copies: fc.integer({ min: 1, max: 3 }),
    report: fc.string({ unit: fc.constantFrom('a', 'é', ' ', ',', ';', '"', '\n', '<', '&') }),
  });
  const files = fc.record({
    studies: fc.array(study, { minLength: 1, maxLength: 50, size: 'max' }),
    order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 }),
    form: fc.constantFrom(...Object.keys(savedAs)),
  });
  await fc.assert(
    fc.asyncProperty(files, async ({ studies, order, form }) => {
      const rows = studies.flatMap(({ date, code, hundredths, isStat, copies, report }, at) =>
        Array(copies).fill([
          `SECRET${at}`,
          `4/${date}/2027 11:59 PM`,
          code,
          (hundredths / 100).toFixed(2),
          isStat ? 'Y' : 'N',
          `SECRET${report}`,
        ]),
      );
      const table = [['Accession', 'Signed', 'Modality', 'wRVU', 'STAT', 'Report Text'], ...rows];
      const worklist = await readWorklist(
        await savedAs[form]!(table.map((row) => order.map((at) => row[at]))),
      );
      const expected = [10, 11, 12, 13, 14].flatMap((date) =>
        Object.entries(codes).flatMap(([code, modality]) => {
          const own = studies.filter((one) => one.date === date && one.code === code);
          const wrvus = own.reduce((sum, one) => sum + one.hundredths, 0) / 100;
          return own.length > 0
            ? [
                [
                  `2027-04-${date}`,
                  modality,
                  own.length,
                  own.filter((one) => one.isStat).length,
                  wrvus,
                ],
              ]
            : [];
        }),
      );
      expect(worklist.counts.map(countLine)).toEqual(expected);
      expect(worklist.leftOut.flatMap((one) => one.rows)).toHaveLength(
        rows.length - studies.length,
      );
      expect(JSON.stringify(worklist)).not.toContain('SECRET');
    }),
  );
});
