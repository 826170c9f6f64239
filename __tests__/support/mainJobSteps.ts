import { button, cardOrRow, expect, field, inspect, pickDays, shown } from './browser';

export async function post(page, { type, rate, title, days }) {
  await button(page, 'Post a job').click();
  await page.getByRole('radio', { name: type }).click();
  await field(page, 'Rate').fill(rate);
  await button(page, /^(Dates|Start date):/).click();
  await pickDays(page, ...days);
  await inspect(page, `calendar-${type}`);
  await button(page, 'Done').click();
  for (const choice of ['Neuro', 'MSK', 'MRI'])
    await page.getByRole('checkbox', { name: choice, exact: true }).click();
  await field(page, 'Title').fill(title);
  await inspect(page, `post-${type}`);
  await button(page, 'Publish').click();
  await expect(page.getByRole('status').getByText('Published')).toBeVisible();
}

export async function apply(page, title, rate) {
  const card = button(page, new RegExp(title));
  await expect(card.getByTestId('rate')).toHaveText(rate);
  await inspect(page, 'feed');
  await card.click();
  await expect(shown(page, rate)).toBeVisible();
  await inspect(page, 'job');
  await button(page, 'Apply').click();
  await field(page, 'Note (optional)').fill('Free on those days.');
  await button(page, 'Send application').click();
  await expect(button(page, 'See your application')).toBeVisible();
}

export async function offer(page, title, feeLine) {
  await page.goto('/postings');
  await inspect(page, 'my-postings');
  await cardOrRow(page, new RegExp(title)).click();
  await inspect(page, 'applicants');
  await cardOrRow(page, /Dana Testwell/).click();
  await button(page, 'Make an offer').click();
  await expect(shown(page, feeLine)).toBeInViewport();
  await inspect(page, 'send-offer');
  await button(page, 'Send offer').click();
  await expect(shown(page, 'Offer sent · waiting for the radiologist')).toBeVisible();
}

export async function accept(page, title) {
  await page.goto('/applications');
  await button(page, new RegExp(title)).click();
  await inspect(page, 'offer');
  await button(page, 'Accept offer').click();
  await button(page, 'Accept').click();
  await expect(page.getByRole('status').getByText('You accepted the offer')).toBeVisible();
}
