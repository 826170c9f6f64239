import { and, eq } from 'drizzle-orm';
import { radiologists } from '../accounts/tables';
import type { Radiologist } from '../platform/actor';
import type { Context } from '../platform/context';
import { refused } from '../platform/problems';
import { counting, statement, type Given } from '../platform/statement';
import { readPosting } from './readPosting';
import { savedJobs } from './savedJobTables';

const maxSavedJobs = 500;

interface Saving {
  radiologistId: string;
  postingId: string;
}

const lockRadiologist = statement((db, { radiologistId }: Given<Saving>) =>
  db
    .select({ userId: radiologists.userId })
    .from(radiologists)
    .where(eq(radiologists.userId, radiologistId))
    .for('no key update'),
);

const insertSaving = statement((db, saving: Given<Saving>) =>
  db.insert(savedJobs).values(saving).onConflictDoNothing(),
);

const countSaved = counting(savedJobs, ({ radiologistId }: Given<Saving>) =>
  eq(savedJobs.radiologistId, radiologistId),
);

const deleteSaving = statement((db, { radiologistId, postingId }: Given<Saving>) =>
  db
    .delete(savedJobs)
    .where(and(eq(savedJobs.radiologistId, radiologistId), eq(savedJobs.postingId, postingId))),
);

export async function saveJob(ctx: Context, actor: Radiologist, postingId: string): Promise<void> {
  await readPosting(ctx, actor, postingId);
  const saving = { radiologistId: actor.userId, postingId };
  const [, , saved] = await Promise.all([
    // Makes one radiologist's saves take turns, so that the count is right.
    lockRadiologist(ctx, saving),
    insertSaving(ctx, saving),
    countSaved(ctx, saving),
  ]);
  if (saved > maxSavedJobs) {
    throw refused(`You can save at most ${maxSavedJobs} jobs. Remove one to save this.`);
  }
}

export function unsaveJob(ctx: Context, radiologistId: string, postingId: string): Promise<void> {
  return ctx.database.sendAhead(deleteSaving(ctx, { radiologistId, postingId }));
}

export async function eraseSavedJobs(ctx: Context, { userId }: { userId: string }): Promise<void> {
  await ctx.db.delete(savedJobs).where(eq(savedJobs.radiologistId, userId));
}
