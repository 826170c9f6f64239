import type {
  TableProblem,
  Worklist,
  WorklistOptions,
  WorklistRole,
  WorklistSheet,
} from '@/types/tables';
import { openingRows, type Layout } from './cells/columns';
import { firstSpellings } from './cells/words';
import { readTable } from './file/readTable';
import type { Row, Sheet } from './file/rows';
import { worklistLimits } from './limits';
import { countWork, nameKey } from './worklist/countWork';
import { findWorklistLayout, missingColumn, uncountedColumns } from './worklist/worklistColumns';
import { lineReader, type Line } from './worklist/worklistRows';

interface Tally {
  layout: Layout<WorklistRole>;
  problems: TableProblem[];
  lines: Line[];
  add(row: Row): void;
}

/** The opening rows settle the columns. Every row after them is boiled down as it arrives. */
function startTally(opening: Row[], sheet: Sheet, options: WorklistOptions): Tally {
  const layout = findWorklistLayout(opening, options);
  const body = opening.filter(({ number }) => number >= layout.firstRow);
  const missing = missingColumn(layout.columns);
  const lineOf = lineReader(layout, sheet);
  const spell = firstSpellings(nameKey);
  const lines: Line[] = [];
  function add(row: Row): void {
    if (missing) return;
    const line = lineOf(row);
    line.radiologist = spell(line.radiologist);
    lines.push(line);
  }
  body.forEach(add);
  return {
    layout,
    lines,
    add,
    problems: missing ? [{ row: null, message: missing }] : uncountedColumns(body, layout),
  };
}

async function interpret(sheet: Sheet, options: WorklistOptions): Promise<WorklistSheet> {
  const opening: Row[] = [];
  let tally: Tally | undefined;
  const read = await sheet.read((row) => {
    if (tally) tally.add(row);
    else if (opening.push(row) === openingRows) tally = startTally(opening, sheet, options);
  });
  tally ??= startTally(opening, sheet, options);

  const counted = countWork(tally.lines, options);
  const problems = [...tally.problems, ...read.problems, ...counted.problems];
  if (counted.counts.length === 0 && problems.length === 0) {
    problems.push({
      row: null,
      message: 'No signed studies were found. Check the export and its columns.',
    });
  }
  return { ...counted, problems, columns: tally.layout.columns, layoutKey: tally.layout.layoutKey };
}

/** Counts a worklist by day and modality. It has one row for each study, or totals by day. */
export function readWorklist(
  bytes: Uint8Array | ArrayBuffer,
  options: WorklistOptions = {},
): Promise<Worklist> {
  return readTable<WorklistSheet>(bytes, options, {
    limits: worklistLimits,
    interpret: (sheet) => interpret(sheet, options),
    hasResult: ({ counts, needsRadiologist }) => counts.length > 0 || needsRadiologist,
    blank: () => ({
      counts: [],
      problems: [],
      leftOut: [],
      columns: [],
      layoutKey: null,
      dateOrder: null,
      radiologists: [],
      needsRadiologist: false,
      readsWithoutWrvus: 0,
    }),
  });
}
