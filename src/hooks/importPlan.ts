import { useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import type { Charge } from '@/helpers/rules/fees';
import type { Reading } from '@/helpers/rules/formReading';
import {
  costOfPostings,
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
  /** If every place fills. Nothing while an answer is missing. */
  cost: Charge;
  change(changes: Partial<GroupForm>): void;
}

/** What was typed for each group, by its id. */
export type Answers = Record<string, Partial<GroupForm>>;
export type AnswerState = [Answers, Dispatch<SetStateAction<Answers>>];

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

function outcomeOf(
  group: ShiftGroup,
  form: GroupForm,
  setting: ImportSetting,
): Pick<PlannedGroup, 'form' | 'postings' | 'cost'> {
  const postings = postingsOf(group, form, setting);
  return { form, postings, cost: costOfPostings(postings.value ?? []) };
}

/** What importing a schedule would do, given the answers so far. */
export function useImportPlan(
  rota: Rota,
  setting: ImportSetting,
  [answers, setAnswers]: AnswerState,
): ImportPlan {
  const { facility, sites, posted, today } = setting;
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

  // Kept apart from the answers, so that a keystroke does not work out and redraw the whole file.
  const asRead = useMemo(() => {
    const known = { facility, sites, posted, today };
    return shifts.groups.map((group): PlannedGroup => {
      const suggested = suggestedForm(group, known);
      return {
        ...{ group, suggested },
        ...outcomeOf(group, { ...suggested, rateUnit: suggested.rateUnit ?? sharedUnit }, known),
        change: (changes) =>
          setAnswers((all) => ({ ...all, [group.id]: { ...all[group.id], ...changes } })),
      };
    });
  }, [shifts, sharedUnit, facility, sites, posted, today, setAnswers]);
  const groups = asRead.map((planned) => {
    const { group, form } = planned;
    const answer = answers[group.id];
    return answer ? { ...planned, ...outcomeOf(group, { ...form, ...answer }, setting) } : planned;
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
