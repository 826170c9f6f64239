import { modalities, type Modality } from '@/types/vocabulary';
import { wordsOf } from '../cells/words';

/** DICOM's codes, and what people write. A space in a name is optional. */
export const modalityNames: Record<Modality, string> = {
  xray: 'cr|dx|dr|xr|x rays?|radiographs?|radiography|plain films?',
  ct: 'cts?|cta|cat scans?|computed tomography',
  mri: 'mr|mris?|mra|mrv|mrcp|magnetic resonance',
  ultrasound: 'u s|ultra sounds?|sono|sonography|sonograms?|doppler',
  mammography: 'mg|mam|mammos?|mammography|mammograms?|dbt|tomosynthesis',
  fluoroscopy: 'rf|fl|fluoro|fluoroscopy',
  nuclear: 'nm|nucs?|nuc med|nuclear|nuclear medicine|spect',
  pet: 'pt|pet|pet ct',
  dexa: 'bmd|dexa|dxa|bone density|bone densitometry',
  angiography: 'xa|ir|angio|angiography|angiograms?|interventional',
};

const patterns = modalities.map((modality) => ({
  modality,
  pattern: new RegExp(`\\b(?:${modalityNames[modality].replaceAll(' ', ' ?')})\\b`),
}));

/** The first modality named, except that the CT or MRI taken with a PET or SPECT is part of it. */
export function modalityIn(text: string): Modality | null {
  const words = wordsOf(text);
  const [first = null, second] = patterns
    .map(({ modality, pattern }) => ({ modality, at: words.search(pattern) }))
    .filter(({ at }) => at >= 0)
    .sort((one, other) => one.at - other.at)
    .map(({ modality }) => modality);
  const isHybrid =
    (first === 'ct' || first === 'mri' || first === 'nuclear') &&
    (second === 'pet' || second === 'nuclear');
  return isHybrid ? second : first;
}

/** In prose, "pt" is the patient and "Dr" a doctor. */
export function modalityInDescription(text: string): Modality | null {
  return modalityIn(text.replace(/\b(pt|dr)\b/gi, ''));
}

/** Dose reports, presentation states and key images travel with studies, and are not read. */
export function isNotAStudy(text: string): boolean {
  return /^((sr|pr|ko)\b ?)+$/.test(wordsOf(text));
}
