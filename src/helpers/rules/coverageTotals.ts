import type { CoveragePosting } from '@/types/coverage';
import type { Shift } from './coverageShifts';
import { addCharges, addQuantities, chargeFor, type Charge } from './fees';
import { rateOf } from './pay';

/**
 * Each shift's part of the invoice line that it would be on, or null without a quantity. A line rounds
 * once, so a shift costs what it adds to its line, and the parts add up to the cent.
 */
export function chargesOf(shifts: readonly Shift[]): (Charge | null)[] {
  const lines = new Map<string, Charge & { quantity: number }>();
  return shifts.map(({ portion, holder, posting, place }) => {
    if (!portion) return null;
    const work = holder ?? posting;
    const key = `${work.id} ${place} ${portion.month} ${portion.rateKind}`;
    const before = lines.get(key) ?? { quantity: 0, workCents: 0, feeCents: 0 };
    const quantity = addQuantities([before.quantity, portion.quantity]);
    const { workCents, feeCents } = chargeFor(rateOf(work, portion.rateKind).rateCents, quantity);
    lines.set(key, { quantity, workCents, feeCents });
    return { workCents: workCents - before.workCents, feeCents: feeCents - before.feeCents };
  });
}

export function totalOfShifts(shifts: readonly Shift[]): Charge {
  return addCharges(chargesOf(shifts).filter((charge) => charge !== null));
}

/** The titles of the jobs that some shifts belong to. */
export function titlesOf(shifts: readonly Shift[]): string[] {
  return [...new Set(shifts.map(({ posting }) => posting.title))];
}

export function siteNameOf({ siteName, workMode }: CoveragePosting): string {
  return siteName ?? (workMode === 'remote' ? 'Remote' : 'No site named');
}
