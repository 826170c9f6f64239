import { runSql } from '../support/accounts';
import { button, desktop, expect, field, inspect, shown, test } from '../support/browser';
import { applyTo, dayFromNow, postJob } from '../support/hiring';
import { networkSwitch } from '../support/offline';
import { decide, itemOf, send } from '../support/packets';
import { say } from '../support/socket';
import { logWork, startWork } from '../support/work';

test('a block stops held messages and is undone, and a report is decided under Cases', async ({
  api,
  open,
}) => {
  const [facility, radiologist] = [
    await api('facility@example.com'),
    await api('radiologist@example.com'),
  ];
  const { conversationId: id } = await applyTo(radiologist, await postJob(facility));
  await say(radiologist, id, 'Is there any call with this job?');
  await say(facility, id, 'Wire us a $500 deposit today, or forget about it.');
  const phone = await open('radiologist@example.com', `/messages/${id}`);
  const desk = await open('facility@example.com', '/', desktop);
  const network = await networkSwitch(desk);
  await desk.goto(`/messages/${id}`);
  await field(desk, 'Message').fill('Well?');
  await network.cut();
  await button(desk, 'Send').click();
  await expect(shown(desk, 'Waiting to send')).toBeVisible();

  await inspect(phone, 'report-or-block');
  await button(phone, /^Block /).click();
  await expect(phone.getByText(/^Neither side can send messages/)).toBeVisible();
  await button(phone, 'Block').click();
  await expect(shown(phone, 'You have blocked this facility.')).toBeVisible();
  await inspect(phone, 'blocked');
  network.mend();
  await expect(
    shown(desk, 'Not sent. The other side has stopped messages with you.'),
  ).toBeVisible();
  await expect(field(desk, 'Message')).toHaveCount(0);
  await button(phone, /^Unblock/).click();
  await expect(field(desk, 'Message')).toBeVisible();
  expect(await radiologist.all(`/conversations/${id}/messages`)).toHaveLength(2);

  const operator = await open('operator@example.com', '/cases', desktop);
  await button(phone, /^Report /).click();
  await field(phone, 'Reason').fill('They want a deposit before they will make an offer.');
  await inspect(phone, 'report-sheet');
  await button(phone, 'Send report').click();
  await button(operator, /^Reports.*1 waiting/).click();
  await inspect(operator, 'reports');
  await button(operator, /^Read the conversation/).click();
  await expect(shown(operator, /^Wire us a \$500 deposit/)).toBeVisible();
  await inspect(operator, 'report');
  await button(operator, 'Uphold').click();
  await field(operator, 'Reason').fill('Facilities never charge radiologists.');
  await button(operator, 'Uphold report').click();
  await expect(shown(desk, 'The operator has stopped these messages.')).toBeVisible();
  await button(operator, 'Dismiss after all').click();
  await field(operator, 'Reason').fill('It was a misunderstanding.');
  await button(operator, 'Dismiss report').click();
  await expect(field(phone, 'Message')).toBeVisible();

  await phone.goto('/account');
  await expect(button(phone, /^Contact support.*support@example\.com/)).toBeVisible();
  await inspect(phone, 'account-support');
});

test('the operator reads a renewal rightly, reopens its approval, and is warned before leaving', async ({
  api,
  open,
}) => {
  const [operator, radiologist] = [
    await api('operator@example.com'),
    await api('radiologist@example.com'),
  ];
  const { fullName } = (await radiologist.get('/me')).radiologist;
  await send(radiologist, 'CA', await dayFromNow(radiologist, 900));
  const page = await open('operator@example.com', `/queue/${(await itemOf(radiologist, 'CA')).id}`);
  await expect(shown(page, /^Replaces the licence on file, whose last day is /)).toBeVisible();
  await decide(operator, radiologist, 'CA');

  await page.goto('/queue');
  await page.getByRole('radio', { name: 'Decided' }).click();
  await field(page, 'Name or NPI').fill(fullName);
  await inspect(page, 'decided');
  await button(page, new RegExp(`California licence.*${fullName}`)).click();
  await inspect(page, 'review-decided');
  await button(page, 'Reopen').click();
  await field(page, 'Reason').fill('The date on the document is a year earlier.');
  await inspect(page, 'reopen');
  await button(page, 'Reopen with this reason').click();
  await expect(button(page, 'Approve')).toBeVisible();
  const checklist = await open('radiologist@example.com', '/verification');
  for (const each of [page, checklist])
    await expect(
      shown(each, 'Reopened: The date on the document is a year earlier.'),
    ).toBeVisible();

  await page.goto('/account/delete');
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('dialog')).toContainText('You are the only operator.');
});

test("a name's warning names what reopens, a deletion what ends, and an agreement an exclusion", async ({
  api,
  open,
  demo,
}) => {
  const [facility, radiologist] = [
    await api('facility@example.com'),
    await api('radiologist@example.com'),
  ];
  const agreement = await startWork(facility, radiologist);
  await logWork(radiologist, agreement);
  const { fullName } = (await radiologist.get('/me')).radiologist;
  const page = await open('radiologist@example.com', '/account/profile');
  await field(page, 'Full name').fill(`${fullName}, PhD`);
  await button(page, 'Save').click();
  await expect(shown(page, 'Profile saved')).toBeVisible();
  await field(page, 'Full name').fill('Another Name');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Government ID, NPI, Exclusion check.');
  await inspect(page, 'reopen-checks');

  const leaving = await open('radiologist@example.com', '/account/delete');
  await expect(shown(leaving, /^This ends \d+ signed agreements? today/)).toBeVisible();
  await inspect(leaving, 'delete-with-agreements');
  await button(leaving, 'Delete my account').click();
  await expect(leaving.getByRole('dialog')).toContainText(/This ends \d+ signed agreement/);

  await runSql(
    demo.databaseUrl,
    `update packets set is_excluded = true where user_id = '${radiologist.user.id}'`,
  );
  const warning = `${fullName} matches the federal exclusion list.`;
  const desk = await open('facility@example.com');
  for (const address of [
    `/agreements/${agreement.id}`,
    `/agreements/${agreement.id}/timesheet`,
    '/timesheets',
  ]) {
    await desk.goto(address);
    await expect(shown(desk, warning).first()).toBeVisible();
  }
  await inspect(desk, 'excluded-timesheets');
  await desk.goto(`/agreements/${agreement.id}/timesheet`);
  await inspect(desk, 'excluded-timesheet');
  await button(desk, /^Confirm 8 hours/).click();
  await expect(desk.getByRole('dialog')).toContainText(warning);
});
