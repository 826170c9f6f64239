import type { Column, TableProblem, WorklistOptions, WorklistRole } from '@/types/tables';
import { modalities, type Modality } from '@/types/vocabulary';
import {
  findLayout,
  headingKey,
  mostly,
  named,
  type Layout,
  type Vocabulary,
} from '../cells/columns';
import { wholeNumberIn } from '../cells/numbers';
import { isDate } from '../cells/writtenDates';
import { cellAt, type Row } from '../file/rows';
import { modalityIn, modalityNames } from './modalities';

const signed =
  '(report )?(final|finali[sz]ed|final signed|signed|sign|sign off|signed off|signature|verified|approved)';
const read = '(read|reported|report|interpreted|interpretation|dictated)';
const when = '(date|date time|date and time|time|timestamp|dt|dttm|at|on)';
const dateOf = (event: string): string => `${event} ${when}|${when} (of )?${event}`;
const signedDate = named(dateOf(signed), '(report )?(signed|finali[sz]ed)');
const readDate = named(dateOf(read), 'reported');
const doctor = '(radiologist|rad|physician|provider|doctor|md)( name)?';
const studies = '(reads|studies|exams|cases|reports)';

const vocabulary: Vocabulary<WorklistRole> = {
  names: [
    ['day', signedDate],
    ['day', readDate],
    ['day', named('(work |shift )?date', 'date time', 'timestamp')],
    [
      'day',
      named(
        dateOf('(exam |study )?(completed|performed)'),
        dateOf('(study|exam|service|procedure)'),
        'dos',
      ),
    ],
    ['day', named('day')],
    [
      'modality',
      named('(exam |study )?modality( code| type| name)?', 'modalities( in study)?', 'mod'),
    ],
    [
      'description',
      named('(exam|study|procedure)( description| desc| name| type)?', 'description'),
    ],
    ['accession', named('(accession|acc)( number| num| no| id)?')],
    ['accession', named('(study|exam) (instance )?(u?id|number)')],
    ['patient', named('(patient )?mrn', 'patient( id| name)?', 'medical record number')],
    ['radiologist', named(`${signed} by`, `(signing|finali[sz]ing|final) ${doctor}`, 'signer')],
    [
      'radiologist',
      named(
        `${read} by`,
        `(reading|interpreting|reporting) ${doctor}`,
        '(radiologist|rad|reader)( name)?',
      ),
    ],
    ['radiologist', named(doctor, 'attending')],
    ['status', named('(report|result) status')],
    ['status', named('(exam |study )?status')],
    ['stat', named('(is )?stat( flag| count)?', `stat ${studies}`, 'stats')],
    ['stat', named('(exam |study |order |reading )?(priority|urgency)')],
    [
      'reads',
      named(
        `(number of |no of |total )?${studies}( read)?`,
        '(read |study |exam )?count',
        'volume|quantity|qty',
      ),
    ],
    ['wrvus', named('(total )?(w|work|work professional) rvus?( value| total)?', 'rvus? work')],
    ['wrvus', named('rvus?')],
    ...modalities.map((modality): [Modality, RegExp] => [
      modality,
      named(`(${modalityNames[modality]})( ${studies}| count)?`),
    ]),
  ],
  repeatable: modalities,
};

export function totalsColumns(
  columns: Column<WorklistRole>[],
): { index: number; letter: string; modality: Modality }[] {
  return columns.flatMap(({ index, letter, role }) =>
    modalities
      .filter((modality) => modality === role)
      .map((modality) => ({ index, letter, modality })),
  );
}

/** If so, a study with no date is one that nobody has signed. */
export function isDatedBySignature(columns: Column<WorklistRole>[]): boolean {
  const key = headingKey(columns.find(({ role }) => role === 'day')?.heading ?? '');
  return signedDate.test(key) || readDate.test(key);
}

export function findWorklistLayout(rows: Row[], options: WorklistOptions): Layout<WorklistRole> {
  return findLayout(rows, vocabulary, options, (columns, valuesOf, chosen) => {
    const withRole = (wanted: WorklistRole): Column<WorklistRole> | undefined =>
      columns.find(({ role }) => role === wanted);

    // "Signed Time" may hold the hour alone, beside a "Signed Date" or a "Date".
    const day = withRole('day');
    if (day && mostly(valuesOf(day), (value) => /^\d\d?:\d\d/.test(value))) {
      day.role = null;
      const [dated] = vocabulary.names.flatMap(([role, pattern]) =>
        columns.filter(
          (column) =>
            role === 'day' &&
            pattern.test(headingKey(column.heading ?? '')) &&
            valuesOf(column).some(isDate),
        ),
      );
      if (dated) dated.role = 'day';
    }

    const isCode = (value: string): boolean => !/[ ,]/.test(value) && modalityIn(value) !== null;
    const modality =
      withRole('modality') ??
      columns.find((column) => !column.role && mostly(valuesOf(column), isCode));
    if (modality) modality.role = 'modality';

    // In a list of studies, "MR #" and "Pt" are no modality's totals.
    const isList = modality || withRole('accession') || chosen.includes('modality');
    const totals = columns.filter(({ role }) => modalities.some((one) => one === role));
    if (isList) for (const column of totals) column.role = null;
    // Beside totals by modality, a day's one count of reads or of STAT reads belongs to none of them.
    else if (totals.length > 0)
      for (const column of [withRole('reads'), withRole('stat')]) if (column) column.role = null;
  });
}

/** Why nothing can be counted with these columns. */
export function missingColumn(columns: Column<WorklistRole>[]): string | null {
  const has = (...roles: WorklistRole[]): boolean =>
    columns.some(({ role }) => role && roles.includes(role));
  if (!has('day'))
    return 'No column of dates was found. Choose the one that says when each study was signed.';
  return has('modality', 'description', 'accession', 'reads', 'wrvus', ...modalities)
    ? null
    : 'No column of modalities, reads or wRVUs was found. Choose what the columns hold.';
}

/** Among totals by modality, a column of numbers with an unknown heading is work that would be lost. */
export function uncountedColumns(
  rows: Row[],
  { columns, corrected, header }: Layout<WorklistRole>,
): TableProblem[] {
  if (totalsColumns(columns).length === 0) return [];
  const isNoWork = named('.*(total|sum|hours|week).*', studies, 'all|count|day|id|');
  return columns
    .filter(
      ({ role, index, heading }) =>
        !role && !corrected.includes(index) && !isNoWork.test(headingKey(heading ?? '')),
    )
    .filter(({ index }) => rows.some((row) => wholeNumberIn(cellAt(row, index))))
    .map(({ letter }) => ({
      row: header?.number ?? null,
      message: `Column ${letter} names no modality, so its numbers were not counted. Choose what it holds.`,
    }));
}
