import { boolean, date, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { ClaimStatus } from '@/types/guarantee';
import { agreements } from '../../agreements/tables';
import { instant, position, primaryId } from '../../platform/columns';
import { freeReplacements } from '../../postings/replacementTables';

export const guaranteeClaims = pgTable('guarantee_claims', {
  id: primaryId(),
  position: position(),
  agreementId: uuid()
    .notNull()
    .unique()
    .references(() => agreements.id),
  reason: text().notNull(),
  lastDayOn: date().notNull(),
  wantsCredit: boolean().notNull(),
  status: text().$type<ClaimStatus>().notNull(),
  replacementId: uuid().references(() => freeReplacements.id),
  refusalReason: text(),
  openedAt: instant().notNull(),
});
