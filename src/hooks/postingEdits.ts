import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import * as z from 'zod';
import { storedPostingForm, type StoredDraft } from '@/helpers/client/draftKeeper';
import { attemptOnDevice } from '@/helpers/client/failure';
import { userStorage } from '@/helpers/device/userStorage';
import { postingFormOf } from '@/helpers/rules/postingForm';
import { asEditOf, changedFields } from '@/helpers/rules/postingFormChanges';
import type { PostingForm } from '@/types/postingDrafts';
import { postingRoutes } from '@/types/postings';
import type { Outcome } from '@/types/remote';
import { useAccount } from './account';
import { readFresh } from './draftKeepers';
import { useFormChanges, type PostingFormState } from './postingDrafts';

/** Changes to a posting that are not saved yet, with the posting as it was when they began. */
const storedEdit = z.object({ base: storedPostingForm, form: storedPostingForm });
export type StoredEdit = z.infer<typeof storedEdit>;

const isSame = (one: PostingForm, other: PostingForm): boolean =>
  changedFields(one, other).length === 0;
const nameOf = (postingId: string): string => `posting-edit/${postingId}`;

/** Undefined while the device is being read, and null when it has none. */
export function useStoredEdit(postingId: string): StoredEdit | null | undefined {
  const { user } = useAccount();
  const [stored, setStored] = useState<StoredEdit | null>();
  useFocusEffect(
    useCallback(() => {
      void userStorage(user.id)
        .read(nameOf(postingId), storedEdit)
        .then((edit) => setStored(edit ?? null));
    }, [user.id, postingId]),
  );
  return stored;
}

/** Keeps what a published draft's posting lacks as unsaved changes to it. */
export function useKeepAsEdit(): (draft: StoredDraft) => Promise<Outcome<unknown>> {
  const { user } = useAccount();
  return async (draft) => {
    const { data, error } = await readFresh(postingRoutes.read, { params: { id: draft.id } });
    if (error) return { error };
    const posted = postingFormOf(data);
    const edit = asEditOf(posted, draft);
    if (isSame(posted, edit.form)) return { data };
    return attemptOnDevice(userStorage(user.id).write(nameOf(draft.id), edit));
  };
}

interface EditKeeper {
  /** The posting as it was when the changes began. */
  base: PostingForm;
  setBase(base: PostingForm): void;
  /** Call it once the changes are saved. */
  forget(): Promise<void>;
}

/** Keeps unsaved changes on the device. A form with none follows `posted` as colleagues edit it. */
export function useEditKeeper(
  postingId: string,
  form: PostingFormState,
  posted: PostingForm,
  stored: StoredEdit | null,
): EditKeeper {
  const { user } = useAccount();
  const [base, setBase] = useState(stored?.base ?? posted);
  const isSaved = useRef(false);
  const keep = useCallback(
    (values: PostingForm) => {
      const storage = userStorage(user.id);
      const hasChanges = !isSaved.current && !isSame(base, values);
      void (hasChanges
        ? storage.write(nameOf(postingId), { base, form: values })
        : storage.remove(nameOf(postingId)));
    },
    [base, postingId, user.id],
  );
  useFormChanges(form, keep);
  useEffect(() => keep(form.getValues()), [form, keep]);

  useLayoutEffect(() => {
    const values = form.getValues();
    if (isSame(base, posted) || !(isSame(base, values) || isSame(posted, values))) return;
    form.reset(posted);
    // oxlint-disable-next-line react/set-state-in-effect -- It must change together with the form's values.
    setBase(posted);
  }, [base, form, posted]);

  return {
    base,
    setBase,
    forget() {
      isSaved.current = true;
      return userStorage(user.id).remove(nameOf(postingId));
    },
  };
}
