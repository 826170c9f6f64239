import type { Capability } from '../platform/capability';

export const timesheets: Capability = {};
