import { sql } from 'drizzle-orm';
import { check, date, index, integer, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { EntryStatus } from '@/types/timesheets';
import type { RateKind } from '@/types/vocabulary';
import { facilities, users } from '../accounts/tables';
import { agreements } from '../agreements/tables';
import { instant, position, primaryId } from '../platform/columns';

/** An entry is neither changed nor deleted while it is confirmed. */
export const timesheetEntries = pgTable(
  'timesheet_entries',
  {
    id: primaryId(),
    position: position(),
    agreementId: uuid()
      .notNull()
      .references(() => agreements.id),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    radiologistId: uuid()
      .notNull()
      .references(() => users.id),
    workDate: date().notNull(),
    /** Null for the main rate. */
    rateKind: text().$type<RateKind>(),
    hours: numeric({ mode: 'number' }),
    reads: integer(),
    shifts: integer(),
    wrvus: numeric({ mode: 'number' }),
    /** Whichever of those its rate bills. */
    quantity: numeric({ mode: 'number' }).notNull(),
    /** What was logged, where the operator confirmed less. */
    claimedQuantity: numeric({ mode: 'number' }),
    note: text().notNull().default(''),
    status: text().$type<EntryStatus>().notNull(),
    version: integer().notNull().default(1),
    disputeReason: text(),
    decisionReason: text(),
    submittedAt: instant().notNull(),
    confirmedAt: instant(),
    /** When the entry, if still open, is flagged and when it goes to the operator. */
    flagsAt: instant().notNull(),
    escalatesAt: instant().notNull(),
    /** The later of those two about which people have been told. */
    noticeSent: text().$type<'flag' | 'escalation'>(),
  },
  (table) => {
    const isOpen = sql`${table.status} in ('submitted', 'disputed')`;
    return [
      index().on(table.agreementId, table.workDate),
      index().on(table.radiologistId, table.workDate),
      index('open_entries_by_facility')
        .on(table.facilityId, table.workDate, table.position)
        .where(isOpen),
      index('open_entries_by_deadline').on(table.flagsAt).where(isOpen),
      check(
        'confirmed_entries_say_when',
        sql`(${table.status} = 'confirmed') = (${table.confirmedAt} is not null)`,
      ),
    ];
  },
);
