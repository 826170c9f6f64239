export const roles = ['radiologist', 'facility', 'operator'] as const;
export type Role = (typeof roles)[number];

export const jobTypes = ['locum', 'partTime', 'perRead', 'permanent'] as const;
export type JobType = (typeof jobTypes)[number];

export const rateUnits = ['hour', 'read', 'shift', 'salary', 'wrvu'] as const;
export type RateUnit = (typeof rateUnits)[number];

export const workModes = ['onSite', 'remote', 'hybrid'] as const;
export type WorkMode = (typeof workModes)[number];

/** Stored bitmasks follow this order, so new entries go at the end. */
export const subspecialties = [
  'general',
  'neuro',
  'body',
  'msk',
  'breast',
  'chest',
  'cardiac',
  'emergency',
  'pediatric',
  'interventional',
  'nuclear',
  'headAndNeck',
] as const;
export type Subspecialty = (typeof subspecialties)[number];

export const modalities = [
  'xray',
  'ct',
  'mri',
  'ultrasound',
  'mammography',
  'fluoroscopy',
  'nuclear',
  'pet',
  'dexa',
  'angiography',
] as const;
export type Modality = (typeof modalities)[number];

/** The rates that hourly and shift work can add. */
export const extraKinds = [
  'weekend',
  'holiday',
  'extraHour',
  'call',
  'callBack',
  'extraWrvu',
] as const;

/** What a job's other rates can be for, in the order in which they are shown. */
export const rateKinds = [...modalities, 'stat', ...extraKinds] as const;
export type RateKind = (typeof rateKinds)[number];

export const timeZones = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
  'America/Puerto_Rico',
  'Pacific/Guam',
  'Pacific/Pago_Pago',
] as const;
export type TimeZone = (typeof timeZones)[number];

/** The two sides of a hire. */
export const sides = ['facility', 'radiologist'] as const;
export type Side = (typeof sides)[number];
