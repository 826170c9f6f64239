import { eq, sql, type SQL } from 'drizzle-orm';
import { postingStatusLabels } from '@/helpers/format/labels';
import { slotsOf, type Holding, type Slot } from '@/helpers/rules/cover';
import { priceListErrors } from '@/helpers/rules/payErrors';
import {
  changedLockableFields,
  lockReason,
  postingErrors,
  publishingErrors,
  termsOn,
  withFollowingAmounts,
} from '@/helpers/rules/postings';
import { isEditable, postingTransitions } from '@/helpers/rules/postingStates';
import { hiredDayErrors } from '@/helpers/rules/slotProblems';
import { subspecialtyMask } from '@/helpers/rules/subspecialties';
import type { Instant } from '@/types/fields';
import {
  optionalTermDefaults,
  postingTerms,
  type NewDates,
  type NewPosting,
  type PostingChanges,
} from '@/types/postings';
import { readFacility, requireGoodStanding } from '../accounts/facilities';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { changedMeanwhile, refused, requireValid } from '../platform/problems';
import { holdAttachment } from './attachments';
import { retireDraft } from './drafts';
import { announceJob } from './events';
import { requireNotTakenDown } from './postingLife';
import { lockPosting, type PostingRow } from './readPosting';
import { originFor } from './sameJob';
import { storedCover } from './storedCover';
import { postings } from './tables';

function publishing(ctx: Context): { publishedAt: Instant; publishOrder: SQL } {
  return { publishedAt: ctx.clock.now(), publishOrder: sql`nextval('publish_order')` };
}

function holderOf({ id }: { id: string }): { kind: 'posting'; id: string } {
  return { kind: 'posting', id };
}

/** What a repost or an import gives a posting besides its terms. */
interface Lineage {
  unneeded?: Slot[];
  importKey?: string | null;
}

/** A posting takes the id of its draft, so that no draft is published twice. */
export async function createPosting(
  ctx: Context,
  facilityId: string,
  { draft, duplicateOf, unneeded = [], ...input }: NewPosting & Lineage,
): Promise<PostingRow> {
  if (input.status === 'open') await requireGoodStanding(ctx, facilityId);
  const { timeZone } = await readFacility(ctx, facilityId);
  const given = { ...optionalTermDefaults, ...input };
  const terms = { ...given, ...withFollowingAmounts(given, input), unneeded };
  const errorsOf = input.status === 'open' ? publishingErrors : postingErrors;
  requireValid(errorsOf(terms, todayIn(ctx.clock, timeZone)));
  const originId = duplicateOf && (await originFor(ctx, facilityId, duplicateOf));
  if (draft) await retireDraft(ctx, facilityId, draft);
  const [created] = await ctx.db
    .insert(postings)
    .values({
      ...terms,
      ...storedCover(terms, []),
      id: draft?.id,
      originId,
      facilityId,
      subspecialtyMask: subspecialtyMask(terms.subspecialties),
      ...(input.status === 'open' && publishing(ctx)),
      createdAt: ctx.clock.now(),
    })
    .onConflictDoNothing()
    .returning({ id: postings.id });
  if (!created) throw changedMeanwhile('This draft has already been published.');
  if (terms.attachmentRef)
    await holdAttachment(ctx, facilityId, holderOf(created), terms.attachmentRef);
  if (input.status === 'open')
    await announceJob(ctx, { id: created.id, facilityId }, { isNew: true });
  return lockPosting(ctx, created.id);
}

/** Publishes a posting's terms again, with changes. */
export function copyPosting(
  ctx: Context,
  posting: PostingRow,
  changes: Partial<NewPosting> & Lineage,
): Promise<PostingRow> {
  requireNotTakenDown(posting);
  const terms = postingTerms.parse(posting);
  const attachmentRef = posting.attachment?.fileRef ?? null;
  return createPosting(ctx, posting.facilityId, {
    ...terms,
    attachmentRef,
    ...withFollowingAmounts(posting, changes),
    status: 'open',
    duplicateOf: posting.id,
  });
}

export function duplicatePosting(
  ctx: Context,
  posting: PostingRow,
  input: NewDates,
): Promise<PostingRow> {
  const dates = { endOn: null, weekdays: null, days: null, ...input };
  return copyPosting(ctx, posting, { ...termsOn(dates, posting), ...dates });
}

export function requireRevision(posting: PostingRow, revision = posting.revision): void {
  if (revision !== posting.revision) {
    throw changedMeanwhile(
      'Someone else changed this posting meanwhile. Check it, then save again.',
    );
  }
}

/** Takes a posting that the caller has locked, and whose cover the caller then settles. */
export async function editPosting(
  ctx: Context,
  posting: PostingRow,
  { revision, ...given }: PostingChanges,
  hires: readonly Holding[],
): Promise<PostingRow> {
  const changes = withFollowingAmounts(posting, given);
  if (!isEditable(posting.status)) {
    throw refused(
      `This posting is ${postingStatusLabels[posting.status].toLowerCase()}, so it can no longer be edited.`,
    );
  }
  if (posting.status !== 'draft' && changes.status === 'draft') {
    throw refused('A published posting cannot go back to being a draft. Close it instead.');
  }
  requireRevision(posting, revision);
  const isPublishing = posting.status === 'draft' && changes.status === 'open';
  const edited = {
    ...posting,
    ...changes,
    status: isPublishing ? postingTransitions.publish.to : posting.status,
  };
  if (edited.status !== 'draft') await requireGoodStanding(ctx, posting.facilityId);
  const changedTerms = changedLockableFields(posting, edited);
  if (posting.isLocked && changedTerms.length > 0) {
    throw refused(
      lockReason,
      changedTerms.map((field) => ({ field, message: lockReason })),
    );
  }
  const today = todayIn(ctx.clock, posting.timeZone);
  requireValid((isPublishing ? publishingErrors : postingErrors)(edited, today));
  if (edited.status !== 'draft') requireValid(priceListErrors(edited));
  requireValid(hiredDayErrors(posting, edited, hires, today));
  const slots = slotsOf(edited);
  await ctx.db
    .update(postings)
    .set({
      ...changes,
      status: edited.status,
      // A day that is removed and posted again is needed after all.
      unneeded: posting.unneeded.filter((slot) => slots.includes(slot)),
      ...(isPublishing && publishing(ctx)),
      subspecialtyMask: subspecialtyMask(edited.subspecialties),
      termsVersion: posting.termsVersion + (changedTerms.length > 0 ? 1 : 0),
      revision: posting.revision + 1,
    })
    .where(eq(postings.id, posting.id));
  if (edited.attachmentRef !== posting.attachmentRef)
    await holdAttachment(ctx, posting.facilityId, holderOf(posting), edited.attachmentRef);
  if (edited.status !== 'draft') await announceJob(ctx, posting, { isNew: isPublishing });
  return lockPosting(ctx, posting.id);
}

/** Takes a posting that the caller has locked. */
export async function deletePosting(ctx: Context, posting: PostingRow): Promise<void> {
  if (posting.publishedAt)
    throw refused('A published posting cannot be deleted. Close it instead.');
  await holdAttachment(ctx, posting.facilityId, holderOf(posting), null);
  await ctx.db.delete(postings).where(eq(postings.id, posting.id));
}
