import { ageSignIns, runSql } from '../support/accounts';
import { button, expect, field, inspect, openTab, shown, test } from '../support/browser';
import { Client } from '../support/client';

test('sign-in copes with a lost server, a slow one, a wrong code and an ended session', async ({
  open,
}) => {
  const page = await open(null, '/account');
  await field(page, 'E-mail').fill(' Facility@Example.com ');
  await inspect(page, 'welcome');

  await page.route('**/api/v1/**', (route) => route.abort());
  await button(page, 'Send code').click();
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(button(page, 'Send code')).toBeDisabled();
  await page.unrouteAll();
  await expect(button(page, 'Send code')).toBeEnabled();

  // The first call is held until the button has been seen at work, and then ends as a gateway would end it.
  const keys: string[] = [];
  await page.route('**/auth/code', async (route) => {
    if (keys.push(route.request().headers()['idempotency-key']!) > 1) return route.continue();
    await expect(button(page, 'Send code')).toHaveAttribute('aria-busy', 'true');
    await route.fulfill({ status: 504 });
  });
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('123456');
  expect(keys).toEqual([keys[0], keys[0]]);
  await expect(shown(page, 'Code not accepted')).toBeVisible();
  await inspect(page, 'code');
  await field(page, 'Code').fill('000000');
  await expect(shown(page, 'facility@example.com')).toBeVisible();

  const otherDevice = await open('facility@example.com', '/account');
  await button(otherDevice, 'Other devices').click();
  await button(otherDevice, 'Sign them out').click();
  await expect(shown(page, 'Your sign-in has ended. Sign in again to go on.')).toBeVisible();
});

test('replies under way when a sign-in ends neither stall nor end the next one', async ({
  open,
  demo,
}) => {
  const page = await open('facility@example.com', '/api/v1/health');
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/about', (route) => released.then(() => route.continue()), { times: 1 });
  await page.route('**/team', (route) => released.then(() => route.fulfill({ status: 401 })), {
    times: 1,
  });
  await page.goto('/account');
  await Promise.all([page.waitForRequest('**/team'), button(page, /^Team/).click()]);

  const [cookie] = await page.context().cookies();
  await new Client(demo.url, cookie.value).post('/auth/sign-out');
  await button(page, /Dana Testwell/).click();
  await expect(page.getByRole('navigation')).toBeVisible();

  await Promise.all([page.waitForResponse('**/team'), release()]);
  await openTab(page, 'Account');
  await expect(shown(page, 'radiologist@example.com')).toBeVisible();
});

test('a write that is retried after the account has changed does not reach the new one', async ({
  open,
  api,
}) => {
  const other = await api('radiologist2@example.com');
  const before = await other.get('/me/notifications');
  const page = await open('radiologist@example.com', '/account');
  await button(page, /^Notifications/).click();
  let calls = 0;
  await page.route('**/me/notifications', async (route) => {
    if (route.request().method() === 'GET' || calls++ > 0) return route.continue();
    const [cookie] = await page.context().cookies();
    await page.context().addCookies([{ ...cookie, value: other.token! }]);
    await route.fulfill({ status: 504 });
  });
  const retry = page.waitForResponse(
    (reply) => reply.request().method() === 'PATCH' && reply.status() !== 504,
  );
  await page.getByRole('switch').first().click();
  expect((await retry).status()).toBe(403);
  expect(await other.get('/me/notifications')).toEqual(before);
});

test('a call that times out is made once more, and then says to try again', async ({ open }) => {
  const page = await open(null);
  // Shortens the app's own time-out, which the browser keeps in real time.
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (this.timeout > 0 && String(body).includes('email')) this.timeout = 500;
      send.call(this, body);
    };
  });
  let calls = 0;
  await page.route('**/auth/code', () => void calls++);
  await field(page, 'E-mail').fill('facility@example.com');
  await button(page, 'Send code').click();
  await expect(shown(page, 'The server is slow to answer. Try again.')).toBeVisible();
  expect(calls).toBe(2);
});

test('a passkey is added after a fresh sign-in, signs in, and is removed', async ({
  open,
  demo,
}) => {
  const page = await open('radiologist@example.com', '/account');
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const signOutAndUsePasskey = async () => {
    await button(page, 'Back').click();
    await button(page, 'Sign out').click();
    await button(page, 'Use a passkey').click();
  };

  await runSql(demo.databaseUrl, ageSignIns);
  await button(page, 'Passkeys').click();
  await button(page, 'Add a passkey').click();
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('000000');
  await expect(shown(page, 'Added today · not used yet')).toBeVisible();
  await inspect(page, 'passkeys');

  await signOutAndUsePasskey();
  await openTab(page, 'Account');
  await button(page, 'Passkeys').click();
  await expect(shown(page, 'Added today · used today')).toBeVisible();
  await button(page, /^Remove: Browser/).click();
  await button(page, 'Remove').click();
  await expect(shown(page, 'No passkeys yet')).toBeVisible();
  await signOutAndUsePasskey();
  await expect(shown(page, 'Passkey not accepted. Use a code from your e-mail.')).toBeVisible();
});

test('a screen that crashes gives way to a way back', async ({ open }) => {
  const page = await open('facility@example.com', '/account');
  await page.route('**/api/v1/team', (route) => route.fulfill({ json: {} }));
  await button(page, /^Team/).click();
  await expect(shown(page, 'Something went wrong')).toBeVisible();
  await inspect(page, 'crash');
  await button(page, 'Start again').click();
  await expect(button(page, 'Post a job')).toBeVisible();
});
