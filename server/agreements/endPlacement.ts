import { formatDay } from '@/helpers/format/dates';
import { agreementTransitions } from '@/helpers/rules/agreements';
import { allows } from '@/helpers/rules/transitions';
import type { AgreementStatus } from '@/types/agreements';
import type { Day } from '@/types/fields';
import { announceStep } from '../applications/steps';
import type { Context } from '../platform/context';
import { notify } from '../platform/notify';
import { refused } from '../platform/problems';
import { reopenWith, requireNotTakenDown } from '../postings/postingLife';
import { lockLatestOf, lockPosting, type PostingRow } from '../postings/readPosting';
import { lockJob } from '../postings/sameJob';
import { updateAgreement, type LockedAgreement } from './agreements';
import { returnCancelledPlace } from './closeAgreement';
import { noticeAbout } from './notices';
import { releasePlace } from './releasePlace';
import { settleCover } from './settleCover';

/**
 * For a granted claim. One that was never signed by both is cancelled, but not announced as such:
 * the claim has settled its fee.
 */
export async function endPlacement(
  ctx: Context,
  { agreement, posting }: LockedAgreement,
  lastDayOn: Day,
): Promise<void> {
  const { cancel, end } = agreementTransitions;
  const move = [cancel, end].find((one) => allows<AgreementStatus>(one, agreement.status));
  if (!move) return;
  const closed = await updateAgreement(ctx, agreement.id, {
    status: move.to,
    closedOn: lastDayOn,
    closedBy: 'facility',
    remindAt: null,
  });
  await announceStep(
    ctx,
    closed.applicationId,
    move === end ? 'agreementEnded' : 'agreementCancelled',
    null,
  );
  if (move === cancel) await returnCancelledPlace(ctx, { agreement: closed, posting });
  const body = `${closed.facilityName} told us that your last day was ${formatDay(lastDayOn)}. You owe nothing.`;
  await notify(ctx, noticeAbout(closed, 'radiologist', `Agreement ${move.to}`, body));
}

/** Gives an open posting of the leaver's job. If it has none, its latest opens for one more hire. */
export async function openForReplacement(
  ctx: Context,
  leaver: LockedAgreement,
): Promise<PostingRow> {
  const usable = (await lockJob(ctx, leaver.posting.id)).filter(
    ({ type, publishedAt, replacedBy }) => type === 'permanent' && publishedAt && !replacedBy,
  );
  const chosen = usable.findLast(({ status }) => status === 'open') ?? usable.at(-1);
  if (!chosen)
    throw refused('This job was reposted as other than permanent, so it can only be credited.');
  requireNotTakenDown(chosen);
  // Releasing the place would reopen a filled posting beside the chosen one.
  const own = await lockLatestOf(ctx, leaver.posting);
  if (own.id === chosen.id || own.status !== 'filled') await releasePlace(ctx, leaver);
  const posting = await lockPosting(ctx, chosen.id);
  if (posting.status === 'open') return posting;
  return settleCover(ctx, await reopenWith(ctx, posting, posting.openingsTaken + 1));
}
