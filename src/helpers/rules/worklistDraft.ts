import type { Day } from '@/types/fields';
import type { Pay } from '@/types/pay';
import type { WorkCount, Worklist } from '@/types/tables';
import { formatCount, unitNames } from '../format/money';
import { isModality, modalityName } from '../format/rateKinds';
import type { EntryTerms } from './entryErrors';
import { addQuantities } from './fees';
import { without, type GridDraft } from './monthDraft';
import { otherRateOf, rateOf, ratesOf } from './pay';
import { cellKey } from './timesheetCells';
import { lastLoggableDay } from './timesheets';

export interface WorklistDraft {
  draft: GridDraft;
  /** What went into it: "1,415 reads". */
  counted: string;
  /** What the agreement cannot bill, each with its reason. */
  leftOut: string[];
}

export function takesWorklist(pay: Pay): boolean {
  return ratesOf(pay).some(({ rateUnit }) => rateUnit === 'read' || rateUnit === 'wrvu');
}

function whyLeftOut({ day, modality }: WorkCount, terms: EntryTerms, today: Day): string | null {
  if (day > today) return 'dated after today';
  if (day < terms.startOn || day > lastLoggableDay(terms, today))
    return "outside the agreement's dates";
  if (!modality)
    return terms.otherRates.some(({ kind }) => isModality(kind))
      ? 'with no modality to price them by'
      : null;
  const isByStudy = terms.rateUnit === 'read' || terms.rateUnit === 'wrvu';
  return isByStudy && terms.modalities.length > 0 && !terms.modalities.includes(modality)
    ? `of ${modalityName(modality)}, which is not in the agreement`
    : null;
}

/** A worklist's counts as the cells of an agreement's grid. */
export function draftOfWorklist(counts: WorkCount[], terms: EntryTerms, today: Day): WorklistDraft {
  const isByRead = terms.rateUnit === 'read';
  const noun = unitNames[isByRead ? 'read' : 'wrvu'];
  const [cells, leftOut] = [new Map<string, number>(), new Map<string, number>()];
  function add(sums: Map<string, number>, key: string, quantity: number | null): void {
    if (quantity) sums.set(key, addQuantities([sums.get(key) ?? 0, quantity]));
  }
  const taken: number[] = [];
  for (const count of counts) {
    const quantity = isByRead ? count.reads : count.wrvus;
    const reason = whyLeftOut(count, terms, today);
    if (reason) {
      add(leftOut, reason, quantity);
      continue;
    }
    const workDate = count.day;
    const { rateKind } = rateOf(terms, isByRead ? count.modality : 'extraWrvu');
    add(cells, cellKey({ workDate, rateKind }), quantity);
    if (otherRateOf(terms, 'stat'))
      add(cells, cellKey({ workDate, rateKind: 'stat' }), count.statReads);
    taken.push(quantity ?? 0);
  }
  return {
    draft: Object.fromEntries([...cells].map(([key, quantity]) => [key, String(quantity)])),
    counted: formatCount(addQuantities(taken), noun),
    leftOut: [...leftOut].map(([reason, quantity]) => `${formatCount(quantity, noun)} ${reason}`),
  };
}

/** The figures of the open file, and the unsent ones that they took the place of. */
export interface Filling {
  figures: GridDraft;
  replaced: GridDraft;
}

export const noFilling: Filling = { figures: {}, replaced: {} };

/**
 * Takes one reading of a file out of the draft and puts another in. What was typed over a figure
 * stays, unless the new reading has a different one for that cell.
 */
export function refill(
  draft: GridDraft,
  last: Filling,
  figures: GridDraft,
): { draft: GridDraft; filling: Filling } {
  const differs = (key: string): boolean => figures[key] !== last.figures[key];
  const outdated = Object.keys(last.figures).filter(differs);
  const untouched = outdated.filter((key) => draft[key] === last.figures[key]);
  const next = without(draft, untouched);
  for (const key of untouched) {
    const typed = last.replaced[key];
    if (typed !== undefined) next[key] = typed;
  }
  const replaced = without(last.replaced, outdated);
  for (const [key, figure] of Object.entries(figures)) {
    if (!differs(key)) continue;
    const typed = next[key];
    if (typed !== undefined) replaced[key] = typed;
    next[key] = figure;
  }
  return { draft: next, filling: { figures, replaced } };
}

/** How many unsent figures lie under a different one from the file. */
export function countReplaced(draft: GridDraft, { figures, replaced }: Filling): number {
  return Object.entries(replaced).filter(
    ([key, typed]) => draft[key] === figures[key] && typed !== figures[key],
  ).length;
}

/** What the agreement pays for and the file does not say. */
export function gapIn({ counts, readsWithoutWrvus }: Worklist, pay: Pay): string | null {
  if (pay.rateUnit !== 'read')
    return readsWithoutWrvus > 0
      ? `The file gives no wRVUs for ${formatCount(readsWithoutWrvus, 'read')}. Check its columns.`
      : null;
  if (counts.length === 0) return null;
  if (counts.every(({ reads }) => reads === null))
    return 'The file gives no number of reads. Check its columns.';
  return otherRateOf(pay, 'stat') && counts.every(({ statReads }) => statReads === null)
    ? 'The file does not say which reads were STAT. Check its columns, or type them in.'
    : null;
}
