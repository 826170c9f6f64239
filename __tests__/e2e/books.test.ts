import { readFileSync } from 'node:fs';
import { confirmedWork, invoicesFor, skipMonths } from '../support/billing';
import { card, expectToast, recordPayment, sumRow } from '../support/billingScreens';
import { button, desktop, expect, field, inspect, openTab, shown, test } from '../support/browser';
import { startWork } from '../support/work';

test('an invoice is reissued, paid short, written off, paid again and refunded', async ({
  open,
  api,
}) => {
  const [member, doctor] = [
    await api('facility@example.com'),
    await api('radiologist@example.com'),
  ];
  const agreement = await startWork(member, doctor, { siteName: 'North Wing' });
  for (const hours of [10, 4]) await confirmedWork(member, doctor, agreement, { hours });
  const facility = await open('facility@example.com', '/billing');
  await expect(button(facility, /^\$4,830\.00 not yet invoiced/)).toBeVisible();
  await inspect(facility, 'billing-facility');
  await button(facility, /not yet invoiced/).click();
  await expect(sumRow(facility, 'Platform fee')).toContainText('$630.00');
  await inspect(facility, 'uninvoiced');
  await skipMonths(member);
  await facility.goto('/account/profile');
  await field(facility, 'Billing address (optional)').fill('12 Orchard Road\nFresno, CA 93701');
  await field(facility, 'PO number (optional)').fill('PO-7781');
  await button(facility, 'Save').click();
  await expectToast(facility, 'Profile saved');

  const [first] = await invoicesFor(member, agreement);
  await facility.goto(`/billing/${first.id}`);
  const operator = await open('operator@example.com', `/billing/${first.id}`);
  await button(operator, 'Void and reissue').click();
  await operator.getByRole('checkbox', { name: /4 hours/ }).click();
  await expect(sumRow(operator, 'New total')).toContainText('$3,450.00');
  await inspect(operator, 'reissue');
  await button(operator, 'Continue').click();
  await field(operator, 'Reason').fill('Logged twice.');
  await button(operator, 'Void invoice').click();
  await expect(card(operator, 'invoice', '$3,450.00')).toContainText('Open');
  await button(facility, /^Reissued as/).click();
  await expect(shown(facility, 'PO-7781')).toBeVisible();

  await recordPayment(operator, '3,425');
  await expect(shown(operator, /\$25\.00 stays due/)).toBeVisible();
  await inspect(operator, 'short-payment');
  await button(operator, 'Yes, record it').click();
  await expect(sumRow(facility, 'Balance')).toContainText('$25.00');
  await button(operator, 'Write off $25.00').click();
  await field(operator, 'Reason').fill("The bank's wire fee.");
  await button(operator, 'Write off').click();
  await expect(card(operator, 'invoice', '$3,450.00')).toContainText('Paid');
  await button(operator, 'Record an extra payment').click();
  await field(operator, 'Amount received').fill('100');
  await field(operator, 'Reference').fill('CHECK 18');
  await button(operator, 'Record payment').click();
  await button(operator, 'Yes, record it').click();
  await expect(card(operator, 'ledger', 'Not sent yet')).toContainText('-$100.00');
  await inspect(operator, 'ledger');

  await button(operator, 'Go to refunds').click();
  await inspect(operator, 'refunds');
  await button(operator, 'Mark as sent').click();
  await field(operator, 'Reference').fill('ACH 31');
  await button(operator, 'It was sent').click();
  await expect(shown(operator, 'No refunds to send')).toBeVisible();
  await expect(card(facility, 'ledger', 'ACH 31')).toBeVisible();
  await operator.getByRole('radio', { name: 'Sent' }).click();
  await button(operator, 'Undo').click();
  await button(operator, 'It was not sent').click();
  await expect(card(facility, 'ledger', 'Not sent yet')).toBeVisible();
  await operator.goto('/cases');
  await expect(button(operator, /^Refunds/)).toContainText('1 waiting');
});

test('at a desk the operator sorts, searches and exports Billing, reads the books and looks someone up', async ({
  open,
}) => {
  const operator = await open('operator@example.com', '/billing', desktop);
  const rows = operator.getByRole('row').filter({ hasText: 'INV-' });
  await button(operator, 'Total').click();
  await expect(rows.first()).toContainText('Placement fee');
  await inspect(operator, 'billing-operator');
  await field(operator, 'Search').pressSequentially('6,128.35');
  await expect(rows).toHaveCount(1);
  await expect(operator.getByTestId('totals')).toContainText('$6,128.35');
  const saved = operator.waitForEvent('download');
  await button(operator, 'Download CSV').click();
  const lines = readFileSync(await (await saved).path(), 'utf8')
    .trim()
    .split('\r\n');
  expect(lines).toEqual([expect.stringContaining('Balance'), expect.stringContaining('6128.35')]);

  await button(operator, 'Books').click();
  await expect(operator.getByRole('columnheader', { name: 'Fees earned' })).toBeVisible();
  await inspect(operator, 'books');
  await openTab(operator, 'Billing');
  await button(operator, 'Look up').click();
  await inspect(operator, 'look-up');
  await field(operator, 'Search').fill('radiologist@example.com');
  await expect(card(operator, 'person', /./)).toHaveCount(1);
  await button(operator, /^Agreements: /).click();
  await inspect(operator, 'agreements-of');
  await button(operator, 'Back').click();
  await button(operator, /^Invoices: /).click();
  await expect(rows).toHaveCount(2);

  const facility = await open('facility@example.com', '/billing', desktop);
  await expect(facility.getByRole('columnheader', { name: 'Radiologists' })).toBeVisible();
  await expect(facility.getByRole('columnheader', { name: 'Facility' })).toHaveCount(0);
});
