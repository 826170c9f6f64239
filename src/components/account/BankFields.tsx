import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { accountTypeLabels } from '@/helpers/format/bankAccount';
import { bankDetails, type BankDetails } from '@/types/bankDetails';
import { Bound } from '../primitives/Bound';
import { ChoiceField } from '../primitives/Choices';
import { FactLine } from '../primitives/Fact';
import { TextField } from '../primitives/TextField';
import { Toggle } from '../primitives/Toggle';
import { CheckedNumberField } from './CheckedNumberField';

export const blankBankDetails: BankDetails = {
  holderName: '',
  routingNumber: '',
  accountNumber: '',
  accountType: 'checking',
  isBusiness: false,
};

export function BankFields({ control }: { control: Control<BankDetails> }): ReactNode {
  return (
    <>
      <Bound control={control} name="holderName">
        {(field) => (
          <TextField
            {...field}
            label="Account holder"
            hint="As the bank has it."
            autoCapitalize="words"
          />
        )}
      </Bound>
      <Bound control={control} name="routingNumber">
        {(field) => (
          <CheckedNumberField
            {...field}
            label="Routing number"
            hint="The 9-digit number for direct deposit (ACH), not for wires."
            digits={9}
            rule={bankDetails.shape.routingNumber}
          />
        )}
      </Bound>
      <Bound control={control} name="accountNumber">
        {(field) => (
          <TextField
            {...field}
            label="Account number"
            hint="With any zeros at the start."
            inputMode="numeric"
            autoComplete="off"
          />
        )}
      </Bound>
      <Bound control={control} name="accountType">
        {(field) => <ChoiceField {...field} label="Account type" options={accountTypeLabels} />}
      </Bound>
      <Bound control={control} name="isBusiness">
        {({ value, onChange }) => (
          <Toggle
            label="Business account"
            hint="It is in a company's name, such as an LLC's."
            value={value ?? false}
            onChange={onChange}
          />
        )}
      </Bound>
      <FactLine
        icon="lock"
        text="Stored encrypted. You see only the last four digits afterwards, and facilities see nothing."
      />
    </>
  );
}
