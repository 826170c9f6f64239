import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { FileKind } from '@/types/files';
import { instant, primaryId } from '../platform/columns';

export const files = pgTable(
  'files',
  {
    id: primaryId(),
    /** The facility whose member uploaded it, else the uploader. Null if the server made it. */
    ownerId: uuid(),
    name: text().notNull(),
    kind: text().$type<FileKind>().notNull(),
    sizeBytes: integer().notNull(),
    unusedSince: instant(),
    /** The row outlives the name and the bytes, so that references to it stay valid. */
    isErased: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.ownerId),
    index('unused_files')
      .on(table.unusedSince)
      .where(sql`not ${table.isErased}`),
  ],
);

/** Which records hold which files. A holder keeps a file, and decides who else may read it. */
export const fileUses = pgTable(
  'file_uses',
  {
    fileRef: uuid()
      .notNull()
      .references(() => files.id),
    holderKind: text().notNull(),
    holderId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.fileRef, table.holderKind, table.holderId] }),
    index().on(table.holderId),
  ],
);
