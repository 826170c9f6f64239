import { and, eq } from 'drizzle-orm';
import { agreementTransitions, otherSide } from '@/helpers/rules/agreements';
import { allows } from '@/helpers/rules/transitions';
import { errorIn } from '@/helpers/rules/workErrors';
import type { Signature } from '@/types/agreements';
import { sides } from '@/types/vocabulary';
import { announceStep } from '../applications/steps';
import { unprintableIn } from '../files/pdf/fonts';
import type { Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { notify } from '../platform/notify';
import { changedMeanwhile, refused, requireValid } from '../platform/problems';
import { packets } from '../verification/tables';
import { agreementPdfJob } from './agreementPdf';
import { lockOwnAgreement, updateAgreement, type AgreementRow } from './agreements';
import { noticeAbout, outOfStep } from './notices';

async function requirePrintable(typedName: string): Promise<void> {
  const missing = await unprintableIn(typedName);
  requireValid(
    errorIn(
      'typedName',
      missing.length > 0 &&
        `The signed PDF cannot show ${missing.join(' ')}. Type your name in Latin, Greek, Cyrillic or Devanagari letters.`,
    ),
  );
}

async function requireNotExcluded(ctx: Context, { radiologistId }: AgreementRow): Promise<void> {
  const isExcluded = and(eq(packets.userId, radiologistId), eq(packets.isExcluded, true));
  if ((await ctx.db.$count(packets, isExcluded)) > 0) {
    throw refused(
      'This cannot be signed while the radiologist matches the federal exclusion list.',
    );
  }
}

export async function signAgreement(
  ctx: Context,
  party: Party,
  id: string,
  { typedName }: Signature,
): Promise<AgreementRow> {
  await requirePrintable(typedName);
  const { agreement } = await lockOwnAgreement(ctx, party, id);
  const side = party.role;
  const { sign } = agreementTransitions;
  if (!allows(sign, agreement.status)) throw outOfStep(agreement);
  if (agreement[`${side}SignedAt`] !== null) {
    throw changedMeanwhile(`${agreement[`${side}Signature`]} has already signed for your side.`);
  }
  await requireNotExcluded(ctx, agreement);

  const now = ctx.clock.now();
  const isLast = agreement[`${otherSide(side)}SignedAt`] !== null;
  const signed = await updateAgreement(ctx, id, {
    ...(side === 'facility'
      ? { facilitySignature: typedName, facilitySignedAt: now, facilitySignerId: party.userId }
      : { radiologistSignature: typedName, radiologistSignedAt: now }),
    ...(isLast && { status: sign.to, remindAt: null }),
  });
  await announceStep(ctx, signed.applicationId, `${side}Signed`, party.userId);
  if (isLast) {
    await ctx.jobs.enqueue(agreementPdfJob, { agreementId: id });
    const body = `${signed.facilityName} and ${signed.radiologistName} have both signed.`;
    await notify(ctx, ...sides.map((to) => noticeAbout(signed, to, 'Agreement signed', body)));
  } else {
    const body = `${signed[`${side}Name`]} has signed. Read the agreement and add your signature.`;
    await notify(ctx, noticeAbout(signed, otherSide(side), 'Your turn to sign', body));
  }
  return signed;
}
