import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { monthOf, plusDays } from '@/helpers/calendar/days';
import { periodAround } from '@/helpers/calendar/periods';
import { shiftsIn } from '@/helpers/rules/coverageShifts';
import { totalOfShifts } from '@/helpers/rules/coverageTotals';
import { estimateOf } from '@/helpers/rules/estimate';
import { addCharges } from '@/helpers/rules/fees';
import { costOfPostings } from '@/helpers/rules/groupPostings';
import { workOn } from '@/helpers/rules/openDays';
import { workDays } from '@/helpers/rules/schedule';
import { newShifts } from '@/helpers/rules/shiftGroups';
import { readRota } from '@/helpers/tables/readRota';
import { sampleSchedule } from '@/helpers/wording/scheduleImport';
import {
  applyTo,
  dayFromNow,
  hire,
  jobsByType,
  mondayNextMonth,
  offerTo,
  postJob,
} from '../support/hiring';
import { importOf } from '../support/scheduleImport';
import { bytesOf, caseRows, savedAs } from '../support/tableFiles';
import { useTestServer } from '../support/testServer';

const server = useTestServer();
const nothingPosted = { postings: [], version: '' };

async function importer() {
  const facility = await server.newFacility();
  const today = await dayFromNow(facility, 0);
  const range = { from: today, until: plusDays(today, 120) };
  return {
    ...{ facility, today },
    plan: async (rota) => importOf(rota, await facility.get('/posted-schedule'), today),
    shifts: async (within = range) =>
      shiftsIn(
        await facility.get(`/coverage?from=${within.from}&until=${within.until}`),
        within,
        today,
      ),
  };
}

test.for(['CSV', 'XLSX'])('the published rotas make their postings, as %s', async (form) => {
  const today = '2027-03-01';
  const read = async (name) => readRota(await savedAs[form](caseRows(`rotas/${name}`)), today);
  const answers = { rate: '3000', rateUnit: 'shift', shiftHours: '8', subspecialties: ['general'] };
  const made = async (name) =>
    importOf(await read(name), nothingPosted, today, answers).postings.map(
      (job) =>
        `${job.openings} × ${job.title} ${job.dailyStartTime} ${workDays(job)
          .map((day) => Number(day.slice(8)))
          .join()}`,
    );
  expect(await made('list')).toEqual([
    '1 × Day general 08:00 5,6,7',
    '1 × Overnight 21:00 10',
    '1 × Mammo 08:00 13',
  ]);
  expect(await made('grid')).toEqual([
    '1 × Night 21:00 5,7,10',
    '1 × Day 08:00 6',
    '1 × Evening ER 15:00 7',
  ]);
  expect(await made('export')).toEqual(['2 × Body 07:00 6', '1 × Neuro 12:00 9']);
  expect(await made('weeks')).toEqual(['1 × Mammo null 5', '1 × Neuro 07:00 6,14']);
  const unpriced = await read('export');
  expect(() => importOf(unpriced, nothingPosted, today)).toThrow(
    'A rate is needed. Say whether the rate is by the hour or the shift.',
  );
});

test('each version of a file leaves exactly its open shifts posted, and the calendar adds up to the estimates', async () => {
  const kinds = [
    {
      name: 'Body',
      site: 'Main',
      startTime: '08:00',
      endTime: '15:45',
      hours: 7.75,
      rateCents: 33_333,
      rateUnit: 'hour',
    },
    {
      name: 'Body',
      site: 'North',
      startTime: '08:00',
      endTime: '16:00',
      hours: 8,
      rateCents: 320_001,
      rateUnit: 'shift',
    },
    {
      name: 'Neuro',
      site: null,
      startTime: '21:00',
      endTime: '07:00',
      hours: 10,
      rateCents: 450_050,
      rateUnit: 'shift',
    },
    {
      name: 'Mammo',
      site: null,
      startTime: null,
      endTime: null,
      hours: 6.5,
      rateCents: 29_999,
      rateUnit: 'hour',
    },
  ];
  const anyFile = fc.array(
    fc.tuple(fc.constantFrom(...kinds), fc.constantFrom(1, 2, 3, 4, 8, 15, 33, 34)),
    { minLength: 1, maxLength: 30, size: 'max' },
  );
  for (const versions of fc.sample(fc.tuple(anyFile, anyFile, anyFile), 8)) {
    const { facility, today, plan, shifts } = await importer();
    for (const rows of versions) {
      const rota = {
        shifts: rows.map(([kind, offset]) => ({ ...kind, day: plusDays(today, offset) })),
        months: [1, 17, 34].map((offset) => monthOf(plusDays(today, offset))),
      };
      await facility.post('/schedule-imports', await plan(rota));
      expect(await plan(rota)).toMatchObject({ postings: [], removals: [] });

      const postings = await Promise.all(
        (await facility.all('/postings?status=open')).map(({ id }) =>
          facility.get(`/postings/${id}`),
        ),
      );
      const places = postings.flatMap((job) =>
        job.openDays.flatMap((day) =>
          Array(job.openings).fill(
            `${day} ${job.title} ${job.siteName} ${job.dailyEndTime} ${job.rateCents}/${job.rateUnit}`,
          ),
        ),
      );
      const asked = rota.shifts.map(
        (one) =>
          `${one.day} ${one.name} ${one.site} ${one.endTime} ${one.rateCents}/${one.rateUnit}`,
      );
      expect(places.map(String).sort()).toEqual(asked.sort());
      expect(await shifts()).toHaveLength(rows.length);
      expect(totalOfShifts(await shifts())).toEqual(costOfPostings(postings));
    }
  }
});

test('hired, offered and open shifts cost what their agreements, offers and postings estimate', async () => {
  const anyJob = fc.record({
    rateCents: fc.integer({ min: 10_001, max: 99_999 }),
    quarters: fc.integer({ min: 4, max: 40 }),
    hired: fc.integer({ min: 1, max: 30 }),
    offered: fc.integer({ min: 1, max: 9 }),
  });
  for (const { rateCents, quarters, hired, offered } of fc.sample(anyJob, 6)) {
    const { facility, shifts } = await importer();
    const posting = await postJob(facility, {
      rateCents,
      expectedQuantity: (61 * quarters) / 4,
      otherRates: [{ kind: 'weekend', rateCents: rateCents + 777 }],
    });
    const offerDays = async (radiologist, from, to) =>
      offerTo(
        facility,
        await applyTo(radiologist, posting, { days: posting.openDays.slice(from, to) }),
        { rateCents: rateCents + 1 },
      );
    const agreement = await server.radiologist.post(
      `/offers/${(await offerDays(server.radiologist, 0, hired)).id}/accept`,
    );
    const offer = await offerDays(server.radiologist2, hired, hired + offered);
    // A rival for a place that is already offered adds nothing.
    await offerDays(await server.newRadiologist(), hired, hired + 1);
    const open = workOn(posting, posting.openDays.slice(hired + offered));
    const all = await shifts();
    expect(all).toHaveLength(61);
    for (const [status, work] of Object.entries({ hired: agreement, offered: offer, open }))
      expect(totalOfShifts(all.filter((shift) => shift.status === status))).toEqual(
        addCharges([estimateOf(work)]),
      );
  }
});

test('publishing is all or nothing, and never happens twice', async () => {
  const { facility, today, plan } = await importer();
  const body = await plan(await readRota(bytesOf(sampleSchedule(today)), today));
  const spoiled = {
    ...body,
    postings: [...body.postings, { ...body.postings[0], title: 'Too dear', rateCents: 9_000_000 }],
  };
  expect(await facility.call('POST', '/schedule-imports', spoiled)).toMatchObject({
    status: 400,
    body: { detail: expect.stringMatching(/^Too dear: /) },
  });
  const tooMany = { ...body, postings: Array(201).fill(body.postings[0]) };
  expect((await facility.call('POST', '/schedule-imports', tooMany)).body.detail).toContain(
    'at most 200',
  );
  expect(await facility.all('/postings')).toEqual([]);

  const replies = await Promise.all(
    [1, 2, 3].map(() => facility.call('POST', '/schedule-imports', body)),
  );
  expect(replies.map(({ status }) => String(status)).sort()).toEqual(['200', '409', '409']);
  expect(await facility.all('/postings')).toHaveLength(3);
});

test('a renamed, reposted or hired shift still counts as posted, and only unhired imported days can go', async () => {
  const { facility, today, plan } = await importer();
  const rota = await readRota(bytesOf(sampleSchedule(today)), today);
  const [general, mammo, night] = (await facility.post('/schedule-imports', await plan(rota)))
    .postingIds;
  await postJob(facility);
  const reposted = await facility.post(`/postings/${night}/repost`, { title: 'Saturday night' });
  const radiologist = await server.newRadiologist();
  const application = await applyTo(
    radiologist,
    { id: general, termsVersion: 1 },
    { days: [rota.shifts[0].day] },
  );
  await radiologist.post(`/offers/${(await offerTo(facility, application)).id}/accept`);

  expect(await plan(rota)).toMatchObject({ postings: [], removals: [] });
  const { postings } = await facility.get('/posted-schedule');
  expect(newShifts(rota.shifts, postings, [], today).hiredDays).toEqual([rota.shifts[0].day]);
  expect((await plan({ shifts: [], months: [] })).removals).toEqual([]);
  const emptied = await plan({ ...rota, shifts: [] });
  expect(emptied.removals).toMatchObject([
    { id: reposted.id },
    { id: mammo },
    { id: general, days: [rota.shifts[1].day] },
  ]);
  await facility.post('/schedule-imports', emptied);
  expect((await facility.get(`/postings/${general}`)).status).toBe('filled');
  expect((await facility.get(`/postings/${mammo}`)).status).toBe('closed');
});

test("ongoing work costs its month's estimate, and the CSV keeps text as text and unknowns as blanks", async () => {
  const { facility, shifts } = await importer();
  const month = periodAround(await mondayNextMonth(facility), 'month');
  const ongoing = await postJob(facility, {
    type: 'partTime',
    startOn: month.from,
    endOn: null,
    weekdays: [2, 4],
    expectedQuantity: 64,
    siteName: 'Main',
  });
  await postJob(facility, {
    ...jobsByType.perRead,
    title: '=1+1, "reads"',
    siteName: '@Annex',
    startOn: month.from,
    endOn: month.from,
  });
  expect(totalOfShifts(await shifts(month))).toEqual(addCharges([estimateOf(ongoing)]));

  const rowsOf = async (more = '') =>
    parse(await facility.get(`/coverage/csv?from=${month.from}&until=${month.until}${more}`), {
      columns: true,
      bom: true,
    });
  expect((await rowsOf()).reduce((sum, row) => sum + Math.round(row.Total * 100), 0)).toBe(
    2_208_000,
  );
  expect(await rowsOf('&site=@Annex')).toMatchObject([
    { Job: `'=1+1, "reads"`, Site: "'@Annex", Total: '', Note: 'No stated quantity' },
  ]);
  expect(
    (await facility.call('GET', '/coverage?from=2027-01-01&until=2028-01-02')).body.detail,
  ).toContain('at most 366 days');
});

const officeHours = {
  dailyStartTime: '08:00',
  dailyEndTime: '16:00',
  dailyStartZone: 'America/Los_Angeles',
};

test.for([
  ['shifts of no stated number', jobsByType.partTime, 0],
  ['hours of no stated number', { type: 'partTime', endOn: null, ...officeHours }, 0],
  [
    'twenty shifts a month beside a weekend rate',
    {
      ...jobsByType.partTime,
      expectedQuantity: 20,
      otherRates: [{ kind: 'weekend', rateCents: 400_000 }],
    },
    6_400_000,
  ],
] as const)(
  'ongoing work with no set days is not costed as if worked daily: %s',
  async ([, job, workCents]) => {
    const { facility, shifts } = await importer();
    const month = periodAround(await mondayNextMonth(facility), 'month');
    await postJob(facility, { ...job, startOn: month.from });
    const all = await shifts(month);
    expect(totalOfShifts(all).workCents).toBe(workCents);
    expect(all[0].portion === null).toBe(workCents === 0);
  },
);

test('an ongoing hire costs what its open days did, and keeps its hours when the posting changes', async () => {
  const { facility, shifts } = await importer();
  const from = await mondayNextMonth(facility);
  const week = { from, until: plusDays(from, 6) };
  const job = { type: 'partTime', startOn: from, endOn: null, weekdays: [2, 4], ...officeHours };
  const { posting } = await hire(facility, await server.newRadiologist(), job, { weekdays: [2] });
  await facility.patch(`/postings/${posting.id}`, { dailyEndTime: '12:00' });
  expect(
    (await shifts(week)).map((one) => [
      one.status,
      one.hours.dailyEndTime,
      totalOfShifts([one]).workCents,
    ]),
  ).toEqual([
    ['hired', '16:00', 240_000],
    ['open', '12:00', 120_000],
  ]);
});
