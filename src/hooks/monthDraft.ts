import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import * as z from 'zod';
import type { EntryTerms } from '@/helpers/rules/entryErrors';
import { monthsIn, without, type GridDraft } from '@/helpers/rules/monthDraft';
import { draftOfWorklist, type WorklistDraft } from '@/helpers/rules/worklistDraft';
import { worklistLimits } from '@/helpers/tables/limits';
import type { Day } from '@/types/fields';
import type { Worklist, WorklistOptions, WorklistRole } from '@/types/tables';
import { modalities } from '@/types/vocabulary';
import { useRemembered } from './remembered';
import { useTableFile } from './tableFile';

const storedDraft = z.record(z.string(), z.string());

/** An agreement's unsent grid, of any month. Undefined until the device has read it back. */
export function useGridDraft(
  agreementId: string,
): [GridDraft | undefined, (draft: GridDraft) => void] {
  const [draft, remember] = useRemembered(`timesheet/${agreementId}`, storedDraft);
  return [
    draft === null ? {} : draft,
    (next) => remember(Object.keys(next).length > 0 ? next : null),
  ];
}

type Choices = Pick<WorklistOptions, 'radiologist'>;

export interface WorklistFile {
  file: ReturnType<typeof useTableFile<WorklistRole, Worklist, Choices>>;
  filled: WorklistDraft | undefined;
}

/** Reads a worklist, and gives `onFill` the draft with the file's counts in it. */
export function useWorklist(
  terms: EntryTerms,
  today: Day,
  draft: GridDraft,
  onFill: (draft: GridDraft, months: string[]) => void,
): WorklistFile {
  const file = useTableFile<WorklistRole, Worklist, Choices>({
    name: 'worklist',
    limits: worklistLimits,
    sharedRoles: ['patient', ...modalities],
    async read(bytes, options) {
      const { readWorklist } = await import('@/helpers/tables/readWorklist');
      return readWorklist(bytes, { ...options, today });
    },
  });
  const { result } = file;
  const filled = useMemo(
    () => result && draftOfWorklist(result.counts, terms, today),
    [result, terms, today],
  );
  const last = useRef<{ keys: string[]; before: GridDraft }>(undefined);

  const fill = useEffectEvent(() => {
    // Correcting a column reads the file again, and what the earlier reading put in must go.
    const { keys = [], before = {} } = last.current ?? {};
    const restored = Object.entries(before).filter(([key]) => keys.includes(key));
    const rest = { ...without(draft, keys), ...Object.fromEntries(restored) };
    last.current = filled && { keys: Object.keys(filled.draft), before: rest };
    if (filled) onFill({ ...rest, ...filled.draft }, monthsIn(filled.draft));
  });
  useEffect(() => fill(), [result]);
  return { file, filled };
}
