import { useState, type ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { Text } from '@/components/primitives/Text';
import { TextField } from '@/components/primitives/TextField';
import { EntryCard } from '@/components/timesheets/EntryCard';
import { formatMoney } from '@/helpers/format/money';
import { describeEntry } from '@/helpers/format/timesheets';
import { partProblem, quantityFieldOf } from '@/helpers/rules/entryErrors';
import { chargeFor } from '@/helpers/rules/fees';
import { readTypedNumber } from '@/helpers/rules/typedNumber';
import { entryChanges } from '@/helpers/wording/recordChanges';
import { quantityLabels } from '@/helpers/wording/timesheets';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import { useSeen } from '@/hooks/seen';
import { useSheet, type SheetControl } from '@/hooks/sheet';
import { useDecideEntry, useOpenEntries } from '@/hooks/timesheets';
import { withReason, type Decision, type TimesheetEntry } from '@/types/timesheets';
import { ReasonSheet } from '../reasons/ReasonSheet';

const outcomes = {
  reject: { verb: 'Reject', success: 'Entry rejected', result: 'is neither billed nor paid' },
  confirm: { verb: 'Confirm', success: 'Entry confirmed', result: 'is billed and paid' },
};

interface Choice {
  entry: TimesheetEntry;
  outcome: Decision['outcome'];
}

function DecisionSheet({
  entry: live,
  outcome,
  sheet,
}: Choice & { sheet: SheetControl }): ReactNode {
  const seen = useSeen(live, entryChanges, sheet.isOpen);
  const entry = seen.record;
  const decide = useDecideEntry();
  const { verb, success, result } = outcomes[outcome];
  const { id, rateUnit } = entry;
  const [typed, setTyped] = useState<string>();
  const quantity = typed === undefined ? entry.quantity : (readTypedNumber(typed) ?? 0);
  const problem = partProblem(entry, quantity);
  const valueCents = problem ? 0 : chargeFor(entry.rateCents, quantity).workCents;
  return (
    <ReasonSheet
      sheet={sheet}
      seen={seen}
      rule={withReason.shape.reason}
      title={`${verb} ${describeEntry(entry)}?`}
      message={`${formatMoney(valueCents)} of work ${result}. Both sides see your reason. This cannot be undone.`}
      confirmLabel={`${verb} entry`}
      success={success}
      isDestructive={outcome === 'reject'}
      send={(reason) =>
        decide({ params: { id }, body: { outcome, reason, quantity }, shown: entry })
      }
    >
      {outcome === 'confirm' && (
        <TextField
          label={`${quantityLabels[quantityFieldOf(rateUnit)]} to confirm`}
          hint="Enter fewer to confirm part of it. The rest is not paid."
          inputMode="decimal"
          value={typed ?? String(entry.quantity)}
          onChange={setTyped}
          error={problem ?? undefined}
        />
      )}
    </ReasonSheet>
  );
}

export default function OverdueScreen(): ReactNode {
  const go = useGo();
  const today = useToday();
  const list = useOpenEntries({ query: {} });
  const deciding = useSheet<Choice>();
  const choice = deciding.subject;
  return (
    <>
      <ListScreen
        title="Overdue timesheets"
        onBack={go.back}
        list={list}
        lead={
          <Text color="muted">
            Work that is still unconfirmed or disputed 30 days after its month ended, and 7 days
            after it was submitted.
          </Text>
        }
        renderItem={(entry) => (
          <EntryCard
            entry={{ ...entry, isFlagged: false }}
            today={today}
            context={`${entry.radiologistName} for ${entry.facilityName} · ${entry.title}`}
          >
            {(['reject', 'confirm'] as const).map((outcome) => (
              <Button
                key={outcome}
                kind={outcome === 'reject' ? 'danger' : 'secondary'}
                label={outcomes[outcome].verb}
                spokenLabel={`${outcomes[outcome].verb} ${describeEntry(entry)}`}
                onPress={() => deciding.open({ entry, outcome })}
              />
            ))}
          </EntryCard>
        )}
        empty={<EmptyState icon="check-circle" title="Nothing to decide" />}
      />
      {choice && (
        <DecisionSheet
          key={`${choice.entry.id} ${choice.outcome}`}
          entry={list.data?.find(({ id }) => id === choice.entry.id) ?? choice.entry}
          outcome={choice.outcome}
          sheet={deciding}
        />
      )}
    </>
  );
}
