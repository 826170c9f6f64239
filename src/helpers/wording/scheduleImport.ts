import type { Day } from '@/types/fields';
import type { Rota } from '@/types/tables';
import { plusDays, weekdayOf } from '../calendar/days';
import { formatList } from '../format/labels';
import { formatCount } from '../format/money';
import { shiftCountOf, type NewShifts } from '../rules/shiftGroups';
import { openByNotes } from './tables';

export function summariseImport(rota: Rota, { groups, pastCount, postedCount }: NewShifts): string {
  const count = groups.reduce((sum, group) => sum + shiftCountOf(group), 0);
  const leftOut = [
    ...(postedCount > 0 ? [`${postedCount} already posted`] : []),
    ...(pastCount > 0 ? [`${pastCount} in the past`] : []),
    ...rota.leftOut.map(({ message }) => message),
  ];
  return [
    `${formatCount(count, 'open shift')} to post.`,
    rota.openBy && openByNotes[rota.openBy],
    leftOut.length > 0 && `Left out: ${formatList(leftOut)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Made-up shifts, a few weeks from now, as CSV. */
export function sampleSchedule(today: Day): string {
  const on = (weekday: number): Day => plusDays(today, 28 + weekday - weekdayOf(today));
  return [
    'Date,Shift,Site,Start,End,Rate per shift,Needed',
    `${on(1)},Day general,Sample campus,8:00 AM,4:00 PM,3200,1`,
    `${on(2)},Day general,Sample campus,8:00 AM,4:00 PM,3200,1`,
    `${on(3)},Mammography,Sample clinic,8:00 AM,4:00 PM,3600,2`,
    `${on(6)},Overnight emergency,Remote,9:00 PM,7:00 AM,4500,1`,
    '',
  ].join('\r\n');
}
