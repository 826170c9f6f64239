import { expect, test } from 'vitest';
import { plusDays } from '@/helpers/calendar/days';
import { applyTo, jobBody, jobsByType, offerTo, postJob, skipDays } from '../support/hiring';
import { samplePhoto, upload } from '../support/sampleFiles';
import { useTestServer } from '../support/testServer';

const server = useTestServer();

const subjectsTo = async (client) =>
  (await server.mailTo(client.user.email)).map((mail) => mail.subject);
const publicPage = async (id: string) => {
  const reply = await fetch(`${server.url}/public/jobs/${id}`);
  const html = await reply.text();
  const data = /<script type="application\/ld\+json">(.*?)<\/script>/s.exec(html)?.[1];
  return { status: reply.status, html, data: data && JSON.parse(data) };
};

test.each([
  ['rateUnit', { rateUnit: 'salary' }],
  ['rateCents', { rateCents: 500_001 }],
  ['rateCents', { rateCents: 300.5 }],
  ['endOn', { endOn: null }],
  ['endOn', { startOn: '2020-01-01', endOn: '2020-01-02' }],
  ['shiftHours', { shiftHours: 8 }],
  ['bonusCents', { bonusCents: 100 }],
  ['dailyStartTime', { dailyStartTime: '8am' }],
  ['dailyStartZone', { dailyStartTime: '08:00' }],
  ['attachmentUrl', { attachmentUrl: 'javascript:alert(1)' }],
  ['attachmentUrl', { attachmentUrl: `example.org/${'a'.repeat(1985)}` }],
  ['descriptionText', { descriptionText: 'a'.repeat(20_001) }],
  ['title', { title: '\u0000' }],
])('a bad %s is refused at that field', async (field, changes) => {
  const { status, body } = await server.facility.call(
    'POST',
    '/postings',
    await jobBody(server.facility, changes),
  );
  expect([status, body.errors[0].field]).toEqual([400, field]);
});

test('the first application locks what sets the worth of the rate, and nothing else', async () => {
  const { facility } = server;
  const radiologist = await server.newRadiologist();
  const { id } = await postJob(facility, jobsByType.perRead);
  const posting = await facility.patch(`/postings/${id}`, { rateCents: 1300 });
  expect(posting.termsVersion).toBe(2);
  await applyTo(radiologist, posting);

  for (const change of [
    { rateCents: 1400 },
    { state: 'TX' },
    { modalities: ['mri'] },
    { type: 'locum', rateUnit: 'hour' },
  ]) {
    const { status, body } = await facility.call('PATCH', `/postings/${id}`, change);
    expect([status, body.detail]).toEqual([
      403,
      expect.stringContaining('Close the posting and repost'),
    ]);
  }
  await facility.patch(`/postings/${id}`, { title: 'Renamed', rateCents: 1300 });
  expect(await subjectsTo(radiologist)).not.toContainEqual(expect.stringContaining('has changed'));
  const moved = await facility.patch(`/postings/${id}`, {
    siteName: 'Annex',
    city: 'Clovis',
    endOn: plusDays(posting.endOn, 1),
  });
  expect(moved.termsVersion).toBe(2);
  expect((await server.mailTo(radiologist.user.email)).at(-1)?.text).toMatch(
    /New dates: .*New place: Annex, Clovis, CA/s,
  );
});

test('when an edit races an application, nobody applies at a rate that they did not see', async () => {
  const facility = await server.newFacility();
  const radiologist = await server.newRadiologist();
  const race = async (ahead?: 'edit' | 'apply') => {
    const { id, termsVersion } = await postJob(facility);
    const edit = () => facility.call('PATCH', `/postings/${id}`, { rateCents: 20_000 });
    const apply = () => radiologist.call('POST', `/postings/${id}/applications`, { termsVersion });
    const applyingFirst = ahead === 'apply' && (await apply());
    const editingFirst = ahead === 'edit' && (await edit());
    const [{ status }, applied] = await Promise.all([
      editingFirst || edit(),
      applyingFirst || apply(),
    ]);
    const { rateCents, isLocked } = await facility.get(`/postings/${id}`);
    return [status, applied.status, rateCents, isLocked];
  };
  const editWins = [200, 409, 20_000, false];
  const applicationWins = [403, 200, 30_000, true];
  expect([await race('edit'), await race('apply')]).toEqual([editWins, applicationWins]);
  for (const outcome of await Promise.all(Array.from({ length: 20 }, () => race())))
    expect([editWins, applicationWins]).toContainEqual(outcome);
});

test('of several edits to one revision, one is saved and the others are told', async () => {
  const { id, revision } = await postJob(server.facility);
  const replies = await Promise.all(
    ['A', 'B', 'C', 'D'].map((title) =>
      server.facility.call('PATCH', `/postings/${id}`, { title, revision }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
});

test('close and repost corrects the rate, withdraws offers and invites the applicants, or does nothing', async () => {
  const { facility } = server;
  const [offered, withdrawn] = [await server.newRadiologist(), await server.newRadiologist()];
  const { fileRef } = await upload(facility);
  const posting = await postJob(facility, { attachmentRef: fileRef, isPublic: true });
  const offer = await offerTo(facility, await applyTo(offered, posting));
  await withdrawn.post(`/applications/${(await applyTo(withdrawn, posting)).id}/withdraw`);
  const path = `/postings/${posting.id}`;

  expect((await facility.call('POST', `${path}/repost`, { rateCents: 0 })).status).toBe(400);
  expect((await facility.get(path)).status).toBe('open');
  expect(await facility.post(`${path}/repost`, { rateCents: 32_000 })).toMatchObject({
    status: 'open',
    rateCents: 32_000,
    isLocked: false,
    isPublic: false,
    attachment: { fileRef },
  });
  expect((await facility.call('POST', `${path}/repost`, {})).status).toBe(409);
  expect((await offered.call('POST', `/offers/${offer.id}/accept`)).status).toBe(409);
  const invitation = expect.stringContaining('You are invited to apply again');
  expect(await subjectsTo(offered)).toContainEqual(invitation);
  expect(await subjectsTo(withdrawn)).not.toContainEqual(invitation);
});

test("a draft and its file are the facility's alone until it is published", async () => {
  const { facility, facility2, radiologist } = server;
  const { fileRef } = await upload(facility);
  const { id } = await postJob(facility, { status: 'draft', attachmentRef: fileRef });
  const statuses = (client) =>
    Promise.all(
      [`/postings/${id}`, `/files/${fileRef}`].map(
        async (path) => (await client.call('GET', path)).status,
      ),
    );
  expect([
    await statuses(facility),
    await statuses(facility2),
    await statuses(radiologist),
  ]).toEqual([
    [200, 200],
    [404, 404],
    [404, 404],
  ]);

  await facility.patch(`/postings/${id}`, { status: 'open' });
  expect(await statuses(radiologist)).toEqual([200, 200]);
  expect((await facility.call('DELETE', `/postings/${id}`)).status).toBe(403);
  for (const action of ['duplicate', 'repost', 'close', 'applicants-seen'])
    expect(
      (await facility2.call('POST', `/postings/${id}/${action}`, { startOn: '2090-01-01' })).status,
    ).toBe(404);
  await facility.patch(`/postings/${id}`, { attachmentRef: null });
  expect(await statuses(radiologist)).toEqual([200, 404]);

  const draft = await postJob(facility, { status: 'draft' });
  await facility.delete(`/postings/${draft.id}`);
  expect((await facility.call('GET', `/postings/${draft.id}`)).status).toBe(404);
});

test("a photo, or another facility's file, is no job description", async () => {
  const files = [
    await upload(server.facility, await samplePhoto()),
    await upload(server.facility2),
  ];
  for (const { fileRef } of files) {
    const { status, body } = await server.facility.call(
      'POST',
      '/postings',
      await jobBody(server.facility, { attachmentRef: fileRef }),
    );
    expect([status, body.errors[0].field]).toEqual([400, 'attachmentRef']);
  }
});

test('My postings searches words as text, filters by status and counts new applicants', async () => {
  const facility = await server.newFacility();
  const posting = await postJob(facility, { title: '100% nights', modalities: ['xray'] });
  await postJob(facility, { title: 'Days', status: 'draft' });
  const titles = async (query: string) =>
    (await facility.all(`/postings?${query}`)).map(({ title }) => title);
  expect(await titles('search=X-ray+NIGHTS')).toEqual(['100% nights']);
  expect(await titles('search=%25')).toEqual(['100% nights']);
  expect(await titles('status=draft')).toEqual(['Days']);

  const look = async () =>
    (await facility.post(`/postings/${posting.id}/applicants-seen`)).applicationIds;
  const { id } = await applyTo(server.radiologist, posting);
  expect([await look(), await look()]).toEqual([[id], []]);
  await server.radiologist.post(`/applications/${id}/withdraw`);
  await applyTo(server.radiologist, posting);
  expect(await look()).toEqual([id]);
  await applyTo(server.radiologist2, posting);
  expect(await facility.all('/postings?status=open')).toMatchObject([
    { applicantCount: 2, newApplicantCount: 1 },
  ]);
});

test('a posting that was taken down is hidden with its file, and cannot be copied', async () => {
  const { radiologist, operator } = server;
  const facility = await server.newFacility();
  const { fileRef } = await upload(facility);
  const { id, startOn, endOn } = await postJob(facility, { attachmentRef: fileRef });
  await radiologist.put(`/saved-jobs/${id}`);
  await operator.post(`/postings/${id}/take-down`, { reason: 'Not a real job.' });

  for (const path of [`/postings/${id}`, `/jobs/${id}`, `/files/${fileRef}`])
    expect((await radiologist.call('GET', path)).status, path).toBe(404);
  expect(await radiologist.all('/saved-jobs')).toEqual([]);
  for (const reader of [facility, operator])
    expect((await reader.get(`/postings/${id}`)).takenDownReason).toBe('Not a real job.');
  const copy = await facility.call('POST', `/postings/${id}/duplicate`, { startOn, endOn });
  expect([copy.status, copy.body.detail]).toEqual([403, expect.stringContaining('took')]);
  expect((await facility.call('POST', `/postings/${id}/repost`, {})).status).toBe(409);
});

test('a new unit never inherits the quantity or shift length of the old one', async () => {
  const facility = await server.newFacility();
  const { id } = await postJob(facility, { expectedQuantity: 40 });
  const toShifts = { rateUnit: 'shift', rateCents: 320_000, shiftHours: 8 };
  expect(await facility.patch(`/postings/${id}`, toShifts)).toMatchObject({
    shiftHours: 8,
    expectedQuantity: null,
  });
  const toHours = { rateUnit: 'hour', rateCents: 30_000, expectedQuantity: 16 };
  expect(await facility.post(`/postings/${id}/repost`, toHours)).toMatchObject({
    shiftHours: null,
    expectedQuantity: 16,
  });
});

test('a suspended facility cannot publish in any way', async () => {
  const facility = await server.newFacility();
  const [earlier, draft] = [await postJob(facility), await postJob(facility, { status: 'draft' })];
  await server.operator.post(`/facilities/${earlier.facilityId}/suspend`, {
    reason: 'Made-up jobs.',
  });
  const replies = [
    await facility.call('POST', '/postings', await jobBody(facility)),
    await facility.call('PATCH', `/postings/${draft.id}`, { status: 'open' }),
    await facility.call('POST', `/postings/${earlier.id}/duplicate`, {
      startOn: earlier.startOn,
      endOn: earlier.endOn,
    }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([403, 403, 403]);
});

test('the public page is off by default, keeps text as text, and states only exact pay', async () => {
  const { facility } = server;
  const markup = '</script><img src=x onerror="1">';
  const { id } = await postJob(facility, {
    title: markup,
    city: markup,
    pacs: markup,
    descriptionText: markup,
    rateCents: 30_050,
  });
  expect((await publicPage(id)).status).toBe(404);
  expect((await publicPage('not-an-id')).status).toBe(404);

  await facility.patch(`/postings/${id}`, { isPublic: true });
  const { html, data } = await publicPage(id);
  expect(html).toContain('$300.50/hour');
  expect(html).not.toContain('<img');
  expect(data).toMatchObject({
    '@type': 'JobPosting',
    title: markup,
    description: expect.stringContaining('&lt;img'),
    hiringOrganization: { name: 'Example Valley Imaging' },
    jobLocation: { address: { addressRegion: 'CA', addressCountry: 'US' } },
    baseSalary: { currency: 'USD', value: { value: 300.5, unitText: 'HOUR' } },
  });

  const remote = await postJob(facility, {
    ...jobsByType.perRead,
    workMode: 'remote',
    isPublic: true,
  });
  const perRead = (await publicPage(remote.id)).data;
  expect([perRead.jobLocationType, perRead.baseSalary]).toEqual(['TELECOMMUTE', undefined]);
  const draft = await postJob(facility, { status: 'draft', isPublic: true });
  expect((await publicPage(draft.id)).status).toBe(404);
});

test('a posting closes by itself after its end date, and its public page goes', async () => {
  const { facility } = server;
  const { startOn } = await jobBody(facility);
  const { id } = await postJob(facility, { endOn: startOn, isPublic: true });
  await skipDays(facility, 9);
  expect((await publicPage(id)).status).toBe(200);
  await skipDays(facility, 3);
  expect([(await facility.get(`/postings/${id}`)).status, (await publicPage(id)).status]).toEqual([
    'closed',
    404,
  ]);
});

test("a duplicate's suggested title follows its days, and a typed one stays", async () => {
  const facility = await server.newFacility();
  const titleOn = async (title: string, from: number[], weekdays: number[]) => {
    const { id, startOn, endOn } = await postJob(facility, {
      title,
      subspecialties: ['neuro'],
      weekdays: from,
    });
    return (await facility.post(`/postings/${id}/duplicate`, { startOn, endOn, weekdays })).title;
  };
  const [weekend, plain] = ['Weekend neuroradiology locum cover', 'Neuroradiology locum cover'];
  expect(await titleOn(weekend, [0, 6], [1, 2])).toBe(plain);
  expect(await titleOn(plain, [1, 2], [6])).toBe(weekend);
  expect(await titleOn('Weekend stroke call', [0, 6], [1, 2])).toBe('Weekend stroke call');
});
