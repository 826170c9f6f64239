import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import {
  applicationTransitions,
  returnsToHire,
  type ApplicationAction,
} from '@/helpers/rules/hiringStates';
import { allows } from '@/helpers/rules/transitions';
import type { ApplicationStatus } from '@/types/applications';
import type { ChosenDays } from '@/types/schedule';
import type { Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { changedMeanwhile, found } from '../platform/problems';
import type { PostingRow } from '../postings/readPosting';
import { readLocked } from './hiringLock';
import { applications } from './tables';
import { isSeenBy } from './visibility';

export type ApplicationRow = typeof applications.$inferSelect;

/** Makes the radiologist's one application to a posting, or renews one that they withdrew or were hired through. */
export async function createApplication(
  ctx: Context,
  posting: PostingRow,
  radiologistId: string,
  wish: ChosenDays & { note: string },
): Promise<ApplicationRow> {
  const { from, to } = applicationTransitions.applyAgain;
  const renewed = { ...wish, status: to, createdAt: ctx.clock.now() };
  const [created] = await ctx.db
    .insert(applications)
    .values({ ...renewed, postingId: posting.id, facilityId: posting.facilityId, radiologistId })
    .onConflictDoUpdate({
      target: [applications.radiologistId, applications.postingId],
      set: renewed,
      setWhere: inArray(applications.status, from),
    })
    .returning();
  if (!created) throw changedMeanwhile('You have already applied to this job.');
  return created;
}

/** Locks the posting, then reads the caller's application as it stands under that lock. */
export async function lockApplication(
  ctx: Context,
  party: Party,
  id: string,
): Promise<{ application: ApplicationRow; posting: PostingRow }> {
  const isIt = and(eq(applications.id, id), isSeenBy(applications, party));
  const { row, posting } = await readLocked(ctx, async () =>
    found(await ctx.db.select().from(applications).where(isIt), 'application'),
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

function moveAllowed(
  ctx: Context,
  which: SQL,
  action: ApplicationAction,
): Promise<ApplicationRow[]> {
  const { from, to } = applicationTransitions[action];
  return ctx.db
    .update(applications)
    .set({
      status: returnsToHire.includes(action)
        ? sql`case when ${applications.isHired} then 'accepted' else ${to} end`
        : to,
      isHired: action === 'accept' || undefined,
    })
    .where(and(which, inArray(applications.status, from)))
    .returning();
}

export async function moveApplications(
  ctx: Context,
  ids: string[],
  action: ApplicationAction,
): Promise<void> {
  const moved = await moveAllowed(ctx, inArray(applications.id, ids), action);
  if (moved.length < ids.length)
    throw changedMeanwhile('This application has moved on. Open it again to see where it stands.');
}

/** For when its last standing agreement is cancelled, with the posting locked: the facility may offer again. */
export async function releaseApplication(ctx: Context, id: string): Promise<void> {
  await ctx.db.update(applications).set({ isHired: false }).where(eq(applications.id, id));
  await moveAllowed(ctx, eq(applications.id, id), 'loseAgreement');
}

/** For a posting that has no more days to give: those who asked for further ones are simply hired again. */
export async function returnToHires(ctx: Context, postingId: string): Promise<void> {
  const askedForMore = sql`${eq(applications.postingId, postingId)} and ${applications.isHired} and ${applications.status} = 'applied'`;
  await moveAllowed(ctx, askedForMore, 'withdraw');
}

export function withdrawApplicationsOf(ctx: Context, userId: string): Promise<ApplicationRow[]> {
  return moveAllowed(ctx, eq(applications.radiologistId, userId), 'withdraw');
}

export async function eraseNotesOf(ctx: Context, userId: string): Promise<void> {
  await ctx.db.update(applications).set({ note: '' }).where(eq(applications.radiologistId, userId));
}
