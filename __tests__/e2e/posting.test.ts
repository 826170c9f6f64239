import type { Page } from '@playwright/test';
import { plusDays } from '@/helpers/calendar/days';
import {
  button,
  countTaps,
  desktop,
  expect,
  field,
  inspect,
  pickDays,
  shown,
  test,
} from '../support/browser';
import { applyTo, mondayNextMonth, postJob } from '../support/hiring';
import {
  chooseDates,
  expectToast,
  fillLocum,
  publish,
  radio,
  tick,
  unfoldDetails,
} from '../support/postingForm';

const email = 'facility@example.com';

const sum = (page: Page, label: string) => page.getByTestId(`sum: ${label}`);

test('a week of on-site shifts takes at most 12 taps, and its repeat at most 6', async ({
  open,
  api,
}) => {
  const client = await api(email);
  const monday = await mondayNextMonth(client);
  const page = await open(email, '/postings');
  await inspect(page, 'my-postings');
  const taps = await countTaps(page);

  await button(page, 'Post a job').click();
  await inspect(page, 'post-blank');
  await fillLocum(page, '3200', monday);
  await button(page, 'Details').press('Enter');
  await expect(sum(page, 'Work, 40 hours')).toContainText('$128,000.00');
  await expect(shown(page, /^At 8 hours a day/)).toBeVisible();
  await page.keyboard.press('Escape');
  await radio(page, 'Hour').press('ArrowLeft');
  await expect(radio(page, 'Shift')).toBeFocused();
  await expect(radio(page, 'Hour')).toHaveAttribute('tabindex', '-1');
  await radio(page, 'Locum').press('ArrowLeft');
  await expect(radio(page, 'Permanent')).toBeFocused();
  await expect(radio(page, 'Locum')).toBeChecked();
  await tick(page, 'CT');
  const tapsToFill = await taps();

  await expect(
    shown(page, 'Radiologists see exactly $3,200/shift and keep all of it.'),
  ).toBeVisible();
  await expect(page.getByTestId('cost line')).toHaveText(
    'You pay $3,680.00 per shiftIncludes the 15% fee, $480.00',
  );
  await expect(shown(page, 'Draft saved')).toBeVisible();
  await inspect(page, 'post-shifts');
  await button(page, 'Details').click();
  await expect(sum(page, 'Work, 5 shifts')).toContainText('$16,000.00');
  await expect(sum(page, 'Platform fee')).toContainText('$2,400.00');
  await expect(sum(page, 'Estimated total')).toContainText('$18,400.00');
  await button(page, 'Close').click();
  await button(page, 'Preview').click();
  await expect(shown(page, '$16,000 for 5 shifts. You keep all of it.')).toBeVisible();
  await inspect(page, 'post-preview');
  await button(page, 'Close').click();

  await taps();
  const first = await publish(page, client);
  expect(tapsToFill + (await taps())).toBeLessThanOrEqual(12);
  expect(first).toMatchObject({
    type: 'locum',
    title: 'Neuroradiology locum cover',
    rateCents: 320_000,
    rateUnit: 'shift',
    shiftHours: 8,
    startOn: monday,
    endOn: plusDays(monday, 4),
    workMode: 'onSite',
    city: 'Fresno',
    malpracticeCover: 'facility',
    descriptionText: '',
  });

  await button(page, /\$3,200.*Neuroradiology locum cover.*0 applicants/).click();
  await button(page, 'Duplicate').click();
  await pickDays(page, plusDays(monday, 35), plusDays(monday, 39));
  await expect(shown(page, '$3,200/shift · $18,400.00 with the fee, for 5 shifts')).toBeVisible();
  await inspect(page, 'duplicate');
  const repeat = await publish(page, client);
  expect(await taps()).toBeLessThanOrEqual(6);
  expect(repeat).toMatchObject({
    title: first.title,
    rateCents: 320_000,
    startOn: plusDays(monday, 35),
  });
});

test('weekend reads and a permanent role are stated with nothing in free text', async ({
  open,
  api,
}) => {
  const client = await api(email);
  const saturday = plusDays(await mondayNextMonth(client), 5);
  const page = await open(email, '/post');

  await field(page, 'Rate').fill('$12.35 per study');
  await button(page, 'Make it a per-read job').click();
  await button(page, /^Dates:/).click();
  await pickDays(page, saturday, plusDays(saturday, 22));
  await tick(page, 'Saturday', 'Sunday');
  await expect(page.getByRole('dialog').getByRole('status')).toContainText('8 days');
  await inspect(page, 'calendar-weekends');
  await button(page, 'Done').click();
  await tick(page, 'Emergency', 'X-ray', 'Ultrasound');
  await expect(shown(page, 'Each of these pays the same per read.')).toBeVisible();
  await radio(page, 'Remote').click();
  await inspect(page, 'post-reads');
  await unfoldDetails(page);
  await field(page, 'Openings').fill('2');
  await field(page, 'Expected reads').fill('1,000');
  await tick(page, 'Preliminary');
  await inspect(page, 'post-details');
  await button(page, 'Publish').click();
  await expectToast(page, 'Published');
  const [{ id }] = (await client.get('/postings')).items;
  expect(await client.get(`/postings/${id}`)).toMatchObject({
    title: 'Weekend emergency radiology reads',
    rateCents: 1235,
    rateUnit: 'read',
    weekdays: [0, 6],
    workMode: 'remote',
    city: null,
    openings: 2,
    expectedQuantity: 1000,
    readKind: 'preliminary',
    descriptionText: '',
  });
  await page.goto(`/post?from=${id}`);
  await field(page, 'Rate').fill('400');
  await chooseDates(page, [saturday, plusDays(saturday, 22)], ['Saturday', 'Sunday']);
  await tick(page, 'CT', 'X-ray', 'Ultrasound');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Is $400/read right?')).toBeVisible();
  await button(page, 'Change it').click();
  await field(page, 'Rate').fill('40');
  expect(await publish(page, client)).toMatchObject({
    rateCents: 4000,
    modalities: ['ct'],
    openings: 2,
  });

  await button(page, 'Post a job').click();
  await field(page, 'Rate').fill('300');
  await radio(page, 'Permanent').click();
  await expect(field(page, 'Rate')).toHaveValue('');
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toHaveText([
    'A rate is needed.',
    'Choose the start date.',
    'Choose at least one subspecialty.',
    'Choose at least one modality.',
  ]);
  await inspect(page, 'post-errors');
  await field(page, 'Rate').fill('550k');
  await chooseDates(page, [saturday]);
  await expect(field(page, 'Rate')).toHaveValue('$550,000');
  await tick(page, 'Breast', 'Mammography');
  await radio(page, 'Hybrid').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await unfoldDetails(page);
  await field(page, 'Bonus').fill('50k');
  await expect(page.getByTestId('cost line')).toContainText('Includes the 15% fee, $82,500.00');
  expect(await publish(page, client)).toMatchObject({
    type: 'permanent',
    rateCents: 55_000_000,
    bonusCents: 5_000_000,
    workMode: 'hybrid',
    city: 'Fresno',
    endOn: null,
    descriptionText: '',
  });
});

test('a draft survives a reload and a lost connection, and colleagues never overwrite each other', async ({
  open,
  api,
}) => {
  const client = await api(email);
  const page = await open(email, '/post');
  await field(page, 'Rate').fill('$3,100/day');
  await expect(radio(page, 'Shift')).toBeChecked();
  await expect(page).toHaveURL(/draft=/);
  await page.reload();
  await expect(field(page, 'Rate')).toHaveValue('$3,100/day');
  await expect(shown(page, 'Draft saved')).toBeVisible();

  await page.context().setOffline(true);
  await field(page, 'Title').fill('Left in a tunnel');
  await expect(shown(page, 'Saved on this device')).toBeVisible();
  await expect(button(page, 'Publish')).toBeDisabled();

  // Left while offline, it is sent without being opened again.
  await button(page, 'Back').click();
  await expect(button(page, /^Left in a tunnel.*Saved on this device/)).toBeVisible();
  await page.context().setOffline(false);
  await button(page, /^Left in a tunnel.*Saved today/).click();
  await expect(shown(page, 'Draft saved')).toBeVisible();
  await page.context().setOffline(true);
  await field(page, 'Title').fill('Typed in a tunnel');

  const colleague = await open(email, '/postings', desktop);
  await button(colleague, /^Left in a tunnel/).click();
  await field(colleague, 'Rate').fill('3,300');
  await expect(colleague.getByTestId('job card').filter({ visible: true })).toContainText(
    '$3,300/shift',
  );
  await expect(colleague.getByText('Saving')).toHaveCount(0);

  // The first device is shut while offline, and opened again later.
  const context = page.context();
  await page.close();
  await context.setOffline(false);
  const reopened = await context.newPage();
  await reopened.goto('/postings');
  await button(reopened, /^Typed in a tunnel.*Saved on this device/).click();
  await expect(reopened.getByText(/changed the rate while you were editing/)).toBeVisible();
  await inspect(reopened, 'post-conflict');
  await button(reopened, 'Keep both').click();
  await expect(shown(reopened, 'Draft saved')).toBeVisible();
  expect((await client.get('/posting-drafts')).items[0].form).toMatchObject({
    title: 'Typed in a tunnel',
    rate: '3,300',
  });

  await button(reopened, 'Delete this draft').click();
  await button(reopened, 'Delete draft').click();
  await expectToast(reopened, 'Draft deleted');
  await expect(reopened.getByText('Typed in a tunnel')).toHaveCount(0);
});

test('a published job is found, edited by keyboard, shared and closed', async ({ open, api }) => {
  const client = await api(email);
  const posting = await postJob(client, { title: 'Zebra <b>night</b> cover' });
  await applyTo(await api('radiologist@example.com'), posting);
  const page = await open(email, '/postings', {
    ...desktop,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, 'Search postings').click();
  await page.getByRole('searchbox').fill('zebra ct');
  await expect(page.getByTestId('totals')).toContainText('1 posting');
  await page
    .getByRole('row', { name: /Zebra.*1 new/ })
    .getByRole('link')
    .click();
  await expect(
    page.getByRole('row', { name: 'Dana' }).getByText('New', { exact: true }),
  ).toBeVisible();
  await inspect(page, 'posting-header');

  await button(page, 'Edit').click();
  await button(page, /^Dates:/).click();
  await page.getByTestId(posting.startOn).focus();
  for (const key of ['ArrowRight', 'Enter', 'PageDown', 'PageUp', 'ArrowDown', 'Enter'])
    await page.keyboard.press(key);
  await expect(page.locator(':focus')).toHaveAttribute('aria-pressed', 'true');
  await button(page, 'Done').click();
  await client.patch(`/postings/${posting.id}`, { pacs: 'OtherView' });
  await button(page, 'Save changes').click();
  await expect(
    page.getByText('A colleague changed the PACS while you were editing.'),
  ).toBeVisible();
  await button(page, 'Keep both').click();
  await button(page, 'Save changes').click();
  await expectToast(page, 'Changes saved');
  expect(await client.get(`/postings/${posting.id}`)).toMatchObject({
    startOn: plusDays(posting.startOn, 1),
    pacs: 'OtherView',
  });

  await button(page, 'Share').click();
  await page.getByRole('switch', { name: 'Public page' }).press('Space');
  await expect(page.getByTestId('link to the job')).toContainText('/public/jobs/');
  await inspect(page, 'share');
  await button(page, 'Copy link').click();
  await expectToast(page, 'Link copied');
  const link = await page.evaluate(() => navigator.clipboard.readText());
  const visitor = await open(null, link);
  await expect(visitor.getByRole('heading')).toHaveText('Zebra <b>night</b> cover');
  await expect(shown(visitor, '$300/hour')).toBeVisible();
  await inspect(visitor, 'public-page');
  await visitor.getByRole('link', { name: 'Apply' }).click();
  await button(visitor, /Dana Testwell/).click();
  await expect(button(visitor, 'See your application')).toBeVisible();

  // To its own facility, the job's address opens the applicants.
  await page.goto(`/jobs/${posting.id}`);
  await button(page, 'Close').click();
  await button(page, 'Close posting').click();
  await expectToast(page, 'Posting closed');
  await visitor.goto(link);
  await expect(visitor.getByRole('heading')).toHaveText('This job is not open');
  await button(page, 'Back').click();
  await expect(page.getByRole('row', { name: /Zebra.*Closed/ })).not.toContainText('new');
});
