import { useEffect, useMemo } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { userStorage } from '@/helpers/device/userStorage';
import { ofAnyRelease } from '@/types/stored';
import { useAccount } from './account';

/**
 * Keeps a form's values on the device as they are typed, and puts them back when it next opens.
 * The name is `kind/subject`. Gives the function that forgets them, for once they have been sent.
 */
export function useStoredForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  name: string,
  schema: z.ZodType<Partial<Values>>,
): () => Promise<void> {
  const userId = useAccount().user.id;
  const storage = useMemo(() => userStorage(userId), [userId]);
  const { getValues, reset, subscribe } = form;

  useEffect(() => {
    let isUntouched = true;
    const asOpened = JSON.stringify(getValues());
    void storage.read(name, z.looseObject({})).then((stored) => {
      if (!stored || !isUntouched) return;
      // A field that is newer than the stored form starts as it does in a fresh one.
      const { data } = ofAnyRelease(schema).safeParse({ ...getValues(), ...stored });
      if (data) reset(data as Values, { keepDefaultValues: true });
    });
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values, type }) {
        // From the first keystroke on, also what the form fills in by itself.
        if (type === 'change') isUntouched = false;
        if (isUntouched) return;
        const isAsOpened = JSON.stringify(values) === asOpened;
        // A full device loses only the copy: the form itself still holds the values.
        (isAsOpened ? storage.remove(name) : storage.write(name, values)).catch(() => undefined);
      },
    });
    return () => {
      isUntouched = false;
      unsubscribe();
    };
  }, [storage, name, schema, getValues, reset, subscribe]);

  return () => storage.remove(name);
}
