import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { FacilityFields } from '@/components/account/FacilityFields';
import { RadiologistFields } from '@/components/account/RadiologistFields';
import { SubmitButton } from '@/components/primitives/Bound';
import { Card } from '@/components/primitives/Card';
import { useFeedback } from '@/components/primitives/Feedback';
import { ListRow } from '@/components/primitives/ListRow';
import { Screen } from '@/components/primitives/Screen';
import { stateNames } from '@/helpers/format/stateNames';
import { profileForm } from '@/helpers/rules/accountForms';
import { formatItemName } from '@/helpers/wording/packets';
import { useAccount, useFacility } from '@/hooks/account';
import { showFailure } from '@/hooks/forms';
import { useGo } from '@/hooks/navigation';
import { useSaveFacility, useSaveRadiologist } from '@/hooks/settings';
import { usePreviewProfile } from '@/hooks/verification';
import {
  facilityDetails,
  type FacilityDetails,
  type RadiologistDetails,
  type RadiologistProfile,
} from '@/types/accounts';
import type { Outcome } from '@/types/remote';
import { useLeaveGuard } from '../navigation/useLeaveGuard';

interface Props<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** Gives nothing when the user thinks better of it. */
  save: (values: Values) => Promise<Outcome<unknown> | undefined>;
  children: ReactNode;
}

function ProfileForm<Values extends FieldValues>({
  form,
  save,
  children,
}: Props<Values>): ReactNode {
  const go = useGo();
  const { toast } = useFeedback();
  useLeaveGuard(form.formState.isDirty);
  const submit = form.handleSubmit(async (values) => {
    const outcome = await save(values);
    if (!outcome) return;
    if (outcome.error) return showFailure(form, outcome.error);
    form.reset(values);
    toast('Profile saved');
  });
  return (
    <Screen
      title="Profile"
      onBack={go.back}
      isNarrow
      footer={<SubmitButton control={form.control} label="Save" onPress={submit} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Screen>
  );
}

function OwnProfile({
  fullName,
  npi,
  subspecialties,
  licenceStates,
}: RadiologistDetails): ReactNode {
  const go = useGo();
  const { confirm } = useFeedback();
  const saveRadiologist = useSaveRadiologist();
  const previewProfile = usePreviewProfile();
  const form = useForm<RadiologistProfile>({
    resolver: zodResolver(profileForm),
    defaultValues: { fullName, npi, subspecialties },
  });

  async function save(body: RadiologistProfile): Promise<Outcome<unknown> | undefined> {
    const preview = await previewProfile({ body });
    if (preview.error) return preview;
    const names = preview.data.reopens.map(formatItemName);
    const isMeant =
      names.length === 0 ||
      (await confirm({
        title: 'Reopen your checks?',
        message: `These are checked again: ${names.join(', ')}. You cannot apply for jobs until they are verified.`,
        confirmLabel: 'Save and reopen',
      }));
    return isMeant ? saveRadiologist({ body }) : undefined;
  }

  return (
    <ProfileForm form={form} save={save}>
      <RadiologistFields />
      <Card>
        <ListRow
          icon="award"
          title="Licence states"
          detail={licenceStates.map((state) => stateNames[state]).join(', ')}
          onPress={() => go.to('Verification')}
        />
      </Card>
    </ProfileForm>
  );
}

function FacilityProfile(): ReactNode {
  const saveFacility = useSaveFacility();
  const form = useForm<FacilityDetails>({
    resolver: zodResolver(facilityDetails),
    defaultValues: useFacility(),
  });
  return (
    <ProfileForm form={form} save={(body) => saveFacility({ body })}>
      <FacilityFields />
    </ProfileForm>
  );
}

export default function ProfileScreen(): ReactNode {
  const { radiologist } = useAccount();
  return radiologist ? <OwnProfile {...radiologist} /> : <FacilityProfile />;
}
