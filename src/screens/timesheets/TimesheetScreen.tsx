import { useState, type ReactNode } from 'react';
import { AgreementHeading } from '@/components/agreements/AgreementHeading';
import { Button } from '@/components/primitives/Button';
import { Card, Divider } from '@/components/primitives/Card';
import { ListScreen } from '@/components/primitives/ListScreen';
import { Notice } from '@/components/primitives/Notice';
import { PendingScreen } from '@/components/primitives/Screen';
import { SelectField } from '@/components/primitives/Select';
import { Row } from '@/components/primitives/Stack';
import { EmptyState } from '@/components/primitives/States';
import { AgainstEstimate } from '@/components/timesheets/AgainstEstimate';
import { EntryCard } from '@/components/timesheets/EntryCard';
import { WorkSums } from '@/components/timesheets/WorkSums';
import { monthOf } from '@/helpers/calendar/days';
import { formatMonth } from '@/helpers/format/dates';
import { hasTimesheet } from '@/helpers/rules/agreements';
import { loggedPortions, runningTotalOf } from '@/helpers/rules/entryWarnings';
import { whyNothingCanBeLogged } from '@/helpers/rules/timesheets';
import { batchOf } from '@/helpers/rules/waitingMonths';
import { useAgreement, useSide } from '@/hooks/agreements';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { useSheet } from '@/hooks/sheet';
import { useEntries, useMonthTotals, useWaitingMonths } from '@/hooks/timesheets';
import { workMonth, type TimesheetEntry } from '@/types/timesheets';
import { DemoClock } from '../billing/DemoClock';
import { EntrySheet } from './EntrySheet';
import { OwnEntryButtons } from './OwnEntryButtons';
import { ConfirmAllButton, DisputeSheet, ReviewButtons } from './Review';

interface Props {
  id: string;
  firstMonth?: string;
  /** Shows only the entries on this line of an invoice. */
  lineId?: string;
}

function Timesheet({ id, firstMonth, lineId }: Props): ReactNode {
  const go = useGo();
  const side = useSide();
  const [month, setMonth] = useState(firstMonth);
  const remote = useAgreement({ params: { id } });
  const totals = useMonthTotals({ params: { id } });
  const entries = useEntries({ params: { id }, query: { month, lineId } });
  const waiting = useWaitingMonths(
    side === 'facility' ? { query: { agreementId: id, limit: 100 } } : null,
  );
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
  const batch = batchOf(waiting.data?.filter((one) => !month || one.month === month) ?? []);
  const runningTotal = runningTotalOf(
    agreement,
    loggedPortions(months),
    month ?? months[0]?.month ?? '',
  );
  const isOneMonth = month !== undefined || new Set(monthNames).size === 1;
  const refresh = (): Promise<unknown> =>
    Promise.all([remote, totals, entries].map((each) => each.refresh()));
  function logOne(): void {
    // The page may have been open since an earlier day.
    void remote.refresh();
    editing.open({});
  }
  const mainButton =
    side === 'facility'
      ? batch.entries.length > 1 && <ConfirmAllButton batch={batch} />
      : !blocker && (
          <Row>
            <Button
              grows
              kind="secondary"
              label="Log a month"
              onPress={() => go.to('LogMonth', { id, ...(month && { month }) })}
            />
            <Button grows icon="plus" label="Log work" onPress={logOne} />
          </Row>
        );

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
            {lineId ? (
              <Notice message="These are the entries on one line of an invoice.">
                <Button
                  kind="link"
                  label="Show the whole timesheet"
                  onPress={() => go.instead('Timesheet', { id })}
                />
              </Notice>
            ) : (
              monthNames.length > 0 && (
                <>
                  <Divider />
                  {(month !== undefined || !isOneMonth) && (
                    <SelectField
                      label="Month"
                      options={monthOptions}
                      value={month ?? 'all'}
                      onChange={(picked) => setMonth(picked === 'all' ? undefined : picked)}
                    />
                  )}
                  <WorkSums
                    agreement={agreement}
                    months={months.filter((total) => !month || total.month === month)}
                    reader={side}
                  />
                  {(isOneMonth || !runningTotal?.isMonthly) && (
                    <AgainstEstimate
                      total={runningTotal}
                      rateUnit={agreement.rateUnit}
                      reader={side}
                    />
                  )}
                </>
              )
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
        footer={!lineId && mainButton}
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
  const { id, line } = route.params;
  const month = workMonth.safeParse(route.params.month).data;
  return <Timesheet key={`${id} ${month} ${line}`} id={id} firstMonth={month} lineId={line} />;
}
