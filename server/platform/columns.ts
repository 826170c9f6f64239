import { sql } from 'drizzle-orm';
import { bigint, customType, date, integer, smallint, text, uuid } from 'drizzle-orm/pg-core';
import type * as z from 'zod';
import type { Instant } from '@/types/fields';
import { offeredPay, type OtherRate } from '@/types/pay';
import type { State } from '@/types/states';
import type { RateUnit, TimeZone } from '@/types/vocabulary';
import { storedJson } from './storedJson';

/* oxlint-disable typescript/explicit-function-return-type -- Drizzle derives row types from these. */

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Rises with each row. Lists sort and page by it, since moments can tie. */
export const position = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

/** Rewriting "2027-01-06 12:00:00.5+00" is several times quicker than a Date, and lists hold many. */
function toInstant(text: string): Instant {
  if (!text.endsWith('+00')) return new Date(text).toISOString();
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0')}Z`;
}

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: toInstant,
});

export const cents = () => bigint({ mode: 'number' });

export const payColumns = <Other extends OtherRate>(otherRates: z.ZodType<Other[]>) => ({
  rateCents: integer().notNull(),
  rateUnit: text().$type<RateUnit>().notNull(),
  otherRates: storedJson(otherRates)
    .notNull()
    .default(sql`'[]'::jsonb`),
});

export const offeredPayColumns = () => ({
  ...payColumns(offeredPay.shape.otherRates),
  feeCents: integer().notNull(),
});

export const scheduleColumns = () => ({
  startOn: date().notNull(),
  endOn: date(),
  weekdays: smallint().array(),
  days: date().array(),
});

/** Where a job is and its hours of the day, which its agreements copy. */
export const placeColumns = () => ({
  siteName: text(),
  city: text(),
  state: text().$type<State>().notNull(),
  otherStates: text().array().$type<State[]>().notNull().default([]),
  dailyStartTime: text(),
  dailyEndTime: text(),
  dailyStartZone: text().$type<TimeZone>(),
});
