import type { Context } from './context';
import { DeliveryError, recordingFault } from './deliveryFaults';
import type { Storage } from './storage';

export function isDiskFull(error: unknown): boolean {
  return error instanceof Error && 'code' in error && /^(ENOSPC|EDQUOT)$/.test(String(error.code));
}

function explain(error: NodeJS.ErrnoException): never {
  throw new DeliveryError(
    'storage',
    isDiskFull(error)
      ? 'The disk that holds the files is full.'
      : `File storage failed (${error.code ?? error.name}).`,
  );
}

/** The same storage, whose failures the operator sees under Cases. */
export function watchedStorage(ctx: Context, storage: Storage): Storage {
  return {
    put: (key, content) => recordingFault(ctx, storage.put(key, content).catch(explain)),
    get: (key) => recordingFault(ctx, storage.get(key).catch(explain)),
    delete: (key) => recordingFault(ctx, storage.delete(key).catch(explain)),
    freeBytes: () => storage.freeBytes(),
  };
}
