import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Bound } from '@/components/primitives/Bound';
import { SelectField } from '@/components/primitives/Select';
import { Row } from '@/components/primitives/Stack';
import { timeZoneLabels } from '@/helpers/format/labels';
import { formatClockTime } from '@/helpers/format/schedule';
import { useFacility } from '@/hooks/account';
import { usePostingForm } from './formAccess';

const unstated = 'unstated';
const halfHoursFromSix = Array.from({ length: 48 }, (_, step) => {
  const hour = (6 + Math.floor(step / 2)) % 24;
  return `${String(hour).padStart(2, '0')}:${step % 2 ? '30' : '00'}`;
});

export function StartTimeFields(): ReactNode {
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

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 140 } });
