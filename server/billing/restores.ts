import { desc, isNull } from 'drizzle-orm';
import { audit } from '../platform/audit';
import type { Context } from '../platform/context';
import { readDatabaseIdentity } from '../platform/databaseIdentity';
import { readFact, writeFact } from '../platform/installation';
import { lockName } from '../platform/lockName';
import { refreshScreens } from '../platform/notify';
import { refused } from '../platform/problems';
import { refunds } from './ledgerTables';
import { restores } from './payoutTables';

export type Restore = typeof restores.$inferSelect;

export const identityFact = 'database identity';

/** Refunds are sent by hand, so only a warning can keep one from being sent again. */
export async function doubtWaitingRefunds(ctx: Context): Promise<void> {
  await ctx.db.update(refunds).set({ mayHaveBeenSent: true }).where(isNull(refunds.sentOn));
}

/** Also for a restore that leaves no sign in the database, such as that of a disk's snapshot. */
export async function recordRestore(ctx: Context): Promise<void> {
  // The clock is the one thing that a restore does not turn back.
  const seconds = Math.floor(Date.parse(ctx.clock.realNow()) / 1000);
  await ctx.db
    .insert(restores)
    .values({ noticedAt: ctx.clock.now(), invoiceSeries: seconds.toString(36).toUpperCase() });
  await doubtWaitingRefunds(ctx);
  await audit(ctx, { actorId: null, action: 'restore noticed', subjectId: null });
  await refreshScreens(ctx, ['billing']);
}

/** Runs before each invoice and bank file too, since a database can be swapped under a server. */
export async function noticeRestore(ctx: Context): Promise<void> {
  const identity = await readDatabaseIdentity(ctx.db);
  if ((await readFact(ctx.db, identityFact)) === identity) return;
  await ctx.transaction(async () => {
    await lockName(ctx, identityFact);
    const known = (await readFact(ctx.db, identityFact)) ?? identity;
    await writeFact(ctx.db, identityFact, identity);
    if (known !== identity) await recordRestore(ctx);
  });
}

export async function latestRestore(ctx: Context): Promise<Restore | undefined> {
  const [latest] = await ctx.db.select().from(restores).orderBy(desc(restores.position)).limit(1);
  return latest;
}

export async function awaitsRestoreCheck(ctx: Context): Promise<boolean> {
  return (await latestRestore(ctx))?.checkedAt === null;
}

export async function requireRestoreChecked(ctx: Context): Promise<void> {
  await noticeRestore(ctx);
  if (await awaitsRestoreCheck(ctx)) {
    throw refused(
      'This database was restored from a backup, so payouts may have gone out that it does not know of. Mark those in Bank and finish the check first.',
    );
  }
}
