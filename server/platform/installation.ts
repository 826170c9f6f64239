import { scryptSync } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { only, type Queryable } from './database';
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

/** Marks a new database, and refuses one of the other kind. */
export async function claimDatabase(db: Queryable, kind: 'demo' | 'real'): Promise<void> {
  const marked = await settleFact(db, 'kind', kind);
  if (marked !== kind)
    throw new StartupError(`This is a ${marked} database, and this command needs a ${kind} one.`);
}

/** With another key, stored bank details could not be read and new ones would be mixed in. */
export async function claimSecretKey(db: Queryable, secretKey: string): Promise<void> {
  const fingerprint = scryptSync(secretKey, 'secret key fingerprint', 16).toString('hex');
  if ((await settleFact(db, 'secret key fingerprint', fingerprint)) !== fingerprint) {
    throw new StartupError('SECRET_KEY is not the one that this database was set up with.');
  }
}
