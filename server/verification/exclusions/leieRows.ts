import { isExists } from 'date-fns/isExists';
import { searchKeysOf } from '@/helpers/rules/personNames';
import type { Day } from '@/types/fields';
import type { ExclusionRow } from '@/types/outsideRecords';
import { sha256 } from '../../platform/hash';
import { getItAgain, UnusableList, type LeieRecord } from './leieFile';

export interface ListEntry {
  nameKeys: string[];
  details: Omit<ExclusionRow, 'key'>;
}

/** The list writes zeros for "none", and a spreadsheet shortens them to one. */
const nothing = /^0*([.,]0+)?$/;

function unreadable(record: LeieRecord, column: keyof LeieRecord, why: string): UnusableList {
  const value = JSON.stringify(String(record[column]).slice(0, 40));
  return new UnusableList(`Line ${record.line}: ${column} is ${value}, ${why}. ${getItAgain}`);
}

/** Undoes a spreadsheet's number formats where they lose nothing: 1,234,567,893 or 1234567893.00. */
function digitsOf(text: string): string {
  if (!/\D/.test(text)) return text;
  const [, lead = '', rest, power] = /^(\d)[.,](\d+)E\+?(\d+)$/i.exec(text) ?? [];
  if (rest?.length === Number(power)) return lead + rest;
  return text.replace(/[.,]0{1,2}$/, '').replace(/[\s,.'’](?=\d{3})/g, '');
}

function readNpi(record: LeieRecord): string | null {
  if (nothing.test(record.NPI)) return null;
  const digits = digitsOf(record.NPI);
  if (/^\d{10}$/.test(digits)) return digits;
  const isRounded = /^\d([.,]\d+)?E\+?\d+$/i.test(record.NPI);
  throw unreadable(
    record,
    'NPI',
    isRounded ? 'which a spreadsheet has rounded' : 'which is not 10 digits',
  );
}

function readDay(record: LeieRecord, column: 'DOB' | 'EXCLDATE'): Day | null {
  if (nothing.test(record[column])) return null;
  const [, year, month, date] = /^(\d{4})-?(\d\d)-?(\d\d)$/.exec(digitsOf(record[column])) ?? [];
  if (!year) throw unreadable(record, column, 'not a date written as YYYYMMDD');
  // An impossible date in one row is no reason to go without the list.
  return isExists(Number(year), Number(month) - 1, Number(date))
    ? `${year}-${month}-${date}`
    : null;
}

const listed = (parts: string[], separator: string): string =>
  parts.filter(Boolean).join(separator);

export function toListEntry(record: LeieRecord): ListEntry {
  for (const column of ['LASTNAME', 'FIRSTNAME'] as const) {
    if (record[column].includes('\uFFFD'))
      throw unreadable(record, column, 'so the file was saved in another encoding than UTF-8');
  }
  const { FIRSTNAME: first, LASTNAME: last } = record;
  return {
    nameKeys: last ? searchKeysOf({ first, last }) : [],
    details: {
      name: listed(last ? [first, record.MIDNAME, last] : [record.BUSNAME], ' '),
      npi: readNpi(record),
      bornOn: readDay(record, 'DOB'),
      excludedOn: readDay(record, 'EXCLDATE'),
      occupation: listed([record.GENERAL, record.SPECIALTY], ', '),
      place: listed([record.CITY, record.STATE], ', '),
    },
  };
}

/** Only the few rows that name a radiologist need a key. */
export function withKey({ details }: ListEntry): ExclusionRow {
  const { name, npi, bornOn, excludedOn } = details;
  const key = sha256([name.toUpperCase(), npi, bornOn, excludedOn].join('|')).slice(0, 24);
  return { ...details, key };
}
