import type { Capability } from '../platform/capability';

export const guarantee: Capability = {};
