import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { readOfferedPay, type OfferForm } from '@/helpers/rules/offerForm';
import { readTypedNumber } from '@/helpers/rules/typedNumber';
import type { ApplicationDetail } from '@/types/applications';
import type { NewOffer } from '@/types/offers';
import { CostPanel, NoCostYet } from '../jobs/CostPanel';
import { FeeLine, OtherFees } from './FeeLine';

// Each watches the form by itself, so that a keystroke redraws the figures and not the screen.

interface Props {
  control: Control<OfferForm, unknown, NewOffer>;
  application: ApplicationDetail;
}

export function TypedCost({ control, application }: Props): ReactNode {
  const form = useWatch({ control }) as OfferForm;
  const pay = readOfferedPay(form, application).value;
  if (!pay) return <NoCostYet />;
  return (
    <CostPanel
      {...pay}
      modalities={application.job.modalities}
      schedule={form.schedule}
      expectedQuantity={readTypedNumber(form.expectedQuantity)}
    />
  );
}

export function TypedFeeLine({
  control,
  application,
  isBrief,
}: Props & { isBrief: boolean }): ReactNode {
  const pay = readOfferedPay(useWatch({ control }) as OfferForm, application).value;
  return <FeeLine pay={pay} isFreeReplacement={application.hasFreeReplacement} isBrief={isBrief} />;
}

export function TypedOtherFees({ control, application }: Props): ReactNode {
  return <OtherFees pay={readOfferedPay(useWatch({ control }) as OfferForm, application).value} />;
}
