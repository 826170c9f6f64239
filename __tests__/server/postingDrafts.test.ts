import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DraftKeeper, type StoredDraft } from '@/helpers/client/draftKeeper';
import { offerFormFor } from '@/helpers/rules/offerForm';
import { parseRate } from '@/helpers/rules/parseRate';
import { blankPostingForm, readPostingForm } from '@/helpers/rules/postingForm';
import { withRate, withType, withUnit } from '@/helpers/rules/postingFormChanges';
import { maxDrafts } from '@/types/postingDrafts';
import type { Client } from '../support/client';
import { applyTo, dayFromNow, jobBody, postJob } from '../support/hiring';
import { upload } from '../support/sampleFiles';
import { useTestServer } from '../support/testServer';
import { demoFacility, typedRates } from '../support/typedRates';

const server = useTestServer();
const blank = blankPostingForm(demoFacility);

function save(
  client: Client,
  id: string,
  changes = {},
  knownVersions: string[] = [],
  version = randomUUID(),
) {
  return client.call('PUT', `/posting-drafts/${id}`, {
    form: { ...blank, ...changes },
    version,
    knownVersions,
  });
}

/** The app's own keeper against the real server, on a device whose replies can be lost. */
function device(client: Client, id: string) {
  const self = {
    losesReplies: false,
    stored: undefined as StoredDraft | undefined,
    open() {
      const draft = self.stored ?? { id, form: blank, base: blank, knownVersions: [], savedAt: '' };
      return new DraftKeeper(draft, self.stored !== undefined, {
        keep: async (kept) => void (self.stored = structuredClone(kept)),
        forget: async () => (self.stored = undefined),
        save: (body) => call('PUT', body),
        read: () => call('GET'),
      });
    },
  };
  async function call(method: string, body?: unknown): Promise<any> {
    const reply = await client.call(method, `/posting-drafts/${id}`, body);
    const status = self.losesReplies ? 500 : reply.status;
    return status === 200 ? { data: reply.body } : { error: { status, message: '', errors: [] } };
  }
  return self;
}

test("an unfinished draft is kept as typed, with its file, and is its facility's alone", async () => {
  const { facility, facility2 } = server;
  const id = randomUUID();
  const attachment = await upload(facility);
  await save(facility, id, { rate: '350-4', attachment });
  expect(await facility.get(`/posting-drafts/${id}`)).toMatchObject({
    form: { rate: '350-4', attachment },
    savedBy: 'facility@example.com',
  });

  expect((await facility2.call('GET', `/posting-drafts/${id}`)).status).toBe(404);
  expect((await save(facility2, id)).status).toBe(404);
  expect((await save(facility2, randomUUID(), { attachment })).status).toBe(400);
  await facility2.delete(`/posting-drafts/${id}`);
  expect((await facility.all('/posting-drafts'))[0].id).toBe(id);
});

test('of several saves from one version, one is kept and the others are told', async () => {
  const [id, version] = [randomUUID(), randomUUID()];
  await save(server.facility, id, {}, [], version);
  const replies = await Promise.all(
    ['1', '2', '3', '4'].map((rate) => save(server.facility, id, { rate }, [version])),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
});

test("a draft is published once, and never over a colleague's changes", async () => {
  const { facility } = server;
  const [id, version] = [randomUUID(), randomUUID()];
  await save(facility, id, {}, [], version);
  const publish = async (knownVersions: string[]) =>
    (
      await facility.call(
        'POST',
        '/postings',
        await jobBody(facility, { draft: { id, knownVersions } }),
      )
    ).status;
  expect(await publish([randomUUID()])).toBe(409);
  expect((await Promise.all([publish([version]), publish([version])])).sort()).toEqual([200, 409]);
  expect((await facility.call('GET', `/posting-drafts/${id}`)).status).toBe(404);
  expect((await save(facility, id, {}, [version])).status).toBe(409);
});

test('a lost reply and a killed app are no conflict, and a colleague is one', async () => {
  const id = randomUUID();
  const phone = device(server.facility, id);
  const killed = phone.open();
  phone.losesReplies = true;
  killed.change({ ...blank, rate: '32' });
  await killed.saveNow();
  expect(killed.getState().status).toBe('onDevice');

  phone.losesReplies = false;
  const reopened = phone.open();
  reopened.change({ ...reopened.draft.form, rate: '3200' });
  await reopened.saveNow();
  expect([reopened.getState().status, phone.stored]).toEqual(['saved', undefined]);

  await save(server.facility, id, { rate: '3300' }, reopened.draft.knownVersions);
  reopened.change({ ...blank, rate: '3400' });
  await reopened.saveNow();
  expect(reopened.getState()).toMatchObject({
    status: 'conflict',
    theirs: { form: { rate: '3300' } },
  });
  expect(phone.stored?.form.rate).toBe('3400');
});

test('a facility keeps a limited number of drafts, which go with its last member', async () => {
  const facility = await server.newFacility();
  const replies = await Promise.all(
    Array.from({ length: maxDrafts + 2 }, () => save(facility, randomUUID())),
  );
  expect(replies.filter(({ status }) => status === 403)).toHaveLength(2);

  await facility.delete('/me');
  const { rows } = await server.ctx.db.execute(
    `select 1 from posting_drafts where facility_id = '${facility.user.facilityId}'`,
  );
  expect(rows).toEqual([]);
});

test("a facility's facts come from its last published posting", async () => {
  const facility = await server.newFacility();
  expect(await facility.get('/posting-defaults')).toEqual({ facts: null, sites: [] });
  await postJob(facility, {
    city: 'Reno',
    state: 'NV',
    pacs: 'ExampleView',
    travelCover: 'stipend',
  });
  await postJob(facility, { status: 'draft' });
  const { facts } = await facility.get('/posting-defaults');
  expect(blankPostingForm(demoFacility, facts)).toMatchObject({
    city: 'Reno',
    state: 'NV',
    pacs: 'ExampleView',
    travelCover: 'stipend',
    rate: '',
  });
});

test('any typed rate reaches the feed, the job and the offer form as the same cents', async () => {
  const facility = await server.newFacility();
  const radiologist = await server.newRadiologist({
    subspecialties: ['nuclear', 'cardiac', 'breast'],
  });
  const [today, startOn] = [await dayFromNow(facility, 0), await dayFromNow(facility, 10)];
  const filled = { ...blank, schedule: { startOn, endOn: startOn, weekdays: null, days: null } };
  await fc.assert(
    fc.asyncProperty(typedRates, async ({ type, unit, text, cents }) => {
      const form = withRate(withUnit(withType(filled, type), unit), text);
      const { value } = readPostingForm(
        { ...form, subspecialties: ['nuclear', 'cardiac', 'breast'], modalities: ['ct'] },
        today,
      );
      const posting = await facility.post('/postings', { ...value, status: 'open' });
      const [card] = (await radiologist.get('/feed?limit=1')).items;
      const job = await radiologist.get(`/jobs/${posting.id}`);
      const application = await applyTo(radiologist, posting);
      expect([card, job]).toMatchObject(
        Array(2).fill({ id: posting.id, rateCents: cents, rateUnit: unit }),
      );
      expect(
        parseRate(offerFormFor(await facility.get(`/applications/${application.id}`), today).rate),
      ).toEqual({ cents });
    }),
    { numRuns: 25 },
  );
});
