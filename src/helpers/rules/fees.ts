export const feePercent = 15;

export interface Charge {
  workCents: number;
  feeCents: number;
}

/** So many hundredths of an amount, rounded half up. */
function share(cents: number, hundredths: number): number {
  return Number((BigInt(cents) * BigInt(hundredths) + 50n) / 100n);
}

/**
 * The one fee function: invoices, estimates and the offer's fee line all come from here.
 * The work's value is rounded half up, then its fee is, once. `quantity` has at most two decimals.
 */
export function chargeFor(rateCents: number, quantity: number): Charge {
  const workCents = share(rateCents, Math.round(quantity * 100));
  return { workCents, feeCents: share(workCents, feePercent) };
}

/** The fee on one unit of a rate, or on a year's base salary. */
export function feeLineCents(rateCents: number): number {
  return chargeFor(rateCents, 1).feeCents;
}

export function addCharges(charges: readonly Charge[]): Charge {
  return charges.reduce(
    (sum, charge) => ({
      workCents: sum.workCents + charge.workCents,
      feeCents: sum.feeCents + charge.feeCents,
    }),
    { workCents: 0, feeCents: 0 },
  );
}

/** Adds in whole hundredths, which floats would not keep. */
export function addQuantities(quantities: readonly number[]): number {
  return quantities.reduce((sum, quantity) => sum + Math.round(quantity * 100), 0) / 100;
}
