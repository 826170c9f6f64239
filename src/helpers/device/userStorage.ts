import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { withNewFields } from '@/types/stored';
import { readAtOnce } from './readAtOnce';

/**
 * Written with every value. Drafts and held messages must open in every later release. New fields
 * are filled in on reading; for any other change, raise this together with code that reads the old form.
 */
const version = 1;
const envelope = z.object({ version: z.literal(version), value: z.unknown() });

export interface UserStorage {
  /** Undefined when nothing is stored under the name, or what is there does not fit the schema. */
  read<T>(name: string, schema: z.ZodType<T>): Promise<T | undefined>;
  /** Every readable value whose name starts so, in the order of their names. */
  readAll<T>(namePrefix: string, schema: z.ZodType<T>): Promise<T[]>;
  names(): Promise<string[]>;
  /** Rejects when the device is full. */
  write(name: string, value: unknown): Promise<void>;
  remove(name: string): Promise<void>;
}

/** A screen may save as it closes, which would put back what signing out had just cleared. */
const cleared = new Set<string>();

function keyOf(userId: string, name: string): string {
  return `user/${userId}/${name}`;
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
}

function open<T>(text: string | null, schema: z.ZodType<T>): T | undefined {
  if (text === null) return undefined;
  try {
    return schema.parse(withNewFields(schema, envelope.parse(JSON.parse(text)).value));
  } catch {
    return undefined;
  }
}

/**
 * What this device keeps for one user. Signing out clears it; an expired sign-in leaves it. Name
 * the user's own work `kind/subject`, and signing out asks before it is erased.
 */
export function userStorage(userId: string): UserStorage {
  return {
    read: async (name, schema) => open(await AsyncStorage.getItem(keyOf(userId, name)), schema),
    async readAll(namePrefix, schema) {
      const entries = await AsyncStorage.multiGet(await keysUnder(keyOf(userId, namePrefix)));
      return entries.flatMap(([, text]) => {
        const value = open(text, schema);
        return value === undefined ? [] : [value];
      });
    },
    async names() {
      const prefix = keyOf(userId, '');
      return (await keysUnder(prefix)).map((key) => key.slice(prefix.length));
    },
    async write(name, value) {
      if (cleared.has(userId)) return;
      await AsyncStorage.setItem(keyOf(userId, name), JSON.stringify({ version, value }));
    },
    remove: (name) => AsyncStorage.removeItem(keyOf(userId, name)),
  };
}

/** Erases the user's storage, which then ignores writes until it is reopened. */
export async function clearUserStorage(userId: string): Promise<void> {
  cleared.add(userId);
  await AsyncStorage.multiRemove(await keysUnder(keyOf(userId, '')));
}

/** A stored value, on a device that can give it without waiting. Undefined on any other. */
export function peekUserStorage<T>(
  userId: string,
  name: string,
  schema: z.ZodType<T>,
): { value: T | undefined } | undefined {
  const text = readAtOnce(keyOf(userId, name));
  return text === undefined ? undefined : { value: open(text, schema) };
}

export function reopenUserStorage(userId: string): void {
  cleared.delete(userId);
}
