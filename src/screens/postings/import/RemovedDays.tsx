import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { CheckRow } from '@/components/primitives/CheckRow';
import { toggled } from '@/components/primitives/Choices';
import { Section } from '@/components/primitives/Section';
import { Text } from '@/components/primitives/Text';
import type { ImportSetting } from '@/helpers/rules/groupPostings';
import { formatDayRuns } from '@/helpers/wording/days';
import type { ImportPlan } from '@/hooks/importPlan';
import type { PostedShifts } from '@/types/scheduleImports';

interface Props {
  plan: ImportPlan;
  setting: ImportSetting;
  hasUnreadRows: boolean;
}

/** Nothing is ticked at first, since the days may have come from another of the facility's files. */
export function RemovedDays({ plan, setting: { posted, today }, hasUnreadRows }: Props): ReactNode {
  const { removable, removals } = plan;
  const ticked = removals.map(({ id }) => id);
  const postingOf = (id: string): PostedShifts | undefined =>
    posted.find((posting) => posting.id === id);
  if (removable.length === 0) return null;
  return (
    <Section title="Posted, and not open in this file">
      <Text variant="small" color="muted">
        Tick those to remove. Their applicants are told.
        {hasUnreadRows &&
          ' Check the rows that were not read first, since these days may be among them.'}
      </Text>
      {removable.map(({ id, days }) => (
        <CheckRow
          key={id}
          label={`Remove from ${postingOf(id)?.title}`}
          detail={formatDayRuns(days, today)}
          warning={
            postingOf(id)?.days.some(({ day, isOffered }) => isOffered && days.includes(day)) &&
            'Withdraw its offer first'
          }
          isChecked={ticked.includes(id)}
          onPress={() => plan.setRemovedIds(toggled(ticked, id))}
        />
      ))}
      {removable.length - ticked.length > 1 && (
        <Button
          kind="link"
          label="Tick all"
          onPress={() => plan.setRemovedIds(removable.map(({ id }) => id))}
        />
      )}
    </Section>
  );
}
