import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { plusDays } from '@/helpers/calendar/days';
import type { MovableClock } from '../../server/demo/clock';
import { npiOwners, packets, verificationItems } from '../../server/verification/tables';
import { applyTo, dayFromNow, hire, postJob, skipDays } from '../support/hiring';
import {
  decide,
  itemOf,
  onboard,
  packetStatusOf,
  reviewOf,
  send,
  sendAndApprove,
  tryToDecide,
} from '../support/packets';
import { upload } from '../support/sampleFiles';
import { useTestServer } from '../support/testServer';

const server = useTestServer();
const documents = ['id', 'selfieMatch', 'CA', 'board', 'cv', 'malpractice'];
let serial = 0;

async function newcomer(changes = {}) {
  const client = await server.as(`packet${++serial}@example.com`);
  await onboard(client, changes);
  await server.ctx.jobs.drain();
  return client;
}

const subjectsTo = async (client) =>
  (await server.mailTo(client.user.email)).map((mail) => mail.subject);
const download = async (client, { fileRef }) =>
  (await client.call('GET', `/files/${fileRef}`)).status;

describe('the checklist', () => {
  test('is verified only once all eight items are', async () => {
    const radiologist = await newcomer({ licenceStates: ['CA', 'TX'] });
    const posting = await postJob(server.facility);
    expect(await packetStatusOf(radiologist)).toBe('incomplete');
    for (const name of documents) await send(radiologist, name);
    for (const name of documents) {
      expect(await packetStatusOf(radiologist)).toBe('pending');
      await expect(applyTo(radiologist, posting)).rejects.toThrow('403');
      await decide(server.operator, radiologist, name);
    }
    expect(await packetStatusOf(radiologist)).toBe('verified');
    expect(await subjectsTo(radiologist)).toContain('You are verified');
    await applyTo(radiologist, posting);
  });

  test('shows a rejection with its reason, and takes a new file', async () => {
    const radiologist = await newcomer();
    await send(radiologist, 'board');
    expect((await tryToDecide(server.operator, radiologist, 'board', ' ')).status).toBe(400);
    await decide(server.operator, radiologist, 'board', 'The scan is cut off.');
    expect(await itemOf(radiologist, 'board')).toMatchObject({
      status: 'rejected',
      reason: 'The scan is cut off.',
    });
    expect((await server.mailTo(radiologist.user.email)).at(-1)?.text).toContain(
      'The scan is cut off.',
    );
    const file = await sendAndApprove(server.operator, radiologist, 'board');
    expect(await itemOf(radiologist, 'board')).toMatchObject({
      status: 'verified',
      reason: null,
      file,
    });
  });

  test('refuses what does not fit an item, and names the field', async () => {
    const [radiologist, stranger] = [await newcomer(), await newcomer()];
    const { fileRef } = await upload(radiologist);
    const submit = async (name, body, owner = radiologist) => {
      const reply = await radiologist.call(
        'POST',
        `/packet/items/${(await itemOf(owner, name)).id}/document`,
        body,
      );
      return [reply.status, reply.body.errors?.[0].field];
    };
    expect(await submit('selfieMatch', { fileRef })).toEqual([400, 'fileRef']);
    expect(await submit('cv', { fileRef: (await upload(stranger)).fileRef })).toEqual([
      400,
      'fileRef',
    ]);
    for (const expiresOn of [
      undefined,
      await dayFromNow(radiologist, -1),
      '2099-01-01',
      '2030-02-30',
    ])
      expect(await submit('CA', { fileRef, expiresOn })).toEqual([400, 'expiresOn']);
    expect(await submit('npi', { fileRef })).toEqual([403, undefined]);
    expect(await submit('cv', { fileRef }, stranger)).toEqual([404, undefined]);
  });

  test('adds and removes states, and keeps the profile in step', async () => {
    const radiologist = await server.newRadiologist({ licenceStates: ['CA'] });
    const remove = async (state) =>
      radiologist.call('DELETE', `/packet/licences/${(await itemOf(radiologist, state)).id}`);
    expect((await remove('CA')).status).toBe(403);
    expect((await radiologist.post('/packet/licences', { state: 'NV' })).status).toBe('verified');
    await expect(radiologist.post('/packet/licences', { state: 'NV' })).rejects.toThrow('already');
    expect((await remove('CA')).body.status).toBe('incomplete');
    expect((await radiologist.get('/me')).radiologist.licenceStates).toEqual(['NV']);
  });
});

describe("the operator's queue", () => {
  test('runs oldest first across pages, and is for operators only', async () => {
    const radiologist = await newcomer();
    for (const name of ['cv', 'id', 'board']) await send(radiologist, name);
    const queue = await server.operator.all('/verification-items?limit=2');
    expect(queue[0]).toMatchObject({ fullName: 'Priya Demoson, MD', licenceState: 'CA' });
    expect(queue.slice(-3).map(({ kind }) => kind)).toEqual(['cv', 'id', 'board']);
    expect((await server.operator.get('/tab-counts')).Queue).toBe(queue.length);
    expect((await tryToDecide(server.operator, radiologist, 'cv')).body.nextId).toBe(
      queue.at(-2).id,
    );
    expect(
      (
        await radiologist.call('POST', `/verification-items/${queue.at(-1).id}/approve`, {
          revision: 1,
        })
      ).status,
    ).toBe(403);
  });

  test('applies a decision to the file that was on screen, once', async () => {
    const radiologist = await newcomer();
    const approve = ({ id, revision }) =>
      server.operator.call('POST', `/verification-items/${id}/approve`, { revision });
    await send(radiologist, 'cv');
    const seen = await reviewOf(server.operator, radiologist, 'cv');
    await send(radiologist, 'cv');
    expect((await approve(seen)).status).toBe(409);
    const current = await reviewOf(server.operator, radiologist, 'cv');
    const replies = await Promise.all([1, 2, 3, 4].map(() => approve(current)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  test('matches a selfie to one ID, and again to the next', async () => {
    const radiologist = await newcomer();
    const selfieFile = await send(radiologist, 'selfieMatch');
    expect((await tryToDecide(server.operator, radiologist, 'selfieMatch')).status).toBe(403);
    await send(radiologist, 'id');
    await decide(server.operator, radiologist, 'selfieMatch');
    const idFile = await send(radiologist, 'id');
    expect(await reviewOf(server.operator, radiologist, 'selfieMatch')).toMatchObject({
      status: 'pending',
      idFile,
      selfieFile,
    });
    await decide(server.operator, radiologist, 'id');
    await expect(send(radiologist, 'id')).rejects.toThrow('already verified');
  });
});

describe('who sees documents', () => {
  async function documented() {
    const radiologist = await newcomer();
    const files: Record<string, any> = {};
    for (const name of documents)
      files[name] = await sendAndApprove(server.operator, radiologist, name);
    return { radiologist, files };
  }

  test('a facility, while the application is live, and never the ID or an unreviewed file', async () => {
    const { radiologist, files } = await documented();
    const { facility, facility2 } = server;
    expect(await download(facility, files.cv)).toBe(404);
    const { id } = await applyTo(radiologist, await postJob(facility));
    const unreviewed = await send(radiologist, 'cv');

    const packet = await facility.get(`/applications/${id}/packet`);
    expect(packet.items.filter(({ file }) => file).map(({ kind }) => kind)).toEqual([
      'licence',
      'board',
      'cv',
      'malpractice',
    ]);
    for (const hidden of [files.id, files.selfieMatch, unreviewed]) {
      expect(JSON.stringify(packet)).not.toContain(hidden.fileRef);
      expect(await download(facility, hidden)).toBe(404);
      expect(await download(server.operator, hidden)).toBe(200);
    }
    expect(await download(facility, files.cv)).toBe(200);
    expect(await download(facility2, files.cv)).toBe(404);
    expect(await download(server.radiologist2, files.cv)).toBe(404);
    expect((await facility2.call('GET', `/applications/${id}/packet`)).status).toBe(404);

    await radiologist.post(`/applications/${id}/withdraw`);
    expect(await download(facility, files.cv)).toBe(404);
    expect((await facility.call('GET', `/applications/${id}/packet`)).status).toBe(403);
  });

  test('a facility that hired, unless it was cancelled, and the ID only if shared after signing', async () => {
    const { radiologist, files } = await documented();
    const facility = await server.newFacility();
    const share = (isShared) =>
      radiologist.call('PUT', `/packet/identity-shares/${facility.user.facilityId}`, { isShared });

    const cancelled = await hire(facility, radiologist);
    expect(await download(facility, files.CA)).toBe(200);
    expect((await share(true)).status).toBe(403);
    await facility.post(`/agreements/${cancelled.agreement.id}/cancel`, {
      reason: 'Plans changed.',
    });
    expect(await download(facility, files.CA)).toBe(404);

    const { agreement, application } = await hire(facility, radiologist);
    await facility.post(`/agreements/${agreement.id}/sign`, { typedName: 'Pat Placeholder' });
    await radiologist.post(`/agreements/${agreement.id}/sign`, { typedName: 'Robin Trialson, MD' });
    expect(await download(facility, files.id)).toBe(404);
    await share(true);
    expect(await download(facility, files.id)).toBe(200);
    expect((await facility.get(`/applications/${application.id}/packet`)).items[0].file).toEqual(
      files.id,
    );
    await share(false);
    expect(await download(facility, files.id)).toBe(404);
  });

  test('nobody, once the account is deleted', async () => {
    const { radiologist, files } = await documented();
    const userId = radiologist.user.id;
    const { application } = await hire(server.facility, radiologist);
    await radiologist.delete('/me');
    const { db } = server.ctx;
    expect(await db.$count(verificationItems, eq(verificationItems.userId, userId))).toBe(0);
    expect(await db.$count(npiOwners, eq(npiOwners.userId, userId))).toBe(0);
    expect(await db.select().from(packets).where(eq(packets.userId, userId))).toMatchObject([
      { status: 'incomplete', registryRecord: null },
    ]);
    expect(await download(server.operator, files.id)).toBe(404);
    expect(
      (await server.facility.call('GET', `/applications/${application.id}/packet`)).status,
    ).toBe(403);
  });
});

describe('licences', () => {
  const moveTo = (now) => server.operator.post('/demo/clock', { now });

  test('remind once, hold through the last day in their state, then lapse until renewed', async () => {
    const radiologist = await server.newRadiologist({ licenceStates: ['CA'] });
    const lastDay = await dayFromNow(radiologist, 40);
    await sendAndApprove(server.operator, radiologist, 'CA', lastDay);
    const { id } = await applyTo(radiologist, await postJob(server.facility));
    const reminders = async () =>
      (await subjectsTo(radiologist)).filter((subject) => subject.includes('expires soon')).length;

    await moveTo(`${plusDays(lastDay, -31)}T20:00:00Z`);
    expect(await reminders()).toBe(0);
    await moveTo(`${plusDays(lastDay, -30)}T20:00:00Z`);
    expect(await reminders()).toBe(1);
    await moveTo(`${plusDays(lastDay, 1)}T01:00:00Z`);
    expect(await reminders()).toBe(1);
    expect(await packetStatusOf(radiologist)).toBe('verified');

    // The clock alone, with no sweep.
    const posting = await postJob(server.facility);
    (server.ctx.clock as MovableClock).offsetMilliseconds += 8 * 3_600_000;
    await expect(applyTo(radiologist, posting)).rejects.toThrow('403');
    expect(await packetStatusOf(radiologist)).toBe('lapsed');
    expect((await server.facility.get(`/applications/${id}`)).radiologist).toMatchObject({
      packetStatus: 'lapsed',
      licenceFit: 'expired',
    });

    await skipDays(radiologist, 1);
    await skipDays(radiologist, 1);
    expect(
      (await subjectsTo(radiologist)).filter((subject) => subject.includes('has expired')),
    ).toEqual(['Your California licence has expired']);
    await send(radiologist, 'CA');
    expect(await packetStatusOf(radiologist)).toBe('lapsed');
    await decide(server.operator, radiologist, 'CA');
    await applyTo(radiologist, posting);
  });

  test('stand while a renewal is in review or rejected, and one current state is enough', async () => {
    const radiologist = await server.newRadiologist();
    const lastDay = await dayFromNow(radiologist, 1);
    await sendAndApprove(server.operator, radiologist, 'CA', lastDay);
    expect(await subjectsTo(radiologist)).toContain('California licence approved');
    await send(radiologist, 'CA');
    expect(await itemOf(radiologist, 'CA')).toMatchObject({
      status: 'verified',
      expiresOn: lastDay,
    });
    await decide(server.operator, radiologist, 'CA', 'This is another state.');
    expect(await itemOf(radiologist, 'CA')).toMatchObject({
      status: 'verified',
      expiresOn: lastDay,
      reason: 'This is another state.',
    });

    await send(radiologist, 'CA', lastDay);
    await skipDays(radiologist, 3);
    expect((await tryToDecide(server.operator, radiologist, 'CA')).body.detail).toContain(
      'expired while it waited',
    );
    const application = await applyTo(radiologist, await postJob(server.facility));
    expect(application.radiologist).toMatchObject({
      packetStatus: 'verified',
      licenceFit: 'expired',
    });
  });

  test("of the demo's radiologists are still good in two years", async () => {
    // Packets are screened again only when the list has a new edition.
    server.standIns.exclusionList.body += '\r\n';
    await skipDays(server.operator, 730);
    expect(await packetStatusOf(server.radiologist)).toBe('verified');
    const { now } = await server.operator.get('/demo/clock');
    expect(
      Date.parse(now) - Date.parse((await itemOf(server.radiologist, 'exclusion')).checkedAt),
    ).toBeLessThan(86_400_000);
  });
});
