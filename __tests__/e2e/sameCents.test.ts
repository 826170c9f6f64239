import { plusDays } from '@/helpers/calendar/days';
import { confirmedWork, entriesIn, invoicesFor, pay, skipMonths } from '../support/billing';
import { sumRow, card } from '../support/billingScreens';
import { button, expect, shown, test } from '../support/browser';
import { applyTo, dayFromNow, jobsByType, postJob } from '../support/hiring';
import { signBoth } from '../support/work';

// Each rate's fee falls between two cents. The sums were worked out apart from the code.
const journeys = [
  {
    type: 'locum',
    rateCents: 33_333,
    rate: '$333.33/hour',
    feeLine: 'Platform fee 15%: $50.00 per hour',
    work: { entry: { hours: 7.25 }, label: '7.25 hours', value: '$2,416.64', cents: 241_664 },
    fee: '$362.50',
    total: '$2,779.14',
  },
  {
    type: 'partTime',
    rateCents: 320_010,
    rate: '$3,200.10/shift',
    feeLine: 'Platform fee 15%: $480.02 per shift',
    work: {
      entry: { hours: 16, shifts: 2 },
      label: '2 shifts',
      value: '$6,400.20',
      cents: 640_020,
    },
    fee: '$960.03',
    total: '$7,360.23',
  },
  {
    type: 'perRead',
    rateCents: 1235,
    rate: '$12.35/read',
    feeLine: 'Platform fee 15%: $1.85 per read',
    work: { entry: { reads: 1000 }, label: '1,000 reads', value: '$12,350.00', cents: 1_235_000 },
    fee: '$1,852.50',
    total: '$14,202.50',
  },
  {
    type: 'permanent',
    rateCents: 48_750_010,
    rate: '$487,500.10/year',
    feeLine: 'Placement fee: $73,125.02',
    fee: '$73,125.02',
    total: '$73,125.02',
  },
];

for (const { type, rateCents, rate, feeLine, work, fee, total } of journeys) {
  test(`a ${type} job keeps its cents from posting to payout`, async ({ api, open }) => {
    const member = await api('facility@example.com');
    const doctor = await api('radiologist@example.com');
    const operator = await api('operator@example.com');
    const startOn = await dayFromNow(member, 0);
    const title = 'Follow the cents';
    const job = { startOn, endOn: plusDays(startOn, 30), ...jobsByType[type], rateCents, title };
    const posting = await postJob(member, job);
    const radiologist = await open('radiologist@example.com');
    await expect(button(radiologist, new RegExp(title)).getByTestId('rate')).toHaveText(rate);

    const application = await applyTo(doctor, posting);
    const facility = await open('facility@example.com', `/applications/${application.id}/offer`);
    await expect(shown(facility, feeLine)).toBeVisible();
    const sent = facility.waitForResponse((reply) => reply.url().endsWith('/offers'));
    await button(facility, 'Send offer').click();
    const offer = await (await sent).json();
    const agreement = await signBoth(
      member,
      doctor,
      await doctor.post(`/offers/${offer.id}/accept`),
    );
    await facility.goto(`/agreements/${agreement.id}`);
    await expect(facility.getByRole('main').filter({ visible: true })).toContainText(rate);
    await expect(facility.getByRole('main').filter({ visible: true })).toContainText(feeLine);

    if (work) {
      await confirmedWork(member, doctor, agreement, work.entry);
      await skipMonths(member);
    }
    const [invoice] = await invoicesFor(member, agreement);
    await facility.goto(`/billing/${invoice.id}`);
    await expect(card(facility, 'invoice', invoice.number)).toContainText(total);
    await expect(sumRow(facility, work ? 'Platform fee 15%' : 'Placement fee')).toContainText(fee);
    await expect(shown(facility, `The offer showed “${feeLine}”`)).toBeVisible();

    await pay(operator, invoice);
    const payouts = (await doctor.all('/payouts')).filter(
      (one) => one.agreementId === agreement.id,
    );
    expect(payouts).toMatchObject(work ? [{ amountCents: work.cents }] : []);
    if (!work) return;
    await expect(sumRow(facility, `${work.label} at ${rate}`)).toContainText(work.value);
    const file = await operator.post('/bank/files');
    const { content } = await operator.post(`/bank/files/${file.id}/download`);
    expect(entriesIn(content).at(-1)).toMatchObject({ amountCents: work.cents });
    await radiologist.goto('/payouts');
    await expect(card(radiologist, 'earning', title)).toContainText(work.value);
  });
}
