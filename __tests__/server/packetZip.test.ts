import { Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import { unzipSync } from 'fflate';
import { afterEach, expect, test, vi } from 'vitest';
import { formatShortDay } from '@/helpers/format/dates';
import { packetZipName } from '@/helpers/wording/packets';
import { auditEntries } from '../../server/platform/tables';
import { applyTo, dayFromNow, offerTo, postJob, skipDays } from '../support/hiring';
import { decide, itemOf, onboard, send, sendAndApprove } from '../support/packets';
import { pdfText } from '../support/pdf';
import { samplePdf, upload } from '../support/sampleFiles';
import { useTestServer } from '../support/testServer';

const server = useTestServer();
const documents = ['id', 'selfieMatch', 'CA', 'TX', 'board', 'cv', 'malpractice'];
let serial = 0;
const cover = '00 Cover sheet.pdf';
afterEach(() => void vi.restoreAllMocks());

async function applicant() {
  const [facility, radiologist] = [
    await server.newFacility(),
    await server.as(`zipped${++serial}@example.com`),
  ];
  await onboard(radiologist, { licenceStates: ['CA', 'TX'] });
  await server.ctx.jobs.drain();
  for (const name of documents) await sendAndApprove(server.operator, radiologist, name);
  const application = await applyTo(radiologist, await postJob(facility));
  const path = `/applications/${application.id}/packet/zip` as const;
  return {
    facility,
    radiologist,
    application,
    path,
    unzip: async () => unzipSync(await facility.get(path)),
  };
}

test('holds the bytes of each single download under a plain name, and audits each', async () => {
  const { facility, radiologist, application, unzip } = await applicant();
  const content = await samplePdf('A newer CV');
  const { fileRef } = await upload(radiologist, content, 'CON: my *latest* CV?.pdf');
  await radiologist.post(`/packet/items/${(await itemOf(radiologist, 'cv')).id}/document`, {
    fileRef,
  });
  expect(Buffer.from((await unzip())['CV.pdf'])).not.toEqual(content);

  const { items } = await facility.get(`/applications/${application.id}/packet`);
  const log = await server.ctx.db
    .select()
    .from(auditEntries)
    .where(eq(auditEntries.actorId, facility.user.id));
  const logged = (action: string) =>
    log.filter((entry) => entry.action === action).map((entry) => entry.subjectId);
  expect(new Set(logged('file downloaded'))).toEqual(
    new Set(items.flatMap((item) => item.fileRef ?? [])),
  );
  expect(logged('packet downloaded')).toEqual([application.id]);

  await decide(server.operator, radiologist, 'cv');
  const files = await unzip();
  expect(Object.keys(files)).toEqual([
    cover,
    expect.stringMatching(/^California licen[cs]e\.pdf$/),
    expect.stringMatching(/^Texas licen[cs]e\.pdf$/),
    'Board certificate.pdf',
    'CV.pdf',
    'Malpractice certificate.pdf',
  ]);
  expect(Buffer.from(files['CV.pdf'])).toEqual(content);
});

test('the cover sheet gives statuses and dates, and no reasons', async () => {
  const { facility, radiologist, unzip } = await applicant();
  const [today, expiry] = [await dayFromNow(facility, 0), await dayFromNow(facility, 2)];
  await sendAndApprove(server.operator, radiologist, 'TX', expiry);
  await radiologist.post('/packet/licences', { state: 'VT' });
  await send(radiologist, 'VT');
  await decide(server.operator, radiologist, 'VT', 'Blurred scan.');
  await skipDays(facility, 5);
  const text = await pdfText((await unzip())[cover]);
  expect(text).toContain(`As of ${formatShortDay(await dayFromNow(facility, 0))}`);
  expect(text).toContain(`Expired ${formatShortDay(today)} ${formatShortDay(expiry)} Texas`);
  expect(text).toContain(`Selfie Verified ${formatShortDay(today)} Photo kept private`);
  expect(text).toMatch(/Vermont \w+ Rejected Board/);
  expect(text).not.toContain('Blurred');
});

test('has the ID and selfie only while they are shared', async () => {
  const { facility, radiologist, application, unzip } = await applicant();
  const { id } = await radiologist.post(
    `/offers/${(await offerTo(facility, application)).id}/accept`,
  );
  for (const side of [facility, radiologist])
    await side.post(`/agreements/${id}/sign`, { typedName: 'Test Signer' });
  for (const isShared of [true, false]) {
    await radiologist.put(`/packet/identity-shares/${facility.user.facilityId}`, { isShared });
    const photos = Object.keys(await unzip()).filter((name) =>
      /^(Government ID|Selfie)\./.test(name),
    );
    expect(photos).toHaveLength(isShared ? 2 : 0);
  }
});

test('is closed to other facilities, and once the application is withdrawn', async () => {
  const { facility, radiologist, application, path } = await applicant();
  await expect(server.facility2.get(path)).rejects.toThrow(': 404');
  await radiologist.post(`/applications/${application.id}/withdraw`);
  await expect(facility.get(path)).rejects.toThrow('403 A packet is shown only while');
});

test.each([
  ['is missing', () => Promise.reject(new Error('No such file'))],
  ['is cut short', async () => Readable.from([Buffer.from('%PDF')])],
  [
    'breaks off',
    async () =>
      new Readable({
        read() {
          this.destroy(new Error('Lost'));
        },
      }),
  ],
])('fails as a whole when a stored file %s', async (_how, get) => {
  const { facility, path } = await applicant();
  vi.spyOn(server.ctx.storage, 'get').mockImplementation(get);
  await expect(facility.get(path)).rejects.toThrow(/terminated|fetch failed|: 500/);
});

test('streams, and closes the open file when the reader hangs up', async () => {
  const { facility, path } = await applicant();
  const unfinished = new Readable({ read() {} });
  const get = vi.spyOn(server.ctx.storage, 'get').mockResolvedValue(unfinished);
  const reply = await fetch(`${server.url}/api/v1${path}`, {
    headers: { authorization: `Bearer ${facility.token}` },
  });
  expect(reply.headers.get('content-disposition')).toMatch(/"Packet Robin Trialson MD\.zip"/);
  await expect.poll(() => get.mock.calls.length).toBe(1);
  await reply.body?.cancel();
  await expect.poll(() => unfinished.destroyed, { timeout: 10_000 }).toBe(true);
});

test.each([
  ['Łucja Nguyễn-Lee, M.D.', 'Packet Łucja Nguyễn-Lee M D.zip'],
  ['../a\\b: "c"\u202E\r\n', 'Packet a b c.zip'],
  ['李'.repeat(120), `Packet ${'李'.repeat(53)}.zip`],
])('the archive is safely named for %j', (fullName, name) => {
  expect(packetZipName(fullName)).toBe(name);
});
