import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { dayAt, plusDays } from '@/helpers/calendar/days';
import { feedCard } from '@/types/feed';
import { accountDeleted } from '../../server/accounts/events';
import { announce } from '../../server/platform/events';
import { postings } from '../../server/postings/tables';
import { applyTo, dayFromNow, jobsByType, postJob } from '../support/hiring';
import { useTestServer } from '../support/testServer';

const server = useTestServer();
const idsIn = async (path, reader = server.radiologist) =>
  (await reader.all(path)).map(({ id }) => id);

test('a published job shows in the next read at its exact rate, and a draft never', async () => {
  const job = await postJob(server.facility, { ...jobsByType.perRead, state: 'VT' });
  const draft = await postJob(server.facility, { status: 'draft', state: 'VT' });
  const { items } = await server.radiologist.get('/feed?state=VT');
  expect(items).toMatchObject([
    { id: job.id, rateCents: 1235, rateUnit: 'read', licenceFit: 'none', isSaved: false },
  ]);
  expect(feedCard.strict().parse(items[0])).toEqual(items[0]);
  expect((await server.radiologist.call('PUT', `/saved-jobs/${draft.id}`)).status).toBe(404);

  await server.facility.post(`/postings/${job.id}/close`);
  expect(await idsIn('/feed?state=VT')).toEqual([]);
});

test('an hourly minimum takes in shifts of stated length, and no other unit', async () => {
  const post = (changes) => postJob(server.facility, { state: 'ME', ...changes });
  const shift = { rateUnit: 'shift', rateCents: 320_000 };
  const eightHours = await post({ ...shift, shiftHours: 8 });
  const tenHours = await post({ ...shift, shiftHours: 10 });
  const unstated = await post(shift);
  const exactly = await post({ rateCents: 35_000 });
  await post({ rateCents: 34_999 });
  const centShort = await post({ ...shift, rateCents: 279_999, shiftHours: 8 });
  await post(jobsByType.permanent);

  expect(await idsIn('/feed?state=ME&minRateCents=35000&rateUnit=hour')).toEqual([
    exactly.id,
    eightHours.id,
  ]);
  expect(await idsIn('/feed?state=ME&rateUnit=shift')).toEqual(
    [centShort, unstated, tenHours, eightHours].map(({ id }) => id),
  );
});

test('filters are read as people write them', async () => {
  const both = await idsIn('/feed?state=CA,TX');
  expect(both.length).toBeGreaterThan(0);
  for (const query of ['state=ca, tx', 'state=TX&state=CA', 'licensed=true', 'licensed=1&type='])
    expect(await idsIn(`/feed?${query}`), query).toEqual(both);
  expect(await idsIn('/feed?type&state&minRateCents&rateUnit')).toEqual(await idsIn('/feed'));
  expect(await idsIn('/feed?licensed=true', server.newcomer)).toEqual([]);
});

test.each([
  ['minRateCents=30000', 'rateUnit'],
  ['minRateCents=1.5&rateUnit=hour', 'minRateCents'],
  ['minRateCents=99999999999&rateUnit=hour', 'minRateCents'],
  ['state=ZZ', 'state'],
  ['type=temp', 'type'],
  ['remote=perhaps', 'remote'],
  ['from=2030-02-30', 'from'],
  ['from=2030-02-02&until=2030-02-01', 'until'],
  ['cursor=abc', 'cursor'],
  ['limit=101', 'limit'],
])('%s is refused, naming %s', async (query, field) => {
  const { status, body } = await server.radiologist.call('GET', `/feed?${query}`);
  expect([status, body.errors[0].field]).toEqual([400, field]);
});

test("a job leaves at its facility's midnight, before any sweep has closed it", async () => {
  const post = () => postJob(server.facility, { state: 'NH' });
  const [older, lastDay, ...ended] = [await post(), await post(), await post(), await post()];
  const today = await dayFromNow(server.facility, 0);
  const endOn = (job, day) =>
    server.ctx.db
      .update(postings)
      .set({ startOn: plusDays(dayAt(job.createdAt), -9), endOn: day, lastOpenDay: day })
      .where(eq(postings.id, job.id));
  await endOn(lastDay, today);
  for (const job of ended) await endOn(job, plusDays(today, -1));

  const page = await server.radiologist.get('/feed?state=NH&limit=1');
  expect(page.items).toMatchObject([{ id: lastDay.id }]);
  expect(await idsIn('/feed?state=NH&limit=1')).toEqual([lastDay.id, older.id]);
  expect((await server.radiologist.get(`/jobs/${ended[0].id}`)).status).toBe('closed');
});

test('a card shows an application to its radiologist alone, until it is withdrawn', async () => {
  const job = await postJob(server.facility, { state: 'RI' });
  const { id } = await applyTo(server.radiologist, job);
  const standing = async (reader) => [
    (await reader.get('/feed?state=RI')).items[0].applicationId,
    (await reader.get(`/jobs/${job.id}`)).applicationId,
  ];
  expect(await standing(server.radiologist)).toEqual([id, id]);
  expect(await standing(server.radiologist2)).toEqual([null, null]);
  await server.radiologist.post(`/applications/${id}/withdraw`);
  expect(await standing(server.radiologist)).toEqual([null, null]);
});

test('saved jobs are private, outlast a closing, and go with the account', async () => {
  const reader = await server.newRadiologist();
  const first = await postJob(server.facility, { state: 'DE' });
  const second = await postJob(server.facility, { state: 'DE' });
  for (const job of [second, first, first]) await reader.put(`/saved-jobs/${job.id}`);
  await server.facility.post(`/postings/${second.id}/close`);

  expect(await reader.all('/saved-jobs?limit=1')).toMatchObject([
    { id: first.id, status: 'open', isSaved: true },
    { id: second.id, status: 'closed', isSaved: true },
  ]);
  expect((await reader.get('/feed?state=DE')).items).toMatchObject([{ isSaved: true }]);
  expect(await server.radiologist.get(`/jobs/${first.id}`)).toMatchObject({ isSaved: false });

  await reader.delete(`/saved-jobs/${first.id}`);
  expect(await idsIn('/saved-jobs', reader)).toEqual([second.id]);
  await announce(server.ctx, accountDeleted, {
    userId: reader.user.id,
    role: 'radiologist',
    facilityId: null,
    wasLastMember: false,
  });
  expect(await idsIn('/saved-jobs', reader)).toEqual([]);
});

test('a card holds the same values as its job, whatever its title holds', async () => {
  const { id } = await postJob(server.facility, {
    state: 'ND',
    title: 'Łódź "nights" \\t \\n </script> 🩻',
    rateUnit: 'shift',
    shiftHours: 8.25,
    weekdays: [1, 3],
  });
  const { items } = await server.radiologist.get('/feed?state=ND');
  expect(items).toEqual([feedCard.parse(await server.radiologist.get(`/jobs/${id}`))]);
});
