import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { ChoiceField, MultiChoiceField, RadioChips } from '@/components/primitives/Choices';
import { SelectField } from '@/components/primitives/Select';
import { Sheet } from '@/components/primitives/Sheet';
import { TextField } from '@/components/primitives/TextField';
import { modalityLabels, subspecialtyLabels, workModeLabels } from '@/helpers/format/labels';
import { stateNames } from '@/helpers/format/stateNames';
import { modalitiesOf } from '@/helpers/rules/groupPostings';
import { typedUnit } from '@/helpers/rules/postingFormChanges';
import type { PlannedGroup } from '@/hooks/importPlan';

export const unitOptions = { hour: 'Hour', shift: 'Shift' };

interface Props {
  planned: PlannedGroup;
  showsErrors: boolean;
}

function errorOf({ planned, showsErrors }: Props, ...fields: string[]): string | undefined {
  return planned.postings.errors?.find(({ field }) => showsErrors && fields.includes(field))
    ?.message;
}

/** The answers that a file can lack. Unless `showsAll`, only those that this one does. */
export function GroupQuestions({ showsAll, ...props }: Props & { showsAll?: boolean }): ReactNode {
  const { planned } = props;
  const { group, suggested, form } = planned;
  const isTimed = group.startTime !== null && group.endTime !== null;

  function changeRate(rate: string): void {
    const unit = typedUnit(rate);
    planned.change(unit === 'hour' || unit === 'shift' ? { rate, rateUnit: unit } : { rate });
  }

  return (
    <>
      {(showsAll || !suggested.rate) && (
        <TextField
          label="Rate"
          isProminent
          inputMode="decimal"
          placeholder="Needed"
          value={form.rate}
          onChange={changeRate}
          error={errorOf(props, 'rateCents', 'rateUnit')}
          accessory={
            <RadioChips
              label="Paid per"
              options={unitOptions}
              value={form.rateUnit}
              onChange={(rateUnit) => planned.change({ rateUnit })}
            />
          }
        />
      )}
      {!isTimed && (showsAll || !suggested.shiftHours) && (
        <TextField
          label="Hours in a shift"
          inputMode="decimal"
          placeholder="Needed"
          value={form.shiftHours}
          onChange={(shiftHours) => planned.change({ shiftHours })}
          error={errorOf(props, 'shiftHours')}
        />
      )}
      {(showsAll || suggested.subspecialties.length === 0) && (
        <MultiChoiceField
          label="Subspecialties"
          options={subspecialtyLabels}
          shownAtFirst={6}
          value={form.subspecialties}
          onChange={(subspecialties) => planned.change({ subspecialties })}
          error={errorOf(props, 'subspecialties')}
        />
      )}
    </>
  );
}

export function GroupSheet({ onClose, ...props }: Props & { onClose: () => void }): ReactNode {
  const { planned } = props;
  const { form } = planned;
  return (
    <Sheet
      title="Change this job"
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <TextField
        label="Title"
        value={form.title}
        onChange={(title) => planned.change({ title })}
        error={errorOf(props, 'title')}
      />
      <GroupQuestions {...props} showsAll />
      <MultiChoiceField
        label="Modalities"
        options={modalityLabels}
        shownAtFirst={5}
        value={modalitiesOf(form)}
        onChange={(modalities) => planned.change({ modalities })}
        error={errorOf(props, 'modalities')}
      />
      <ChoiceField
        label="Where"
        options={workModeLabels}
        value={form.workMode}
        onChange={(workMode) => planned.change({ workMode })}
      />
      {form.workMode !== 'remote' && (
        <TextField
          label="City"
          value={form.city}
          onChange={(city) => planned.change({ city })}
          error={errorOf(props, 'city')}
        />
      )}
      <SelectField
        label="State"
        options={stateNames}
        value={form.state}
        onChange={(state) => planned.change({ state })}
      />
    </Sheet>
  );
}
