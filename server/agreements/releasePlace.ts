import { requireGoodStanding } from '../accounts/facilities';
import type { Context } from '../platform/context';
import { changedMeanwhile, refused } from '../platform/problems';
import { lockLatestOf, type PostingRow } from '../postings/readPosting';
import { updateAgreement, type AgreementRow, type LockedAgreement } from './agreements';
import { settleCover } from './settleCover';

/** Follows a change to a hire on this locked posting. Gives the posting that now advertises the job. */
export async function settleCoverOfJob(ctx: Context, posting: PostingRow): Promise<PostingRow> {
  const own = await settleCover(ctx, posting);
  return posting.replacedBy ? settleCover(ctx, await lockLatestOf(ctx, posting)) : own;
}

/** The hire stops holding a place, whatever becomes of the agreement. */
export async function releasePlace(
  ctx: Context,
  { agreement, posting }: LockedAgreement,
): Promise<LockedAgreement> {
  const released = await updateAgreement(ctx, agreement.id, { isReleased: true });
  return { agreement: released, posting: await settleCoverOfJob(ctx, posting) };
}

/** The facility's answer when an ongoing hire has ended. */
export async function reopenPlace(ctx: Context, locked: LockedAgreement): Promise<AgreementRow> {
  const { status, type, endOn, isReleased, facilityId } = locked.agreement;
  if (status !== 'ended' || endOn !== null || type === 'permanent')
    throw refused('Only an ongoing hire that has ended leaves a place to reopen.');
  if (isReleased) throw changedMeanwhile('This place is open again already.');
  await requireGoodStanding(ctx, facilityId);
  const { agreement, posting } = await releasePlace(ctx, locked);
  if (posting.status === 'closed')
    throw changedMeanwhile('This posting has closed. Duplicate it to hire again.');
  return agreement;
}
