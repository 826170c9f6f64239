import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { and, eq } from 'drizzle-orm';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { auditEntries } from '../../server/platform/tables';
import { postJob, skipDays } from '../support/hiring';
import { pdfPages, pdfText } from '../support/pdf';
import { fileForm, samplePdf, samplePhoto, upload } from '../support/sampleFiles';
import { useTestServer } from '../support/testServer';
import { sampleDocx, zipOf } from '../support/zip';

const server = useTestServer();
const heicPhoto = readFileSync('__tests__/cases/plain-teal.heic');
const officeFile = (streamName) =>
  Buffer.concat([
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    Buffer.alloc(1016),
    Buffer.from(streamName, 'utf16le'),
    Buffer.alloc(500),
  ]);
const blank = (width, height, background = 'white') =>
  sharp({ create: { width, height, channels: 3, background } });
const statusOf = async (client, fileRef) => (await client.call('GET', `/files/${fileRef}`)).status;

test.each([
  ['Night Cover (v2).docx', 'Night Cover (v2).docx', sampleDocx()],
  [encodeURIComponent('Zoë’s CV 2.docx'), 'Zoë’s CV 2.docx', sampleDocx()],
  ['100% remote.docx', '100% remote.docx', sampleDocx()],
  ['Résumé 100% final.docx', 'Résumé 100% final.docx', sampleDocx()],
  [encodeURIComponent('Résumé 100% final.docx'), 'Résumé 100% final.docx', sampleDocx()],
  ['Résumé 50%25 "final".docx'.normalize('NFD'), 'Résumé 50%25 "final".docx', sampleDocx()],
  ['100%CE.docx', '100%CE.docx', sampleDocx()],
  ['\u202aCV\u202c.docx', 'CV.docx', sampleDocx()],
  ['Old job.DOC', 'Old job.doc', officeFile('WordDocument')],
  ['Łucja’s job.html', 'Łucja’s job.docx', sampleDocx()],
])(
  '%s is stored by its content as %s, and comes back as the same bytes',
  async (name, storedName, content) => {
    const file = await upload(server.facility, content, name);
    const { body, headers } = await server.facility.call('GET', `/files/${file.fileRef}`);
    expect(file.name).toBe(storedName);
    expect(body.equals(content)).toBe(true);
    expect(headers.get('content-disposition')).toMatch(/^attachment; filename/);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  },
);

test.each([
  [
    'a web page',
    Buffer.from('<html><script>alert(1)</script>'),
    'not a PDF, a Word file or a photo',
  ],
  ['an archive', zipOf({ 'job.txt': 'text' }), 'Its content is ZIP'],
  ['an old spreadsheet', officeFile('Workbook'), 'not a PDF, a Word file or a photo'],
  ['an empty file', Buffer.alloc(0), 'empty'],
  ['a cut-off photo', Buffer.from('ffd8ffe000104a464946', 'hex'), 'damaged'],
])('%s named job.pdf is refused with the reason', async (_what, content, reason) => {
  const { status, body } = await server.facility.call(
    'POST',
    '/files',
    fileForm(content, 'job.pdf'),
  );
  expect([status, body.detail]).toEqual([400, expect.stringContaining(reason)]);
});

test.each(['\r\n', '    ', 'x'.repeat(1019)])(
  'a PDF with bytes before its header is stored byte for byte, and opens (%#)',
  async (preamble) => {
    const content = Buffer.concat([Buffer.from(preamble), await samplePdf('Still a PDF')]);
    const { fileRef, kind } = await upload(server.radiologist, content);
    const stored = await server.radiologist.get(`/files/${fileRef}`);
    expect([kind, stored.equals(content)]).toEqual(['pdf', true]);
    expect(await pdfText(stored)).toBe('Still a PDF');
  },
);

test('a header that no reader would find, or one inside an archive, makes no PDF', async () => {
  const tooLate = Buffer.concat([Buffer.alloc(1020, 'x'), await samplePdf()]);
  for (const content of [tooLate, zipOf({ 'job.pdf': '%PDF-1.7' })])
    await expect(upload(server.radiologist, content)).rejects.toThrow('not a PDF');
});

test('a TIFF of several pages becomes a PDF with each of them, in order', async () => {
  const scan = async (colours) => {
    const pages = await Promise.all(
      colours.map((colour) => blank(85, 110, colour).png().toBuffer()),
    );
    return sharp(pages, { join: { animated: true } })
      .tiff()
      .toBuffer();
  };
  const file = await upload(server.radiologist, await scan(['red', 'lime', 'blue']), 'Scan.tiff');
  const pdf = await server.radiologist.get(`/files/${file.fileRef}`);
  expect([file.name, (await pdfPages(pdf)).length]).toEqual(['Scan.pdf', 3]);
  const pictures = [...pdf.toString('latin1').matchAll(/stream\n(\xff\xd8.*?)\nendstream/gs)];
  const strongestChannels: number[] = [];
  for (const [, jpeg] of pictures) {
    const pixels = await sharp(Buffer.from(jpeg, 'latin1')).raw().toBuffer();
    strongestChannels.push(pixels.findIndex((value) => value > 200));
  }
  expect(strongestChannels).toEqual([0, 1, 2]);

  expect((await upload(server.radiologist, await blank(85, 110).tiff().toBuffer())).kind).toBe(
    'jpg',
  );
  await expect(upload(server.radiologist, await scan(Array(31).fill('red')))).rejects.toThrow(
    'more than 30 pages',
  );
});

test("a phone's 8160 × 6144 photo is stored smaller and upright", async () => {
  const photo = await blank(8160, 6144)
    .withMetadata({ orientation: 6 })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  const { fileRef } = await upload(server.radiologist, photo, 'PXL_0001.jpg');
  const stored = await sharp(await server.radiologist.get(`/files/${fileRef}`)).metadata();
  expect([stored.height, stored.width < 3100]).toEqual([4096, true]);
});

test('20 MB is stored, and one byte more is refused', async () => {
  const pdf = await samplePdf();
  const padded = (size) => Buffer.concat([pdf], size);
  expect((await upload(server.facility, padded(20 * 1024 * 1024))).sizeBytes).toBe(
    20 * 1024 * 1024,
  );
  expect(
    (
      await server.facility.call(
        'POST',
        '/files',
        fileForm(padded(20 * 1024 * 1024 + 1), 'big.pdf'),
      )
    ).status,
  ).toBe(413);
});

test('a request that is not a file upload is told how to send one', async () => {
  const { status, body } = await server.facility.call('POST', '/files', { file: 'text' });
  expect([status, body.detail]).toEqual([400, expect.stringContaining('multipart/form-data')]);
});

test("photos, an iPhone's included, become JPEG and lose where they were taken", async () => {
  const located = await samplePhoto();
  expect((await sharp(located).metadata()).exif).toBeDefined();
  for (const [photo, width] of [
    [located, 320],
    [heicPhoto, 128],
  ] as const) {
    const { fileRef } = await upload(server.radiologist, photo, 'IMG_0001.HEIC');
    const { format, exif, ...size } = await sharp(
      await server.radiologist.get(`/files/${fileRef}`),
    ).metadata();
    expect([format, exif, size.width]).toEqual(['jpeg', undefined, width]);
  }
  const loadedByTheServer = Object.keys(createRequire(import.meta.url).cache);
  expect(loadedByTheServer.filter((path) => path.includes('libheif'))).toEqual([]);
});

test('damaged files of every type are stored or refused, never a failure', async () => {
  const samples = [
    await samplePdf(),
    await samplePhoto(),
    heicPhoto,
    sampleDocx(),
    await sharp(await samplePhoto())
      .png()
      .toBuffer(),
  ];
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...samples),
      damage,
      fc.nat(3),
      async (sample, changes, quartersCut) => {
        const content = Buffer.from(sample).subarray(
          0,
          Math.ceil((sample.length * (4 - quartersCut)) / 4),
        );
        for (const [place, byte] of changes) content[place % content.length] = byte;
        expect([200, 400]).toContain(
          (await server.radiologist.call('POST', '/files', fileForm(content, 'file'))).status,
        );
      },
    ),
    { numRuns: 80 },
  );
});

test("a draft's file is the facility's alone, a published one is for all, and downloads are logged", async () => {
  const { fileRef } = await upload(server.facility);
  const draft = await postJob(server.facility, { status: 'draft', attachmentRef: fileRef });
  for (const other of [server.radiologist, server.facility2])
    expect(await statusOf(other, fileRef)).toBe(404);
  await expect(postJob(server.facility2, { attachmentRef: fileRef })).rejects.toThrow(
    '400 attachmentRef',
  );

  await server.facility.patch(`/postings/${draft.id}`, { status: 'open' });
  expect(await statusOf(server.radiologist, fileRef)).toBe(200);
  const downloads = await server.ctx.db
    .select()
    .from(auditEntries)
    .where(and(eq(auditEntries.subjectId, fileRef), eq(auditEntries.action, 'file downloaded')));
  expect(downloads).toMatchObject([{ actorId: server.radiologist.user.id }]);
});

test('an upload that nothing refers to is cleared after 30 days', async () => {
  const [unused, used] = [await upload(server.facility), await upload(server.facility)];
  await postJob(server.facility, { attachmentRef: used.fileRef });
  await skipDays(server.facility, 29);
  expect(await statusOf(server.facility, unused.fileRef)).toBe(200);
  await skipDays(server.facility, 2);
  expect([
    await statusOf(server.facility, unused.fileRef),
    await statusOf(server.facility, used.fileRef),
  ]).toEqual([404, 200]);
  await expect(server.ctx.storage.get(unused.fileRef)).rejects.toThrow('ENOENT');
});
