import type { Capability } from '../platform/capability';

export const moderation: Capability = {};
