import { useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ScheduleField } from '@/components/jobs/ScheduleField';
import { Bound } from '@/components/primitives/Bound';
import { Row } from '@/components/primitives/Stack';
import { TextField } from '@/components/primitives/TextField';
import { holidaysFollowing, quantityFollowing } from '@/helpers/rules/postingFormChanges';
import { withShiftLength } from '@/helpers/rules/postingFormTimes';
import { useToday } from '@/hooks/account';
import type { PostingForm } from '@/types/postingDrafts';
import type { Schedule } from '@/types/schedule';
import { changeForm, usePostingForm } from './formAccess';

/** All that follows the dates, as text that can be compared. */
function followersOf({ rateUnit, expectedQuantity, holidays }: PostingForm): string {
  return JSON.stringify([rateUnit, expectedQuantity, holidays]);
}

export function DateFields({ isLocked }: { isLocked: boolean }): ReactNode {
  const form = usePostingForm();
  const { control } = form;
  const [type, rateUnit] = useWatch({ control, name: ['type', 'rateUnit'] });
  const today = useToday();
  // Dates are picked tap by tap, so each step follows what was typed, and not the step before it.
  const lastStep = useRef<{ typed: PostingForm; gave: string }>(undefined);

  function changeDates(schedule: Schedule | null): void {
    changeForm(form, (values) => {
      const last = lastStep.current;
      const typed = last?.gave === followersOf(values) ? last.typed : values;
      const changed = {
        ...values,
        schedule,
        expectedQuantity: quantityFollowing(typed, schedule),
        holidays: isLocked ? values.holidays : holidaysFollowing(typed, schedule),
      };
      lastStep.current = { typed, gave: followersOf(changed) };
      return changed;
    });
  }

  return (
    <Row wraps align="flex-start">
      <Bound control={control} name="schedule">
        {(field) => (
          <ScheduleField
            {...field}
            onChange={changeDates}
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
              onChange={(text) => changeForm(form, (values) => withShiftLength(values, text))}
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
  );
}

const styles = StyleSheet.create({
  dates: { flexGrow: 100, flexBasis: 180 },
  shiftLength: { flexGrow: 1, flexBasis: 104 },
});
