import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { describeEntry } from '@/helpers/format/timesheets';
import { entryTransitions } from '@/helpers/rules/timesheets';
import { allows } from '@/helpers/rules/transitions';
import { useDeleteEntry } from '@/hooks/timesheets';
import type { TimesheetEntry } from '@/types/timesheets';

export function OwnEntryButtons({
  entry,
  onCorrect,
}: {
  entry: TimesheetEntry;
  onCorrect: () => void;
}): ReactNode {
  const deleteEntry = useDeleteEntry();
  const { confirm, report } = useFeedback();
  const what = describeEntry(entry);

  async function remove(): Promise<void> {
    const question = {
      title: 'Delete this entry?',
      message: `${what} will not be billed or paid.`,
      confirmLabel: 'Delete entry',
      isDestructive: true,
    };
    if (await confirm(question))
      report(await deleteEntry({ params: { id: entry.id }, shown: entry }), 'Entry deleted');
  }

  if (!allows(entryTransitions.correct, entry.status)) return null;
  return (
    <>
      <Button
        kind="danger"
        label="Delete"
        spokenLabel={`Delete ${what}`}
        onPress={remove}
        needsConnection
      />
      <Button
        kind="secondary"
        label="Correct"
        spokenLabel={`Correct ${what}`}
        onPress={onCorrect}
      />
    </>
  );
}
