import type { ReactNode } from 'react';
import { feePercent } from '@/helpers/rules/fees';
import { guaranteeDays } from '@/helpers/rules/guarantee';
import { formatExactFee, formatFeeLine, formatOtherFees } from '@/helpers/wording/feeLine';
import { joinFacts } from '@/helpers/wording/job';
import type { OfferedPay } from '@/types/pay';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';

interface Props {
  /** Undefined while a typed rate cannot be read. */
  pay: OfferedPay | undefined;
  isFreeReplacement: boolean;
  /** Leaves the other rates' fees to `OtherFees`. */
  isBrief: boolean;
}

function finePrint(pay: OfferedPay, isFreeReplacement: boolean, isBrief: boolean): string[] {
  const { rateCents, rateUnit } = pay;
  if (isFreeReplacement) return ['Your free replacement under the guarantee.'];
  const others = joinFacts(...formatOtherFees(pay)) || null;
  return [
    formatExactFee(rateCents, rateUnit),
    others && isBrief ? `And ${feePercent}% of each other rate.` : others,
    rateUnit === 'salary' ? `Invoiced on acceptance, with a ${guaranteeDays}-day guarantee.` : null,
  ].filter((line) => line !== null);
}

export function FeeLine({ pay, isFreeReplacement, isBrief }: Props): ReactNode {
  return (
    <Stack gap="none" role="status">
      {!pay ? (
        <Text color="muted" isCentered>
          Enter a rate to see the fee.
        </Text>
      ) : (
        <>
          <Text weight={600} isCentered testID="fee line">
            {formatFeeLine(pay.feeCents, pay.rateUnit)}
          </Text>
          {finePrint(pay, isFreeReplacement, isBrief).map((line) => (
            <Text key={line} variant="small" color="muted" isCentered>
              {line}
            </Text>
          ))}
        </>
      )}
    </Stack>
  );
}

export function OtherFees({ pay }: Pick<Props, 'pay'>): ReactNode {
  if (!pay?.otherRates.length) return null;
  return (
    <Stack gap="xs">
      <Text variant="label">Fees on the other rates</Text>
      {formatOtherFees(pay).map((line) => (
        <Text key={line} variant="small" color="muted">
          {line}
        </Text>
      ))}
    </Stack>
  );
}
