import { addressOf } from '@/helpers/format/address';
import type { Destination } from '@/types/addresses';
import type { Topic } from '@/types/topics';
import type { Context } from './context';
import { announce, type EventKind } from './events';

/** One person, or whoever is in a facility's team. */
export type Audience = { userId: string } | { facilityId: string };

export function idOf(audience: Audience): string {
  return 'userId' in audience ? audience.userId : audience.facilityId;
}

export interface Notice {
  to: Audience;
  topic: Topic;
  title: string;
  body: string;
  opens: Destination;
}

export type QueuedNotice = Omit<Notice, 'opens'> & { address: string };
export const noticesGiven: EventKind<QueuedNotice[]> = { name: 'notices given' };

/** Something changed for these people, so their open screens are out of date. */
export const screensOutdated: EventKind<Audience[]> = { name: 'screens outdated' };

/** The one way to tell users something. Nothing is sent unless the caller's transaction commits. */
export async function notify(ctx: Context, ...notices: Notice[]): Promise<void> {
  if (notices.length === 0) return;
  await announce(
    ctx,
    screensOutdated,
    notices.map((notice) => notice.to),
  );
  await announce(
    ctx,
    noticesGiven,
    notices.map(({ opens, ...notice }) => ({ ...notice, address: addressOf(...opens) })),
  );
}
