import * as z from 'zod';

export const packetStatus = z.enum(['incomplete', 'pending', 'verified', 'lapsed']);
export type PacketStatus = z.infer<typeof packetStatus>;

export const itemKinds = [
  'id',
  'selfieMatch',
  'npi',
  'exclusion',
  'licence',
  'board',
  'cv',
  'malpractice',
] as const;
export type ItemKind = (typeof itemKinds)[number];

export const itemStatuses = ['missing', 'pending', 'verified', 'rejected', 'expired'] as const;
export type ItemStatus = (typeof itemStatuses)[number];

/** How a radiologist's licences stand in the state of a job. */
export const licenceFit = z.enum(['licensed', 'expired', 'none']);
export type LicenceFit = z.infer<typeof licenceFit>;
