import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { subspecialtyLabels } from '@/helpers/format/labels';
import { checkedNpi } from '@/helpers/rules/accountForms';
import type { RadiologistProfile } from '@/types/accounts';
import { Bound } from '../primitives/Bound';
import { MultiChoiceField } from '../primitives/Choices';
import { TextField } from '../primitives/TextField';
import { CheckedNumberField } from './CheckedNumberField';

/** Goes inside the `FormProvider` of any form that has these fields. */
export function RadiologistFields(): ReactNode {
  const { control } = useFormContext<RadiologistProfile>();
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
          <CheckedNumberField
            {...field}
            label="NPI"
            hint="Your 10-digit National Provider Identifier."
            digits={10}
            rule={checkedNpi}
          />
        )}
      </Bound>
      <Bound control={control} name="subspecialties">
        {(field) => (
          <MultiChoiceField
            {...field}
            label="Subspecialties"
            hint="Jobs in these come first in your feed."
            options={subspecialtyLabels}
          />
        )}
      </Bound>
    </>
  );
}
