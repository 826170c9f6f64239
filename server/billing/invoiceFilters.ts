import { and, eq, exists, or, sql, type SQL } from 'drizzle-orm';
import { parseRate } from '@/helpers/rules/parseRate';
import type { Day } from '@/types/fields';
import type { InvoiceFilter } from '@/types/invoices';
import { timeZones } from '@/types/vocabulary';
import { facilities } from '../accounts/tables';
import type { FacilityMember, Operator } from '../platform/actor';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { mentions } from '../platform/search';
import { payments } from './ledgerTables';
import { invoiceLines, invoices } from './tables';

export type Reader = Pick<FacilityMember, 'role' | 'facilityId'> | Pick<Operator, 'role'>;

export const isOpenInvoice = eq(invoices.status, 'open');
export const withItsFacility = eq(facilities.id, invoices.facilityId);
export const invoiceTotal = sql`(${invoices.lineTotalCents} + ${invoices.feeCents})`;

/** For a query that joins the facility, as do the conditions below. */
export function facilityToday(ctx: Context): SQL<Day> {
  const todays = Object.fromEntries(timeZones.map((zone) => [zone, todayIn(ctx.clock, zone)]));
  return sql`(${JSON.stringify(todays)}::text::jsonb ->> ${facilities.timeZone})::date`;
}

/** Zero on the due date. */
export function daysOverdue(ctx: Context): SQL<number> {
  return sql`(${facilityToday(ctx)} - ${invoices.dueOn})`;
}

export function isOverdue(ctx: Context): SQL | undefined {
  return and(isOpenInvoice, sql`${daysOverdue(ctx)} > 0`);
}

function hasLine(ctx: Context, which: SQL | undefined): SQL {
  return exists(
    ctx.db
      .select()
      .from(invoiceLines)
      .where(and(eq(invoiceLines.invoiceId, invoices.id), which)),
  );
}

function isFoundBy(ctx: Context, reader: Reader, search: string): SQL | undefined {
  const position = /^(?:inv[- ]?)?(\d{1,15})(?:-[a-z\d]+)?$/i.exec(search)?.[1];
  const amount = parseRate(search);
  const isItsPayment = and(
    eq(payments.invoiceId, invoices.id),
    mentions({ search }, payments.reference),
  );
  return or(
    position ? eq(invoices.position, Number(position)) : undefined,
    'cents' in amount && Number.isSafeInteger(amount.cents)
      ? eq(invoiceTotal, amount.cents)
      : undefined,
    mentions({ search }, invoices.poNumber),
    // A facility's own name would match all of its invoices.
    reader.role === 'operator'
      ? mentions({ search }, invoices.facilityName, facilities.name)
      : undefined,
    hasLine(
      ctx,
      mentions({ search }, invoiceLines.radiologistName, invoiceLines.title, invoiceLines.site),
    ),
    exists(ctx.db.select().from(payments).where(isItsPayment)),
  );
}

/** The invoices that match, of those that the reader may see. */
export function matching(ctx: Context, reader: Reader, filter: InvoiceFilter): SQL | undefined {
  const { status, overdue, search, facilityId, radiologistId, agreementId } = filter;
  return and(
    reader.role === 'facility' ? eq(invoices.facilityId, reader.facilityId) : undefined,
    facilityId ? eq(invoices.facilityId, facilityId) : undefined,
    status && eq(invoices.status, status),
    overdue && isOverdue(ctx),
    search ? isFoundBy(ctx, reader, search) : undefined,
    radiologistId ? hasLine(ctx, eq(invoiceLines.radiologistId, radiologistId)) : undefined,
    agreementId ? hasLine(ctx, eq(invoiceLines.agreementId, agreementId)) : undefined,
  );
}
