import { and, eq, gt, ne } from 'drizzle-orm';
import { cannotGoBackBecause, withoutPayment, type Account } from '@/helpers/rules/ledger';
import type { Invoice, InvoiceDetail } from '@/types/invoices';
import { readFacility } from '../accounts/facilities';
import { agreements } from '../agreements/tables';
import type { FacilityMember, Operator } from '../platform/actor';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { hasEnteredBankFile } from './invoicePayouts';
import { readMailing } from './mailInvoice';
import { readInvoice } from './readInvoices';

async function cancellationOf(
  ctx: Context,
  { isUnderReview, lines }: Invoice,
): Promise<InvoiceDetail['cancellation']> {
  if (!isUnderReview) return null;
  const isBilled = eq(agreements.id, only(lines).agreementId);
  const agreement = only(await ctx.db.select().from(agreements).where(isBilled));
  const { closedBy, closedOn, closeReason } = agreement;
  if (!closedBy || !closedOn) return null;
  const laterHires = await ctx.db.$count(
    agreements,
    and(
      eq(agreements.facilityId, agreement.facilityId),
      eq(agreements.radiologistId, agreement.radiologistId),
      eq(agreements.type, 'permanent'),
      ne(agreements.status, 'cancelled'),
      gt(agreements.position, agreement.position),
    ),
  );
  return {
    byName: agreement[`${closedBy}Name`],
    on: closedOn,
    reason: closeReason,
    isHiredAgain: laterHires > 0,
  };
}

export async function readInvoiceDetail(
  ctx: Context,
  actor: FacilityMember | Operator,
  id: string,
): Promise<InvoiceDetail> {
  const invoice = await readInvoice(ctx, id, actor);
  const { billingEmail } = await readFacility(ctx, invoice.facilityId);
  const isOperator = actor.role === 'operator';
  const hasFiledPayout = isOperator && (await hasEnteredBankFile(ctx, id));
  const canGoBackTo = (rest: Account): boolean =>
    isOperator && !cannotGoBackBecause(rest, hasFiledPayout);
  const reversible = invoice.payments.filter((one) => canGoBackTo(withoutPayment(invoice, one.id)));
  return {
    ...invoice,
    billingEmail,
    mailing: await readMailing(ctx, id, billingEmail),
    canTakeBackPayment: reversible.some((one) => one === invoice.payments.at(-1)),
    reversiblePaymentIds: reversible.map((one) => one.id),
    canTakeBackWriteOff: invoice.writeOff !== null && canGoBackTo({ ...invoice, writeOff: null }),
    cancellation: await cancellationOf(ctx, invoice),
  };
}
