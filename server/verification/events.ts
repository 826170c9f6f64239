import type { EventKind } from '../platform/events';

/** The exclusion list names this radiologist, and their packet has been marked so. */
export const radiologistExcluded: EventKind<{ userId: string }> = { name: 'radiologist excluded' };

/** Something in a packet changed, which may be its status or a licence. */
export const packetSettled: EventKind<{ userId: string }> = { name: 'packet settled' };

export const exclusionLifted: EventKind<{ userId: string }> = { name: 'exclusion lifted' };
