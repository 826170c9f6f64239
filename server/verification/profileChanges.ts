import { isApproved } from '@/helpers/rules/packets';
import { isSameTypedName } from '@/helpers/rules/personNames';
import type { RadiologistProfile } from '@/types/accounts';
import { identityKinds, itemKinds, lookedUpKinds } from '@/types/packets';
import type { ProfileChange } from '../accounts/events';
import { readRadiologist } from '../accounts/radiologists';
import type { Context } from '../platform/context';
import { refused } from '../platform/problems';
import {
  awaitingLookup,
  changeItem,
  changePacket,
  lockPacket,
  readItems,
  reopenDocument,
  type Item,
  type Packet,
} from './items';
import { npiTaken, ownerOf, releaseNpi } from './npiOwners';
import { reopenNpiCheck } from './registry/checkNpi';
import { settlePacket } from './settlePacket';

type Identity = Pick<RadiologistProfile, 'fullName' | 'npi'>;

const isCertificate = ({ kind }: Item): boolean =>
  !identityKinds.includes(kind) && !lookedUpKinds.includes(kind);

/**
 * Certificates are judged against the profile's name. One outlasts a new name only if the name that
 * it was approved in was proved by ID and the NPI stays, or one person's papers could end up in
 * another's packet.
 */
function itemsToReopen(items: Item[], before: Identity, after: Identity): Item[] {
  const isNewNpi = before.npi !== after.npi;
  const isNewName = !isSameTypedName(before.fullName, after.fullName);
  if (!isNewNpi && !isNewName) return [];
  const isProved = items.every(
    ({ kind, status }) => (kind !== 'id' && kind !== 'npi') || status === 'verified',
  );
  return items.filter((item) =>
    isCertificate(item)
      ? isNewName && (isNewNpi || !(isProved || item.outlastedName))
      : item.kind !== 'selfieMatch',
  );
}

/** What the radiologist is warned of, by the rule that `reopenChecks` follows. */
export async function previewProfile(
  ctx: Context,
  userId: string,
  after: Identity,
): Promise<Item[]> {
  const before = await readRadiologist(ctx, userId);
  return itemsToReopen(await readItems(ctx, userId), before, after)
    .filter(isApproved)
    .sort((one, other) => itemKinds.indexOf(one.kind) - itemKinds.indexOf(other.kind));
}

/** A mistyped NPI can be an excluded stranger's. Nobody else may edit their way off the list. */
async function requireNotExcluded(ctx: Context, packet: Packet, npi: string): Promise<void> {
  if (!packet.isExcluded) return;
  const mayBeMistyped =
    packet.exclusionHits.some((hit) => hit.npi === npi) &&
    (await ownerOf(ctx, npi)) !== packet.userId;
  if (!mayBeMistyped)
    throw refused('Your name and NPI cannot change while you are on the exclusion list.');
}

export async function reopenChecks(
  ctx: Context,
  { userId, before, after }: ProfileChange,
): Promise<void> {
  const packet = await lockPacket(ctx, userId);
  const items = await readItems(ctx, userId);
  const reopened = itemsToReopen(items, before, after);
  if (reopened.length === 0) return;
  await requireNotExcluded(ctx, packet, before.npi);
  const isNewNpi = before.npi !== after.npi;
  if (isNewNpi) {
    if (await ownerOf(ctx, after.npi))
      throw refused(npiTaken, [{ field: 'npi', message: npiTaken }]);
    await releaseNpi(ctx, userId);
  }
  await changePacket(ctx, userId, { exclusionHits: [], ...(isNewNpi && { clearedRows: [] }) });
  for (const item of items) {
    if (!reopened.includes(item)) {
      if (isCertificate(item))
        await changeItem(ctx, item, { outlastedName: !isNewNpi && isApproved(item) });
    } else if (item.kind === 'npi') await reopenNpiCheck(ctx, userId);
    else if (item.kind === 'exclusion') await changeItem(ctx, item, awaitingLookup);
    else await reopenDocument(ctx, item);
  }
  await settlePacket(ctx, userId);
}
