import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { OfferForm } from '@/helpers/rules/offerForm';
import { offerFeeCents } from '@/helpers/rules/offers';
import { readTypedNumber } from '@/helpers/rules/typedNumber';
import { readTypedRate } from '@/helpers/rules/typedRate';
import type { ApplicationDetail } from '@/types/applications';
import type { NewOffer } from '@/types/offers';
import { CostPanel, NoCostYet } from '../jobs/CostPanel';
import { FeeLine } from './FeeLine';

// Each watches the form by itself, so that a keystroke redraws the figures and not the screen.

interface Props {
  control: Control<OfferForm, unknown, NewOffer>;
  application: ApplicationDetail;
}

export function TypedCost({ control, application }: Props): ReactNode {
  const { rateUnit } = application.job;
  const [rate, schedule, quantity] = useWatch({
    control,
    name: ['rate', 'schedule', 'expectedQuantity'],
  });
  const { cents } = readTypedRate(rate, rateUnit);
  if (cents === undefined) return <NoCostYet />;
  return (
    <CostPanel
      rateCents={cents}
      rateUnit={rateUnit}
      feeCents={offerFeeCents(cents, application.hasFreeReplacement)}
      schedule={schedule}
      expectedQuantity={readTypedNumber(quantity)}
    />
  );
}

export function TypedFeeLine({ control, application }: Props): ReactNode {
  const { rateUnit } = application.job;
  const { cents } = readTypedRate(useWatch({ control, name: 'rate' }), rateUnit);
  return (
    <FeeLine
      rateCents={cents}
      rateUnit={rateUnit}
      isFreeReplacement={application.hasFreeReplacement}
    />
  );
}
