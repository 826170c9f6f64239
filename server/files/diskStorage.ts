import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Storage } from '../platform/storage';

export function diskStorage(folder: string): Storage {
  const pathOf = (key: string): string => join(folder, key.slice(0, 2), key);
  const partOf = (key: string): string => `${pathOf(key)}.part`;
  return {
    async put(key, content) {
      await mkdir(dirname(pathOf(key)), { recursive: true, mode: 0o700 });
      try {
        await pipeline(content, createWriteStream(partOf(key), { mode: 0o600, flush: true }));
        await rename(partOf(key), pathOf(key));
      } catch (error) {
        await rm(partOf(key), { force: true });
        throw error;
      }
    },
    async get(key) {
      return (await open(pathOf(key))).createReadStream();
    },
    async delete(key) {
      await rm(pathOf(key), { force: true });
      await rm(partOf(key), { force: true });
    },
  };
}
