import type { Page } from '@playwright/test';
import { plusDays } from '@/helpers/calendar/days';
import {
  button,
  desktop,
  expect,
  field,
  inspect,
  openTab,
  pickDays,
  shown,
  test,
} from '../support/browser';
import { jobsByType, offerTo, postJob } from '../support/hiring';

const radiologist = 'radiologist@example.com';
const cards = (page: Page) => page.getByTestId('job card').filter({ visible: true });
const tick = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

test('filters narrow the feed, live in the address and are remembered', async ({ api, open }) => {
  const facility = await api('facility@example.com');
  const shift = { state: 'VT', rateUnit: 'shift', rateCents: 320_000 };
  const day = await postJob(facility, { ...shift, title: 'Eight-hour days', shiftHours: 8 });
  await postJob(facility, { ...shift, title: 'Ten-hour days', shiftHours: 10, workMode: 'remote' });
  await postJob(facility, { ...jobsByType.perRead, state: 'ME', subspecialties: ['breast'] });
  const page = await open(radiologist, '/jobs');
  await expect(cards(page).first()).toContainText('$320/hour over 10 hours');
  await inspect(page, 'feed');

  await button(page, 'State').click();
  await tick(page, 'Maine').click();
  await expect(shown(page, 'None of these jobs is in your subspecialties.')).toBeVisible();
  await tick(page, 'Vermont').click();
  await inspect(page, 'feed-states');
  await button(page, 'Show jobs').click();
  await expect(cards(page)).toHaveCount(3);

  await button(page, 'Minimum rate').click();
  await field(page, 'At least, per hour').fill('lots');
  await button(page, 'Show jobs').click();
  await expect(field(page, 'At least, per hour')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'At least, per hour').fill('$350');
  await inspect(page, 'feed-rate');
  await button(page, 'Show jobs').click();
  await expect(cards(page)).toHaveText([/Eight-hour days/]);
  await expect(page).toHaveURL('/jobs?state=ME%2CVT&minRateCents=35000&rateUnit=hour');

  await openTab(page, 'Applications');
  await openTab(page, 'Jobs');
  await expect(page).toHaveURL(/minRateCents=35000/);
  await page.goto('/jobs');
  await expect(cards(page)).toHaveText([/Eight-hour days/]);
  await expect(button(page, 'Minimum rate: $350/hour or more')).toBeVisible();

  await button(page, 'Dates').click();
  await pickDays(page, plusDays(day.startOn, -3), plusDays(day.startOn, -1));
  await inspect(page, 'feed-dates');
  await button(page, 'Show jobs').click();
  await expect(shown(page, 'No jobs match these filters.')).toBeVisible();
  await inspect(page, 'feed-none');
  await button(page, 'Clear filters').click();
  await expect(page).toHaveURL('/jobs');
  await page.reload();
  await expect(button(page, 'State')).toBeVisible();

  await page.goto('/jobs?state=vt&remote=true&type=nonsense&minRateCents=5');
  await expect(cards(page)).toHaveText([/Ten-hour days/]);
  await tick(page, 'Remote').click();
  await expect(cards(page)).toHaveCount(2);

  await tick(page, 'Save Eight-hour days').click();
  await expect(shown(page, 'Job saved')).toBeVisible();
  await facility.post(`/postings/${day.id}/close`);
  await button(page, 'Saved jobs').click();
  await expect(cards(page)).toHaveText([/Closed.*Eight-hour days/]);
  await inspect(page, 'saved-jobs');
  await tick(page, 'Save Eight-hour days').click();
  await expect(shown(page, 'No saved jobs')).toBeVisible();
});

test('the web app opens with its last feed while the server is gone', async ({ open, demo }) => {
  const page = await open('radiologist@example.com', '/jobs', { serviceWorkers: 'allow' });
  const rates = page.getByTestId('job card').getByTestId('rate');
  const firstRate = await rates.first().innerText();
  const kept = await page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    const [release] = await caches.keys();
    return (await (await caches.open(release)).keys()).map(({ url }) => new URL(url).pathname);
  });
  expect(kept.filter((path) => !/^\/(_expo|assets)\//.test(path))).toEqual(['/index.html']);

  await demo.stop();
  await page.goto('/jobs');
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(rates.first()).toHaveText(firstRate);
  await openTab(page, 'Account');
  await expect(shown(page, 'radiologist@example.com')).toBeVisible();
});

test('the feed says when only other subspecialties are open', async ({ api, open }) => {
  const reader = await api(radiologist);
  const { radiologist: profile } = await reader.get('/me');
  await reader.put('/me/radiologist', { ...profile, subspecialties: ['interventional'] });
  const page = await open(radiologist, '/jobs');
  await expect(shown(page, 'No open roles match your subspecialties yet.')).toBeVisible();
  await expect(cards(page).first()).toBeVisible();
});

test('terms that change while applying are shown, and the note is kept', async ({ api, open }) => {
  const facility = await api('facility@example.com');
  const job = await postJob(facility, { state: 'WA', expectedQuantity: 40 });
  const page = await open(radiologist, `/jobs/${job.id}`);
  const sheet = page.getByRole('dialog');
  const note = field(page, 'Note (optional)');
  await expect(shown(page, '$12,000 for 40 hours. You keep all of it.')).toBeVisible();
  await expect(shown(page, /no verified Washington licence/)).toBeVisible();
  await inspect(page, 'job');

  await button(page, 'Apply').click();
  await note.fill('x'.repeat(1003));
  await expect(sheet).toContainText('3 characters too many.');
  await expect(button(page, 'Send application')).toBeDisabled();
  await note.fill('Free all of those nights.');
  await page.reload();
  await button(page, 'Apply').click();
  await expect(note).toHaveValue('Free all of those nights.');

  // The rate changes while the application is on its way, so no refresh can show it sooner.
  await page.route(
    '**/postings/*/applications',
    (route) =>
      facility.patch(`/postings/${job.id}`, { rateCents: 28_000 }).then(() => route.continue()),
    { times: 1 },
  );
  await button(page, 'Send application').click();
  await expect(sheet).toContainText('Rate: now $280/hour, was $300/hour');
  await expect(sheet.getByTestId('rate')).toHaveText('$280/hour');
  await inspect(page, 'job-changed');
  expect(await facility.all(`/postings/${job.id}/applications`)).toEqual([]);
  await button(page, 'Continue with the new terms').click();
  await button(page, 'Send application').click();
  await expect(button(page, 'See your application')).toBeVisible();
  const applications = await facility.all(`/postings/${job.id}/applications`);
  expect(applications).toMatchObject([{ note: 'Free all of those nights.' }]);

  // A sheet that the footer opened keeps its text when the layout moves that footer.
  await offerTo(facility, applications[0]);
  await button(page, 'See your application').click();
  await button(page, 'Decline').click();
  await field(page, 'Reason (optional)').fill('Away that week');
  await page.setViewportSize(desktop.viewport);
  await expect(page.getByRole('navigation').getByText('Dana Testwell, MD')).toBeVisible();
  await expect(field(page, 'Reason (optional)')).toHaveValue('Away that week');

  const closing = await postJob(facility);
  await page.goto(`/jobs/${closing.id}`);
  await button(page, 'Apply').click();
  await note.fill('Still typing');
  await facility.post(`/postings/${closing.id}/close`);
  await expect(sheet).toContainText('This job has closed.');
  await expect(note).toHaveValue('Still typing');
  await expect(button(page, 'Send application')).toHaveCount(0);
});
