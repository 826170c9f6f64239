import * as z from 'zod';
import { groupDigits } from './digits';
import { stateCodes } from './states';
import { visibleText, withoutMarks } from './visibleText';
import { modalities, subspecialties, timeZones } from './vocabulary';

/** A calendar day, as YYYY-MM-DD. Days sort and compare as text. */
export type Day = string;
/** A moment, as an ISO string in UTC. */
export type Instant = string;

export function text(maxLength: number, missing = 'Enter text here.'): z.ZodString {
  return z
    .string(missing)
    .overwrite(visibleText)
    .max(maxLength, `Use at most ${groupDigits(maxLength)} characters.`);
}

/** Required text on one line, such as a name or a title. */
export function line(maxLength: number, missing: string): z.ZodString {
  return text(maxLength, missing)
    .overwrite((value) => value.replace(/\s+/g, ' '))
    .min(1, missing);
}

export function choices<T extends z.ZodType>(item: T, missing: string, max = 400): z.ZodArray<T> {
  return z
    .array(item, missing)
    .min(1, missing)
    .max(max, `Choose at most ${groupDigits(max)}.`)
    .overwrite((values) => [...new Set(values)]);
}

export const id = z.guid('This is not an id.').toLowerCase();
export const instant = z.string().meta({ format: 'date-time' });
export const day = z.iso
  .date('Choose a date, written as YYYY-MM-DD.')
  .refine((value) => value >= '2000' && value < '2100', 'Choose a date from 2000 to 2099.');
/** For replies, in which checking each of a page's thousands of days would cost more than reading them. */
export const storedDays = z.array(z.string().meta({ format: 'date' }));
export const cents = z.int('Give the amount in whole cents.');

export const email = z
  .string('Enter an e-mail address.')
  .overwrite(withoutMarks)
  .toLowerCase()
  .max(254, 'Use at most 254 characters.')
  .check(z.email('Enter an e-mail address, such as name@example.com.'));

export const state = z.enum(stateCodes, 'Choose a state.');
export const timeZone = z.enum(timeZones, 'Choose a time zone.');
export const subspecialty = z.enum(subspecialties, `Use one of: ${subspecialties.join(', ')}.`);
export const modality = z.enum(modalities, `Use one of: ${modalities.join(', ')}.`);
