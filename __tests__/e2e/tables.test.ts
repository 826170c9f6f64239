import type { Page } from '@playwright/test';
import { button, desktop, expect, inspect, shown, test } from '../support/browser';
import { applyTo, hire, offerTo, postJob } from '../support/hiring';

const email = 'facility@example.com';
const row = (page: Page, number: number) => page.getByRole('row').nth(number);
const totals = (page: Page) => page.getByRole('table').getByTestId('totals');
const isPostingList = ({ pathname }: URL) => pathname === '/api/v1/postings';

test('postings sort and add up across pages, by keyboard too', async ({ api, open }) => {
  const facility = await api(email);
  // The oldest, so on the second page.
  const dearest = await postJob(facility, {
    title: 'Tabled dearest',
    rateCents: 41_250,
    otherRates: [{ kind: 'weekend', rateCents: 45_075 }],
  });
  await applyTo(await api('radiologist@example.com'), dearest);
  for (let number = 1; number < 55; number++)
    await postJob(facility, { title: `Tabled ${number}.` });
  const page = await open(email, '/postings', desktop);
  await button(page, 'Search postings').click();
  await page.getByRole('searchbox').fill('Tabled');
  await expect(totals(page).locator('> *')).toHaveText([
    '55 postings',
    '',
    '',
    '',
    '3,355 days',
    '1',
  ]);
  await expect(row(page, 1)).toContainText('Tabled 54.');

  await button(page, /^Rate/).press('Enter');
  const heading = page.getByRole('columnheader', { name: 'Rate' });
  await expect(heading).toHaveAttribute('aria-sort', 'ascending');
  await page.keyboard.press('Space');
  await expect(heading).toHaveAttribute('aria-sort', 'descending');
  await expect(row(page, 1).getByRole('cell').first()).toHaveText(
    '$412.50/hour$450.75 on weekends',
  );

  await page.mouse.move(700, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(row(page, 55)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await expect(heading).toBeInViewport();
  await inspect(page, 'table-scrolled');

  await row(page, 1).getByRole('link').press('Enter');
  await expect(page).toHaveURL(`/postings/${dearest.id}`);
  await page.goBack();
  await expect(row(page, 1)).toContainText('Tabled dearest');
});

test('a list that is partly loaded is neither sorted nor added up, and says so', async ({
  api,
  open,
}) => {
  const [model] = (await (await api(email)).get('/postings')).items;
  const page = await open(email, '/account', desktop);
  let failsFrom = 600;
  await page.route(isPostingList, (route) => {
    const from = Number(new URL(route.request().url()).searchParams.get('cursor'));
    if (from >= failsFrom) return route.fulfill({ status: 400, json: {} });
    const items = Array.from({ length: 100 }, (_, at) => ({
      ...model,
      id: crypto.randomUUID(),
      title: `Job ${from + at}.`,
      applicantCount: from + at,
    }));
    return route.fulfill({ json: { items, nextCursor: from < 600 ? `${from + 100}` : null } });
  });
  await page.goto('/postings');
  await expect(shown(page, /Only the first 500 rows .* not sorted or added up/)).toBeVisible();
  await expect(totals(page)).toHaveCount(0);

  await button(page, /^Applicants/).click();
  await expect(shown(page, /Only the first 600 rows/)).toBeVisible();
  await expect(row(page, 1)).toContainText('Job 0.');
  await expect(page.locator('[aria-sort]')).toHaveCount(0);

  failsFrom = Infinity;
  await button(page, 'Try again').click();
  await expect(row(page, 1)).toContainText('Job 699.');
  await expect(totals(page)).toContainText(/700 postings.*244,650/);
});

test('applicants and agreements are tables whose rows lead on', async ({ api, open }) => {
  const [facility, radiologist] = [await api(email), await api('radiologist@example.com')];
  const { agreement } = await hire(facility, radiologist, { title: 'Hired nights' });
  const posting = await postJob(facility, { title: 'Offered nights' });
  const application = await applyTo(radiologist, posting, { days: [posting.startOn] });
  await offerTo(facility, application);
  const note =
    'I read nights at two stroke centers, and can start as soon as you have credentialed me.';
  await applyTo(await api('radiologist2@example.com'), posting, { note });
  const page = await open(email, '/postings', desktop);
  await expect(page.getByRole('table')).not.toContainText(posting.facilityName);
  await inspect(page, 'table-postings');

  await row(page, 1).getByText('$300/hour').click();
  await expect(totals(page)).toHaveText('2 applicants1 waiting for you');
  await inspect(page, 'table-applicants');
  await button(page, /^Radiologist/).press('Enter');
  await row(page, 1).getByRole('button', { name: 'Message' }).click();
  await expect(page).toHaveURL(`/messages/${application.conversationId}`);

  await page.getByRole('navigation').getByRole('link', { name: 'Agreements' }).press('Enter');
  await expect(totals(page)).toContainText(/agreements?\d+ to sign/);
  await inspect(page, 'table-agreements');
  await button(page, 'Read and sign: Hired nights').click();
  await expect(page).toHaveURL(`/agreements/${agreement.id}`);
  await page.reload();
  await expect(page.getByRole('navigation').locator('[aria-current=page]')).toHaveText(
    /Agreements/,
  );
});

test('a narrower window drops a column, and then has cards', async ({ open }) => {
  const page = await open(email, '/postings', { viewport: { width: 1024, height: 768 } });
  await expect(page.getByRole('columnheader')).toHaveText([
    /Job/,
    /Rate/,
    /Dates/,
    /Status/,
    /Applicants/,
  ]);
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page.getByTestId('job card').first()).not.toContainText('Example Valley Imaging');
  await button(page, /^Agreements/).click();
  await expect(page.getByRole('heading', { name: 'Agreements' })).toBeVisible();
});
