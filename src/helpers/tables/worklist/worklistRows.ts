import type { WorklistReason, WorklistRole } from '@/types/tables';
import type { Modality } from '@/types/vocabulary';
import { cellReader, type Layout } from '../cells/columns';
import { dateProblem } from '../cells/dateColumn';
import { hundredthsIn, wholeNumberIn } from '../cells/numbers';
import { isNotData, overflowProblem, overflows } from '../cells/otherRows';
import { fingerprint, saysNothing, saysYes } from '../cells/words';
import { dateIn, type WrittenDate } from '../cells/writtenDates';
import { cellAt, type Row, type Sheet } from '../file/rows';
import { isNotAStudy, modalityIn, modalityInDescription } from './modalities';
import { isDatedBySignature, totalsColumns } from './worklistColumns';

export interface Work {
  modality: Modality | null;
  reads: number | null;
  statReads: number | null;
  hundredths: number | null;
}

/** All that is kept of a row. It holds nothing of the patient: `study` is a hash. */
export type Line = { row: number; radiologist: string } & (
  | { written: WrittenDate; study: number | null; work: Work[] }
  | { reason: WorklistReason }
  | { problem: string }
);

const unsignedStatus =
  /prelim|draft|pending|await|\b(un|not |non-?)(signed|read|final|verified|reported)|cancel|scheduled|ordered|progress|dictated|transcribed|no.?show|deleted/i;

function isStat(text: string): boolean {
  return saysYes(text) || (/\bstat\b/i.test(text) && !/\bno[nt]?\b/i.test(text));
}

export function lineReader(
  { columns, header }: Layout<WorklistRole>,
  sheet: Sheet,
): (row: Row) => Line {
  const cell = cellReader(columns);
  const roles = new Set(columns.map(({ role }) => role));
  const totals = totalsColumns(columns);
  const isBlankUnsigned = isDatedBySignature(columns) && totals.length === 0 && !roles.has('reads');
  const namesStudies = (['modality', 'description', 'accession', 'patient'] as const).some((role) =>
    roles.has(role),
  );

  function workByModality(row: Row, hundredths: number | null): Work[] | string {
    const work: Work[] = hundredths
      ? [{ modality: null, reads: null, statReads: null, hundredths }]
      : [];
    for (const { index, letter, modality } of totals) {
      const reads = wholeNumberIn(cellAt(row, index));
      if (Number.isNaN(reads)) return `Column ${letter} must hold a whole number of reads.`;
      if (reads) work.push({ modality, reads, statReads: null, hundredths: null });
    }
    return work;
  }

  /** A row's work, or what is wrong with it. */
  function workOf(row: Row, written: WrittenDate): Work[] | string {
    const hundredths = hundredthsIn(cell(row, 'wrvus'));
    if (Number.isNaN(hundredths))
      return 'The wRVUs must be a number of zero or more, such as 1.25.';
    if (totals.length > 0) return workByModality(row, hundredths);

    const code = cell(row, 'modality');
    const modality = modalityIn(code) ?? modalityInDescription(cell(row, 'description'));
    if (!modality && !saysNothing(code))
      return 'The modality is not a known one, such as XR, CT, MR or US.';
    const oneStudy = namesStudies || written.time !== '' ? 1 : null;
    const reads = roles.has('reads') ? wholeNumberIn(cell(row, 'reads')) : oneStudy;
    if (Number.isNaN(reads)) return 'The reads must be a whole number.';
    if (reads === null && hundredths === null) return 'This row gives no reads and no wRVUs.';

    const stat = cell(row, 'stat');
    const statCount = roles.has('reads') ? wholeNumberIn(stat) : null;
    const statReads = statCount || (isStat(stat) ? reads : 0);
    if ((statReads ?? 0) > (reads ?? 0)) return 'This row has more STAT reads than reads.';
    return reads || hundredths
      ? [{ modality, reads, statReads: roles.has('stat') ? statReads : null, hundredths }]
      : [];
  }

  /** Equal rows that name no study or patient may well be two studies. */
  function studyOf(row: Row): number | null {
    const accession = cell(row, 'accession');
    // A spreadsheet rounds long numbers to the likes of 1.23457E+15, which many studies then share.
    const isWhole = !saysNothing(accession) && !/^\d([.,]\d+)?e\+\d+$/i.test(accession);
    if (isWhole) return fingerprint(accession.toUpperCase());
    return cell(row, 'patient') ? fingerprint(row.cells.join('\t')) : null;
  }

  return (row) => {
    const unnamed = { row: row.number, radiologist: '' };
    const day = cell(row, 'day');
    const written = dateIn(day);
    const isStudy = (): boolean =>
      /^\S+$/.test(cell(row, 'modality')) &&
      modalityIn(cell(row, 'modality')) !== null &&
      day === '';
    if (!written && !isStudy() && isNotData(row, header)) return { ...unnamed, reason: 'notData' };
    // Its cells have moved, so a patient's name may stand where the radiologist's should.
    if (overflows(row, header, sheet)) return { ...unnamed, problem: overflowProblem };

    const name = cell(row, 'radiologist');
    const line = { row: row.number, radiologist: saysNothing(name) ? '' : name };
    if (isNotAStudy(cell(row, 'modality'))) return { ...line, reason: 'notAStudy' };
    if (unsignedStatus.test(cell(row, 'status')) || (isBlankUnsigned && saysNothing(day)))
      return { ...line, reason: 'unsigned' };
    if (!written) return { ...line, problem: dateProblem(day) };
    const work = workOf(row, written);
    return typeof work === 'string'
      ? { ...line, problem: work }
      : { ...line, written: { ...written, time: '' }, study: studyOf(row), work };
  };
}
