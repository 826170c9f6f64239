import { and, eq, not } from 'drizzle-orm';
import type { FileInfo } from '@/types/files';
import { fileInfoColumns, ownerIdOf } from '../files/files';
import { files, fileUses } from '../files/tables';
import type { Actor } from '../platform/actor';
import type { Capability } from '../platform/capability';
import type { Context } from '../platform/context';
import { absent, found } from '../platform/problems';

export type FileAccess = NonNullable<Capability['fileAccess']>;

/** A file is for its owner, and for whoever one of the records that hold it admits. */
export async function readableFile(
  ctx: Context,
  actor: Actor,
  fileRef: string,
  access: FileAccess,
): Promise<FileInfo> {
  const { ownerId, ...file } = found(
    await ctx.db
      .select({ ...fileInfoColumns, ownerId: files.ownerId })
      .from(files)
      .where(and(eq(files.id, fileRef), not(files.isErased))),
    'file',
  );
  if (ownerId === ownerIdOf(actor)) return file;
  for (const { holderKind, holderId } of await ctx.db
    .select()
    .from(fileUses)
    .where(eq(fileUses.fileRef, fileRef))) {
    if (await access[holderKind]?.(ctx, actor, holderId)) return file;
  }
  throw absent('file');
}
