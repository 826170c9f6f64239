import type { Day } from '@/types/fields';
import type {
  TableProblem,
  WorkCount,
  WorklistOptions,
  WorklistReason,
  WorklistSheet,
} from '@/types/tables';
import { modalities } from '@/types/vocabulary';
import { dayAt } from '../../calendar/days';
import { dateColumn } from '../cells/dateColumn';
import { notDataNames, summarizeLeftOut, type ReasonNames } from '../cells/otherRows';
import { wordsOf } from '../cells/words';
import type { Line, Work } from './worklistRows';

const reasonNames: ReasonNames<WorklistReason> = {
  repeat: ['repeated study', 'repeated studies'],
  notAStudy: [
    'dose report or other item that is not a study',
    'dose reports or other items that are not studies',
  ],
  unsigned: ['unsigned study', 'unsigned studies'],
  otherRadiologist: ['row of another radiologist', 'rows of other radiologists'],
  noRadiologist: ['row that names no radiologist', 'rows that name no radiologist'],
  notData: notDataNames,
};

/** The same for "Testwell, Dana" and "Dr. Dana Testwell, MD". */
export function nameKey(name: string): string {
  return wordsOf(name)
    .replace(/^dr | m ?d\b/g, '')
    .split(' ')
    .sort()
    .join(' ');
}

const plus = (one: number | null = null, other: number | null): number | null =>
  one === null ? other : one + (other ?? 0);

/** wRVUs are added as whole hundredths, and divided once. */
function addUp(work: (Work & { day: Day })[]): WorkCount[] {
  const sums = new Map<string, Work & { day: Day }>();
  for (const { day, modality, reads, statReads, hundredths } of work) {
    const sum = sums.get(day + modality);
    sums.set(day + modality, {
      day,
      modality,
      reads: plus(sum?.reads, reads),
      statReads: plus(sum?.statReads, statReads),
      hundredths: plus(sum?.hundredths, hundredths),
    });
  }
  const place = ({ modality }: Work): number =>
    modality ? modalities.indexOf(modality) : modalities.length;
  return [...sums.values()]
    .sort((one, other) => Date.parse(one.day) - Date.parse(other.day) || place(one) - place(other))
    .map(({ hundredths, ...count }) => ({
      ...count,
      wrvus: hundredths === null ? null : hundredths / 100,
    }));
}

/** Counts one radiologist's lines, each study once. */
export function countWork(
  lines: Line[],
  options: WorklistOptions,
): Omit<WorklistSheet, 'columns' | 'layoutKey'> {
  const signed = lines.filter((line) => 'work' in line);
  const dates = dateColumn(
    signed.map(({ written }) => written),
    {
      today: options.today ?? dayAt(new Date().toISOString()),
      yearless: 'last',
      chosen: options.dateOrder,
    },
  );
  const radiologists = [...new Set(signed.map(({ radiologist }) => radiologist))]
    .filter(Boolean)
    .sort();
  const picked = options.radiologist ?? (radiologists.length === 1 ? radiologists[0] : undefined);
  const own = radiologists.find(
    (name) => picked !== undefined && nameKey(name) === nameKey(picked),
  );
  const needsRadiologist = radiologists.length > 0 && own === undefined;
  const known = { dateOrder: dates.order, radiologists, needsRadiologist };
  if (needsRadiologist) {
    const message =
      'Choose your name among the radiologists in this file, so that only your reads are counted.';
    return {
      ...known,
      counts: [],
      leftOut: [],
      readsWithoutWrvus: 0,
      problems: [{ row: null, message }],
    };
  }

  const others = new Set(radiologists.filter((name) => name !== own));
  const problems: TableProblem[] = [];
  const skipped: { row: number; reason: WorklistReason }[] = [];
  const studies = new Map<number, { row: number; day: Day; work: Work[] }>();
  for (const line of lines) {
    const { row, radiologist } = line;
    if (others.has(radiologist)) skipped.push({ row, reason: 'otherRadiologist' });
    else if ('reason' in line) skipped.push(line);
    else if ('problem' in line) problems.push({ row, message: line.problem });
    else if (own && !radiologist) skipped.push({ row, reason: 'noRadiologist' });
    else {
      const dated = dates.dayOf(line.written);
      if ('problem' in dated) {
        problems.push({ row, message: dated.problem });
        continue;
      }
      // A study counts on the day that it was first signed, however the export is sorted.
      const key = line.study ?? -row;
      const earlier = studies.get(key);
      const isFirst = !earlier || dated.day < earlier.day;
      if (isFirst) studies.set(key, { row, day: dated.day, work: line.work });
      if (earlier) skipped.push({ row: isFirst ? earlier.row : row, reason: 'repeat' });
    }
  }

  const counted = [...studies.values()];
  const unvalued = counted.filter(({ work }) =>
    work.every(({ hundredths }) => hundredths === null),
  );
  return {
    ...known,
    counts: addUp(counted.flatMap(({ day, work }) => work.map((one) => ({ ...one, day })))),
    problems,
    leftOut: summarizeLeftOut(skipped, reasonNames),
    readsWithoutWrvus: unvalued
      .flatMap(({ work }) => work)
      .reduce((sum, { reads }) => sum + (reads ?? 0), 0),
  };
}
