import { pathToFileURL } from 'node:url';
import type { BrowserContext } from '@playwright/test';
import { dropDatabase } from '../../scripts/localPostgres';
import { createLog } from '../../server/platform/log';
import { button, expect, field, shown, test } from '../support/browser';
import { Client } from '../support/client';
import { storedReleases } from '../upgrade/storedRelease';

/** Takes fields out of stored values, which is how they look once a later release has added some. */
function without(fields: string[], text: string) {
  if (!text.startsWith('{')) return text;
  return JSON.stringify(JSON.parse(text), (key, value) =>
    fields.includes(key) ? undefined : value,
  );
}
const later = ['partnershipYears', 'weekdays', 'invitations'];

for (const release of storedReleases) {
  test(`what ${release.version} left on a device opens, also without newer fields`, async ({
    browser,
  }) => {
    const { ids, tokens } = release.scene;
    const { databaseUrl, data } = await release.restore();
    const { startDemo } = await import(pathToFileURL('dist/server/startDemo.mjs').href);
    const demo = await startDemo(
      { databaseUrl, data, host: '127.0.0.1', port: 0 },
      createLog('error'),
    );
    const contexts: BrowserContext[] = [];
    const crashes: Error[] = [];

    async function openDevice(who: string) {
      const localStorage = Object.entries(release.devices()[who]!).map(([name, text]) => ({
        name,
        value: without(later, text),
      }));
      const context = await browser.newContext({
        baseURL: demo.url,
        storageState: { cookies: [], origins: [{ origin: demo.url, localStorage }] },
      });
      contexts.push(context);
      await context.addCookies([
        {
          name: 'session',
          value: tokens[who],
          domain: 'localhost',
          path: '/api/v1',
          httpOnly: true,
        },
      ]);
      return (await context.newPage()).on('pageerror', (error) => crashes.push(error));
    }

    try {
      const valley = new Client(demo.url, tokens.valley);
      const desk = await openDevice('valley');
      const typedValues = () =>
        desk.getByRole('textbox').evaluateAll((boxes) => boxes.map((box: any) => box.value));

      await desk.goto('/postings');
      await expect
        .poll(async () => (await valley.call('GET', `/posting-drafts/${ids.deviceDraft}`)).body)
        .toMatchObject({
          form: { title: 'Typed while offline', rate: '$415', partnershipYears: '' },
        });
      await desk.goto(`/postings/${ids.unlocked}/edit`);
      await button(desk, 'Save changes').click();
      await expect
        .poll(() => valley.get(`/postings/${ids.unlocked}`))
        .toMatchObject({ pacs: 'Half-typed PACS', rateCents: 30_000 });
      await desk.goto(`/applications/${ids['locum application']}/offer`);
      await expect.poll(typedValues).toEqual(expect.arrayContaining(['$325', 'Half-typed terms']));
      await desk.goto(`/agreements/${ids.placement}/guarantee`);
      await expect.poll(typedValues).toContain('Half-typed reason');

      // Until the server answers, there is only the offline copy to show.
      const phone = await openDevice('dana');
      await phone.route('**/api/v1/**', (route) => route.abort());
      let isOnline = false;
      await phone.routeWebSocket('**/socket*', (socket) =>
        isOnline ? void socket.connectToServer() : socket.close(),
      );
      await phone.goto('/jobs');
      await expect(shown(phone, 'No applicants yet')).toBeVisible();
      await phone.goto(`/messages/${ids.conversation}`);
      for (const text of ['Could you start at 7 AM?', 'First held message', 'Refused message'])
        await expect(shown(phone, text).first()).toBeVisible();
      await expect(field(phone, 'Message')).toHaveValue('Half-typed message');

      isOnline = true;
      await phone.unrouteAll();
      await phone.reload();
      await expect
        .poll(async () =>
          (await valley.all(`/conversations/${ids.conversation}/messages`)).slice(0, 2),
        )
        .toMatchObject([
          { body: 'Second held message', attachmentRef: expect.any(String) },
          { body: 'First held message' },
        ]);
      expect(crashes).toEqual([]);
    } finally {
      await Promise.all(contexts.map((context) => context.close()));
      await demo.stop();
      await dropDatabase(databaseUrl);
    }
  });
}
