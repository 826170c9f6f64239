export const feePercent = 15;

export interface Charge {
  workCents: number;
  feeCents: number;
}

function divideHalfUp(dividend: number, divisor: number): number {
  return Number((BigInt(dividend) * 2n + BigInt(divisor)) / (BigInt(divisor) * 2n));
}

/**
 * The one fee function: invoices, estimates and the offer's fee line all come from here.
 * The work's value is rounded half up, then its fee is, once. `quantity` is in quarter steps.
 */
export function chargeFor(rateCents: number, quantity: number): Charge {
  const workCents = divideHalfUp(rateCents * (quantity * 4), 4);
  return { workCents, feeCents: divideHalfUp(workCents * feePercent, 100) };
}

/** The fee on one hour, read or shift, or on a year's base salary. */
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
