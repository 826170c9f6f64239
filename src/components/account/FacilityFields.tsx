import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { timeZoneLabels } from '@/helpers/format/labels';
import { stateNames } from '@/helpers/format/stateNames';
import type { FacilityDetails } from '@/types/accounts';
import { states } from '@/types/states';
import { Bound } from '../primitives/Bound';
import { ChoiceField } from '../primitives/Choices';
import { SelectField } from '../primitives/Select';
import { emailInput, TextField } from '../primitives/TextField';

const kindLabels = { facility: 'Facility', group: 'Radiology group' };

/** Goes inside the `FormProvider` of any form that has these fields. */
export function FacilityFields(): ReactNode {
  const form = useFormContext<FacilityDetails>();
  const { control } = form;
  return (
    <>
      <Bound control={control} name="name">
        {(field) => (
          <TextField
            {...field}
            label="Facility name"
            autoComplete="organization"
            autoCapitalize="words"
          />
        )}
      </Bound>
      <Bound control={control} name="kind">
        {(field) => <ChoiceField {...field} label="Type" options={kindLabels} />}
      </Bound>
      <Bound control={control} name="city">
        {(field) => <TextField {...field} label="City" autoCapitalize="words" />}
      </Bound>
      <Bound control={control} name="state">
        {(field) => (
          <SelectField
            {...field}
            label="State"
            options={stateNames}
            onChange={(state) => {
              field.onChange(state);
              form.setValue('timeZone', states[state].timeZone, { shouldValidate: true });
            }}
          />
        )}
      </Bound>
      <Bound control={control} name="timeZone">
        {(field) => (
          <SelectField
            {...field}
            label="Time zone"
            hint="It decides when your billing month ends."
            options={timeZoneLabels}
          />
        )}
      </Bound>
      <Bound control={control} name="billingEmail">
        {(field) => (
          <TextField
            {...field}
            {...emailInput}
            label="Billing contact"
            hint="Invoices go to this e-mail address."
          />
        )}
      </Bound>
    </>
  );
}

/** Left out of signing up, which needs neither. */
export function InvoiceFields(): ReactNode {
  const { control } = useFormContext<FacilityDetails>();
  return (
    <>
      <Bound control={control} name="billingAddress">
        {(field) => (
          <TextField
            {...field}
            value={field.value ?? ''}
            label="Billing address (optional)"
            hint="Printed on new invoices. Without it, they show your city and state."
            multiline
          />
        )}
      </Bound>
      <Bound control={control} name="poNumber">
        {(field) => (
          <TextField
            {...field}
            value={field.value ?? ''}
            label="PO number (optional)"
            hint="Printed on new invoices."
            autoCorrect={false}
          />
        )}
      </Bound>
    </>
  );
}
