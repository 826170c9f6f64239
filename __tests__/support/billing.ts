import { monthOf } from '@/helpers/calendar/days';
import { closingDay, plusMonths } from '@/helpers/calendar/months';
import type { Client } from './client';
import { dayFromNow } from './hiring';
import { logWork } from './work';

export const bankAccount = {
  holderName: 'Rae Radiologist',
  routingNumber: '999999992',
  accountNumber: '000123456789',
  accountType: 'checking',
};

/** Moves the demo's clock to the morning of the 1st, this many months on. */
export async function skipMonths(client: Client, count = 1) {
  const month = plusMonths(monthOf(await dayFromNow(client, 0)), count - 1);
  await client.post('/demo/clock', { now: `${closingDay(month)}T17:00:00Z` });
}

export async function confirmedWork(facility: Client, radiologist: Client, agreement, entry = {}) {
  const { id } = await logWork(radiologist, agreement, entry);
  return facility.post(`/timesheet-entries/${id}/confirm`);
}

/** The invoices that bill an agreement, oldest first. */
export async function invoicesFor(client: Client, agreement) {
  return (await client.all('/invoices'))
    .filter(({ lines }) => lines.some((line) => line.agreementId === agreement.id))
    .reverse();
}

export async function payoutsFor(client: Client, agreement) {
  return (await client.all('/payouts')).filter((payout) => payout.agreementId === agreement.id);
}

export function pay(operator: Client, invoice) {
  return operator.post(`/invoices/${invoice.id}/payment`, {
    amountCents: invoice.totalCents,
    reference: 'WIRE 1',
  });
}

/** Records a sum whether or not it is the balance. */
export function receive(operator: Client, invoice, amountCents: number, more = {}) {
  return operator.post(`/invoices/${invoice.id}/payment`, {
    amountCents,
    reference: `WIRE ${amountCents}`,
    confirmDifferentAmount: true,
    ...more,
  });
}

/** The entry records of a bank file, by the positions in the NACHA rules. */
export function entriesIn(content: string) {
  return content
    .split('\r\n')
    .filter((record) => record.startsWith('6'))
    .map((record) => ({
      code: record.slice(1, 3),
      routingNumber: record.slice(3, 12),
      accountNumber: record.slice(12, 29).trim(),
      amountCents: Number(record.slice(29, 39)),
      name: record.slice(54, 76),
      trace: record.slice(79),
    }));
}

interface Answer {
  trace: string;
  /** R.. for a return, C.. for a notice of change. */
  code: string;
  accountNumber?: string;
  amountCents?: number;
  corrected?: string;
}

/** A made-up file such as a bank sends back. */
export function returnFile(answers: Answer[]) {
  const digits = (value: number, width: number) => String(value).padStart(width, '0');
  const total = answers.reduce((sum, { amountCents = 0 }) => sum + amountCents, 0);
  const sums = digits((answers.length * 99999999) % 1e10, 10) + digits(0, 12) + digits(total, 12);
  const entries = answers.flatMap(
    ({ trace, code, accountNumber = '123456789', amountCents = 0, corrected = '' }, index) => [
      `621999999992${accountNumber.padEnd(17)}${digits(amountCents, 10)}${''.padEnd(15)}${'MADE-UP PAYEE'.padEnd(24)}199999999${digits(index + 1, 7)}`,
      `79${code[0] === 'R' ? 9 : 8}${code}${trace}      99999999${corrected.padEnd(44)}99999999${digits(index + 1, 7)}`,
    ],
  );
  const blocks = Math.ceil((entries.length + 4) / 10);
  const records = [
    `101 999999992 9999999922702030600A094101${'DEMO MARKETPLACE'.padEnd(23)}MADE-UP BANK`,
    `5220${'DEMO MARKETPLACE'.padEnd(36)}1000000000PPDPAYROLL         270203   1999999990000001`,
    ...entries,
    `8220${digits(entries.length, 6)}${sums}${'1000000000'.padEnd(35)}999999990000001`,
    `9000001${digits(blocks, 6)}${digits(entries.length, 8)}${sums}`,
  ];
  while (records.length % 10 !== 0) records.push('9'.repeat(94));
  return records.map((record) => `${record.padEnd(94)}\n`).join('');
}
