import type { Day } from '@/types/fields';
import type { OfferedPay, OtherRate, Pay, Rate } from '@/types/pay';
import {
  extraKinds,
  modalities,
  rateKinds,
  type RateKind,
  type RateUnit,
} from '@/types/vocabulary';
import { weekdayOf } from '../calendar/days';
import { isModality } from '../format/rateKinds';
import { addCharges, addQuantities, chargeFor, type Charge } from './fees';

/** The other rates that can stand beside a main rate. */
export const kindsBeside: Record<RateUnit, readonly RateKind[]> = {
  hour: extraKinds.filter((kind) => kind !== 'extraHour'),
  shift: extraKinds,
  read: [...modalities, 'stat'],
  wrvu: [],
  salary: [],
};

const ownUnits: Partial<Record<RateKind, RateUnit>> = {
  extraHour: 'hour',
  call: 'shift',
  callBack: 'hour',
  extraWrvu: 'wrvu',
};

export function unitOf(kind: RateKind | null, mainUnit: RateUnit): RateUnit {
  return (kind && ownUnits[kind]) ?? mainUnit;
}

export function otherRateOf<Other extends OtherRate>(
  { otherRates }: { otherRates: Other[] },
  kind: RateKind | null,
): Other | undefined {
  return otherRates.find((other) => other.kind === kind);
}

/** A kind that has no rate of its own is paid at the main rate. */
export function rateOf(pay: Pay, kind: RateKind | null): Rate {
  const other = otherRateOf(pay, kind);
  const rateKind = other?.kind ?? null;
  return {
    rateKind,
    rateCents: (other ?? pay).rateCents,
    rateUnit: unitOf(rateKind, pay.rateUnit),
  };
}

export function offeredFeeOf(pay: OfferedPay, kind: RateKind | null): number {
  return (otherRateOf(pay, kind) ?? pay).feeCents;
}

/** The main rate, then a price list from its lowest price up, then the rest. */
export function ratesOf(pay: Pay): Rate[] {
  const rates = rateKinds.flatMap((kind) => (otherRateOf(pay, kind) ? rateOf(pay, kind) : []));
  const prices = rates.filter(({ rateKind }) => isModality(rateKind));
  return [
    rateOf(pay, null),
    ...prices.sort((one, other) => one.rateCents - other.rateCents),
    ...rates.filter((rate) => !prices.includes(rate)),
  ];
}

/** The date picks between the holiday, weekend and main rates, in that order. */
export function rateOn(pay: Pay, day: Day): Rate {
  if (otherRateOf(pay, 'holiday')?.days?.includes(day)) return rateOf(pay, 'holiday');
  return rateOnWeekday(pay, weekdayOf(day));
}

export function rateOnWeekday(pay: Pay, weekday: number): Rate {
  return rateOf(pay, weekday % 6 === 0 ? 'weekend' : null);
}

/** Some work at one rate. `month` tells apart what different invoice lines would hold. */
export interface Portion {
  rateKind: RateKind | null;
  month: string;
  quantity: number;
}

export interface RateTotal extends Rate, Charge {
  quantity: number;
}

/** What each rate's work comes to, rounded once for each month as an invoice's lines are. */
export function totalsByRate(pay: Pay, portions: readonly Portion[]): RateTotal[] {
  return ratesOf(pay).flatMap((rate) => {
    const months = new Map<string, number>();
    for (const { rateKind, month, quantity } of portions)
      if (rateKind === rate.rateKind)
        months.set(month, addQuantities([months.get(month) ?? 0, quantity]));
    const quantities = [...months.values()];
    const quantity = addQuantities(quantities);
    const charge = addCharges(quantities.map((inMonth) => chargeFor(rate.rateCents, inMonth)));
    return quantity > 0 ? { ...rate, ...charge, quantity } : [];
  });
}
