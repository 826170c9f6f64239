import { expect, test } from 'vitest';
import { applyTo, hire, jobsByType, offerTo, postJob, skipDays } from '../support/hiring';
import { TestSocket } from '../support/socket';
import { useTestServer } from '../support/testServer';
import { logWork, startWork } from '../support/work';

const server = useTestServer();
const listen = (client) => TestSocket.open(client, '?frames=all');
const hears = (socket, tag, since = 0) =>
  socket.waitFor((frame) => frame.tags?.includes(tag), since);
const tagsHeard = (socket) =>
  [...new Set(socket.ofType('refresh').flatMap(({ tags }) => tags))].sort();
const newsOf = (socket, job) =>
  socket.ofType('jobs.changed').flatMap(({ jobs }) => jobs.filter(({ id }) => id === job.id));
const hearsOf = (socket, job, fits = (_news) => true) =>
  socket.waitFor((frame) => frame.jobs?.some((news) => news.id === job.id && fits(news)));
const subjectsTo = async (client) =>
  (await server.mailTo(client.user.email)).map(({ subject }) => subject);

test('radiologists hear of published jobs in batches, and nothing of drafts or removed ones', async () => {
  const facility = await server.newFacility();
  const [reader, other, plain] = [
    await listen(await server.newRadiologist()),
    await listen(server.facility2),
    await TestSocket.open(server.radiologist2),
  ];
  const draft = await postJob(facility, { status: 'draft' });
  const jobs = await Promise.all(Array.from({ length: 30 }, () => postJob(facility)));
  for (const job of jobs) await hearsOf(reader, job);
  expect(newsOf(reader, jobs[0])).toEqual([
    expect.objectContaining({ isNew: true, rateCents: 30_000 }),
  ]);
  expect(Math.max(...reader.frames.map((frame) => frame.jobs.length))).toBeLessThanOrEqual(25);
  expect(newsOf(reader, draft)).toEqual([]);

  await server.operator.post(`/postings/${jobs[0].id}/take-down`, { reason: 'Spam' });
  await facility.patch(`/postings/${jobs[1].id}`, { title: 'Renamed' });
  await facility.patch(`/postings/${draft.id}`, { status: 'open' });
  await hearsOf(reader, draft, ({ isNew }) => isNew);
  expect(newsOf(reader, jobs[0]).at(-1)).toEqual({ id: jobs[0].id, status: 'closed' });
  expect(newsOf(reader, jobs[1]).at(-1)).toMatchObject({ title: 'Renamed', isNew: false });
  expect([tagsHeard(reader), other.frames, plain.frames]).toEqual([[], [], []]);
});

test("a write reaches the writer's team and the operators, and names only what it changed", async () => {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  const agreement = await startWork(facility, radiologist);
  const placement = await hire(facility, radiologist, jobsByType.permanent);
  await server.ctx.jobs.drain();
  const [team, operator] = [await listen(facility), await listen(server.operator)];

  await logWork(radiologist, agreement);
  await Promise.all([hears(team, 'timesheets'), hears(operator, 'timesheets')]);
  expect(tagsHeard(team)).toEqual(['timesheets']);
  await facility.post('/team/invitations', { emails: ['new@example.com'] });
  await hears(team, 'account');
  await postJob(facility, { status: 'draft' });
  await hears(team, 'postings');
  const since = operator.frames.length;
  await radiologist.post(`/agreements/${placement.agreement.id}/cancel`, { reason: 'Staying put' });
  await hears(operator, 'agreements', since);
  expect(tagsHeard(operator)).not.toContain('account');
});

test('an edit or a deleted account reaches the other side of each application', async () => {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  const posting = await postJob(facility);
  const { id } = await applyTo(radiologist, posting);
  const [applicant, team] = [await listen(radiologist), await listen(facility)];
  await facility.patch(`/postings/${posting.id}`, { title: 'Renamed' });
  await hears(applicant, 'applications');
  await facility.post(`/applications/${id}/reject`);
  const since = team.frames.length;
  await radiologist.delete('/me');
  await hears(team, 'conversations', since);
});

test('closing, by hand or by time, tells each waiting applicant once', async () => {
  const facility = await server.newFacility();
  const [waiting, offered, refused] = [
    await server.newRadiologist(),
    await server.newRadiologist(),
    await server.newRadiologist(),
  ];
  const posting = await postJob(facility);
  await applyTo(waiting, posting);
  await offerTo(facility, await applyTo(offered, posting));
  await facility.post(`/applications/${(await applyTo(refused, posting)).id}/reject`);
  const before = await Promise.all([waiting, offered, refused].map(subjectsTo));
  await facility.post(`/postings/${posting.id}/close`);
  const after = await Promise.all([waiting, offered, refused].map(subjectsTo));
  expect(after.map((subjects, at) => subjects.slice(before[at].length))).toEqual([
    ['Night cover has closed'],
    ['Offer withdrawn: Night cover'],
    [],
  ]);

  const brief = await postJob(facility, { title: 'One night', endOn: posting.startOn });
  await applyTo(waiting, brief);
  await skipDays(facility, 12);
  expect(await subjectsTo(waiting)).toContain('One night has closed');
});

test('an invitation shows on the old application, follows a second repost, and ends with applying', async () => {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  const first = await postJob(facility);
  const { id } = await applyTo(radiologist, first);
  const invitedTo = async () => (await radiologist.get(`/applications/${id}`)).invitedTo;
  expect(await invitedTo()).toBeNull();

  const second = await facility.post(`/postings/${first.id}/repost`, { rateCents: 31_000 });
  expect(await invitedTo()).toMatchObject({ id: second.id, rateCents: 31_000 });
  const third = await facility.post(`/postings/${second.id}/repost`, { rateCents: 32_000 });
  expect(await invitedTo()).toMatchObject({ id: third.id, rateCents: 32_000 });
  expect((await subjectsTo(radiologist)).filter((subject) => /Night cover/.test(subject))).toEqual(
    Array(2).fill('You are invited to apply again: Night cover'),
  );
  const again = await applyTo(radiologist, third);
  expect(await invitedTo()).toBeNull();

  const fourth = await facility.post(`/postings/${third.id}/repost`, {});
  expect(
    (await radiologist.all('/applications')).map((one) => [one.id, one.invitedTo?.id]),
  ).toEqual([
    [again.id, fourth.id],
    [id, undefined],
  ]);
  await facility.post(`/postings/${fourth.id}/close`);
  expect((await radiologist.get(`/applications/${again.id}`)).invitedTo).toBeNull();
});

test('an application offers its packet exactly when the packet opens', async () => {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  const answers = async ({ id }) => [
    (await facility.get(`/applications/${id}`)).isPacketOpen,
    (await facility.call('GET', `/applications/${id}/packet`)).status,
  ];
  const posting = await postJob(facility);
  const application = await applyTo(radiologist, posting);
  expect(await answers(application)).toEqual([true, 200]);
  await facility.post(`/postings/${posting.id}/close`);
  expect(await answers(application)).toEqual([false, 403]);
  const hired = await startWork(facility, radiologist);
  expect(await answers({ id: hired.applicationId })).toEqual([true, 200]);
  await radiologist.delete('/me');
  expect(await answers({ id: hired.applicationId })).toEqual([false, 403]);
});
