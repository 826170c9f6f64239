import type { RotaRole, RotaSheet, WorklistRole } from '@/types/tables';
import { modalities, type Modality } from '@/types/vocabulary';
import { modalityLabels } from '../format/labels';

export const worklistRoleLabels: Record<WorklistRole, string> = {
  day: 'Date signed',
  modality: 'Modality',
  description: 'Exam description',
  accession: 'Accession number',
  patient: 'Patient, only to find repeats',
  radiologist: 'Radiologist',
  status: 'Report status',
  stat: 'STAT',
  reads: 'Number of reads',
  wrvus: 'wRVUs',
  ...(Object.fromEntries(modalities.map((one) => [one, `${modalityLabels[one]} reads`])) as Record<
    Modality,
    string
  >),
};

export const rotaRoleLabels: Record<RotaRole, string> = {
  day: 'Date',
  endDay: 'End date',
  name: 'Shift name',
  site: 'Site',
  start: 'Start time',
  end: 'End time',
  hours: 'Hours',
  rate: 'Rate',
  hourlyRate: 'Rate per hour',
  shiftRate: 'Rate per shift',
  staff: 'Who has it',
  status: 'Status',
  isOpen: 'Open (yes, no or how many)',
  isFilled: 'Covered (yes or no)',
  count: 'Number needed',
  shift: 'One shift, with names below',
};

export const openByNotes: Record<NonNullable<RotaSheet['openBy']>, string> = {
  everyRow: 'The file names no staff, so every row was taken as open.',
  marks: 'Only the shifts marked open were taken.',
  emptyCells: 'Nothing is marked open, so empty cells were taken as open.',
};
