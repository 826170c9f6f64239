import { plusDays } from '@/helpers/calendar/days';
import { formatAmount, formatMoney } from '@/helpers/format/money';
import { invoicesFor, pay, skipMonths } from '../support/billing';
import { card, sumRow } from '../support/billingScreens';
import {
  button,
  countTaps,
  expect,
  field,
  inspect,
  pickDays,
  shown,
  test,
} from '../support/browser';
import { applyTo, mondayNextMonth, postJob, skipDays } from '../support/hiring';
import { rateCases } from '../support/otherRates';
import { chooseDates, expectToast, publish, radio, tick } from '../support/postingForm';
import { signBoth } from '../support/work';

const [email, doctor] = ['facility@example.com', 'radiologist@example.com'];

test('four prices are posted in at most 16 taps, and hired with one offer and two signatures', async ({
  open,
  api,
}) => {
  const client = await api(email);
  const page = await open(email, '/postings');
  const taps = await countTaps(page);
  await button(page, 'Post a job').click();
  await radio(page, 'Per-read').click();
  await radio(page, 'By modality').click();
  for (const [modality, price] of Object.entries({
    'X-ray': '12',
    Ultrasound: '28',
    CT: '$45/study',
    MRI: '60',
  })) {
    await field(page, modality).click();
    await page.keyboard.type(price);
  }
  await expect(page.getByTestId('you pay: CT')).toHaveText('$51.75');
  await inspect(page, 'post-prices');
  await button(page, /^Dates:/).click();
  await radio(page, 'Ongoing').click();
  await pickDays(page, await mondayNextMonth(client));
  await button(page, 'Done').click();
  await tick(page, 'Neuro');
  const posting = await publish(page, client);
  expect(await taps()).toBeLessThanOrEqual(16);
  expect(posting).toMatchObject({
    rateCents: 1200,
    modalities: ['xray', 'ct', 'mri', 'ultrasound'],
  });

  const radiologist = await open(doctor, '/jobs');
  await expect(button(radiologist, /Overflow reads/).getByTestId('other rates')).toHaveText(
    '$2 more for STAT',
  );
  await inspect(radiologist, 'feed-prices');
  await radiologist.goto(`/jobs/${posting.id}`);
  await expect(card(radiologist, 'prices', '')).toHaveText('$12X-ray$28Ultrasound$45CT$60MRI');
  await button(radiologist, 'Apply').click();
  await button(radiologist, 'Send application').click();
  await button(radiologist, 'See your application').click();

  await page.goto(`/postings/${posting.id}`);
  await button(page, 'Make offer').click();
  await field(page, 'CT').fill('44');
  await expect(shown(page, 'Platform fee 15%: $1.80 per read')).toBeInViewport();
  await expect(
    shown(page, '$4.20 per ultrasound read · $6.60 per CT read · $9.00 per MRI read'),
  ).toBeInViewport();
  await inspect(page, 'offer-prices');
  await button(page, 'Send offer').click();
  await button(page, 'Send the lower offer').click();
  await expect(shown(radiologist, 'CT: $1 below the posted $45.')).toBeVisible();
  await inspect(radiologist, 'received-prices');
  await button(radiologist, 'Accept offer').click();
  await button(radiologist, 'Accept').click();
  await button(page, 'Read and sign').click();
  await expect(shown(page, /The main rate is the price of: X-ray\./)).toBeVisible();
  for (const signer of [radiologist, page]) {
    await button(signer, 'Sign agreement').click();
    await signer.getByRole('dialog').getByRole('textbox').fill('Some Signer');
    await signer.getByRole('dialog').getByRole('button', { name: /sign/i }).click();
    await expect(signer.getByRole('dialog')).toHaveCount(0);
  }
  expect(await client.all(`/postings/${posting.id}/applications`)).toMatchObject([
    { agreement: { status: 'signed' } },
  ]);
});

test('shift work takes further rates, which its draft keeps', async ({ open, api }) => {
  const client = await api(email);
  const monday = await mondayNextMonth(client);
  const page = await open(email, '/post');
  await field(page, 'Rate').fill('3200/shift');
  await chooseDates(page, [plusDays(monday, 3), plusDays(monday, 6)]);
  await tick(page, 'Neuro', 'CT');
  await button(page, 'Weekend, holiday and call rates').click();
  await field(page, 'Weekend shift').fill('4k');
  await field(page, 'Holiday shift').fill('5,000');
  await button(page, 'Another holiday').click();
  await pickDays(page, plusDays(monday, 6));
  await field(page, 'Extra wRVU').fill('42.5');
  await button(page, 'Publish').click();
  await expect(field(page, 'wRVUs included a day')).toBeFocused();
  await page.keyboard.type('60');
  await expect(shown(page, 'Draft saved')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Weekend shift')).toHaveValue('$4,000');
  await inspect(page, 'post-other-rates');
  expect((await publish(page, client)).otherRates).toEqual([
    { kind: 'weekend', rateCents: 400_000 },
    { kind: 'holiday', rateCents: 500_000, days: expect.arrayContaining([plusDays(monday, 6)]) },
    { kind: 'extraWrvu', rateCents: 4250, included: 60 },
  ]);
});

test('with every rate at once, the pinned fee leaves a small phone room for the form', async ({
  open,
  api,
}) => {
  const kinds = ['weekend', 'extraHour', 'call', 'callBack'];
  const posting = await postJob(await api(email), {
    ...{ rateUnit: 'shift', shiftHours: 10, rateCents: 320_033 },
    otherRates: [
      ...kinds.map((kind) => ({ kind, rateCents: 35_033 })),
      { kind: 'extraWrvu', rateCents: 4255, included: 60 },
    ],
  });
  const { id } = await applyTo(await api(doctor), posting);
  const page = await open(email, `/applications/${id}/offer`, {
    viewport: { width: 320, height: 568 },
  });
  expect((await page.getByTestId('fee line').boundingBox())?.y).toBeGreaterThan(400);
  await expect(shown(page, '$6.38 per extra wRVU (exactly $6.3825)')).toBeVisible();
});

test('every published case reads the same on the offer, the invoice and the payouts', async ({
  open,
  api,
}) => {
  const [client, radiologist, operator] = [
    await api(email),
    await api(doctor),
    await api('operator@example.com'),
  ];
  const page = await open(email, '/postings');
  const hires = [];
  for (const [at, one] of rateCases(await mondayNextMonth(client)).entries()) {
    // One person's day could not hold both jobs' shifts.
    const worker = at === 1 ? await api('radiologist2@example.com') : radiologist;
    const { id } = await applyTo(worker, await postJob(client, one.job));
    await page.goto(`/applications/${id}/offer`);
    const fees = page.getByRole('status').filter({ has: page.getByTestId('fee line') });
    for (const line of one.lines)
      await expect(fees).toContainText(`${formatMoney(line.feeLineCents)} per`);
    if (at === 2)
      await expect(sumRow(page, 'Estimated total')).toContainText(formatMoney(one.totalCents));
    if (at === 1) await inspect(page, 'offer-other-rates');
    await button(page, 'Send offer').click();
    await expectToast(page, 'Your offer is on its way');
    const { offer } = await worker.get(`/applications/${id}`);
    hires.push({
      ...one,
      worker,
      agreement: await signBoth(client, worker, await worker.post(`/offers/${offer.id}/accept`)),
    });
  }
  await skipMonths(operator);
  await skipDays(operator, 20);

  const withCall = hires[3];
  withCall.entries.pop();
  const own = await open(doctor, `/agreements/${withCall.agreement.id}/timesheet`);
  await button(own, 'Log work').click();
  await radio(own, 'Extra wRVU').click();
  await field(own, 'wRVUs').fill('77.31');
  await expect(sumRow(own, '17.31 extra wRVUs at $42.50')).toContainText('$735.68');
  await inspect(own, 'log-other-rate');
  await button(own, 'Submit').click();
  await expect(card(own, 'entry', '17.31 extra wRVUs')).toBeVisible();
  for (const { worker, agreement, entries } of hires) {
    const path = `/agreements/${agreement.id}/timesheet-entries`;
    for (const entry of entries) await worker.post(path, entry);
    for (const { id } of await client.all(path))
      await client.post(`/timesheet-entries/${id}/confirm`);
  }
  await skipMonths(operator);

  const [invoice] = await invoicesFor(client, withCall.agreement);
  await pay(operator, invoice);
  await page.goto(`/billing/${invoice.id}`);
  const tall = { viewport: { width: 390, height: 4000 } };
  const payouts = [
    await open(doctor, '/payouts', tall),
    await open('radiologist2@example.com', '/payouts', tall),
  ];
  for (const { worker, lines } of hires)
    for (const { rateCents, feeLineCents, workCents, feeCents } of lines) {
      const line = card(page, 'invoice line', formatMoney(workCents));
      for (const text of [
        formatAmount(rateCents),
        formatMoney(feeLineCents),
        formatMoney(feeCents),
      ])
        await expect(line).toContainText(text);
      await expect(
        card(payouts[Number(worker !== radiologist)], 'earning', formatMoney(workCents)),
      ).toContainText('Scheduled');
    }
  await inspect(page, 'invoice-rates');
});
