import { imageKinds, pdfOrImageKinds, type FileKind } from '@/types/files';
import {
  identityKinds,
  lookedUpKinds,
  type ItemKind,
  type ItemStatus,
  type PacketStatus,
} from '@/types/packets';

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

/** Certificates and licences can be replaced at any time. A verified ID or selfie cannot. */
export function takesFile(item: Item): boolean {
  const isSettled = identityKinds.includes(item.kind) && isApproved(item);
  return !isSettled && !lookedUpKinds.includes(item.kind);
}

export function fileKindsFor(kind: ItemKind): readonly FileKind[] {
  return identityKinds.includes(kind) ? imageKinds : pdfOrImageKinds;
}

export type Verdict = 'approve' | 'reject';

/** A selfie is matched to the ID's photo, and a row of the exclusion list to its birth date. */
export function needsIdFor(kind: ItemKind, verdict: Verdict): boolean {
  return kind === 'exclusion' || (kind === 'selfieMatch' && verdict === 'approve');
}
