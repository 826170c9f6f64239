import type { Rate } from '@/types/pay';
import { modalities, type Modality, type RateKind } from '@/types/vocabulary';
import { modalityLabels } from './labels';
import { formatAmount, formatCount, formatRate, unitNames } from './money';

export const rateKindLabels: Record<RateKind, string> = {
  ...modalityLabels,
  stat: 'STAT, on top',
  weekend: 'Weekend',
  holiday: 'Holiday',
  extraHour: 'Extra hour',
  call: 'On call',
  callBack: 'Call-back hour',
  extraWrvu: 'Extra wRVU',
};

export function isModality(kind: RateKind | null | undefined): kind is Modality {
  return modalities.some((modality) => modality === kind);
}

/** Within a sentence: "ultrasound", but "CT" and "X-ray". */
export function modalityName(modality: Modality): string {
  return modalityLabels[modality].replace(/^[A-Z](?=[a-z])/, (first) => first.toLowerCase());
}

type Counted = Pick<Rate, 'rateKind' | 'rateUnit'>;

/** What a rate is paid for, as one and as several: "weekend shift", "CT reads". */
export function nounsOf({ rateKind, rateUnit }: Counted): [one: string, several: string] {
  if (rateKind === 'call') return ['day on call', 'days on call'];
  const qualifiers = {
    ...{ stat: 'STAT', weekend: 'weekend', holiday: 'holiday' },
    ...{ extraHour: 'extra', callBack: 'call-back', extraWrvu: 'extra' },
  };
  const qualifier = isModality(rateKind)
    ? modalityName(rateKind)
    : rateKind && qualifiers[rateKind];
  const noun = qualifier ? `${qualifier} ${unitNames[rateUnit]}` : unitNames[rateUnit];
  return [noun, `${noun}s`];
}

/** "7.25 hours", "311 CT reads". */
export function formatQuantityOf(work: Counted & { quantity: number }): string {
  return formatCount(work.quantity, ...nounsOf(work));
}

/** After its quantity, an other rate needs no unit: "$300/hour", but "2 days on call at $1,000". */
export function formatPrice({ rateKind, rateCents, rateUnit }: Rate): string {
  return rateKind ? formatAmount(rateCents) : formatRate(rateCents, rateUnit);
}

/** By itself: "$300/hour", or "$45 per CT read". */
export function formatNamedRate(rate: Rate): string {
  return formatPrice(rate) + (rate.rateKind ? ` per ${nounsOf(rate)[0]}` : '');
}
