import type { Context } from '../platform/context';
import { announce, type EventKind } from '../platform/events';
import { refreshScreens } from '../platform/notify';

/** A posting was published, or what radiologists see of it changed. */
export const jobChanged: EventKind<{ id: string; isNew: boolean }> = { name: 'job changed' };

/** Follows every write to a published posting's terms or status, so that open screens show it. */
export async function announceJob(
  ctx: Context,
  { id, facilityId }: { id: string; facilityId: string },
  { isNew = false } = {},
): Promise<void> {
  await refreshScreens(ctx, ['postings', 'applications'], [{ facilityId }]);
  await announce(ctx, jobChanged, { id, isNew });
}
