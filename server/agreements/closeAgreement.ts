import { agreementTransitions, otherSide } from '@/helpers/rules/agreements';
import { allows } from '@/helpers/rules/transitions';
import type { Side } from '@/types/vocabulary';
import { releaseApplication } from '../applications/applications';
import { announceStep } from '../applications/steps';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { announce } from '../platform/events';
import { notify } from '../platform/notify';
import { returnOpening } from '../postings/postingLife';
import { updateAgreement, type AgreementRow, type LockedAgreement } from './agreements';
import { agreementCancelled } from './events';
import { noticeAbout, outOfStep } from './notices';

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

export async function cancelAgreement(
  ctx: Context,
  locked: LockedAgreement,
  by: Closer,
  reason?: string,
): Promise<AgreementRow> {
  const cancelled = await close(ctx, locked, 'cancel', by, reason);
  await returnOpening(ctx, locked.posting);
  await releaseApplication(ctx, cancelled.applicationId);
  await announce(ctx, agreementCancelled, cancelled);
  const body = `${cancelled[`${by.role}Name`]} cancelled the agreement before both sides had signed.`;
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
  const wasOver = ended.endOn !== null && ended.endOn < todayIn(ctx.clock, locked.posting.timeZone);
  if (wasOver) return ended;
  const afterwards =
    ended.type === 'permanent' ? '' : ' Work already done is still confirmed, billed and paid.';
  const body = `${ended[`${by.role}Name`]} ended the agreement today.${afterwards}`;
  await notify(ctx, noticeAbout(ended, otherSide(by.role), 'Agreement ended', body));
  return ended;
}
