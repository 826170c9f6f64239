import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FacilityFields } from '@/components/account/FacilityFields';
import { SubmitButton } from '@/components/primitives/Bound';
import { Screen } from '@/components/primitives/Screen';
import { useAccount } from '@/hooks/account';
import { showFailure } from '@/hooks/forms';
import { useJoinAsFacility } from '@/hooks/session';
import { facilityDetails, type FacilityDetails } from '@/types/accounts';

export function FacilityOnboarding({ onBack }: { onBack: () => void }): ReactNode {
  const join = useJoinAsFacility();
  const form = useForm<FacilityDetails>({
    resolver: zodResolver(facilityDetails),
    defaultValues: { name: '', kind: 'facility', city: '', billingEmail: useAccount().user.email },
  });
  const submit = form.handleSubmit(async (body) => {
    const { error } = await join({ body });
    if (error) showFailure(form, error);
  });

  return (
    <Screen
      title="About your facility"
      onBack={onBack}
      isNarrow
      footer={<SubmitButton control={form.control} label="Continue" onPress={submit} />}
    >
      <FacilityFields form={form} />
    </Screen>
  );
}
