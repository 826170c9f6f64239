import * as z from 'zod';
import { agreement } from './agreements';
import { byId, pageOf, pageQuery, route } from './contract';
import { cents, day, id } from './fields';
import { pay, rate, rateKind } from './pay';
import { timesheetEntry, workMonth } from './timesheets';

/** A month of 31 days at every rate that one job can have fits. */
export const maxCellsAtOnce = 400;

/** The entries of one day and kind of work, added up. Rejected ones do not count. */
export const timesheetCell = z.object({
  workDate: day,
  /** Null for the main, weekend and holiday rates, among which the date picks. */
  rateKind: rate.shape.rateKind,
  quantity: z.number(),
  confirmedQuantity: z.number(),
  isDisputed: z.boolean(),
  /** The operator rejected an entry here, or part of one. */
  hasRejection: z.boolean(),
});
export type TimesheetCell = z.infer<typeof timesheetCell>;

const quantity = z
  .number('Enter a number.')
  .min(0, 'Enter 0 or more.')
  .max(1e6, 'That is too many.');

export const cellChange = z.object({
  workDate: day,
  rateKind: rateKind.nullish(),
  /** The day's whole quantity, with what is already logged. */
  quantity,
  /** What the caller saw there. If the cell holds neither figure, nothing is set. */
  shownQuantity: quantity.optional(),
});
export type CellChange = z.infer<typeof cellChange>;

export const cellsSet = z.object({ added: z.int(), corrected: z.int(), deleted: z.int() });
export type CellsSet = z.infer<typeof cellsSet>;

const amount = z.object({ quantity: z.number(), workCents: cents, feeCents: cents });

/** All that is logged beside the offer's estimate. Quantities are in the main rate's unit. */
export const runningTotal = z.object({
  logged: amount,
  estimated: amount,
  /** Both are one month's, as for ongoing work. */
  isMonthly: z.boolean(),
});
export type RunningTotal = z.infer<typeof runningTotal>;

/** A month of one agreement in which work waits for the facility. */
export const waitingMonth = z.object({
  id: z.string(),
  ...timesheetEntry.pick({
    agreementId: true,
    title: true,
    radiologistName: true,
    isExcluded: true,
    isFlagged: true,
  }).shape,
  month: z.string(),
  ...pay.shape,
  modalities: agreement.shape.modalities,
  /** Every submitted entry. */
  entries: z.array(
    timesheetEntry.pick({
      id: true,
      version: true,
      rateKind: true,
      quantity: true,
      warnings: true,
    }),
  ),
  /** Null if the offer estimated nothing. */
  runningTotal: runningTotal.nullable(),
});
export type WaitingMonth = z.infer<typeof waitingMonth>;

export const timesheetMonthRoutes = {
  readCells: route({
    method: 'GET',
    path: '/agreements/:id/timesheet-cells',
    summary: "A month's work by day and kind. By default, the facility's present month",
    access: ['radiologist', 'facility'],
    params: byId,
    query: z.object({ month: workMonth.optional() }),
    response: z.object({ cells: z.array(timesheetCell) }),
  }),
  setCells: route({
    method: 'POST',
    path: '/agreements/:id/timesheet-cells',
    summary: 'Sets the work of many days, all or none, by adding, correcting and deleting entries',
    access: ['radiologist'],
    params: byId,
    body: z.object({
      cells: z
        .array(cellChange, 'List the cells.')
        .min(1, 'List the cells.')
        .max(maxCellsAtOnce, `Set at most ${maxCellsAtOnce} cells at once.`),
    }),
    response: cellsSet,
  }),
  listWaiting: route({
    method: 'GET',
    path: '/timesheet-months',
    summary: "The facility's submitted work by agreement and month, oldest first",
    access: ['facility'],
    query: pageQuery.extend({ agreementId: id.optional() }),
    response: pageOf(waitingMonth),
  }),
};
