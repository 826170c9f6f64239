import { card, expectToast } from '../support/billingScreens';
import { button, expect, field, inspect, shown, test } from '../support/browser';
import { hire, jobsByType } from '../support/hiring';

test("Send offer names a cancelled hire's invoice, and a claim on the kept fee is refused", async ({
  open,
  api,
}) => {
  const member = await api('facility@example.com');
  const { agreement, application } = await hire(
    member,
    await api('radiologist@example.com'),
    jobsByType.permanent,
  );
  await member.post(`/agreements/${agreement.id}/cancel`);
  const [invoice] = await member.all('/invoices');
  const facility = await open('facility@example.com', `/applications/${application.id}/offer`);
  await expect(shown(facility, /^Invoice INV-\d+ for \$75,000\.00 still stands/)).toBeVisible();
  await inspect(facility, 'offer-again');

  const client = await api('operator@example.com');
  await client.post(`/cancelled-placements/${invoice.id}/decision`, { decision: 'keep' });
  await member.post(`/agreements/${agreement.id}/guarantee-claims`, { reason: 'Moved away.' });
  const operator = await open('operator@example.com', '/cases/claims');
  await card(operator, 'claim', 'Moved away.').waitFor();
  await inspect(operator, 'claim-open');
  await card(operator, 'claim', 'Moved away.')
    .getByRole('button', { name: /^Refuse/ })
    .click();
  await field(operator, 'Reason').fill('They still work there.');
  await button(operator, 'Refuse').click();
  await expectToast(operator, 'Claim refused');

  await button(facility, `See ${invoice.number}`).click();
  await button(facility, /^Replacement guarantee/).click();
  await expect(shown(facility, 'Refused: They still work there.')).toBeVisible();
  await inspect(facility, 'claim-refused');
});
