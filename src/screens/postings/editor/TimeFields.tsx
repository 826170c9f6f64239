import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Bound } from '@/components/primitives/Bound';
import type { ControlProps } from '@/components/primitives/Field';
import { SelectField } from '@/components/primitives/Select';
import { Row } from '@/components/primitives/Stack';
import { timeZoneLabels } from '@/helpers/format/labels';
import { formatCount } from '@/helpers/format/money';
import { formatClockTime } from '@/helpers/format/schedule';
import { isOvernight, timedHours } from '@/helpers/rules/dailyHours';
import { withEndTime, withStartTime } from '@/helpers/rules/postingFormTimes';
import { useFacility } from '@/hooks/account';
import { changeForm, usePostingForm } from './formAccess';

const unstated = 'unstated';
const halfHoursFromSix = Array.from({ length: 48 }, (_, step) => {
  const hour = (6 + Math.floor(step / 2)) % 24;
  return `${String(hour).padStart(2, '0')}:${step % 2 ? '30' : '00'}`;
});

function TimeField({ value, onChange, ...field }: ControlProps<string | null>): ReactNode {
  const times = value ? [...halfHoursFromSix, value] : halfHoursFromSix;
  return (
    <SelectField<string>
      {...field}
      options={{
        [unstated]: 'Not stated',
        ...Object.fromEntries(times.map((one) => [one, formatClockTime(one)])),
      }}
      value={value}
      onChange={(picked) => onChange(picked === unstated ? null : picked)}
      style={styles.half}
    />
  );
}

export function TimeFields(): ReactNode {
  const form = usePostingForm();
  const { control } = form;
  const { timeZone } = useFacility();
  const [dailyStartTime, dailyEndTime] = useWatch({
    control,
    name: ['dailyStartTime', 'dailyEndTime'],
  });
  const day = { dailyStartTime, dailyEndTime, shiftHours: null };
  const hours = timedHours(day);

  function changeStart(time: string | null): void {
    changeForm(form, (values) => ({
      ...withStartTime(values, time),
      dailyStartZone: values.dailyStartZone ?? timeZone,
    }));
  }

  return (
    <Row wraps align="flex-start">
      <Bound control={control} name="dailyStartTime">
        {(field) => <TimeField {...field} label="Daily start time" onChange={changeStart} />}
      </Bound>
      {dailyStartTime && (
        <>
          <Bound control={control} name="dailyEndTime">
            {(field) => (
              <TimeField
                {...field}
                label="End time"
                hint={
                  hours
                    ? `${formatCount(hours, 'hour')}${isOvernight(day) ? ', overnight' : ''}.`
                    : null
                }
                onChange={(time) => changeForm(form, (values) => withEndTime(values, time))}
              />
            )}
          </Bound>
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
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 140 } });
