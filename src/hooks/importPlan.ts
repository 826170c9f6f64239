import { useMemo, useState } from 'react';
import type { Reading } from '@/helpers/rules/formReading';
import {
  postingsOf,
  suggestedForm,
  type GroupForm,
  type ImportedTerms,
  type ImportSetting,
} from '@/helpers/rules/groupPostings';
import {
  daysNoLongerOpen,
  newShifts,
  type NewShifts,
  type ShiftGroup,
} from '@/helpers/rules/shiftGroups';
import type { Removal } from '@/types/scheduleImports';
import type { Rota } from '@/types/tables';

export interface PlannedGroup {
  group: ShiftGroup;
  suggested: GroupForm;
  form: GroupForm;
  postings: Reading<ImportedTerms[]>;
  change(changes: Partial<GroupForm>): void;
}

export interface ImportPlan {
  shifts: NewShifts;
  groups: PlannedGroup[];
  /** The answer for every group whose rate the file gives no unit. */
  sharedUnit: GroupForm['rateUnit'];
  setSharedUnit(unit: GroupForm['rateUnit']): void;
  removable: Removal[];
  removals: Removal[];
  setRemovedIds(ids: string[]): void;
  hasAnswers: boolean;
}

/** What importing a schedule would do, given the answers so far. */
export function useImportPlan(rota: Rota, setting: ImportSetting): ImportPlan {
  const { posted, today } = setting;
  const [answers, setAnswers] = useState<Record<string, Partial<GroupForm>>>({});
  const [sharedUnit, setSharedUnit] = useState<GroupForm['rateUnit']>(null);
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const { removable, removals, shifts } = useMemo(() => {
    const stale = daysNoLongerOpen(rota, posted);
    const ticked = stale.filter(({ id }) => removedIds.includes(id));
    return {
      removable: stale,
      removals: ticked,
      shifts: newShifts(rota.shifts, posted, ticked, today),
    };
  }, [rota, posted, removedIds, today]);

  const groups = shifts.groups.map((group): PlannedGroup => {
    const suggested = suggestedForm(group, setting);
    const form = { ...suggested, rateUnit: suggested.rateUnit ?? sharedUnit, ...answers[group.id] };
    return {
      ...{ group, suggested, form },
      postings: postingsOf(group, form, setting),
      change: (changes) =>
        setAnswers((all) => ({ ...all, [group.id]: { ...all[group.id], ...changes } })),
    };
  });
  const hasAnswers = Object.keys(answers).length > 0;
  return {
    shifts,
    groups,
    sharedUnit,
    setSharedUnit,
    removable,
    removals,
    setRemovedIds,
    hasAnswers,
  };
}
