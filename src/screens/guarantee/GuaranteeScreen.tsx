import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { ClaimCard, PlacementHeading } from '@/components/hiring/ClaimCard';
import { Bound, SubmitButton } from '@/components/primitives/Bound';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { ChoiceField } from '@/components/primitives/Choices';
import { DateField } from '@/components/primitives/DateField';
import { Fact } from '@/components/primitives/Fact';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { TextField } from '@/components/primitives/TextField';
import { formatDay } from '@/helpers/format/dates';
import { formatMoney } from '@/helpers/format/money';
import { creditCentsOf, guaranteeDays, lastCoveredDay } from '@/helpers/rules/guarantee';
import { useToday } from '@/hooks/account';
import { showFailure } from '@/hooks/forms';
import { useAskForCredit, useGuarantee, useOpenClaim } from '@/hooks/guarantee';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { useStoredForm } from '@/hooks/storedForm';
import { newClaim, type Claim, type Guarantee } from '@/types/guarantee';

const title = 'Replacement guarantee';
const claimForm = newClaim.extend({ lastDayOn: z.string().min(1, 'Choose their last day.') });
const storedClaimForm = claimForm.extend({ reason: z.string(), lastDayOn: z.string() });
const remedies = { replacement: 'A free replacement', credit: 'A credit of the fee' };

function Cover({ guarantee: { placement } }: { guarantee: Guarantee }): ReactNode {
  const today = useToday();
  return (
    <Card>
      <PlacementHeading placement={placement} />
      <Fact
        icon="calendar"
        text={`Covers a last day up to ${formatDay(lastCoveredDay(placement.startOn), today)}`}
        detail={`${guaranteeDays} days from the start on ${formatDay(placement.startOn, today)}`}
      />
      <Fact
        icon="shield"
        text="If they leave by then, your next placement for this job is free"
        detail={`Or the ${placement.firstFeeCents ? 'first' : 'whole'} fee of ${formatMoney(creditCentsOf(placement))} is credited.`}
      />
    </Card>
  );
}

function ClaimForm({ id, guarantee }: { id: string; guarantee: Guarantee }): ReactNode {
  const go = useGo();
  const today = useToday();
  const { confirm, toast } = useFeedback();
  const openClaim = useOpenClaim();
  const form = useForm({
    defaultValues: { lastDayOn: '', reason: '', wantsCredit: false },
    resolver: zodResolver(claimForm),
  });
  const { control } = form;
  const forget = useStoredForm(form, `claim/${id}`, storedClaimForm);
  const lastCovered = lastCoveredDay(guarantee.placement.startOn);

  const submit = form.handleSubmit(async (body) => {
    const message = 'A placement has one claim. We tell you as soon as it is settled.';
    if (!(await confirm({ title: 'Open this claim?', message, confirmLabel: 'Open claim' })))
      return;
    const { error } = await openClaim({ params: { id }, body });
    if (error) return showFailure(form, error);
    toast('Your claim is open');
    await forget();
  });

  return (
    <Screen
      title={title}
      onBack={go.back}
      footer={<SubmitButton control={control} label="Open a claim" onPress={submit} />}
    >
      <Cover guarantee={guarantee} />
      <Bound control={control} name="lastDayOn">
        {(field) => (
          <DateField
            {...field}
            value={field.value || null}
            label="Their last day"
            hint="If they never started, the day they told you."
            today={today < lastCovered ? today : lastCovered}
            minDay={guarantee.acceptedOn}
            maxDay={today < lastCovered ? today : lastCovered}
          />
        )}
      </Bound>
      <Bound control={control} name="reason">
        {(field) => <TextField {...field} label="Why they left" multiline />}
      </Bound>
      <Bound control={control} name="wantsCredit">
        {(field) => (
          <ChoiceField
            label="You would prefer"
            options={remedies}
            value={field.value ? 'credit' : 'replacement'}
            onChange={(remedy) => field.onChange(remedy === 'credit')}
          />
        )}
      </Bound>
    </Screen>
  );
}

function OwnClaim({ claim }: { claim: Claim }): ReactNode {
  const go = useGo();
  const { confirm, report } = useFeedback();
  const askForCredit = useAskForCredit();
  const unused = claim.replacement?.status === 'unused' ? claim.replacement : null;

  async function ask(): Promise<void> {
    const question = {
      title: 'Ask for a credit instead?',
      message:
        'Once it is granted, the free replacement ends and any offer that you sent with no fee is withdrawn.',
      confirmLabel: 'Ask for a credit',
    };
    if (await confirm(question))
      report(await askForCredit({ params: { id: claim.id } }), 'You asked for a credit');
  }

  return (
    <ClaimCard claim={claim} today={useToday()}>
      <Notice message={claim.status === 'open' && 'We will tell you as soon as it is settled.'} />
      <Notice
        message={
          claim.needsPosting && 'The job has no open posting. Duplicate it to use your replacement.'
        }
      />
      {unused && (
        <Button
          label={claim.needsPosting ? 'See the posting' : 'See applicants'}
          onPress={() => go.to('Applicants', { id: unused.postingId })}
        />
      )}
      {unused && !claim.wantsCredit && (
        <Button kind="secondary" label="Ask for a credit instead" onPress={ask} needsConnection />
      )}
    </ClaimCard>
  );
}

export default function GuaranteeScreen({ route }: ScreenProps<'Guarantee'>): ReactNode {
  const go = useGo();
  const { id } = route.params;
  const remote = useGuarantee({ params: { id } });
  const guarantee = remote.data;
  if (!guarantee) return <PendingScreen title={title} onBack={go.back} remote={remote} />;
  const { claim, whyNotCovered } = guarantee;
  if (!claim && !whyNotCovered) return <ClaimForm id={id} guarantee={guarantee} />;
  return (
    <Screen title={title} onBack={go.back} onRefresh={remote.refresh}>
      {claim ? <OwnClaim claim={claim} /> : <Notice message={whyNotCovered} />}
    </Screen>
  );
}
