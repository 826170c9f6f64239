import { and, eq, inArray, sql } from 'drizzle-orm';
import { applicationTransitions, type ApplicationAction } from '@/helpers/rules/hiringStates';
import { allows } from '@/helpers/rules/transitions';
import type { ApplicationStatus } from '@/types/applications';
import type { Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { changedMeanwhile, found } from '../platform/problems';
import { asRow, isAmong, statement, type Given } from '../platform/statement';
import type { PostingRow } from '../postings/readPosting';
import { readLocked } from './hiringLock';
import { applications } from './tables';
import { isSeenBy } from './visibility';

export type ApplicationRow = typeof applications.$inferSelect;

const upsertApplication = statement((db, row: Given<typeof applications.$inferInsert>) => {
  const { note, status, createdAt } = asRow<typeof applications.$inferInsert>(row);
  return db
    .insert(applications)
    .values(row)
    .onConflictDoUpdate({
      target: [applications.radiologistId, applications.postingId],
      set: { note, status, createdAt },
      setWhere: inArray(applications.status, applicationTransitions.applyAgain.from),
    })
    .returning();
});

/** Makes the radiologist's one application to a posting, or renews the one that they withdrew. */
export async function createApplication(
  ctx: Context,
  posting: PostingRow,
  radiologistId: string,
  note: string,
): Promise<ApplicationRow> {
  const [created] = await upsertApplication(ctx, {
    postingId: posting.id,
    facilityId: posting.facilityId,
    radiologistId,
    note,
    status: applicationTransitions.applyAgain.to,
    createdAt: ctx.clock.now(),
  });
  if (!created) throw changedMeanwhile('You have already applied to this job.');
  return created;
}

const selectOwn = statement((db, given: Given<Party & { id: string }>) =>
  db
    .select()
    .from(applications)
    .where(and(eq(applications.id, given.id), isSeenBy(applications, given))),
);

/** Locks the posting, then reads the caller's application as it stands under that lock. */
export async function lockApplication(
  ctx: Context,
  party: Party,
  id: string,
): Promise<{ application: ApplicationRow; posting: PostingRow }> {
  const { row, posting } = await readLocked(ctx, async () =>
    found(await selectOwn(ctx, { ...party, id }), 'application'),
  );
  return { application: row, posting };
}

const obstacles: Record<ApplicationStatus, string> = {
  applied: 'This application has no offer waiting.',
  offered: 'This applicant already has an offer waiting. Revise or withdraw that one.',
  accepted: 'An offer was already accepted. To undo that, cancel or end the agreement.',
  declined: 'This application has no offer waiting.',
  withdrawn: 'This application has been withdrawn.',
  rejected: 'This application has been declined.',
};

export function requireAllowed({ status }: ApplicationRow, action: ApplicationAction): void {
  if (!allows(applicationTransitions[action], status)) throw changedMeanwhile(obstacles[status]);
}

const updateStatus = statement(
  (db, { ids, from, to }: Given<{ ids: string[]; from: readonly string[]; to: string }>) =>
    db
      .update(applications)
      .set({ status: sql`${to}` })
      .where(and(isAmong(applications.id, ids), isAmong(applications.status, from)))
      .returning({ id: applications.id }),
);

export async function moveApplications(
  ctx: Context,
  ids: string[],
  action: ApplicationAction,
): Promise<void> {
  const { from, to } = applicationTransitions[action];
  const moved = await updateStatus(ctx, { ids, from, to });
  if (moved.length < ids.length)
    throw changedMeanwhile('This application has moved on. Open it again to see where it stands.');
}

/** For when its agreement is cancelled, with the posting locked: the facility may offer again. */
export function releaseApplication(ctx: Context, id: string): Promise<void> {
  return moveApplications(ctx, [id], 'loseAgreement');
}
