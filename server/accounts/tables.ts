import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { FacilityDetails } from '@/types/accounts';
import type { AccountType } from '@/types/bankDetails';
import type { State } from '@/types/states';
import type { Role, Subspecialty, TimeZone } from '@/types/vocabulary';
import { instant, position, primaryId } from '../platform/columns';

export const facilities = pgTable('facilities', {
  id: primaryId(),
  position: position(),
  name: text().notNull(),
  kind: text().$type<FacilityDetails['kind']>().notNull(),
  city: text().notNull(),
  state: text().$type<State>().notNull(),
  timeZone: text().$type<TimeZone>().notNull(),
  billingEmail: text().notNull(),
  billingAddress: text().notNull().default(''),
  poNumber: text().notNull().default(''),
  suspendedAt: instant(),
  suspensionReason: text(),
  /** When its last member deleted their account. */
  closedAt: instant(),
  createdAt: instant().notNull(),
});

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    email: text().notNull().unique(),
    role: text().$type<Role>(),
    facilityId: uuid().references(() => facilities.id),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    index().on(table.facilityId),
    check(
      'members_have_a_facility',
      sql`(${table.role} is not distinct from 'facility') = (${table.facilityId} is not null)`,
    ),
  ],
);

export const radiologists = pgTable('radiologists', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  fullName: text().notNull(),
  npi: text().notNull(),
  subspecialties: text().array().$type<Subspecialty[]>().notNull(),
  licenceStates: text().array().$type<State[]>().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    tokenHash: text().notNull().unique(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    signedInAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** One for each address and network that asked, so that a stranger's request replaces only their own. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    email: text().notNull(),
    /** Hashed. Empty where release 1.0.0 made the code. */
    network: text().notNull().default(''),
    codeHash: text().notNull(),
    guesses: integer().notNull(),
    guessesFromElsewhere: integer().notNull().default(0),
    /** Names the request that used the code, which alone may be repeated. */
    usedBy: text(),
    /** So that the job of an earlier request, tried again, leaves this code alone. */
    askedAt: instant(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.network] })],
);

export const payoutAccounts = pgTable('payout_accounts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  sealedDetails: text().notNull(),
  accountLast4: text().notNull(),
  accountType: text().$type<AccountType>().notNull(),
  isBusiness: boolean().notNull().default(false),
  updatedAt: instant().notNull(),
});

/** Deleted radiologists who may still be owed money, and where to write to them about it. */
export const keptPayees = pgTable('kept_payees', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  sealedEmail: text().notNull(),
});

export const invitations = pgTable(
  'invitations',
  {
    id: primaryId(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    email: text().notNull(),
    invitedBy: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instant().notNull(),
  },
  (table) => [unique().on(table.facilityId, table.email), index().on(table.email)],
);

export const passkeys = pgTable(
  'passkeys',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    credentialId: text().notNull().unique(),
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    name: text().notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (table) => [index().on(table.userId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  challenge: text().primaryKey(),
  /** Who is adding a passkey. Null for a sign-in. */
  userId: uuid().references(() => users.id),
  expiresAt: instant().notNull(),
});
