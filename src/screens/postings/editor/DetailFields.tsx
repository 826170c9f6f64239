import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Bound } from '@/components/primitives/Bound';
import { Card } from '@/components/primitives/Card';
import { MultiChoiceField, type Options } from '@/components/primitives/Choices';
import type { ControlProps } from '@/components/primitives/Field';
import { Row, Stack } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { TextField, type TextFieldProps } from '@/components/primitives/TextField';
import { Toggle } from '@/components/primitives/Toggle';
import { space } from '@/components/theme/tokens';
import { unitNames } from '@/helpers/format/money';
import { countedBy } from '@/helpers/rules/cover';
import { callLabels, travelLabels } from '@/helpers/wording/jobFacts';
import { documentKinds } from '@/types/files';
import type { PostingField, PostingForm } from '@/types/postingDrafts';
import { FileField } from '../../files/FileField';
import { usePostingForm } from './formAccess';
import { largeAmountInput } from './RateField';
import { TimeFields } from './TimeFields';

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

function Group({
  title,
  note,
  children,
}: {
  title: string;
  note?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card gap="lg">
      <Stack gap="none">
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {note ? (
          <Text variant="small" color="muted">
            {note}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Card>
  );
}

/** All that is optional. None of it alters the rate or the fee's base. */
export function DetailFields(): ReactNode {
  const { control } = usePostingForm();
  const [type, rateUnit, schedule, workMode] = useWatch({
    control,
    name: ['type', 'rateUnit', 'schedule', 'workMode'],
  });
  const isSalaried = rateUnit === 'salary';
  const isByDay = schedule ? countedBy({ ...schedule, type }) !== 'whole' : !isSalaried;
  return (
    <Stack gap="md">
      <Group title="Job description">
        <Typed name="descriptionText" label="Description" multiline style={undefined} />
        <Bound control={control} name="attachment">
          {(field) => <FileField {...field} label="File" kinds={documentKinds} />}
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
      </Group>
      {isSalaried && (
        <Group title="Beyond the salary">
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
        </Group>
      )}
      <Group title="The work">
        <Row wraps align="flex-start" style={styles.grid}>
          {!isSalaried && (
            <Typed
              name="expectedQuantity"
              label={`Expected ${unitNames[rateUnit]}s`}
              hint={`${schedule?.endOn === null ? 'A month' : 'In all'}, for one radiologist.`}
              inputMode={rateUnit === 'hour' || rateUnit === 'wrvu' ? 'decimal' : 'numeric'}
            />
          )}
          <Typed
            name="openings"
            label="Openings"
            hint={isByDay ? 'Radiologists needed each day.' : 'Radiologists to hire.'}
            inputMode="numeric"
            selectTextOnFocus
          />
          <Typed
            name="studiesPerDay"
            label={`Studies a ${rateUnit === 'shift' ? 'shift' : 'day'}`}
            inputMode="numeric"
          />
        </Row>
        {isByDay && (
          <Bound control={control} name="allDaysRequired">
            {({ value, onChange }) => (
              <Toggle
                label="One radiologist for all days"
                hint="Otherwise each applies for the days that they can work."
                value={value}
                onChange={onChange}
              />
            )}
          </Bound>
        )}
        <TimeFields />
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
      </Group>
      <Group title="Your facility" note="Remembered for your next posting.">
        <Typed
          name="siteName"
          label="Site"
          placeholder="Main campus"
          autoCapitalize="words"
          style={undefined}
        />
        <Bound control={control} name="malpracticeCover">
          {(field) => (
            <OptionalChoice
              {...field}
              label="Malpractice cover"
              options={{
                facility: 'Provided',
                facilityWithTail: 'With tail',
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
      </Group>
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: space.lg },
  half: { flexGrow: 1, flexBasis: 140 },
});
