import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { monthOf, plusDays } from '@/helpers/calendar/days';
import { closingDay, plusMonths } from '@/helpers/calendar/months';
import { facilities } from '../../server/accounts/tables';
import { invoicePdfJob } from '../../server/billing/deliverInvoice';
import { creditPlacement } from '../../server/billing/placementInvoice';
import { endOfDayIn } from '../../server/platform/clock';
import { confirmedWork, invoicesFor, pay, payoutsFor, skipMonths } from '../support/billing';
import { dayFromNow, hire, jobsByType, offerTo, skipDays } from '../support/hiring';
import { pdfText } from '../support/pdf';
import { useTestServer } from '../support/testServer';
import { logWork, startWork } from '../support/work';

// Rate, unit and quantity, then the offer's fee line and the invoice's work value and fee.
const feeCases = [
  [30000, 'hour', 10, 4500, 300000, 45000],
  [30000, 'hour', 0.25, 4500, 7500, 1125],
  [31250, 'hour', 160, 4688, 5000000, 750000],
  [33333, 'hour', 7.25, 5000, 241664, 36250],
  [33333, 'hour', 21.75, 5000, 724993, 108749],
  [27510, 'hour', 1, 4127, 27510, 4127],
  [30001, 'hour', 0.5, 4500, 15001, 2250],
  [1235, 'read', 1000, 185, 1235000, 185250],
  [1250, 'read', 100, 188, 125000, 18750],
  [810, 'read', 3, 122, 2430, 365],
  [320000, 'shift', 5, 48000, 1600000, 240000],
  [50000000, 'salary', 1, 7500000, 50000000, 7500000],
  [48750010, 'salary', 1, 7312502, 48750010, 7312502],
  [500000000, 'salary', 1, 75000000, 500000000, 75000000],
] as const;

const server = useTestServer();

test('the demo starts with a worked history', async () => {
  const own = await server.facility.all('/invoices');
  expect(own.map(({ kind, status }) => `${kind} ${status}`)).toEqual([
    'monthly open',
    'monthly paid',
    'placement paid',
  ]);
  const stages = (await server.radiologist.all('/earnings')).map(({ stage }) => stage);
  expect(stages).toEqual(['awaitingPayment', 'sent']);
  expect(await server.operator.get('/bank/summary')).toMatchObject({ dueCount: 1, heldCount: 0 });
  await skipMonths(server.facility);
  expect(await server.facility.all('/invoices')).toHaveLength(own.length);
});

test('every worked example is invoiced to the cent', async () => {
  const facility = await server.newFacility();
  await skipMonths(facility);
  const agreements: any[] = [];
  for (const [rateCents, rateUnit] of feeCases) {
    const type = { hour: 'locum', shift: 'partTime', read: 'perRead', salary: 'permanent' }[
      rateUnit
    ];
    const job = { ...jobsByType[type], rateCents };
    const radiologist = await server.newRadiologist();
    agreements.push({ ...(await startWork(facility, radiologist, job)), radiologist });
  }
  await skipDays(facility, 8);
  for (const [index, [, unit, quantity]] of feeCases.entries()) {
    const agreement = agreements[index];
    const log = (entry) => confirmedWork(facility, agreement.radiologist, agreement, entry);
    if (unit === 'read') await log({ reads: quantity });
    for (let day = 0; unit === 'shift' && day < quantity; day++)
      await log({ shifts: 1, workDate: plusDays(agreement.startOn, day) });
    // In several entries where it can be, since a line rounds once, on their sum.
    for (let left: number = quantity, day = 0; unit === 'hour' && left > 0; day++) {
      const hours = Math.min(left, quantity > 24 ? 20 : 7.25);
      await log({ hours, workDate: plusDays(agreement.startOn, day) });
      left -= hours;
    }
  }
  await skipMonths(facility);

  const all = await facility.all('/invoices');
  expect(all.filter(({ kind }) => kind === 'monthly')).toHaveLength(1);
  for (const [index, [, unit, quantity, offerFeeCents, work, feeCents]] of feeCases.entries()) {
    const lines = all.flatMap((one) => one.lines);
    expect(lines.filter((line) => line.agreementId === agreements[index].id)).toMatchObject([
      { quantity, offerFeeCents, feeCents, lineTotalCents: unit === 'salary' ? 0 : work },
    ]);
  }
  for (const { totalCents, lines } of all)
    expect(totalCents).toBe(lines.reduce((sum, one) => sum + one.lineTotalCents + one.feeCents, 0));
});

test("a month closes at the facility's own midnight", async () => {
  const [west, east] = [await server.newFacility(), await server.newFacility()];
  await server.ctx.db
    .update(facilities)
    .set({ timeZone: 'America/New_York' })
    .where(eq(facilities.id, east.user.facilityId));
  const radiologist = await server.newRadiologist();
  for (const facility of [west, east])
    await confirmedWork(facility, radiologist, await startWork(facility, radiologist));
  const first = closingDay(monthOf(await dayFromNow(west, 0)));
  const midnight = Date.parse(endOfDayIn(plusDays(first, -1), 'America/Los_Angeles'));

  await west.post('/demo/clock', { now: new Date(midnight - 600_000).toISOString() });
  expect(await west.all('/invoices')).toEqual([]);
  expect(await east.all('/invoices')).toHaveLength(1);
  await west.post('/demo/clock', { now: new Date(midnight).toISOString() });
  expect(await west.all('/invoices')).toMatchObject([
    { issuedOn: first, dueOn: plusDays(first, 30), totalCents: 276_000, status: 'open' },
  ]);
});

test('late work is invoiced on the 8th without the new month’s, even if the closes are missed', async () => {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  const agreement = await startWork(facility, radiologist);
  const month = monthOf(agreement.startOn);
  await confirmedWork(facility, radiologist, agreement, { hours: 10 });
  const late = await logWork(radiologist, agreement, { hours: 4 });
  await facility.post(`/timesheet-entries/${late.id}/dispute`, { reason: 'Not on the rota.' });
  await skipMonths(facility);
  const [first] = await facility.all('/invoices');

  await facility.post(`/timesheet-entries/${late.id}/confirm`);
  await confirmedWork(facility, radiologist, agreement, { workDate: closingDay(month), hours: 1 });
  await skipMonths(facility, 3);
  expect(await invoicesFor(facility, agreement)).toMatchObject([
    { ...first, totalCents: 345_000 },
    {
      periodMonth: month,
      issuedOn: plusDays(closingDay(month), 7),
      dueOn: plusDays(closingDay(month), 37),
      lines: [{ workMonth: month, lineTotalCents: 120_000, feeCents: 18_000 }],
    },
    {
      periodMonth: plusMonths(month, 1),
      issuedOn: closingDay(plusMonths(month, 1)),
      lines: [{ workMonth: plusMonths(month, 1), lineTotalCents: 30_000, feeCents: 4500 }],
    },
  ]);
});

test("an invoice's PDF is made once, mailed once, and open to its facility alone", async () => {
  const facility = await server.newFacility();
  const radiologist = await server.newRadiologist({ fullName: 'Łucja Nguyễn' });
  await confirmedWork(facility, radiologist, await startWork(facility, radiologist), { hours: 10 });
  await skipMonths(facility);
  const [invoice] = await facility.all('/invoices');
  await server.ctx.jobs.enqueue(invoicePdfJob, invoice, invoice);

  const mail = await server.mailTo(`billing.${facility.user.email}`);
  expect(mail).toMatchObject([{ subject: `Invoice ${invoice.number} for $3,450.00` }]);
  expect(await facility.get(`/invoices/${invoice.id}`)).toEqual({
    ...invoice,
    billingEmail: `billing.${facility.user.email}`,
    mailing: 'sent',
    canTakeBackPayment: false,
    reversiblePaymentIds: [],
    canTakeBackWriteOff: false,
    remindedOn: null,
    cancellation: null,
  });
  const pdf = await facility.get(`/files/${invoice.pdfRef}`);
  expect(pdf.equals(mail[0]!.attachments![0]!.content)).toBe(true);
  const text = await pdfText(pdf);
  for (const part of [invoice.number, 'Łucja Nguyễn', '10 hours at $300/hour', '$3,000.00'])
    expect(text).toContain(part);
  for (const part of ['$450.00', '$3,450.00', '$45.00 per hour', 'Do not pay it.'])
    expect(text).toContain(part);

  const statusFor = async (client, path) => (await client.call('GET', path)).status;
  expect(await statusFor(server.operator, `/files/${invoice.pdfRef}`)).toBe(200);
  expect(await statusFor(server.facility2, `/files/${invoice.pdfRef}`)).toBe(404);
  expect(await statusFor(radiologist, `/files/${invoice.pdfRef}`)).toBe(404);
  expect(await statusFor(server.facility2, `/invoices/${invoice.id}`)).toBe(404);
  expect(await statusFor(radiologist, '/invoices')).toBe(403);
});

async function placement() {
  const facility = await server.newFacility();
  const { agreement } = await hire(facility, await server.newRadiologist(), jobsByType.permanent);
  const [invoice] = await invoicesFor(facility, agreement);
  return { facility, agreement, invoice };
}

test('a placement is credited once: nothing is due if unpaid, and a refund if paid', async () => {
  const [unpaid, paid] = [await placement(), await placement()];
  await pay(server.operator, paid.invoice);
  expect(await payoutsFor(server.operator, paid.agreement)).toEqual([]);
  const credit = ({ agreement }) =>
    server.ctx.transaction(() => creditPlacement(server.ctx, agreement.id));
  expect(await credit(unpaid)).toEqual({ refundCents: 0 });
  expect(await credit(paid)).toEqual({ refundCents: 7_500_000 });
  await expect(credit(paid)).rejects.toThrow('has been credited');
  await expect(pay(server.operator, unpaid.invoice)).rejects.toThrow('409');
  expect(await server.operator.delete(`/invoices/${paid.invoice.id}/payment`)).toMatchObject({
    status: 'credited',
    refunds: [],
  });
});

test.each([
  ['void', false, { status: 'void', refundCents: 0 }],
  ['credit', true, { status: 'credited', refundCents: 7_500_000 }],
  ['keep', false, { status: 'open', refundCents: 0 }],
])(
  'a cancelled placement waits for the operator to %s its invoice',
  async (decision, isPaid, end) => {
    const { operator } = server;
    const { facility, agreement, invoice } = await placement();
    const decide = (body) =>
      operator.call('POST', `/cancelled-placements/${invoice.id}/decision`, body);
    expect((await decide({ decision })).status).toBe(409);
    if (isPaid) await pay(operator, invoice);
    await facility.post(`/agreements/${agreement.id}/cancel`, { reason: 'Plans changed.' });
    expect(await operator.all('/cancelled-placements')).toMatchObject([
      { id: invoice.id, isUnderReview: true, totalCents: 7_500_000 },
    ]);
    expect(await operator.get('/tab-counts')).toMatchObject({ CancelledPlacements: 1 });
    if (isPaid) expect((await decide({ decision: 'void' })).status).toBe(409);

    expect((await decide({ decision })).body).toMatchObject({ ...end, totalCents: 7_500_000 });
    expect(await operator.all('/cancelled-placements')).toEqual([]);
  },
);

test('the operator sees why a placement was cancelled, and when the same hire is billed anew', async () => {
  const facility = await server.newFacility();
  const radiologist = await server.newRadiologist();
  const { agreement, application } = await hire(facility, radiologist, jobsByType.permanent);
  const [{ id }] = await invoicesFor(facility, agreement);
  const read = () => server.operator.get(`/invoices/${id}`);
  const { billingEmail } = (await facility.get('/me')).facility;
  expect(await read()).toMatchObject({ billingEmail, cancellation: null });

  await radiologist.post(`/agreements/${agreement.id}/cancel`, { reason: 'Wrong start date.' });
  expect((await read()).cancellation).toEqual({
    byName: agreement.radiologistName,
    on: await dayFromNow(facility, 0),
    reason: 'Wrong start date.',
    isHiredAgain: false,
  });
  await radiologist.post(`/offers/${(await offerTo(facility, application)).id}/accept`);
  expect((await read()).cancellation.isHiredAgain).toBe(true);
});
