import type { EventKind } from '../platform/events';

/** A posting was closed and published again with corrections. Both are locked. */
export const postingReposted: EventKind<{ fromId: string; toId: string }> = {
  name: 'posting reposted',
};
