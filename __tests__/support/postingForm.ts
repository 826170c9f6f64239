import { expect, type Page } from '@playwright/test';
import { plusDays } from '@/helpers/calendar/days';
import { button, field, pickDays } from './browser';
import type { Client } from './client';

export function radio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

export async function tick(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
}

export async function chooseDates(page: Page, days: string[], weekdays: string[] = []) {
  await button(page, /^(Dates|Start date):/).click();
  await pickDays(page, ...days);
  await tick(page, ...weekdays);
  await button(page, 'Done').click();
}

export async function fillLocum(page: Page, rate: string, monday: string) {
  await field(page, 'Rate').click();
  await page.keyboard.type(rate);
  await chooseDates(page, [monday, plusDays(monday, 4)]);
  await tick(page, 'Neuro', 'MRI');
}

export function unfoldDetails(page: Page) {
  return button(page, 'Description, file or link, and more details').click();
}

export async function expectToast(page: Page, message: string) {
  await expect(page.getByRole('status').getByText(message, { exact: true })).toBeVisible();
}

export async function newestPosting(facility: Client) {
  const { items } = await facility.get('/postings?limit=1');
  return facility.get(`/postings/${items[0].id}`);
}

/** Presses Publish, and gives the posting as the server has it. */
export async function publish(page: Page, facility: Client) {
  const saved = page.waitForResponse(
    (reply) =>
      reply.request().method() === 'POST' && /\/postings(\/.+\/duplicate)?$/.test(reply.url()),
  );
  await button(page, 'Publish').click();
  expect((await saved).status()).toBe(200);
  await expect(page).toHaveURL(/\/postings$/);
  return newestPosting(facility);
}
