import type { Page } from '@playwright/test';
import {
  button,
  cardOrRow,
  desktop,
  expect,
  field,
  inspect,
  openTab,
  shown,
  test,
} from '../support/browser';
import { applyTo, dayFromNow, postJob, skipDays } from '../support/hiring';
import { radio } from '../support/postingForm';
import { say } from '../support/socket';

const email = 'facility@example.com';

async function expectAt(page: Page, address: string, heading: string | RegExp, tab: string) {
  await expect(page).toHaveURL(address);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(heading);
  await expect(page.getByRole('navigation').locator('[aria-current=page]')).toContainText(tab);
}

test("the browser's Back and Forward retrace every step, through pages and tabs", async ({
  open,
  api,
}) => {
  const { id } = await postJob(await api(email), { title: 'Zebra cover' });
  const page = await open(email, '/postings', desktop);
  const list = ['/postings', 'My postings', 'Postings'] as const;
  const posting = [`/postings/${id}`, 'Applicants', 'Postings'] as const;
  const messages = ['/messages', 'Conversations', 'Messages'] as const;
  const steps = [
    [() => cardOrRow(page, /Zebra cover/).click(), posting],
    [() => openTab(page, 'Messages'), messages],
    [() => openTab(page, 'Postings'), list],
    [() => openTab(page, 'Messages'), messages],
    [() => openTab(page, 'Postings'), list],
    [() => cardOrRow(page, /Zebra cover/).click(), posting],
    [
      () => button(page, 'Read the whole posting').click(),
      [`/postings/${id}/details`, 'Posting', 'Postings'],
    ],
    [() => openTab(page, 'Postings'), list],
  ] as const;
  const places = [list, ...steps.map(([, place]) => place)];
  for (const [step, [address, heading, tab]] of steps) {
    await step();
    await expectAt(page, address, heading, tab);
  }
  for (const [address, heading, tab] of places.slice(0, -1).reverse()) {
    await page.goBack();
    await expectAt(page, address, heading, tab);
  }
  for (const [address, heading, tab] of places.slice(1)) {
    await page.goForward();
    await expectAt(page, address, heading, tab);
  }

  // From a link, and with the app's own Back after the browser's.
  await page.goto(posting[0]);
  await expectAt(page, ...posting);
  await openTab(page, 'Messages');
  await expectAt(page, ...messages);
  await page.goBack();
  await expectAt(page, ...posting);
  await button(page, 'Back').click();
  await expectAt(page, ...list);

  // A draft that the sidebar left comes back, and one that was finished does not.
  await button(page, 'Post a job').click();
  await field(page, 'Rate').fill('345');
  await expect(page).toHaveURL(/draft=/);
  await openTab(page, 'Messages');
  await expectAt(page, ...messages);
  await page.goBack();
  await expect(field(page, 'Rate')).toHaveValue(/345/);
  await button(page, 'Save as draft').click();
  await expectAt(page, ...list);
  await page.goBack();
  await expect(page).not.toHaveURL(/draft=/);

  // A step that waits for an answer is still one step.
  await page.goto('/account/profile');
  await field(page, 'City').fill('Clovis');
  await openTab(page, 'Messages');
  await button(page, 'Leave').click();
  await expectAt(page, ...messages);
  await page.goBack();
  await expectAt(page, '/account/profile', 'Profile', 'Account');
});

test("a thread's keys scroll the way that they point", async ({ open, api }) => {
  const facility = await api(email);
  const { conversationId } = await applyTo(
    await api('radiologist@example.com'),
    await postJob(facility),
  );
  const texts = Array.from({ length: 12 }, (_, n) => `Note ${n}${'\nand more'.repeat(9)}`);
  await say(facility, conversationId, ...texts);
  const page = await open(email, `/messages/${conversationId}`, desktop);
  const thread = page.getByRole('log');
  const [oldest, newest] = [thread.getByText(/^Note 0/), thread.getByText(/^Note 11/)];
  await expect(newest).toBeInViewport();
  const top = async () => (await newest.boundingBox())!.y;
  for (const [up, down] of [
    ['PageUp', 'PageDown'],
    ['ArrowUp', 'ArrowDown'],
    ['Shift+Space', 'Space'],
  ]) {
    const atRest = await top();
    await thread.press(up);
    await expect.poll(top).toBeGreaterThan(atRest);
    await thread.press(down);
    await expect.poll(top).toBe(atRest);
  }
  await thread.press('Home');
  await expect(oldest).toBeInViewport();
  await thread.press('End');
  await expect(newest).toBeInViewport();
});

test('a facility sees what a new posting carries over, no sum for an unreadable rate, and its closed posting', async ({
  open,
  api,
}) => {
  const client = await api(email);
  const posting = await postJob(client, {
    workMode: 'remote',
    state: 'TX',
    malpracticeCover: 'facility',
    descriptionText: 'Stroke protocol reads, with a resident on site.',
  });
  const application = await applyTo(await api('radiologist@example.com'), posting);
  const page = await open(email, '/post');
  const carried = page.getByTestId('carried over');
  await expect(carried).toContainText('As last time: Remote in TX · Malpractice covered');
  await expect(carried).toBeInViewport();
  await field(page, 'Rate').fill('3.200');
  await expect(page.getByText('$0.00')).toHaveCount(0);
  await inspect(page, 'post-carried');
  await button(page, 'Change what was carried over').click();
  await expect(radio(page, 'On site')).toBeInViewport();
  await radio(page, 'On site').click();
  await expect(carried).toHaveText(/^On site in TX · Malpractice covered/);

  await page.goto(`/applications/${application.id}/offer`);
  await field(page, 'Rate per hour').fill('3.200');
  await expect(shown(page, 'Enter a rate to see the fee.')).toBeVisible();
  await expect(page.getByText('$0.00')).toHaveCount(0);

  await client.post(`/postings/${posting.id}/close`);
  await page.goto(`/postings/${posting.id}`);
  await button(page, 'Read the whole posting').click();
  await expect(shown(page, 'Stroke protocol reads, with a resident on site.')).toBeVisible();
  await expect(shown(page, 'Closed')).toBeVisible();
  await expect(page.getByTestId('sum: You pay per hour')).toContainText('$345.00');
  await inspect(page, 'posting-read');
});

test('a phone names the filters in force, and dates that have passed drop out', async ({
  open,
  api,
}) => {
  const client = await api(email);
  const [from, until] = [await dayFromNow(client, 1), await dayFromNow(client, 2)];
  const page = await open(
    'radiologist@example.com',
    `/jobs?type=locum&from=${from}&until=${until}`,
  );
  const inForce = page.getByTestId('filters in force');
  await expect(inForce).toContainText(/Filtered by Locum · \w{3} \d+ – /);
  await expect(inForce).toBeInViewport({ ratio: 1 });
  await inspect(page, 'feed-in-force');

  await skipDays(client, 3);
  for (const address of ['/jobs', `/jobs?type=locum&until=${until}`]) {
    await page.goto(address);
    await expect(inForce).toHaveText('Filtered by LocumClear all');
    await expect(page).toHaveURL('/jobs?type=locum');
  }
  await button(page, 'Clear all').click();
  await expect(inForce).toHaveCount(0);
  await expect(page).toHaveURL('/jobs');
});
