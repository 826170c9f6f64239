import { expect, test } from 'vitest';
import { creditPlacement } from '../../server/billing/placementInvoice';
import {
  bankAccount,
  confirmedWork,
  invoicesFor,
  pay,
  receive,
  skipMonths,
} from '../support/billing';
import { dayFromNow, hire, jobsByType } from '../support/hiring';
import { useTestServer } from '../support/testServer';
import { startWork } from '../support/work';

const server = useTestServer();
const reason = { reason: "The bank's wire fee." };

/** $3,000.00 of work and a fee of $450.00. */
async function invoiced() {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  await radiologist.put('/me/payout-details', bankAccount);
  await confirmedWork(facility, radiologist, await startWork(facility, radiologist), { hours: 10 });
  await skipMonths(facility);
  const [invoice] = await facility.all('/invoices');
  return { facility, radiologist, invoice, id: invoice.id };
}

/** A fee of $75,000.00. */
async function placed() {
  const facility = await server.newFacility();
  const { agreement } = await hire(facility, await server.newRadiologist(), jobsByType.permanent);
  const [invoice] = await invoicesFor(facility, agreement);
  const contactMail = () => server.mailTo(`billing.${facility.user.email}`);
  return { facility, agreement, invoice, id: invoice.id, contactMail };
}

const waitingFor = async ({ id }) =>
  (await server.operator.all('/refunds')).filter(({ invoiceId }) => invoiceId === id);

test('a wire that is $25 short is recorded, and its write-off pays the radiologist in full', async () => {
  const { operator } = server;
  const { radiologist, invoice, id } = await invoiced();
  const receivedOn = await dayFromNow(operator, -2);
  await expect(
    receive(operator, invoice, 342_500, { confirmDifferentAmount: false }),
  ).rejects.toThrow('The balance is $3,450.00, so $25.00 stays due.');
  await expect(
    receive(operator, invoice, 1, { receivedOn: await dayFromNow(operator, 2) }),
  ).rejects.toThrow('has not come yet');
  await expect(receive(operator, invoice, 0)).rejects.toThrow('above zero');
  expect(await receive(operator, invoice, 342_500, { receivedOn })).toMatchObject({
    status: 'open',
    balanceCents: 2500,
    payments: [{ amountCents: 342_500, receivedOn }],
  });
  expect(await radiologist.all('/payouts')).toEqual([]);

  expect(await operator.post(`/invoices/${id}/write-off`, reason)).toMatchObject({
    status: 'paid',
    balanceCents: 0,
    writeOff: { amountCents: 2500, ...reason },
  });
  expect(await radiologist.all('/payouts')).toMatchObject([{ amountCents: 300_000 }]);
  await expect(operator.post(`/invoices/${id}/write-off`, reason)).rejects.toThrow('already paid');

  expect(await operator.delete(`/invoices/${id}/payment`)).toMatchObject({
    status: 'open',
    balanceCents: 345_000,
    writeOff: null,
  });
  expect(await radiologist.all('/payouts')).toEqual([]);
});

test('a write-off can take the whole fee, and not a cent of pay', async () => {
  const { operator } = server;
  const { invoice, id } = await invoiced();
  await receive(operator, invoice, 299_999);
  await expect(operator.post(`/invoices/${id}/write-off`, reason)).rejects.toThrow(
    '$450.01 is more than the fee of $450.00',
  );
  await receive(operator, invoice, 1);
  await operator.post(`/invoices/${id}/write-off`, reason);
  await operator.post('/bank/files');
  await expect(operator.delete(`/invoices/${id}/write-off`)).rejects.toThrow('bank file');

  // The fee arrives after all, and the operator keeps it by undoing the write-off.
  expect(await receive(operator, invoice, 45_000)).toMatchObject({ refundCents: 45_000 });
  expect(await operator.delete(`/invoices/${id}/write-off`)).toMatchObject({
    status: 'paid',
    receivedCents: 345_000,
    refunds: [],
  });
});

test('parts that overshoot leave a refund, which waits until it is marked as sent', async () => {
  const { operator } = server;
  const { invoice, id, contactMail } = await placed();
  const [first] = (await receive(operator, invoice, 4_000_000)).payments;
  expect(await receive(operator, invoice, 3_501_000)).toMatchObject({
    status: 'paid',
    refundCents: 1000,
  });
  const [refund] = await waitingFor(invoice);
  expect(refund).toMatchObject({
    amountCents: 1000,
    cause: 'overpaid',
    invoiceNumber: invoice.number,
    mayHaveBeenSent: false,
  });

  const path = `/refunds/${refund!.id}/sent`;
  const replies = await Promise.all(
    [1, 2].map(() => operator.call('POST', path, { reference: 'ACH 9' })),
  );
  expect(replies.map(({ status }) => status).sort((a, b) => a - b)).toEqual([200, 409]);
  expect(await waitingFor(invoice)).toEqual([]);
  expect((await contactMail()).map(({ subject }) => subject)).toContain(
    `Refund of $10.00 for invoice ${invoice.number} was sent`,
  );
  await expect(operator.delete(`/invoices/${id}/payment`)).rejects.toThrow('has been sent');
  expect((await operator.get(`/invoices/${id}`)).reversiblePaymentIds).toEqual([]);

  await operator.delete(path);
  expect(await operator.delete(`/invoices/${id}/payment?paymentId=${first!.id}`)).toMatchObject({
    status: 'open',
    balanceCents: 3_999_000,
    refunds: [],
  });
});

test('a sum recorded twice can be taken back after the payouts have gone, and the first cannot', async () => {
  const { operator } = server;
  const { radiologist, invoice, id } = await invoiced();
  await pay(operator, invoice);
  await operator.post('/bank/files');
  await expect(pay(operator, invoice)).rejects.toThrow('all $3,450.00 becomes a refund');
  expect(await receive(operator, invoice, 345_000)).toMatchObject({ refundCents: 345_000 });
  expect(await operator.delete(`/invoices/${id}/payment`)).toMatchObject({
    status: 'paid',
    refundCents: 0,
  });
  await expect(operator.delete(`/invoices/${id}/payment`)).rejects.toThrow('bank file');
  expect(await radiologist.all('/payouts')).toMatchObject([{ status: 'sent' }]);
});

test('an invoice that stays paid takes its day from the money that still stands', async () => {
  const { operator } = server;
  const { invoice, id } = await invoiced();
  const [wrongDay, firstDay, lastDay] = await Promise.all(
    [-367, -3, -2].map((days) => dayFromNow(operator, days)),
  );
  const { payments } = await receive(operator, invoice, 345_000, { receivedOn: wrongDay });
  await operator.post('/bank/files');
  await receive(operator, invoice, 45_000, { receivedOn: lastDay });
  await receive(operator, invoice, 300_000, { receivedOn: firstDay });
  expect(
    await operator.delete(`/invoices/${id}/payment?paymentId=${payments[0].id}`),
  ).toMatchObject({ status: 'paid', paidOn: lastDay, refundCents: 0 });
});

test('a credit refunds only what was received, and the billing contact hears of it', async () => {
  const { operator, ctx } = server;
  const { agreement, invoice, id, contactMail } = await placed();
  await receive(operator, invoice, 7_497_500);
  await operator.post(`/invoices/${id}/write-off`, reason);
  expect(await ctx.transaction(() => creditPlacement(ctx, agreement.id))).toEqual({
    refundCents: 7_497_500,
  });
  expect(await waitingFor(invoice)).toMatchObject([{ amountCents: 7_497_500, cause: 'credited' }]);
  expect((await operator.get(`/invoices/${id}`)).writeOff).toBeNull();
  expect(await contactMail()).toContainEqual(
    expect.objectContaining({
      subject: `Invoice ${invoice.number} was credited`,
      text: expect.stringContaining('The $74,975.00 that you paid will be refunded.'),
    }),
  );
});

test('money on a void invoice is refunded, whether it came before the void or after', async () => {
  const { operator } = server;
  const { facility, agreement, invoice, id } = await placed();
  await receive(operator, invoice, 1_000_000);
  await facility.post(`/agreements/${agreement.id}/cancel`, { reason: 'Plans changed.' });
  await operator.post(`/cancelled-placements/${id}/decision`, { decision: 'void' });
  expect(await receive(operator, invoice, 6_500_000)).toMatchObject({
    status: 'void',
    balanceCents: 0,
  });
  expect(await waitingFor(invoice)).toMatchObject([
    { amountCents: 6_500_000, cause: 'void' },
    { amountCents: 1_000_000, cause: 'void' },
  ]);
});
