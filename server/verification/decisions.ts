import { isCurrent } from '@/helpers/rules/licences';
import { isApproved, needsIdFor, type Verdict } from '@/helpers/rules/packets';
import { formatItemName } from '@/helpers/wording/packets';
import { readRadiologist } from '../accounts/radiologists';
import { detachFiles } from '../files/files';
import type { Context } from '../platform/context';
import { changedMeanwhile, refused } from '../platform/problems';
import { clearHits, exclude } from './exclusions/outcomes';
import {
  changeItem,
  holderOf,
  holdFile,
  readItem,
  rejected,
  verified,
  type Item,
  type Packet,
} from './items';
import { tellAboutPacket } from './notices';
import { npiTaken, ownerOf } from './npiOwners';
import { lockItem } from './queue';
import { settlePacket } from './settlePacket';

/** Locks the item's packet, and refuses unless the item is still as the operator saw it. */
async function takeUp(
  ctx: Context,
  itemId: string,
  revision: number,
  verdict: Verdict,
): Promise<{ item: Item; packet: Packet }> {
  const { item, packet } = await lockItem(ctx, itemId);
  if (!item.queuedAt) throw changedMeanwhile('This item is no longer waiting for a decision.');
  if (item.revision !== revision)
    throw changedMeanwhile('This item changed while you were looking at it. Review it again.');
  if (needsIdFor(item.kind, verdict)) {
    const { status } = await readItem(ctx, item.userId, 'id');
    if (status === 'missing' || status === 'rejected')
      throw refused('This is judged against the ID, and no usable ID has been sent yet.');
  }
  return { item, packet };
}

async function approveDocument(ctx: Context, item: Item, fileRef: string): Promise<void> {
  const { licenceState: state, submittedExpiresOn: expiresOn } = item;
  if (state && expiresOn && !isCurrent({ state, expiresOn }, ctx.clock.now()))
    throw refused('This licence expired while it waited. Reject it and ask for the renewal.');
  await holdFile(ctx, item, 'approved', fileRef);
  await detachFiles(ctx, holderOf(item, 'submitted'));
  await changeItem(ctx, item, {
    ...verified(ctx),
    fileRef,
    expiresOn,
    outlastedName: false,
    submittedFileRef: null,
    submittedExpiresOn: null,
  });
}

async function approveNpi(ctx: Context, item: Item): Promise<void> {
  const owner = await ownerOf(ctx, (await readRadiologist(ctx, item.userId)).npi);
  if (owner && owner !== item.userId) throw refused(npiTaken);
  await changeItem(ctx, item, verified(ctx));
}

/** This and `rejectItem` give the item as it stood in the queue. */
export async function approveItem(ctx: Context, itemId: string, revision: number): Promise<Item> {
  const { item, packet } = await takeUp(ctx, itemId, revision, 'approve');
  if (item.kind === 'exclusion') await clearHits(ctx, packet, item);
  else if (item.kind === 'npi') await approveNpi(ctx, item);
  else if (item.submittedFileRef) await approveDocument(ctx, item, item.submittedFileRef);
  else throw refused('This item has no document to approve.');
  // A packet that is not verified yet gets one notice, when its last item passes.
  if (packet.status === 'verified') {
    await tellAboutPacket(
      ctx,
      item.userId,
      `${formatItemName(item)} approved`,
      'It is now part of your packet.',
    );
  }
  await settlePacket(ctx, item.userId);
  return item;
}

export async function rejectItem(
  ctx: Context,
  itemId: string,
  revision: number,
  reason: string,
): Promise<Item> {
  const { item, packet } = await takeUp(ctx, itemId, revision, 'reject');
  if (item.kind === 'exclusion') {
    await exclude(ctx, packet, item, packet.exclusionHits, reason);
  } else {
    await changeItem(
      ctx,
      item,
      isApproved(item) ? { reason, queuedAt: null } : rejected(ctx, reason),
    );
    await tellAboutPacket(ctx, item.userId, `${formatItemName(item)} not accepted`, reason);
  }
  await settlePacket(ctx, item.userId);
  return item;
}
