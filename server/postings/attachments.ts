import { and, eq } from 'drizzle-orm';
import { documentKinds } from '@/types/files';
import { attachFile, detachFiles, type Holder } from '../files/files';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { isVisibleTo } from './readPosting';
import { postings } from './tables';

/** Makes a posting or a draft hold this one of its facility's files, or none. */
export async function holdAttachment(
  ctx: Context,
  facilityId: string,
  holder: Holder & { kind: 'posting' | 'postingDraft' },
  fileRef: string | null,
): Promise<void> {
  await detachFiles(ctx, holder);
  if (fileRef === null) return;
  const use = { holder, field: 'attachmentRef', kinds: documentKinds };
  await attachFile(ctx, { userId: facilityId, facilityId }, fileRef, use);
}

/** Whoever may read a posting may read its file. */
export async function mayReadPosting(
  ctx: Context,
  actor: Actor,
  postingId: string,
): Promise<boolean> {
  const visible = and(eq(postings.id, postingId), isVisibleTo(actor));
  return (await ctx.db.$count(postings, visible)) > 0;
}
