import { describe, expect, test, vi } from 'vitest';
import { demoExclusions, leieFile } from '../../server/demo/standIns/leieSample';
import { replaceList } from '../../server/verification/exclusions/replaceList';
import { screenDuePackets } from '../../server/verification/exclusions/screening';
import { applyTo, hire, postJob } from '../support/hiring';
import {
  decide,
  itemOf,
  nextNpi,
  onboard,
  packetStatusOf,
  reviewOf,
  send,
  sendAndApprove,
} from '../support/packets';
import { useTestServer } from '../support/testServer';
import { logWork, startWork } from '../support/work';

const server = useTestServer();
const certificates = ['CA', 'board', 'cv', 'malpractice'];
let serial = 0;

async function withApproved(names: string[], changes = {}) {
  const radiologist = await server.as(`reopened${++serial}@example.com`);
  await onboard(radiologist, changes);
  await server.ctx.jobs.drain();
  for (const name of names) await sendAndApprove(server.operator, radiologist, name);
  return radiologist;
}

const verified = (changes = {}) => withApproved(['id', 'selfieMatch', ...certificates], changes);
const subjects = async ({ user }) => (await server.mailTo(user.email)).map((mail) => mail.subject);

async function reopen(radiologist, name, changes = {}) {
  const { id, revision } = await reviewOf(server.operator, radiologist, name);
  const body = { revision, reason: 'A second look.', ...changes };
  const { status } = await server.operator.call('POST', `/verification-items/${id}/reopen`, body);
  await server.ctx.jobs.drain();
  return status;
}

async function putOnList(row: Record<string, string>) {
  await replaceList(server.ctx, Buffer.from(leieFile([...demoExclusions, row])));
  await screenDuePackets(server.ctx);
  await server.ctx.jobs.drain();
}

describe('reopening a decision', () => {
  test('takes back a wrong approval, with a reason, once, and as it was shown', async () => {
    const radiologist = await verified({ fullName: 'Wren Mistaken' });
    const { id, file, expiresOn } = await itemOf(radiologist, 'CA');
    const decided = () => server.operator.all('/verification-decisions?search=wren%20mis&limit=2');
    expect((await decided()).map(({ kind }) => kind).join()).toBe(
      'malpractice,cv,board,licence,selfieMatch,id,npi',
    );

    expect(await reopen(radiologist, 'CA', { reason: ' ' })).toBe(400);
    expect(await reopen(radiologist, 'CA', { revision: 0 })).toBe(409);
    expect(await reopen(radiologist, 'CA')).toBe(200);
    expect(await reopen(radiologist, 'CA')).toBe(403);
    expect(await itemOf(radiologist, 'CA')).toMatchObject({
      status: 'pending',
      reason: 'A second look.',
      file: null,
    });
    expect((await subjects(radiologist)).at(-1)).toBe('California licence is in review again');
    await expect(applyTo(radiologist, await postJob(server.facility))).rejects.toThrow('403');
    expect((await decided()).map((item) => item.id)).not.toContain(id);

    await decide(server.operator, radiologist, 'CA');
    expect(await itemOf(radiologist, 'CA')).toMatchObject({ file, expiresOn, reason: null });
    expect(await packetStatusOf(radiologist)).toBe('verified');
  });

  test('takes back a wrong rejection, and finds nothing in an item that was never sent', async () => {
    const radiologist = await withApproved([]);
    const file = await send(radiologist, 'cv');
    await decide(server.operator, radiologist, 'cv', 'Wrong person.');
    expect([await reopen(radiologist, 'cv'), await reopen(radiologist, 'board')]).toEqual([
      200, 403,
    ]);
    await decide(server.operator, radiologist, 'cv');
    expect(await itemOf(radiologist, 'cv')).toMatchObject({ status: 'verified', file });
  });

  test.each(['id', 'npi'])('frees the NPI that a wrongly approved %s had taken', async (name) => {
    const npi = nextNpi();
    const impostor = await withApproved(['id'], { npi });
    expect(await reopen(impostor, name)).toBe(200);
    expect((await itemOf(await withApproved(['id'], { npi }), 'npi')).status).toBe('verified');
  });

  test('lifts a wrong exclusion, of which the facility was warned wherever it acts', async () => {
    const radiologist = await verified({ fullName: 'Quinn Lookalike' });
    const facility = await server.newFacility();
    const agreement = await startWork(facility, radiologist);
    await logWork(radiologist, agreement);
    const warnings = async () =>
      [
        await facility.get(`/agreements/${agreement.id}`),
        ...(await facility.all('/agreements')),
        ...(await facility.all('/timesheet-entries')),
        ...(await facility.all(`/agreements/${agreement.id}/timesheet-entries`)),
      ].map(({ isExcluded }) => isExcluded);
    expect(await warnings()).toEqual(Array(4).fill(false));
    await putOnList({ FIRSTNAME: 'QUINN', LASTNAME: 'LOOKALIKE' });
    await decide(server.operator, radiologist, 'exclusion', 'It is you.');
    expect(await warnings()).toEqual(Array(4).fill(true));

    expect(await reopen(radiologist, 'exclusion')).toBe(200);
    expect(await warnings()).toEqual(Array(4).fill(true));
    await decide(server.operator, radiologist, 'exclusion');
    expect(await warnings()).toEqual(Array(4).fill(false));
    expect((await subjects(facility)).at(-1)).toContain('Exclusion lifted');
    expect(await subjects(radiologist)).toContain('Your exclusion is lifted');
    expect((await hire(facility, radiologist)).agreement.status).toBe('awaitingSignatures');

    // And the clearing may be the wrong one.
    expect(await reopen(radiologist, 'exclusion')).toBe(200);
    expect(await reviewOf(server.operator, radiologist, 'exclusion')).toMatchObject({
      queuedAt: expect.any(String),
      reason: 'A second look.',
      exclusionHits: [expect.anything()],
    });
    expect(await packetStatusOf(radiologist)).toBe('pending');
  });

  test("leaves the list's own verdicts alone", async () => {
    const npi = nextNpi();
    const radiologist = await withApproved(['id'], { npi });
    expect(await reopen(radiologist, 'exclusion')).toBe(403);
    await putOnList({ FIRSTNAME: 'ANY', LASTNAME: 'ONE', NPI: npi });
    expect((await itemOf(radiologist, 'exclusion')).status).toBe('rejected');
    expect(await reopen(radiologist, 'exclusion')).toBe(403);
  });
});

describe('a change of name or NPI', () => {
  /** Saves it, and gives the passed checks that it reopened, which must be those foretold. */
  async function change(radiologist, changes) {
    const profile = { ...(await radiologist.get('/me')).radiologist, ...changes };
    const { reopens } = await radiologist.post('/me/radiologist/preview', profile);
    const { items } = await radiologist.get('/packet');
    const passed = items.filter(({ status }) => status === 'verified');
    // Held, so that no lookup passes again before the packet is read.
    const enqueue = vi.spyOn(server.ctx.jobs, 'enqueue').mockResolvedValue();
    await radiologist.put('/me/radiologist', profile);
    enqueue.mockRestore();
    const now = (await radiologist.get('/packet')).items;
    const reopened = passed.filter(
      ({ id }) => now.find((item) => item.id === id).status !== 'verified',
    );
    expect(reopens.map(({ id }) => id).sort()).toEqual(reopened.map(({ id }) => id).sort());
    return reopens.map(({ kind }) => kind);
  }

  test('foretells just what it reopens, and fixing a typo reopens no more than making it', async () => {
    const radiologist = await verified({ fullName: 'Robin Trialson' });
    expect(await change(radiologist, { fullName: 'Robin Trialson, MD' })).toEqual([]);
    expect(await change(radiologist, { fullName: 'Robin Trailson, MD' })).toEqual([
      'id',
      'npi',
      'exclusion',
    ]);
    expect(await change(radiologist, { fullName: 'Robin Trialson, MD' })).toEqual([]);
    for (const name of certificates)
      expect((await itemOf(radiologist, name)).status).toBe('verified');
    expect(await change(radiologist, { fullName: 'Eve Elsewho', npi: nextNpi() })).toHaveLength(4);
  });

  test('keeps no certificate on the strength of an ID that the operator took back', async () => {
    const radiologist = await verified({ fullName: 'Robin Trialson' });
    await change(radiologist, { fullName: 'Robin Newlywed' });
    await decide(server.operator, radiologist, 'id');
    await reopen(radiologist, 'id');
    expect(await change(radiologist, { fullName: 'Eve Elsewho' })).toHaveLength(4);
  });
});
