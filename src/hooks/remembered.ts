import { useCallback, useEffect, useState } from 'react';
import * as z from 'zod';
import { peekUserStorage, userStorage } from '@/helpers/device/userStorage';
import { useAccount } from './account';

/** A screen can be open twice, one over the other, and both must show the same. */
const listeners = new Set<(name: string, value: unknown) => void>();

/** A value that this device keeps for the user: null for none, and undefined until it is read back. */
export function useRemembered<Value>(
  name: string,
  schema: z.ZodType<Value>,
): [Value | null | undefined, (value: Value | null) => void] {
  const userId = useAccount().user.id;
  const [value, setValue] = useState<Value | null | undefined>(() => {
    const stored = peekUserStorage(userId, name, schema);
    return stored && (stored.value ?? null);
  });

  useEffect(() => {
    void userStorage(userId)
      .read(name, schema)
      .catch(() => undefined)
      .then((stored) =>
        setValue((entered) => (entered === undefined ? (stored ?? null) : entered)),
      );
    function follow(changed: string, next: unknown): void {
      if (changed === name) setValue(next as Value | null);
    }
    listeners.add(follow);
    return () => void listeners.delete(follow);
  }, [userId, name, schema]);

  const remember = useCallback(
    (next: Value | null) => {
      for (const tell of listeners) tell(name, next);
      const storage = userStorage(userId);
      // On a full device it still lasts for as long as the screen does.
      (next === null ? storage.remove(name) : storage.write(name, next)).catch(() => {});
    },
    [userId, name],
  );
  return [value, remember];
}

const anyText = z.string();

export function useRememberedText(name: string): [string | undefined, (text: string) => void] {
  const [text, remember] = useRemembered(name, anyText);
  return [text === null ? '' : text, useCallback((next) => remember(next || null), [remember])];
}
