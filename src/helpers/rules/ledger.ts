import type { Day } from '@/types/fields';
import type { Invoice, InvoiceEntry } from '@/types/invoices';
import type { Ledger, Refund } from '@/types/ledger';
import { addCharges, addQuantities, chargeFor } from './fees';

/** An invoice, as far as its money goes. */
export type Account = Ledger & Pick<Invoice, 'status' | 'totalCents' | 'feeCents'>;

export function addAmounts(records: readonly { amountCents: number }[]): number {
  return records.reduce((sum, { amountCents }) => sum + amountCents, 0);
}

export function isCancelled({ status }: Pick<Invoice, 'status'>): boolean {
  return status === 'void' || status === 'credited';
}

/** What is owed less what has covered it: below zero, the facility has paid too much. */
function shortfallOf(account: Account): number {
  const owed = isCancelled(account) ? 0 : account.totalCents - (account.writeOff?.amountCents ?? 0);
  return owed - addAmounts(account.payments);
}

export function balanceOf(account: Account): number {
  return Math.max(0, shortfallOf(account));
}

/** What the invoice's refunds must add up to. */
export function excessOf(account: Account): number {
  return Math.max(0, -shortfallOf(account));
}

/** The first day by which its total was covered, in whatever order the sums were recorded. */
export function coveredOn({ payments, writeOff, totalCents }: Account): Day | null {
  const sums = payments.map(({ amountCents, receivedOn }) => ({ amountCents, day: receivedOn }));
  if (writeOff) sums.push({ amountCents: writeOff.amountCents, day: writeOff.writtenOffOn });
  const days = sums.map(({ day }) => day).sort();
  return days.find((by) => addAmounts(sums.filter(({ day }) => day <= by)) >= totalCents) ?? null;
}

/** A write-off comes out of the fee, never out of a radiologist's pay. */
export function canWriteOff(account: Account): boolean {
  return account.status === 'open' && balanceOf(account) <= account.feeCents;
}

export function mayHaveLeft(refund: Refund): boolean {
  return refund.sentOn !== null || refund.mayHaveBeenSent;
}

/** A write-off was the balance left by the payments before it, so it goes with any of those. */
export function withoutPayment<Whole extends Account>(account: Whole, paymentId: string): Whole {
  const { payments, writeOff, totalCents } = account;
  const upToIt = payments.slice(0, payments.findIndex(({ id }) => id === paymentId) + 1);
  const cameLater = writeOff !== null && addAmounts([...upToIt, writeOff]) > totalCents;
  return {
    ...account,
    payments: payments.filter(({ id }) => id !== paymentId),
    writeOff: cameLater ? writeOff : null,
  };
}

/** Why an invoice cannot go back to this state: money that rested on it has left the bank. */
export function cannotGoBackBecause(account: Account, hasFiledPayout: boolean): string | null {
  if (hasFiledPayout && balanceOf(account) > 0)
    return 'A payout from this invoice has entered a bank file, so its payment must stand.';
  if (addAmounts(account.refunds.filter(mayHaveLeft)) > excessOf(account))
    return 'A refund of this money has been sent, or may have been, so it must stand.';
  return null;
}

export function canReissue({ kind, status, payments }: Invoice): boolean {
  return kind === 'monthly' && status === 'open' && payments.length === 0;
}

/** What a reissue without these entries comes to. Each line is rounded anew, once. */
export function totalWithout({ lines }: Pick<Invoice, 'lines'>, entries: InvoiceEntry[]): number {
  const { workCents, feeCents } = addCharges(
    lines.map(({ id, rateCents, quantity }) => {
      const removed = entries.filter(({ lineId }) => lineId === id).map((entry) => -entry.quantity);
      return chargeFor(rateCents, addQuantities([quantity, ...removed]));
    }),
  );
  return workCents + feeCents;
}
