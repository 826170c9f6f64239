import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { plusDays } from '@/helpers/calendar/days';
import { readRota } from '@/helpers/tables/readRota';
import type { Rota } from '@/types/tables';
import { rotaCases, rotaToday, shiftLine } from '../support/tableCases';
import { bytesOf, caseRows, savedAs, workbookOf } from '../support/tableFiles';

const read = (...lines: string[]) => readRota(bytesOf(...lines), rotaToday);
const brief = ({ shifts }: Rota) => shifts.map(({ day, name }) => `${day.slice(5)} ${name}`);
const problemRows = ({ problems }: Rota) => problems.map(({ row }) => row);

describe.each(Object.entries(savedAs))('with %s', (_, save) => {
  test.each(Object.entries(rotaCases))(
    '%s gives its shifts, and no colleague',
    async (name, shifts) => {
      const rota = await readRota(await save(caseRows(`rotas/${name}`)), rotaToday);
      expect(rota.shifts.map(shiftLine)).toEqual(shifts);
      expect(problemRows(rota)).toEqual(name === 'list' ? [10] : []);
      expect(rota.openBy).toBe(name === 'list' ? 'everyRow' : 'marks');
      expect(JSON.stringify(rota)).not.toMatch(/Testwell|Sampleton|Mockford|omar/i);
    },
  );
});

describe('dates', () => {
  test.each([
    [['05/04/2027', '13/04/2027'], ['2027-04-05', '2027-04-13'], []],
    [['05/04/2027', '06/04/2027'], ['2027-05-04', '2027-06-04'], []],
    [['04/13/2027', '14/04/2027'], ['2027-04-13'], [3]],
    [['4/5/2027', '31/4/2027'], ['2027-04-05'], [3]],
    [['Mar 1', 'Feb 28', '2/29'], ['2027-03-01', '2028-02-28', '2028-02-29'], []],
    [
      ['5-Apr-27', 'April 6th 2027', '46484', '20270408'],
      ['2027-04-05', '2027-04-06', '2027-04-07', '2027-04-08'],
      [],
    ],
    [['Mon 4/5', 'Mon 4/6', '4/5-4/9', '', 'soon'], ['2027-04-05'], [3, 4, 5, 6]],
  ])('%j', async (cells, days, rows) => {
    const rota = await read('Date,Shift', ...cells.map((cell) => `${cell},Body`));
    expect(rota.shifts.map(({ day }) => day)).toEqual(days);
    expect(problemRows(rota)).toEqual(rows);
  });

  test('the user can say that the day comes first', async () => {
    const rota = await readRota(bytesOf('Date,Shift', '05/04/2027,Body'), rotaToday, {
      dateOrder: 'dayFirst',
    });
    expect([brief(rota), rota.dateOrder]).toEqual([['04-05 Body'], 'dayFirst']);
  });

  test('a night keeps its length and its first day, and a span of days is no single shift', async () => {
    const rota = await read(
      'Start Date,End Date,Start,End',
      '4/30/2027,5/1/2027,9 PM,7 AM',
      '5/3/2027,5/7/2027,8 AM,4 PM',
    );
    expect(rota.shifts).toMatchObject([{ day: '2027-04-30', hours: 10 }]);
    expect(problemRows(rota)).toEqual([3]);
  });

  test('timestamps give both the day and the hours', async () => {
    const rota = await read(
      'Shift,Start,End',
      'Night,2027-04-05T21:00:00-07:00,2027-04-06T07:00:00-07:00',
    );
    expect(rota.shifts.map(shiftLine)).toEqual([
      ['2027-04-05', 'Night', null, '21:00', '07:00', null],
    ]);
  });
});

test.each([
  ['Body', '7-3', '07:00', '15:00', 8],
  ['Body', '3-11', '15:00', '23:00', 8],
  ['Body', '12-8', '12:00', '20:00', 8],
  ['Body', '7-7', '07:00', '19:00', 12],
  ['Night', '7-7', '19:00', '07:00', 12],
  ['Night', '11:00-7:00', '23:00', '07:00', 8],
  ['Body', '8:30 to 5', '08:30', '17:00', 8.5],
  ['Body', '9-7am', '21:00', '07:00', 10],
  ['Body', '17-8', '17:00', '08:00', 15],
  ['Body', '0700–0700', '07:00', '07:00', 24],
  ['Body', '16:00-24:00', '16:00', '00:00', 8],
  ['Body', 'noon - midnight', '12:00', '00:00', 12],
  ['Body', '10', null, null, 10],
  ['Body (7 a.m. - 5 p.m.)', '', '07:00', '17:00', 10],
  ['CT rooms 1-2', '', null, null, null],
])('%s with hours "%s"', async (name, cell, startTime, endTime, hours) => {
  const rota = await read('Date,Shift,Hours', `4/5/2027,${name},${cell}`);
  expect(rota.shifts).toMatchObject([{ startTime, endTime, hours }]);
});

test.each([
  '25:00,4pm,1',
  'morning,4pm,1',
  '8am,4pm,-1',
  '8am,4pm,1.5',
  '8am,4pm,51',
  '8am,4pm,1,200',
])('a row with %s is a problem', async (cells) => {
  const rota = await read('Date,Start,End,Count', `4/5/2027,${cells}`);
  expect([rota.shifts, problemRows(rota)]).toEqual([[], [2]]);
});

test.each([
  ['Rate', '400', 40_000, null, []],
  ['Rate', '3200', 320_000, null, []],
  ['Rate', '$412.50/hr', 41_250, 'hour', []],
  ['Hourly Rate', '400', 40_000, 'hour', []],
  ['Rate ($/hr)', '400', 40_000, 'hour', []],
  ['$/shift', '3200', 320_000, 'shift', []],
  ['Day rate', '3.2k', 320_000, 'shift', []],
  ['Day rate', '400/hr', 40_000, null, []],
  ['Day rate', 'TBD', null, null, []],
  ['Rate', '300-350', null, null, [2]],
  ['Rate', '3.200', null, null, [2]],
  ['Rate', '30/read', null, null, [2]],
])('under "%s", %s', async (heading, cell, rateCents, rateUnit, rows) => {
  const rota = await read(`Date,Shift,${heading}`, `4/5/2027,Body,${cell}`);
  expect(rota.shifts).toMatchObject([{ name: 'Body', rateCents, rateUnit }]);
  expect(problemRows(rota)).toEqual(rows);
});

test.each([
  [
    'a grid with no marks',
    'Date,Day,Night|4/5/2027,Testwell,|4/6/2027,,off',
    'emptyCells',
    ['04-05 Night', '04-06 Day'],
  ],
  [
    'a list with no marks',
    'Date,Shift,Radiologist|4/5/2027,Body,Testwell|4/6/2027,Body,',
    'emptyCells',
    ['04-06 Body'],
  ],
  [
    'counts',
    'Date,Shift,Needed|4/5/2027,Body,2|4/6/2027,Body,0',
    'everyRow',
    ['04-05 Body', '04-05 Body'],
  ],
  [
    'a grid of counts',
    'Date,Body,Neuro|4/5/2027,2,0|4/6/2027,,1',
    'marks',
    ['04-05 Body', '04-05 Body', '04-06 Neuro'],
  ],
  [
    'an Open column',
    'Start Date,Area,Open|2027-04-05,Body,Yes|2027-04-06,Body,No|2027-04-07,Body,',
    'marks',
    ['04-05 Body'],
  ],
  [
    'a status',
    'Date,Shift,Status|4/5/2027,Body,Open|4/6/2027,Body,Filled|4/7/2027,Body,Cancelled',
    'marks',
    ['04-05 Body'],
  ],
  [
    'staff under an unknown heading',
    'Date,Shift,On duty|4/5/2027,Body,Testwell|4/6/2027,Body,TBD',
    'marks',
    ['04-06 Body'],
  ],
  [
    'names like marks',
    'Date,Body,Neuro,MSK|4/5/2027,Openshaw,Needham,Locum (Mockford)|4/6/2027,OPEN (Testwell away),open x2,',
    'marks',
    ['04-06 Body', '04-06 Neuro', '04-06 Neuro'],
  ],
  [
    'dates across',
    'Shift,4/5/2027,4/6/2027|,Mon,Tue|Body,Testwell,OPEN|Neuro,TBD,Mockford',
    'marks',
    ['04-05 Neuro', '04-06 Body'],
  ],
  [
    'people down',
    ',4/5/2027,4/6/2027|Testwell,Body,|Open shifts,,Neuro 7a-5p',
    'marks',
    ['04-06 Neuro'],
  ],
  [
    'people across',
    'Date,Testwell,Mockford,Open|4/5/2027,Body,,Neuro|4/6/2027,,Body,',
    'marks',
    ['04-05 Neuro'],
  ],
  [
    'blocks with the task first',
    '4/5/2027,,4/6/2027,|Body,OPEN,Body,Testwell',
    'marks',
    ['04-05 Body'],
  ],
  [
    'blocks with no marks',
    '4/5/2027,,4/6/2027,|Testwell,Body,,Body|Mockford,Neuro,,',
    'emptyCells',
    ['04-06 Body'],
  ],
  [
    'a wall calendar',
    '4/5/2027,4/6/2027|Body: Testwell,Body: OPEN|OPEN Neuro 7a-5p,',
    'marks',
    ['04-05 Neuro', '04-06 Body'],
  ],
  [
    'a list under a title with two dates',
    'Period,4/1/2027,4/30/2027|Date,Shift|April||4/5/2027,Body|Date,Shift|4/6/2027,Body',
    'everyRow',
    ['04-05 Body', '04-06 Body'],
  ],
  ['full coverage', 'Date,Day,Night|4/5/2027,Testwell,Mockford', 'marks', []],
])('what is open in %s', async (_, lines, openBy, shifts) => {
  const rota = await read(...lines.split('|'));
  expect([brief(rota), rota.openBy, rota.problems]).toEqual([shifts, openBy, []]);
});

test.each([
  ['4/12/2027,,Holiday,,4/14/2027,', ['04-05 Body', '04-12 Neuro', '04-14 Mammo'], [3]],
  ['Holiday,,4/13/2027,,4/14/2027,', ['04-05 Body', '04-13 MSK', '04-14 Mammo'], [3]],
  ['4/12/2027,,,,4/14/2027,', ['04-05 Body', '04-12 Neuro', '04-14 Mammo'], [4]],
  [
    '4/12/2027,Holiday,4/13/2027,,4/14/2027,',
    ['04-05 Body', '04-12 Neuro', '04-13 MSK', '04-14 Mammo'],
    [],
  ],
])(
  'under the dates %s, no shift is lost or goes to the week before',
  async (dates, shifts, rows) => {
    const rota = await read(
      '4/5/2027,,4/6/2027,,4/7/2027,',
      'OPEN,Body,Testwell,Body,Testwell,Body',
      dates,
      'OPEN,Neuro,OPEN,MSK,OPEN,Mammo',
    );
    expect([brief(rota), problemRows(rota)]).toEqual([shifts, rows]);
  },
);

test('what was left out is told', async () => {
  const rota = await readRota(await savedAs.CSV!(caseRows('rotas/grid')), rotaToday);
  expect(rota.leftOut).toEqual([
    { reason: 'notOpen', rows: [2, 3, 4, 5], message: '8 shifts that are covered or not needed' },
    { reason: 'unmarked', rows: [6], message: '2 empty cells that are not marked open' },
  ]);
});

test('a name merged over two days covers both', async () => {
  const April = [
    ['Date', 'Body', 'Neuro'],
    ['4/5/2027', { value: 'Testwell', rowSpan: 2 }, 'Mockford'],
    ['4/6/2027', null, null],
  ];
  expect(brief(await readRota(await workbookOf({ April }, (cell) => cell), rotaToday))).toEqual([
    '04-06 Neuro',
  ]);
});

test('a file with no headings waits for its columns, which are then remembered', async () => {
  const fileFor = (month: number) =>
    bytesOf(
      'Assignments for the month',
      `Testwell,Body,${month}/5/27,0700,1500`,
      `Open,Neuro,${month}/6/27,0700,1500`,
    );
  const first = await readRota(fileFor(4), rotaToday, { withExamples: true });
  expect([first.shifts, problemRows(first)]).toEqual([[], [null]]);
  expect(first.columns[1]).toEqual({
    index: 1,
    letter: 'B',
    heading: null,
    role: null,
    example: 'Body',
  });
  const next = await readRota(fileFor(5), rotaToday, {
    remembered: { [first.layoutKey!]: { 0: 'staff', 1: 'name', 3: 'start', 4: 'end' } },
  });
  expect(next.shifts.map(shiftLine)).toEqual([
    ['2027-05-06', 'Neuro', null, '07:00', '15:00', null],
  ]);
});

test('every layout of one schedule gives exactly its open shifts', async () => {
  const names = ['Body', 'Neuro', 'Mammo'];
  const time = fc
    .integer({ min: 0, max: 1439 })
    .map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16));
  const twelveHour = (at: string) =>
    `${+at.slice(0, 2) % 12 || 12}${at.slice(2)}${at < '12' ? 'a' : 'p'}`;
  const marks = ['OPEN', 'tbd', '?', 'Locum needed'];
  const three = <T>(one: fc.Arbitrary<T>) => fc.array(one, { minLength: 3, maxLength: 3 });
  const schedules = fc.record({
    offset: fc.integer({ min: 0, max: 700 }),
    hours: three(fc.tuple(time, time)),
    staff: fc.array(three(fc.constantFrom(...marks, 'Testwell, Dana', 'Núñez', 'Day')), {
      minLength: 2,
      maxLength: 12,
    }),
    layout: fc.constantFrom('list', 'grid', 'across', 'weeks'),
    form: fc.constantFrom(...Object.keys(savedAs)),
  });
  await fc.assert(
    fc.asyncProperty(schedules, async ({ offset, hours, staff, layout, form }) => {
      const tasks = names.map((name, at) => `${name} ${hours[at]!.map(twelveHour).join('-')}`);
      const days = staff.map((who, at) => {
        const day = plusDays(rotaToday, offset + at);
        return { day, who, date: `${+day.slice(5, 7)}/${+day.slice(8)}/${day.slice(0, 4)}` };
      });
      const rows = {
        list: [
          ['Date', 'Shift', 'Start', 'End', 'Radiologist'],
          ...days.flatMap(({ date, who }) =>
            names.map((name, at) => [date, name, ...hours[at]!, who[at]!]),
          ),
        ],
        grid: [['Date', ...tasks], ...days.map(({ date, who }) => [date, ...who])],
        across: [
          ['', ...days.map(({ date }) => date)],
          ...tasks.map((task, at) => [task, ...days.map(({ who }) => who[at]!)]),
        ],
        weeks: [days.slice(0, 5), days.slice(5, 10), days.slice(10)].flatMap((week) => [
          week.flatMap(({ date }) => [date, '']),
          ...tasks.map((task, at) => week.flatMap(({ who }) => [who[at]!, task])),
        ]),
      }[layout];
      const rota = await readRota(await savedAs[form]!(rows), rotaToday);
      expect(rota.problems).toEqual([]);
      expect(rota.shifts.map(shiftLine)).toEqual(
        days.flatMap(({ day, who }) =>
          names.flatMap((name, at) =>
            marks.includes(who[at]!) ? [[day, name, null, ...hours[at]!, null]] : [],
          ),
        ),
      );
    }),
  );
});

test('each row of a list is a shift, a problem or left out', async () => {
  const cell = (...usual: string[]) =>
    fc.oneof(fc.constantFrom(...usual), fc.string({ unit: 'grapheme', maxLength: 6 }));
  const row = fc.tuple(
    cell('4/5/2027', 'Apr 31', '13/4/27'),
    fc.constant('Body'),
    cell('7-3', '30', ''),
    cell('OPEN', 'Testwell', ''),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(row, { minLength: 1 }), async (rows) => {
      const rota = await readRota(
        await savedAs.CSV!([['Date', 'Shift', 'Hours', 'Staff'], ...rows]),
        rotaToday,
      );
      const unread = [
        ...problemRows(rota).filter(Boolean),
        ...rota.leftOut.flatMap((one) => one.rows),
      ];
      expect(rota.shifts.length + unread.length).toBe(rows.length);
    }),
  );
});
