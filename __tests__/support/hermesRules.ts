// Bundled and run on both Hermes and Node. Each entry gives what the rules make of one input.
import { dayAt, daysBetween, plusDays, weekdayOf } from '@/helpers/calendar/days';
import { dayAfterKey, weeksOf } from '@/helpers/calendar/monthGrid';
import { closingDay } from '@/helpers/calendar/months';
import { formatDay, formatDaysAgo, formatMoment, formatMonth } from '@/helpers/format/dates';
import { formatCount, formatMoney, formatRate } from '@/helpers/format/money';
import { chargeFor } from '@/helpers/rules/fees';
import { parseRate } from '@/helpers/rules/parseRate';
import { readTypedNumber } from '@/helpers/rules/typedNumber';
import { readTypedRate } from '@/helpers/rules/typedRate';
import { formatExactFee, formatFeeLine } from '@/helpers/wording/feeLine';

const rules = {
  money({ rateCents, rateUnit, quantity }) {
    const charge = chargeFor(rateCents, quantity);
    return [
      charge,
      formatMoney(charge.workCents),
      formatRate(rateCents, rateUnit),
      formatCount(quantity, rateUnit),
      formatFeeLine(charge.feeCents, rateUnit),
      formatExactFee(rateCents, rateUnit),
    ];
  },
  typed: ({ text, unit }) => [parseRate(text), readTypedRate(text, unit), readTypedNumber(text)],
  dates({ moment, offset }) {
    const day = moment.slice(0, 10);
    const other = plusDays(day, offset);
    return [
      other,
      daysBetween(day, other),
      weekdayOf(day),
      dayAt(moment),
      dayAfterKey(day, 'PageDown', false),
      weeksOf(day.slice(0, 7))[0],
      closingDay(day.slice(0, 7)),
      formatDay(day, other),
      formatDaysAgo(day, other),
      formatMonth(day.slice(0, 7)),
      formatMoment(moment),
    ];
  },
};

declare const inputs: Record<keyof typeof rules, any[]>;
declare function print(line: string): void;

for (const name of Object.keys(rules))
  for (const input of inputs[name]) print(JSON.stringify([input, rules[name](input)]));
