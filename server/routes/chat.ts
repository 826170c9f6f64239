import type { Capability } from '../platform/capability';

export const chat: Capability = {};
