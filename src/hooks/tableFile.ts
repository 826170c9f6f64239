import { useEffect, useRef, useState } from 'react';
import * as z from 'zod';
import { discardPickedFile, readPickedBytes } from '@/helpers/device/localFiles';
import { pickFile } from '@/helpers/device/pickFile';
import { sizeProblem, type TableLimits } from '@/helpers/tables/limits';
import type { PickedFile } from '@/types/files';
import type {
  ColumnChoices,
  SheetChoice,
  SheetReading,
  TableFile,
  TableOptions,
} from '@/types/tables';
import { useRemembered } from './remembered';

export interface TableKind<Role extends string, Result, Options> {
  /** Under which its column corrections are remembered. */
  name: string;
  limits: TableLimits;
  /** Roles that several columns can have. */
  sharedRoles?: Role[];
  read(
    bytes: ArrayBuffer | Uint8Array,
    options: TableOptions<Role> & Partial<Options>,
  ): Promise<Result>;
}

const correctionsByLayout = z.record(z.string(), z.record(z.string(), z.string().nullable()));
const unreadable = 'This file could not be opened. Check your connection, and choose it again.';

/** Reads a table on the device. Its bytes and rows stay in memory, and only column corrections are stored. */
export function useTableFile<
  Role extends string,
  Result extends SheetReading<Role> & SheetChoice,
  Options = object,
>(
  kind: TableKind<Role, Result, Options>,
): TableFile<Role, Result> & { choose(options: Partial<Options>): void } {
  type State = Partial<Pick<TableFile<Role, Result>, 'name' | 'result' | 'progress' | 'failure'>>;
  interface Source {
    name: string;
    bytes: ArrayBuffer | Uint8Array;
    options: TableOptions<Role>;
  }
  const [stored, store] = useRemembered(`${kind.name} columns`, correctionsByLayout);
  const remembered = (stored ?? {}) as Record<string, ColumnChoices<Role>>;
  const [{ name, result, progress, failure }, setState] = useState<State>({});
  const source = useRef<Source>(undefined);
  const reading = useRef<AbortController>(undefined);
  useEffect(() => () => reading.current?.abort(), []);

  function read(next: Source | undefined): void {
    reading.current?.abort();
    const isSameFile = next?.bytes === source.current?.bytes;
    source.current = next;
    if (!next) return setState({});
    const { signal } = (reading.current = new AbortController());
    function show(state: State): void {
      if (!signal.aborted) setState({ name: next?.name, ...state });
    }
    const onProgress = (share: number): void =>
      show({ progress: share, result: isSameFile ? result : undefined });
    onProgress(0);
    const options = { ...next.options, remembered, withExamples: true, onProgress, signal };
    kind.read(next.bytes, options as TableOptions<Role> & Partial<Options>).then(
      (table) => show({ result: table }),
      () => show({ failure: unreadable }),
    );
  }

  function choose(options: TableOptions<Role> | Partial<Options>): void {
    const { current } = source;
    // Corrections go by position, so they do not carry to another sheet.
    const kept = 'sheet' in options ? {} : current?.options;
    read(current && { ...current, options: { ...kept, ...options } });
  }

  async function open(file: PickedFile): Promise<void> {
    const tooLarge = sizeProblem(file.sizeBytes ?? 0, kind.limits);
    const bytes = tooLarge ? null : await readPickedBytes(file).catch(() => null);
    discardPickedFile(file);
    read(bytes ? { name: file.name, bytes, options: {} } : undefined);
    if (!bytes) setState({ failure: tooLarge ?? unreadable });
  }

  return {
    ...{ name, result, progress, failure, open, choose },
    async pick() {
      const file = await pickFile();
      if (file) await open(file);
    },
    paste: (text) =>
      read({ name: 'Pasted rows', bytes: new TextEncoder().encode(text), options: {} }),
    setRole(index, role) {
      const displaced = result?.columns.filter(
        (column) => role && column.role === role && !kind.sharedRoles?.includes(role),
      );
      const columns = {
        ...source.current?.options.columns,
        ...Object.fromEntries(displaced?.map((column) => [column.index, null]) ?? []),
        [index]: role,
      };
      const key = result?.layoutKey;
      if (key) store({ ...remembered, [key]: { ...remembered[key], ...columns } });
      choose({ columns });
    },
    clear: () => read(undefined),
  };
}
