import { agreementTransitions, otherSide } from '@/helpers/rules/agreements';
import { slotsHeldBy } from '@/helpers/rules/cover';
import { openSlotsOf } from '@/helpers/rules/openDays';
import { allows } from '@/helpers/rules/transitions';
import { formatSlots } from '@/helpers/wording/days';
import type { Side } from '@/types/vocabulary';
import { releaseApplication } from '../applications/applications';
import { announceStep } from '../applications/steps';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { announce } from '../platform/events';
import { notify } from '../platform/notify';
import type { PostingRow } from '../postings/readPosting';
import { updateAgreement, type AgreementRow, type LockedAgreement } from './agreements';
import { agreementCancelled } from './events';
import { readHires } from './hires';
import { noticeAbout, outOfStep } from './notices';
import { settleCoverOfJob } from './releasePlace';

interface Closer {
  role: Side;
  userId: string;
}

async function close(
  ctx: Context,
  { agreement, posting }: LockedAgreement,
  action: 'cancel' | 'end',
  { role, userId }: Closer,
  reason?: string,
): Promise<AgreementRow> {
  const transition = agreementTransitions[action];
  if (!allows(transition, agreement.status)) throw outOfStep(agreement);
  const closed = await updateAgreement(ctx, agreement.id, {
    status: transition.to,
    closedOn: todayIn(ctx.clock, posting.timeZone),
    closedBy: role,
    closeReason: reason || null,
    remindAt: null,
  });
  const step = action === 'cancel' ? 'agreementCancelled' : 'agreementEnded';
  await announceStep(ctx, closed.applicationId, step, userId);
  return closed;
}

/** For the facility: which of the days that a hire held are open again. */
function describeReturn(ctx: Context, before: AgreementRow, posting: PostingRow): string {
  const today = todayIn(ctx.clock, posting.timeZone);
  const held = new Set(slotsHeldBy(posting, before));
  const returned = openSlotsOf(posting, today).filter((slot) => held.has(slot));
  const staysHeld = before.status === 'signed' && posting.endOn === null;
  return returned.length === 0 || staysHeld
    ? ''
    : ` Your posting is open again for ${formatSlots(posting, returned, today)}.`;
}

function askToReopen({ endOn, type }: AgreementRow, { status }: PostingRow): string {
  return endOn === null && type !== 'permanent' && status !== 'closed'
    ? ' Open the agreement to reopen the place on your posting.'
    : '';
}

/** Gives the posting that now advertises the job. */
export async function returnCancelledPlace(
  ctx: Context,
  locked: LockedAgreement,
): Promise<PostingRow> {
  const { applicationId, postingId, radiologistId } = locked.agreement;
  const posting = await settleCoverOfJob(ctx, locked.posting);
  const standing = await readHires(ctx, postingId, radiologistId);
  if (!standing.some((hire) => hire.applicationId === applicationId))
    await releaseApplication(ctx, applicationId);
  return posting;
}

export async function cancelAgreement(
  ctx: Context,
  locked: LockedAgreement,
  by: Closer,
  reason?: string,
): Promise<AgreementRow> {
  const cancelled = await close(ctx, locked, 'cancel', by, reason);
  const posting = await returnCancelledPlace(ctx, { ...locked, agreement: cancelled });
  await announce(ctx, agreementCancelled, cancelled);
  const body = `${cancelled[`${by.role}Name`]} cancelled the agreement before both sides had signed.${by.role === 'radiologist' ? describeReturn(ctx, locked.agreement, posting) : ''}`;
  await notify(ctx, noticeAbout(cancelled, otherSide(by.role), 'Agreement cancelled', body));
  return cancelled;
}

export async function endAgreement(
  ctx: Context,
  locked: LockedAgreement,
  by: Closer,
  reason?: string,
): Promise<AgreementRow> {
  const ended = await close(ctx, locked, 'end', by, reason);
  const posting = await settleCoverOfJob(ctx, locked.posting);
  const wasOver = ended.endOn !== null && ended.endOn < todayIn(ctx.clock, locked.posting.timeZone);
  if (wasOver) return ended;
  const afterwards =
    ended.type === 'permanent' ? '' : ' Work already done is still confirmed, billed and paid.';
  const body = `${ended[`${by.role}Name`]} ended the agreement today.${afterwards}${by.role === 'radiologist' ? describeReturn(ctx, locked.agreement, posting) || askToReopen(ended, posting) : ''}`;
  await notify(ctx, noticeAbout(ended, otherSide(by.role), 'Agreement ended', body));
  return ended;
}
