import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import {
  storedDraft,
  type DraftKeeper,
  type DraftState,
  type StoredDraft,
} from '@/helpers/client/draftKeeper';
import { attemptOnDevice } from '@/helpers/client/failure';
import { userStorage } from '@/helpers/device/userStorage';
import { blankPostingForm, postingFormOf } from '@/helpers/rules/postingForm';
import { draftRoutes, type DraftSummary, type PostingForm } from '@/types/postingDrafts';
import { postingRoutes, type PostingTerms } from '@/types/postings';
import type { Outcome, Remote } from '@/types/remote';
import { useAccount, useFacility } from './account';
import { useIsOnline } from './connection';
import {
  draftPrefix,
  readFresh,
  readUnsentDraft,
  useEditorKeeper,
  useSendLeftDrafts,
} from './draftKeepers';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';

const useServerDrafts = defineRead(draftRoutes.list, ['postings', 'drafts']);
const useRemoveDraft = defineWrite(draftRoutes.remove, ['drafts']);
export const useFacilityFacts = defineRead(draftRoutes.facilityFacts, ['postings']);

export type PostingFormState = UseFormReturn<PostingForm, unknown, PostingTerms>;

export type ListedDraft = DraftSummary & { isOnDeviceOnly: boolean };

/** The facility's drafts, with this device's unsent changes in place of the server's copy. */
export function useDrafts(): {
  drafts: ListedDraft[];
  remove(id: string): Promise<Outcome<unknown>>;
} {
  const { user } = useAccount();
  const onServer = useServerDrafts({}).data;
  const removeDraft = useRemoveDraft();
  const [unsent, setUnsent] = useState<StoredDraft[]>([]);
  useSendLeftDrafts();
  useFocusEffect(
    useCallback(() => {
      void userStorage(user.id).readAll(draftPrefix, storedDraft).then(setUnsent);
      // oxlint-disable-next-line react/exhaustive-deps -- News from the server means that a copy was sent.
    }, [user.id, onServer]),
  );
  const others =
    onServer?.items.filter(({ id }) => !unsent.some((stored) => stored.id === id)) ?? [];
  return {
    drafts: [
      ...unsent.map((stored) => ({ ...stored, savedBy: user.email, isOnDeviceOnly: true })),
      ...others.map((draft) => ({ ...draft, isOnDeviceOnly: false })),
    ],
    async remove(id) {
      const outcome = await removeDraft({ params: { id } });
      if (outcome.error) return outcome;
      await userStorage(user.id).remove(draftPrefix + id);
      setUnsent((all) => all.filter((stored) => stored.id !== id));
      return outcome;
    },
  };
}

export interface DraftStart {
  draft: StoredDraft;
  /** True when the server has yet to see it. */
  isAhead: boolean;
}

/** What the address may ask for: a draft to go on with, or a posting to copy without its dates. */
export interface StartRequest {
  draft?: string;
  from?: string;
}

function draftOf(form: PostingForm, id = uuid(), knownVersions: string[] = []): StoredDraft {
  return { id, form, base: form, knownVersions, savedAt: new Date().toISOString() };
}

function startWith(...draft: Parameters<typeof draftOf>): Outcome<DraftStart> {
  return { data: { draft: draftOf(...draft), isAhead: false } };
}

/** Makes a new draft of what was entered elsewhere, and gives its id. */
export function useStartDraft(): (form: PostingForm) => Promise<Outcome<string>> {
  const { user } = useAccount();
  return async (form) => {
    const draft = draftOf(form);
    const stored = userStorage(user.id).write(draftPrefix + draft.id, draft);
    const { error } = await attemptOnDevice(stored);
    return error ? { error } : { data: draft.id };
  };
}

async function loadStart(userId: string, request: StartRequest): Promise<Outcome<DraftStart>> {
  if (request.draft) {
    const stored = await readUnsentDraft(userId, request.draft);
    if (stored) return { data: { draft: stored, isAhead: true } };
    const { data, error } = await readFresh(draftRoutes.read, { params: { id: request.draft } });
    return error ? { error } : startWith(data.form, data.id, [data.version]);
  }
  const { data, error } = await readFresh(postingRoutes.read, {
    params: { id: request.from ?? '' },
  });
  if (error) return { error };
  return startWith({
    ...postingFormOf(data),
    duplicateOf: data.id,
    schedule: null,
    expectedQuantity: '',
    holidays: null,
  });
}

/** The form to open with. A blank one does not wait for a connection that is not there. */
export function useDraftStart(request: StartRequest): Remote<DraftStart> {
  const { user } = useAccount();
  const facility = useFacility();
  const isOnline = useIsOnline();
  const remembered = useFacilityFacts({});
  const [loaded, setLoaded] = useState<Outcome<DraftStart>>();
  const isBlank = !request.draft && !request.from;
  const refresh = useCallback(
    () => loadStart(user.id, request).then(setLoaded),
    [user.id, request],
  );
  useEffect(() => {
    if (!isBlank) void refresh();
  }, [isBlank, refresh]);
  if (isBlank && !loaded && (remembered.data || remembered.failure || !isOnline))
    setLoaded(startWith(blankPostingForm(facility, remembered.data?.facts)));
  return { data: loaded?.data, failure: loaded?.error, refresh };
}

/** Calls back with a copy of the form whenever one of its values changes. */
export function useFormChanges(
  form: PostingFormState,
  onChange: (values: PostingForm) => void,
): void {
  useEffect(() => {
    let last = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const next = JSON.stringify(values);
        if (next !== last) onChange(JSON.parse((last = next)) as PostingForm);
      },
    });
  }, [form, onChange]);
}

/** Saves the form as it is typed, and puts the draft in the address so that a reload returns to it. */
export function useDraftKeeper(
  form: PostingFormState,
  { draft, isAhead }: DraftStart,
): { keeper: DraftKeeper; state: DraftState; discard(): Promise<Outcome<unknown>> } {
  const navigation = useNavigation<{ setParams(params: StartRequest): void }>();
  const removeDraft = useRemoveDraft();
  const isOnline = useIsOnline();
  const keeper = useEditorKeeper(draft, isAhead);
  const state = useSyncExternalStore(keeper.subscribe, keeper.getState);
  const isTouched = state.status !== 'untouched';

  useFormChanges(
    form,
    useCallback((values) => keeper.change(values), [keeper]),
  );
  useEffect(() => {
    if (isTouched) navigation.setParams({ draft: draft.id, from: undefined });
  }, [isTouched, navigation, draft.id]);
  useEffect(() => {
    if (isOnline) void keeper.saveNow();
  }, [isOnline, keeper]);

  return {
    keeper,
    state,
    discard: () => keeper.finish(({ id }) => removeDraft({ params: { id } })),
  };
}
