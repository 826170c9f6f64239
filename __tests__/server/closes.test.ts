import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { monthOf, plusDays } from '@/helpers/calendar/days';
import { closingDay, plusMonths } from '@/helpers/calendar/months';
import { formatMonth } from '@/helpers/format/dates';
import { formatInvoiceSubject } from '@/helpers/format/invoices';
import { closeMonths } from '../../server/billing/closeMonths';
import { monthCloses } from '../../server/billing/tables';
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
  expect(unbilled).toMatchObject([{ nextStepOn: eighth }]);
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
