import { sql } from 'drizzle-orm';
import { statement, type Given } from './statement';

/** Makes transactions that give the same name take turns, for what no one row stands for. */
export const lockName = statement((db, { name }: Given<{ name: string }>) =>
  db.select({ locked: sql`true` }).from(sql`pg_advisory_xact_lock(hashtextextended(${name}, 0))`),
);
