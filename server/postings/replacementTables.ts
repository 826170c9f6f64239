import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { ReplacementStatus } from '@/types/guarantee';
import { position, primaryId } from '../platform/columns';
import { postings } from './tables';

/** One placement free of its fee, owed under the guarantee on any posting of its posting's job. */
export const freeReplacements = pgTable(
  'free_replacements',
  {
    id: primaryId(),
    position: position(),
    postingId: uuid()
      .notNull()
      .references(() => postings.id),
    status: text().$type<ReplacementStatus>().notNull(),
    usedByOfferId: uuid().unique(),
  },
  (table) => [
    index().on(table.postingId),
    check(
      'used_by_one_offer',
      sql`(${table.status} = 'used') = (${table.usedByOfferId} is not null)`,
    ),
  ],
);
