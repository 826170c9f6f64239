import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ApplicantHeading } from '@/components/hiring/Applicant';
import { OfferDeadline, OfferFields } from '@/components/hiring/OfferFields';
import { TypedCost, TypedFeeLine } from '@/components/hiring/OfferPrice';
import { SubmitButton } from '@/components/primitives/Bound';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { liveOffer, whyNoOffer } from '@/helpers/rules/applications';
import { workFieldNames } from '@/helpers/rules/formReading';
import { offerForm, offerFormFor, readOfferForm, type OfferForm } from '@/helpers/rules/offerForm';
import { questionsBeforeOffer } from '@/helpers/wording/offerQuestions';
import { useToday } from '@/hooks/account';
import { readingResolver, showFailure } from '@/hooks/forms';
import { useApplication, useReviseOffer, useSendOffer } from '@/hooks/hiring';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { useReturnTo } from '@/hooks/returnTo';
import { useStoredForm } from '@/hooks/storedForm';
import type { ApplicationDetail } from '@/types/applications';

function OfferEditor({ application }: { application: ApplicationDetail }): ReactNode {
  const { id, job } = application;
  const go = useGo();
  const showApplicant = useReturnTo('Application', { id });
  const today = useToday();
  const { confirm, toast } = useFeedback();
  const sendOffer = useSendOffer();
  const reviseOffer = useReviseOffer();
  const form = useForm({
    defaultValues: offerFormFor(application, today),
    resolver: readingResolver(
      (values: OfferForm) => readOfferForm(values, application, today),
      workFieldNames,
    ),
  });
  const { control } = form;

  // An offer that goes out while this form is open is never revised unseen.
  const [seenOfferId] = useState(application.offer?.id ?? 'first');
  const [isSent, setIsSent] = useState(false);
  const live = liveOffer(application);
  const revised = live?.id === seenOfferId ? live : null;
  const obstacle =
    whyNoOffer(application) ??
    (live && !revised ? 'An offer has gone to them since you opened this form.' : null);
  const forget = useStoredForm(form, `offer/${id}/${seenOfferId}`, offerForm);

  const submit = form.handleSubmit(async (offer) => {
    for (const question of questionsBeforeOffer(application, offer.rateCents)) {
      if (!(await confirm(question))) return;
    }
    const body = { ...offer, confirmLowerRate: offer.rateCents < job.rateCents };
    const { error } = await (revised
      ? reviseOffer({ params: { id: revised.id }, body })
      : sendOffer({ params: { id }, body }));
    if (error) return showFailure(form, error, workFieldNames);
    setIsSent(true);
    toast(revised ? 'Your revised offer is on its way' : 'Your offer is on its way');
    showApplicant();
    await forget();
  });

  return (
    <Screen
      title={revised ? 'Revise offer' : 'Send offer'}
      onBack={go.back}
      aside={
        <>
          <TypedCost control={control} application={application} />
          <OfferDeadline form={form} today={today} />
        </>
      }
      footer={
        obstacle && !isSent ? (
          <>
            <Notice tone="warning" message={obstacle} />
            <Button kind="secondary" label="See the applicant" onPress={showApplicant} />
          </>
        ) : (
          <>
            <TypedFeeLine control={control} application={application} />
            <SubmitButton
              control={control}
              label={revised ? 'Send revised offer' : 'Send offer'}
              onPress={submit}
            />
          </>
        )
      }
    >
      <ApplicantHeading application={application} caption={job.title} />
      <OfferFields form={form} application={application} today={today} />
    </Screen>
  );
}

export default function SendOfferScreen({ route }: ScreenProps<'SendOffer'>): ReactNode {
  const go = useGo();
  const remote = useApplication({ params: { id: route.params.id } });
  return remote.data ? (
    <OfferEditor key={remote.data.id} application={remote.data} />
  ) : (
    <PendingScreen title="Send offer" onBack={go.back} remote={remote} />
  );
}
