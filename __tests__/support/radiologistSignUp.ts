import type { Page } from '@playwright/test';
import { button, field } from './browser';
import { nextNpi } from './packets';

/** From the welcome screen to the checklist, as Robin Trialson with a California licence. */
export async function signUpAsRadiologist(page: Page, email: string) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await page.getByRole('textbox', { name: /code/i }).fill('000000');
  await button(page, /^Radiologist/).click();
  await field(page, 'Full name').fill('Robin Trialson, MD');
  await field(page, 'NPI').fill(nextNpi());
  await page.getByRole('checkbox', { name: 'Neuro', exact: true }).click();
  await button(page, /^Licence states/).click();
  await page.getByRole('dialog').getByText('California').click();
  await button(page, 'Done').click();
  await button(page, 'Continue').click();
  await button(page, 'Add later').click();
}
