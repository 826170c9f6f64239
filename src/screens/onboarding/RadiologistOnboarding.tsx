import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { RadiologistFields } from '@/components/account/RadiologistFields';
import { SubmitButton } from '@/components/primitives/Bound';
import { Screen } from '@/components/primitives/Screen';
import { showFailure } from '@/hooks/forms';
import { useJoinAsRadiologist } from '@/hooks/session';
import { radiologistDetails, type RadiologistDetails } from '@/types/accounts';

export function RadiologistOnboarding({ onBack }: { onBack: () => void }): ReactNode {
  const join = useJoinAsRadiologist();
  const form = useForm<RadiologistDetails>({
    resolver: zodResolver(radiologistDetails),
    defaultValues: { fullName: '', npi: '', subspecialties: [], licenceStates: [] },
  });
  const submit = form.handleSubmit(async (body) => {
    const { error } = await join({ body });
    if (error) showFailure(form, error);
  });

  return (
    <Screen
      title="About you"
      onBack={onBack}
      isNarrow
      footer={<SubmitButton control={form.control} label="Continue" onPress={submit} />}
    >
      <RadiologistFields control={form.control} />
    </Screen>
  );
}
