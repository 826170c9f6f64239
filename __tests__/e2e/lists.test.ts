import type { Page } from '@playwright/test';
import { button, desktop, expect, openTab, test } from '../support/browser';
import { postJob } from '../support/hiring';

const job = (page: Page, number: number) =>
  page.getByTestId('job card').filter({ hasText: `Night ${number}.` });

test('a long list pages, keeps its place and follows the keyboard', async ({ api, open }) => {
  const facility = await api('facility@example.com');
  for (let number = 60; number > 0; number--)
    await postJob(facility, { state: 'VT', title: `Night ${number}.` });
  const page = await open('radiologist@example.com', '/jobs?state=VT');

  // Each card is followed by its Save button.
  await job(page, 1).focus();
  for (let number = 2; number <= 12; number++) {
    await job(page, number).waitFor();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(job(page, number)).toBeFocused();
  }

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(job(page, 60)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await expect(job(page, 12)).toBeFocused();
  await expect(job(page, 30)).toHaveCount(0);

  // Left before the scrolling has come to rest.
  await job(page, 59).evaluate((card: HTMLElement) => {
    card.scrollIntoView({ block: 'center' });
    requestAnimationFrame(() => card.click());
  });
  await expect(button(page, 'Apply')).toBeVisible();
  await page.waitForTimeout(300);
  await page.goBack();
  await expect(job(page, 60)).toBeInViewport();

  await openTab(page, 'Account');
  await page.setViewportSize({ width: 400, height: 844 });
  await openTab(page, 'Jobs');
  await expect(job(page, 60)).toBeInViewport();
});

test('an open sheet and its reason stay with their row as the list changes', async ({
  api,
  open,
}) => {
  const facility = await api('facility@example.com');
  await postJob(facility, { title: 'First in line' });
  const page = await open('operator@example.com', '/cases/moderation');
  await button(page, 'Take down: First in line').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill('Not a real job.');

  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await postJob(facility, { title: 'Came later' });
  await page.context().setOffline(false);
  await expect(page.getByText('Came later')).toBeVisible();
  await expect(sheet).toContainText('Take down First in line?');
  await expect(sheet.getByRole('textbox')).toHaveValue('Not a real job.');
});

test('a link to a page marks its tab in the sidebar', async ({ open }) => {
  const page = await open('radiologist@example.com', '/payouts', desktop);
  await expect(page.getByRole('navigation').locator('[aria-current=page]')).toHaveText(/Work/);
});
