import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { exclusionRow, registryRecord } from '@/types/outsideRecords';
import type { ItemKind, ItemStatus, PacketStatus } from '@/types/packets';
import type { State } from '@/types/states';
import { facilities, users } from '../accounts/tables';
import { instant, primaryId } from '../platform/columns';
import { storedJson } from '../platform/storedJson';

/** Whoever changes a packet or its items locks this row first. */
export const packets = pgTable(
  'packets',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    /** As last settled. Select `currentPacketStatus`, which also knows the time. */
    status: text().$type<PacketStatus>().notNull(),
    /** When the last of the approved licences runs out. */
    lapsesAt: instant(),
    /** Hides the radiologist's applications from facilities. */
    isExcluded: boolean().notNull().default(false),
    registryRecord: storedJson(registryRecord),
    /** When to ask the registry again. Null once it has answered. */
    registryDueAt: instant(),
    /** The version of the exclusion list that it was last checked against. */
    screenedVersion: integer().notNull().default(0),
    /** The rows of that list that name this radiologist, or may. */
    exclusionHits: storedJson(exclusionRow.array()).notNull().default([]),
    /** The keys of the rows that the operator found to be about someone else. */
    clearedRows: text()
      .array()
      .notNull()
      .default(sql`'{}'`),
  },
  (table) => [
    index('excluded_packets')
      .on(table.userId)
      .where(sql`${table.isExcluded}`),
    index('packets_to_screen')
      .on(table.screenedVersion)
      .where(sql`${table.registryRecord} is not null`),
  ],
);

export const verificationItems = pgTable(
  'verification_items',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => packets.userId),
    kind: text().$type<ItemKind>().notNull(),
    status: text().$type<ItemStatus>().notNull(),
    licenceState: text().$type<State>(),
    /** What was approved. It stands while a newer submission is under review. */
    fileRef: uuid(),
    expiresOn: date(),
    /** What awaits the operator, or was rejected. */
    submittedFileRef: uuid(),
    submittedExpiresOn: date(),
    reason: text(),
    checkedAt: instant(),
    /** Set for as long as the item is in the operator's queue. */
    queuedAt: instant(),
    /** Rises whenever what the operator would judge changes. */
    revision: integer().notNull().default(0),
    /** Approved in an earlier name, which the ID and the NPI had proved. */
    outlastedName: boolean().notNull().default(false),
    /** The expiry date that the radiologist was last reminded of. */
    remindedOf: date(),
  },
  (table) => [
    unique('one_item_of_each_kind')
      .on(table.userId, table.kind, table.licenceState)
      .nullsNotDistinct(),
    index()
      .on(table.queuedAt)
      .where(sql`${table.queuedAt} is not null`),
    index()
      .on(table.expiresOn)
      .where(sql`${table.status} = 'verified'`),
  ],
);

export const npiOwners = pgTable('npi_owners', {
  npi: text().primaryKey(),
  userId: uuid()
    .notNull()
    .unique()
    .references(() => packets.userId),
});

/** The facilities to which a radiologist has chosen to show the ID and selfie. */
export const identityShares = pgTable(
  'identity_shares',
  {
    userId: uuid()
      .notNull()
      .references(() => packets.userId),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
  },
  (table) => [primaryKey({ columns: [table.userId, table.facilityId] })],
);

/** One row, about the list as a whole. */
export const exclusionList = pgTable('exclusion_list', {
  isOnlyRow: boolean().primaryKey().default(true),
  /** Rises with each load. It is 0 until the first. */
  version: integer().notNull().default(0),
  rowCount: integer().notNull().default(0),
  loadedAt: instant(),
  /** When its file was last modified, which is what makes a list fresh or old. */
  publishedAt: instant(),
  /** Of the file's bytes. Null for a list that release 1.0.0 loaded. */
  digest: text(),
  downloadDueAt: instant().notNull(),
});

export const exclusionRows = pgTable(
  'exclusion_rows',
  {
    npi: text(),
    nameKeys: text().array().notNull(),
    details: storedJson(exclusionRow.omit({ key: true })).notNull(),
  },
  (table) => [
    index()
      .on(table.npi)
      .where(sql`${table.npi} is not null`),
    index().using('gin', table.nameKeys),
  ],
);
