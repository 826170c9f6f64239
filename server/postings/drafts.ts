import { and, desc, eq, type SQL } from 'drizzle-orm';
import { maxDrafts, type DraftSave, type PostingDraft } from '@/types/postingDrafts';
import type { DeletedAccount } from '../accounts/events';
import { users } from '../accounts/tables';
import type { FacilityMember } from '../platform/actor';
import type { Context } from '../platform/context';
import { absent, changedMeanwhile, found, refused } from '../platform/problems';
import { spend, type RateLimit } from '../platform/rateLimit';
import { holdAttachment } from './attachments';
import { postingDrafts } from './draftTables';
import { postings } from './tables';

const draftSaves: RateLimit = { what: 'saves of drafts', max: 1000, minutes: 10 };

function selectDrafts(ctx: Context, facilityId: string, which?: SQL): Promise<PostingDraft[]> {
  const { id, form, version, savedAt } = postingDrafts;
  return ctx.db
    .select({ id, form, version, savedAt, savedBy: users.email })
    .from(postingDrafts)
    .leftJoin(users, eq(users.id, postingDrafts.savedBy))
    .where(and(eq(postingDrafts.facilityId, facilityId), which))
    .orderBy(desc(savedAt));
}

export function listDrafts(ctx: Context, facilityId: string): Promise<PostingDraft[]> {
  return selectDrafts(ctx, facilityId);
}

export async function readDraft(
  ctx: Context,
  facilityId: string,
  id: string,
): Promise<PostingDraft> {
  return found(await selectDrafts(ctx, facilityId, eq(postingDrafts.id, id)), 'draft');
}

/** Locks the draft if the server has it, and refuses if it holds changes unknown to the caller. */
async function lockKnownDraft(
  ctx: Context,
  facilityId: string,
  id: string,
  knownVersions: string[],
): Promise<boolean> {
  const [draft] = await ctx.db
    .select({ facilityId: postingDrafts.facilityId, version: postingDrafts.version })
    .from(postingDrafts)
    .where(eq(postingDrafts.id, id))
    .for('update');
  if (!draft) return false;
  if (draft.facilityId !== facilityId) throw absent('draft');
  if (!knownVersions.includes(draft.version))
    throw changedMeanwhile('Someone else changed this draft meanwhile. Check their changes first.');
  return true;
}

/** A draft that was deleted while someone was still typing in it comes back with their text. */
export function saveDraft(
  ctx: Context,
  { facilityId, userId }: FacilityMember,
  id: string,
  { form, version, knownVersions }: DraftSave,
): Promise<void> {
  return ctx.transaction(async () => {
    // Also holds the facility's counter until the commit, so its drafts are counted one at a time.
    await spend(ctx, draftSaves, facilityId);
    if (!(await lockKnownDraft(ctx, facilityId, id, knownVersions))) {
      if ((await ctx.db.$count(postings, eq(postings.id, id))) > 0)
        throw changedMeanwhile('This draft has already been published.');
      if (
        (await ctx.db.$count(postingDrafts, eq(postingDrafts.facilityId, facilityId))) >= maxDrafts
      )
        throw refused(`A facility can keep ${maxDrafts} drafts. Delete some to save this one.`);
    }
    const saved = { form, version, savedBy: userId, savedAt: ctx.clock.now() };
    const written = await ctx.db
      .insert(postingDrafts)
      .values({ ...saved, id, facilityId })
      .onConflictDoUpdate({
        target: postingDrafts.id,
        set: saved,
        setWhere: eq(postingDrafts.facilityId, facilityId),
      })
      .returning({ id: postingDrafts.id });
    found(written, 'draft');
    const holder = { kind: 'postingDraft', id } as const;
    await holdAttachment(ctx, facilityId, holder, form.attachment?.fileRef ?? null);
  });
}

/** Deletes one draft, or with no id all of the facility's. What is already gone is no error. */
export async function deleteDrafts(ctx: Context, facilityId: string, id?: string): Promise<void> {
  const deleted = await ctx.db
    .delete(postingDrafts)
    .where(and(eq(postingDrafts.facilityId, facilityId), id ? eq(postingDrafts.id, id) : undefined))
    .returning({ id: postingDrafts.id });
  for (const draft of deleted)
    await holdAttachment(ctx, facilityId, { kind: 'postingDraft', id: draft.id }, null);
}

/** Removes the draft that a new posting replaces. */
export async function retireDraft(
  ctx: Context,
  facilityId: string,
  { id, knownVersions }: { id: string; knownVersions: string[] },
): Promise<void> {
  if (await lockKnownDraft(ctx, facilityId, id, knownVersions))
    await deleteDrafts(ctx, facilityId, id);
}

export async function forgetDraftAuthor(
  ctx: Context,
  { userId, facilityId, wasLastMember }: DeletedAccount,
): Promise<void> {
  if (facilityId && wasLastMember) await deleteDrafts(ctx, facilityId);
  await ctx.db
    .update(postingDrafts)
    .set({ savedBy: null })
    .where(eq(postingDrafts.savedBy, userId));
}
