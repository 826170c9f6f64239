// What the rota and worklist readers take and give. None of it is sent to the server.
import type { Day } from './fields';
import type { PickedFile } from './files';
import type { Modality } from './vocabulary';

/** `row` counts from 1, as a spreadsheet does, and is null for the whole file. No cell is quoted. */
export interface TableProblem {
  row: number | null;
  message: string;
}

/** Rows that were understood, and rightly give nothing. */
export interface LeftOut<Reason extends string> {
  reason: Reason;
  rows: number[];
  message: string;
}

export type DateOrder = 'monthFirst' | 'dayFirst';

export interface Column<Role extends string> {
  index: number;
  letter: string;
  heading: string | null;
  role: Role | null;
  /** Only with `withExamples`. It may be a patient's detail: show it, and never keep or send it. */
  example?: string;
}

/** The user's corrections, by column index. Null ignores the column. Safe to store. */
export type ColumnChoices<Role extends string> = Record<number, Role | null>;

export interface TableOptions<Role extends string> {
  /** By default, the first sheet that gives a result. */
  sheet?: string;
  columns?: ColumnChoices<Role>;
  /** Earlier corrections by `layoutKey`. `columns` goes on top of them. */
  remembered?: Record<string, ColumnChoices<Role>>;
  dateOrder?: DateOrder;
  withExamples?: boolean;
  /** Given a share from 0 to 1. The reader then pauses, so that the screen can paint. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
}

/** What is learned from one sheet. */
export interface SheetReading<Role extends string> {
  problems: TableProblem[];
  columns: Column<Role>[];
  /** A hash of the headings, the same for next month's file. Safe to store. */
  layoutKey: string | null;
  /** How dates such as 4/5 were read. Null if there are none. */
  dateOrder: DateOrder | null;
}

export interface SheetChoice {
  /** A workbook's visible sheets. Text has none. */
  sheets: string[];
  sheet: string | null;
}

/** A modality as a role is a column of that modality's daily totals. */
export type WorklistRole =
  | 'day'
  | 'modality'
  | 'description'
  | 'accession'
  | 'patient'
  | 'radiologist'
  | 'status'
  | 'stat'
  | 'reads'
  | 'wrvus'
  | Modality;

export type WorklistReason =
  | 'repeat'
  | 'notAStudy'
  | 'unsigned'
  | 'otherRadiologist'
  | 'noRadiologist'
  | 'notData';

export interface WorkCount {
  day: Day;
  modality: Modality | null;
  /** Null only where the file gives a day's wRVUs as one sum. */
  reads: number | null;
  /** How many of `reads` were STAT. */
  statReads: number | null;
  wrvus: number | null;
}

export interface WorklistOptions extends TableOptions<WorklistRole> {
  /** One of the result's `radiologists`. */
  radiologist?: string;
  /** For dates with no year. By default, the device's day. */
  today?: Day;
}

export interface WorklistSheet extends SheetReading<WorklistRole> {
  counts: WorkCount[];
  leftOut: LeftOut<WorklistReason>[];
  /** Colleagues' names: show them, and never keep or send them. */
  radiologists: string[];
  needsRadiologist: boolean;
  /** Counted reads for which the file gives no wRVUs. */
  readsWithoutWrvus: number;
}

export type Worklist = WorklistSheet & SheetChoice;

/** `shift` is a grid's column: its heading names the shift, and its cells say who has it. */
export type RotaRole =
  | 'day'
  | 'endDay'
  | 'name'
  | 'site'
  | 'start'
  | 'end'
  | 'hours'
  | 'rate'
  | 'hourlyRate'
  | 'shiftRate'
  | 'staff'
  | 'status'
  | 'isOpen'
  | 'isFilled'
  | 'count'
  | 'shift';

export type RotaReason = 'notOpen' | 'unmarked' | 'notData';

export interface RotaShift {
  day: Day;
  name: string | null;
  site: string | null;
  startTime: string | null;
  endTime: string | null;
  hours: number | null;
  rateCents: number | null;
  /** Null unless the rate's heading or its cell says which. */
  rateUnit: 'hour' | 'shift' | null;
}

export type RotaOptions = TableOptions<RotaRole>;

export interface RotaSheet extends SheetReading<RotaRole> {
  shifts: RotaShift[];
  /** Those in which the file has a date, open or not. */
  months: string[];
  leftOut: LeftOut<RotaReason>[];
  /** `blocks` has its dates across the page, and so no columns to correct. */
  layout: 'list' | 'grid' | 'blocks' | null;
  /** What was taken as open. */
  openBy: 'everyRow' | 'marks' | 'emptyCells' | null;
}

export type Rota = RotaSheet & SheetChoice;

/** A file or pasted text that a screen is reading. */
export interface TableFile<Role extends string, Result = SheetReading<Role> & SheetChoice> {
  name: string | undefined;
  result: Result | undefined;
  /** A share from 0 to 1, while it is being read. */
  progress: number | undefined;
  /** Why it could not be opened at all. */
  failure: string | undefined;
  open(file: PickedFile): Promise<void>;
  pick(): Promise<void>;
  paste(text: string): void;
  setRole(index: number, role: Role | null): void;
  choose(options: Pick<TableOptions<Role>, 'sheet' | 'dateOrder'>): void;
  clear(): void;
}
