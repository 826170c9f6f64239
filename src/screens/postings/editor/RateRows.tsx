import { useState, type ReactNode } from 'react';
import { PriceHeading, PriceRow } from '@/components/jobs/PriceRow';
import { Bound } from '@/components/primitives/Bound';
import { TextField } from '@/components/primitives/TextField';
import { formatAmount, unitNames } from '@/helpers/format/money';
import { rateKindLabels } from '@/helpers/format/rateKinds';
import { readOtherRate } from '@/helpers/rules/typedRate';
import type { RateKind, RateUnit } from '@/types/vocabulary';
import { changeForm, useFormValues, usePostingForm } from './formAccess';
import { HolidayField } from './HolidayField';

function labelOf(kind: RateKind, mainUnit: RateUnit): string {
  if (kind === 'call') return 'Day or night on call';
  const isByDate = kind === 'weekend' || kind === 'holiday';
  return isByDate ? `${rateKindLabels[kind]} ${unitNames[mainUnit]}` : rateKindLabels[kind];
}

function RateRow({ kind, isLocked }: { kind: RateKind; isLocked: boolean }): ReactNode {
  const form = usePostingForm();
  const values = useFormValues();
  const [isTyping, setIsTyping] = useState(false);
  const name = `${kind}Rate` as const;
  const isGiven = values[name].trim() !== '';
  const { cents, problem } = readOtherRate(values[name], kind, values.rateUnit);
  const change = (text: string): void =>
    changeForm(form, (current) => ({ ...current, [name]: text }));
  return (
    <>
      <Bound control={form.control} name={name}>
        {(field) => (
          <PriceRow
            {...field}
            label={labelOf(kind, values.rateUnit)}
            cents={cents}
            readOnly={isLocked}
            error={field.error ?? (isGiven && !isTyping ? problem : undefined)}
            onChange={change}
            onFocus={() => setIsTyping(true)}
            onBlur={() => {
              setIsTyping(false);
              if (cents) change(formatAmount(cents));
            }}
          />
        )}
      </Bound>
      {kind === 'holiday' && isGiven && <HolidayField isLocked={isLocked} />}
      {kind === 'extraWrvu' && isGiven && (
        <Bound control={form.control} name="includedWrvus">
          {(field) => (
            <TextField
              {...field}
              label="wRVUs included a day"
              hint="Only those above this are extra."
              inputMode="decimal"
              readOnly={isLocked}
            />
          )}
        </Bound>
      )}
    </>
  );
}

interface Props {
  heading: string;
  kinds: RateKind[];
  isLocked: boolean;
}

/** A field for each kind of rate, beside what it costs the facility. */
export function RateRows({ heading, kinds, isLocked }: Props): ReactNode {
  return (
    <>
      <PriceHeading title={heading} />
      {kinds.map((kind) => (
        <RateRow key={kind} kind={kind} isLocked={isLocked} />
      ))}
    </>
  );
}
