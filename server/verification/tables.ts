import { boolean, date, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { ItemKind, ItemStatus, PacketStatus } from '@/types/packets';
import type { State } from '@/types/states';
import { users } from '../accounts/tables';
import { instant, primaryId } from '../platform/columns';

export const packets = pgTable('packets', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  status: text().$type<PacketStatus>().notNull(),
  /** Hides the radiologist's applications from facilities. */
  isExcluded: boolean().notNull().default(false),
});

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
    expiresOn: date(),
    reason: text(),
    checkedAt: instant(),
  },
  (table) => [
    unique('one_item_of_each_kind')
      .on(table.userId, table.kind, table.licenceState)
      .nullsNotDistinct(),
  ],
);
