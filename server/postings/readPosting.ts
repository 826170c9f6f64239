import { and, eq, getTableColumns, isNotNull, isNull, or, type SQL } from 'drizzle-orm';
import type { FileInfo } from '@/types/files';
import { takenDown } from '@/types/postings';
import type { TimeZone } from '@/types/vocabulary';
import { facilities } from '../accounts/tables';
import { fileInfoOf } from '../files/files';
import type { Actor, FacilityMember } from '../platform/actor';
import type { Context } from '../platform/context';
import { absent, found, Problem } from '../platform/problems';
import { statement, type Given, type OrGiven } from '../platform/statement';
import { postings } from './tables';

export type PostingRow = typeof postings.$inferSelect & {
  facilityName: string;
  timeZone: TimeZone;
  attachment: FileInfo | null;
};

/** Select these from postings joined to facilities. */
export const postingColumns = {
  ...getTableColumns(postings),
  facilityName: facilities.name,
  timeZone: facilities.timeZone,
  attachment: fileInfoOf(postings.attachmentRef),
};

export const withItsFacility = eq(facilities.id, postings.facilityId);

/** What was never published is its facility's alone. What was taken down, operators also see. */
export function isVisibleTo(actor: OrGiven<Actor>): SQL | undefined {
  return or(
    and(
      isNotNull(postings.publishedAt),
      actor.role === 'operator' ? undefined : isNull(postings.takenDownReason),
    ),
    actor.facilityId ? eq(postings.facilityId, actor.facilityId) : undefined,
  );
}

export async function isTakenDown(ctx: Context, id: string): Promise<boolean> {
  const isIt = and(eq(postings.id, id), isNotNull(postings.takenDownReason));
  return (await ctx.db.$count(postings, isIt)) > 0;
}

const selectVisible = statement((db, given: Given<Actor & { id: string }>) =>
  db
    .select(postingColumns)
    .from(postings)
    .innerJoin(facilities, withItsFacility)
    .where(and(eq(postings.id, given.id), isVisibleTo(given))),
);

export async function readPosting(ctx: Context, actor: Actor, id: string): Promise<PostingRow> {
  const rows = await selectVisible(ctx, { ...actor, id });
  // It was published, so saying what became of it reveals nothing.
  if (rows.length === 0 && (await isTakenDown(ctx, id)))
    throw new Problem(404, takenDown.message, [takenDown]);
  return found(rows, 'posting');
}

const selectLocked = statement((db, { id, isShared }: Given<{ id: string; isShared: boolean }>) =>
  db
    .select(postingColumns)
    .from(postings)
    .innerJoin(facilities, withItsFacility)
    .where(and(eq(postings.id, id), isShared ? eq(postings.isLocked, true) : undefined))
    .for(isShared ? 'share' : 'no key update', { of: postings }),
);

/**
 * Every write to a posting, its applications or its offers takes this lock first,
 * so that they happen one after another.
 */
export async function lockPosting(ctx: Context, id: string): Promise<PostingRow> {
  return found(await selectLocked(ctx, { id, isShared: false }), 'posting');
}

/** Only the first applicant changes the posting, so the others need not wait for each other. */
export async function lockPostingToApply(ctx: Context, id: string): Promise<PostingRow> {
  const [withApplicants] = await selectLocked(ctx, { id, isShared: true });
  return withApplicants ?? lockPosting(ctx, id);
}

export async function lockOwnPosting(
  ctx: Context,
  member: FacilityMember,
  id: string,
): Promise<PostingRow> {
  const posting = await lockPosting(ctx, id);
  if (posting.facilityId !== member.facilityId) throw absent('posting');
  return posting;
}
