import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { plusDays, weekdayOf } from '@/helpers/calendar/days';
import { countedBy, slotsOf, type Dated, type Slot } from '@/helpers/rules/cover';
import { formatSlot } from '@/helpers/wording/days';
import type { Day } from '@/types/fields';
import { SelectField } from '../primitives/Select';
import { Stack } from '../primitives/Stack';
import { useIsWide } from '../theme/useTheme';

interface Props {
  job: Dated;
  day: Day | undefined;
  onChange: (day: Day | undefined) => void;
  today: Day;
}

/** Narrows a posting's applicants to one of its days. A weekday is asked for by its next date. */
export function DayFilter({ job, day, onChange, today }: Props): ReactNode {
  const isWide = useIsWide();
  const dayOf = (slot: Slot): Day =>
    job.endOn === null ? plusDays(today, (Number(slot) + 7 - weekdayOf(today)) % 7) : slot;
  const slots =
    countedBy(job) === 'whole' ? [] : slotsOf(job).filter((slot) => dayOf(slot) >= today);
  if (slots.length < 2 && !day) return null;
  const labels = slots.map((slot): [Day, string] => [dayOf(slot), formatSlot(job, slot, today)]);
  return (
    <Stack style={isWide ? styles.desk : styles.phone}>
      <SelectField<string>
        label="Applicants for"
        options={{ any: 'Any day', ...Object.fromEntries(labels) }}
        value={day ?? 'any'}
        onChange={(picked) => onChange(picked === 'any' ? undefined : picked)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ desk: { width: 260 }, phone: { width: '100%' } });
