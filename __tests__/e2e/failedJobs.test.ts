import { runSql } from '../support/accounts';
import { button, expect, inspect, shown, test } from '../support/browser';
import { addFailedJobs } from '../support/failedJobs';

test('the operator finds failed jobs under Cases, and retries or dismisses them', async ({
  demo,
  api,
  open,
}) => {
  await runSql(demo.databaseUrl, addFailedJobs);
  const page = await open('operator@example.com', '/cases');
  await expect(shown(page, '3 waiting')).toBeVisible();
  await shown(page, 'Failed tasks').click();
  const cards = page.getByTestId('failed-job');
  await expect(cards).toHaveCount(3);
  await expect(cards.first()).toContainText(/PDF was not made.*INV-000001.*is full/);
  await inspect(page, 'failed-jobs');

  await button(page, 'Retry: A notice was not mailed, radiologist@example.com').click();
  await expect(cards).toHaveCount(2);
  const sent = await (await api('radiologist@example.com')).all('/demo/outbox');
  expect(sent.filter(({ title }) => title === 'A late notice')).toHaveLength(1);

  await button(page, 'Retry all').click();
  await expect(shown(page, 'Retrying 2 tasks')).toBeVisible();
  await expect(shown(page, 'No failed tasks')).toBeVisible();

  await runSql(demo.databaseUrl, addFailedJobs);
  await page.reload();
  await button(page, /^Dismiss: A notice/).click();
  await button(page, 'Dismiss task').click();
  await expect(cards).toHaveCount(2);
  await button(page, /^Open invoice/).click();
  await expect(page).toHaveURL(/\/billing\/.+/);
});
