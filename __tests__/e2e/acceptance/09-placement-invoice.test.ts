import { button, expect, inspect, openTab, shown, test } from '../../support/browser';
import { applyTo, jobsByType, postJob } from '../../support/hiring';

test('Acceptance check 9: accepting a $500,000 permanent offer creates a $75,000 invoice', async ({
  open,
  api,
}) => {
  const client = await api('facility@example.com');
  const posting = await postJob(client, {
    ...jobsByType.permanent,
    title: 'Staff neuroradiologist',
  });
  const { id } = await applyTo(await api('radiologist@example.com'), posting);
  const before = (await client.all('/invoices')).map((invoice) => ({ id: invoice.id }));

  const facility = await open('facility@example.com', `/applications/${id}/offer`);
  await expect(facility.getByTestId('fee line')).toHaveText('Placement fee: $75,000.00');
  await expect(
    shown(facility, 'Invoiced on acceptance, with a 90-day guarantee.'),
  ).toBeInViewport();
  await inspect(facility, 'send-offer-permanent');
  await button(facility, 'Send offer').click();
  await expect(shown(facility, 'Offer sent · waiting for the radiologist')).toBeVisible();
  expect(await client.all('/invoices')).toMatchObject(before);

  const radiologist = await open('radiologist@example.com', `/applications/${id}`);
  await expect(radiologist.getByTestId('offer').getByTestId('rate')).toHaveText('$500,000/year');
  await button(radiologist, 'Accept offer').click();
  await button(radiologist, 'Accept').click();
  await expect(radiologist).toHaveURL(/\/agreements\//);

  expect(await client.all('/invoices')).toMatchObject([
    {
      kind: 'placement',
      status: 'open',
      lineTotalCents: 0,
      feeCents: 7_500_000,
      totalCents: 7_500_000,
    },
    ...before,
  ]);
  await button(facility, 'Back').click();
  await openTab(facility, 'Billing');
  await expect(facility.getByTestId('invoice').first()).toContainText('$75,000.00');
});
