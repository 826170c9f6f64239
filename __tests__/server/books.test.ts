import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { daysBetween, monthOf, plusDays } from '@/helpers/calendar/days';
import { formatShortDay } from '@/helpers/format/dates';
import { remindToPay } from '../../server/billing/reminders';
import { bankAccount, confirmedWork, receive, skipMonths } from '../support/billing';
import { dayFromNow, hire, jobsByType, skipDays } from '../support/hiring';
import { passDays } from '../support/outages';
import { pdfText } from '../support/pdf';
import { useTestServer } from '../support/testServer';
import { startWork } from '../support/work';

const server = useTestServer();

const change = async (facility, changes) =>
  facility.put('/me/facility', { ...(await facility.get('/me')).facility, ...changes });

/** 7.25 hours on each of two days at $333.33: $4,833.29 of work and a fee of $724.99. */
async function worked(details = {}) {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  await change(facility, details);
  await radiologist.put('/me/payout-details', bankAccount);
  await skipMonths(facility);
  const agreement = await startWork(facility, radiologist, {
    rateCents: 33_333,
    siteName: 'North Wing',
  });
  await skipDays(facility, 3);
  const log = (days: number) =>
    confirmedWork(facility, radiologist, agreement, {
      hours: 7.25,
      workDate: plusDays(agreement.startOn, days),
    });
  const contactMail = () => server.mailTo(`billing.${facility.user.email}`);
  return {
    facility,
    radiologist,
    agreement,
    entries: [await log(0), await log(2)] as const,
    contactMail,
  };
}

async function invoiced(details = {}) {
  const scene = await worked(details);
  await skipMonths(scene.facility);
  const [invoice] = await scene.facility.all('/invoices');
  const voidIt = (entryIds: string[] = [], { id } = invoice) =>
    server.operator.post(`/invoices/${id}/void`, { reason: 'Logged twice.', entryIds });
  return { ...scene, invoice, voidIt };
}

test('an invoice carries both addresses, the PO number, the site and the days worked', async () => {
  const billingAddress = '12 Orchard Road\nFresno, CA 93701';
  const { facility, invoice, entries, contactMail } = await invoiced({
    billingAddress,
    poNumber: 'PO-7781',
  });
  const workDays = entries.map(({ workDate }) => workDate);
  expect(invoice).toMatchObject({ facilityAddress: billingAddress, lines: [{ workDays }] });
  const text = await pdfText(await facility.get(`/files/${invoice.pdfRef}`));
  const days = workDays.map((day) => formatShortDay(day, day)).join(' and ');
  for (const part of [
    'Demo Marketplace, Inc.',
    '1 Example Plaza',
    '12 Orchard Road',
    'PO-7781',
    'North Wing',
    `Worked ${days}`,
  ])
    expect(text).toContain(part);
  expect((await contactMail())[0]!.text).toContain('PO number: PO-7781');

  // As an app of release 1.0.0 saves the profile.
  await change(facility, { billingAddress: undefined, poNumber: undefined });
  expect((await facility.get('/me')).facility).toMatchObject({
    billingAddress,
    poNumber: 'PO-7781',
  });
  await change(facility, { poNumber: '' });
  expect((await facility.get(`/invoices/${invoice.id}`)).poNumber).toBe('PO-7781');
});

test('a wrong invoice is reissued without its wrong entry, and no work is earned twice', async () => {
  const { operator } = server;
  const { facility, radiologist, agreement, entries, invoice, voidIt, contactMail } =
    await invoiced();
  expect(invoice.totalCents).toBe(555_828);
  await skipDays(facility, 40);
  await change(facility, { poNumber: 'PO-2' });
  await expect(voidIt([invoice.id])).rejects.toThrow('Name only entries');
  await receive(operator, invoice, 100);
  await expect(voidIt()).rejects.toThrow('has a payment');
  await operator.delete(`/invoices/${invoice.id}/payment`);

  await voidIt([entries[1].id]);
  await expect(voidIt()).rejects.toThrow('is void');
  const [reissue, voided] = await facility.all('/invoices');
  expect(voided).toMatchObject({
    status: 'void',
    balanceCents: 0,
    lines: invoice.lines,
    replacedBy: { id: reissue.id },
  });
  expect(reissue).toMatchObject({
    lineTotalCents: 241_664,
    feeCents: 36_250,
    dueOn: invoice.dueOn,
    poNumber: 'PO-2',
    replaces: { number: invoice.number },
    lines: [{ workDays: [entries[0].workDate] }],
  });
  expect(await radiologist.all(`/agreements/${agreement.id}/timesheet-entries`)).toMatchObject([
    { status: 'disputed', invoice: null, isWithOperator: false },
    { status: 'confirmed', invoice: { id: reissue.id } },
  ]);
  expect(await radiologist.all('/earnings')).toMatchObject([{ amountCents: 241_664 }]);
  expect((await radiologist.get('/earnings/summary')).comingCents).toBe(241_664);
  const notice = (await contactMail()).find(
    ({ subject }) => subject === `Invoice ${invoice.number} was voided`,
  );
  expect(notice!.text).toContain(
    `Do not pay its $5,558.28. Invoice ${reissue.number} for $2,779.14 replaces it`,
  );

  // The facility had already sent the first total.
  expect(await receive(operator, invoice, 555_828)).toMatchObject({
    id: reissue.id,
    status: 'paid',
    refundCents: 277_914,
  });
  expect(await radiologist.all('/payouts')).toMatchObject([{ amountCents: 241_664 }]);

  await facility.post(`/timesheet-entries/${entries[1].id}/confirm`);
  await skipMonths(facility);
  const [later] = await facility.all('/invoices');
  expect(later).toMatchObject({ lineTotalCents: 241_664, replaces: null });
  expect(await voidIt([entries[1].id], later)).toMatchObject({ replacedBy: null });
  expect(await receive(operator, later, 500)).toMatchObject({ refunds: [{ cause: 'void' }] });
});

test('the billing contact is reminded on the due date and weekly after, until it is paid', async () => {
  const { facility, invoice, contactMail } = await invoiced();
  const reminders = async () =>
    (await contactMail())
      .map(({ subject }) => subject)
      .filter((subject) => subject.startsWith('Reminder'));
  const counts: number[] = [];
  for (const late of [-1, 0, 0.01, 6, 7, 30, 34]) {
    await skipDays(facility, daysBetween(await dayFromNow(facility, 0), invoice.dueOn) + late);
    counts.push((await reminders()).length);
    if (late === 6) await receive(server.operator, invoice, 553_328);
  }
  expect(counts).toEqual([0, 1, 1, 1, 2, 3, 3]);
  expect(new Set(await reminders())).toEqual(
    new Set([
      `Reminder: $5,558.28 on invoice ${invoice.number} is due today`,
      `Reminder: $25.00 on invoice ${invoice.number} is overdue`,
    ]),
  );
  passDays(server.ctx, 1);
  await Promise.all([1, 2, 3].map(() => remindToPay(server.ctx)));
  expect(await reminders()).toHaveLength(4);
  await receive(server.operator, invoice, 2500);
  await skipDays(facility, 7);
  expect(await reminders()).toHaveLength(4);
});

test('a cancelled placement gets no reminder while it is under review, and is not reissued', async () => {
  const facility = await server.newFacility();
  const { agreement } = await hire(facility, await server.newRadiologist(), jobsByType.permanent);
  await facility.post(`/agreements/${agreement.id}/cancel`, { reason: 'Plans changed.' });
  await server.ctx.jobs.drain();
  await skipDays(facility, 31);
  expect(await server.mailTo(`billing.${facility.user.email}`)).toHaveLength(1);
  const [{ id }] = await facility.all('/invoices');
  await expect(server.operator.post(`/invoices/${id}/void`, { reason: 'No.' })).rejects.toThrow(
    '403',
  );
});

test('Billing is searched, filtered, summed and exported, each facility its own', async () => {
  const { operator, facility2 } = server;
  const { facility, invoice } = await invoiced({ name: 'Zebulon Imaging', poNumber: '=1+1' });
  await skipDays(facility, 30);
  expect((await facility.get('/billing/totals')).overdueCents).toBe(0);
  await skipDays(facility, 1);
  await change(facility, { poNumber: '' });
  await hire(
    facility,
    await server.newRadiologist({ fullName: 'Quincy Ødegård' }),
    jobsByType.permanent,
  );
  await receive(operator, invoice, 55_828, { reference: 'CHECK 90417' });

  const found = async (client, query) =>
    (await client.get(`/invoices?${new URLSearchParams(query).toString()}`)).items.map(
      ({ totalCents }) => totalCents,
    );
  for (const search of [invoice.number.toLowerCase(), '$5,558.28', 'north w', '=1+', '90417'])
    expect(await found(facility, { search }), search).toEqual([555_828]);
  expect(await found(facility, { search: 'quincy' })).toEqual([7_500_000]);
  expect(await found(facility, { search: '%' })).toEqual([]);
  expect(await found(facility, { overdue: true })).toEqual([555_828]);
  expect(await found(operator, { search: 'zebulon' })).toEqual([7_500_000, 555_828]);
  expect(await found(facility2, { facilityId: invoice.facilityId })).toEqual([]);
  expect((await facility2.get(`/billing/totals?facilityId=${invoice.facilityId}`)).count).toBe(0);
  expect(await facility.get('/billing/totals')).toEqual({
    count: 2,
    invoicedCents: 8_055_828,
    balanceCents: 8_000_000,
    overdueCents: 500_000,
  });
  expect(parse(await facility.get('/billing/csv'), { bom: true, columns: true })).toMatchObject([
    { Radiologists: 'Quincy Ødegård', Balance: '75000.00' },
    {
      Invoice: invoice.number,
      'PO number': "'=1+1",
      Total: '5558.28',
      Received: '558.28',
      Balance: '5000.00',
    },
  ]);
});

test("the operator's books and look-up follow one month's work to the bank", async () => {
  const { operator } = server;
  for (const { id, balanceCents } of (await operator.get('/invoices?status=open')).items)
    await receive(operator, { id }, balanceCents);
  await operator.post('/bank/files');
  const books = () => operator.get('/books');
  const { facility, radiologist, agreement } = await worked({ name: 'Yarrow Clinic' });
  expect(await facility.get('/billing/uninvoiced')).toMatchObject({
    workCents: 483_329,
    feeCents: 72_499,
    lines: [{ quantity: 14.5 }],
  });
  expect((await books()).payOwed).toEqual({
    uninvoicedCents: 483_329,
    awaitingPaymentCents: 0,
    scheduledCents: 0,
    failedCents: 0,
  });

  await skipMonths(facility);
  const [invoice] = await facility.all('/invoices');
  await receive(operator, invoice, 553_328);
  const ages: unknown[] = [];
  for (const days of [30, 1, 29, 1, 30, 29, 1]) {
    await skipDays(facility, days);
    ages.push(...Object.entries((await books()).receivables).filter(([, cents]) => cents > 0));
  }
  expect(ages).toEqual(
    ['notDue', 'upTo30', 'upTo30', 'upTo60', 'upTo90', 'upTo90', 'over90'].map((age) => [
      `${age}Cents`,
      2500,
    ]),
  );
  expect(await books()).toMatchObject({
    partPaymentsCents: 553_328,
    payOwed: { uninvoicedCents: 0, awaitingPaymentCents: 483_329 },
  });

  const lookUp = async (kind: string, search: string) =>
    (await operator.get(`/look-up/${kind}?search=${encodeURIComponent(search)}`)).items;
  expect(await lookUp('facilities', 'yarrow')).toMatchObject([
    { balanceCents: 2500, overdueCents: 2500, isClosed: false },
  ]);
  expect(await lookUp('people', 'yarrow')).toMatchObject([
    { email: facility.user.email, radiologist: null },
  ]);
  expect(await lookUp('people', radiologist.user.email)).toMatchObject([
    { radiologist: { comingCents: 483_329, sentCents: 0, needsBankDetails: false } },
  ]);
  for (const search of ['yarrow', agreement.id])
    expect(await lookUp('agreements', search)).toMatchObject([
      { id: agreement.id, rateCents: 33_333 },
    ]);

  const { paidOn } = await operator.post(`/invoices/${invoice.id}/write-off`, {
    reason: 'Wire fee.',
  });
  await receive(operator, invoice, 700);
  const { months, ...owed } = await books();
  expect(months[0]).toEqual({
    month: monthOf(paidOn!),
    feesCents: 69_999,
    writtenOffCents: 2500,
    receivedCents: 700,
    refundedCents: 0,
    paidOutCents: 0,
  });
  expect(owed).toMatchObject({
    partPaymentsCents: 0,
    payOwed: { awaitingPaymentCents: 0, scheduledCents: 483_329 },
  });
});
