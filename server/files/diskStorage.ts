import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Storage } from '../platform/storage';

export async function freeBytesAt(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

export function diskStorage(folder: string): Storage {
  const pathOf = (key: string): string => join(folder, key.slice(0, 2), key);
  const partOf = (key: string): string => `${pathOf(key)}.part`;
  return {
    async put(key, content) {
      try {
        await mkdir(dirname(pathOf(key)), { recursive: true, mode: 0o700 });
        await pipeline(content, createWriteStream(partOf(key), { mode: 0o600, flush: true }));
        await rename(partOf(key), pathOf(key));
      } catch (error) {
        content.destroy();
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
    freeBytes: () => freeBytesAt(folder),
  };
}
