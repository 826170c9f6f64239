import type { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { Context } from '../platform/context';

export type ZipEntry = { name: string } & (
  | { content: Buffer }
  | { fileRef: string; sizeBytes: number }
);

/**
 * Streams an archive, with one stored file open at a time. PDFs and photos are compressed already,
 * so nothing is compressed again. A file that cannot be read fails the whole stream.
 */
export function zipFiles(ctx: Pick<Context, 'storage' | 'clock'>, entries: ZipEntry[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const options = { compress: false, mtime: new Date(ctx.clock.now()) };
  const fail = (error: Error): void => void output.destroy(error);
  zip.on('error', fail);

  // yazl passes on neither a source's error nor its reader's hanging up.
  let source: Readable | undefined;
  output.once('close', () => source?.destroy());
  async function open(fileRef: string, pump: (error: null, from: Readable) => void): Promise<void> {
    source = (await ctx.storage.get(fileRef)).on('error', fail);
    if (output.destroyed) source.destroy();
    else pump(null, source);
  }

  for (const entry of entries) {
    if ('content' in entry) zip.addBuffer(entry.content, entry.name, options);
    else {
      zip.addReadStreamLazy(entry.name, { ...options, size: entry.sizeBytes }, (pump) => {
        open(entry.fileRef, pump).catch(fail);
      });
    }
  }
  zip.end();
  return output;
}
