import { eq } from 'drizzle-orm';
import type { DeletedAccount } from '../accounts/events';
import { eraseFiles } from '../files/eraseFiles';
import type { Context } from '../platform/context';
import { changePacket, dropFiles, lockPacket, readItems } from './items';
import { releaseNpi } from './npiOwners';
import { identityShares, verificationItems } from './tables';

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
