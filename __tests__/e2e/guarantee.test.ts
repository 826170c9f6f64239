import { card, expectToast } from '../support/billingScreens';
import { button, expect, field, inspect, pickDays, shown, test } from '../support/browser';
import { applyTo, dayFromNow, hire, jobsByType } from '../support/hiring';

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

test('a duplicate that is changed before publishing has the free replacement', async ({
  open,
  api,
}) => {
  const member = await api('facility@example.com');
  const { agreement, posting } = await hire(
    member,
    await api('radiologist@example.com'),
    jobsByType.permanent,
  );
  await member.post(`/agreements/${agreement.id}/guarantee-claims`, { reason: 'Moved away.' });
  const operator = await open('operator@example.com', '/cases/claims');
  await button(operator, 'Replace').click();
  await button(operator, 'Grant replacement').click();
  await expectToast(operator, 'Claim settled');
  await member.post(`/postings/${posting.id}/close`);

  const facility = await open('facility@example.com', `/agreements/${agreement.id}/guarantee`);
  await expect(shown(facility, /^The job has no open posting/)).toBeVisible();
  await button(facility, 'See the posting').click();
  await button(facility, /^Duplicate/).click();
  await pickDays(facility, await dayFromNow(member, 0));
  await button(facility, 'Change more').click();
  await facility.getByRole('textbox', { name: /^Rate|salary/i }).fill('550,000');
  await button(facility, 'Publish').click();
  await expectToast(facility, 'Published');
  const copy = (await member.all('/postings')).find(({ rateCents }) => rateCents === 55_000_000);
  const { id } = await applyTo(
    await api('radiologist2@example.com'),
    await member.get(`/postings/${copy.id}`),
  );
  expect((await member.get(`/applications/${id}`)).hasFreeReplacement).toBe(true);
});
