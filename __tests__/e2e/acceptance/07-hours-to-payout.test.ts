import { invoicesFor } from '../../support/billing';
import {
  card,
  expectToast,
  recordPayment,
  skipToNextMonth,
  sumRow,
} from '../../support/billingScreens';
import { button, expect, field, inspect, openTab, shown, test } from '../../support/browser';
import { startWork } from '../../support/work';

test('Acceptance check 7: 10 confirmed hours are invoiced at $3,000 and $450, and pay out $3,000', async ({
  api,
  open,
}) => {
  const member = await api('facility@example.com');
  const agreement = await startWork(member, await api('radiologist@example.com'));
  const timesheet = `/agreements/${agreement.id}/timesheet`;

  const radiologist = await open('radiologist@example.com', timesheet);
  await button(radiologist, 'Log work').click();
  await field(radiologist, 'Hours').fill('10');
  await button(radiologist, 'Submit').click();
  await expectToast(radiologist, /to confirm$/);

  const facility = await open('facility@example.com', timesheet);
  await button(facility, /^Confirm .*10 hours/).click();
  await button(facility, 'Confirm entry').click();
  await expectToast(facility, 'Entry confirmed');
  await radiologist.goto('/work');
  await button(radiologist, /^Payouts/).click();
  const period = card(radiologist, 'earning', agreement.title);
  await expect(period).toContainText(/\$3,000\.00.*Waiting for the month's close/);

  await button(facility, 'Back').click();
  await openTab(facility, 'Billing');
  await skipToNextMonth(facility);
  await expect(card(facility, 'invoice', '$3,450.00')).toContainText(/\$3,450\.00Open/);
  await inspect(facility, 'billing-list');
  await card(facility, 'invoice', '$3,450.00').click();
  await expect(sumRow(facility, 'Work value')).toContainText('$3,000.00');
  await expect(sumRow(facility, 'Platform fee')).toContainText('$450.00');
  await expect(
    shown(facility, 'The offer showed “Platform fee 15%: $45.00 per hour”'),
  ).toBeVisible();
  await inspect(facility, 'invoice');
  await button(facility, /Invoice PDF/).click();
  await expect(facility.getByTestId('pdf page')).toContainText('$3,450.00');
  await inspect(facility, 'invoice-pdf');
  await facility.goBack();
  await button(facility, /Timesheet entries/).click();
  await expect(button(facility, /Timesheet entries/)).toBeHidden();
  await expect(shown(facility, /10 hours/).first()).toBeVisible();

  await radiologist.reload();
  await expect(period).toContainText(/\$3,000\.00.*Waiting for the facility's payment/);
  const [invoice] = await invoicesFor(member, agreement);
  const operator = await open('operator@example.com', `/billing/${invoice.id}`);
  await recordPayment(operator, '3,000');
  await expect(shown(operator, /\$450\.00 stays due/)).toBeVisible();
  await button(operator, 'Go back').click();
  await inspect(operator, 'payment');
  await button(operator, 'Close').click();
  await button(operator, 'Record a payment').click();
  await expect(field(operator, 'Reference')).toHaveValue('WIRE 5521');
  await field(operator, 'Amount received').fill('$3,450.00');
  await button(operator, 'Record payment').click();
  await expect(card(operator, 'invoice', '$3,450.00')).toContainText('Paid');

  await radiologist.reload();
  await expect(period).toContainText(/\$3,000\.00Scheduled/);
  await inspect(radiologist, 'payouts');
});
