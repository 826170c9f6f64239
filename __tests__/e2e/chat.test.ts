import type { Page } from '@playwright/test';
import { button, desktop, expect, field, inspect, openTab, shown, test } from '../support/browser';
import { Client } from '../support/client';
import { applyTo, offerTo, postJob } from '../support/hiring';
import { networkSwitch } from '../support/offline';
import { say } from '../support/socket';

async function scene(api) {
  const [facility, radiologist] = [
    await api('facility@example.com'),
    await api('radiologist@example.com'),
  ];
  const posting = await postJob(facility, { title: 'Autumn cover' });
  const application = await applyTo(radiologist, posting);
  const id = application.conversationId;
  const stored = async () =>
    (await facility.all(`/conversations/${id}/messages`)).map(({ body }) => body).reverse();
  return { facility, radiologist, posting, application, id, stored };
}

async function write(page: Page, text: string) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
  await expect(field(page, 'Message')).toHaveValue('');
}

const row = (page: Page) => page.getByTestId('conversation').filter({ hasText: 'Autumn cover' });
const inThread = (page: Page, text: string) =>
  page.getByRole('log').getByText(text, { exact: true });
const storedKeys = (page: Page) => page.evaluate(() => Object.keys(localStorage));

test('two sides talk live, with files, steps, unread counts and older pages', async ({
  api,
  open,
}) => {
  const { facility, radiologist, application, id } = await scene(api);
  const desk = await open('facility@example.com', `/messages/${id}`, desktop);
  const phone = await open('radiologist@example.com', '/messages');
  await expect(row(phone)).toContainText('Application sent');

  await field(desk, 'Message').fill(
    'Could you start on the Monday? <b>Nights</b> are 8 PM to 6 AM.',
  );
  await field(desk, 'Message').press('Enter');
  const chooser = desk.waitForEvent('filechooser');
  await button(desk, 'Attach a file').click();
  await (
    await chooser
  ).setFiles({ name: 'Night rota.pdf', mimeType: '', buffer: Buffer.from('%PDF-1.4\n%%EOF\n') });
  await expect(button(desk, 'Remove Night rota.pdf')).toBeVisible();
  await write(desk, 'The rota is attached.');
  await expect(row(phone).getByLabel('2 unread messages')).toBeVisible();
  await inspect(phone, 'conversations');

  await row(phone).click();
  await expect(
    inThread(phone, 'Could you start on the Monday? <b>Nights</b> are 8 PM to 6 AM.'),
  ).toBeVisible();
  await expect(button(phone, /Night rota\.pdf/)).toBeVisible();
  await expect
    .poll(async () => (await radiologist.get(`/conversations/${id}`)).unreadCount)
    .toBe(0);

  await field(phone, 'Message').fill('a'.repeat(4001));
  await expect(shown(phone, 'Use at most 4,000 characters.')).toBeVisible();
  await expect(button(phone, 'Send')).toBeDisabled();
  await write(phone, 'Monday works. I read about 60 studies a night.');
  await expect(inThread(desk, 'Monday works. I read about 60 studies a night.')).toBeVisible();

  await offerTo(facility, application);
  await expect(button(phone, /^Offer sent/)).toBeVisible();
  await field(phone, 'Message').fill(
    'Thank you. I will read the terms tonight and let you know in the morning.',
  );
  await inspect(phone, 'conversation');

  await say(facility, id, ...Array.from({ length: 70 }, (_, n) => `Line ${n}`));
  await expect(inThread(phone, 'Line 69')).toBeInViewport();
  await phone.reload();
  await expect(field(phone, 'Message')).toHaveValue(/^Thank you/);
  await expect(async () => {
    await phone.getByRole('log').hover();
    await phone.mouse.wheel(0, -3000);
    await expect(button(phone, /^Application sent/)).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('what arrives while the reader is scrolled up stays unread, with a cue', async ({
  api,
  open,
}) => {
  const { facility, radiologist, id } = await scene(api);
  const unread = async () => (await radiologist.get(`/conversations/${id}`)).unreadCount;
  await say(facility, id, ...Array.from({ length: 40 }, (_, n) => `Line ${n}`));
  const page = await open('radiologist@example.com', `/messages/${id}`);
  await expect.poll(unread).toBe(0);
  await expect(async () => {
    await page.getByRole('log').hover();
    await page.mouse.wheel(0, -300);
    await expect(inThread(page, 'Line 10')).toBeInViewport({ timeout: 300 });
  }).toPass();

  await say(facility, id, 'Still there?', 'We need an answer today.');
  await expect(button(page, '2 new messages')).toBeVisible();
  await inspect(page, 'conversation-cue');
  await expect(inThread(page, 'Line 10')).toBeInViewport();
  expect(await unread()).toBe(2);
  await button(page, '2 new messages').click();
  await expect(inThread(page, 'We need an answer today.')).toBeInViewport();
  await expect(button(page, '2 new messages')).toHaveCount(0);
  await expect.poll(unread).toBe(0);
});

test('a new applicant appears without a refresh, and leads to their thread', async ({
  api,
  open,
}) => {
  const { posting } = await scene(api);
  const page = await open('facility@example.com', '/api/v1/health');
  // The server's answers count for more than what the device says of its network.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto(`/postings/${posting.id}`);
  await expect(shown(page, /Dana Testwell/)).toBeVisible();
  await expect(shown(page, 'Offline')).toHaveCount(0);
  const newcomer = await api('radiologist2@example.com');
  const { radiologist } = await applyTo(newcomer, posting);
  await expect(shown(page, radiologist.fullName)).toBeVisible();

  const links = page.getByRole('group', { name: radiologist.fullName });
  await links.getByRole('button', { name: 'Message' }).click();
  await field(page, 'Message').fill('Thank you for applying.');
  await button(page, /^Application sent/).click();
  await button(page, 'Conversation').click();
  await expect(field(page, 'Message')).toHaveValue('Thank you for applying.');
  await button(page, 'Send').click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(inThread(page, 'Thank you for applying.').filter({ visible: true })).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('');
});

test('offline, saved screens open after a restart, and held messages go on return', async ({
  api,
  open,
}) => {
  const { facility, id, stored } = await scene(api);
  await say(facility, id, 'Are you free?');
  const page = await open('radiologist@example.com', '/api/v1/health');
  const network = await networkSwitch(page);
  await page.goto('/jobs');
  await button(page, /Autumn cover/).click();
  await expect(button(page, 'See your application')).toBeVisible();
  await button(page, 'Back').click();
  // The list is kept before its tab has ever been opened.
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain('GET /conversations {');
  await openTab(page, 'Messages');
  await row(page).click();
  await expect(inThread(page, 'Are you free?')).toBeVisible();

  await network.cut();
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(button(page, 'Attach a file')).toBeDisabled();
  for (const text of ['One', 'Two', 'Three']) await write(page, text);
  await expect(shown(page, 'Waiting to send')).toHaveCount(3);
  await inspect(page, 'conversation-offline');
  const missed = Array.from({ length: 60 }, (_, n) => `Missed ${n}`);
  await say(facility, id, ...missed);

  await page.goto('/jobs');
  await expect(shown(page, 'Offline')).toBeVisible();
  await button(page, /Autumn cover/).click();
  await expect(button(page, 'See your application')).toBeVisible();
  await page.goto('/messages');
  await expect(row(page)).toContainText('3 messages waiting to send');
  await row(page).click();
  await expect(inThread(page, 'Are you free?')).toBeVisible();
  await expect(shown(page, 'Waiting to send')).toHaveCount(3);

  network.mend();
  await expect(shown(page, 'Waiting to send')).toHaveCount(0);
  const all = ['Are you free?', ...missed, 'One', 'Two', 'Three'];
  expect(await stored()).toEqual(all);
  await expect
    .poll(async () => (await page.getByTestId('message').allTextContents()).reverse())
    .toEqual(all);
});

test('an expired sign-in keeps held messages, a refusal keeps its reason, and signing out clears all', async ({
  api,
  open,
  demo,
}) => {
  const { facility, id, stored } = await scene(api);
  const page = await open('radiologist@example.com', '/api/v1/health');
  const network = await networkSwitch(page);
  const browserSession = async () =>
    new Client(demo.url, (await page.context().cookies())[0].value);
  await page.goto(`/messages/${id}`);
  await expect(button(page, /^Application sent/)).toBeVisible();

  await network.cut();
  await write(page, 'Written before the sign-in ended');
  await (await browserSession()).post('/auth/sign-out');
  network.mend();
  await button(page, /Dana Testwell/).click();
  await expect.poll(stored).toEqual(['Written before the sign-in ended']);

  await network.cut();
  await write(page, 'Written too late');
  await facility.delete('/me');
  network.mend();
  await expect(shown(page, /^Not sent\. The other side has deleted their account/)).toBeVisible();
  await inspect(page, 'conversation-refused');

  const session = await browserSession();
  await page.goto('/account');
  await expect(button(page, 'Sign out')).toBeVisible();
  await network.cut();
  await button(page, 'Sign out').click();
  await expect(shown(page, '1 message not sent yet')).toBeVisible();
  await button(page, 'Delete and sign out').click();
  await expect.poll(() => storedKeys(page)).toEqual(['device/sign-out-owed']);

  await page.reload();
  await expect(shown(page, 'Offline')).toBeVisible();
  network.mend();
  await expect.poll(async () => (await session.call('GET', '/me')).status).toBe(401);
  await expect.poll(() => storedKeys(page)).toEqual([]);
});

test("a cookie that has changed hands shows nothing of the former user's, and sends nothing of theirs", async ({
  api,
  open,
}) => {
  const { id, stored } = await scene(api);
  const page = await open('radiologist@example.com', '/api/v1/health');
  const network = await networkSwitch(page);
  await page.goto(`/messages/${id}`);
  await expect(button(page, /^Application sent/)).toBeVisible();
  await network.cut();
  await write(page, 'Written by the radiologist');

  const [cookie] = await page.context().cookies();
  await page
    .context()
    .addCookies([{ ...cookie, value: (await api('facility@example.com')).token! }]);
  network.mend();
  await expect(page.getByRole('heading', { name: /Dana Testwell/ })).toBeVisible();
  await write(page, 'Written by the facility');
  await expect.poll(stored).toEqual(['Written by the facility']);
  await expect(page.getByText('Written by the radiologist')).toHaveCount(0);
});
