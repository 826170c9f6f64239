import { button, expect, shown, test } from '../../support/browser';
import { postJob } from '../../support/hiring';

test('Acceptance check 11: offline, Apply is disabled and the banner shows', async ({
  api,
  open,
}) => {
  const facility = await api('facility@example.com');
  const posting = await postJob(facility);
  const page = await open('radiologist@example.com', `/jobs/${posting.id}`);
  await expect(button(page, 'Apply')).toBeEnabled();

  await page.context().setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(button(page, 'Apply')).toBeDisabled();
  await button(page, 'Apply').click({ force: true });
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.context().setOffline(false);
  await expect(button(page, 'Apply')).toBeEnabled();
  await expect(shown(page, 'Offline')).toHaveCount(0);
  expect(await facility.all(`/postings/${posting.id}/applications`)).toEqual([]);
});
