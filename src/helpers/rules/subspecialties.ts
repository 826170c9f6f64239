import { subspecialties, type Subspecialty } from '@/types/vocabulary';

/** One bit for each subspecialty, so that the feed counts matches with a single AND. */
export function subspecialtyMask(chosen: readonly Subspecialty[]): number {
  return chosen.reduce((mask, one) => mask | (1 << subspecialties.indexOf(one)), 0);
}
