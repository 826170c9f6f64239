import type { ItemKind, ItemStatus, PacketStatus } from '@/types/packets';

interface Item {
  kind: ItemKind;
  status: ItemStatus;
}

export function isApproved({ status }: Pick<Item, 'status'>): boolean {
  return status === 'verified' || status === 'expired';
}

/** One verified licence is enough, whatever stands in the other states. */
export function packetStatusOf(items: readonly Item[]): PacketStatus {
  const others = items.filter(({ kind }) => kind !== 'licence');
  const hasLicence = (status: ItemStatus): boolean =>
    items.some((item) => item.kind === 'licence' && item.status === status);
  const isLicensed = hasLicence('verified');
  if (!isLicensed && hasLicence('expired')) return 'lapsed';
  if (isLicensed && others.every(({ status }) => status === 'verified')) return 'verified';
  const isAllIn = others.every(({ status }) => status === 'verified' || status === 'pending');
  return isAllIn && (isLicensed || hasLicence('pending')) ? 'pending' : 'incomplete';
}

/** The checklist's seven rows. */
export const checklistRows: readonly (readonly ItemKind[])[] = [
  ['id', 'selfieMatch'],
  ['npi'],
  ['exclusion'],
  ['licence'],
  ['board'],
  ['cv'],
  ['malpractice'],
];

export function countVerifiedRows(items: readonly Item[]): number {
  const isVerified = (kind: ItemKind): boolean =>
    items.some((item) => item.kind === kind && item.status === 'verified');
  return checklistRows.filter((kinds) => kinds.every(isVerified)).length;
}
