import type { Agreement } from '@/types/agreements';
import type { Day } from '@/types/fields';
import { newEntry, type NewEntry, type TimesheetEntry } from '@/types/timesheets';
import type { RateUnit } from '@/types/vocabulary';
import { fieldErrorsOf, type Reading } from './formReading';
import { entryErrors, lastLoggableDay, type WorkPeriod } from './timesheets';
import { readTypedNumber } from './typedNumber';

export type EntryForm = Record<keyof NewEntry, string>;
type Terms = WorkPeriod & Pick<Agreement, 'rateUnit' | 'shiftHours'>;

export function blankEntryForm(terms: Terms, today: Day): EntryForm {
  return {
    workDate: lastLoggableDay(terms, today),
    hours: String(terms.shiftHours ?? ''),
    reads: '',
    shifts: terms.rateUnit === 'shift' ? '1' : '',
    note: '',
  };
}

export function entryFormOf({ workDate, hours, reads, shifts, note }: TimesheetEntry): EntryForm {
  return {
    workDate,
    hours: String(hours),
    reads: String(reads ?? ''),
    shifts: String(shifts ?? ''),
    note,
  };
}

/** Also reads hours and minutes, as in "7:30" or "7h 30m". */
function readTypedHours(typed: string): number | null {
  const [, hours, minutes] = /^(\d{1,2}) ?[:h] ?([0-5]\d) ?(?:m|min)?$/i.exec(typed.trim()) ?? [];
  return minutes ? Number(hours) + Number(minutes) / 60 : readTypedNumber(typed);
}

/** The billed hours, reads or shifts as typed so far: zero until that field is valid. */
export function typedQuantity(form: EntryForm, unit: RateUnit): number {
  const field = unit === 'read' || unit === 'shift' ? (`${unit}s` as const) : 'hours';
  const read = field === 'hours' ? readTypedHours : readTypedNumber;
  return newEntry.shape[field].safeParse(read(form[field])).data ?? 0;
}

export function readEntryForm(form: EntryForm, terms: Terms, today: Day): Reading<NewEntry> {
  const { data, error } = newEntry.safeParse({
    ...form,
    hours: readTypedHours(form.hours),
    reads: readTypedNumber(form.reads),
    shifts: readTypedNumber(form.shifts),
  });
  if (error) return { errors: fieldErrorsOf(error) };
  const errors = entryErrors(data, terms, today);
  return errors.length > 0 ? { errors } : { value: data };
}
