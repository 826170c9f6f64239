import type { LicenceStanding, PacketStatus } from '@/types/packets';
import type { PostingStatus } from '@/types/postings';
import type { State } from '@/types/states';
import type { JobType, Modality, Subspecialty, TimeZone, WorkMode } from '@/types/vocabulary';

export const productName = 'Radiology Marketplace';

export const typeLabels: Record<JobType, string> = {
  locum: 'Locum',
  partTime: 'Part-time',
  perRead: 'Per-read',
  permanent: 'Permanent',
};

export const workModeLabels: Record<WorkMode, string> = {
  onSite: 'On site',
  remote: 'Remote',
  hybrid: 'Hybrid',
};

export const subspecialtyLabels: Record<Subspecialty, string> = {
  neuro: 'Neuro',
  body: 'Body',
  msk: 'MSK',
  breast: 'Breast',
  emergency: 'Emergency',
  general: 'General',
  chest: 'Chest',
  cardiac: 'Cardiac',
  pediatric: 'Pediatric',
  interventional: 'Interventional',
  nuclear: 'Nuclear',
  headAndNeck: 'Head and neck',
};

export const modalityLabels: Record<Modality, string> = {
  ct: 'CT',
  mri: 'MRI',
  xray: 'X-ray',
  ultrasound: 'Ultrasound',
  mammography: 'Mammography',
  fluoroscopy: 'Fluoroscopy',
  nuclear: 'Nuclear medicine',
  pet: 'PET',
  dexa: 'DEXA',
  angiography: 'Angiography',
};

export const timeZoneLabels: Record<TimeZone, string> = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
  'America/Puerto_Rico': 'Atlantic',
  'Pacific/Guam': 'Chamorro',
  'Pacific/Pago_Pago': 'Samoa',
};

export const postingStatusLabels: Record<PostingStatus, string> = {
  draft: 'Draft',
  open: 'Open',
  filled: 'Filled',
  closed: 'Closed',
};

export const packetStatusLabels: Record<PacketStatus, string> = {
  incomplete: 'Not verified',
  pending: 'In review',
  verified: 'Verified',
  lapsed: 'Licence expired',
};

/** "TX", "TX and NM", "AZ, NM and TX". */
export function formatList(items: readonly string[], joiner = 'and'): string {
  return items.length > 1
    ? `${items.slice(0, -1).join(', ')} ${joiner} ${items.at(-1)}`
    : items.join('');
}

export function formatLicenceFit(
  { licenceFit, unlicensedStates }: LicenceStanding,
  jobStates: State[],
): string {
  return {
    licensed: `Licensed in ${formatList(jobStates)}`,
    expired: 'Licence expired',
    none: `No ${formatList(unlicensedStates, 'or')} licence`,
  }[licenceFit];
}
