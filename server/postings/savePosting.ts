import { eq, sql, type SQL } from 'drizzle-orm';
import { postingStatusLabels } from '@/helpers/format/labels';
import { changedLockableFields, postingErrors } from '@/helpers/rules/postings';
import { isEditable } from '@/helpers/rules/postingStates';
import { subspecialtyMask } from '@/helpers/rules/subspecialties';
import { errorIn } from '@/helpers/rules/workErrors';
import { optionalTermDefaults, type NewPosting, type PostingChanges } from '@/types/postings';
import { readFacility } from '../accounts/facilities';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { refused, requireValid } from '../platform/problems';
import type { PostingRow } from './readPosting';
import { postings } from './tables';

const lockReason =
  'Someone has applied at this rate, so the rate and the terms that set its worth are locked. Close the posting and repost it to change them.';

function publication(ctx: Context): { publishedAt: string; publishOrder: SQL } {
  return { publishedAt: ctx.clock.now(), publishOrder: sql`nextval('publish_order')` };
}

export async function createPosting(
  ctx: Context,
  facilityId: string,
  input: NewPosting,
): Promise<PostingRow> {
  const facility = await readFacility(ctx, facilityId);
  const terms = { ...optionalTermDefaults, ...input };
  requireValid(postingErrors(terms, todayIn(ctx.clock, facility.timeZone)));
  const created = await ctx.db
    .insert(postings)
    .values({
      ...terms,
      ...(input.status === 'open' && publication(ctx)),
      facilityId,
      subspecialtyMask: subspecialtyMask(terms.subspecialties),
      createdAt: ctx.clock.now(),
    })
    .returning();
  return { ...only(created), facilityName: facility.name, timeZone: facility.timeZone };
}

/** Takes a posting that the caller has locked. */
export async function editPosting(
  ctx: Context,
  posting: PostingRow,
  changes: PostingChanges,
): Promise<PostingRow> {
  if (!isEditable(posting.status)) {
    throw refused(
      `This posting is ${postingStatusLabels[posting.status].toLowerCase()}, so it can no longer be edited.`,
    );
  }
  if (posting.status === 'open' && changes.status === 'draft') {
    throw refused('A published posting cannot go back to being a draft. Close it instead.');
  }
  const edited = { ...posting, ...changes };
  const changedTerms = changedLockableFields(posting, edited);
  if (posting.isLocked && changedTerms.length > 0) {
    throw refused(
      lockReason,
      changedTerms.map((field) => ({ field, message: lockReason })),
    );
  }
  requireValid([
    ...postingErrors(edited, todayIn(ctx.clock, posting.timeZone)),
    ...errorIn(
      'openings',
      edited.openings <= posting.openingsTaken &&
        'Leave at least one opening free, or close the posting.',
    ),
  ]);
  const saved = await ctx.db
    .update(postings)
    .set({
      ...changes,
      ...(edited.status !== posting.status && publication(ctx)),
      subspecialtyMask: subspecialtyMask(edited.subspecialties),
      termsVersion: posting.termsVersion + (changedTerms.length > 0 ? 1 : 0),
    })
    .where(eq(postings.id, posting.id))
    .returning();
  return { ...posting, ...only(saved) };
}
