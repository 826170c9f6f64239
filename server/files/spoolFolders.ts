import { lstat, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const prefix = 'radiology-marketplace-upload-';
/** Far longer than a request may last. */
const abandonedAfterMilliseconds = 3_600_000;

export function makeSpoolFolder(): Promise<string> {
  return mkdtemp(join(tmpdir(), prefix));
}

/** A process that is killed during an upload leaves it behind, and it may be an identity paper. */
export async function removeAbandonedUploads(): Promise<void> {
  for (const name of await readdir(tmpdir())) {
    if (!name.startsWith(prefix)) continue;
    const folder = join(tmpdir(), name);
    const facts = await lstat(folder).catch(() => null);
    const isOurs = facts && facts.uid === (process.getuid?.() ?? facts.uid);
    if (isOurs && Date.now() - facts.mtimeMs > abandonedAfterMilliseconds)
      await rm(folder, { recursive: true, force: true });
  }
}
