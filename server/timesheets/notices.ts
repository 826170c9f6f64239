import { sides, type Side } from '@/types/vocabulary';
import { audienceOf } from '../agreements/agreements';
import type { Context } from '../platform/context';
import { refreshScreens, type Notice } from '../platform/notify';
import type { EntryView } from './entries';

type Sides = Pick<EntryView, 'facilityId' | 'radiologistId'>;

export function noticeAbout(
  entry: Sides & Pick<EntryView, 'agreementId' | 'title'>,
  to: Side,
  title: string,
  body: string,
): Notice {
  return {
    to: audienceOf(entry, to),
    topic: 'timesheets',
    title: `${title}: ${entry.title}`,
    body,
    opens: ['Timesheet', { id: entry.agreementId }],
  };
}

export function refreshBothSides(ctx: Context, entry: Sides): Promise<void> {
  return refreshScreens(
    ctx,
    ['timesheets'],
    sides.map((side) => audienceOf(entry, side)),
  );
}
