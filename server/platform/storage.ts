import type { Readable } from 'node:stream';

/** Where files' bytes are kept, by key. */
export interface Storage {
  /** The bytes appear whole or not at all. */
  put(key: string, content: Readable): Promise<void>;
  get(key: string): Promise<Readable>;
  /** A key that is not there is no error. */
  delete(key: string): Promise<void>;
  /** Null where there is no such limit. */
  freeBytes(): Promise<number | null>;
}
