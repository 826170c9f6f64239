import { and, eq, getTableColumns, isNotNull, isNull, or, type SQL } from 'drizzle-orm';
import { openSlotsOf } from '@/helpers/rules/openDays';
import type { Day } from '@/types/fields';
import type { FileInfo } from '@/types/files';
import { takenDown } from '@/types/postings';
import type { TimeZone } from '@/types/vocabulary';
import { facilities } from '../accounts/tables';
import { fileInfoOf } from '../files/files';
import type { Actor, FacilityMember } from '../platform/actor';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { absent, found, Problem } from '../platform/problems';
import { postings } from './tables';

type SelectedPosting = typeof postings.$inferSelect & {
  facilityName: string;
  timeZone: TimeZone;
  attachment: FileInfo | null;
};

export type PostingRow = SelectedPosting & { openDays: Day[] | null };

export function withOpenDays(ctx: Context, posting: SelectedPosting): PostingRow {
  const today = todayIn(ctx.clock, posting.timeZone);
  return { ...posting, openDays: posting.endOn === null ? null : openSlotsOf(posting, today) };
}

/** Select these from postings joined to facilities. */
export const postingColumns = {
  ...getTableColumns(postings),
  facilityName: facilities.name,
  timeZone: facilities.timeZone,
  attachment: fileInfoOf(postings.attachmentRef),
};

export const withItsFacility = eq(facilities.id, postings.facilityId);

/** What was never published is its facility's alone. What was taken down, operators also see. */
export function isVisibleTo(actor: Actor): SQL | undefined {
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

// oxlint-disable-next-line typescript/explicit-function-return-type -- Drizzle derives the row type.
function selectPosting(ctx: Context, id: string, condition?: SQL) {
  return ctx.db
    .select(postingColumns)
    .from(postings)
    .innerJoin(facilities, withItsFacility)
    .where(and(eq(postings.id, id), condition));
}

export async function readPosting(ctx: Context, actor: Actor, id: string): Promise<PostingRow> {
  const rows = await selectPosting(ctx, id, isVisibleTo(actor));
  // It was published, so saying what became of it reveals nothing.
  if (rows.length === 0 && (await isTakenDown(ctx, id)))
    throw new Problem(404, takenDown.message, [takenDown]);
  return withOpenDays(ctx, found(rows, 'posting'));
}

export async function readOwnPosting(
  ctx: Context,
  member: FacilityMember,
  id: string,
): Promise<PostingRow> {
  const rows = await selectPosting(ctx, id, eq(postings.facilityId, member.facilityId));
  return withOpenDays(ctx, found(rows, 'posting'));
}

/**
 * Every write to a posting, its applications or its offers takes this lock first,
 * so that they happen one after another.
 */
export async function lockPosting(ctx: Context, id: string): Promise<PostingRow> {
  const rows = await selectPosting(ctx, id).for('no key update', { of: postings });
  return withOpenDays(ctx, found(rows, 'posting'));
}

/** For a locked posting: its latest repost, locked too, or else itself. */
export function lockLatestOf(ctx: Context, { id, replacedBy }: PostingRow): Promise<PostingRow> {
  return lockPosting(ctx, replacedBy ?? id);
}

/** Only the first applicant changes the posting, so the others need not wait for each other. */
export async function lockPostingToApply(ctx: Context, id: string): Promise<PostingRow> {
  const hasApplicants = eq(postings.isLocked, true);
  const [withApplicants] = await selectPosting(ctx, id, hasApplicants).for('share', {
    of: postings,
  });
  return withApplicants ? withOpenDays(ctx, withApplicants) : lockPosting(ctx, id);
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
