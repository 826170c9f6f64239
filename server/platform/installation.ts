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

/** Marks a new database, and refuses one of the other kind. */
export async function claimDatabase(db: Queryable, kind: 'demo' | 'real'): Promise<void> {
  const { value } = only(
    await db
      .insert(installation)
      .values({ key: 'kind', value: kind })
      .onConflictDoUpdate({ target: installation.key, set: { key: 'kind' } })
      .returning(),
  );
  if (value !== kind) {
    throw new StartupError(`This is a ${value} database, and this command needs a ${kind} one.`);
  }
}
