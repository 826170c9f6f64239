import type { ReactNode } from 'react';
import { unitNames } from '@/helpers/format/money';
import { formatPrice, rateKindLabels } from '@/helpers/format/rateKinds';
import { rateOf, ratesOf } from '@/helpers/rules/pay';
import { readOtherRate, readTypedRate } from '@/helpers/rules/typedRate';
import { formatGap, mainPriceLabel } from '@/helpers/wording/pay';
import type { Rate } from '@/types/pay';
import type { JobSummary } from '@/types/postings';
import { PriceHeading, PriceRow } from '../jobs/PriceRow';
import { Bound } from '../primitives/Bound';
import { Card } from '../primitives/Card';
import { TextField } from '../primitives/TextField';
import type { OfferFormHandle } from './offerFormHandle';

function hintFor(cents: number | undefined, posted: Rate): string | null {
  return cents ? formatGap(cents, posted) : `You posted ${formatPrice(posted)}.`;
}

/** A field for each rate of the posting, which says how it differs from what was posted. */
export function OfferRates({
  form: { control },
  job,
}: {
  form: OfferFormHandle;
  job: JobSummary;
}): ReactNode {
  const { rateUnit } = job;
  const mainLabel = mainPriceLabel(job);
  const kinds = ratesOf(job).flatMap(({ rateKind }) => rateKind ?? []);
  return (
    <>
      <Bound control={control} name="rate">
        {(field) => (
          <TextField
            {...field}
            label={
              rateUnit === 'salary'
                ? 'First-year base salary'
                : `Rate per ${unitNames[rateUnit]}${mainLabel ? ` (${mainLabel})` : ''}`
            }
            isProminent
            inputMode="decimal"
            hint={
              hintFor(readTypedRate(field.value, rateUnit).cents, rateOf(job, null)) ??
              'The posted rate.'
            }
          />
        )}
      </Bound>
      {kinds.length > 0 && (
        <Card gap="sm">
          <PriceHeading title="Other rates" />
          {kinds.map((kind) => (
            <Bound key={kind} control={control} name={`${kind}Rate`}>
              {(field) => {
                const { cents } = readOtherRate(field.value, kind, rateUnit);
                return (
                  <PriceRow
                    {...field}
                    label={rateKindLabels[kind]}
                    cents={cents}
                    hint={hintFor(cents, rateOf(job, kind))}
                  />
                );
              }}
            </Bound>
          ))}
        </Card>
      )}
    </>
  );
}
