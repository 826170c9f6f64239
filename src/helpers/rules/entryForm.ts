import type { Day } from '@/types/fields';
import type { Pay, Rate } from '@/types/pay';
import { newEntry, type NewEntry, type TimesheetEntry } from '@/types/timesheets';
import type { RateKind } from '@/types/vocabulary';
import { formatCount } from '../format/money';
import {
  chosenKind,
  entryErrors,
  isTimeless,
  quantityFieldOf,
  rateOfEntry,
  type EntryTerms,
  type QuantityField,
} from './entryErrors';
import { addQuantities } from './fees';
import { fieldErrorsOf, type Reading } from './formReading';
import { otherRateOf, ratesOf } from './pay';
import { lastLoggableDay } from './timesheets';
import { readTypedNumber } from './typedNumber';
import { errorIn } from './workErrors';

/** For extra wRVUs, `wrvus` is the day's total, and the entry holds only the excess. */
export type EntryForm = Record<Exclude<keyof NewEntry, 'rateKind'>, string> & {
  rateKind: RateKind | null;
};

export function includedIn(terms: Pay, kind: RateKind | null): number {
  return otherRateOf(terms, kind)?.included ?? 0;
}

/** The kinds that a radiologist chooses among. The date picks the others. */
export function loggableRates(terms: Pay): Rate[] {
  return ratesOf(terms).filter(({ rateKind }) => rateKind === chosenKind(rateKind));
}

export function blankEntryForm(terms: EntryTerms, today: Day): EntryForm {
  return {
    workDate: lastLoggableDay(terms, today),
    rateKind: null,
    hours: String(terms.shiftHours ?? ''),
    reads: '',
    shifts: terms.rateUnit === 'shift' ? '1' : '',
    wrvus: '',
    note: '',
  };
}

export function entryFormOf(entry: TimesheetEntry, terms: Pay): EntryForm {
  const { workDate, rateKind, hours, reads, shifts, wrvus, note } = entry;
  return {
    workDate,
    rateKind: chosenKind(rateKind),
    hours: String(hours ?? ''),
    reads: String(reads ?? ''),
    shifts: String(shifts ?? ''),
    wrvus: wrvus === null ? '' : String(addQuantities([wrvus, includedIn(terms, rateKind)])),
    note,
  };
}

/** The fields that the form shows for its rate, the billed one first. Call is always one. */
export function fieldsOf(form: EntryForm, terms: Pay): QuantityField[] {
  if (form.rateKind === 'call') return [];
  const billed = quantityFieldOf(rateOfEntry(form, terms).rateUnit);
  return billed === 'hours' || isTimeless(form.rateKind) ? [billed] : [billed, 'hours'];
}

/** Also reads hours and minutes, as in "7:30" or "7h 30m". */
export function readTypedHours(typed: string): number | null {
  const [, hours, minutes] = /^(\d{1,2}) ?[:h] ?([0-5]\d) ?(?:m|min)?$/i.exec(typed.trim()) ?? [];
  return minutes ? Number(hours) + Number(minutes) / 60 : readTypedNumber(typed);
}

function entryAsTyped(form: EntryForm, terms: Pay): NewEntry {
  const { workDate, rateKind, note } = form;
  const entry: NewEntry = { workDate, rateKind, note, ...(rateKind === 'call' && { shifts: 1 }) };
  for (const field of fieldsOf(form, terms))
    entry[field] = (field === 'hours' ? readTypedHours : readTypedNumber)(form[field]);
  if (entry.wrvus) entry.wrvus = addQuantities([entry.wrvus, -includedIn(terms, rateKind)]);
  return entry;
}

/** What is billed as typed so far: zero until that field is valid. */
export function typedQuantity(form: EntryForm, terms: Pay): number {
  const field = quantityFieldOf(rateOfEntry(form, terms).rateUnit);
  return newEntry.shape[field].safeParse(entryAsTyped(form, terms)[field]).data ?? 0;
}

export function readEntryForm(form: EntryForm, terms: EntryTerms, today: Day): Reading<NewEntry> {
  const typed = entryAsTyped(form, terms);
  if (form.rateKind === 'extraWrvu' && (typed.wrvus ?? 1) <= 0) {
    const included = formatCount(includedIn(terms, form.rateKind), 'wRVU');
    return { errors: errorIn('wrvus', `A day includes ${included}, so none of these is extra.`) };
  }
  const { data, error } = newEntry.safeParse(typed);
  if (error) return { errors: fieldErrorsOf(error) };
  const errors = entryErrors(data, terms, today);
  return errors.length > 0 ? { errors } : { value: data };
}
