import type { Modality, Subspecialty } from '@/types/vocabulary';

/** The words that name each subspecialty on a schedule, and the modalities usual in it. */
const fields: [Subspecialty, RegExp, Modality[]][] = [
  ['neuro', /neuro|stroke|spine/, ['ct', 'mri']],
  ['body', /\bbody|abdom|\b(gi|gu)\b/, ['ct', 'mri', 'ultrasound']],
  ['msk', /\bmsk|musculo|ortho|\bbone/, ['mri', 'xray']],
  ['breast', /breast|mammo|women/, ['mammography', 'ultrasound']],
  ['chest', /chest|thora/, ['ct', 'xray']],
  ['cardiac', /cardi/, ['ct', 'mri']],
  ['emergency', /emergen|\b(er|ed)\b|trauma/, ['ct', 'xray', 'ultrasound']],
  ['pediatric', /\bpa?ed(s|i)/, ['xray', 'ultrasound', 'ct']],
  ['interventional', /intervention|\bv?ir\b|angio/, ['angiography', 'fluoroscopy']],
  ['nuclear', /\bnuc|\b(nm|pet)\b/, ['nuclear', 'pet']],
  ['headAndNeck', /head ?(and|&|\/) ?neck|\bent\b/, ['ct', 'mri']],
  ['general', /\bgen(eral)?\b|\bdx\b|diagnostic/, ['ct', 'xray', 'ultrasound']],
];

const modalityWords: [Modality, RegExp][] = [
  ['xray', /x-?ray|\bxr\b|plain film/],
  ['ct', /\bct\b/],
  ['mri', /\bmri?\b/],
  ['ultrasound', /ultrasound|\bus\b|\bsono/],
  ['mammography', /mammo/],
  ['fluoroscopy', /fluoro/],
  ['pet', /\bpet\b/],
  ['dexa', /\bde?xa\b/],
];

/** What a shift's name suggests. One that says only "Night" suggests nothing, and is asked about. */
export function suggestedWork(name: string | null): {
  subspecialties: Subspecialty[];
  modalities: Modality[];
} {
  const text = name?.toLowerCase() ?? '';
  const subspecialties = fields.flatMap(([field, words]) => (words.test(text) ? field : []));
  const modalities = modalityWords.flatMap(([modality, words]) =>
    words.test(text) ? modality : [],
  );
  return { subspecialties, modalities };
}

export function usualModalities(subspecialties: Subspecialty[]): Modality[] {
  return [
    ...new Set(fields.flatMap(([field, , usual]) => (subspecialties.includes(field) ? usual : []))),
  ];
}
