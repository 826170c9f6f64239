import { formatDay } from '@/helpers/format/dates';
import {
  formatHowToPay,
  formatInvoiceSubject,
  formatWork,
  formatWorkMonth,
} from '@/helpers/format/invoices';
import { formatMoney } from '@/helpers/format/money';
import { feePercent } from '@/helpers/rules/fees';
import { formatDaysWorked } from '@/helpers/wording/days';
import { formatFeeLine } from '@/helpers/wording/feeLine';
import type { Invoice, InvoiceLine } from '@/types/invoices';
import type { PdfContent } from '../files/pdf/blocks';

function describeLine(line: InvoiceLine, { periodMonth }: Invoice): string {
  return [
    `${line.radiologistName} · ${line.title}`,
    line.site,
    line.workMonth && formatWorkMonth(line.workMonth, periodMonth),
    line.workDays.length > 0 && formatDaysWorked(line.workDays),
    formatWork(line),
    `As offered: ${formatFeeLine(line.offerFeeCents, line.rateUnit, line.rateKind)}`,
  ]
    .filter(Boolean)
    .join('\n');
}

function factsOf(invoice: Invoice): [string, string][] {
  const facts = {
    From: [invoice.issuerName, invoice.issuerAddress].filter(Boolean).join('\n'),
    'Billed to': [invoice.facilityName, invoice.facilityAddress].filter(Boolean).join('\n'),
    'PO number': invoice.poNumber ?? '',
    Replaces: invoice.replaces ? `${invoice.replaces.number}, which is void` : '',
    Issued: formatDay(invoice.issuedOn),
    Due: formatDay(invoice.dueOn),
    Total: formatMoney(invoice.totalCents),
  };
  return Object.entries(facts).filter(([, value]) => value !== '');
}

/** Leaves out where the invoice stands, so that the document stays true. */
export function invoiceContent(invoice: Invoice): PdfContent {
  const amounts = (of: Pick<Invoice, 'lineTotalCents' | 'feeCents'>): string[] =>
    [of.lineTotalCents, of.feeCents, of.lineTotalCents + of.feeCents].map(formatMoney);
  const amountTitles = ['Work', `Fee ${feePercent}%`, 'Amount'];
  return {
    title: `Invoice ${invoice.number}`,
    subtitle: formatInvoiceSubject(invoice),
    createdAt: `${invoice.issuedOn}T12:00:00Z`,
    blocks: [
      { facts: factsOf(invoice) },
      {
        table: {
          columns: [
            { title: 'Description' },
            ...amountTitles.map((title) => ({ title, width: 84, align: 'right' as const })),
          ],
          rows: invoice.lines.map((line) => [describeLine(line, invoice), ...amounts(line)]),
          totals: [['Total', ...amounts(invoice)]],
        },
      },
      { heading: 'How to pay' },
      { text: formatHowToPay(invoice) },
      {
        smallPrint:
          invoice.kind === 'placement'
            ? 'The fee is on first-year base salary. You pay the salary itself directly.'
            : 'Radiologists receive the whole value of their work once this invoice is paid. The fee is rounded once on each line.',
      },
    ],
  };
}
