import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { and, eq, inArray, not, notExists, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { formatWrongKind } from '@/helpers/format/files';
import type { FileInfo, FileKind } from '@/types/files';
import type { Actor } from '../platform/actor';
import { audit } from '../platform/audit';
import type { Context } from '../platform/context';
import { invalid } from '../platform/problems';
import { files, fileUses } from './tables';

/** A record that holds files. `kind` is its key in a capability's `fileAccess`. */
export interface Holder {
  kind: string;
  id: string;
}

export const fileInfoColumns = {
  fileRef: files.id,
  name: files.name,
  kind: files.kind,
  sizeBytes: files.sizeBytes,
};

/** A member's uploads belong to the facility, so colleagues share them and leavers lose them. */
export function ownerIdOf(actor: Pick<Actor, 'userId' | 'facilityId'>): string {
  return actor.facilityId ?? actor.userId;
}

/** A column that describes the file, for use in any select. Null for none, or an erased one. */
export function fileInfoOf(fileRef: SQLWrapper | string): SQL<FileInfo | null> {
  // Nested, because Drizzle drops the table names from the outermost level of a one-table select.
  const lookup = sql`select json_build_object('fileRef', described.id, 'name', described.name, 'kind', described.kind, 'sizeBytes', described.size_bytes) from ${files} described where described.id = ${fileRef} and not described.is_erased`;
  return sql<FileInfo | null>`(${lookup})`;
}

export async function readFileBytes(ctx: Context, fileRef: string): Promise<Buffer> {
  return buffer(await ctx.storage.get(fileRef));
}

export function auditDownload(
  ctx: Context,
  { userId }: Pick<Actor, 'userId'>,
  fileRef: string,
): Promise<void> {
  return audit(ctx, { actorId: userId, action: 'file downloaded', subjectId: fileRef });
}

async function recordUse(ctx: Context, fileRef: string, holder: Holder): Promise<void> {
  await ctx.db
    .insert(fileUses)
    .values({ fileRef, holderKind: holder.kind, holderId: holder.id })
    .onConflictDoNothing();
}

interface Use {
  holder: Holder;
  /** The request field that an error belongs to. */
  field: string;
  kinds: readonly FileKind[];
}

/** Lets a record hold one of the caller's own uploads. */
export async function attachFile(
  ctx: Context,
  actor: Pick<Actor, 'userId' | 'facilityId'>,
  fileRef: string,
  { holder, field, kinds }: Use,
): Promise<FileInfo> {
  const [file] = await ctx.db
    .update(files)
    .set({ unusedSince: null })
    .where(and(eq(files.id, fileRef), eq(files.ownerId, ownerIdOf(actor)), not(files.isErased)))
    .returning(fileInfoColumns);
  if (!file) throw invalid([{ field, message: 'That file is no longer there. Upload it again.' }]);
  if (!kinds.includes(file.kind))
    throw invalid([{ field, message: formatWrongKind(file.kind, kinds) }]);
  await recordUse(ctx, fileRef, holder);
  return file;
}

/** As `attachFile`, but the upload becomes this record's alone, and outlives its uploader's account. */
export async function handOverFile(
  ctx: Context,
  actor: Pick<Actor, 'userId' | 'facilityId'>,
  fileRef: string,
  use: Use,
): Promise<void> {
  await attachFile(ctx, actor, fileRef, use);
  if ((await ctx.db.$count(fileUses, eq(fileUses.fileRef, fileRef))) > 1)
    throw invalid([
      { field: use.field, message: 'That file is in use elsewhere. Upload it again.' },
    ]);
  await ctx.db.update(files).set({ ownerId: null }).where(eq(files.id, fileRef));
}

export function isUnused(ctx: Context): SQL {
  return notExists(ctx.db.select().from(fileUses).where(eq(fileUses.fileRef, files.id)));
}

/** Lets go of all that a record holds. Gives the files that nothing else holds. */
export async function detachFiles(ctx: Context, holder: Holder): Promise<string[]> {
  const dropped = await ctx.db
    .delete(fileUses)
    .where(and(eq(fileUses.holderId, holder.id), eq(fileUses.holderKind, holder.kind)))
    .returning();
  if (dropped.length === 0) return [];
  const unused = await ctx.db
    .update(files)
    .set({ unusedSince: ctx.clock.now() })
    .where(
      and(
        inArray(
          files.id,
          dropped.map((use) => use.fileRef),
        ),
        isUnused(ctx),
      ),
    )
    .returning({ id: files.id });
  return unused.map(({ id }) => id);
}

interface MadeFile {
  name: string;
  content: Buffer;
  holder: Holder;
  kind?: FileKind;
  /** A user or facility that may always read it, and whose deletion erases it. */
  ownerId?: string;
}

/**
 * Stores bytes that the server made: a PDF, unless `kind` says otherwise. Storage can hang, so call
 * it with no lock held. `claim` then runs in a transaction, to lock the holder and point it at the
 * file. If it gives false, or never runs, the file goes as any unused upload does.
 */
export async function storeFile(
  ctx: Context,
  { name, content, holder, kind = 'pdf', ownerId }: MadeFile,
  claim?: (fileRef: string) => Promise<boolean>,
): Promise<FileInfo> {
  const fileRef = randomUUID();
  const facts = { name, kind, sizeBytes: content.length };
  await ctx.db
    .insert(files)
    .values({ ...facts, id: fileRef, ownerId, unusedSince: ctx.clock.now() });
  await ctx.storage.put(fileRef, Readable.from([content]));
  await ctx.transaction(async () => {
    if (claim && !(await claim(fileRef))) return;
    await ctx.db.update(files).set({ unusedSince: null }).where(eq(files.id, fileRef));
    await recordUse(ctx, fileRef, holder);
  });
  return { ...facts, fileRef };
}
