import { agreementTransitions, otherSide, sides } from '@/helpers/rules/agreements';
import { allows } from '@/helpers/rules/transitions';
import type { Signature } from '@/types/agreements';
import { hiringStepTaken } from '../applications/events';
import type { Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { announce } from '../platform/events';
import { notify, screensOutdated } from '../platform/notify';
import { changedMeanwhile } from '../platform/problems';
import {
  audienceOf,
  lockAgreement,
  readAgreement,
  updateAgreement,
  type AgreementRow,
} from './agreements';
import { noticeAbout, outOfStep } from './notices';

export async function signAgreement(
  ctx: Context,
  party: Party,
  id: string,
  { typedName }: Signature,
): Promise<AgreementRow> {
  const { agreement } = await lockAgreement(ctx, await readAgreement(ctx, party, id));
  const side = party.role;
  const { sign } = agreementTransitions;
  if (!allows(sign, agreement.status)) throw outOfStep(agreement);
  if (agreement[`${side}SignedAt`] !== null) {
    throw changedMeanwhile(`${agreement[`${side}Signature`]} has already signed for your side.`);
  }

  const now = ctx.clock.now();
  const isLast = agreement[`${otherSide(side)}SignedAt`] !== null;
  const signed = await updateAgreement(ctx, id, {
    ...(side === 'facility'
      ? { facilitySignature: typedName, facilitySignedAt: now, facilitySignerId: party.userId }
      : { radiologistSignature: typedName, radiologistSignedAt: now }),
    ...(isLast && { status: sign.to, remindAt: null }),
  });
  await announce(ctx, hiringStepTaken, {
    applicationId: signed.applicationId,
    step: `${side}Signed`,
    actorId: party.userId,
  });
  if (isLast) {
    const body = `${signed.facilityName} and ${signed.radiologistName} have both signed.`;
    await notify(ctx, ...sides.map((to) => noticeAbout(signed, to, 'Agreement signed', body)));
  } else {
    const body = `${signed[`${side}Name`]} has signed. Read the agreement and add your signature.`;
    await notify(ctx, noticeAbout(signed, otherSide(side), 'Your turn to sign', body));
    await announce(ctx, screensOutdated, [audienceOf(signed, side)]);
  }
  return signed;
}
