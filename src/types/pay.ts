import * as z from 'zod';
import { cents, choices, day } from './fields';
import { rateKinds, rateUnits, type RateKind } from './vocabulary';

export const rateUnit = z.enum(rateUnits, `Use one of: ${rateUnits.join(', ')}.`);
export const rateKind = z.enum(rateKinds, `Use one of: ${rateKinds.join(', ')}.`);
export const rateCents = z.int('Give one exact rate, in whole cents.');

const badWrvus = 'Enter wRVUs with at most two decimals, such as 42.15.';
/** A day's. */
export const wrvus = z
  .number(badWrvus)
  .min(0, badWrvus)
  .max(5000, 'Enter at most 5,000 wRVUs for one day.')
  .refine((value) => Math.round(value * 100) / 100 === value, badWrvus);

export const maxHolidays = 100;

export const otherRate = z.object({
  kind: rateKind,
  rateCents,
  /** For `holiday`: the days on which it is paid. */
  days: choices(day, 'Choose at least one holiday.', maxHolidays)
    .overwrite((all) => all.sort())
    .optional(),
  /** For `extraWrvu`: how many a day the main rate already pays for. */
  included: wrvus.optional(),
});
export type OtherRate = z.infer<typeof otherRate>;

/** With the fee line that its offer showed. */
export const offeredRate = otherRate.extend({ feeCents: cents });
export type OfferedRate = z.infer<typeof offeredRate>;

export function ratesLike<Item extends z.ZodType>(rate: Item): z.ZodArray<Item> {
  return z
    .array(rate, 'Give a list of rates.')
    .max(rateKinds.length, 'Give each kind of rate once.');
}

/** All that a job pays: its main rate, and the others that it adds. */
export const pay = z.object({ rateCents, rateUnit, otherRates: ratesLike(otherRate) });
export type Pay = z.infer<typeof pay>;

export const offeredPay = pay.extend({
  /** The main fee line as the facility saw it: 15% of one unit, or the placement fee. */
  feeCents: cents,
  otherRates: ratesLike(offeredRate),
});
export type OfferedPay = z.infer<typeof offeredPay>;

/** One rate of a job by itself, as an entry or an invoice's line has it. */
export const rate = z.object({
  /** Null for the main rate. */
  rateKind: rateKind.nullable(),
  rateCents,
  /** What this rate counts. Call is counted in shifts. */
  rateUnit,
});
export type Rate = z.infer<typeof rate>;

/** A form's field for a kind of rate. */
export type RateField = `${RateKind}Rate`;

export function byRateField<Value>(valueOf: (kind: RateKind) => Value): Record<RateField, Value> {
  const entries = rateKinds.map((kind) => [`${kind}Rate`, valueOf(kind)]);
  return Object.fromEntries(entries) as Record<RateField, Value>;
}
