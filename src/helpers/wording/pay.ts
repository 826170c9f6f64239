import type { Day } from '@/types/fields';
import type { Pay, Rate } from '@/types/pay';
import type { Modality } from '@/types/vocabulary';
import { formatShortDay } from '../format/dates';
import { formatList, modalityLabels } from '../format/labels';
import { formatAmount, formatRate } from '../format/money';
import { formatPrice, isModality, nounsOf, rateKindLabels } from '../format/rateKinds';
import type { Estimate } from '../rules/estimate';
import { otherRateOf, rateOf, ratesOf } from '../rules/pay';

/** With its modalities, a price list can say which of them the main rate is for. */
export type NamedPay = Pay & { modalities?: Modality[] };

export interface Price {
  label: string;
  rateCents: number;
}

/** The modalities that a price list pays at its main rate, as in "X-ray, DEXA". Null without a list. */
export function mainPriceLabel(pay: NamedPay): string | null {
  if (!pay.otherRates.some(({ kind }) => isModality(kind))) return null;
  const unpriced = pay.modalities?.filter((modality) => !otherRateOf(pay, modality));
  return unpriced?.map((modality) => modalityLabels[modality]).join(', ') ?? 'Others';
}

/** Empty for a job that has one price. */
export function priceListOf(pay: NamedPay): Price[] {
  return ratesOf(pay).flatMap(({ rateKind, rateCents }) => {
    const label = rateKind ? isModality(rateKind) && rateKindLabels[rateKind] : mainPriceLabel(pay);
    return label ? { label, rateCents } : [];
  });
}

/** Every rate but the main one and a price list's: "$4,000 on weekends". */
export function formatExtras(pay: Pay, today?: Day): string[] {
  return ratesOf(pay).flatMap(({ rateKind, rateCents }) => {
    if (!rateKind || isModality(rateKind)) return [];
    const { days = [], included } = otherRateOf(pay, rateKind) ?? {};
    const when = {
      stat: 'more for STAT',
      weekend: 'on weekends',
      holiday: `on ${formatList(days.map((day) => formatShortDay(day, today)))}`,
      extraHour: 'an extra hour',
      call: 'a day on call',
      callBack: 'a call-back hour',
      extraWrvu: `a wRVU above ${included} a day`,
    };
    return `${formatAmount(rateCents)} ${when[rateKind]}`;
  });
}

/** The main rate, or each price of a list: "$45/read (CT)". */
export function formatMainRates(pay: NamedPay): string[] {
  const prices = priceListOf(pay).map(
    ({ label, rateCents }) => `${formatRate(rateCents, 'read')} (${label})`,
  );
  return prices.length > 0 ? prices : [formatRate(pay.rateCents, pay.rateUnit)];
}

/** All of a job's rates within a sentence. With one rate, it is "$300/hour". */
export function formatPay(pay: NamedPay, today?: Day): string {
  return [...formatMainRates(pay), ...formatExtras(pay, today)].join(', ');
}

/** "$25 below the posted $300/hour.", a sentence for each rate that differs, or null when none does. */
export function formatRateDifference(offered: Pay, posted: Pay): string | null {
  const sentences = ratesOf(offered).flatMap((rate) => {
    const difference = formatGap(rate.rateCents, rateOf(posted, rate.rateKind));
    if (!difference) return [];
    return rate.rateKind ? `${rateKindLabels[rate.rateKind]}: ${difference}` : difference;
  });
  return sentences.join(' ') || null;
}

export function formatGap(offeredCents: number, posted: Rate): string | null {
  const gap = offeredCents - posted.rateCents;
  if (gap === 0) return null;
  return `${formatAmount(Math.abs(gap))} ${gap > 0 ? 'above' : 'below'} the posted ${formatPrice(posted)}.`;
}

/** What an estimate says of the rates that it does not count. */
export function formatLeftOut({ leftOut }: Estimate): string | null {
  const prices = leftOut.filter(({ rateKind }) => isModality(rateKind));
  const extras = leftOut.filter((rate) => !prices.includes(rate));
  const named = (rates: Rate[], joiner: string): string =>
    formatList(
      rates.map((rate) => nounsOf(rate)[1]),
      joiner,
    );
  const sentences = [
    prices.length > 0 && `Counted at the main price, as if there were no ${named(prices, 'or')}.`,
    extras.length > 0 &&
      `Not counted: ${named(extras, 'and')}, which are paid only if worked and confirmed.`,
  ];
  return sentences.filter(Boolean).join(' ') || null;
}

/** "Overtime, call pay and travel are not billed", less what has a rate. */
export function formatUnbilled(pay: Pay): string {
  const hasCall = otherRateOf(pay, 'call') ?? otherRateOf(pay, 'callBack');
  const unbilled = [
    ...(otherRateOf(pay, 'extraHour') ? [] : ['overtime']),
    ...(hasCall ? [] : ['call pay']),
    'travel',
  ];
  const subject = formatList(unbilled).replace(/^./, (first) => first.toUpperCase());
  return `${subject} ${unbilled.length > 1 ? 'are' : 'is'} not billed`;
}
