import type { Capability } from '../platform/capability';

export const verification: Capability = {};
