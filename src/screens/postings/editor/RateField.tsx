import { useState, type ReactNode } from 'react';
import { Bound } from '@/components/primitives/Bound';
import { Button } from '@/components/primitives/Button';
import { RadioChips } from '@/components/primitives/Choices';
import { Stack } from '@/components/primitives/Stack';
import { TextField } from '@/components/primitives/TextField';
import { typeLabels } from '@/helpers/format/labels';
import { formatRate } from '@/helpers/format/money';
import { typedUnit, withRate, withTidyRate, withUnit } from '@/helpers/rules/postingFormChanges';
import { unitsOf } from '@/helpers/rules/rates';
import { readTypedRate } from '@/helpers/rules/typedRate';
import { jobTypes, type JobType, type RateUnit } from '@/types/vocabulary';
import { changeForm, useFormValues, usePostingForm } from './formAccess';

export const lockedHint = 'Locked, because someone has applied on these terms.';

/** Large sums are typed as "450k", which a number pad cannot do. */
export const largeAmountInput = {
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
} as const;

const prompts: Record<RateUnit, string> = {
  hour: 'One exact rate per hour. Radiologists keep all of it.',
  shift: 'One exact rate per shift. Radiologists keep all of it.',
  read: 'One exact rate per read. A read is one study.',
  wrvu: 'One exact rate per wRVU. Your own wRVU figures govern.',
  salary: 'The first-year base salary, such as 450k. A bonus goes under more details.',
};

interface Props {
  isLocked: boolean;
  onChangeType: (type: JobType) => void;
}

/** Takes a rate as it is typed or pasted, and says back what it understood. */
export function RateField({ isLocked, onChangeType }: Props): ReactNode {
  const form = usePostingForm();
  const { type, rate, rateUnit } = useFormValues();
  const [isTyping, setIsTyping] = useState(false);
  const { cents, problem } = readTypedRate(rate, rateUnit);
  // Half of "3,200" is no rate, so a problem is an error only once the typing stops.
  const settledProblem = !isTyping && rate.trim() !== '' ? problem : undefined;
  const named = typedUnit(rate);
  const fittingType =
    named && named !== rateUnit && jobTypes.find((other) => unitsOf[other].includes(named));
  const understood =
    cents && `Radiologists see exactly ${formatRate(cents, rateUnit)} and keep all of it.`;

  return (
    <Stack gap="none">
      <Bound control={form.control} name="rate">
        {(field) => (
          <TextField
            {...field}
            {...(rateUnit === 'salary' ? largeAmountInput : { inputMode: 'decimal' })}
            label="Rate"
            isProminent
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="done"
            placeholder="$"
            readOnly={isLocked}
            error={field.error ?? (fittingType ? problem : settledProblem)}
            hint={isLocked ? lockedHint : understood || prompts[rateUnit]}
            onChange={(text) => changeForm(form, (values) => withRate(values, text))}
            onFocus={() => setIsTyping(true)}
            onBlur={() => {
              setIsTyping(false);
              changeForm(form, withTidyRate);
            }}
            accessory={
              unitsOf[type].includes('shift') && (
                <RadioChips
                  label="Paid per"
                  options={{ hour: 'Hour', shift: 'Shift' }}
                  value={rateUnit}
                  isDisabled={isLocked}
                  onChange={(unit) => changeForm(form, (values) => withUnit(values, unit))}
                />
              )
            }
          />
        )}
      </Bound>
      {fittingType && (
        <Button
          kind="link"
          label={`Make it a ${typeLabels[fittingType].toLowerCase()} job`}
          onPress={() => onChangeType(fittingType)}
        />
      )}
    </Stack>
  );
}
