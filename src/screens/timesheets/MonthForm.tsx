import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { FactLine } from '@/components/primitives/Fact';
import { useFeedback } from '@/components/primitives/Feedback';
import { IfUnchanged } from '@/components/primitives/IfUnchanged';
import { Notice } from '@/components/primitives/Notice';
import { Screen } from '@/components/primitives/Screen';
import { Pending } from '@/components/primitives/States';
import { SumRow } from '@/components/primitives/SumRow';
import { AgainstEstimate } from '@/components/timesheets/AgainstEstimate';
import { MonthGrid } from '@/components/timesheets/MonthGrid';
import { RateSums } from '@/components/timesheets/RateSums';
import { formatMonth } from '@/helpers/format/dates';
import { formatCount } from '@/helpers/format/money';
import { loggedPortions, runningTotalOf } from '@/helpers/rules/entryWarnings';
import { addCharges } from '@/helpers/rules/fees';
import {
  gridOf,
  monthsIn,
  portionsIn,
  scheduledWork,
  without,
  withoutMonth,
  type GridDraft,
} from '@/helpers/rules/monthDraft';
import { totalsByRate } from '@/helpers/rules/pay';
import { isWorkDay } from '@/helpers/rules/schedule';
import { nameOfCell } from '@/helpers/rules/timesheetCells';
import { gridCautions } from '@/helpers/wording/gridCautions';
import { cellChanges } from '@/helpers/wording/timesheets';
import { useGo } from '@/hooks/navigation';
import { useSeen } from '@/hooks/seen';
import { useCells, useSetCells } from '@/hooks/timesheets';
import type { Agreement } from '@/types/agreements';
import type { Day } from '@/types/fields';
import type { MonthTotal } from '@/types/timesheets';

interface Props {
  agreement: Agreement & { today: Day };
  month: string;
  totals: MonthTotal[];
  draft: GridDraft;
  keep: (draft: GridDraft) => void;
  /** The cells that an open worklist filled. */
  fromFile?: GridDraft;
  onSubmitted: () => void;
  onDiscarded: () => void;
  /** Above the grid. */
  children: ReactNode;
}

/** One month's grid, its sums, and the step that submits it. */
export function MonthForm({
  agreement,
  month,
  draft,
  keep,
  fromFile = {},
  ...props
}: Props): ReactNode {
  const go = useGo();
  const { id, today, rateUnit } = agreement;
  const { confirm, toast } = useFeedback();
  const setCells = useSetCells();
  const remote = useCells({ params: { id }, query: { month } });
  const [showsAll, setShowsAll] = useState(false);
  const [isSending, setIsSending] = useState(false);
  const [refusal, setRefusal] = useState<{ of: GridDraft; message: string; keys: string[] }>();
  const refused = refusal?.of === draft ? refusal : undefined;
  const seen = useSeen(
    { month, cells: remote.data?.cells ?? [] },
    (was, now) => (was.month === now.month ? cellChanges(was.cells, now.cells, agreement) : []),
    remote.data !== undefined && !isSending && monthsIn(draft).includes(month),
  );
  const [seenMonth, setSeenMonth] = useState(month);
  if (seenMonth !== month) {
    setSeenMonth(month);
    seen.accept();
  }

  const rows = gridOf(agreement, today, month, seen.record.cells, draft);
  const cells = rows.flatMap((row) => row.cells);
  const changed = cells.filter(({ isChanged }) => isChanged);
  const wrong = cells.find(({ problem }) => problem);
  // What only repeats the timesheet is not unsent work.
  const settled = cells.flatMap(({ key, loggedText }) => (draft[key] === loggedText ? key : []));
  useEffect(() => {
    if (remote.data && settled.length > 0) keep(without(draft, settled));
  });

  // A row that has been typed in stays, even once it is empty again.
  const [typedIn, setTypedIn] = useState<Record<string, true>>({});
  const hasFile = monthsIn(fromFile).includes(month);
  const shownRows = rows.filter(
    (row) =>
      showsAll ||
      (!hasFile && isWorkDay(agreement, row.day)) ||
      row.cells.some(({ key, text, loggedText }) => text || loggedText || typedIn[key]),
  );
  const scheduled = scheduledWork(rows, agreement);
  const cautions = gridCautions(rows, agreement);
  const portions = portionsIn(cells, agreement);
  const byRate = totalsByRate(agreement, portions);
  const otherMonths = loggedPortions(props.totals.filter((total) => total.month !== month));
  const runningTotal = runningTotalOf(agreement, [...otherMonths, ...portions], month);
  const isOver =
    changed.length > 0 &&
    !!runningTotal &&
    runningTotal.logged.quantity > runningTotal.estimated.quantity;
  const dayCount = rows.filter((row) => row.cells.some(({ quantity }) => quantity > 0)).length;

  async function discard(): Promise<void> {
    const question = {
      title: `Discard the changes to ${formatMonth(month)}?`,
      message: 'Work that you have already submitted stays.',
      confirmLabel: 'Discard changes',
      isDestructive: true,
    };
    if (!(await confirm(question))) return;
    keep(withoutMonth(draft, month));
    props.onDiscarded();
  }

  async function submit(): Promise<void> {
    // On a phone the cautions are under the grid, out of view.
    const question = {
      title: `Submit ${formatMonth(month)} as it is?`,
      message: cautions.join('\n\n'),
      confirmLabel: 'Submit anyway',
    };
    if (cautions.length > 0 && !(await confirm(question))) return;
    const changes = changed.map(
      ({ logged: { workDate, rateKind, quantity: shownQuantity }, quantity }) => ({
        workDate,
        rateKind,
        quantity,
        shownQuantity,
      }),
    );
    setIsSending(true);
    const { data, error } = await setCells({ params: { id }, body: { cells: changes } });
    setIsSending(false);
    if (error) {
      const keys = changed.flatMap(({ key }, at) =>
        error.errors.some(({ field }) => field === `cells.${at}`) ? key : [],
      );
      return setRefusal({ of: draft, message: error.message, keys });
    }
    keep(withoutMonth(draft, month));
    toast(
      data.added + data.corrected > 0
        ? `Sent to ${agreement.facilityName} to confirm`
        : 'Timesheet updated',
    );
    props.onSubmitted();
  }

  return (
    <Screen
      title={`Log ${formatMonth(month)}`}
      onBack={go.back}
      actions={
        monthsIn(draft).includes(month) && <Button kind="link" label="Discard" onPress={discard} />
      }
      aside={
        remote.data && (
          <>
            <Card>
              <RateSums pay={agreement} totals={byRate}>
                {(changed.length > 0 || dayCount === 0) && (
                  <FactLine icon="save" text="Kept on this device until you submit it." />
                )}
              </RateSums>
              <AgainstEstimate total={runningTotal} rateUnit={rateUnit} reader="radiologist" />
            </Card>
            {cautions.map((caution) => (
              <Notice key={caution} tone="warning" message={caution} />
            ))}
            <Notice
              tone="warning"
              message={isOver && 'Work past what the offer estimated is marked for the facility.'}
            />
          </>
        )
      }
      footer={
        remote.data && (
          <IfUnchanged seen={seen} onContinue={() => setRefusal(undefined)}>
            <Notice
              tone="danger"
              message={
                wrong
                  ? `${nameOfCell(wrong.logged, agreement)}: ${wrong.problem}`
                  : refused?.message
              }
            />
            <SumRow
              kind="total"
              label={formatCount(dayCount, 'day')}
              cents={addCharges(byRate).workCents}
            />
            <Button
              label={changed.length > 0 || dayCount === 0 ? 'Submit' : 'Already submitted'}
              isDisabled={changed.length === 0 || wrong !== undefined}
              onPress={submit}
              needsConnection
            />
          </IfUnchanged>
        )
      }
    >
      {props.children}
      {remote.data ? (
        <>
          {Object.keys(scheduled).length > 0 && (
            <Button
              kind="secondary"
              icon="calendar"
              label="Log the scheduled days"
              onPress={() => keep({ ...draft, ...scheduled })}
            />
          )}
          <MonthGrid
            terms={agreement}
            rows={shownRows}
            refusedKeys={refused?.keys ?? []}
            isLocked={isSending}
            onType={(key, text) => {
              setTypedIn({ ...typedIn, [key]: true });
              keep({ ...draft, [key]: text });
            }}
          />
          {shownRows.length < rows.length && (
            <Button
              kind="link"
              icon="plus"
              label="Show the other days"
              onPress={() => setShowsAll(true)}
            />
          )}
        </>
      ) : (
        <Pending remote={remote} />
      )}
    </Screen>
  );
}
