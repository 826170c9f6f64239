import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { formatCount, formatMoney } from '@/helpers/format/money';
import { describeEntry, formatEntryCount } from '@/helpers/format/timesheets';
import { chargeFor, feePercent, type Charge } from '@/helpers/rules/fees';
import { entryTransitions } from '@/helpers/rules/timesheets';
import { allows } from '@/helpers/rules/transitions';
import { chargeForMonths, type Batch } from '@/helpers/rules/waitingMonths';
import { formatExclusion } from '@/helpers/wording/exclusion';
import { warningLabels } from '@/helpers/wording/timesheets';
import { useGo } from '@/hooks/navigation';
import type { SubjectSheet } from '@/hooks/sheet';
import {
  useConfirmEntries,
  useConfirmEntry,
  useDisputeEntry,
  useUnconfirmEntry,
} from '@/hooks/timesheets';
import { withReason, maxConfirmedAtOnce, type TimesheetEntry } from '@/types/timesheets';
import { ReasonSheet } from '../reasons/ReasonSheet';

function consequenceOf({ workCents, feeCents }: Charge, ...cautions: (string | false)[]): string {
  const cost = `${formatMoney(workCents)} of work goes on your invoice, plus the ${feePercent}% fee of ${formatMoney(feeCents)}. You can take this back until it is invoiced.`;
  return [...cautions, cost].filter(Boolean).join(' ');
}

export function ReviewButtons({
  entry,
  onDispute,
}: {
  entry: TimesheetEntry;
  onDispute?: () => void;
}): ReactNode {
  const go = useGo();
  const confirmEntry = useConfirmEntry();
  const unconfirm = useUnconfirmEntry();
  const { confirm, report } = useFeedback();
  const { id, status, invoice } = entry;
  const what = describeEntry(entry);
  const confirmLabel = status === 'disputed' ? 'Confirm after all' : 'Confirm';

  async function accept(): Promise<void> {
    const question = {
      title: `Confirm ${what}?`,
      message: consequenceOf(
        chargeFor(entry.rateCents, entry.quantity),
        formatExclusion([entry]),
        ...entry.warnings.map((warning) => `${warningLabels[warning]}.`),
      ),
      confirmLabel: 'Confirm entry',
    };
    if (await confirm(question))
      report(await confirmEntry({ params: { id }, body: {}, shown: entry }), 'Entry confirmed');
  }

  return (
    <>
      {onDispute && allows(entryTransitions.dispute, status) && (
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
      {allows(entryTransitions.unconfirm, status) && !invoice && !entry.decisionReason && (
        <Button
          kind="secondary"
          label="Take back"
          spokenLabel={`Take back the confirmation of ${what}`}
          onPress={async () =>
            report(await unconfirm({ params: { id }, shown: entry }), 'Confirmation taken back')
          }
          needsConnection
        />
      )}
      {invoice && (
        <Button
          kind="link"
          label="Open invoice"
          spokenLabel={`Open invoice ${invoice.number}`}
          onPress={() => go.to('Invoice', { id: invoice.id })}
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

interface BatchProps {
  batch: Batch;
  /** Whose work it is, for one of several such buttons. */
  subject?: string;
  kind?: 'primary' | 'secondary' | 'link';
}

/** Names each entry and its version, so that nothing is confirmed that the totals on screen lack. */
export function ConfirmAllButton({ batch, subject, kind = 'primary' }: BatchProps): ReactNode {
  const confirmEntries = useConfirmEntries();
  const { confirm, report } = useFeedback();
  const { months, entries, markedLeftOut, acceptOverExpected } = batch;
  const count = formatEntryCount(entries.length);
  const label = acceptOverExpected
    ? `Confirm ${entries.length} over the estimate`
    : `Confirm ${subject ? '' : 'all '}${entries.length}`;

  async function acceptAll(): Promise<void> {
    const question = {
      title: `Confirm ${count}?`,
      message: consequenceOf(
        chargeForMonths(months),
        formatExclusion(months),
        acceptOverExpected && 'This takes the work past what the offer estimated.',
        markedLeftOut > 0 &&
          `This leaves out ${formatCount(markedLeftOut, 'marked entry', 'marked entries')}, for you to review.`,
      ),
      confirmLabel: `Confirm ${count}`,
    };
    if (!(await confirm(question))) return;
    let confirmed = 0;
    for (let start = 0; start < entries.length; start += maxConfirmedAtOnce) {
      const part = entries.slice(start, start + maxConfirmedAtOnce);
      const outcome = await confirmEntries({
        body: { entries: part.map(({ id, version }) => ({ id, version })), acceptOverExpected },
      });
      confirmed += outcome.data?.confirmed ?? 0;
      if (outcome.data && start + part.length < entries.length) continue;
      const skipped = entries.length - confirmed;
      const leftOut = skipped > 0 ? `. Left out ${skipped} that changed meanwhile` : '';
      report(outcome, `Confirmed ${formatEntryCount(confirmed)}${leftOut}`);
      return;
    }
  }

  if (entries.length === 0) return null;
  return (
    <Button
      kind={kind}
      grows={kind === 'secondary'}
      label={label}
      spokenLabel={subject && `${label}: ${subject}`}
      onPress={acceptAll}
      needsConnection
    />
  );
}
