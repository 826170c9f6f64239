import type { SQL } from 'drizzle-orm';
import { formatInvoiceSubject } from '@/helpers/format/invoices';
import { formatCount } from '@/helpers/format/money';
import { addAmounts, isCancelled } from '@/helpers/rules/ledger';
import { maxInvoicesExported } from '@/types/books';
import type { Invoice } from '@/types/invoices';
import type { Context } from '../platform/context';
import { dollars, writeCsv } from '../platform/csv';
import { refused } from '../platform/problems';
import { sumInvoices } from './books';
import { listInvoices } from './readInvoices';

const listed = (values: (string | null)[]): string =>
  [...new Set(values)].filter(Boolean).join('; ');

/** In each row, Total − Cancelled − Received − Written off + both refunds = Balance. */
const columns: Record<string, (invoice: Invoice) => string | null | undefined> = {
  Invoice: ({ number }) => number,
  Facility: ({ facilityName }) => facilityName,
  For: formatInvoiceSubject,
  Radiologists: ({ lines }) => listed(lines.map(({ radiologistName }) => radiologistName)),
  Sites: ({ lines }) => listed(lines.map(({ site }) => site)),
  'PO number': ({ poNumber }) => poNumber,
  Issued: ({ issuedOn }) => issuedOn,
  Due: ({ dueOn }) => dueOn,
  Status: ({ status }) => status,
  Paid: ({ paidOn }) => paidOn,
  Work: ({ lineTotalCents }) => dollars(lineTotalCents),
  Fee: ({ feeCents }) => dollars(feeCents),
  Total: ({ totalCents }) => dollars(totalCents),
  Cancelled: (invoice) => dollars(isCancelled(invoice) ? invoice.totalCents : 0),
  Received: ({ receivedCents }) => dollars(receivedCents),
  'Written off': ({ writeOff }) => dollars(writeOff?.amountCents ?? 0),
  'Refund owed': ({ refunds }) => dollars(addAmounts(refunds.filter(({ sentOn }) => !sentOn))),
  'Refund sent': ({ refunds }) => dollars(addAmounts(refunds.filter(({ sentOn }) => sentOn))),
  Balance: ({ balanceCents }) => dollars(balanceCents),
  References: ({ payments }) => listed(payments.map(({ reference }) => reference)),
  Replaces: ({ replaces }) => replaces?.number,
};

export async function writeInvoicesCsv(ctx: Context, which: SQL | undefined): Promise<string> {
  if ((await sumInvoices(ctx, which)).count > maxInvoicesExported)
    throw refused(
      `A file holds at most ${formatCount(maxInvoicesExported, 'invoice')}. Search or filter first.`,
    );
  const rows: unknown[][] = [];
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await listInvoices(ctx, which, { cursor, limit: 500 });
    rows.push(...items.map((invoice) => Object.values(columns).map((cell) => cell(invoice))));
    cursor = nextCursor ?? undefined;
  } while (cursor);
  return writeCsv(Object.keys(columns), rows);
}
