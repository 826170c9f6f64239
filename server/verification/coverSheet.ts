import { dayAt } from '@/helpers/calendar/days';
import { formatShortDay } from '@/helpers/format/dates';
import { packetStatusLabels } from '@/helpers/format/labels';
import { isApproved } from '@/helpers/rules/packets';
import {
  formatItemName,
  formatWithheld,
  itemStatusLabels,
  notCredentialing,
} from '@/helpers/wording/packets';
import type { Instant } from '@/types/fields';
import type { FileInfo } from '@/types/files';
import type { ApplicantPacket, PacketItem } from '@/types/verification';
import type { PdfContent } from '../files/pdf/blocks';

/** Named for its item, so that nothing a user typed becomes a path on the reader's disk. */
export function nameInZip(item: PacketItem, file: FileInfo): string {
  return `${formatItemName(item)}.${file.kind}`;
}

/** What the facility's Packet screen says, on paper. */
export function coverSheet(
  { fullName, npi, status, items }: ApplicantPacket,
  facility: { name: string; timeZone: string },
  now: Instant,
): PdfContent {
  const dateOf = (moment: Instant): string => formatShortDay(dayAt(moment, facility.timeZone));
  const rows = items.map((item) => [
    formatItemName(item),
    item.kind === 'exclusion' && isApproved(item) ? 'No match' : itemStatusLabels[item.status],
    isApproved(item) && item.checkedAt ? dateOf(item.checkedAt) : '',
    isApproved(item) && item.expiresOn ? formatShortDay(item.expiresOn) : '',
    item.file ? nameInZip(item, item.file) : (formatWithheld(item) ?? ''),
  ]);
  return {
    title: 'Verification packet',
    createdAt: now,
    blocks: [
      {
        facts: [
          ['Radiologist', fullName],
          ['NPI', npi],
          ['Status', packetStatusLabels[status]],
          ['As of', dateOf(now)],
          ['Prepared for', facility.name],
        ],
      },
      {
        table: {
          columns: [
            { title: 'Item' },
            { title: 'Status', width: 62 },
            { title: 'Checked', width: 82 },
            { title: 'Expires', width: 82 },
            { title: 'File', width: 150 },
          ],
          rows,
        },
      },
      { smallPrint: notCredentialing },
    ],
  };
}
