import type { ReactNode } from 'react';
import { unitNames } from '@/helpers/format/money';
import { estimateOf, type PricedWork } from '@/helpers/rules/estimate';
import { feeLineCents, feePercent } from '@/helpers/rules/fees';
import { formatExactFee } from '@/helpers/wording/feeLine';
import { formatQuantity } from '@/helpers/wording/job';
import type { Schedule } from '@/types/schedule';
import { Card, Divider } from '../primitives/Card';
import { SumRow } from '../primitives/SumRow';
import { Text } from '../primitives/Text';

interface Props extends Omit<PricedWork, keyof Schedule> {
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
        label={isPlacement ? 'You pay in the first year' : `You pay per ${unitNames[rateUnit]}`}
        cents={rateCents + feeCents}
      />
      {estimate && (
        <>
          <Divider />
          <SumRow
            kind="minor"
            label={`Work, ${formatQuantity(estimate, rateUnit)}`}
            cents={estimate.workCents}
          />
          <SumRow kind="minor" label="Platform fee" cents={estimate.feeCents} />
          <SumRow
            kind="total"
            label={estimate.isMonthly ? 'Estimated total a month' : 'Estimated total'}
            cents={estimate.workCents + estimate.feeCents}
          />
        </>
      )}
      <Note>{assumption}</Note>
      <Note>
        {isPlacement
          ? `${isWaived ? 'This is your free replacement under the guarantee.' : 'The fee is invoiced once, when your offer is accepted, with a 90-day replacement guarantee.'} You pay the salary directly.`
          : `Billed monthly on the ${rateUnit}s that you confirm.`}
      </Note>
      <Note>The fee is due only on a hire. No exclusivity, no minimum and nothing to cancel.</Note>
    </Card>
  );
}
