import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { callRoute, type RouteInput } from '@/helpers/client/callRoute';
import { DraftKeeper, storedDraft, type StoredDraft } from '@/helpers/client/draftKeeper';
import { userStorage } from '@/helpers/device/userStorage';
import type { ReplyOf, RouteContract } from '@/types/contract';
import { draftRoutes } from '@/types/postingDrafts';
import type { Outcome } from '@/types/remote';
import { useAccount } from './account';
import { useIsOnline } from './connection';
import { defineWrite } from './store/defineWrite';

const useSaveDraft = defineWrite(draftRoutes.save, ['drafts']);

export const draftPrefix = 'posting-draft/';

// A draft has one keeper at a time: two would take each other's saves for a colleague's.
const inEditors = new Set<DraftKeeper>();
let sending = Promise.resolve();

/** Past the cache: going on from a cached copy would undo whatever was saved since. */
export function readFresh<C extends RouteContract>(
  contract: C,
  input: RouteInput,
): Promise<Outcome<ReplyOf<C>>> {
  return callRoute(contract, input) as Promise<Outcome<ReplyOf<C>>>;
}

/** The device's unsent copy of a draft, once nothing is sending it. */
export async function readUnsentDraft(
  userId: string,
  id: string,
): Promise<StoredDraft | undefined> {
  await sending;
  return userStorage(userId).read(draftPrefix + id, storedDraft);
}

function useMakeKeeper(): (draft: StoredDraft, isAhead: boolean) => DraftKeeper {
  const { user } = useAccount();
  const saveDraft = useSaveDraft();
  return useCallback(
    (draft, isAhead) => {
      const storage = userStorage(user.id);
      const params = { id: draft.id };
      return new DraftKeeper(draft, isAhead, {
        keep: (stored) => storage.write(draftPrefix + draft.id, stored),
        forget: () => storage.remove(draftPrefix + draft.id),
        save: (body) => saveDraft({ params, body }),
        read: () => readFresh(draftRoutes.read, { params }),
      });
    },
    [saveDraft, user.id],
  );
}

/** An open editor's keeper, which saves once more as the editor closes. */
export function useEditorKeeper(draft: StoredDraft, isAhead: boolean): DraftKeeper {
  const makeKeeper = useMakeKeeper();
  const keeper = useMemo(() => makeKeeper(draft, isAhead), [makeKeeper, draft, isAhead]);
  useEffect(() => {
    inEditors.add(keeper);
    return () => void keeper.saveAndStop().then(() => inEditors.delete(keeper));
  }, [keeper]);
  return keeper;
}

/** Sends the drafts that were left unsent. One that meets a colleague's changes waits to be opened. */
export function useSendLeftDrafts(): void {
  const { user } = useAccount();
  const makeKeeper = useMakeKeeper();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isOnline) return;
    async function send(): Promise<void> {
      const beingEdited = [...inEditors].map(({ draft }) => draft.id);
      for (const draft of await userStorage(user.id).readAll(draftPrefix, storedDraft))
        if (!beingEdited.includes(draft.id)) await makeKeeper(draft, true).saveAndStop();
    }
    // A draft that the device fails to read or erase stays there for the next try.
    sending = sending.then(send).catch(() => {});
  }, [isOnline, isFocused, makeKeeper, user.id]);
}
