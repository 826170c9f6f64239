import { plusDays } from '@/helpers/calendar/days';
import { formatDay } from '@/helpers/format/dates';
import { formatMoney } from '@/helpers/format/money';
import { addCharges, type Charge } from '@/helpers/rules/fees';
import { daysToPay } from '@/helpers/rules/invoiceStates';
import { offeredFeeOf, rateOf } from '@/helpers/rules/pay';
import { formatPlace } from '@/helpers/wording/job';
import type { Day } from '@/types/fields';
import type { OfferedPay } from '@/types/pay';
import type { RateKind } from '@/types/vocabulary';
import { readFacility } from '../accounts/facilities';
import type { AgreementRow } from '../agreements/agreements';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { notify } from '../platform/notify';
import { invoicePdfJob } from './deliverInvoice';
import { numberOf, totalOf, type InvoiceRow } from './readInvoices';
import { latestRestore, noticeRestore } from './restores';
import { invoiceLines, invoices } from './tables';

export interface NewLine {
  id: string;
  agreement: OfferedPay &
    Pick<
      AgreementRow,
      | 'id'
      | 'radiologistId'
      | 'radiologistName'
      | 'title'
      | 'siteName'
      | 'city'
      | 'state'
      | 'otherStates'
    >;
  rateKind: RateKind | null;
  workMonth: string | null;
  workDays: Day[];
  quantity: number;
  charge: Charge;
}

export interface NewInvoice {
  facilityId: string;
  /** Null for a placement. */
  periodMonth: string | null;
  issuedOn: Day;
  /** The void invoice that it reissues, whose due date it keeps. */
  replaces?: InvoiceRow;
  lines: NewLine[];
}

/** A statement holds at most 65,535 values. */
const linesPerStatement = 1000;

export async function issueInvoice(ctx: Context, draft: NewInvoice): Promise<void> {
  const { periodMonth, issuedOn, replaces, lines } = draft;
  const facility = await readFacility(ctx, draft.facilityId);
  const { workCents, feeCents } = addCharges(lines.map((line) => line.charge));
  const isOwed = workCents + feeCents > 0;
  await noticeRestore(ctx);
  const restore = await latestRestore(ctx);
  const invoice = only(
    await ctx.db
      .insert(invoices)
      .values({
        series: restore?.invoiceSeries,
        facilityId: facility.id,
        facilityName: facility.name,
        facilityAddress: facility.billingAddress || formatPlace(facility),
        poNumber: facility.poNumber || null,
        issuerName: ctx.settings.issuer.name,
        issuerAddress: ctx.settings.issuer.address,
        replacesId: replaces?.id,
        kind: periodMonth === null ? 'placement' : 'monthly',
        periodMonth,
        lineTotalCents: workCents,
        feeCents,
        issuedOn,
        dueOn: replaces?.dueOn ?? plusDays(issuedOn, daysToPay),
        paymentInstructions: ctx.settings.paymentInstructions,
        status: isOwed ? 'open' : 'paid',
      })
      .returning(),
  );
  const rows = lines.map(({ id, agreement, rateKind, workMonth, workDays, quantity, charge }) => ({
    id,
    radiologistId: agreement.radiologistId,
    radiologistName: agreement.radiologistName,
    title: agreement.title,
    ...rateOf(agreement, rateKind),
    invoiceId: invoice.id,
    agreementId: agreement.id,
    site: [agreement.siteName, formatPlace(agreement)].filter(Boolean).join(', '),
    workMonth,
    workDays,
    quantity,
    offerFeeCents: offeredFeeOf(agreement, rateKind),
    lineTotalCents: charge.workCents,
    feeCents: charge.feeCents,
  }));
  for (let start = 0; start < rows.length; start += linesPerStatement) {
    await ctx.db.insert(invoiceLines).values(rows.slice(start, start + linesPerStatement));
  }
  await ctx.jobs.enqueue(invoicePdfJob, { id: invoice.id });
  await notify(ctx, {
    to: { facilityId: facility.id },
    topic: 'account',
    title: `New invoice ${numberOf(invoice)}`,
    body: isOwed
      ? `${formatMoney(totalOf(invoice))} is due by ${formatDay(invoice.dueOn)}.`
      : 'There is nothing to pay.',
    opens: ['Invoice', { id: invoice.id }],
  });
}
