import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase, startPostgres } from '../../scripts/localPostgres';
import { providePostgres } from '../../scripts/programs';
import { builtCommand, startServerProcess } from '../../scripts/serverProcess';
import { awaitsRestoreCheck, noticeRestore } from '../../server/billing/restores';
import { backstage, facilityToken, verifiedRadiologistToken } from '../support/backstage';
import { Client } from '../support/client';
import { emptyDatabase, scratchFolder } from '../support/demoTemplate';
import { offerTo } from '../support/hiring';
import { serveSettings, startMailServer } from '../support/realService';
import { samplePdf, upload } from '../support/sampleFiles';

test('a backup taken as the manual says restores a working service', async () => {
  const mail = await startMailServer();
  onTestFinished(mail.stop);
  async function serve(DATABASE_URL: string, FILES_DIR: string) {
    const server = await startServerProcess([...builtCommand, 'serve'], {
      ...serveSettings,
      SMTP_URL: mail.url,
      DATABASE_URL,
      FILES_DIR,
    });
    onTestFinished(() => server.stop());
    return server.url;
  }

  const [database, files] = [await emptyDatabase(), scratchFolder()];
  const url = await serve(database, files);
  const [facility, radiologist] = await backstage(database, async (ctx) => [
    new Client(url, await facilityToken(ctx, 'facility@example.com')),
    new Client(url, await verifiedRadiologistToken(ctx, 'dana@example.com', 1)),
  ]);
  const pdf = await samplePdf();
  const { fileRef } = await upload(facility!, pdf);
  const job = {
    type: 'permanent',
    title: 'Staff',
    subspecialties: ['neuro'],
    modalities: ['ct'],
    state: 'CA',
    rateCents: 50_000_000,
    rateUnit: 'salary',
    startOn: '2089-01-01',
    status: 'open',
    attachmentRef: fileRef,
  };
  const posting = await facility!.post('/postings', job);
  const offer = await offerTo(
    facility!,
    await radiologist!.post(`/postings/${posting.id}/applications`, { termsVersion: 1 }),
  );

  const dump = join(scratchFolder(), 'marketplace.dump');
  const [restored, restoredFiles] = [await emptyDatabase(), scratchFolder()];
  execFileSync(join(providePostgres(), 'pg_dump'), ['--format=custom', `--file=${dump}`, database]);
  cpSync(files, restoredFiles, { recursive: true });
  execFileSync(join(providePostgres(), 'pg_restore'), [
    '--no-owner',
    '--exit-on-error',
    `--dbname=${restored}`,
    dump,
  ]);

  const restoredUrl = await serve(restored, restoredFiles);
  const returning = await mail.signIn(restoredUrl, 'dana@example.com');
  expect(await returning.get(`/files/${fileRef}`)).toEqual(pdf);
  await returning.post(`/offers/${offer.id}/accept`);
  expect(await new Client(restoredUrl, facility!.token).all('/invoices')).toMatchObject([
    { totalCents: 7_500_000 },
  ]);
});

test('a recovery is noticed and a crash is not, by a role with no special rights', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const url = new URL(await createDatabase(postgres.url));
  const handOver = `create role app login; alter database ${url.pathname.slice(1)} owner to app`;
  execFileSync(join(providePostgres(), 'psql'), ['-c', handOver, postgres.url]);
  url.username = 'app';
  const isNoticed = () =>
    backstage(url.href, (ctx) => noticeRestore(ctx).then(() => awaitsRestoreCheck(ctx)));

  expect(await isNoticed()).toBe(false);
  postgres.restart('immediate');
  expect(await isNoticed()).toBe(false);
  postgres.promote();
  expect(await isNoticed()).toBe(true);
});
