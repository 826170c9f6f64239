import type { TableLimits } from '../limits';
import { daysFrom1900To1904, readNumberKinds } from './numberFormats';
import type { Pace } from './pace';
import { askForTable, Refusal } from './Refusal';
import type { Merge, Sheet } from './rows';
import { readSharedStrings, sheetListener, type Lookups } from './sheetCells';
import { partReader, type ReadPart } from './xmlParts';
import { zipEntries } from './zipEntries';

interface Part {
  id: string;
  kind: string;
  path: string;
}

const workbookPath = 'xl/workbook.xml';

async function listParts(readPart: ReadPart): Promise<Part[]> {
  const parts: Part[] = [];
  await readPart('xl/_rels/workbook.xml.rels', {
    open(tag, attributes) {
      if (tag !== 'Relationship') return;
      const { Id = '', Type = '', Target = '' } = attributes();
      const path = Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`;
      parts.push({ id: Id, kind: Type.slice(Type.lastIndexOf('/') + 1), path: path.toLowerCase() });
    },
  });
  return parts;
}

/** The visible sheets of an XLSX file. */
export async function openWorkbook(
  bytes: Uint8Array,
  limits: TableLimits,
  pace: Pace,
): Promise<Sheet[]> {
  const entries = zipEntries(bytes);
  if (!entries.has(workbookPath))
    throw new Refusal(`This file is not an XLSX workbook. ${askForTable}`);
  const readPart = partReader(entries, limits, pace);

  const lookups: Lookups = { strings: [], kinds: [], epochDays: 0 };
  const sheetPaths = new Map<string | undefined, string>();
  for (const { id, kind, path } of await listParts(readPart)) {
    if (kind === 'worksheet') sheetPaths.set(id, path);
    // Some writers list these two whether or not they wrote them.
    if (!entries.has(path)) continue;
    if (kind === 'styles') lookups.kinds = await readNumberKinds(readPart, path);
    if (kind === 'sharedStrings') lookups.strings = await readSharedStrings(readPart, path);
  }

  const sheetAt = (name: string, path: string): Sheet => ({
    name,
    splitsOnCommas: false,
    async read(onRow) {
      const merges: Merge[] = [];
      await readPart(
        path,
        sheetListener(lookups, onRow, (merge) => merges.push(merge)),
      );
      return { problems: [], merges };
    },
  });

  const sheets: Sheet[] = [];
  await readPart(workbookPath, {
    open(tag, attributes, decode) {
      const { name = '', state = 'visible', date1904, ...others } = attributes();
      if (date1904 === '1' || date1904 === 'true') lookups.epochDays = daysFrom1900To1904;
      const path = sheetPaths.get(Object.entries(others).find(([key]) => key.endsWith(':id'))?.[1]);
      if (tag === 'sheet' && state === 'visible' && path) sheets.push(sheetAt(decode(name), path));
    },
  });
  return sheets;
}
