import { describe, expect, test } from 'vitest';
import { demoExclusions, leieFile } from '../../server/demo/standIns/leieSample';
import { nppesReplies } from '../../server/demo/standIns/nppesReplies';
import { listAge } from '../../server/verification/exclusions/listAge';
import { replaceList } from '../../server/verification/exclusions/replaceList';
import { screenDuePackets } from '../../server/verification/exclusions/screening';
import { exclusionRows } from '../../server/verification/tables';
import { applyTo, dayFromNow, hire, postJob, skipDays } from '../support/hiring';
import {
  decide,
  itemOf,
  nextNpi,
  onboard,
  packetStatusOf,
  reviewOf,
  send,
  sendAndApprove,
  tryToDecide,
} from '../support/packets';
import { useTestServer } from '../support/testServer';

const server = useTestServer();
const robin = { first: 'ROBIN', last: 'TRIALSON' };
let serial = 0;

async function newcomer(changes = {}) {
  const client = await server.as(`lookup${++serial}@example.com`);
  await onboard(client, changes);
  await server.ctx.jobs.drain();
  return client;
}

function registered(body: (npi: string) => object | string, rest = {}) {
  const npi = nextNpi();
  server.standIns.registryAnswers.set(npi, { body: body(npi), ...rest });
  return npi;
}

async function editProfile(radiologist, changes) {
  const { fullName, npi, subspecialties } = (await radiologist.get('/me')).radiologist;
  const reply = await radiologist.call('PUT', '/me/radiologist', {
    fullName,
    npi,
    subspecialties,
    ...changes,
  });
  await server.ctx.jobs.drain();
  return reply;
}

const statusOf = async (radiologist, name) => (await itemOf(radiologist, name)).status;

async function load(...rows: Record<string, string>[]) {
  await replaceList(server.ctx, Buffer.from(leieFile([...demoExclusions, ...rows])));
  await screenDuePackets(server.ctx);
  await server.ctx.jobs.drain();
}

describe('the NPI check', () => {
  test('passes a match sent as text/plain, with accents, a middle name and a reactivation', async () => {
    const npi = registered(
      (number) =>
        nppesReplies.person(number, { first: 'ZOE', last: 'NUNEZ' }, [], {
          deactivation_date: '2015-01-01',
        }),
      { contentType: 'text/plain' },
    );
    expect(
      await statusOf(await newcomer({ npi, fullName: 'Dr. Zoë Inés Núñez, M.D.' }), 'npi'),
    ).toBe('verified');
  });

  test.each([
    ['person', (npi) => nppesReplies.person(npi, { first: 'SAM', last: 'TRIALSON' })],
    ['organisation', (npi) => nppesReplies.organisation(npi, 'ROBIN TRIALSON LLC')],
    ['deactivated', (npi) => nppesReplies.person(npi, robin, [], { status: 'D' })],
    ['deactivated', () => nppesReplies.error('15', 'Deactivated')],
    ['unknown', nppesReplies.none],
  ])('sends a mismatch to the operator with both records: %s', async (standing, body) => {
    const radiologist = await newcomer({ npi: registered(body) });
    expect(await reviewOf(server.operator, radiologist, 'npi')).toMatchObject({
      status: 'pending',
      queuedAt: expect.any(String),
      fullName: 'Robin Trialson, MD',
      registryRecord: { standing },
    });
    await decide(server.operator, radiologist, 'npi');
    expect(await statusOf(radiologist, 'npi')).toBe('verified');
  });

  test('stays pending while the registry cannot be read, and is tried again', async () => {
    const npis = [
      registered(() => nppesReplies.error('04', 'No valid search criteria')),
      registered(() => '<html>Down for maintenance</html>'),
      registered((npi) => nppesReplies.person(npi, robin), { status: 503 }),
      registered(() => ({ results: [{}] })),
    ];
    const radiologists: any[] = [];
    for (const npi of npis) radiologists.push(await newcomer({ npi }));
    for (const radiologist of radiologists) {
      expect(await itemOf(radiologist, 'npi')).toMatchObject({ status: 'pending', queuedAt: null });
      expect(await statusOf(radiologist, 'exclusion')).toBe('pending');
    }
    for (const npi of npis) server.standIns.registryAnswers.delete(npi);
    await skipDays(server.operator, 0.01);
    for (const radiologist of radiologists) {
      expect(await statusOf(radiologist, 'npi')).toBe('verified');
      expect(await statusOf(radiologist, 'exclusion')).toBe('verified');
    }
  });

  test('can be run again after a rejection', async () => {
    const npi = registered(nppesReplies.none);
    const radiologist = await newcomer({ npi });
    await decide(server.operator, radiologist, 'npi', 'The registry has no such number.');
    server.standIns.registryAnswers.delete(npi);
    await radiologist.post('/packet/npi-check');
    await server.ctx.jobs.drain();
    expect(await statusOf(radiologist, 'npi')).toBe('verified');
  });

  test('gives an NPI to the account whose ID is matched to it, not to the first that types it', async () => {
    const npi = registered((number) => nppesReplies.person(number, robin));
    const otherName = await newcomer({ npi, fullName: 'Eve Elsewho' });
    await sendAndApprove(server.operator, otherName, 'id');
    const rivals = [await newcomer({ npi }), await newcomer({ npi })];
    for (const rival of rivals) {
      expect(await statusOf(rival, 'npi')).toBe('verified');
      await send(rival, 'id');
    }
    await Promise.all(rivals.map((rival) => decide(server.operator, rival, 'id')));
    const statuses = await Promise.all(rivals.map((rival) => statusOf(rival, 'npi')));
    expect(statuses.sort()).toEqual(['rejected', 'verified']);
    expect((await tryToDecide(server.operator, otherName, 'npi')).status).toBe(403);
    expect((await itemOf(await newcomer({ npi }), 'npi')).reason).toContain(
      'another verified account',
    );
    expect((await editProfile(await newcomer(), { npi })).body.errors[0].field).toBe('npi');
  });

  test('is reopened with the ID by a new name or NPI, and not by a new degree', async () => {
    const npi = registered((number) => nppesReplies.person(number, robin));
    const radiologist = await newcomer({ npi });
    const idFile = await sendAndApprove(server.operator, radiologist, 'id');
    await editProfile(radiologist, { fullName: 'Robin Trialson, MD, PhD' });
    expect(await statusOf(radiologist, 'id')).toBe('verified');

    await editProfile(radiologist, { fullName: 'Noor Namesake' });
    for (const name of ['id', 'npi', 'exclusion']) {
      expect(await reviewOf(server.operator, radiologist, name)).toMatchObject({
        status: 'pending',
        queuedAt: expect.any(String),
        idFile,
      });
    }
    await editProfile(radiologist, { fullName: 'Robin Trialson', npi: nextNpi() });
    expect(await statusOf(radiologist, 'exclusion')).toBe('verified');
    expect(await statusOf(await newcomer({ npi }), 'npi')).toBe('verified');
  });

  test('leaves certificates standing only when a proved name changes and the NPI stays', async () => {
    const certificates = ['CA', 'board', 'cv', 'malpractice'];
    const statuses = (radiologist) =>
      Promise.all(certificates.map((name) => statusOf(radiologist, name)));
    const radiologist = await newcomer();
    for (const name of ['id', ...certificates])
      await sendAndApprove(server.operator, radiologist, name);
    const { file, expiresOn } = await itemOf(radiologist, 'CA');
    await send(radiologist, 'CA', await dayFromNow(radiologist, 800));
    await decide(server.operator, radiologist, 'CA', 'This is another state.');

    await editProfile(radiologist, { fullName: 'Robin Newlywed, MD' });
    expect(await statuses(radiologist)).toEqual(Array(4).fill('verified'));

    // No ID has been matched to the second name, so nothing approved under it can be kept.
    for (const name of certificates.slice(1))
      await sendAndApprove(server.operator, radiologist, name);
    await editProfile(radiologist, { fullName: 'Eve Elsewho, MD' });
    expect(await statuses(radiologist)).toEqual(['verified', 'pending', 'pending', 'pending']);
    await editProfile(radiologist, { fullName: 'Eve Another, MD', npi: nextNpi() });
    expect(await statuses(radiologist)).toEqual(Array(4).fill('pending'));
    await decide(server.operator, radiologist, 'CA');
    expect(await itemOf(radiologist, 'CA')).toMatchObject({ status: 'verified', file, expiresOn });
  });
});

describe('the exclusion check', () => {
  test('rejects the same NPI, hides the applications and tells a facility with an agreement', async () => {
    const npi = nextNpi();
    const radiologist = await server.newRadiologist({ npi, fullName: 'Kit Struckoff' });
    const employer = await server.newFacility();
    await hire(employer, radiologist);
    const posting = await postJob(server.facility);
    const { id } = await applyTo(radiologist, posting);

    await load({ LASTNAME: 'OTHER', FIRSTNAME: 'NAME', NPI: npi });
    expect(await statusOf(radiologist, 'exclusion')).toBe('rejected');
    expect(await packetStatusOf(radiologist)).toBe('incomplete');
    expect(await server.facility.all(`/postings/${posting.id}/applications`)).toEqual([]);
    expect((await server.facility.call('GET', `/applications/${id}/packet`)).status).toBe(404);
    expect((await editProfile(radiologist, { npi: nextNpi() })).status).toBe(403);

    await load({ LASTNAME: 'OTHER', FIRSTNAME: 'NAME', NPI: npi });
    const warnings = (await server.mailTo(employer.user.email)).filter(({ text }) =>
      /exclu/i.test(text),
    );
    expect(warnings).toHaveLength(1);

    // Reinstated people drop off the list.
    await load();
    expect(await packetStatusOf(radiologist)).toBe('verified');
  });

  test("lets someone who mistyped a stranger's excluded NPI put it right", async () => {
    const radiologist = await newcomer({ npi: demoExclusions[0]!.NPI });
    expect(await statusOf(radiologist, 'exclusion')).toBe('rejected');
    await editProfile(radiologist, { npi: nextNpi() });
    expect(await statusOf(radiologist, 'exclusion')).toBe('verified');
  });

  test('sends half of a surname to the operator, who needs the ID, and raises a cleared row no more', async () => {
    const row = { LASTNAME: 'SAMPLE', FIRSTNAME: 'DANA', DOB: '19550102' };
    await load(row, row);
    const radiologist = await newcomer({ fullName: 'Dana Testwell-Sample' });
    expect((await reviewOf(server.operator, radiologist, 'exclusion')).exclusionHits).toMatchObject(
      [{ name: 'DANA SAMPLE', bornOn: '1955-01-02' }],
    );
    expect((await tryToDecide(server.operator, radiologist, 'exclusion')).status).toBe(403);
    await send(radiologist, 'id');
    await decide(server.operator, radiologist, 'exclusion');

    await load({ ...row, CITY: 'MOVED' });
    expect(await statusOf(radiologist, 'exclusion')).toBe('verified');
    await load(row, { ...row, DOB: '19820314' });
    expect((await reviewOf(server.operator, radiologist, 'exclusion')).exclusionHits).toMatchObject(
      [{ bornOn: '1982-03-14' }],
    );
  });

  test('raises a cleared row again when the ID that cleared it is replaced', async () => {
    await load();
    const radiologist = await newcomer({ fullName: 'Noor Namesake' });
    await send(radiologist, 'id');
    await decide(server.operator, radiologist, 'exclusion');
    const idFile = await send(radiologist, 'id');
    expect(await statusOf(radiologist, 'exclusion')).toBe('pending');
    await server.ctx.jobs.drain();
    expect(await reviewOf(server.operator, radiologist, 'exclusion')).toMatchObject({
      queuedAt: expect.any(String),
      exclusionHits: [{ name: 'NOOR Q NAMESAKE' }],
      idFile,
    });
  });

  test("searches by the registry's former names, and keeps what the operator confirmed", async () => {
    const row = { LASTNAME: 'BYGONE', FIRSTNAME: 'ROBIN' };
    await load(row);
    const npi = registered((number) =>
      nppesReplies.person(number, robin, [{ first: 'ROBIN', last: 'BYGONE' }]),
    );
    const radiologist = await newcomer({ npi });
    await send(radiologist, 'id');
    await decide(server.operator, radiologist, 'exclusion', 'The birth date is the same.');
    await load(row);
    expect(await itemOf(radiologist, 'exclusion')).toMatchObject({
      status: 'rejected',
      queuedAt: null,
    });
    expect((await editProfile(radiologist, { npi: nextNpi() })).status).toBe(403);
  });

  test('replaces the list whole or not at all', async () => {
    const long = Array.from({ length: 10_000 }, (_, index) => ({ BUSNAME: `SHOP ${index}` }));
    const replace = (text, options?) => replaceList(server.ctx, Buffer.from(text), options);
    await replace(leieFile(long));
    await expect(replace(leieFile([]))).rejects.toThrow('0 rows');
    await expect(replace(leieFile([...long.slice(7000), { NPI: '1.23457E+09' }]))).rejects.toThrow(
      'Line 3002: NPI',
    );
    await expect(replace(leieFile(demoExclusions))).rejects.toThrow('monthly supplement');
    expect(await server.ctx.db.$count(exclusionRows)).toBe(10_000);
    expect(await replace(leieFile(demoExclusions), { allowsShorter: true })).toBe(3);
  });

  test('is tried hourly while it cannot be loaded, and an overdue list clears nobody', async () => {
    const npi = nextNpi();
    const listed = await server.newRadiologist({ npi });
    server.standIns.exclusionList = { body: leieFile([]) };
    await skipDays(server.operator, 46);
    const waiting = await newcomer();
    expect(await statusOf(waiting, 'exclusion')).toBe('pending');
    expect(await packetStatusOf(listed)).toBe('verified');

    server.standIns.exclusionList = {
      body: leieFile([{ LASTNAME: 'X', FIRSTNAME: 'Y', NPI: npi }]),
    };
    await skipDays(server.operator, 0.05);
    expect(await statusOf(waiting, 'exclusion')).toBe('verified');
    expect(await statusOf(listed, 'exclusion')).toBe('rejected');
  });

  async function publish(rows, ageDays: number | null) {
    const now = Date.parse((await server.operator.get('/demo/clock')).now);
    server.standIns.exclusionList = {
      body: leieFile([...demoExclusions, ...rows]),
      headers:
        ageDays === null
          ? {}
          : { 'last-modified': new Date(now - ageDays * 86_400_000).toUTCString() },
    };
    await skipDays(server.operator, 1.01);
  }
  const isCurrent = async () => (await server.operator.get('/exclusion-list')).isCurrent;

  test('finds an edition the day after it appears, and never goes back to an earlier one', async () => {
    const npi = nextNpi();
    const listed = await server.newRadiologist({ npi });
    await publish([], 0);
    await publish([{ LASTNAME: 'X', FIRSTNAME: 'Y', NPI: npi }], 0);
    const { status, checkedAt } = await itemOf(listed, 'exclusion');
    expect(status).toBe('rejected');
    await skipDays(server.operator, 1.01);
    await publish([], 20);
    expect(await itemOf(listed, 'exclusion')).toMatchObject({ status, checkedAt });
  });

  test.each([
    ['its own date', 0],
    ['the day when it was first seen, if it has no date', null],
  ])('ages a list by %s, however often it is downloaded', async (name, ageDays) => {
    await publish([{ BUSNAME: name.slice(0, 7) }], ageDays);
    await skipDays(server.operator, 40);
    expect(await isCurrent()).toBe(true);
    await skipDays(server.operator, 6);
    expect(await isCurrent()).toBe(false);
    const waiting = await newcomer();
    expect(await statusOf(waiting, 'exclusion')).toBe('pending');
    await publish([{ BUSNAME: 'ANOTHER OLD EDITION' }], 45);
    expect(Number(await listAge.read(server.ctx)) / 86_400).toBeCloseTo(46, 1);
    expect(await statusOf(waiting, 'exclusion')).toBe('pending');
    await publish([], 0);
    expect(await statusOf(waiting, 'exclusion')).toBe('verified');
  });
});
