import { useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ScheduleField } from '@/components/jobs/ScheduleField';
import { TypePicker } from '@/components/jobs/TypePicker';
import { Bound } from '@/components/primitives/Bound';
import { ChoiceField, MultiChoiceField } from '@/components/primitives/Choices';
import { SelectField } from '@/components/primitives/Select';
import { Row } from '@/components/primitives/Stack';
import { TextField } from '@/components/primitives/TextField';
import { modalityLabels, subspecialtyLabels, workModeLabels } from '@/helpers/format/labels';
import { suggestedTitle } from '@/helpers/format/postingTitle';
import { stateNames } from '@/helpers/format/stateNames';
import { withType } from '@/helpers/rules/postingFormChanges';
import { useToday } from '@/hooks/account';
import type { PostingForm } from '@/types/postingDrafts';
import type { JobType } from '@/types/vocabulary';
import { changeForm, usePostingForm } from './formAccess';
import { lockedHint, RateField } from './RateField';

interface Props {
  isLocked: boolean;
  /** Shown under the modalities of a per-read job that has several. */
  otherPrice?: ReactNode;
}

/** Type, rate, dates, subspecialties, modalities and place, then the title that they suggest. */
export function MainFields({ isLocked, otherPrice }: Props): ReactNode {
  const form = usePostingForm();
  const { control } = form;
  const today = useToday();
  const [type, rateUnit, schedule, subspecialties, modalities, workMode] = useWatch({
    control,
    name: ['type', 'rateUnit', 'schedule', 'subspecialties', 'modalities', 'workMode'],
  });
  const suggestion = suggestedTitle({ type, subspecialties, schedule });
  const sharesOnePrice = type === 'perRead' && modalities.length > 1;
  const locksModalities = isLocked && type === 'perRead';
  const earlier = useRef<Partial<Record<JobType, PostingForm>>>({});

  function changeType(next: JobType): void {
    earlier.current[type] = { ...form.getValues() };
    changeForm(form, (values) => withType(values, next, earlier.current[next]));
  }

  return (
    <>
      <TypePicker value={type} onChange={changeType} isDisabled={isLocked} />
      <RateField isLocked={isLocked} onChangeType={changeType} />
      <Row wraps align="flex-start">
        <Bound control={control} name="schedule">
          {(field) => (
            <ScheduleField
              {...field}
              label={type === 'permanent' ? 'Start date' : 'Dates'}
              type={type}
              today={today}
              style={styles.dates}
            />
          )}
        </Bound>
        {rateUnit === 'shift' && (
          <Bound control={control} name="shiftHours">
            {(field) => (
              <TextField
                {...field}
                label="Shift length"
                inputMode="decimal"
                selectTextOnFocus
                readOnly={isLocked}
                hint={isLocked ? 'Locked too.' : null}
                style={styles.shiftLength}
              />
            )}
          </Bound>
        )}
      </Row>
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
            isDisabled={locksModalities}
            hint={
              locksModalities
                ? lockedHint
                : sharesOnePrice
                  ? 'Each of these pays the same per read.'
                  : null
            }
          />
        )}
      </Bound>
      {sharesOnePrice && otherPrice}
      <Bound control={control} name="workMode">
        {(field) => <ChoiceField {...field} label="Where" options={workModeLabels} />}
      </Bound>
      <Row wraps align="flex-start">
        {workMode !== 'remote' && (
          <Bound control={control} name="city">
            {(field) => (
              <TextField {...field} label="City" autoCapitalize="words" style={styles.half} />
            )}
          </Bound>
        )}
        <Bound control={control} name="state">
          {(field) => (
            <SelectField
              {...field}
              label="State"
              options={stateNames}
              isDisabled={isLocked}
              hint={
                isLocked ? lockedHint : workMode === 'onSite' ? null : 'Where the patients are.'
              }
              style={styles.half}
            />
          )}
        </Bound>
      </Row>
      <Bound control={control} name="title">
        {(field) => (
          <TextField
            {...field}
            label="Title"
            value={field.value ?? suggestion}
            placeholder={suggestion}
          />
        )}
      </Bound>
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexGrow: 100, flexBasis: 180 },
  shiftLength: { flexGrow: 1, flexBasis: 104 },
  half: { flexGrow: 1, flexBasis: 140 },
});
