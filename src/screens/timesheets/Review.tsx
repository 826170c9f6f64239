import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { formatMoney } from '@/helpers/format/money';
import { describeEntry, formatEntryCount } from '@/helpers/format/timesheets';
import { feePercent } from '@/helpers/rules/fees';
import { chargeForEntries, entryTransitions } from '@/helpers/rules/timesheets';
import { allows } from '@/helpers/rules/transitions';
import { formatExclusion } from '@/helpers/wording/exclusion';
import type { SubjectSheet } from '@/hooks/sheet';
import { useConfirmEntries, useConfirmEntry, useDisputeEntry } from '@/hooks/timesheets';
import { withReason, maxConfirmedAtOnce, type TimesheetEntry } from '@/types/timesheets';
import { ReasonSheet } from '../reasons/ReasonSheet';

function consequenceOf(entries: TimesheetEntry[]): string {
  const { workCents, feeCents } = chargeForEntries(entries);
  return `${formatExclusion(entries)} ${formatMoney(workCents)} of work goes on your invoice, plus the ${feePercent}% fee of ${formatMoney(feeCents)}. This cannot be undone.`.trim();
}

export function ReviewButtons({
  entry,
  onDispute,
}: {
  entry: TimesheetEntry;
  onDispute: () => void;
}): ReactNode {
  const confirmEntry = useConfirmEntry();
  const { confirm, report } = useFeedback();
  const { id, status } = entry;
  const what = describeEntry(entry);
  const confirmLabel = status === 'disputed' ? 'Confirm after all' : 'Confirm';

  async function accept(): Promise<void> {
    const question = {
      title: `Confirm ${what}?`,
      message: consequenceOf([entry]),
      confirmLabel: 'Confirm entry',
    };
    if (await confirm(question))
      report(await confirmEntry({ params: { id }, body: {}, shown: entry }), 'Entry confirmed');
  }

  return (
    <>
      {allows(entryTransitions.dispute, status) && (
        <Button kind="danger" label="Dispute" spokenLabel={`Dispute ${what}`} onPress={onDispute} />
      )}
      {allows(entryTransitions.confirm, status) && (
        <Button
          kind="secondary"
          label={confirmLabel}
          spokenLabel={`${confirmLabel} ${what}`}
          onPress={accept}
          needsConnection
        />
      )}
    </>
  );
}

export function DisputeSheet({ sheet }: { sheet: SubjectSheet<TimesheetEntry> }): ReactNode {
  const dispute = useDisputeEntry();
  const entry = sheet.subject;
  if (!entry) return null;
  const { id } = entry;
  return (
    <ReasonSheet
      key={id}
      sheet={sheet}
      rule={withReason.shape.reason}
      title={`Dispute ${describeEntry(entry)}`}
      message={`${entry.radiologistName} sees your reason. The entry stays off your invoices until it is confirmed.`}
      confirmLabel="Dispute entry"
      success="Entry disputed"
      send={(reason) => dispute({ params: { id }, body: { reason }, shown: entry })}
    />
  );
}

export function confirmableAmong(entries: TimesheetEntry[] = []): TimesheetEntry[] {
  return entries.filter(({ status }) => status === 'submitted').slice(0, maxConfirmedAtOnce);
}

/** Names each entry and its version, so that nothing is confirmed that was not on screen. */
export function ConfirmAllButton({ entries }: { entries: TimesheetEntry[] }): ReactNode {
  const confirmEntries = useConfirmEntries();
  const { confirm, report } = useFeedback();
  const count = formatEntryCount(entries.length);

  async function acceptAll(): Promise<void> {
    const question = {
      title: `Confirm ${count}?`,
      message: consequenceOf(entries),
      confirmLabel: `Confirm ${count}`,
    };
    if (!(await confirm(question))) return;
    const outcome = await confirmEntries({
      body: { entries: entries.map(({ id, version }) => ({ id, version })) },
    });
    const { confirmed = 0, skipped = 0 } = outcome.data ?? {};
    const leftOut = skipped > 0 ? `. Left out ${skipped} that changed meanwhile` : '';
    report(outcome, `Confirmed ${formatEntryCount(confirmed)}${leftOut}`);
  }

  return <Button label={`Confirm all ${entries.length}`} onPress={acceptAll} needsConnection />;
}
