import { useCallback, useEffect, useState } from 'react';
import * as z from 'zod';
import { peekUserStorage, userStorage } from '@/helpers/device/userStorage';
import { useAccount } from './account';

/** Text that this device keeps for the user. It is undefined until it has been read back. */
export function useRememberedText(name: string): [string | undefined, (text: string) => void] {
  const userId = useAccount().user.id;
  const [text, setText] = useState(() => {
    const stored = peekUserStorage(userId, name, z.string());
    return stored && (stored.value ?? '');
  });

  useEffect(() => {
    void userStorage(userId)
      .read(name, z.string())
      .catch(() => undefined)
      .then((stored) => setText((typed) => typed ?? stored ?? ''));
  }, [userId, name]);

  const remember = useCallback(
    (next: string) => {
      setText(next);
      const storage = userStorage(userId);
      // On a full device it still lasts for as long as the screen does.
      (next === '' ? storage.remove(name) : storage.write(name, next)).catch(() => {});
    },
    [userId, name],
  );
  return [text, remember];
}
