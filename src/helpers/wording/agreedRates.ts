import type { OfferedPay, OfferedRate } from '@/types/pay';
import type { RateUnit } from '@/types/vocabulary';
import { formatDay } from '../format/dates';
import { formatAmount, unitNames } from '../format/money';
import { isModality, modalityName } from '../format/rateKinds';
import { otherRateOf, ratesOf } from '../rules/pay';
import { formatExactFee, formatFeeLine } from './feeLine';

function whenPaid({ kind, days = [], included }: OfferedRate, mainUnit: RateUnit): string {
  if (isModality(kind)) return `for each ${modalityName(kind)} read, in place of the main rate`;
  const each = `for each ${unitNames[mainUnit]} of work that starts on`;
  return {
    stat: 'for each STAT read, on top of its price',
    weekend: `${each} a Saturday or Sunday, in place of the main rate`,
    holiday: `${each} one of these days, in place of the main and any weekend rate: ${days.map((day) => formatDay(day)).join('; ')}`,
    extraHour: "for each hour past a shift's length",
    call: 'for each night or day on call, at most one a day',
    callBack: 'for each hour worked while on call',
    extraWrvu: `for each wRVU above ${included} in a day`,
  }[kind];
}

/** An agreement's line for each other rate: its amount, when it applies, and its fee. */
export function otherRateLines(pay: OfferedPay): string[] {
  return ratesOf(pay).flatMap(({ rateKind, rateCents, rateUnit }) => {
    const other = otherRateOf(pay, rateKind);
    if (!other) return [];
    const fee = formatFeeLine(other.feeCents, rateUnit, rateKind);
    const line = `${formatAmount(rateCents)} is paid ${whenPaid(other, pay.rateUnit)}. ${fee}.`;
    return `${line} ${formatExactFee(rateCents, rateUnit) ?? ''}`.trim();
  });
}
