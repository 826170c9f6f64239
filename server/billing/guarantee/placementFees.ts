import { and, eq, gt, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { FeeStanding } from '@/helpers/rules/guarantee';
import { addAmounts } from '@/helpers/rules/ledger';
import type { EarlierInvoice } from '@/types/applications';
import type { InvoiceStatus } from '@/types/invoices';
import { listOperators } from '../../accounts/users';
import type { AgreementRow } from '../../agreements/agreements';
import { agreements } from '../../agreements/tables';
import type { Context } from '../../platform/context';
import { notify, type Notice } from '../../platform/notify';
import { freeReplacements } from '../../postings/replacementTables';
import { reviewCancelledPlacement } from '../cancelledPlacements';
import { refunds } from '../ledgerTables';
import { numberOf, type InvoiceRow } from '../readInvoices';
import { invoiceLines, invoices } from '../tables';
import { guaranteeClaims as claims } from './tables';

type Placed = Pick<AgreementRow, 'id' | 'offerId' | 'feeCents'>;
type Parties = Pick<AgreementRow, 'facilityId' | 'radiologistId'>;

const standing: InvoiceStatus[] = ['open', 'paid'];

function selectBilled(
  ctx: Context,
  which: SQL | undefined,
): Promise<{ agreement: AgreementRow; invoice: InvoiceRow }[]> {
  return ctx.db
    .select({ agreement: agreements, invoice: invoices })
    .from(agreements)
    .innerJoin(
      invoiceLines,
      and(eq(invoiceLines.agreementId, agreements.id), isNull(invoiceLines.workMonth)),
    )
    .innerJoin(invoices, eq(invoices.id, invoiceLines.invoiceId))
    .where(which)
    .orderBy(agreements.position);
}

export async function readFeeStanding(ctx: Context, agreementId: string): Promise<FeeStanding> {
  const [billed] = await selectBilled(ctx, eq(agreements.id, agreementId));
  if (!billed || !standing.includes(billed.invoice.status)) return 'forgiven';
  return billed.invoice.underReviewSince ? 'underReview' : 'stands';
}

/** Payments on a credited invoice can still be recorded or taken back, and its refund follows. */
export async function readCreditRefund(ctx: Context, agreementId: string): Promise<number> {
  return addAmounts(
    await ctx.db
      .select({ amountCents: refunds.amountCents })
      .from(refunds)
      .innerJoin(invoiceLines, eq(invoiceLines.invoiceId, refunds.invoiceId))
      .where(
        and(
          eq(invoiceLines.agreementId, agreementId),
          isNull(invoiceLines.workMonth),
          eq(refunds.cause, 'credited'),
        ),
      ),
  );
}

/** The placement itself, or for a free one the placement that it stands in for, however far back. */
export async function firstCharged(ctx: Context, placed: Placed): Promise<Placed> {
  if (placed.feeCents > 0) return placed;
  const [replaced] = await ctx.db
    .select({ id: agreements.id, offerId: agreements.offerId, feeCents: agreements.feeCents })
    .from(freeReplacements)
    .innerJoin(claims, eq(claims.replacementId, freeReplacements.id))
    .innerJoin(agreements, eq(agreements.id, claims.agreementId))
    .where(eq(freeReplacements.usedByOfferId, placed.offerId));
  return replaced ? firstCharged(ctx, replaced) : placed;
}

/** Cancelled hires of this person whose fee stands, and has bought no replacement. */
function isCancelledButBilled({ facilityId, radiologistId }: Parties): SQL | undefined {
  return and(
    eq(agreements.radiologistId, radiologistId),
    eq(agreements.facilityId, facilityId),
    eq(agreements.status, 'cancelled'),
    gt(invoices.feeCents, 0),
    inArray(invoices.status, standing),
    sql`not exists (select from ${claims} where ${claims.agreementId} = ${agreements.id} and ${claims.status} = 'replaced')`,
  );
}

export async function listEarlierInvoices(
  ctx: Context,
  parties: Parties,
): Promise<EarlierInvoice[]> {
  return (await selectBilled(ctx, isCancelledButBilled(parties))).map(({ invoice }) => ({
    id: invoice.id,
    number: numberOf(invoice),
    feeCents: invoice.feeCents,
  }));
}

/** One hire owes one fee, so hiring someone again puts their earlier invoice before the operator. */
export async function reviewEarlierInvoices(ctx: Context, hire: AgreementRow): Promise<void> {
  if (hire.feeCents === 0) return;
  for (const { agreement, invoice } of await selectBilled(ctx, isCancelledButBilled(hire))) {
    await reviewCancelledPlacement(ctx, agreement);
    await notify(
      ctx,
      ...(await listOperators(ctx)).map((to): Notice => ({
        to,
        topic: 'account',
        title: `One hire may be billed twice: ${hire.facilityName}`,
        body: `They hired the radiologist of a cancelled placement again, which has its own invoice. Decide on the earlier one, ${numberOf(invoice)}.`,
        opens: ['Invoice', { id: invoice.id }],
      })),
    );
  }
}
