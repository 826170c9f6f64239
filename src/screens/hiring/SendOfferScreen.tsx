import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ApplicantHeading } from '@/components/hiring/Applicant';
import { FeeLine } from '@/components/hiring/FeeLine';
import { CostPanel } from '@/components/jobs/CostPanel';
import { ScheduleField } from '@/components/jobs/ScheduleField';
import { Bound, SubmitButton } from '@/components/primitives/Bound';
import { useFeedback } from '@/components/primitives/Feedback';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { TextField } from '@/components/primitives/TextField';
import { formatRate, unitNames } from '@/helpers/format/money';
import { feeLineCents } from '@/helpers/rules/fees';
import { workFieldNames } from '@/helpers/rules/formReading';
import { offerFormFor, readOfferForm, type OfferForm } from '@/helpers/rules/offerForm';
import { readTypedNumber } from '@/helpers/rules/typedNumber';
import { readTypedRate } from '@/helpers/rules/typedRate';
import { useToday } from '@/hooks/account';
import { readingResolver, showFailure } from '@/hooks/forms';
import { useApplication, useSendOffer } from '@/hooks/hiring';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import type { Application } from '@/types/applications';

function OfferEditor({ application }: { application: Application }): ReactNode {
  const { job } = application;
  const { rateUnit } = job;
  const go = useGo();
  const today = useToday();
  const { confirm, toast } = useFeedback();
  const sendOffer = useSendOffer();
  const form = useForm({
    defaultValues: offerFormFor(job),
    resolver: readingResolver(
      (values: OfferForm) => readOfferForm(values, job, today),
      workFieldNames,
    ),
  });
  const { control } = form;
  const [rate, schedule, quantity] = useWatch({
    control,
    name: ['rate', 'schedule', 'expectedQuantity'],
  });
  const { cents } = readTypedRate(rate, rateUnit);
  const postedRate = formatRate(job.rateCents, rateUnit);

  const submit = form.handleSubmit(async (offer) => {
    const isLower = offer.rateCents < job.rateCents;
    const message = `You posted ${postedRate}. The radiologist will see both figures.`;
    if (
      isLower &&
      !(await confirm({
        title: 'Offer less than you posted?',
        message,
        confirmLabel: 'Send the lower offer',
      }))
    )
      return;
    const { error } = await sendOffer({
      params: { id: application.id },
      body: { ...offer, confirmLowerRate: isLower },
    });
    if (error) return showFailure(form, error, workFieldNames);
    toast('Your offer is on its way');
    go.back();
  });

  return (
    <Screen
      title="Send offer"
      onBack={go.back}
      aside={
        <CostPanel
          rateCents={cents ?? 0}
          rateUnit={rateUnit}
          schedule={schedule}
          expectedQuantity={readTypedNumber(quantity)}
        />
      }
      footer={
        <>
          {cents && (
            <FeeLine rateCents={cents} rateUnit={rateUnit} feeCents={feeLineCents(cents)} />
          )}
          <SubmitButton control={control} label="Send offer" onPress={submit} />
        </>
      }
    >
      <ApplicantHeading application={application} />
      <Bound control={control} name="rate">
        {(field) => (
          <TextField
            {...field}
            label={`Rate per ${unitNames[rateUnit]}`}
            isProminent
            inputMode="decimal"
            hint={cents === job.rateCents ? 'The posted rate.' : `You posted ${postedRate}.`}
          />
        )}
      </Bound>
      <Bound control={control} name="schedule">
        {(field) => <ScheduleField {...field} label="Dates" type={job.type} today={today} />}
      </Bound>
      {rateUnit !== 'salary' && (
        <Bound control={control} name="expectedQuantity">
          {(field) => <TextField {...field} label={`Expected ${rateUnit}s`} inputMode="decimal" />}
        </Bound>
      )}
      <Bound control={control} name="terms">
        {(field) => <TextField {...field} label="Terms" multiline />}
      </Bound>
    </Screen>
  );
}

export default function SendOfferScreen({ route }: ScreenProps<'SendOffer'>): ReactNode {
  const go = useGo();
  const remote = useApplication({ params: { id: route.params.id } });
  return remote.data ? (
    <OfferEditor application={remote.data} />
  ) : (
    <PendingScreen title="Send offer" onBack={go.back} remote={remote} />
  );
}
