import { eq } from 'drizzle-orm';
import { isSameTypedName } from '@/helpers/rules/personNames';
import { lookedUpKinds } from '@/types/packets';
import type { DeletedAccount, ProfileChange } from '../accounts/events';
import { eraseFiles } from '../files/eraseFiles';
import type { Context } from '../platform/context';
import { refused } from '../platform/problems';
import {
  awaitingLookup,
  changeItem,
  changePacket,
  dropFiles,
  lockPacket,
  readItem,
  readItems,
  reopenDocument,
  type Item,
} from './items';
import { npiTaken, ownerOf, releaseNpi } from './npiOwners';
import { reopenNpiCheck } from './registry/checkNpi';
import { settlePacket } from './settlePacket';
import { identityShares, verificationItems } from './tables';

/**
 * Certificates are judged against the profile's name. They outlast a new name only if the old one
 * was proved by ID and the NPI stays, or one person's papers could end up in another's packet.
 */
function documentsToReopen(items: Item[], isNewName: boolean, isNewNpi: boolean): Item[] {
  const wasProved = items.every(
    ({ kind, status }) => (kind !== 'id' && kind !== 'npi') || status === 'verified',
  );
  const keepsCertificates = !isNewName || (wasProved && !isNewNpi);
  return items.filter(({ kind }) =>
    keepsCertificates ? kind === 'id' : kind !== 'selfieMatch' && !lookedUpKinds.includes(kind),
  );
}

export async function reopenChecks(
  ctx: Context,
  { userId, before, after }: ProfileChange,
): Promise<void> {
  const isNewNpi = before.npi !== after.npi;
  const isNewName = !isSameTypedName(before.fullName, after.fullName);
  if (!isNewNpi && !isNewName) return;
  const packet = await lockPacket(ctx, userId);
  if (packet.isExcluded) {
    // A mistyped NPI can be an excluded stranger's. Nobody else may edit their way off the list.
    const mayBeMistyped =
      packet.exclusionHits.some(({ npi }) => npi === before.npi) &&
      (await ownerOf(ctx, before.npi)) !== userId;
    if (!mayBeMistyped)
      throw refused('Your name and NPI cannot change while you are on the exclusion list.');
  }
  if (isNewNpi) {
    if (await ownerOf(ctx, after.npi))
      throw refused(npiTaken, [{ field: 'npi', message: npiTaken }]);
    await releaseNpi(ctx, userId);
  }
  await changePacket(ctx, userId, { exclusionHits: [], ...(isNewNpi && { clearedRows: [] }) });
  await changeItem(ctx, await readItem(ctx, userId, 'exclusion'), awaitingLookup);
  for (const item of documentsToReopen(await readItems(ctx, userId), isNewName, isNewNpi))
    await reopenDocument(ctx, item);
  await reopenNpiCheck(ctx, userId);
  await settlePacket(ctx, userId);
}

/** The packet's own row stays, empty and unverified, since applications join it. */
export async function erasePacket(ctx: Context, { userId, role }: DeletedAccount): Promise<void> {
  if (role !== 'radiologist') return;
  await lockPacket(ctx, userId);
  for (const item of await readItems(ctx, userId))
    await eraseFiles(ctx, await dropFiles(ctx, item));
  await ctx.db.delete(verificationItems).where(eq(verificationItems.userId, userId));
  await ctx.db.delete(identityShares).where(eq(identityShares.userId, userId));
  await releaseNpi(ctx, userId);
  await changePacket(ctx, userId, {
    status: 'incomplete',
    lapsesAt: null,
    registryRecord: null,
    registryDueAt: null,
    exclusionHits: [],
    clearedRows: [],
  });
}
