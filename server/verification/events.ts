import type { EventKind } from '../platform/events';

/** The exclusion list names this radiologist, and their packet has been marked so. */
export const radiologistExcluded: EventKind<{ userId: string }> = { name: 'radiologist excluded' };
