import { button, desktop, expect, shown, test } from '../support/browser';
import { applyTo, offerTo, postJob } from '../support/hiring';
import { send } from '../support/packets';

test('a question closes with its screen, and when the sign-in ends', async ({ open, api }) => {
  const [facility, reader] = [
    await api('facility@example.com'),
    await api('radiologist@example.com'),
  ];
  const application = await applyTo(reader, await postJob(facility));
  await offerTo(facility, application, { rateCents: 44_400 });
  const page = await open('radiologist@example.com', '/applications');
  await button(page, /Night cover/).click();
  await button(page, 'Withdraw application').click();
  await expect(page.getByRole('dialog')).toContainText('Withdraw your application?');
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, /Night cover/).click();
  await button(page, 'Accept offer').dblclick();
  await expect(page.getByRole('dialog')).toContainText('$444/hour');
  await reader.post('/auth/sign-out-elsewhere');
  await expect(button(page, /Dana Testwell/)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await reader.get(`/applications/${application.id}`)).status).toBe('offered');
});

test('a double click approves one item', async ({ open, api }) => {
  const operator = await api('operator@example.com');
  await send(await api('radiologist2@example.com'), 'TX');
  const [first, ...rest] = await operator.all('/verification-items');
  const page = await open('operator@example.com', `/queue/${first.id}`, desktop);
  await button(page, 'Approve').click();
  await expect(page).not.toHaveURL(new RegExp(first.id));
  await button(page, 'Approve').hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await button(page, 'Reject').click();
  await expect(shown(page, 'Reject with this reason')).toBeVisible();
  expect(await operator.all('/verification-items')).toEqual(rest);
});
