import { and, asc, eq, type SQL } from 'drizzle-orm';
import { wasSigned } from '@/helpers/rules/agreements';
import { deletedName } from '@/types/accounts';
import type { DeletedAccount } from '../accounts/events';
import type { Context } from '../platform/context';
import { notify } from '../platform/notify';
import { markClosed } from '../postings/postingLife';
import { lockLatestOf } from '../postings/readPosting';
import { lockAgreement, updateAgreement, wordingOf, type LockedAgreement } from './agreements';
import { cancelAgreement, endAgreement } from './closeAgreement';
import { noticeAbout } from './notices';
import { agreements } from './tables';

async function eachLocked(
  ctx: Context,
  where: SQL | undefined,
  work: (locked: LockedAgreement) => Promise<void>,
): Promise<void> {
  const keys = await ctx.db
    .select({ id: agreements.id, postingId: agreements.postingId })
    .from(agreements)
    .where(where)
    .orderBy(asc(agreements.postingId));
  for (const key of keys) await work(await lockAgreement(ctx, key));
}

async function forgetRadiologist(
  ctx: Context,
  locked: LockedAgreement,
  userId: string,
): Promise<void> {
  const by = { role: 'radiologist', userId } as const;
  const { agreement, posting } = locked;
  if (agreement.status === 'signed') await endAgreement(ctx, locked, by);
  if (wasSigned(agreement)) return;

  // Free text may name them too.
  const erased = { radiologistName: deletedName, companyName: '', terms: '', closeReason: null };
  const anonymous = await updateAgreement(ctx, agreement.id, {
    ...erased,
    ...wordingOf({ ...agreement, ...erased }),
    radiologistSignature: agreement.radiologistSignature && deletedName,
  });
  if (anonymous.status === 'awaitingSignatures') {
    await cancelAgreement(ctx, { agreement: anonymous, posting }, by);
  }
}

async function closeForFacility(
  ctx: Context,
  locked: LockedAgreement,
  userId: string,
): Promise<void> {
  const by = { role: 'facility', userId } as const;
  if (locked.agreement.status === 'signed') await endAgreement(ctx, locked, by);
  if (locked.agreement.status === 'awaitingSignatures') await cancelAgreement(ctx, locked, by);
  // The returned days reopen a filled posting, which no one is left to answer.
  const posting = await lockLatestOf(ctx, locked.posting);
  if (posting.status === 'open') await markClosed(ctx, posting);
}

/** A signature cannot stand without its name, so a colleague signs anew. */
async function forgetSigner(ctx: Context, { agreement }: LockedAgreement): Promise<void> {
  if (wasSigned(agreement)) return;
  await updateAgreement(ctx, agreement.id, {
    facilitySignerId: null,
    facilitySignature: null,
    facilitySignedAt: null,
  });
  if (agreement.status === 'awaitingSignatures') {
    const body = 'The colleague who signed has deleted their account. Please sign in their place.';
    await notify(ctx, noticeAbout(agreement, 'facility', 'Your turn to sign', body));
  }
}

/** Signed agreements are records, and keep their names. The others keep nothing of the person. */
export async function forgetAccount(ctx: Context, deleted: DeletedAccount): Promise<void> {
  const { userId, facilityId, wasLastMember } = deleted;
  if (facilityId === null) {
    return eachLocked(ctx, eq(agreements.radiologistId, userId), (locked) =>
      forgetRadiologist(ctx, locked, userId),
    );
  }
  const isTheFacilitys = eq(agreements.facilityId, facilityId);
  if (wasLastMember) {
    await eachLocked(ctx, isTheFacilitys, (locked) => closeForFacility(ctx, locked, userId));
  }
  await eachLocked(ctx, and(isTheFacilitys, eq(agreements.facilitySignerId, userId)), (locked) =>
    forgetSigner(ctx, locked),
  );
}
