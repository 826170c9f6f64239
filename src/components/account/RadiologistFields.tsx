import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { subspecialtyLabels } from '@/helpers/format/labels';
import { stateNames } from '@/helpers/format/stateNames';
import type { RadiologistDetails } from '@/types/accounts';
import { Bound } from '../primitives/Bound';
import { MultiChoiceField } from '../primitives/Choices';
import { MultiSelectField } from '../primitives/Select';
import { TextField } from '../primitives/TextField';

export function RadiologistFields({
  control,
}: {
  control: Control<RadiologistDetails>;
}): ReactNode {
  return (
    <>
      <Bound control={control} name="fullName">
        {(field) => (
          <TextField
            {...field}
            label="Full name"
            hint="As it is on your licence."
            autoComplete="name"
            autoCapitalize="words"
          />
        )}
      </Bound>
      <Bound control={control} name="npi">
        {(field) => (
          <TextField
            {...field}
            label="NPI"
            hint="Your 10-digit National Provider Identifier."
            inputMode="numeric"
          />
        )}
      </Bound>
      <Bound control={control} name="subspecialties">
        {(field) => (
          <MultiChoiceField {...field} label="Subspecialties" options={subspecialtyLabels} />
        )}
      </Bound>
      <Bound control={control} name="licenceStates">
        {(field) => <MultiSelectField {...field} label="Licence states" options={stateNames} />}
      </Bound>
    </>
  );
}
