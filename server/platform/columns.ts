import { bigint, customType, date, smallint, uuid } from 'drizzle-orm/pg-core';
import type { Instant } from '@/types/fields';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from these. */

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Rises with each row. Lists sort and page by it, since moments can tie. */
export const position = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const cents = () => bigint({ mode: 'number' });

export const scheduleColumns = () => ({
  startOn: date().notNull(),
  endOn: date(),
  weekdays: smallint().array(),
  days: date().array(),
});
