import { button, expect, inspect, openTab, shown, test } from '../support/browser';
import { applyTo, offerTo, postJob } from '../support/hiring';
import { networkSwitch } from '../support/offline';
import { say } from '../support/socket';

const radiologist = 'radiologist@example.com';

test('offline, a listed job or thread shows what its row did, opened before or not', async ({
  api,
  open,
}) => {
  const [facility, reader] = [await api('facility@example.com'), await api(radiologist)];
  const threadAbout = async (title: string) =>
    (await applyTo(reader, await postJob(facility, { title }))).conversationId;
  const [opened, unopened] = [await threadAbout('Read before'), await threadAbout('Never read')];
  await postJob(facility, { title: 'Only listed', descriptionText: 'Two scanners.' });
  const page = await open(radiologist, '/api/v1/health');
  const network = await networkSwitch(page);
  const kept = () => page.evaluate(() => Object.values(localStorage).join());
  await page.goto(`/messages/${opened}`);
  await expect.poll(kept).toContain('"threads":[[');
  await page.goto('/api/v1/health');
  await say(facility, opened, 'One', 'Two', 'Can you start Monday?');
  await say(facility, unopened, 'Parking is free.');
  await page.goto('/jobs');
  await expect.poll(kept).toMatch(/Only listed/);
  await expect.poll(kept).toMatch(/Parking is free/);
  await network.cut();
  await page.goto('/messages');

  const thread = page.getByRole('log').filter({ visible: true });
  await button(page, /Read before/).click();
  await expect(thread).toContainText('Can you start Monday?');
  await expect(thread).toContainText('2 more here, not on this device yet');
  await inspect(page, 'thread-gap');
  await button(page, 'Back').click();
  await button(page, /Never read/).click();
  await expect(thread).toContainText('Parking is free.');
  await expect(thread).toContainText('Earlier messages show when you reconnect.');
  await button(page, /^Never read/).click();
  await expect(shown(page, 'This opens by itself when you reconnect.')).toBeVisible();

  await page.goto('/jobs');
  await button(page, /Only listed/).click();
  await expect(shown(page, 'The rest of this job shows when you reconnect.')).toBeVisible();
  await expect(page.getByTestId('rate').filter({ visible: true })).toHaveText('$300/hour');
  await expect(button(page, 'Apply')).toBeDisabled();
  await inspect(page, 'job-listed');
  network.mend();
  await expect(shown(page, 'Two scanners.')).toBeVisible();
  await expect(button(page, 'Apply')).toBeEnabled();
});

test('offline, an application that was never opened shows its card', async ({ api, open }) => {
  const facility = await api('facility@example.com');
  const posting = await postJob(facility, { title: 'Only listed' });
  await offerTo(facility, await applyTo(await api(radiologist), posting), { rateCents: 32_500 });
  const page = await open(radiologist, '/api/v1/health');
  const network = await networkSwitch(page);
  await page.goto('/applications');
  await expect(button(page, /Only listed/)).toBeVisible();
  await network.cut();

  await button(page, /Only listed/).click();
  await expect(shown(page, 'The rest of this application shows when you reconnect.')).toBeVisible();
  await expect(page.getByTestId('rate').filter({ visible: true })).toHaveText('$325/hour');
  await inspect(page, 'application-listed');
  network.mend();
  await expect(button(page, 'Accept offer')).toBeEnabled();
});

test('a 502 or a hanging connection is Offline, and one failing route is not', async ({ open }) => {
  const page = await open(radiologist, '/api/v1/health');
  const network = await networkSwitch(page);
  await page.route('**/api/v1/saved-jobs*', (route) => route.fulfill({ status: 502 }));
  const asked = page.waitForResponse('**/api/v1/health');
  await page.goto('/saved');
  await asked;
  await expect(shown(page, 'This did not load')).toBeVisible();
  await expect(shown(page, 'Offline')).toHaveCount(0);

  await page.goto('/jobs');
  for (const how of [(route) => route.fulfill({ status: 502, body: 'Bad Gateway' }), () => {}]) {
    await expect(page.getByTestId('job card').first()).toBeVisible();
    await network.cut(how);
    await openTab(page, 'Applications');
    await expect(shown(page, 'Offline')).toBeVisible({ timeout: 20_000 });
    network.mend();
    await expect(shown(page, 'Offline')).toHaveCount(0, { timeout: 20_000 });
    await openTab(page, 'Jobs');
  }
});

test('after a gap the feed keeps its rows and says what changed, and after a long absence starts afresh', async ({
  api,
  open,
}) => {
  const facility = await api('facility@example.com');
  const post = (title: string) => postJob(facility, { state: 'VT', title });
  const [, closing] = [await post('Stays'), await post('Goes')];
  const page = await open(radiologist, '/api/v1/health');
  const network = await networkSwitch(page);
  const cards = page.getByTestId('job card');
  await page.goto('/jobs?state=VT');
  await expect(cards).toHaveCount(2);

  await network.cut();
  await expect(shown(page, 'Offline')).toBeVisible();
  await facility.post(`/postings/${closing.id}/close`);
  await post('Comes');
  network.mend();
  await expect(cards).toHaveText([/(Not listed|Closed).*Goes/, /Stays/]);
  await expect(button(page, '1 new job')).toBeVisible();

  const turn = (state: string) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  await turn('hidden');
  await page.clock.setSystemTime(Date.now() + 600_000);
  await turn('visible');
  await expect(cards).toHaveText([/Comes/, /Stays/]);
  await expect(button(page, '1 new job')).toHaveCount(0);
});
