import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  numeric,
  pgSequence,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { PostingStatus } from '@/types/postings';
import type { State } from '@/types/states';
import type { JobType, Modality, RateUnit, Subspecialty, WorkMode } from '@/types/vocabulary';
import { facilities } from '../accounts/tables';
import { instant, position, primaryId, scheduleColumns } from '../platform/columns';
import { feedColumns, feedIndexes } from './feedLayout';

export const publishOrder = pgSequence('publish_order');

export const postings = pgTable(
  'postings',
  {
    id: primaryId(),
    position: position(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    status: text().$type<PostingStatus>().notNull(),
    type: text().$type<JobType>().notNull(),
    title: text().notNull(),
    rateCents: integer().notNull(),
    rateUnit: text().$type<RateUnit>().notNull(),
    shiftHours: numeric({ mode: 'number' }),
    ...scheduleColumns(),
    expectedQuantity: numeric({ mode: 'number' }),
    subspecialties: text().array().$type<Subspecialty[]>().notNull(),
    subspecialtyMask: integer().notNull(),
    modalities: text().array().$type<Modality[]>().notNull(),
    workMode: text().$type<WorkMode>().notNull(),
    city: text(),
    state: text().$type<State>().notNull(),
    openings: integer().notNull(),
    openingsTaken: integer().notNull().default(0),
    descriptionText: text().notNull(),
    termsVersion: integer().notNull().default(1),
    isLocked: boolean().notNull().default(false),
    publishOrder: bigint({ mode: 'number' }),
    ...feedColumns,
    publishedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    ...feedIndexes(table),
    index().on(table.facilityId, table.position),
    index('postings_to_close')
      .on(table.endOn)
      .where(sql`${table.status} = 'open'`),
    check('openings_suffice', sql`${table.openingsTaken} between 0 and ${table.openings}`),
  ],
);
