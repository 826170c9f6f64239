import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ApplicantHeading } from '@/components/hiring/Applicant';
import { OfferDeadline, OfferFields } from '@/components/hiring/OfferFields';
import { TypedCost, TypedFeeLine, TypedOtherFees } from '@/components/hiring/OfferPrice';
import { LicenceBadge } from '@/components/jobs/JobBadges';
import { SubmitButton } from '@/components/primitives/Bound';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { useFeedback } from '@/components/primitives/Feedback';
import { IfUnchanged } from '@/components/primitives/IfUnchanged';
import { Notice } from '@/components/primitives/Notice';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { Row } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { useIsLargeText } from '@/components/theme/textSize';
import { liveOffer, whyNoOffer } from '@/helpers/rules/applications';
import { workFieldNames } from '@/helpers/rules/formReading';
import {
  followPosting,
  offerForm,
  offerFormFor,
  readOfferForm,
  type OfferForm,
} from '@/helpers/rules/offerForm';
import { ratesBelowPosted } from '@/helpers/rules/offers';
import { hiringChanges } from '@/helpers/wording/jobChanges';
import { earlierInvoiceWarning, questionsBeforeOffer } from '@/helpers/wording/offerQuestions';
import { useToday } from '@/hooks/account';
import { useCover } from '@/hooks/cover';
import { readingResolver, showFailure } from '@/hooks/forms';
import { useApplication, useReviseOffer, useSendOffer } from '@/hooks/hiring';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { useReturnTo } from '@/hooks/returnTo';
import { useSeen } from '@/hooks/seen';
import { useStoredForm } from '@/hooks/storedForm';
import type { ApplicationDetail } from '@/types/applications';

/** More fee lines than this would take half of a small phone. */
const maxPinnedOtherFees = 4;

function OfferEditor({ application }: { application: ApplicationDetail }): ReactNode {
  const { id, job } = application;
  const go = useGo();
  const isFeeBrief = useIsLargeText() || job.otherRates.length > maxPinnedOtherFees;
  const showApplicant = useReturnTo('Application', { id });
  const today = useToday();
  const { confirm, toast } = useFeedback();
  const sendOffer = useSendOffer();
  const reviseOffer = useReviseOffer();
  const cover = useCover({ params: { id: job.id } }).data;
  const form = useForm({
    defaultValues: offerFormFor(application, today),
    resolver: readingResolver(
      (values: OfferForm) => readOfferForm(values, application, today),
      workFieldNames,
    ),
  });
  const { control, getValues, reset } = form;

  const [storedAs] = useState(`offer/${id}/${application.offer?.id ?? 'first'}`);
  const forget = useStoredForm(form, storedAs, offerForm);
  const posted = useWatch({ control, name: 'posted' });
  useEffect(() => {
    const followed = posted && followPosting(getValues(), application, today);
    if (followed) reset(followed, { keepDefaultValues: true });
  }, [application, getValues, posted, reset, today]);

  // Its own offer is no news to a form that has just sent it.
  const [isSent, setIsSent] = useState(false);
  const seen = useSeen(application, hiringChanges, !isSent);
  const shown = seen.record;
  const revised = isSent ? null : liveOffer(shown);
  const obstacle = whyNoOffer(application);

  const submit = form.handleSubmit(async (offer) => {
    const pay = { otherRates: [], ...offer, rateUnit: job.rateUnit };
    for (const question of questionsBeforeOffer(application, pay)) {
      if (!(await confirm(question))) return;
    }
    const body = { ...offer, confirmLowerRate: ratesBelowPosted(job, pay).length > 0 };
    const { error } = await (revised
      ? reviseOffer({ params: { id: revised.id }, body, shown })
      : sendOffer({ params: { id }, body, shown }));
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
          <IfUnchanged seen={seen} onContinue={() => form.clearErrors('root')}>
            <TypedFeeLine control={control} application={application} isBrief={isFeeBrief} />
            <SubmitButton
              control={control}
              label={revised ? 'Send revised offer' : 'Send offer'}
              onPress={submit}
            />
          </IfUnchanged>
        )
      }
    >
      <Card gap="sm" isTinted>
        <ApplicantHeading application={application} caption={job.title} />
        {application.radiologist.licenceFit !== 'licensed' && (
          <Row wraps>
            <LicenceBadge standing={application.radiologist} job={job} />
          </Row>
        )}
        {application.note !== '' && <Text>“{application.note}”</Text>}
      </Card>
      <Notice
        tone="warning"
        message={
          posted?.hasMoved &&
          'The posting has moved since you began. This offer now starts from its new dates.'
        }
      />
      {application.earlierInvoices.map((invoice) => (
        <Notice key={invoice.id} tone="warning" message={earlierInvoiceWarning(invoice)}>
          <Button
            kind="link"
            label={`See ${invoice.number}`}
            onPress={() => go.to('Invoice', { id: invoice.id })}
          />
        </Notice>
      ))}
      <OfferFields form={form} application={application} cover={cover} today={today} />
      {/* In the footer, they would leave no room to type above the keyboard. */}
      {isFeeBrief && <TypedOtherFees control={control} application={application} />}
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
