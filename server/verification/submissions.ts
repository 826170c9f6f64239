import { eq } from 'drizzle-orm';
import { stateNames } from '@/helpers/format/stateNames';
import { expiryProblem } from '@/helpers/rules/licences';
import { isApproved, takesFile } from '@/helpers/rules/packets';
import type { State } from '@/types/states';
import type { Submission } from '@/types/verification';
import { setLicenceStates } from '../accounts/radiologists';
import { eraseFiles } from '../files/eraseFiles';
import type { Context } from '../platform/context';
import { found, invalid, refused } from '../platform/problems';
import { spend, type RateLimit } from '../platform/rateLimit';
import { reopenClearedRows } from './exclusions/screening';
import {
  changeItem,
  dropFiles,
  holdFile,
  lockPacket,
  readItem,
  readItems,
  reopenDocument,
  voidDecisionsOn,
  type Item,
} from './items';
import { settlePacket } from './settlePacket';
import { verificationItems as items } from './tables';

const submissionLimit: RateLimit = { what: 'documents sent for review', max: 120, minutes: 1440 };

function requireExpiry(ctx: Context, state: State, expiresOn: string | undefined): void {
  const message = expiryProblem(state, expiresOn, ctx.clock.now());
  if (message) throw invalid([{ field: 'expiresOn', message }]);
}

export async function submitDocument(
  ctx: Context,
  userId: string,
  itemId: string,
  { fileRef, expiresOn }: Submission,
): Promise<void> {
  const packet = await lockPacket(ctx, userId);
  const own = await readItems(ctx, userId);
  const item = found(
    own.filter(({ id }) => id === itemId),
    'item',
  );
  if (!takesFile(item)) {
    throw refused(
      isApproved(item) ? 'This item is already verified.' : 'We look this up. It takes no file.',
    );
  }
  if (item.licenceState) requireExpiry(ctx, item.licenceState, expiresOn);
  await spend(ctx, submissionLimit, userId);
  await holdFile(ctx, item, 'submitted', fileRef);
  await changeItem(ctx, item, {
    ...(!isApproved(item) && { status: 'pending', checkedAt: null }),
    submittedFileRef: fileRef,
    submittedExpiresOn: item.licenceState ? expiresOn : null,
    reason: null,
    queuedAt: item.queuedAt ?? ctx.clock.now(),
  });
  if (item.kind === 'id') {
    // These are judged with the ID beside them.
    await reopenDocument(ctx, await readItem(ctx, userId, 'selfieMatch'));
    await voidDecisionsOn(ctx, userId, ['npi', 'exclusion']);
    await reopenClearedRows(ctx, packet);
  }
  await settlePacket(ctx, userId);
}

async function readLicences(ctx: Context, userId: string): Promise<Item[]> {
  return (await readItems(ctx, userId)).filter(({ kind }) => kind === 'licence');
}

async function settleStates(ctx: Context, userId: string): Promise<void> {
  const states = (await readLicences(ctx, userId)).flatMap((item) => item.licenceState ?? []);
  await setLicenceStates(ctx, userId, states.sort());
  await settlePacket(ctx, userId);
}

export async function addLicence(ctx: Context, userId: string, state: State): Promise<void> {
  await lockPacket(ctx, userId);
  const [added] = await ctx.db
    .insert(items)
    .values({ userId, kind: 'licence', licenceState: state, status: 'missing' })
    .onConflictDoNothing()
    .returning();
  if (!added)
    throw invalid([{ field: 'state', message: `${stateNames[state]} is already on your list.` }]);
  await settleStates(ctx, userId);
}

export async function removeLicence(ctx: Context, userId: string, itemId: string): Promise<void> {
  await lockPacket(ctx, userId);
  const licences = await readLicences(ctx, userId);
  const item = found(
    licences.filter(({ id }) => id === itemId),
    'licence',
  );
  if (licences.length === 1) throw refused('You need at least one state. Add another first.');
  await eraseFiles(ctx, await dropFiles(ctx, item));
  await ctx.db.delete(items).where(eq(items.id, item.id));
  await settleStates(ctx, userId);
}
