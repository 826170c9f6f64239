import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Bound } from '@/components/primitives/Bound';
import { MultiChoiceField, type Options } from '@/components/primitives/Choices';
import type { ControlProps } from '@/components/primitives/Field';
import { Section } from '@/components/primitives/Section';
import { SelectField } from '@/components/primitives/Select';
import { Row, Stack } from '@/components/primitives/Stack';
import { TextField, type TextFieldProps } from '@/components/primitives/TextField';
import { space } from '@/components/theme/tokens';
import { callLabels, travelLabels } from '@/helpers/format/jobFacts';
import { timeZoneLabels } from '@/helpers/format/labels';
import { formatClockTime } from '@/helpers/format/schedule';
import { useFacility } from '@/hooks/account';
import { documentKinds } from '@/types/files';
import type { PostingField, PostingForm } from '@/types/postingDrafts';
import { FileField } from '../../files/FileField';
import { usePostingForm } from './formAccess';
import { largeAmountInput } from './RateField';

type TypedField = {
  [Name in PostingField]: string extends PostingForm[Name] ? Name : never;
}[Exclude<PostingField, 'title'>];

function Typed({
  name,
  ...input
}: { name: TypedField } & Omit<TextFieldProps, 'value' | 'onChange'>): ReactNode {
  return (
    <Bound control={usePostingForm().control} name={name}>
      {(field) => <TextField style={styles.half} {...input} {...field} value={field.value ?? ''} />}
    </Bound>
  );
}

/** One choice or none: tapping the chosen one again leaves the question unanswered. */
function OptionalChoice<Value extends string>({
  value,
  onChange,
  ...field
}: ControlProps<Value | null> & { options: Options<Value> }): ReactNode {
  return (
    <MultiChoiceField
      {...field}
      value={value ? [value] : []}
      onChange={(all) => onChange(all.at(-1) ?? null)}
    />
  );
}

const unstated = 'unstated';
const halfHoursFromSix = Array.from({ length: 48 }, (_, step) => {
  const hour = (6 + Math.floor(step / 2)) % 24;
  return `${String(hour).padStart(2, '0')}:${step % 2 ? '30' : '00'}`;
});

function StartTimeFields(): ReactNode {
  const form = usePostingForm();
  const { control } = form;
  const { timeZone } = useFacility();
  const time = useWatch({ control, name: 'dailyStartTime' });
  const times = time ? [...halfHoursFromSix, time] : halfHoursFromSix;

  function change(picked: string): void {
    if (!form.getValues('dailyStartZone')) form.setValue('dailyStartZone', timeZone);
    form.setValue('dailyStartTime', picked === unstated ? null : picked);
  }

  return (
    <Row wraps align="flex-start">
      <SelectField
        label="Daily start time"
        options={{
          [unstated]: 'Not stated',
          ...Object.fromEntries(times.map((one) => [one, formatClockTime(one)])),
        }}
        value={time}
        onChange={change}
        style={styles.half}
      />
      {time && (
        <Bound control={control} name="dailyStartZone">
          {(field) => (
            <SelectField
              {...field}
              label="Time zone"
              options={timeZoneLabels}
              style={styles.half}
            />
          )}
        </Bound>
      )}
    </Row>
  );
}

/** All that is optional. None of it alters the rate or the fee's base. */
export function DetailFields({
  onUploadingChange,
}: {
  onUploadingChange: (isUploading: boolean) => void;
}): ReactNode {
  const { control } = usePostingForm();
  const [rateUnit, schedule, workMode] = useWatch({
    control,
    name: ['rateUnit', 'schedule', 'workMode'],
  });
  const isSalaried = rateUnit === 'salary';
  return (
    <Stack gap="xl">
      <Section title="Job description">
        <Stack>
          <Typed name="descriptionText" label="Description" multiline style={undefined} />
          <Bound control={control} name="attachment">
            {(field) => (
              <FileField
                {...field}
                label="File"
                kinds={documentKinds}
                onUploadingChange={onUploadingChange}
              />
            )}
          </Bound>
          <Typed
            name="attachmentUrl"
            label="Link"
            placeholder="example.org/job"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            style={undefined}
          />
        </Stack>
      </Section>
      {isSalaried && (
        <Section title="Beyond the salary">
          <Row wraps align="flex-start" style={styles.grid}>
            <Typed
              name="bonus"
              label="Bonus"
              hint="No fee is charged on it."
              {...largeAmountInput}
            />
            <Typed name="leaveWeeks" label="Weeks of leave a year" inputMode="numeric" />
            <Typed name="partnershipYears" label="Years to partnership" inputMode="numeric" />
          </Row>
        </Section>
      )}
      <Section title="The work">
        <Stack>
          <Row wraps align="flex-start" style={styles.grid}>
            {!isSalaried && (
              <Typed
                name="expectedQuantity"
                label={`Expected ${rateUnit}s`}
                hint={`${schedule?.endOn === null ? 'A month' : 'In all'}, for one radiologist.`}
                inputMode={rateUnit === 'hour' ? 'decimal' : 'numeric'}
              />
            )}
            <Typed
              name="openings"
              label="Openings"
              hint="Radiologists to hire."
              inputMode="numeric"
              selectTextOnFocus
            />
            <Typed
              name="studiesPerDay"
              label={`Studies a ${rateUnit === 'shift' ? 'shift' : 'day'}`}
              inputMode="numeric"
            />
          </Row>
          <StartTimeFields />
          <Bound control={control} name="callDuty">
            {(field) => <OptionalChoice {...field} label="Call" options={callLabels} />}
          </Bound>
          <Bound control={control} name="readKind">
            {(field) => (
              <OptionalChoice
                {...field}
                label="Reads"
                options={{ final: 'Final', preliminary: 'Preliminary', both: 'Both' }}
              />
            )}
          </Bound>
        </Stack>
      </Section>
      <Section title="Your facility, remembered for next time">
        <Stack>
          <Bound control={control} name="malpracticeCover">
            {(field) => (
              <OptionalChoice
                {...field}
                label="Malpractice cover"
                options={{
                  facility: 'Provided',
                  facilityWithTail: 'Provided, with tail',
                  radiologist: 'Their own',
                }}
              />
            )}
          </Bound>
          {workMode !== 'remote' && (
            <Bound control={control} name="travelCover">
              {(field) => <OptionalChoice {...field} label="Travel" options={travelLabels} />}
            </Bound>
          )}
          <Row wraps align="flex-start" style={styles.grid}>
            <Typed name="pacs" label="PACS" autoCorrect={false} />
            <Typed name="credentialingWeeks" label="Weeks to credential" inputMode="numeric" />
          </Row>
        </Stack>
      </Section>
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: space.lg },
  half: { flexGrow: 1, flexBasis: 150 },
});
