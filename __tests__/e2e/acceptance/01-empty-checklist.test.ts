import { button, expect, inspect, shown, test } from '../../support/browser';
import { signUpAsRadiologist } from '../../support/radiologistSignUp';

test('Acceptance check 1: a new radiologist sees the empty checklist, and "Finish verification" in place of Apply', async ({
  open,
}) => {
  const page = await open(null);
  await signUpAsRadiologist(page, 'robin@example.com');

  await expect(page.getByTestId('checklist row')).toHaveCount(7);
  for (const name of [
    'Government ID',
    'Selfie',
    'California licence',
    'Board certificate',
    'CV',
    'Malpractice certificate',
  ])
    await expect(page.getByRole('group', { name, exact: true })).toContainText('Missing');
  await inspect(page, 'checklist-empty');

  await button(page, 'Back').click();
  await expect(button(page, /Get verified to apply/)).toBeVisible();
  await inspect(page, 'feed-unverified');
  await page.getByTestId('rate').first().click();
  await expect(button(page, 'Finish verification')).toBeVisible();
  await expect(button(page, 'Apply')).toHaveCount(0);
  await button(page, 'Finish verification').click();
  await expect(shown(page, 'Not verified')).toBeVisible();
});
