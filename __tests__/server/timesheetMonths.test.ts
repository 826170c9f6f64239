import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { monthOf, plusDays } from '@/helpers/calendar/days';
import { skipMonths } from '../support/billing';
import { dayFromNow, jobsByType, skipDays } from '../support/hiring';
import { useTestServer } from '../support/testServer';
import { logWork, startWork } from '../support/work';

const server = useTestServer();
const scenes: Record<string, any> = {};
let first: string;
const day = (date: number) => plusDays(first, date - 1);

// Every agreement starts on a 1st, and the tests run 40 days later.
beforeAll(async () => {
  await skipMonths(server.operator);
  first = await dayFromNow(server.operator, 0);
  const shifts = { rateCents: 320_000, rateUnit: 'shift', shiftHours: 8, endOn: day(9) };
  const jobs = {
    fiveShifts: {
      ...shifts,
      days: [1, 3, 5, 7, 9].map(day),
      otherRates: [{ kind: 'call', rateCents: 100_000 }],
    },
    weekends: {
      ...shifts,
      otherRates: [
        { kind: 'weekend', rateCents: 400_000 },
        { kind: 'extraHour', rateCents: 45_000 },
      ],
    },
    reads: {
      ...jobsByType.perRead,
      endOn: null,
      expectedQuantity: 700,
      modalities: ['xray', 'ct'],
      otherRates: [{ kind: 'ct', rateCents: 4500 }],
    },
    hourly: {},
  };
  for (const [name, job] of Object.entries(jobs)) {
    const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
    const agreement = await startWork(facility, radiologist, job);
    scenes[name] = {
      ...{ facility, radiologist, agreement },
      set: (cells) =>
        radiologist.call('POST', `/agreements/${agreement.id}/timesheet-cells`, { cells }),
      entries: () => facility.all(`/agreements/${agreement.id}/timesheet-entries`),
      confirm: (entries, rest = {}) =>
        facility.post('/timesheet-entries/confirm', { entries, ...rest }),
    };
  }
  await skipDays(server.operator, 40);
});

test('slips on a five-shift agreement are marked, and confirming all leaves them out', async () => {
  const { facility, radiologist, agreement, entries, confirm } = scenes.fiveShifts;
  const log = (date: number, rest = {}) =>
    logWork(radiologist, agreement, { workDate: day(date), shifts: 1, ...rest });
  await expect(log(1, { shifts: 8, hours: 1 })).rejects.toThrow('400');
  const twoTabs = await Promise.all([log(1), log(1)]);
  expect(twoTabs.flatMap(({ warnings }) => warnings)).toEqual(['repeat']);
  const later = [
    await log(2),
    await log(3),
    await log(4, { rateKind: 'call', hours: null }),
    await log(5),
    await log(7),
  ];
  expect(later.map(({ warnings }) => warnings)).toEqual([
    ['unscheduled'],
    [],
    [],
    [],
    ['overExpected'],
  ]);

  const [month] = await facility.all('/timesheet-months');
  expect(month.runningTotal).toEqual({
    logged: { quantity: 6, workCents: 2_020_000, feeCents: 303_000 },
    estimated: { quantity: 5, workCents: 1_600_000, feeCents: 240_000 },
    isMonthly: false,
  });
  expect(await confirm(month.entries)).toEqual({ confirmed: 4, skipped: 3 });
  await radiologist.delete(`/timesheet-entries/${twoTabs.find(({ warnings }) => warnings[0])!.id}`);
  expect((await entries()).flatMap(({ warnings }) => warnings)).toEqual(['unscheduled']);
  expect(await server.facility2.all(`/timesheet-months?agreementId=${agreement.id}`)).toEqual([]);
});

test('a month sent twice at once, then longer, doubles nothing, and waits with true counts', async () => {
  const { facility, set, entries, confirm } = scenes.reads;
  const upTo = (length: number) =>
    Array.from({ length }, (_, at) =>
      ['xray', 'ct'].map((rateKind) => ({
        workDate: day(at + 1),
        rateKind,
        quantity: 12,
        shownQuantity: 0,
      })),
    ).flat();
  const replies = await Promise.all([set(upTo(17)), set(upTo(17))]);
  expect(new Set(replies.map(({ body }) => body.added))).toEqual(new Set([0, 34]));
  const mail = await server.mailTo(facility.user.email);
  expect(mail.filter(({ subject }) => subject.startsWith('Work to confirm'))).toHaveLength(1);
  expect((await set(upTo(36))).body).toEqual({ added: 38, corrected: 0, deleted: 0 });
  expect(await entries()).toHaveLength(72);

  await set([{ workDate: day(1), rateKind: 'ct', quantity: 300 }]);
  const months = await facility.all('/timesheet-months?limit=1');
  expect(months.map(({ month }) => month)).toEqual([monthOf(first), monthOf(day(36))]);
  expect(months[1].entries.flatMap(({ warnings }) => warnings)).toEqual([]);
  const waiting = months.flatMap((month) => month.entries);
  const over = waiting.filter(({ warnings }) => warnings.includes('overExpected')).length;
  expect(over).toBeGreaterThan(0);
  expect(await confirm(waiting)).toEqual({ confirmed: 72 - over, skipped: over });
  expect((await confirm(waiting, { acceptOverExpected: true })).confirmed).toBe(over);
});

test('one bad cell refuses the month and is named, and the date picks each rate', async () => {
  const { set, entries } = scenes.weekends;
  const week = [1, 2, 3, 4, 5, 6, 7].map((date) => ({ workDate: day(date), quantity: 1 }));
  for (const [cell, cause] of [
    [{ workDate: day(8), quantity: 8 }, 'more than 24 hours'],
    [{ workDate: day(8), quantity: 1.5 }, 'whole number'],
    [{ workDate: day(10), quantity: 1 }, 'after the agreement ended'],
    [{ workDate: day(1), quantity: 1 }, 'once'],
    [{ workDate: day(8), rateKind: 'call', quantity: 1 }, 'no rate'],
    [{ workDate: day(7), rateKind: 'extraHour', quantity: 17 }, 'already logged 8 hours'],
  ] as const) {
    expect((await set([...week, cell])).body.errors).toEqual([
      { field: 'cells.7', message: expect.stringContaining(cause) },
    ]);
  }
  expect(await entries()).toEqual([]);
  await set(week);
  expect((await set(week)).body.added).toBe(0);
  expect((await entries()).filter(({ rateKind }) => rateKind === 'weekend')).toHaveLength(2);
  const swap = [
    { workDate: day(7), rateKind: 'extraHour', quantity: 17 },
    { workDate: day(7), quantity: 0 },
  ];
  expect((await set(swap)).body).toEqual({ added: 1, corrected: 0, deleted: 1 });
});

test('whatever a cell held, it ends at the quantity set, and confirmed work is untouched', async () => {
  const { facility, radiologist, agreement, set, entries } = scenes.hourly;
  const hours = (max: number) => fc.nat(max * 4).map((quarters) => quarters / 4);
  const anyCell = fc.record({
    held: fc.array(fc.tuple(hours(4), fc.constantFrom('confirm', 'dispute', null)), {
      maxLength: 3,
    }),
    quantity: hours(8),
  });
  for (const [at, { held, quantity }] of fc.sample(anyCell, 25).entries()) {
    const workDate = day(at + 1);
    for (const [length, step] of held) {
      const { id } = await logWork(radiologist, agreement, { workDate, hours: length + 0.25 });
      if (step) await facility.post(`/timesheet-entries/${id}/${step}`, { reason: 'Too long.' });
    }
    const ofDay = async () => (await entries()).filter((entry) => entry.workDate === workDate);
    const confirmedIn = (all) => all.filter(({ status }) => status === 'confirmed');
    const total = (all) => all.reduce((sum, entry) => sum + entry.quantity, 0);
    const before = await ofDay();
    const isAllowed = quantity >= total(confirmedIn(before));
    expect((await set([{ workDate, quantity }])).status).toBe(isAllowed ? 200 : 400);
    const after = await ofDay();
    expect(total(after)).toBe(isAllowed ? quantity : total(before));
    expect(total(confirmedIn(after))).toBe(total(confirmedIn(before)));
  }
});

test('more work leaves a dispute standing, and a cut answers it and tells the facility', async () => {
  const { facility, radiologist, agreement, set, entries } = scenes.hourly;
  for (const disputedAt of [0, 1]) {
    const workDate = day(30 + disputedAt);
    const log = () => logWork(radiologist, agreement, { workDate, hours: 4 });
    const pair = [await log(), await log()];
    await facility.post(`/timesheet-entries/${pair[disputedAt].id}/dispute`, {
      reason: 'Too long.',
    });
    async function disputedOneAfter(quantity: number) {
      expect((await set([{ workDate, quantity }])).body).toEqual({
        added: 0,
        corrected: 1,
        deleted: 0,
      });
      return (await entries()).find(({ id }) => id === pair[disputedAt].id);
    }
    expect(await disputedOneAfter(9)).toMatchObject({ status: 'disputed', quantity: 4 });
    expect(await disputedOneAfter(7)).toMatchObject({ status: 'submitted', quantity: 2 });
  }
  expect(JSON.stringify(await server.mailTo(facility.user.email))).toContain(
    'resubmitted 1 disputed entry',
  );
});
