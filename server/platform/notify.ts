import { addressOf } from '@/helpers/format/address';
import type { Destination } from '@/types/addresses';
import type { Topic } from '@/types/topics';
import type { Context } from './context';
import type { JobKind } from './jobs';

/** One person, or whoever is in a facility's team when the notice goes out. */
export type Audience = { userId: string } | { facilityId: string };

export interface Notice {
  to: Audience;
  topic: Topic;
  title: string;
  body: string;
  opens: Destination;
}

export type QueuedNotice = Omit<Notice, 'opens'> & { address: string };
export const noticeJob: JobKind<QueuedNotice> = { name: 'notice' };

/** The one way to tell users something. Nothing is sent unless the caller's transaction commits. */
export async function notify(ctx: Context, ...notices: Notice[]): Promise<void> {
  await ctx.jobs.enqueue(
    noticeJob,
    ...notices.map(({ opens, ...notice }) => ({ ...notice, address: addressOf(...opens) })),
  );
}
