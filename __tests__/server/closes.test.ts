import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { monthOf, plusDays } from '@/helpers/calendar/days';
import { closingDay, plusMonths } from '@/helpers/calendar/months';
import { formatMonth } from '@/helpers/format/dates';
import { formatInvoiceSubject } from '@/helpers/format/invoices';
import { closeMonths } from '../../server/billing/closeMonths';
import { nextBankingDay } from '../../server/billing/nacha/bankingDays';
import { monthCloses } from '../../server/billing/tables';
import { createContext } from '../../server/platform/context';
import { unconfirmEntry } from '../../server/workflows/unconfirmEntry';
import { confirmedWork, invoicesFor, skipMonths } from '../support/billing';
import { skipDays } from '../support/hiring';
import { useTestServer } from '../support/testServer';
import { startWork } from '../support/work';

const server = useTestServer();

/** Last month's work, confirmed on the 1st. */
async function confirmedOnTheFirst() {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  const agreement = await startWork(facility, radiologist);
  await skipMonths(facility);
  const entry = await confirmedWork(facility, radiologist, agreement);
  const month = monthOf(agreement.startOn);
  return { facility, radiologist, agreement, entry, month, eighth: plusDays(closingDay(month), 7) };
}

test('work confirmed on the 1st is invoiced once on the 8th, under its own month', async () => {
  const { facility, radiologist, agreement, month, eighth } = await confirmedOnTheFirst();
  const { unbilled } = await radiologist.get('/earnings/summary');
  expect(unbilled).toMatchObject([
    { nextStepOn: eighth, expectedOn: nextBankingDay(plusDays(eighth, 30)) },
  ]);
  await skipDays(facility, 6);
  expect(await invoicesFor(facility, agreement)).toEqual([]);
  await Promise.all([skipDays(facility, 1), closeMonths(server.ctx), closeMonths(server.ctx)]);

  await confirmedWork(facility, radiologist, agreement, { hours: 1 });
  await confirmedWork(facility, radiologist, agreement, { workDate: eighth });
  await skipMonths(facility);
  const invoices = await invoicesFor(facility, agreement);
  const next = plusMonths(month, 1);
  expect(invoices.map((invoice) => [invoice.issuedOn, formatInvoiceSubject(invoice)])).toEqual([
    [eighth, formatMonth(month)],
    [closingDay(next), `${formatMonth(month)} and ${formatMonth(next)}`],
  ]);
  for (const { id, number, lines } of invoices)
    for (const line of lines)
      expect(
        await radiologist.all(`/agreements/${agreement.id}/timesheet-entries?lineId=${line.id}`),
      ).toMatchObject([{ quantity: line.quantity, invoice: { id, number } }]);
});

test.each([3, 8, 20])('an upgrade on day %i of a month backdates no invoice', async (date) => {
  const { facility, agreement, month, eighth } = await confirmedOnTheFirst();
  await server.ctx.db
    .update(monthCloses)
    .set({ closedThrough: month })
    .where(eq(monthCloses.facilityId, facility.user.facilityId));
  await skipDays(facility, date - 1);
  await skipMonths(facility);
  expect(await invoicesFor(facility, agreement)).toMatchObject([
    { issuedOn: date < 8 ? eighth : closingDay(plusMonths(month, 1)) },
  ]);
});

const unconfirm = (client, { id }) => client.call('POST', `/timesheet-entries/${id}/unconfirm`);

test('a confirmation can be taken back until it is invoiced', async () => {
  const { facility, radiologist, agreement, entry } = await confirmedOnTheFirst();
  const kept = await confirmedWork(facility, radiologist, agreement, { hours: 2 });
  expect((await unconfirm(server.facility2, entry)).status).toBe(404);
  expect((await unconfirm(facility, entry)).body).toMatchObject({
    status: 'submitted',
    confirmedAt: null,
  });
  expect((await unconfirm(facility, entry)).status).toBe(409);
  expect(await server.mailTo(radiologist.user.email)).toContainEqual(
    expect.objectContaining({ subject: `Confirmation taken back: ${agreement.title}` }),
  );
  await skipDays(facility, 7);
  expect(await invoicesFor(facility, agreement)).toMatchObject([{ totalCents: 69_000 }]);
  expect(await unconfirm(facility, kept)).toMatchObject({
    status: 409,
    body: { detail: expect.stringContaining('invoiced') },
  });
});

/** The server's parts on another day, on which no sweep has run. */
function contextOn(day: string) {
  const now = () => `${day}T17:00:00.000Z`;
  return createContext(
    { ...server.ctx, clock: { now, realNow: now } },
    { enqueue: async () => {} } as any,
    server.ctx.reactions,
  );
}

test('taking back neither slips in before a missed close nor races a running one', async () => {
  const { facility, radiologist, agreement, entry, eighth } = await confirmedOnTheFirst();
  const ctx = contextOn(eighth);
  const member: any = { role: 'facility', facilityId: facility.user.facilityId };
  await expect(ctx.transaction(() => unconfirmEntry(ctx, member, entry.id))).rejects.toThrow(
    'invoiced',
  );

  const racing = [entry];
  for (const hours of [1, 2, 4])
    racing.push(await confirmedWork(facility, radiologist, agreement, { hours }));
  const replies = racing.map((each) => unconfirm(facility, each));
  await Promise.all([...replies, Promise.race(replies).then(() => closeMonths(ctx))]);
  const entries = await facility.all(`/agreements/${agreement.id}/timesheet-entries`);
  expect(entries.map(({ invoice }) => invoice !== null)).toEqual(
    entries.map(({ status }) => status === 'confirmed'),
  );
});
