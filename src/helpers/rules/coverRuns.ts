import type { Hire, PostingCover } from '@/types/cover';
import type { Day } from '@/types/fields';
import { hiresBySlot, placesLeft, slotsFilledBy, type Slot } from './cover';
import { openSlotsOf, type Covered } from './openDays';

/** Neighbouring slots of a job that stand alike. */
export interface CoverRun {
  slots: Slot[];
  hires: Hire[];
  offers: PostingCover['liveOffers'];
  /** The places that can still be filled in each of its slots. */
  openCount: number;
}

export function coverRuns(job: Covered, cover: PostingCover, today: Day): CoverRun[] {
  const open = new Set(openSlotsOf(job, today));
  const left = placesLeft({ ...job, ...cover }, cover.hires);
  const wanted = cover.liveOffers.map((offer) => new Set(slotsFilledBy(job, offer)));
  const keyOf = (run: CoverRun): string =>
    String([run.openCount, [...run.hires, ...run.offers].map(({ id }) => id)]);
  const runs: CoverRun[] = [];
  for (const [slot, hires] of hiresBySlot(job, cover.hires)) {
    const run = {
      slots: [slot],
      hires,
      offers: cover.liveOffers.filter((_, at) => wanted[at]?.has(slot)),
      openCount: open.has(slot) ? (left.get(slot) ?? 0) : 0,
    };
    const last = runs.at(-1);
    if (last && keyOf(last) === keyOf(run)) last.slots.push(slot);
    else runs.push(run);
  }
  return runs;
}
