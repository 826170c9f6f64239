import type { ReactNode } from 'react';
import { guaranteeDays } from '@/helpers/rules/guarantee';
import { offerFeeCents } from '@/helpers/rules/offers';
import { formatExactFee, formatFeeLine } from '@/helpers/wording/feeLine';
import type { RateUnit } from '@/types/vocabulary';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';

interface Props {
  /** Undefined while the typed rate cannot be read. */
  rateCents: number | undefined;
  rateUnit: RateUnit;
  isFreeReplacement: boolean;
}

function finePrint(rateCents: number, { rateUnit, isFreeReplacement }: Props): string[] {
  if (isFreeReplacement) return ['Your free replacement under the guarantee.'];
  return [
    formatExactFee(rateCents, rateUnit),
    rateUnit === 'salary' ? `Invoiced on acceptance, with a ${guaranteeDays}-day guarantee.` : null,
  ].filter((line) => line !== null);
}

export function FeeLine(props: Props): ReactNode {
  const { rateCents, rateUnit, isFreeReplacement } = props;
  return (
    <Stack gap="none" role="status">
      {rateCents === undefined ? (
        <Text color="muted" isCentered>
          Enter a rate to see the fee.
        </Text>
      ) : (
        <>
          <Text weight={600} isCentered testID="fee line">
            {formatFeeLine(offerFeeCents(rateCents, isFreeReplacement), rateUnit)}
          </Text>
          {finePrint(rateCents, props).map((line) => (
            <Text key={line} variant="small" color="muted" isCentered>
              {line}
            </Text>
          ))}
        </>
      )}
    </Stack>
  );
}
