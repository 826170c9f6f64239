import { useState, type ReactNode } from 'react';
import { AgreementHeading } from '@/components/agreements/AgreementHeading';
import { Button } from '@/components/primitives/Button';
import { Card, Divider } from '@/components/primitives/Card';
import { ListScreen } from '@/components/primitives/ListScreen';
import { PendingScreen } from '@/components/primitives/Screen';
import { SelectField } from '@/components/primitives/Select';
import { EmptyState } from '@/components/primitives/States';
import { EntryCard } from '@/components/timesheets/EntryCard';
import { WorkSums } from '@/components/timesheets/WorkSums';
import { monthOf } from '@/helpers/calendar/days';
import { formatDay, formatMonth } from '@/helpers/format/dates';
import { hasTimesheet } from '@/helpers/rules/agreements';
import { lastLoggableDay, noTimesheetBecause } from '@/helpers/rules/timesheets';
import { useAgreement, useSide } from '@/hooks/agreements';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { useSheet } from '@/hooks/sheet';
import { useEntries, useMonthTotals } from '@/hooks/timesheets';
import type { Agreement } from '@/types/agreements';
import type { Day } from '@/types/fields';
import { workMonth, type TimesheetEntry } from '@/types/timesheets';
import { DemoClock } from '../billing/DemoClock';
import { EntrySheet } from './EntrySheet';
import { OwnEntryButtons } from './OwnEntryButtons';
import { confirmableAmong, ConfirmAllButton, DisputeSheet, ReviewButtons } from './Review';

function whyNothingCanBeLogged(agreement: Agreement, today: Day): string | null {
  const { startOn } = agreement;
  const notStarted = agreement.closedOn
    ? 'This agreement ended before its first day.'
    : `Work can be logged from ${formatDay(startOn, today)}.`;
  return (
    noTimesheetBecause(agreement) ??
    (lastLoggableDay(agreement, today) < startOn ? notStarted : null)
  );
}

function Timesheet({ id, firstMonth }: { id: string; firstMonth?: string }): ReactNode {
  const go = useGo();
  const side = useSide();
  const [month, setMonth] = useState(firstMonth);
  const remote = useAgreement({ params: { id } });
  const totals = useMonthTotals({ params: { id } });
  const entries = useEntries({ params: { id }, query: { month } });
  const editing = useSheet<{ entry?: TimesheetEntry }>();
  const disputing = useSheet<TimesheetEntry>();
  const agreement = remote.data;
  if (!agreement) return <PendingScreen title="Timesheet" onBack={go.back} remote={remote} />;

  const { today } = agreement;
  const months = totals.data?.months ?? [];
  const monthNames = [...months.map((total) => total.month), ...(month ? [month] : [])];
  const monthOptions: Record<string, string> = {
    all: 'All months',
    ...Object.fromEntries(monthNames.map((name) => [name, formatMonth(name)])),
  };
  const blocker = whyNothingCanBeLogged(agreement, today);
  const isStillToStart =
    hasTimesheet(agreement) && agreement.closedOn === null && today < agreement.startOn;
  const confirmable = confirmableAmong(entries.data);
  const refresh = (): Promise<unknown> =>
    Promise.all([remote, totals, entries].map((each) => each.refresh()));
  const mainButton =
    side === 'facility'
      ? confirmable.length > 1 && <ConfirmAllButton entries={confirmable} />
      : !blocker && <Button icon="plus" label="Log work" onPress={() => editing.open({})} />;

  return (
    <>
      <ListScreen
        title="Timesheet"
        onBack={go.back}
        actions={
          <Button kind="link" label="Agreement" onPress={() => go.to('Agreement', { id })} />
        }
        list={{ ...entries, refresh }}
        lead={
          <Card>
            <AgreementHeading agreement={agreement} reader={side} today={today} />
            {months.length > 0 && <Divider />}
            {(months.length > 1 || month !== undefined) && (
              <SelectField
                label="Month"
                options={monthOptions}
                value={month ?? 'all'}
                onChange={(picked) => setMonth(picked === 'all' ? undefined : picked)}
              />
            )}
            {months.length > 0 && (
              <WorkSums
                agreement={agreement}
                months={months.filter((total) => !month || total.month === month)}
                reader={side}
              />
            )}
          </Card>
        }
        renderItem={(entry) => (
          <EntryCard key={entry.id} entry={entry} today={today}>
            {side === 'facility' ? (
              <ReviewButtons entry={entry} onDispute={() => disputing.open(entry)} />
            ) : (
              <OwnEntryButtons entry={entry} onCorrect={() => editing.open({ entry })} />
            )}
          </EntryCard>
        )}
        empty={
          <EmptyState
            icon="clock"
            title={month ? `No work logged in ${formatMonth(month)}` : 'No work logged'}
            message={
              blocker ?? 'The radiologist logs each day of work, and the facility confirms it.'
            }
            action={isStillToStart && <DemoClock startOn={agreement.startOn} />}
          />
        }
        footer={mainButton}
      />
      <DisputeSheet sheet={disputing} />
      {editing.subject && (
        <EntrySheet
          key={editing.subject.entry?.id}
          agreement={agreement}
          today={today}
          entry={editing.subject.entry}
          logged={entries.data ?? []}
          sheet={editing}
          onSaved={({ workDate }) => month && setMonth(monthOf(workDate))}
        />
      )}
    </>
  );
}

export default function TimesheetScreen({ route }: ScreenProps<'Timesheet'>): ReactNode {
  const { id } = route.params;
  const month = workMonth.safeParse(route.params.month).data;
  return <Timesheet key={`${id} ${month}`} id={id} firstMonth={month} />;
}
