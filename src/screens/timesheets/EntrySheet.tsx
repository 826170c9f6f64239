import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Bound, SubmitButton } from '@/components/primitives/Bound';
import { DateField } from '@/components/primitives/DateField';
import { useFeedback } from '@/components/primitives/Feedback';
import { IfUnchanged } from '@/components/primitives/IfUnchanged';
import { Notice } from '@/components/primitives/Notice';
import { Sheet } from '@/components/primitives/Sheet';
import { SumRow } from '@/components/primitives/SumRow';
import { TextField } from '@/components/primitives/TextField';
import { QuantityFields } from '@/components/timesheets/QuantityFields';
import { formatWork as formatBilledWork } from '@/helpers/format/invoices';
import { formatWork } from '@/helpers/format/timesheets';
import { rateOfEntry } from '@/helpers/rules/entryErrors';
import {
  blankEntryForm,
  entryFormOf,
  readEntryForm,
  typedQuantity,
  type EntryForm,
} from '@/helpers/rules/entryForm';
import { isUnscheduled } from '@/helpers/rules/entryWarnings';
import { chargeFor } from '@/helpers/rules/fees';
import { lastLoggableDay } from '@/helpers/rules/timesheets';
import { entryChanges } from '@/helpers/wording/recordChanges';
import { readingResolver, showFailure } from '@/hooks/forms';
import { useSeen } from '@/hooks/seen';
import type { SheetControl } from '@/hooks/sheet';
import { useSheetForm } from '@/hooks/sheetForm';
import { useAddEntry, useCorrectEntry } from '@/hooks/timesheets';
import type { Agreement } from '@/types/agreements';
import type { Day } from '@/types/fields';
import type { NewEntry, TimesheetEntry } from '@/types/timesheets';

interface Props {
  agreement: Agreement;
  today: Day;
  /** The entry to correct, if this is not a new one. */
  entry?: TimesheetEntry;
  /** The entries on screen, to point out a day that is about to be logged twice. */
  logged: TimesheetEntry[];
  sheet: SheetControl;
  onSaved: (entry: TimesheetEntry) => void;
}

export function EntrySheet({
  agreement,
  today,
  logged,
  sheet,
  onSaved,
  ...props
}: Props): ReactNode {
  const live = logged.find(({ id }) => id === props.entry?.id) ?? props.entry;
  const seen = useSeen(
    live,
    (was, now) => (was && now ? entryChanges(was, now) : []),
    sheet.isOpen,
  );
  const entry = seen.record;
  const add = useAddEntry();
  const correct = useCorrectEntry();
  const { toast } = useFeedback();
  const form = useSheetForm<EntryForm, NewEntry>(sheet, {
    resolver: readingResolver((values: EntryForm) => readEntryForm(values, agreement, today)),
    defaultValues: entry ? entryFormOf(entry, agreement) : blankEntryForm(agreement, today),
  });
  const { control, getValues, setValue } = form;
  // A closed sheet keeps its form. A date that nobody chose moves on with the days.
  const usualDate = props.entry?.workDate ?? lastLoggableDay(agreement, today);
  const offered = useRef(usualDate);
  useEffect(() => {
    if (getValues('workDate') === offered.current) setValue('workDate', usualDate);
    offered.current = usualDate;
  }, [usualDate, getValues, setValue]);
  const typed = useWatch({ control }) as EntryForm;
  const work = { ...rateOfEntry(typed, agreement), quantity: typedQuantity(typed, agreement) };
  const thatDay = logged.filter(
    ({ id, workDate, status }) =>
      workDate === typed.workDate && id !== entry?.id && status !== 'rejected',
  );

  const submit = form.handleSubmit(async (body) => {
    const { data, error } = await (entry
      ? correct({ params: { id: entry.id }, body, shown: entry })
      : add({ params: { id: agreement.id }, body }));
    if (error) return showFailure(form, error);
    toast(`Sent to ${agreement.facilityName} to confirm`);
    sheet.finish();
    onSaved(data);
  });

  if (!sheet.isOpen) return null;
  return (
    <Sheet
      title={entry ? 'Correct entry' : 'Log work'}
      onClose={sheet.close}
      footer={
        <IfUnchanged seen={seen} onContinue={() => form.clearErrors('root')}>
          <SumRow
            kind="total"
            label={formatBilledWork(work)}
            cents={chargeFor(work.rateCents, work.quantity).workCents}
          />
          <SubmitButton control={control} label={entry ? 'Resubmit' : 'Submit'} onPress={submit} />
        </IfUnchanged>
      }
    >
      <Notice
        tone="warning"
        message={entry?.status === 'disputed' && `Reason for the dispute: ${entry.disputeReason}`}
      />
      <Bound control={control} name="workDate">
        {(field) => (
          <DateField
            {...field}
            label="Date"
            hint="Overnight work belongs to the day it starts."
            today={today}
            minDay={agreement.startOn}
            maxDay={lastLoggableDay(agreement, today)}
          />
        )}
      </Bound>
      <Notice
        tone="warning"
        message={
          thatDay.length > 0 && `Already logged on this day: ${thatDay.map(formatWork).join(', ')}.`
        }
      />
      <Notice
        tone="warning"
        message={
          isUnscheduled(typed, agreement) &&
          'This is not a scheduled day, so the entry is marked for the facility.'
        }
      />
      <QuantityFields form={form} terms={agreement} />
      <Bound control={control} name="note">
        {(field) => <TextField {...field} label="Note (optional)" hint="No patient details." />}
      </Bound>
    </Sheet>
  );
}
