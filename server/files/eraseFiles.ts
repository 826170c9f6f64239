import { and, eq, inArray, lt, not, type SQL } from 'drizzle-orm';
import { before } from '../platform/clock';
import type { Context } from '../platform/context';
import { onJob, type JobKind } from '../platform/jobs';
import { isUnused } from './files';
import { files } from './tables';

const daysUntilErased = 30;
const deleteBytesJob: JobKind<{ fileRef: string }> = { name: 'delete file', waitsOn: 'storage' };

export const deleteBytes = onJob(deleteBytesJob, (ctx, { fileRef }) => ctx.storage.delete(fileRef));

/** The files are unreadable from the commit on, and their bytes go right after. */
async function erase(ctx: Context, which: SQL | undefined): Promise<void> {
  await ctx.transaction(async () => {
    const erased = await ctx.db
      .update(files)
      .set({ isErased: true, name: '' })
      .where(and(which, not(files.isErased)))
      .returning({ fileRef: files.id });
    await ctx.jobs.enqueue(deleteBytesJob, ...erased);
  });
}

export function eraseFiles(ctx: Context, fileRefs: string[]): Promise<void> {
  return erase(ctx, inArray(files.id, fileRefs));
}

export function eraseUploadsOf(ctx: Context, ownerId: string): Promise<void> {
  return erase(ctx, eq(files.ownerId, ownerId));
}

export function eraseUnusedUploads(ctx: Context): Promise<void> {
  return erase(
    ctx,
    and(lt(files.unusedSince, before(ctx.clock.now(), { days: daysUntilErased })), isUnused(ctx)),
  );
}
