import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { CostPanel } from '@/components/jobs/CostPanel';
import { ScheduleField } from '@/components/jobs/ScheduleField';
import { TypePicker } from '@/components/jobs/TypePicker';
import { Bound, SubmitButton } from '@/components/primitives/Bound';
import { ChoiceField, MultiChoiceField, RadioChips } from '@/components/primitives/Choices';
import { useFeedback } from '@/components/primitives/Feedback';
import { Screen } from '@/components/primitives/Screen';
import { Section } from '@/components/primitives/Section';
import { SelectField } from '@/components/primitives/Select';
import { TextField } from '@/components/primitives/TextField';
import { modalityLabels, subspecialtyLabels, workModeLabels } from '@/helpers/format/labels';
import { formatRate } from '@/helpers/format/money';
import { stateNames } from '@/helpers/format/stateNames';
import { workFieldNames } from '@/helpers/rules/formReading';
import { blankPostingForm, readPostingForm, type PostingForm } from '@/helpers/rules/postingForm';
import { unitsOf } from '@/helpers/rules/rates';
import { readTypedRate } from '@/helpers/rules/typedRate';
import { useFacility, useToday } from '@/hooks/account';
import { readingResolver, showFailure } from '@/hooks/forms';
import { useGo } from '@/hooks/navigation';
import { useCreatePosting } from '@/hooks/postings';
import type { JobType } from '@/types/vocabulary';

export default function PostJobScreen(): ReactNode {
  const go = useGo();
  const today = useToday();
  const { toast } = useFeedback();
  const createPosting = useCreatePosting();
  const form = useForm({
    defaultValues: blankPostingForm(useFacility()),
    resolver: readingResolver(
      (values: PostingForm) => readPostingForm(values, today),
      workFieldNames,
    ),
  });
  const { control } = form;
  const [type, rate, rateUnit, schedule, workMode] = useWatch({
    control,
    name: ['type', 'rate', 'rateUnit', 'schedule', 'workMode'],
  });
  const { cents } = readTypedRate(rate, rateUnit);

  function changeType(next: JobType): void {
    form.setValue('type', next);
    form.setValue('schedule', null);
    if (unitsOf[next].includes(rateUnit)) return;
    form.setValue('rateUnit', unitsOf[next][0]);
    form.setValue('rate', '');
  }

  const publish = form.handleSubmit(async (terms) => {
    const { error } = await createPosting({ body: { ...terms, status: 'open' } });
    if (error) return showFailure(form, error, workFieldNames);
    toast('Published');
    go.instead('Postings');
  });

  return (
    <Screen
      title="Post a job"
      onBack={go.back}
      aside={
        <Section title="What you pay">
          <CostPanel
            rateCents={cents ?? 0}
            rateUnit={rateUnit}
            schedule={schedule}
            expectedQuantity={null}
          />
        </Section>
      }
      footer={<SubmitButton control={control} label="Publish" onPress={publish} />}
    >
      <TypePicker value={type} onChange={changeType} />
      <Bound control={control} name="rate">
        {(field) => (
          <TextField
            {...field}
            label="Rate"
            isProminent
            inputMode="decimal"
            hint={
              cents
                ? `Radiologists see exactly ${formatRate(cents, rateUnit)} and keep all of it.`
                : null
            }
            accessory={
              unitsOf[type].length > 1 && (
                <RadioChips
                  label="Paid per"
                  options={{ hour: 'Hour', shift: 'Shift' }}
                  value={rateUnit}
                  onChange={(unit) => form.setValue('rateUnit', unit)}
                />
              )
            }
          />
        )}
      </Bound>
      <Bound control={control} name="schedule">
        {(field) => <ScheduleField {...field} label="Dates" type={type} today={today} />}
      </Bound>
      {rateUnit === 'shift' && (
        <Bound control={control} name="shiftHours">
          {(field) => <TextField {...field} label="Shift length in hours" inputMode="decimal" />}
        </Bound>
      )}
      <Bound control={control} name="subspecialties">
        {(field) => (
          <MultiChoiceField
            {...field}
            label="Subspecialties"
            options={subspecialtyLabels}
            shownAtFirst={6}
          />
        )}
      </Bound>
      <Bound control={control} name="modalities">
        {(field) => (
          <MultiChoiceField
            {...field}
            label="Modalities"
            options={modalityLabels}
            shownAtFirst={5}
          />
        )}
      </Bound>
      <Bound control={control} name="workMode">
        {(field) => <ChoiceField {...field} label="Where" options={workModeLabels} />}
      </Bound>
      {workMode !== 'remote' && (
        <Bound control={control} name="city">
          {(field) => <TextField {...field} label="City" />}
        </Bound>
      )}
      <Bound control={control} name="state">
        {(field) => <SelectField {...field} label="State" options={stateNames} />}
      </Bound>
      <Bound control={control} name="title">
        {(field) => <TextField {...field} label="Title" />}
      </Bound>
      <Bound control={control} name="descriptionText">
        {(field) => <TextField {...field} label="Description" multiline />}
      </Bound>
    </Screen>
  );
}
