import { addressOf } from '@/helpers/format/address';
import type { Destination } from '@/types/addresses';
import { tagsOfTopic, type Tag } from '@/types/tags';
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
  /** Mail lists these at its end, each with its link. */
  items?: { label: string; opens: Destination }[];
}

export type QueuedNotice = Omit<Notice, 'opens' | 'items'> & {
  address: string;
  items?: { label: string; address: string }[];
};
export const noticesGiven: EventKind<QueuedNotice[]> = { name: 'notices given' };

export interface Outdated {
  tags: Tag[];
  to: Audience[];
}
export const screensOutdated: EventKind<Outdated> = { name: 'screens outdated' };

/**
 * Has these people's open screens fetch what they show of `tags`, once the caller's transaction
 * commits. Operators need not be named: they hear of every change to `operatorTags`.
 */
export async function refreshScreens(
  ctx: Context,
  tags: Tag[],
  to: Audience[] = [],
): Promise<void> {
  if (tags.length > 0) await announce(ctx, screensOutdated, { tags, to });
}

/** The one way to tell users something. Nothing is sent unless the caller's transaction commits. */
export async function notify(ctx: Context, ...notices: Notice[]): Promise<void> {
  if (notices.length === 0) return;
  for (const topic of new Set(notices.map((notice) => notice.topic))) {
    const told = notices.flatMap((notice) => (notice.topic === topic ? notice.to : []));
    await refreshScreens(ctx, tagsOfTopic[topic], told);
  }
  await announce(
    ctx,
    noticesGiven,
    notices.map(({ opens, items, ...notice }) => ({
      ...notice,
      address: addressOf(...opens),
      items: items?.map((item) => ({ label: item.label, address: addressOf(...item.opens) })),
    })),
  );
}
