import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  numeric,
  pgSequence,
  pgTable,
  smallint,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import type { CallDuty, MalpracticeCover, ReadKind, TravelCover } from '@/types/jobDetails';
import { pay } from '@/types/pay';
import type { PostingStatus } from '@/types/postings';
import type { JobType, Modality, Subspecialty, WorkMode } from '@/types/vocabulary';
import { facilities } from '../accounts/tables';
import {
  instant,
  payColumns,
  placeColumns,
  position,
  primaryId,
  scheduleColumns,
} from '../platform/columns';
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
    ...payColumns(pay.shape.otherRates),
    shiftHours: numeric({ mode: 'number' }),
    ...scheduleColumns(),
    expectedQuantity: numeric({ mode: 'number' }),
    subspecialties: text().array().$type<Subspecialty[]>().notNull(),
    subspecialtyMask: integer().notNull(),
    modalities: text().array().$type<Modality[]>().notNull(),
    workMode: text().$type<WorkMode>().notNull(),
    ...placeColumns(),
    openings: integer().notNull(),
    allDaysRequired: boolean().notNull().default(false),
    /** Slots that never open: those that release 1.0.0 had filled without a hire, or posted again. */
    unneeded: text().array().notNull().default([]),
    /** For one that was imported: its shift's name, site and times in the file, whatever was edited since. */
    importKey: text(),
    /** The latest repost of the job, whose cover this one's hires count toward. */
    replacedBy: uuid().references((): AnyPgColumn => postings.id),
    /** The posting from which this one descends by reposts and duplicates. They share a guarantee. */
    originId: uuid().references((): AnyPgColumn => postings.id),
    // These and two of `feedColumns` are `storedCover`.
    openingsTaken: integer().notNull().default(0),
    takenDays: date().array().notNull().default([]),
    openWeekdays: smallint().array(),
    descriptionText: text().notNull(),
    attachmentRef: uuid(),
    attachmentUrl: text(),
    studiesPerDay: integer(),
    callDuty: text().$type<CallDuty>(),
    readKind: text().$type<ReadKind>(),
    malpracticeCover: text().$type<MalpracticeCover>(),
    travelCover: text().$type<TravelCover>(),
    pacs: text(),
    credentialingWeeks: integer(),
    bonusCents: integer(),
    leaveWeeks: integer(),
    partnershipYears: integer(),
    isPublic: boolean().notNull().default(false),
    revision: integer().notNull().default(1),
    takenDownReason: text(),
    /** When the last application that the facility has seen was made, or made again. */
    applicantsSeenThrough: instant(),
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
    index('open_postings_by_facility')
      .on(table.facilityId)
      .where(sql`${table.status} = 'open'`),
    index('open_postings_in_order')
      .on(table.position)
      .where(sql`${table.status} = 'open'`),
    index('postings_to_close')
      .on(table.lastOpenDay)
      .where(sql`${table.status} = 'open'`),
    index()
      .on(table.originId)
      .where(sql`${table.originId} is not null`),
    index()
      .on(table.replacedBy)
      .where(sql`${table.replacedBy} is not null`),
  ],
);
