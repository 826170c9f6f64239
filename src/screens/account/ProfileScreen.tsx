import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { FacilityFields, InvoiceFields } from '@/components/account/FacilityFields';
import { RadiologistFields } from '@/components/account/RadiologistFields';
import { SubmitButton } from '@/components/primitives/Bound';
import { Card } from '@/components/primitives/Card';
import { useFeedback } from '@/components/primitives/Feedback';
import { IfUnchanged } from '@/components/primitives/IfUnchanged';
import { ListRow } from '@/components/primitives/ListRow';
import { Screen } from '@/components/primitives/Screen';
import { stateNames } from '@/helpers/format/stateNames';
import { profileForm } from '@/helpers/rules/accountForms';
import type { Changes } from '@/helpers/wording/changes';
import { formatItemName } from '@/helpers/wording/packets';
import { facilityChanges, profileChanges } from '@/helpers/wording/recordChanges';
import { useAccount, useFacility } from '@/hooks/account';
import { showFailure } from '@/hooks/forms';
import { useGo } from '@/hooks/navigation';
import { useSeen } from '@/hooks/seen';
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
  saved: Values;
  describe: Changes<Values>;
  /** Gives nothing when the user thinks better of it. */
  save: (values: Values, shown: Values) => Promise<Outcome<unknown> | undefined>;
  children: ReactNode;
}

/** Fields that the user has not touched follow what is saved elsewhere meanwhile. */
const resetOptions = { keepDirtyValues: true };

function ProfileForm<Values extends FieldValues>({
  form,
  saved,
  describe,
  save,
  children,
}: Props<Values>): ReactNode {
  const go = useGo();
  const { toast } = useFeedback();
  const { isDirty } = form.formState;
  const seen = useSeen(saved, describe, isDirty);
  useLeaveGuard(isDirty);
  const submit = form.handleSubmit(async (values) => {
    const outcome = await save(values, seen.record);
    if (!outcome) return;
    if (outcome.error) return showFailure(form, outcome.error);
    form.reset(values, { keepDirtyValues: false });
    toast('Profile saved');
  });
  return (
    <Screen
      title="Profile"
      onBack={go.back}
      isNarrow
      footer={
        <IfUnchanged seen={seen} onContinue={() => form.clearErrors('root')}>
          <SubmitButton control={form.control} label="Save" onPress={submit} />
        </IfUnchanged>
      }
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
  const saved = { fullName, npi, subspecialties };
  const form = useForm<RadiologistProfile>({
    resolver: zodResolver(profileForm),
    values: saved,
    resetOptions,
  });

  async function save(
    body: RadiologistProfile,
    shown: RadiologistProfile,
  ): Promise<Outcome<unknown> | undefined> {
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
    return isMeant ? saveRadiologist({ body, shown }) : undefined;
  }

  return (
    <ProfileForm form={form} saved={saved} describe={profileChanges} save={save}>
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
  const saved = useFacility();
  const form = useForm<FacilityDetails>({
    resolver: zodResolver(facilityDetails),
    values: saved,
    resetOptions,
  });
  return (
    <ProfileForm
      form={form}
      saved={saved}
      describe={facilityChanges}
      save={(body, shown) => saveFacility({ body, shown })}
    >
      <FacilityFields />
      <InvoiceFields />
    </ProfileForm>
  );
}

export default function ProfileScreen(): ReactNode {
  const { radiologist } = useAccount();
  return radiologist ? <OwnProfile {...radiologist} /> : <FacilityProfile />;
}
