import type { TableOptions } from '@/types/tables';
import { Refusal } from './Refusal';

/** Awaited after each piece of the file, with the piece's length in bytes. */
export type Pace = (byteCount: number) => Promise<void>;

const millisecondsBetweenPaints = 60;

export function paceFor(totalBytes: number, { onProgress, signal }: TableOptions<string>): Pace {
  let done = 0;
  let paintedAt = 0;
  return async (byteCount) => {
    done += byteCount;
    if (Date.now() - paintedAt >= millisecondsBetweenPaints) {
      onProgress?.(Math.min(done / totalBytes, 0.99));
      await new Promise((resolve) => setTimeout(resolve, 0));
      paintedAt = Date.now();
    }
    if (signal?.aborted) throw new Refusal('Reading was stopped.');
  };
}
