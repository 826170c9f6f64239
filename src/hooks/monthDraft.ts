import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import * as z from 'zod';
import type { EntryTerms } from '@/helpers/rules/entryErrors';
import { gridOf, monthsIn, withoutMonth, type GridDraft } from '@/helpers/rules/monthDraft';
import {
  countReplaced,
  draftOfWorklist,
  noFilling,
  refill,
  type WorklistDraft,
} from '@/helpers/rules/worklistDraft';
import { worklistLimits } from '@/helpers/tables/limits';
import type { Agreement } from '@/types/agreements';
import type { Day } from '@/types/fields';
import type { Worklist, WorklistOptions, WorklistRole } from '@/types/tables';
import { modalities } from '@/types/vocabulary';
import { useRemembered } from './remembered';
import { useTableFile } from './tableFile';
import { useCells } from './timesheets';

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

/** Another month with unsent work. One that only repeats the timesheet leaves the draft. */
export function useOtherUnsentMonth(
  agreement: Agreement & { today: Day },
  openMonth: string,
  draft: GridDraft,
  keep: (draft: GridDraft) => void,
): string | undefined {
  const month = monthsIn(draft).find((other) => other !== openMonth);
  const { data } = useCells(month ? { params: { id: agreement.id }, query: { month } } : null);
  useEffect(() => {
    if (!month || !data) return;
    const rows = gridOf(agreement, agreement.today, month, data.cells, draft);
    if (!rows.some(({ cells }) => cells.some(({ isChanged }) => isChanged)))
      keep(withoutMonth(draft, month));
  });
  return month;
}

type Choices = Pick<WorklistOptions, 'radiologist'>;

export interface WorklistFile {
  file: ReturnType<typeof useTableFile<WorklistRole, Worklist, Choices>>;
  filled: WorklistDraft | undefined;
  replacedCount: number;
  /** Leaves the file's counts in the draft, whereas `file.clear` takes them out. */
  close: () => void;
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
  const [filling, setFilling] = useState(noFilling);

  const fill = useEffectEvent(() => {
    if (!filled && filling === noFilling) return;
    const next = refill(draft, filling, filled?.draft ?? {});
    setFilling(next.filling);
    onFill(next.draft, monthsIn(next.filling.figures));
  });
  // oxlint-disable-next-line react/set-state-in-effect -- Once a reading, with the stored draft that it changes.
  useEffect(() => fill(), [result]);
  return {
    file,
    filled,
    replacedCount: countReplaced(draft, filling),
    close() {
      setFilling(noFilling);
      file.clear();
    },
  };
}
