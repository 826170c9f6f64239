import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import * as z from 'zod';
import { BankFields, blankBankDetails } from '@/components/account/BankFields';
import { RadiologistFields } from '@/components/account/RadiologistFields';
import { Bound, SubmitButton } from '@/components/primitives/Bound';
import { Button } from '@/components/primitives/Button';
import { Screen } from '@/components/primitives/Screen';
import { MultiSelectField } from '@/components/primitives/Select';
import { Text } from '@/components/primitives/Text';
import { stateNames } from '@/helpers/format/stateNames';
import { radiologistForm } from '@/helpers/rules/accountForms';
import { setFirstDestination } from '@/hooks/firstDestination';
import { showFailure } from '@/hooks/forms';
import { useHardwareBack } from '@/hooks/hardwareBack';
import { onboardingNames } from '@/hooks/onboarding';
import { useJoinAsRadiologist } from '@/hooks/session';
import { useStoredForm } from '@/hooks/storedForm';
import { useUnloadGuard } from '@/hooks/unloadGuard';
import type { RadiologistDetails } from '@/types/accounts';
import { bankDetails, type BankDetails } from '@/types/bankDetails';
import { state, subspecialty } from '@/types/fields';

const halfTyped = z.object({
  fullName: z.string(),
  npi: z.string(),
  subspecialties: z.array(subspecialty),
  licenceStates: z.array(state),
});

function StepMark({ step }: { step: number }): ReactNode {
  return (
    <Text variant="small" color="muted">
      Step {step} of 2
    </Text>
  );
}

/** Stays mounted while hidden, so that going back loses nothing. */
export function RadiologistOnboarding({
  isShown,
  onBack,
}: {
  isShown: boolean;
  onBack: () => void;
}): ReactNode {
  const join = useJoinAsRadiologist();
  const [isAtBank, setIsAtBank] = useState(false);
  const about = useForm<RadiologistDetails>({
    resolver: zodResolver(radiologistForm),
    defaultValues: { fullName: '', npi: '', subspecialties: [], licenceStates: [] },
  });
  const bank = useForm<BankDetails>({
    resolver: zodResolver(bankDetails),
    defaultValues: blankBankDetails,
  });
  useStoredForm(about, onboardingNames.radiologist, halfTyped);
  useUnloadGuard(bank.formState.isDirty);

  const goOn = about.handleSubmit(async ({ fullName }) => {
    if (!bank.getValues('holderName')) bank.setValue('holderName', fullName.replace(/,.*/, ''));
    setIsAtBank(true);
  });

  async function finish(payoutDetails?: BankDetails): Promise<void> {
    const details = about.getValues();
    setFirstDestination(['Verification']);
    const { error } = await join({ body: { ...details, payoutDetails } });
    if (!error) return;
    setFirstDestination(undefined);
    if (!error.errors.some(({ field }) => field in details)) return showFailure(bank, error);
    setIsAtBank(false);
    showFailure(about, error);
  }

  const back = isAtBank ? () => setIsAtBank(false) : onBack;
  useHardwareBack(isShown && back);

  if (!isShown) return null;
  if (isAtBank) {
    return (
      <Screen
        key="bank"
        title="Getting paid"
        onBack={back}
        actions={<StepMark step={2} />}
        isNarrow
        footer={
          <>
            <SubmitButton
              control={bank.control}
              label="Finish"
              onPress={bank.handleSubmit((typed) => finish(typed))}
            />
            <Button kind="secondary" label="Add later" needsConnection onPress={() => finish()} />
          </>
        }
      >
        <Text color="muted">Your whole rate goes to this account by direct deposit.</Text>
        <BankFields control={bank.control} />
      </Screen>
    );
  }
  return (
    <Screen
      title="About you"
      onBack={back}
      actions={<StepMark step={1} />}
      isNarrow
      footer={<SubmitButton control={about.control} label="Continue" onPress={goOn} />}
    >
      <FormProvider {...about}>
        <RadiologistFields />
      </FormProvider>
      <Bound control={about.control} name="licenceStates">
        {(field) => <MultiSelectField {...field} label="Licence states" options={stateNames} />}
      </Bound>
    </Screen>
  );
}
