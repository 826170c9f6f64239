import { button, desktop, expect, field, inspect, shown, test } from '../support/browser';
import { failDeliveries } from '../support/failedDeliveries';
import { postJob, skipDays } from '../support/hiring';

test('the operator sees what was not delivered, and a team mends a billing contact that bounced', async ({
  api,
  demo,
  open,
}) => {
  const facility = await api('facility@example.com');
  const [{ id, number }] = await facility.all('/invoices?status=open');
  await skipDays(facility, 0);
  await failDeliveries(demo.databaseUrl, id);
  const operator = await open('operator@example.com', '/cases', desktop);
  await button(operator, /^Mail, push and files.*2 waiting/).click();
  await expect(shown(operator, /^1,204 times since/)).toBeVisible();
  await inspect(operator, 'deliveries');
  await button(operator, /^Clear: /).click();
  await expect(operator.getByTestId('delivery-fault')).toHaveCount(0);
  await button(operator, new RegExp(number)).click();
  await expect(shown(operator, /^Mail to billing.facility@example.com bounced/)).toBeVisible();
  await operator.goBack();

  const phone = await open('facility@example.com', `/billing/${id}`);
  await inspect(phone, 'invoice-bounced');
  await button(phone, 'Change billing contact').click();
  await field(phone, 'Billing contact').fill('accounts@example.com');
  await button(phone, /^Save/).click();
  await expect
    .poll(async () => (await facility.get(`/invoices/${id}`)).billingEmail)
    .toBe('accounts@example.com');
  await skipDays(facility, 0);
  await expect(shown(operator, 'Nothing has failed')).toBeVisible();
  await inspect(operator, 'deliveries-empty');
});

test("an alert's link unsubscribes without a sign-in", async ({ api, open }) => {
  const radiologist = await api('radiologist@example.com');
  await postJob(await api('facility@example.com'));
  await skipDays(radiologist, 2);
  const outbox = (await radiologist.all('/demo/outbox')).map(({ text }) => text).join('\n');
  const page = await open(null, /\/public\/unsubscribe\S+/.exec(outbox)![0]);
  await inspect(page, 'unsubscribe');
  await button(page, 'Unsubscribe').click();
  await expect(shown(page, 'You are unsubscribed')).toBeVisible();
  await inspect(page, 'unsubscribed');
  expect((await radiologist.get('/me/notifications')).jobAlerts.byEmail).toBe(false);
});
