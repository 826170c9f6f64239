import { plusDays } from '@/helpers/calendar/days';
import { sumRow } from '../support/billingScreens';
import { button, expect, field, inspect, pickDays, shown, test } from '../support/browser';
import { applyTo, dayFromNow, hire, jobsByType, postJob } from '../support/hiring';
import { startWork } from '../support/work';

const inDialog = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

test('an offer is declined, made again, revised and accepted, and the days left over stay open', async ({
  open,
  api,
}) => {
  const client = await api('facility@example.com');
  const reader = await api('radiologist@example.com');
  const startOn = await dayFromNow(client, 200);
  const day = (count) => plusDays(startOn, count);
  const elsewhere = { title: 'Weekend reads', startOn: day(-1), endOn: day(0) };
  await hire(client, reader, elsewhere, { terms: 'Final reads. Malpractice covered.' });
  const posting = await postJob(client, {
    state: 'WA',
    startOn,
    endOn: day(4),
    expectedQuantity: 40,
  });
  const { id } = await reader.post(`/postings/${posting.id}/applications`, {
    termsVersion: posting.termsVersion,
    note: 'Free for the first three days.',
  });
  await applyTo(await api('radiologist2@example.com'), posting);

  const facility = await open('facility@example.com', `/postings/${posting.id}`);
  await expect(button(facility, /Dana Testwell/)).toContainText('No WA licence');
  await inspect(facility, 'applicants');
  await button(facility, /Dana Testwell/).click();
  await inspect(facility, 'applicant');
  await button(facility, 'Make an offer').click();
  await field(facility, 'Rate per hour').fill('275');
  await expect(shown(facility, '$25 below the posted $300/hour.')).toBeVisible();
  await button(facility, 'Use your last terms').click();
  await button(facility, /^Dates:/).click();
  await pickDays(facility, day(0), day(2));
  await button(facility, 'Done').click();

  await facility.reload();
  await expect(field(facility, 'Rate per hour')).toHaveValue('275');
  await expect(field(facility, 'Hours')).toHaveValue('24');
  await expect(field(facility, 'Terms')).toHaveValue('Final reads. Malpractice covered.');
  await button(facility, 'Send offer').click();
  await button(facility, 'Send anyway').click();
  await button(facility, 'Send the lower offer').click();
  await expect(shown(facility, 'Offer sent · waiting for the radiologist')).toBeVisible();

  const radiologist = await open('radiologist@example.com', '/applications');
  await radiologist.getByRole('radio', { name: 'Your turn' }).click();
  await expect(button(radiologist, /Night cover/)).toContainText('Posted at $300/hour');
  await expect(button(radiologist, /Night cover/)).toContainText('Offer received · your turn');
  await inspect(radiologist, 'my-applications');
  await button(radiologist, /Night cover/).click();
  for (const text of [
    '$6,600 for 24 hours',
    '$25 below the posted',
    'Overlaps Weekend reads',
    'not billed here',
    'Expires',
    '30 days to pay',
  ])
    await expect(radiologist.getByTestId('offer')).toContainText(text);
  await inspect(radiologist, 'offer');
  await button(radiologist, 'Decline').click();
  await field(radiologist, 'Reason (optional)').fill('I would come for the posted rate.');
  await button(radiologist, 'Decline offer').click();
  await expect(shown(radiologist, 'Offer declined')).toBeVisible();

  await facility.reload();
  await expect(facility.getByTestId('earlier offer')).toContainText(
    'I would come for the posted rate.',
  );
  await button(facility, 'Make an offer').click();
  await field(facility, 'Rate per hour').fill('300');
  await button(facility, 'Send offer').click();
  await button(facility, 'Send anyway').click();
  await button(facility, 'Revise offer').click();
  await field(facility, 'Rate per hour').fill('310');
  await button(facility, 'Send revised offer').click();
  await button(facility, 'Send anyway').click();
  await expect(facility.getByTestId('earlier offer')).toHaveText([
    /\$300\/hour.*Revised/,
    /\$275\/hour.*Declined/,
  ]);
  await inspect(facility, 'applicant-offered');

  await radiologist.reload();
  await button(radiologist, 'Accept offer').click();
  await expect(radiologist.getByRole('dialog')).toContainText('$310/hour');
  await inspect(radiologist, 'accept');
  await button(radiologist, 'Accept').click();
  await expect(radiologist).toHaveURL(/\/agreements\//);

  await facility.goto(`/applications/${id}`);
  await expect(shown(facility, 'Offer accepted · your turn to sign')).toBeVisible();
  await inspect(facility, 'applicant-accepted');
  expect((await client.get(`/applications/${id}`)).offer).toMatchObject({
    startOn,
    endOn: day(2),
    expectedQuantity: 24,
  });
  expect(await client.get(`/postings/${posting.id}`)).toMatchObject({
    status: 'open',
    rateCents: 30_000,
    openDays: [day(3), day(4)],
  });
});

test('a lost reply sends one offer, and offers and applications can be taken back', async ({
  open,
  api,
}) => {
  const client = await api('facility@example.com');
  const posting = await postJob(client, { startOn: await dayFromNow(client, -3) });
  const { id } = await applyTo(await api('radiologist@example.com'), posting);
  const facility = await open('facility@example.com', `/applications/${id}/offer`);
  await expect(shown(facility, 'The posted start date has passed.')).toBeVisible();

  await facility.route(
    '**/offers',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await button(facility, 'Send offer').click();
  await expect(shown(facility, 'Offer sent · waiting for the radiologist')).toBeVisible();
  expect((await client.get(`/applications/${id}`)).offers).toMatchObject([
    { status: 'sent', startOn: await dayFromNow(client, 0) },
  ]);
  await button(facility, 'Withdraw').click();
  await inDialog(facility, 'Withdraw offer').click();
  await expect(shown(facility, 'Offer withdrawn · your turn')).toBeVisible();

  const radiologist = await open('radiologist@example.com', `/applications/${id}`);
  await button(radiologist, 'Withdraw application').click();
  await inDialog(radiologist, 'Withdraw').click();
  await expect(button(radiologist, 'Apply again')).toBeVisible();
  await inspect(radiologist, 'withdrawn');
  await button(radiologist, 'Apply again').click();
  await radiologist
    .getByRole('button', { name: /^Apply/ })
    .filter({ visible: true })
    .click();
  await button(radiologist, 'Send application').click();
  await expect(button(radiologist, 'See your application')).toBeVisible();

  await facility.reload();
  await expect(shown(facility, 'Applied · your turn')).toBeVisible();
  await button(facility, 'Decline').click();
  await inDialog(facility, 'Decline applicant').click();
  await expect(shown(facility, 'Not selected')).toBeVisible();
  await facility.goto(`/applications/${id}/offer`);
  await expect(shown(facility, 'You declined this applicant.')).toBeVisible();
});

test('a guarantee claim is opened and settled, and the next offer shows no fee', async ({
  open,
  api,
}) => {
  const client = await api('facility@example.com');
  const agreement = await startWork(
    client,
    await api('radiologist@example.com'),
    jobsByType.permanent,
  );
  const facility = await open('facility@example.com', `/agreements/${agreement.id}`);
  await button(facility, /^Replacement guarantee/).click();
  await field(facility, 'Why they left').fill('Moved abroad.');
  await button(facility, 'Open a claim').click();
  await expect(shown(facility, 'Choose their last day.')).toBeVisible();
  await button(facility, /^Their last day/).click();
  await pickDays(facility, agreement.startOn);
  await inspect(facility, 'guarantee');
  await button(facility, 'Open a claim').click();
  await inDialog(facility, 'Open claim').click();
  await expect(facility.getByTestId('claim')).toContainText('Day 0 of 90');

  const operator = await open('operator@example.com', '/cases/claims');
  const claim = operator.getByTestId('claim').filter({ hasText: 'Moved abroad.' });
  await expect(claim).toContainText('$75,000.00');
  await inspect(operator, 'claims');
  await claim.getByRole('button', { name: 'Replace' }).click();
  await inDialog(operator, 'Grant replacement').click();
  await expect(claim).toHaveCount(0);

  await applyTo(
    await api('radiologist2@example.com'),
    await client.get(`/postings/${agreement.postingId}`),
  );
  await facility.reload();
  await expect(button(facility, 'Ask for a credit instead')).toBeVisible();
  await inspect(facility, 'claim-settled');
  await button(facility, 'See applicants').click();
  await button(facility, 'Make offer').click();
  await field(facility, 'First-year base salary').fill('650,000');
  await expect(facility.getByTestId('fee line')).toHaveText('Placement fee: $0.00');
  await expect(sumRow(facility, 'Placement fee, waived')).toContainText('$0.00');
  await inspect(facility, 'send-offer-free');
  await button(facility, 'Send offer').click();
  await expect(shown(facility, 'Offer sent · waiting for the radiologist')).toBeVisible();
});
