import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { discardAllLocalFiles } from '@/helpers/device/localFiles';
import { useAppStore } from './store/createStore';
import { dropOfflineCopy, restoreSession, saveOfflineCopy } from './store/offlineCopy';

const saveAfterMilliseconds = 300;

/** The copy only speeds things up, so a device that is full or refuses storage goes without. */
const goWithout = (): void => {};

/**
 * Opens the app from the device's copy, and keeps that copy current. True once the device has been
 * read. Mounted once, at the root.
 */
export function useOfflineCopy(): boolean {
  const store = useAppStore();
  const [isRead, setIsRead] = useState(false);
  useEffect(() => {
    let seen = store.getState();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function saveIfDue(): void {
      if (timer === undefined) return;
      clearTimeout(timer);
      timer = undefined;
      saveOfflineCopy(store.getState()).catch(goWithout);
    }

    const unsubscribe = store.subscribe(() => {
      const before = seen;
      const { session, lastReplies, chat } = (seen = store.getState());
      const formerId = before.session.account?.user.id;
      if (formerId && formerId !== session.account?.user.id) {
        dropOfflineCopy(formerId).catch(goWithout);
        discardAllLocalFiles();
      }
      if (
        session !== before.session ||
        lastReplies !== before.lastReplies ||
        chat.threads !== before.chat.threads
      )
        timer ??= setTimeout(saveIfDue, saveAfterMilliseconds);
    });
    const leaving = AppState.addEventListener('change', saveIfDue);
    void restoreSession(store.dispatch)
      .catch(goWithout)
      .then(() => setIsRead(true));

    return () => {
      unsubscribe();
      leaving.remove();
      saveIfDue();
    };
  }, [store]);
  return isRead;
}
