import type { Capability } from '../platform/capability';

export const payouts: Capability = {};
