import { button, desktop, expect, field, inspect, pickDays, shown, test } from '../support/browser';
import { dayFromNow, hire } from '../support/hiring';
import { onboard, send } from '../support/packets';
import { signUpAsRadiologist } from '../support/radiologistSignUp';
import { samplePdf, samplePhoto } from '../support/sampleFiles';

const item = (page, name) => page.getByRole('group', { name, exact: true });

async function choose(page, label, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles({ name, buffer, mimeType: '' });
}

async function sendForReview(page, name) {
  await button(page, 'Send for review').click();
  await expect(item(page, name)).toContainText('Pending');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function attach(page, action, name) {
  await button(page, `${action}: ${name}`).click();
  await choose(page, 'Choose a file', `${name}.pdf`, await samplePdf(name));
  await expect(button(page, `Remove ${name}.pdf`)).toBeVisible();
}

test('a new radiologist gets from sign-up to verified, and shares the ID after signing', async ({
  api,
  open,
}) => {
  const page = await open(null, '/', { permissions: ['camera'] });
  await signUpAsRadiologist(page, 'robin@example.com');
  await expect(item(page, 'Exclusion check')).toContainText('Verified');

  for (const name of ['Government ID', 'Selfie']) {
    await button(page, `Take a photo: ${name}`).click();
    await expect
      .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.readyState))
      .toBe(4);
    if (name === 'Selfie') await inspect(page, 'camera');
    await button(page, 'Take the photo').click();
    await sendForReview(page, name);
  }
  await attach(page, 'Upload', 'California licence');
  await button(page, 'Send for review').click();
  await expect(shown(page, 'Choose the expiry date that is on the licence.')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Upload: California licence').click();
  await button(page, /^Expiry date/).click();
  await page.getByTestId('btn-next').waitFor();
  await inspect(page, 'licence-expiry');
  await pickDays(page, await dayFromNow(await api('robin@example.com'), 45));
  await sendForReview(page, 'California licence');
  for (const name of ['Board certificate', 'CV', 'Malpractice certificate']) {
    await attach(page, 'Upload', name);
    await sendForReview(page, name);
  }
  await expect(page.getByTestId('packet summary')).toContainText('In review');

  const operator = await open('operator@example.com', '/queue', desktop);
  const isAt = (name) => expect(operator.getByRole('heading', { level: 1, name })).toBeVisible();
  await inspect(operator, 'queue');
  await button(operator, /Government ID.*Robin Trialson/).click();
  for (const name of ['Government ID', 'Selfie', 'California licence', 'Board certificate', 'CV']) {
    await isAt(name);
    if (name === 'Government ID') await inspect(operator, 'review-id');
    await button(operator, 'Approve').click();
  }
  await isAt('Malpractice certificate');
  await button(operator, 'Reject').click();
  await field(operator, 'Reason').fill('This is last year’s certificate.');
  await button(operator, 'Reject with this reason').click();
  await isAt('Queue');

  await expect(item(page, 'Malpractice certificate')).toContainText(
    'This is last year’s certificate.',
  );
  await item(page, 'Malpractice certificate').scrollIntoViewIfNeeded();
  await inspect(page, 'checklist-rejected');
  await attach(page, 'Replace', 'Malpractice certificate');
  await sendForReview(page, 'Malpractice certificate');

  // A file that arrives during the review must be looked at before it can be approved.
  await button(operator, /Malpractice certificate.*Robin Trialson/).click();
  await expect(operator.getByTestId('pdf page')).toContainText('Malpractice certificate');
  await send(await api('robin@example.com'), 'malpractice');
  await button(operator, 'Review the new version').click();
  await expect(operator.getByTestId('pdf page')).toContainText('A made-up document');
  await button(operator, 'Approve').click();
  await expect(page.getByTestId('packet summary')).toContainText('7 of 7 verified');

  const [facility, radiologist] = [
    await api('facility@example.com'),
    await api('robin@example.com'),
  ];
  const { agreement, application } = await hire(facility, radiologist);
  await radiologist.post(`/agreements/${agreement.id}/sign`, { typedName: 'Robin Trialson' });
  await facility.post(`/agreements/${agreement.id}/sign`, { typedName: 'Fran Facility' });
  const desk = await open('facility@example.com', `/applications/${application.id}/packet`);
  const sharing = page.getByRole('switch', { name: 'Example Valley Imaging' });
  await expect(item(desk, 'Government ID')).toContainText('Photo kept private');
  await sharing.click();
  await button(desk, /^Government ID\.jpg/).click();
  await expect(desk.getByRole('img', { name: 'Government ID.jpg' })).toBeAttached();
  await inspect(desk, 'photo-viewer');
  await button(desk, 'Back').click();
  await sharing.click();
  await expect(item(desk, 'Government ID')).toContainText('Photo kept private');
});

test('without the camera the ID comes from the library, and doubtful lookups go to the operator', async ({
  api,
  open,
}) => {
  await onboard(await api('namesake@example.com'), {
    fullName: 'Noor Namesake, MD',
    npi: '2999900014',
  });
  const page = await open('namesake@example.com', '/verification');
  // The test browser allows every prompt, so this is the answer of a person who blocks it.
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await button(page, 'Take a photo: Selfie').click();
  await expect(page.getByText('A selfie must be taken live')).toBeVisible();
  await expect(button(page, 'Choose a photo instead')).toHaveCount(0);
  await button(page, 'Close').click();
  await button(page, 'Take a photo: Government ID').click();
  await expect(page.getByText('We cannot use the camera')).toBeVisible();
  await inspect(page, 'camera-denied');
  await choose(page, 'Choose a photo instead', 'Passport.jpg', await samplePhoto());
  await sendForReview(page, 'Government ID');

  await button(page, 'Add a state').click();
  await page.getByRole('dialog').getByText('Arizona').click();
  await button(page, 'Remove Arizona licence').click();
  await expect(item(page, 'Arizona licence')).toHaveCount(0);

  const operator = await open('operator@example.com', '/queue', desktop);
  await button(operator, /NPI.*Noor Namesake/).click();
  await expect(shown(operator, 'SAM SOMEONE-ELSE, M.D.')).toBeVisible();
  await inspect(operator, 'review-npi');
  await button(operator, 'Approve').click();
  await expect(shown(operator, 'Jul 4, 1961')).toBeVisible();
  await inspect(operator, 'review-exclusion');
  await button(operator, 'Approve').click();
  await expect(item(page, 'Exclusion check')).toContainText('Verified');
});
