import type { Page } from '@playwright/test';
import { button, desktop, expect, field, inspect, openTab, shown, test } from '../support/browser';
import {
  applyTo,
  dayFromNow,
  hire,
  jobsByType,
  offerTo,
  postJob,
  skipDays,
} from '../support/hiring';
import { sendAndApprove } from '../support/packets';

const [radiologist, facilityEmail] = ['radiologist@example.com', 'facility@example.com'];
const cards = (page: Page) => page.getByTestId('job card').filter({ visible: true });
const card = (page: Page, title: string) => cards(page).filter({ hasText: title });

/** Opens a page, and waits until its socket has opened and the first screen's calls are over. */
async function settled(opening: Promise<Page>, address: string, lastCall = '/conversations') {
  const page = await opening;
  await Promise.all([
    page.waitForEvent('websocket'),
    page.waitForResponse(`**/api/v1${lastCall}`),
    page.goto(address),
  ]);
  await page.waitForLoadState('networkidle');
  const reads: string[] = [];
  page.on('request', (request) => {
    const path = new URL(request.url()).pathname.split('/api/v1')[1];
    if (path && path !== '/health') reads.push(path);
  });
  return { page, reads };
}

test('the feed offers new jobs and marks closed ones, without a call or a row moving', async ({
  api,
  open,
}) => {
  const facility = await api(facilityEmail);
  const post = (title: string, more = {}) => postJob(facility, { state: 'VT', title, ...more });
  await post('Older', { subspecialties: ['breast'] });
  const jobs = [];
  for (let number = 8; number > 0; number--) jobs[number] = await post(`Night ${number}.`);
  const { page, reads } = await settled(open(radiologist, '/api/v1/health'), '/jobs?state=VT');
  await card(page, 'Night 5.').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  const place = await card(page, 'Night 6.').boundingBox();

  await post('Elsewhere', { state: 'ME' });
  await post('Ranked low', { subspecialties: ['breast'] });
  await post('Just posted');
  await facility.post(`/postings/${jobs[5].id}/close`);
  await facility.patch(`/postings/${jobs[4].id}`, { rateCents: 31_000 });
  await expect(card(page, 'Night 4.')).toContainText('$310/hour');
  await expect(card(page, 'Night 5.')).toContainText('Closed');
  await expect(button(page, '2 new jobs')).toBeVisible();
  expect(reads).toEqual([]);
  // Saving fetches the feed again, which must not bring the new jobs in either.
  const fetched = page.waitForResponse('**/api/v1/feed*');
  await page.getByRole('checkbox', { name: 'Save Night 4.' }).click();
  await fetched;
  await expect(shown(page, 'Job saved')).toBeVisible();
  expect(await card(page, 'Night 6.').boundingBox()).toEqual(place);
  await inspect(page, 'feed-news');

  await button(page, '2 new jobs').click();
  await expect(cards(page).nth(0)).toContainText(/Just posted.*New/);
  await expect(cards(page).nth(1)).toContainText(/Ranked low.*New/);
  await expect(cards(page).nth(0)).toBeInViewport();
  await expect(button(page, /new job/)).toHaveCount(0);
  await expect(card(page, 'Night 5.')).toHaveCount(0);
  await inspect(page, 'feed-new');

  await card(page, 'Night 1.').click();
  await expect(button(page, 'Apply')).toBeVisible();
  await facility.post(`/postings/${jobs[1].id}/close`);
  await expect(shown(page, 'This job has closed.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(cards(page).nth(2)).toContainText('Night 2.');
});

test('an application says where it stands after a lost offer, a repost, a close or a refusal', async ({
  api,
  open,
}) => {
  const [facility, reader] = [await api(facilityEmail), await api(radiologist)];
  const posting = await postJob(facility, { state: 'VT', startOn: await dayFromNow(facility, 30) });
  const application = await applyTo(reader, posting);
  const { page, reads } = await settled(
    open(radiologist, '/api/v1/health'),
    `/applications/${application.id}`,
  );
  const offer = await offerTo(facility, application);
  await expect(button(page, 'Decline')).toBeVisible();
  expect(reads).not.toContain('/me');
  await facility.post(`/offers/${offer.id}/withdraw`);
  await expect(shown(page, /withdrew its offer\. Your application stands/)).toBeVisible();
  await offerTo(facility, application);
  await skipDays(facility, 8);
  await expect(shown(page, /^The offer ran out\./)).toBeVisible();
  await expect(button(page, 'Withdraw application')).toBeVisible();

  const reposted = await facility.post(`/postings/${posting.id}/repost`, { rateCents: 32_000 });
  await expect(shown(page, 'Invited to apply again')).toBeVisible();
  await expect(button(page, 'Withdraw application')).toHaveCount(0);
  await expect(cards(page)).toHaveText([/\$320\/hour/, /\$300\/hour/]);
  await inspect(page, 'application-invited');
  await button(page, 'See the new posting').click();
  await button(page, 'Apply').click();
  await button(page, 'Send application').click();
  await expect(shown(page, 'Applied')).toBeVisible();
  const [again] = await facility.all(`/postings/${reposted.id}/applications`);
  await facility.post(`/applications/${again.id}/reject`);
  await expect(shown(page, 'Not selected')).toBeVisible();
  await expect(shown(page, 'Applied')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(shown(page, 'Job closed')).toBeVisible();
});

test("a facility's applicants follow their licences and the job, and a thread its suspension", async ({
  api,
  open,
}) => {
  const [facility, reader, operator] = [
    await api(facilityEmail),
    await api(radiologist),
    await api('operator@example.com'),
  ];
  const posting = await postJob(facility, { state: 'VT' });
  const { conversationId } = await applyTo(reader, posting);
  const { page } = await settled(
    open(facilityEmail, '/api/v1/health', desktop),
    `/postings/${posting.id}`,
  );
  const dana = page.getByRole('row').filter({ hasText: 'Dana Testwell' });
  await expect(dana).toContainText('No VT licence');
  await reader.post('/packet/licences', { state: 'VT' });
  await sendAndApprove(operator, reader, 'VT');
  await expect(dana).toContainText('Licensed in VT');

  await expect(dana.getByRole('button', { name: 'Packet' })).toBeVisible();
  const other = await api('radiologist2@example.com');
  const offer = await offerTo(facility, await applyTo(other, posting));
  await other.post(`/offers/${offer.id}/accept`);
  await expect(dana).toContainText('Job filled');
  await expect(dana.getByRole('button', { name: 'Packet' })).toHaveCount(0);
  await expect(button(page, 'Packet')).toHaveCount(1);

  const { page: phone } = await settled(
    open(radiologist, '/api/v1/health'),
    `/messages/${conversationId}`,
  );
  await operator.post(`/facilities/${posting.facilityId}/suspend`, {
    reason: 'Checking',
  });
  await expect(shown(phone, /^Messages are paused/)).toBeVisible();
  await operator.post(`/facilities/${posting.facilityId}/reinstate`);
  await expect(field(phone, 'Message')).toBeVisible();
});

test("the operator's screens and Welcome need no reload", async ({ api, open }) => {
  const [facility, reader] = [await api(facilityEmail), await api(radiologist)];
  const { page } = await settled(
    open('operator@example.com', '/api/v1/health', desktop),
    '/cases/moderation',
    '/me',
  );
  await postJob(facility, { title: 'Posted a moment ago' });
  await expect(shown(page, 'Posted a moment ago')).toBeVisible();
  await openTab(page, 'Billing');
  await page.waitForLoadState('networkidle');
  await hire(facility, reader, { ...jobsByType.permanent, rateCents: 51_234_000 });
  await expect(page.getByRole('row', { name: '$76,851.00' })).toBeVisible();

  const welcome = await open('colleague-to-be@example.com');
  await expect(welcome.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  await facility.post('/team/invitations', { emails: ['colleague-to-be@example.com'] });
  await expect(shown(welcome, /facility@example\.com/)).toBeVisible();
});

test("an alert's link shows its jobs, whatever filter the feed remembers", async ({
  api,
  open,
}) => {
  const facility = await api(facilityEmail);
  await skipDays(facility, 2);
  for (const title of ['First of two', 'Second of two']) await postJob(facility, { title });
  await skipDays(facility, 2);
  const page = await open(radiologist, '/jobs?state=VT');
  await expect(shown(page, 'No jobs match these filters.')).toBeVisible();
  const { items } = await (await api(radiologist)).get('/demo/outbox');
  const alert = items.find(({ title }) => title === '2 new jobs for you');
  await page.goto(alert.text.match(/\/new-jobs\S+/)[0]);
  await expect(cards(page)).toHaveText([/Second of two/, /First of two/]);
  await inspect(page, 'new-jobs');
});
