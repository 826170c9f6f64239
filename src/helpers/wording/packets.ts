import { identityKinds, lookedUpKinds, type ItemKind, type ItemStatus } from '@/types/packets';
import type { ItemName, OwnItem, PacketItem } from '@/types/verification';
import { dayAt } from '../calendar/days';
import { formatShortDay } from '../format/dates';
import { stateNames } from '../format/stateNames';
import { isApproved } from '../rules/packets';

export const itemLabels: Record<ItemKind, string> = {
  id: 'Government ID',
  selfieMatch: 'Selfie',
  npi: 'NPI',
  exclusion: 'Exclusion check',
  licence: 'State licence',
  board: 'Board certificate',
  cv: 'CV',
  malpractice: 'Malpractice certificate',
};

export const itemStatusLabels: Record<ItemStatus, string> = {
  missing: 'Missing',
  pending: 'Pending',
  verified: 'Verified',
  rejected: 'Rejected',
  expired: 'Expired',
};

/** "California licence", "Board certificate" */
export function formatItemName({ kind, licenceState }: Omit<ItemName, 'id'>): string {
  return licenceState ? `${stateNames[licenceState]} licence` : itemLabels[kind];
}

const whatIsNeeded: Record<ItemKind, string> = {
  id: "A driver's licence or passport, taken with your camera.",
  selfieMatch: 'We compare it with the photo on your ID.',
  npi: 'We are looking it up in the national provider registry.',
  exclusion: "We are checking the OIG's list of excluded providers.",
  licence: 'The licence and its expiry date.',
  board: 'From the ABR, the AOBR or another radiology board.',
  cv: 'Your training and work so far.',
  malpractice: 'Your current certificate of insurance.',
};

function formatApproval(item: PacketItem): string[] {
  const { kind, status, checkedAt, expiresOn } = item;
  if (!isApproved(item)) return [];
  const facts = [];
  if (checkedAt) {
    const verb = kind === 'exclusion' ? 'No match on' : 'Verified';
    facts.push(`${verb} ${formatShortDay(dayAt(checkedAt))}`);
  }
  if (expiresOn)
    facts.push(`${status === 'expired' ? 'Expired' : 'Expires'} ${formatShortDay(expiresOn)}`);
  return facts;
}

/** The line under an item on the radiologist's own checklist. */
export function formatOwnItemDetail(item: OwnItem): string {
  if (isApproved(item)) {
    const update = item.kind === 'licence' ? 'Renewal in review' : 'New file in review';
    return [...formatApproval(item), ...(item.queuedAt ? [update] : [])].join(' · ');
  }
  if (item.status === 'rejected') return '';
  if (!item.queuedAt) return whatIsNeeded[item.kind];
  return lookedUpKinds.includes(item.kind)
    ? 'A reviewer is comparing the record with your ID.'
    : `Sent ${formatShortDay(dayAt(item.queuedAt))}. A reviewer will check it.`;
}

/** What the operator wrote, if anything. */
export function formatItemReason(item: OwnItem): string | null {
  if (!item.reason || item.status === 'rejected') return item.reason;
  return `${isApproved(item) ? 'The new file was rejected' : 'Reopened'}: ${item.reason}`;
}

export function formatWithheld(item: PacketItem): string | null {
  const isWithheld = identityKinds.includes(item.kind) && isApproved(item) && !item.file;
  return isWithheld ? 'Photo kept private' : null;
}

/** The line under an item in the facility's view. */
export function formatPacketItemDetail(item: PacketItem): string {
  return [...formatApproval(item), formatWithheld(item)].filter(Boolean).join(' · ');
}

export const notCredentialing =
  'Verification is a screen, not credentialing. Your facility still runs its own credentialing from this packet.';

/** Only the name's words, cut to what any file system takes. */
export function packetZipName(fullName: string): string {
  const words = fullName.match(/[\p{L}\p{M}\p{N}-]+/gu) ?? [];
  return `${Array.from(['Packet', ...words].join(' '))
    .slice(0, 60)
    .join('')
    .trim()}.zip`;
}

export function formatSendAction(item: OwnItem): string {
  const isFirst = item.status === 'missing';
  if (identityKinds.includes(item.kind)) return isFirst ? 'Take a photo' : 'Take a new photo';
  if (item.kind === 'licence' && isApproved(item)) return 'Renew';
  return isFirst ? 'Upload' : 'Replace';
}
