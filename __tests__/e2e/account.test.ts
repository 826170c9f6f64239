import { ageSignIns, runSql } from '../support/accounts';
import { button, desktop, expect, field, inspect, openTab, shown, test } from '../support/browser';
import { postJob } from '../support/hiring';

test('a radiologist joins, changes bank details and profile, and deletes the account', async ({
  open,
  demo,
}) => {
  const page = await open('zoe@example.com');
  await button(page, /^Radiologist/).waitFor();
  await inspect(page, 'choose-side');
  await button(page, /^Radiologist/).click();
  await field(page, 'Full name').fill('Zoë Núñez, MD');
  await field(page, 'NPI').fill('2999 999 99');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await field(page, 'NPI').fill('2999 999 991');
  await expect(shown(page, /NPI's check digit is wrong/)).toBeVisible();
  await inspect(page, 'about-you');
  await field(page, 'NPI').fill('2999-999-990');
  await page.getByRole('checkbox', { name: 'Body' }).click();
  await button(page, /^Licence states/).click();
  await page.getByRole('checkbox', { name: 'California' }).click();
  await button(page, 'Done').click();
  await button(page, 'Continue').click();

  await expect(field(page, 'Account holder')).toHaveValue('Zoë Núñez');
  await field(page, 'Routing number').fill('2313 8010 5');
  await expect(shown(page, /routing number's check digit is wrong/)).toBeVisible();
  await field(page, 'Routing number').fill('2313 8010 4');
  await field(page, 'Account number').fill('0001-2345');
  await inspect(page, 'getting-paid');
  await button(page, 'Finish').click();
  await expect(page).toHaveURL(/\/verification$/);

  await runSql(demo.databaseUrl, ageSignIns);
  await page.goto('/account');
  await button(page, /Checking ending in 2345/).waitFor();
  await inspect(page, 'account');
  await button(page, /^Bank details/).click();
  await button(page, 'Change bank details').click();
  await field(page, 'Account holder').fill('Zoë Núñez');
  await field(page, 'Routing number').fill('231380104');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Account number').fill('77778888');
  await page.getByRole('radio', { name: 'Savings' }).click();
  await button(page, 'Save').click();
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('111111');
  await expect(shown(page, 'Code not accepted')).toBeVisible();
  await inspect(page, 'fresh-sign-in');
  await field(page, 'Code').fill('000000');
  await expect(shown(page, 'Savings ending in 8888')).toBeVisible();
  await inspect(page, 'bank-details');
  await button(page, 'Back').click();

  await button(page, /^Outbox/).click();
  await expect(page.getByText('savings account ending in 8888')).toBeVisible();
  await inspect(page, 'demo-outbox');
  await button(page, 'Back').click();

  await button(page, 'Notifications').click();
  const messagesSwitch = (name) =>
    page.getByRole('group', { name }).getByRole('switch', { name: 'Messages' });
  const saved = page.waitForResponse((reply) => reply.request().method() !== 'GET');
  await messagesSwitch('By e-mail').click();
  await saved;
  await page.reload();
  await expect(messagesSwitch('By e-mail')).not.toBeChecked();
  await expect(messagesSwitch('On your phone')).toBeChecked();
  await inspect(page, 'notifications');
  await page.goto('/privacy');
  await expect(page.getByRole('heading', { name: 'Who sees it' })).toBeVisible();
  await inspect(page, 'privacy');
  await page.goto('/account');

  await button(page, /^Profile/).click();
  await field(page, 'Full name').fill('Zoë Núñez-Lee, MD');
  await inspect(page, 'profile');
  await button(page, 'Save').click();
  await button(page, 'Save and reopen').click();
  await expect(shown(page, 'Profile saved')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Zoë Núñez-Lee, MD')).toBeVisible();

  await button(page, 'Delete account').click();
  await inspect(page, 'delete-account');
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect(shown(page, /sign-in has ended/)).toHaveCount(0);
});

test('a facility joins and invites a colleague, who accepts and is later removed', async ({
  open,
}) => {
  const page = await open('founder@example.com', '/', desktop);
  await button(page, /^Facility/).click();
  await field(page, 'Facility name').fill('Made-up Hill Imaging');
  await field(page, 'City').fill('Reno');
  await button(page, /^State/).click();
  await page.getByRole('radio', { name: 'Nevada' }).click();
  await field(page, 'Invite colleagues (optional)').fill('ann@example.com, bo');
  await button(page, 'Continue').click();
  await expect(shown(page, '“bo” is not an e-mail address.')).toBeVisible();
  await inspect(page, 'about-facility');
  await field(page, 'Invite colleagues (optional)').fill('Ann Lee <ann@example.com>');
  await button(page, 'Continue').click();
  await openTab(page, 'Account');

  const ann = await open('ann@example.com');
  await button(ann, 'Join Made-up Hill Imaging').waitFor();
  await inspect(ann, 'invited');
  await button(ann, 'Join Made-up Hill Imaging').click();
  await openTab(ann, 'Account');

  await button(page, /^Team/).click();
  await button(page, 'Invite').click();
  await expect(shown(page, "Enter a colleague's e-mail address.")).toBeVisible();
  await field(page, 'Invite colleagues').fill('bo@example.com');
  await button(page, 'Invite').click();
  await expect(button(page, 'Withdraw: bo@example.com')).toBeVisible();
  await inspect(page, 'team');
  await button(page, 'Remove: ann@example.com').click();
  await button(page, 'Remove').click();
  await expect(shown(page, 'ann@example.com')).toHaveCount(0);
  await ann.reload();
  await expect(button(ann, 'Send code')).toBeVisible();
});

test('the operator takes down a posting and suspends a facility', async ({ open, api }) => {
  const facility = await api('facility2@example.com');
  await postJob(facility, {
    title: 'Too good to be true',
    attachmentUrl: 'https://example.org/job',
  });
  const page = await open('operator@example.com', '/cases/moderation');
  await button(page, 'Take down: Too good to be true').waitFor();
  await inspect(page, 'moderation');
  await field(page, 'Search').pressSequentially('too good');
  await button(page, 'Take down: Too good to be true').click();
  await field(page, 'Reason').fill('Not a real job.');
  await button(page, 'Take down').click();
  await expect(shown(page, 'Nothing found')).toBeVisible();

  await page.getByRole('radio', { name: 'Facilities' }).click();
  await field(page, 'Search').fill('group');
  await button(page, 'Suspend: Sample Teleradiology Group').click();
  await field(page, 'Reason').fill('Posts jobs that do not exist.');
  await button(page, 'Suspend').click();
  await expect(shown(page, 'Suspended: Posts jobs that do not exist.')).toBeVisible();
  await inspect(page, 'moderation-facilities');
  expect((await facility.get('/me')).facility.suspensionReason).toBe(
    'Posts jobs that do not exist.',
  );
  await button(page, 'Reinstate: Sample Teleradiology Group').click();
  await expect(button(page, 'Suspend: Sample Teleradiology Group')).toBeVisible();
});
