import { scryptSync } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { only, type Queryable } from './database';
import { migrationsFolder } from './paths';
import { StartupError } from './problems';
import { installation } from './tables';

export async function readFact(db: Queryable, key: string): Promise<string | undefined> {
  const [row] = await db.select().from(installation).where(eq(installation.key, key));
  return row?.value;
}

export async function writeFact(db: Queryable, key: string, value: string): Promise<void> {
  await db
    .insert(installation)
    .values({ key, value })
    .onConflictDoUpdate({ target: installation.key, set: { value } });
}

/** Records a fact unless there is one already, and gives the one that stands. */
async function settleFact(db: Queryable, key: string, value: string): Promise<string> {
  const rows = await db
    .insert(installation)
    .values({ key, value })
    .onConflictDoUpdate({ target: installation.key, set: { key } })
    .returning();
  return only(rows).value;
}

async function refuseNewerSchema(db: Queryable): Promise<void> {
  const known = readMigrationFiles({ migrationsFolder }).at(-1)?.folderMillis;
  const { rows } = await db.execute(
    sql`select from drizzle.__drizzle_migrations where created_at > ${known}`,
  );
  if (rows.length > 0)
    throw new StartupError(
      'A newer release has migrated this database. Run that release, or restore a backup from before the upgrade.',
    );
}

/** Marks a new database, and refuses one of the other kind or of a newer release. */
export async function claimDatabase(db: Queryable, kind: 'demo' | 'real'): Promise<void> {
  await refuseNewerSchema(db);
  const marked = await settleFact(db, 'kind', kind);
  if (marked !== kind)
    throw new StartupError(`This is a ${marked} database, and this command needs a ${kind} one.`);
}

const keyFact = 'secret key fingerprint';
const fingerprintOf = (secretKey: string): string =>
  scryptSync(secretKey, keyFact, 16).toString('hex');

/** With another key, stored bank details could not be read and new ones would be mixed in. */
export async function claimSecretKey(db: Queryable, secretKey: string): Promise<void> {
  const fingerprint = fingerprintOf(secretKey);
  if ((await settleFact(db, keyFact, fingerprint)) !== fingerprint) {
    throw new StartupError('SECRET_KEY is not the one that this database was set up with.');
  }
}

export function replaceSecretKey(db: Queryable, secretKey: string): Promise<void> {
  return writeFact(db, keyFact, fingerprintOf(secretKey));
}
