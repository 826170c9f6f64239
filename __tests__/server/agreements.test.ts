import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { agreementPdfJob } from '../../server/agreements/agreementPdf';
import { fileUses } from '../../server/files/tables';
import { announce } from '../../server/platform/events';
import { radiologistExcluded } from '../../server/verification/events';
import { packets } from '../../server/verification/tables';
import type { Client } from '../support/client';
import { dayFromNow, hire, jobsByType, offerTo, skipDays } from '../support/hiring';
import { pdfText } from '../support/pdf';
import { useTestServer } from '../support/testServer';
import { logWork, signBoth, startWork } from '../support/work';

const server = useTestServer();

async function newHire(job = {}, offer = {}) {
  const facility = await server.newFacility();
  const radiologist = await server.newRadiologist();
  const hired = await hire(facility, radiologist, job, offer);
  return { facility, radiologist, ...hired, path: `/agreements/${hired.agreement.id}` };
}

const sign = (client: Client, path: string, typedName: unknown = 'Sam Signer') =>
  client.call('POST', `${path}/sign`, { typedName });

function withPdf(client: Client, path: string) {
  return vi.waitUntil(
    async () => {
      const agreement = await client.get(path);
      return agreement.pdfRef && agreement;
    },
    { timeout: 60_000, interval: 100 },
  );
}

const storedFiles = ({ id }) => server.ctx.db.$count(fileUses, eq(fileUses.holderId, id));
const subjects = async ({ user }: Client, start: string) =>
  (await server.mailTo(user.email)).filter(({ subject }) => subject.startsWith(start));
const textOf = ({ clauses }) =>
  clauses.map(({ heading, text }) => `${heading}\n${text}`).join('\n\n');

describe('signing', () => {
  test('both sides get one PDF with the terms, names, times, consent and hash', async () => {
    const { facility, radiologist, agreement, path } = await newHire(jobsByType.perRead, {
      terms: 'Ask for Dr 李. <b>Bold</b> (maybe). STAT ≤ 30 min → ✓',
    });
    expect(textOf(agreement)).toContain('paid $12.35/read');
    expect(textOf(agreement)).toContain('Platform fee 15%: $1.85 per read. Exactly $1.8525.');
    expect(agreement.termsHash).toBe(createHash('sha256').update(textOf(agreement)).digest('hex'));

    const first = await sign(radiologist, path, '  Łucja   Nguyễn ');
    expect(first.body).toMatchObject({ status: 'awaitingSignatures', pdfRef: null });
    expect((await sign(facility, path, "Zoë O'Neil")).body.status).toBe('signed');

    const { pdfRef, facilitySignedAt, radiologistSignedAt } = await withPdf(facility, path);
    const bytes = await facility.get(`/files/${pdfRef}`);
    expect(bytes.equals(await radiologist.get(`/files/${pdfRef}`))).toBe(true);
    const text = await pdfText(bytes);
    for (const expected of [
      'Signed by Łucja Nguyễn',
      "Signed by Zoë O'Neil",
      facilitySignedAt.slice(0, 19).replace('T', ' '),
      radiologistSignedAt.slice(0, 19).replace('T', ' '),
      facility.user.id,
      agreement.consent,
      agreement.termsHash,
      'Ask for Dr [U+674E]. <b>Bold</b> (maybe). STAT ≤ 30 min → ✓',
      ...agreement.clauses.slice(0, -1).map((clause) => clause.text.replace(/\s+/g, ' ')),
    ]) {
      expect(text).toContain(expected);
    }
    for (const stranger of [server.facility2, server.radiologist2]) {
      expect((await stranger.call('GET', `/files/${pdfRef}`)).status).toBe(404);
      for (const step of ['sign', 'cancel', 'end']) {
        expect((await stranger.call('POST', `${path}/${step}`, { typedName: 'A' })).status).toBe(
          404,
        );
      }
    }
  });

  test('signatures sent at once count once for each side, and repeated jobs make one PDF', async () => {
    const { facility, radiologist, agreement, path } = await newHire();
    const replies = await Promise.all(
      [1, 2, 3, 4].flatMap(() => [sign(facility, path), sign(radiologist, path)]),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, ...Array(6).fill(409)]);
    const job = { agreementId: agreement.id };
    await server.ctx.jobs.enqueue(agreementPdfJob, job, job, job);
    expect((await withPdf(facility, path)).status).toBe('signed');
    expect(await subjects(facility, 'Agreement signed')).toHaveLength(1);
    expect(await storedFiles(agreement)).toBe(1);
  });

  test('the PDF is made after storage has failed once', async () => {
    const { facility, radiologist, agreement, path } = await newHire();
    await server.ctx.jobs.drain();
    const put = vi.spyOn(server.ctx.storage, 'put').mockRejectedValueOnce(new Error('Disk full'));
    await signBoth(facility, radiologist, agreement);
    const { pdfRef } = await withPdf(facility, path);
    expect(put).toHaveBeenCalledTimes(2);
    put.mockRestore();
    expect(await pdfText(await facility.get(`/files/${pdfRef}`))).toMatch(
      /Fran Facility.*Rae Radiologist/,
    );
    expect(await storedFiles(agreement)).toBe(1);
  });

  test('a name that is blank, or that the PDF cannot show, is refused', async () => {
    const { radiologist, path } = await newHire();
    for (const typedName of [' ', '\u200b', '123', 7, 'a'.repeat(121), 'Ann 😀']) {
      const { status, body } = await sign(radiologist, path, typedName);
      expect([status, body.errors[0].field]).toEqual([400, 'typedName']);
    }
    expect((await sign(radiologist, path, '李 Wei')).body.detail).toContain('cannot show 李');
    expect((await radiologist.get(path)).radiologistSignedAt).toBeNull();
  });

  test('the list and the badge put what awaits the caller first', async () => {
    const { facility, radiologist, agreement: toSign } = await newHire();
    const { agreement: waiting } = await hire(facility, radiologist);
    await sign(radiologist, `/agreements/${waiting.id}`);
    const signed = await startWork(facility, radiologist);
    const listed = await radiologist.all('/agreements?limit=1');
    expect(listed.map(({ id }) => id)).toEqual([toSign.id, waiting.id, signed.id]);
    expect((await radiologist.get('/tab-counts')).Work).toBe(1);
    expect((await facility.get('/tab-counts')).Agreements).toBe(2);
  });
});

describe('cancelling and ending', () => {
  test('cancelling returns the opening, and the facility can offer again', async () => {
    const { facility, radiologist, posting, application, path } = await newHire();
    await sign(facility, path);
    expect((await radiologist.call('POST', `${path}/end`)).status).toBe(409);
    expect(await radiologist.post(`${path}/cancel`, { reason: 'Dates clash.' })).toMatchObject({
      status: 'cancelled',
      closedBy: 'radiologist',
      closeReason: 'Dates clash.',
    });
    expect((await facility.call('POST', `${path}/cancel`)).status).toBe(409);
    expect((await sign(radiologist, path)).body.detail).toBe('This agreement has been cancelled.');
    expect(await facility.get(`/postings/${posting.id}`)).toMatchObject({
      status: 'open',
      openingsTaken: 0,
    });
    expect((await offerTo(facility, application)).status).toBe('sent');
    expect(await subjects(facility, 'Agreement cancelled')).toHaveLength(1);
  });

  test('of a cancellation and a last signature at once, one wins', async () => {
    const { facility, radiologist, posting, path } = await newHire();
    await sign(facility, path);
    const [signing, cancelling] = await Promise.all([
      sign(radiologist, path),
      facility.call('POST', `${path}/cancel`),
    ]);
    expect([signing.status, cancelling.status].sort()).toEqual([200, 409]);
    expect([
      (await facility.get(path)).status,
      (await facility.get(`/postings/${posting.id}`)).status,
    ]).toEqual(signing.status === 200 ? ['signed', 'filled'] : ['cancelled', 'open']);
  });

  test('cancelling a placement leaves its invoice', async () => {
    const { facility, agreement, path } = await newHire(jobsByType.permanent);
    expect(textOf(agreement)).toContain('Placement fee: $75,000.00.');
    await facility.post(`${path}/cancel`);
    expect(await facility.all('/invoices')).toMatchObject([
      { status: 'open', totalCents: 7_500_000 },
    ]);
  });
});

describe('when an account is deleted', () => {
  test("a radiologist's name stays only on signed agreements, and their work is still confirmed", async () => {
    const { facility, radiologist, agreement, path } = await newHire({}, { terms: 'For Dr Rare.' });
    await sign(radiologist, path, 'Dr Rare');
    const signed = await startWork(facility, radiologist);
    const entry = await logWork(radiologist, signed);
    await radiologist.delete('/me');

    const unsigned = await facility.get(path);
    expect(unsigned).toMatchObject({ status: 'cancelled', radiologistName: 'Deleted user' });
    expect(JSON.stringify(unsigned)).not.toMatch(new RegExp(`Rare|${agreement.radiologistName}`));
    expect(await facility.get(`/agreements/${signed.id}`)).toMatchObject({
      status: 'ended',
      radiologistName: agreement.radiologistName,
      termsHash: signed.termsHash,
    });
    expect((await facility.post(`/timesheet-entries/${entry.id}/confirm`)).status).toBe(
      'confirmed',
    );
  });

  test("a member's signature on an unsigned agreement goes, and a colleague signs anew", async () => {
    const { facility, radiologist, path } = await newHire();
    await facility.post('/team/invitations', { emails: ['signer@example.com'] });
    const signer = await server.as('signer@example.com');
    await signer.post(`/invitations/${(await signer.get('/me')).invitations[0].id}/accept`);
    await sign(signer, path, 'Lee Leaver');
    await signer.delete('/me');
    expect((await sign(radiologist, path)).body).toMatchObject({
      status: 'awaitingSignatures',
      facilitySignature: null,
    });
    expect((await sign(facility, path)).body.status).toBe('signed');
  });

  test("a facility's last member leaves no agreement live and no posting open", async () => {
    const { facility, radiologist, posting, path } = await newHire();
    await sign(facility, path);
    const signed = await startWork(facility, radiologist);
    await facility.delete('/me');
    expect(await radiologist.get(path)).toMatchObject({
      status: 'cancelled',
      facilitySignature: null,
    });
    expect((await radiologist.get(`/postings/${posting.id}`)).status).toBe('closed');
    expect(await radiologist.get(`/agreements/${signed.id}`)).toMatchObject({
      status: 'ended',
      facilitySignature: 'Fran Facility',
    });
    expect((await logWork(radiologist, signed)).status).toBe('submitted');
  });
});

test('an exclusion is told to facilities with a live agreement only, and stops signing', async () => {
  const { facility, radiologist, path } = await newHire();
  const former = await server.newFacility();
  await former.post(`/agreements/${(await startWork(former, radiologist)).id}/end`);
  const { ctx } = server;
  const userId = radiologist.user.id;
  await ctx.db.update(packets).set({ isExcluded: true }).where(eq(packets.userId, userId));
  await ctx.transaction(() => announce(ctx, radiologistExcluded, { userId }));
  expect((await sign(facility, path)).status).toBe(403);
  expect(await subjects(facility, 'Exclusion list match')).toHaveLength(1);
  expect(await subjects(former, 'Exclusion list match')).toHaveLength(0);
});

test('only the side that has not signed is reminded, three times', async () => {
  const { facility, radiologist, path } = await newHire();
  await sign(facility, path);
  const reminders: number[] = [];
  for (const days of [0.5, 0.6, 0, 3, 3, 5]) {
    await skipDays(facility, days);
    reminders.push((await subjects(radiologist, 'Reminder to sign')).length);
  }
  expect(reminders).toEqual([0, 1, 1, 2, 3, 3]);
  expect(await subjects(facility, 'Reminder to sign')).toHaveLength(0);
});

test('an ended agreement takes work up to its last day, and none after', async () => {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  const agreement = await startWork(facility, radiologist);
  expect((await facility.call('POST', `/agreements/${agreement.id}/cancel`)).status).toBe(409);
  const { closedOn } = await facility.post(`/agreements/${agreement.id}/end`);
  await skipDays(facility, 2);
  expect((await logWork(radiologist, agreement, { workDate: closedOn })).status).toBe('submitted');
  await expect(
    logWork(radiologist, agreement, { workDate: await dayFromNow(facility, 0) }),
  ).rejects.toThrow('after the agreement ended');
});
