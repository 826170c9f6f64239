import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { query, storedReleases } from '../upgrade/storedRelease';
import { useUpgradedServer } from '../upgrade/upgradedServer';

const release = storedReleases[0]!;

// Taking a field out of what was stored is the same as adding one to today's code.
const server = useUpgradedServer(release, (databaseUrl) =>
  query(
    databaseUrl,
    `update posting_drafts set form = (form - 'pacs' - 'callDuty' - 'modalities') #- '{schedule,days}';
    update agreements set clauses = clauses #- '{0,heading}';
    update packets set registry_record = registry_record - 'specialties',
      exclusion_hits = exclusion_hits #- '{0,bornOn}';
    update idempotency_records set reply = reply::jsonb - 'termsVersion' - 'pacs';
    update pgboss.job set data = data #- '{data,notice,address}' #- '{data,body}';`,
  ),
);

test('drafts are listed and read, and an app that lacks the fields can still save', async () => {
  const { valley } = server.people;
  const blanks = { pacs: '', callDuty: null, modalities: [] };
  const drafts = await valley.all('/posting-drafts');
  expect(drafts).toHaveLength(5);
  for (const { form } of drafts) expect(form).toMatchObject(blanks);

  const path = `/posting-drafts/${drafts.find(({ form }) => form.type === 'perRead').id}`;
  const { form, version } = await valley.get(path);
  expect(form).toMatchObject({ rate: '$12.35', schedule: { startOn: '2027-01-04', days: null } });
  const older = { ...form, rate: '$13', pacs: undefined, callDuty: undefined };
  await valley.put(path, { form: older, version: randomUUID(), knownVersions: [version] });
  expect((await valley.get(path)).form).toEqual({ ...form, rate: '$13' });
});

test('agreements and the records of registries are read', async () => {
  const { dana, operator } = server.people;
  expect((await dana.get(`/agreements/${release.scene.ids.hourly}`)).clauses[0].heading).toBe('');

  const { reads } = release.replies();
  const reviews = reads.filter(({ path }) => path.startsWith('/verification-items/'));
  const now = JSON.stringify(await Promise.all(reviews.map(({ path }) => operator.get(path))));
  expect(now).toContain('"specialties":[]');
  expect(now).toContain('"bornOn":null');
});

test('a stored reply is given again, with no number made up for it', async () => {
  const { who, method, path, body, key, reply } = release
    .replies()
    .writes.find((write) => write.path === '/postings');
  const again = await server.people[who].call(method, path, body, { 'idempotency-key': key });
  expect(again.body).toMatchObject({ id: reply.id, rateCents: reply.rateCents, pacs: null });
  expect(again.body).not.toHaveProperty('termsVersion');
});

test('queued mail goes out with no hole in its text', async () => {
  await server.startJobs();
  const sent = await server.people.operator.all('/demo/outbox?of=everyone');
  expect(sent.map(({ to }) => to)).toEqual(
    expect.arrayContaining(['dana@example.com', 'leaver@example.com']),
  );
  expect(sent.filter(({ text }) => text.includes('undefined'))).toEqual([]);
});
