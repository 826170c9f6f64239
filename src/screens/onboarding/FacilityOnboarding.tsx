import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import * as z from 'zod';
import { AddressesField } from '@/components/account/AddressesField';
import { FacilityFields } from '@/components/account/FacilityFields';
import { Bound, SubmitButton } from '@/components/primitives/Bound';
import { Screen } from '@/components/primitives/Screen';
import { typedAddresses } from '@/helpers/rules/accountForms';
import { useAccount } from '@/hooks/account';
import { showFailure } from '@/hooks/forms';
import { useHardwareBack } from '@/hooks/hardwareBack';
import { onboardingNames } from '@/hooks/onboarding';
import { useJoinAsFacility } from '@/hooks/session';
import { useStoredForm } from '@/hooks/storedForm';
import { facilityDetails } from '@/types/accounts';

const facilityForm = facilityDetails.extend({ invitations: typedAddresses });
const halfTyped = facilityDetails
  .extend({ name: z.string(), city: z.string(), billingEmail: z.string(), invitations: z.string() })
  .partial();

/** Stays mounted while hidden, so that going back loses nothing. */
export function FacilityOnboarding({
  isShown,
  onBack,
}: {
  isShown: boolean;
  onBack: () => void;
}): ReactNode {
  const join = useJoinAsFacility();
  const { user } = useAccount();
  const form = useForm({
    resolver: zodResolver(facilityForm),
    defaultValues: {
      name: '',
      kind: 'facility',
      city: '',
      billingEmail: user.email,
      invitations: '',
    },
  });
  useStoredForm(form, onboardingNames.facility, halfTyped);
  const submit = form.handleSubmit(async (body) => {
    const { error } = await join({ body });
    if (error) showFailure(form, error);
  });

  useHardwareBack(isShown && onBack);

  if (!isShown) return null;
  return (
    <Screen
      title="About your facility"
      onBack={onBack}
      isNarrow
      footer={<SubmitButton control={form.control} label="Continue" onPress={submit} />}
    >
      <FormProvider {...form}>
        <FacilityFields />
      </FormProvider>
      <Bound control={form.control} name="invitations">
        {(field) => <AddressesField {...field} label="Invite colleagues (optional)" />}
      </Bound>
    </Screen>
  );
}
