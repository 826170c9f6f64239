import { confirmedWork } from '../../support/billing';
import { expectToast, skipToNextMonth, sumRow, card } from '../../support/billingScreens';
import { button, expect, openTab, test } from '../../support/browser';
import { logWork, startWork } from '../../support/work';

test('Acceptance check 8: a disputed entry of 4 hours is absent from the invoice', async ({
  api,
  open,
}) => {
  const [member, doctor] = [
    await api('facility@example.com'),
    await api('radiologist@example.com'),
  ];
  const agreement = await startWork(member, doctor);
  await confirmedWork(member, doctor, agreement, { hours: 10 });
  await logWork(doctor, agreement, { hours: 4 });

  const facility = await open('facility@example.com', `/agreements/${agreement.id}/timesheet`);
  await button(facility, /^Dispute .*4 hours/).click();
  await facility.getByRole('dialog').getByRole('textbox').fill('Not on the rota.');
  await button(facility, 'Dispute entry').click();
  await expectToast(facility, /disputed/i);

  await button(facility, 'Back').click();
  await openTab(facility, 'Billing');
  await skipToNextMonth(facility);
  await card(facility, 'invoice', '$3,450.00').click();
  await expect(facility.getByTestId('invoice line')).toHaveCount(1);
  await expect(sumRow(facility, '10 hours at $300/hour')).toContainText('$3,000.00');
});
