import * as z from 'zod';
import { state } from './fields';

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

/** The items that are photographs of the person, which facilities see only if they are shared. */
export const identityKinds: readonly ItemKind[] = ['id', 'selfieMatch'];
/** The items that the service looks up by itself. All others need a file. */
export const lookedUpKinds: readonly ItemKind[] = ['npi', 'exclusion'];

export const itemStatuses = ['missing', 'pending', 'verified', 'rejected', 'expired'] as const;
export type ItemStatus = (typeof itemStatuses)[number];

/** How a radiologist's licences stand in the states of a job, taken together. */
export const licenceFit = z.enum(['licensed', 'expired', 'none']);

export const licenceStanding = z.object({
  licenceFit,
  /** The job's states in which they have no current licence. */
  unlicensedStates: z.array(state),
});
export type LicenceStanding = z.infer<typeof licenceStanding>;
