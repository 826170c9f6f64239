import * as z from 'zod';
import { choices, day } from './fields';

const badWeekday = 'Use 0 for Sunday to 6 for Saturday.';
const weekday = z.int(badWeekday).min(0, badWeekday).max(6, badWeekday);

export const maxSpanDays = 5 * 366;

/**
 * When work happens: a range (every day, or only `weekdays`), the single `days` between
 * `startOn` and `endOn`, or ongoing when `endOn` is null.
 */
export const schedule = z.object({
  startOn: day,
  endOn: day.nullable(),
  weekdays: choices(weekday, 'Choose at least one weekday.')
    .overwrite((all) => all.sort())
    .nullable(),
  days: choices(day, 'Choose at least one day.', maxSpanDays + 1)
    .overwrite((all) => all.sort())
    .nullable(),
});
export type Schedule = z.infer<typeof schedule>;

/** Some of a job's `days`, or `weekdays` of an ongoing one. Both are null for a job that is taken whole. */
export const chosenDays = schedule.pick({ days: true, weekdays: true });
export type ChosenDays = z.infer<typeof chosenDays>;

/** Hours, reads or shifts for one radiologist: in all, or in a month when the work is ongoing. */
export const expectedQuantity = z
  .number('Enter a number.')
  .positive('Enter a number above zero.')
  .max(1_000_000, 'Enter at most 1,000,000.')
  .nullable();
