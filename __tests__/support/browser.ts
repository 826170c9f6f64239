import { mkdirSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { format, parseISO } from 'date-fns';
import { dropDatabase } from '../../scripts/localPostgres';
import { createLog } from '../../server/platform/log';
import { axeViolations } from './axe';
import { Client } from './client';
import { copyOfDemo } from './demoTemplate';

export { expect };
export const desktop = { viewport: { width: 1280, height: 860 } };

interface Fixtures {
  /** The built demo, on this test's own PostgreSQL database. */
  demo: { url: string; databaseUrl?: string; stop(): Promise<void> };
  /** Calls the API as an account, to set a scene quickly. */
  api: (email: string) => Promise<Client>;
  /** Opens an address in a browser of its own, signed in unless `email` is null. */
  open: (email: string | null, address?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async demo({}, use) {
    const errors: string[] = [];
    const log = createLog('error', { write: (line) => void errors.push(line) });
    // Loading the server takes longer than most tests, so each worker does it once.
    const { startDemo } = await import(pathToFileURL('dist/server/startDemo.mjs').href);
    const copy = await copyOfDemo();
    const demo = await startDemo({ ...copy, host: '127.0.0.1', port: 0 }, log);
    let stopping;
    const stop = () => (stopping ??= demo.stop());
    await use({ url: demo.url, databaseUrl: copy.databaseUrl, stop });
    await stop();
    await dropDatabase(copy.databaseUrl);
    expect(errors, 'the server logged an error').toEqual([]);
  },

  api: ({ demo }, use) => use((email) => Client.signIn(demo.url, email)),

  async open({ demo, api, browser }, use) {
    const contexts: BrowserContext[] = [];
    const crashes: Error[] = [];
    await use(async (email, address = '/', options = {}) => {
      const context = await browser.newContext({ baseURL: demo.url, ...options });
      contexts.push(context);
      if (email) {
        const { token } = await api(email);
        await context.addCookies([
          { name: 'session', value: token!, domain: 'localhost', path: '/api/v1', httpOnly: true },
        ]);
      }
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error));
      await page.goto(address);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** What opens a list's item: a card on a phone, and its row's link at a desk. */
export function cardOrRow(page: Page, name: RegExp) {
  return button(page, name).or(page.getByRole('rowheader').getByRole('link', { name }));
}

export function field(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens that were left stay in the page, hidden, so text is looked for among what shows. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function openTab(page: Page, label: string) {
  return page.getByRole('navigation').getByRole('link', { name: label }).click();
}

/** Taps days on the open calendar, paging forward to each. */
export async function pickDays(page: Page, ...days: string[]) {
  const calendar = page.getByRole('dialog');
  await calendar.getByTestId('btn-next').waitFor();
  for (const day of days) {
    for (let turns = 0; (await calendar.getByTestId(day).count()) === 0; turns++) {
      if (turns > 60)
        throw new Error(`The calendar never reached ${format(parseISO(day), 'MMMM yyyy')}.`);
      await calendar.getByTestId('btn-next').click();
    }
    await calendar.getByTestId(day).click();
  }
}

/**
 * Checks the screen with axe. With SCREENSHOTS set to a folder, it also checks and saves
 * the screen at phone and desktop size, light and dark.
 */
export async function inspect(page: Page, name: string) {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  await page.mouse.move(0, 0);
  expect(await axeViolations(page), name).toEqual([]);

  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  mkdirSync(folder, { recursive: true });
  const before = page.viewportSize()!;
  for (const [size, viewport] of [
    ['phone', { width: 390, height: 844 }],
    ['desktop', desktop.viewport],
  ] as const) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(200);
      await page.screenshot({ path: `${folder}/${name}-${size}-${colorScheme}.png` });
      expect.soft(await axeViolations(page), `${name}, ${size}, ${colorScheme}`).toEqual([]);
    }
  }
  await page.setViewportSize(before);
}

/** Gives a function that tells how many times the page was touched since it last did. */
export async function countTaps(page: Page) {
  await page.evaluate(() =>
    window.addEventListener(
      'pointerdown',
      () => (sessionStorage.taps = Number(sessionStorage.taps ?? 0) + 1),
      true,
    ),
  );
  return () =>
    page.evaluate(() => {
      const taps = Number(sessionStorage.taps);
      sessionStorage.taps = 0;
      return taps;
    });
}
