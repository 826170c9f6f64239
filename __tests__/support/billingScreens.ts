import type { Page } from '@playwright/test';
import { button, expect, field } from './browser';

export function expectToast(page: Page, text: string | RegExp) {
  return expect(page.getByRole('status').getByText(text)).toBeVisible();
}

export async function skipToNextMonth(page: Page) {
  await button(page, 'Skip to next month').click();
  await button(page, 'Skip ahead').click();
  await expectToast(page, /^It is now/);
}

/** Found by its text, since a list's cards are not in the page in the order in which they show. */
export function card(page: Page, testId: string, hasText: string | RegExp) {
  return page.getByTestId(testId).filter({ visible: true, hasText });
}

export function sumRow(page: Page, label: string) {
  return page.getByTestId(`sum: ${label}`).filter({ visible: true });
}

/** On an invoice's screen, as the operator. */
export async function recordPayment(page: Page, amount: string) {
  await button(page, 'Record a payment').click();
  await field(page, 'Amount received').fill(amount);
  await field(page, 'Reference').fill('WIRE 5521');
  await button(page, 'Record payment').click();
}
