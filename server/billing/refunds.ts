import { and, desc, eq, getTableColumns, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { formatDay } from '@/helpers/format/dates';
import { formatMoney } from '@/helpers/format/money';
import { excessOf, mayHaveLeft } from '@/helpers/rules/ledger';
import type { Page, PageQuery } from '@/types/contract';
import type { RefundCase, RefundQuery, RefundSending } from '@/types/ledger';
import { facilities } from '../accounts/tables';
import type { Operator } from '../platform/actor';
import { audit } from '../platform/audit';
import type { Context } from '../platform/context';
import { refreshScreens } from '../platform/notify';
import { olderThan, toPage } from '../platform/paging';
import { changedMeanwhile, found } from '../platform/problems';
import { bookingDay } from './bookingDay';
import { refunds } from './ledgerTables';
import { lockInvoice } from './moveInvoice';
import { numberOf } from './readInvoices';
import { invoices } from './tables';
import { tellTeamAndContact } from './tellFacility';

type RefundView = RefundCase & { facilityId: string };

/** Makes an invoice's refunds add up to what it received beyond what is owed. Gives the change. */
export async function alignRefunds(ctx: Context, invoiceId: string): Promise<number> {
  const invoice = await lockInvoice(ctx, eq(invoices.id, invoiceId));
  const { status } = invoice;
  const change = excessOf(invoice) - invoice.refundCents;
  if (change > 0) {
    const cause = status === 'void' || status === 'credited' ? status : 'overpaid';
    await ctx.db.insert(refunds).values({ invoiceId, amountCents: change, cause });
  }
  let toCancel = -change;
  for (const { id, amountCents } of invoice.refunds.filter((one) => !mayHaveLeft(one)).reverse()) {
    if (toCancel <= 0) break;
    const isIt = eq(refunds.id, id);
    if (amountCents <= toCancel) await ctx.db.delete(refunds).where(isIt);
    else
      await ctx.db
        .update(refunds)
        .set({ amountCents: amountCents - toCancel })
        .where(isIt);
    toCancel -= amountCents;
  }
  return change;
}

async function selectRefunds(ctx: Context, which: SQL, page: PageQuery): Promise<Page<RefundView>> {
  const rows = await ctx.db
    .select({
      ...getTableColumns(refunds),
      invoice: { position: invoices.position, series: invoices.series },
      facilityId: facilities.id,
      facilityName: invoices.facilityName,
      billingEmail: facilities.billingEmail,
    })
    .from(refunds)
    .innerJoin(invoices, eq(invoices.id, refunds.invoiceId))
    .innerJoin(facilities, eq(facilities.id, invoices.facilityId))
    .where(and(which, olderThan(refunds.position, page)))
    .orderBy(desc(refunds.position))
    .limit(page.limit + 1);
  return toPage(
    rows.map((row) => Object.assign(row, { invoiceNumber: numberOf(row.invoice) })),
    page,
  );
}

export function listRefunds(ctx: Context, query: RefundQuery): Promise<Page<RefundCase>> {
  return selectRefunds(ctx, (query.status === 'sent' ? isNotNull : isNull)(refunds.sentOn), query);
}

async function readRefund(ctx: Context, id: string): Promise<RefundView> {
  return found((await selectRefunds(ctx, eq(refunds.id, id), { limit: 1 })).items, 'refund');
}

export async function lockRefund(ctx: Context, id: string): Promise<RefundView> {
  await lockInvoice(ctx, eq(invoices.id, (await readRefund(ctx, id)).invoiceId));
  return readRefund(ctx, id);
}

function tellOf(ctx: Context, refund: RefundView, news: string, body: string): Promise<void> {
  const { invoiceId: id, facilityId } = refund;
  // It may have arrived months ago, and a notice now would read as a second refund.
  if (refund.mayHaveBeenSent) return refreshScreens(ctx, ['billing'], [{ facilityId }]);
  const title = `Refund of ${formatMoney(refund.amountCents)} for invoice ${refund.invoiceNumber} ${news}`;
  return tellTeamAndContact(ctx, { id, facilityId }, title, body);
}

export async function markRefundSent(
  ctx: Context,
  id: string,
  sending: RefundSending,
): Promise<RefundCase> {
  const refund = await lockRefund(ctx, id);
  if (refund.sentOn) throw changedMeanwhile('This refund is already marked as sent.');
  const { reference } = sending;
  const sentOn = await bookingDay(ctx, refund.facilityId, { field: 'sentOn', day: sending.sentOn });
  await ctx.db.update(refunds).set({ sentOn, reference }).where(eq(refunds.id, id));
  await tellOf(
    ctx,
    refund,
    'was sent',
    `We sent it on ${formatDay(sentOn)}, with the reference ${reference}.`,
  );
  return { ...refund, sentOn, reference };
}

export async function unmarkRefundSent(
  ctx: Context,
  operator: Operator,
  id: string,
): Promise<RefundCase> {
  const refund = await lockRefund(ctx, id);
  const { amountCents, sentOn, reference } = refund;
  if (!sentOn) throw changedMeanwhile('This refund is not marked as sent.');
  const waiting = { sentOn: null, reference: null, mayHaveBeenSent: false };
  await ctx.db.update(refunds).set(waiting).where(eq(refunds.id, id));
  await audit(ctx, {
    actorId: operator.userId,
    action: 'refund unmarked',
    subjectId: id,
    details: { amountCents, sentOn, reference },
  });
  await tellOf(ctx, refund, 'is still to come', 'It was marked as sent by mistake.');
  return { ...refund, ...waiting };
}
