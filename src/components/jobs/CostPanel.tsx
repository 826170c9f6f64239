import type { ReactNode } from 'react';
import { formatWork } from '@/helpers/format/invoices';
import { unitNames } from '@/helpers/format/money';
import { nounsOf } from '@/helpers/format/rateKinds';
import { estimateOf, type PricedWork } from '@/helpers/rules/estimate';
import { feeLineCents, feePercent } from '@/helpers/rules/fees';
import { ratesOf } from '@/helpers/rules/pay';
import { formatExactFee } from '@/helpers/wording/feeLine';
import { formatQuantity } from '@/helpers/wording/job';
import { formatLeftOut, mainPriceLabel, type NamedPay } from '@/helpers/wording/pay';
import type { Schedule } from '@/types/schedule';
import { Card, Divider } from '../primitives/Card';
import { SumRow } from '../primitives/SumRow';
import { Text } from '../primitives/Text';

interface Props extends Omit<PricedWork, keyof Schedule>, NamedPay {
  /** Null while the dates are still to be chosen. */
  schedule: Schedule | null;
  /** In place of 15% of the rate, for a placement that carries no fee. */
  feeCents?: number;
  /** What the total rests on, when the quantity was not stated. */
  assumption?: string | false;
}

function Note({ children }: { children?: string | null | false }): ReactNode {
  return (
    children && (
      <Text variant="small" color="muted">
        {children}
      </Text>
    )
  );
}

/** In the panel's place while the rate cannot be read, since a sum of $0.00 would be false. */
export function NoCostYet(): ReactNode {
  return (
    <Card>
      <Text color="muted">
        The rate plus a flat {feePercent}% fee, due only on a hire. No exclusivity, no minimum and
        nothing to cancel.
      </Text>
    </Card>
  );
}

/** What a hire costs the facility. Post a job and Send offer both show it. */
export function CostPanel({
  schedule,
  feeCents: givenFee,
  assumption,
  ...price
}: Props): ReactNode {
  const { rateCents, rateUnit } = price;
  const feeCents = givenFee ?? feeLineCents(rateCents);
  const estimate = schedule && estimateOf({ ...price, ...schedule });
  const isPlacement = rateUnit === 'salary';
  const mainLabel = mainPriceLabel(price);
  const isWaived = feeCents < feeLineCents(rateCents);
  return (
    <Card gap="sm" testID="cost panel">
      <SumRow label="Radiologist receives" cents={rateCents} />
      <SumRow
        label={`${isPlacement ? 'Placement' : 'Platform'} fee${isWaived ? ', waived' : ` ${feePercent}%`}`}
        cents={feeCents}
      />
      <Note>{feeCents > 0 ? formatExactFee(rateCents, rateUnit) : null}</Note>
      <SumRow
        kind="total"
        label={
          isPlacement
            ? 'You pay in the first year'
            : `You pay per ${unitNames[rateUnit]}${mainLabel ? ` (${mainLabel})` : ''}`
        }
        cents={rateCents + feeCents}
      />
      {ratesOf(price)
        .slice(1)
        .map((rate) => (
          <SumRow
            key={rate.rateKind}
            kind="minor"
            label={`Per ${nounsOf(rate)[0]}, with its fee`}
            cents={rate.rateCents + feeLineCents(rate.rateCents)}
          />
        ))}
      {estimate && (
        <>
          <Divider />
          {estimate.byRate.map((total) => (
            <SumRow
              key={total.rateKind}
              kind="minor"
              label={
                price.otherRates.length > 0
                  ? formatWork(total)
                  : `Work, ${formatQuantity(estimate, rateUnit)}`
              }
              cents={total.workCents}
            />
          ))}
          <SumRow kind="minor" label="Platform fee" cents={estimate.feeCents} />
          <SumRow
            kind="total"
            label={estimate.isMonthly ? 'Estimated total a month' : 'Estimated total'}
            cents={estimate.workCents + estimate.feeCents}
          />
        </>
      )}
      <Note>{estimate && formatLeftOut(estimate)}</Note>
      <Note>{assumption}</Note>
      <Note>
        {isPlacement
          ? `${isWaived ? 'This is your free replacement under the guarantee.' : 'The fee is invoiced once, when your offer is accepted, with a 90-day replacement guarantee.'} You pay the salary directly.`
          : `Billed monthly on the ${unitNames[rateUnit]}s that you confirm.`}
      </Note>
      <Note>The fee is due only on a hire. No exclusivity, no minimum and nothing to cancel.</Note>
    </Card>
  );
}
