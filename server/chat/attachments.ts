import { allFileKinds } from '@/types/files';
import { attachFile } from '../files/files';
import type { Actor, Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { findConversation, isParty } from './access';
import { isReported } from './readReports';

export async function attachToConversation(
  ctx: Context,
  sender: Party,
  fileRef: string,
  id: string,
): Promise<void> {
  const holder = { kind: 'conversation', id };
  await attachFile(ctx, sender, fileRef, { holder, field: 'attachmentRef', kinds: allFileKinds });
}

export async function mayReadAttachments(ctx: Context, actor: Actor, id: string): Promise<boolean> {
  if (actor.role === 'operator') return isReported(ctx, id);
  return isParty(actor) && (await findConversation(ctx, actor, id)).length > 0;
}
