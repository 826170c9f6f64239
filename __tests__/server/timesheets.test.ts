import { beforeAll, expect, test } from 'vitest';
import { dayAt, monthOf, plusDays } from '@/helpers/calendar/days';
import { lastDayOf } from '@/helpers/calendar/months';
import { endOfDayIn } from '../../server/platform/clock';
import type { Client } from '../support/client';
import { dayFromNow, hire, jobsByType, skipDays } from '../support/hiring';
import { useTestServer } from '../support/testServer';
import { logWork, startWork } from '../support/work';

const server = useTestServer();
const pacific = 'America/Los_Angeles';

/** Moves the clock to some minutes before or after the end of a Pacific day. */
function moveTo(day: string, minutes: number) {
  const now = new Date(Date.parse(endOfDayIn(day, pacific)) + minutes * 60_000).toISOString();
  return server.operator.post('/demo/clock', { now });
}

// An evening on the 5th of next month, when it is already the 6th in UTC.
beforeAll(async () => {
  await moveTo(plusDays(lastDayOf(monthOf(await dayFromNow(server.operator, 0))), 5), -120);
});

async function newWork(job = {}) {
  const facility = await server.newFacility();
  const radiologist = await server.newRadiologist();
  return { facility, radiologist, agreement: await startWork(facility, radiologist, job) };
}

const act = (client: Client, { id }, step: string, body = {}) =>
  client.call('POST', `/timesheet-entries/${id}/${step}`, body);
const correct = (client: Client, { id, workDate }, hours: number) =>
  client.call('PUT', `/timesheet-entries/${id}`, { workDate, hours });

test('each kind of work is valued in its own unit', async () => {
  const { facility, radiologist, agreement } = await newWork();
  const perRead = await startWork(facility, radiologist, jobsByType.perRead);
  const perShift = await startWork(facility, radiologist, jobsByType.partTime);
  expect([
    await logWork(radiologist, agreement, { hours: 7.25 }),
    await logWork(radiologist, perRead, { reads: 1000 }),
    await logWork(radiologist, perShift, { shifts: 1 }),
  ]).toMatchObject([
    { status: 'submitted', quantity: 7.25, valueCents: 217_500, reads: null },
    { quantity: 1000, valueCents: 1_235_000 },
    { quantity: 1, valueCents: 320_000 },
  ]);
  await expect(logWork(radiologist, perRead)).rejects.toThrow('400 reads: Enter the number');
  await expect(logWork(radiologist, perShift, { shifts: 1.5 })).rejects.toThrow('400 shifts');
  await expect(logWork(radiologist, agreement, { reads: 3 })).rejects.toThrow(
    'does not bill reads',
  );
});

test('work is refused with its cause: the date, the hours or the agreement', async () => {
  const { facility, radiologist, agreement } = await newWork();
  const todayInUtc = dayAt((await facility.get('/demo/clock')).now, 'UTC');
  for (const [entry, cause] of [
    [{ workDate: todayInUtc }, '400 workDate: This is in the future'],
    [{ workDate: plusDays(agreement.startOn, -1) }, 'before the agreement starts'],
    [{ workDate: '2027-02-30' }, '400 workDate'],
    [{ hours: 7.1 }, 'quarter steps'],
    [{ hours: '8' }, '400 hours'],
    [{ hours: 0 }, '400 hours'],
    [{ hours: 24.25 }, 'A day has 24 hours'],
  ] as const) {
    await expect(logWork(radiologist, agreement, entry)).rejects.toThrow(cause);
  }
  const unsigned = (await hire(facility, radiologist)).agreement;
  await expect(logWork(radiologist, unsigned)).rejects.toThrow(/403 .*both sides have signed/);
  const permanent = await startWork(facility, radiologist, jobsByType.permanent);
  await expect(logWork(radiologist, permanent)).rejects.toThrow('403 A permanent role');
  await expect(logWork(facility, agreement)).rejects.toThrow('403');
  await expect(logWork(server.radiologist2, agreement)).rejects.toThrow('404');
});

test('entries sent at once to two facilities never add up to more than 24 hours', async () => {
  const { radiologist, agreement } = await newWork();
  const other = await startWork(await server.newFacility(), radiologist);
  const results = await Promise.allSettled(
    [1, 2, 3, 4, 5].flatMap(() => [agreement, other].map((each) => logWork(radiologist, each))),
  );
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);

  const [entry] = await radiologist.all('/timesheet-entries');
  expect((await correct(radiologist, entry, 8.25)).body.detail).toContain(
    'already logged 16 hours',
  );
  expect((await correct(radiologist, entry, 8)).status).toBe(200);
  await radiologist.delete(`/timesheet-entries/${entry.id}`);
  expect((await logWork(radiologist, agreement)).status).toBe('submitted');
});

test('a disputed entry is corrected and confirmed, and then never changes', async () => {
  const { facility, radiologist, agreement } = await newWork();
  const entry = await logWork(radiologist, agreement);
  expect((await act(facility, entry, 'dispute', { reason: ' ' })).status).toBe(400);
  expect((await act(server.facility2, entry, 'confirm')).status).toBe(404);
  expect((await act(radiologist, entry, 'confirm')).status).toBe(403);
  expect((await correct(server.radiologist2, entry, 1)).status).toBe(404);
  expect((await act(facility, entry, 'dispute', { reason: 'Left at 3.' })).body).toMatchObject({
    status: 'disputed',
    disputeReason: 'Left at 3.',
  });
  expect((await radiologist.get('/tab-counts')).Work).toBe(1);

  const corrected = (await correct(radiologist, entry, 6)).body;
  expect(corrected).toMatchObject({ status: 'submitted', valueCents: 180_000 });
  expect((await act(facility, entry, 'confirm', { version: entry.version })).status).toBe(409);
  expect((await act(facility, entry, 'confirm', { version: corrected.version })).status).toBe(200);

  const attempts = [
    await correct(radiologist, entry, 12),
    await radiologist.call('DELETE', `/timesheet-entries/${entry.id}`),
    await act(facility, entry, 'dispute', { reason: 'Second thoughts.' }),
    await act(facility, entry, 'confirm'),
  ];
  expect(attempts.map(({ status }) => status)).toEqual([409, 409, 409, 409]);
});

test('of a correction and a confirmation at once, one wins', async () => {
  const { facility, radiologist, agreement } = await newWork();
  for (let round = 0; round < 5; round++) {
    const entry = await logWork(radiologist, agreement, { hours: 1 });
    const replies = await Promise.all([
      correct(radiologist, entry, 2),
      act(facility, entry, 'confirm', { version: entry.version }),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  }
  for (const { status, hours } of await facility.all(
    `/agreements/${agreement.id}/timesheet-entries`,
  )) {
    expect(hours).toBe(status === 'confirmed' ? 1 : 2);
  }
});

test('confirming all takes only what was shown, as it was shown', async () => {
  const { facility, radiologist, agreement } = await newWork();
  await skipDays(facility, 4);
  for (const hours of [1, 2, 3, 4])
    await logWork(radiologist, agreement, { hours, workDate: plusDays(agreement.startOn, hours) });
  const shown = await facility.all('/timesheet-entries?status=submitted&limit=3');
  await correct(radiologist, shown[1], 9);
  await act(facility, shown[2], 'dispute', { reason: 'Not on the rota.' });
  await logWork(radiologist, agreement, { hours: 5 });

  const confirmAll = (client: Client) =>
    client.post('/timesheet-entries/confirm', { entries: shown });
  expect(await confirmAll(server.facility2)).toEqual({ confirmed: 0, skipped: 4 });
  expect(await confirmAll(facility)).toEqual({ confirmed: 2, skipped: 2 });
  expect((await facility.get(`/agreements/${agreement.id}/timesheet-months`)).months).toEqual([
    { month: monthOf(agreement.startOn), rateKind: null, confirmedQuantity: 5, openQuantity: 17 },
  ]);
  expect((await facility.get('/tab-counts')).Timesheets).toBe(2);
  expect((await act(facility, shown[2], 'confirm')).body.status).toBe('confirmed');
  const mail = await server.mailTo(facility.user.email);
  expect(mail.filter(({ subject }) => subject.startsWith('Work to confirm'))).toHaveLength(1);
});

test('open entries are flagged after 7 days, and decided by the operator after 30', async () => {
  const { operator } = server;
  const { facility, radiologist, agreement } = await newWork();
  await skipDays(facility, 1);
  const ignored = await logWork(radiologist, agreement, {
    workDate: plusDays(agreement.startOn, 1),
  });
  const disputed = await logWork(radiologist, agreement);
  await act(facility, disputed, 'dispute', { reason: 'Not on the rota.' });

  const monthEnd = lastDayOf(monthOf(agreement.startOn));
  const mailCount = async ({ user }: Client, start: string) =>
    (await server.mailTo(user.email)).filter(({ subject }) => subject.startsWith(start)).length;
  async function standingAt(days: number, minutes: number) {
    await moveTo(plusDays(monthEnd, days), minutes);
    const [{ status, isFlagged }] = await facility.all('/timesheet-entries?status=submitted');
    const overdue = await operator.all('/timesheet-entries');
    return [
      status,
      isFlagged,
      await mailCount(facility, 'Overdue for confirmation'),
      overdue.filter(({ agreementId }) => agreementId === agreement.id).length,
      await mailCount(radiologist, 'Sent to the operator'),
    ];
  }
  const decide = (entry, outcome: string, quantity?: number) =>
    act(operator, entry, 'decision', { outcome, quantity, reason: 'Checked the PACS log.' });

  expect(await standingAt(7, -10)).toEqual(['submitted', false, 0, 0, 0]);
  expect(await standingAt(7, 1)).toEqual(['submitted', true, 1, 0, 0]);
  expect(await standingAt(30, -10)).toEqual(['submitted', true, 1, 0, 0]);
  expect((await decide(ignored, 'confirm')).status).toBe(403);
  expect(await standingAt(30, 1)).toEqual(['submitted', true, 1, 2, 1]);
  expect((await operator.get('/tab-counts')).OverdueTimesheets).toBeGreaterThanOrEqual(2);
  for (const quantity of [0, 5.1, 8.25])
    expect((await decide(ignored, 'confirm', quantity)).status).toBe(400);
  expect((await decide(ignored, 'confirm', 5.5)).body).toMatchObject({
    status: 'confirmed',
    hours: 5.5,
    quantity: 5.5,
    claimedQuantity: 8,
    valueCents: 165_000,
  });
  expect((await act(facility, ignored, 'unconfirm')).status).toBe(403);
  expect((await decide(disputed, 'reject')).body.status).toBe('rejected');
  expect((await act(facility, disputed, 'confirm')).status).toBe(409);

  const refiled = await logWork(radiologist, agreement, { hours: 24 });
  const later = await logWork(radiologist, agreement, { workDate: plusDays(monthEnd, 1) });
  const idsOf = async (query: string) =>
    (await facility.all(`/agreements/${agreement.id}/timesheet-entries?${query}`)).map(
      ({ id }) => id,
    );
  expect(await idsOf('limit=1')).toEqual([later.id, ignored.id, refiled.id, disputed.id]);
  expect(await idsOf(`month=${monthOf(later.workDate)}`)).toEqual([later.id]);

  expect(refiled).toMatchObject({
    warnings: ['repeat'],
    earlierRejection: 'Checked the PACS log.',
    isWithOperator: false,
  });
  await skipDays(facility, 6);
  expect((await decide(refiled, 'reject')).status).toBe(403);
  await skipDays(facility, 2);
  expect((await decide(refiled, 'reject')).status).toBe(200);
  const [invoice] = await facility.all('/invoices');
  expect(invoice.lines).toMatchObject([{ quantity: 5.5, lineTotalCents: 165_000 }]);
});
