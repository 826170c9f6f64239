import { dayAt, plusDays } from '@/helpers/calendar/days';
import { builtCommand, startServerProcess } from '../../scripts/serverProcess';
import { backstage, facilityToken, verifiedRadiologistToken } from '../support/backstage';
import { button, expect, field, shown, test } from '../support/browser';
import { Client } from '../support/client';
import { emptyDatabase } from '../support/demoTemplate';
import { startS3 } from '../support/localS3';
import { accept, apply, offer, post } from '../support/mainJobSteps';
import { serveSettings, startMailServer } from '../support/realService';
import { samplePdf, upload } from '../support/sampleFiles';
import { signBoth } from '../support/work';

test('the main job runs across two servers on PostgreSQL, S3 and SMTP', async ({ browser }) => {
  const [s3, mail, databaseUrl] = await Promise.all([
    startS3(),
    startMailServer(),
    emptyDatabase(),
  ]);
  const env = { ...serveSettings, ...s3.settings, DATABASE_URL: databaseUrl, SMTP_URL: mail.url };
  const starting = [0, 1].map(() => startServerProcess([...builtCommand, 'serve'], env));

  async function signIn(baseURL: string, email: string) {
    const page = await browser.newPage({ baseURL });
    await page.goto('/');
    await field(page, 'E-mail').fill(email);
    await expect(shown(page, 'Demo')).toHaveCount(0);
    await button(page, 'Send code').click();
    await page.getByLabel('Code', { exact: true }).fill(await mail.takeCode(email));
    return page;
  }

  try {
    const [one, other] = await Promise.all(starting);
    const [facilityApi, radiologistApi] = await backstage(databaseUrl, async (ctx) => [
      new Client(one!.url, await facilityToken(ctx, 'facility@example.com')),
      new Client(other!.url, await verifiedRadiologistToken(ctx, 'dana@example.com', 1)),
    ]);
    const facility = await signIn(one!.url, 'facility@example.com');
    const title = 'Spring neuro cover';
    const today = dayAt(new Date().toISOString(), 'America/Los_Angeles');
    await post(facility, {
      type: 'Locum',
      rate: '300',
      title,
      days: [plusDays(today, 20), plusDays(today, 24)],
    });
    const radiologist = await signIn(other!.url, 'dana@example.com');
    await apply(radiologist, title, '$300/hour');
    await offer(facility, title, 'Platform fee 15%: $45.00 per hour');
    await accept(radiologist, title);
    // The other server's socket brings the news, with no reload.
    await expect(shown(facility, /^(Offer accepted|Accepted)/).first()).toBeVisible();

    const [{ id, agreementId }] = await radiologistApi!.all('/applications');
    await signBoth(facilityApi!, radiologistApi!, { id: agreementId });
    await expect
      .poll(async () => (await facilityApi!.get(`/agreements/${agreementId}`)).pdfRef)
      .toBeTruthy();
    const { pdfRef } = await facilityApi!.get(`/agreements/${agreementId}`);
    expect(await radiologistApi!.get(`/files/${pdfRef}`)).toEqual(
      await facilityApi!.get(`/files/${pdfRef}`),
    );

    const large = Buffer.concat([await samplePdf()], 20 * 1024 * 1024);
    const { fileRef } = await upload(facilityApi!, large);
    expect(
      large.equals(await new Client(other!.url, facilityApi!.token).get(`/files/${fileRef}`)),
    ).toBe(true);
    expect((await s3.keys()).sort()).toEqual([pdfRef, fileRef].sort());
    const offerMail = mail.received.filter(
      ({ to, raw }) => to === 'dana@example.com' && raw.includes('Subject: Offer from'),
    );
    expect(offerMail.map(({ raw }) => raw.replaceAll('=\r\n', ''))).toEqual([
      expect.stringContaining(`/applications/${id}`),
    ]);
  } finally {
    await Promise.allSettled(starting.map(async (server) => (await server).stop()));
    await Promise.all([s3.stop(), mail.stop()]);
  }
});
