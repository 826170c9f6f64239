import { randomUUID } from 'node:crypto';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Side } from '@/types/chat';
import type { HiringStep } from '@/types/hiringSteps';
import { applications } from '../applications/tables';
import type { Context } from '../platform/context';
import type { Queryable } from '../platform/database';
import { withItsApplication } from './access';
import { signalChannel } from './signals';
import { conversations, threadEntries } from './tables';

export interface Appended {
  closedBecause: string | null;
  /** False when it is closed, or the sender has used this `clientId` before. */
  isStored: boolean;
}

export interface AppendStatement {
  /** Gives no row when no conversation fits. */
  execute(values: Record<string, unknown>): Promise<Appended[]>;
}

const value = sql.placeholder;

/**
 * One statement locks the conversation, numbers and stores the entry, and signals it. The lock
 * makes sequence order and commit order the same, and so the order of delivery.
 */
export function prepareAppend(
  db: Queryable,
  name: string,
  which: SQL | undefined,
  closedBecause: SQL = sql`null::text`,
): AppendStatement {
  const locked = db.$with('locked', {}).as(sql`
    select ${conversations.id}, ${conversations.lastSequence} + 1 as sequence,
      json_build_array(${applications.facilityId}, ${applications.radiologistId}) as audience,
      ${closedBecause} as closed_because
    from ${conversations} join ${applications} on ${withItsApplication}
    where ${which} for no key update of ${conversations}`);
  const stored = db.$with('stored', {}).as(sql`
    insert into ${threadEntries} (id, conversation_id, sequence, sent_at, step, sender_id,
      sender_side, client_id, body, attachment_ref)
    select ${value('id')}, id, sequence, ${value('sentAt')}, ${value('step')}, ${value('senderId')},
      ${value('senderSide')}, ${value('clientId')}, ${value('body')}, ${value('attachmentRef')}
    from locked where closed_because is null
    on conflict (sender_id, client_id) do nothing returning *`);
  const signalled = db.$with('signalled', {}).as(sql`
    update ${conversations} set position = default, last_sequence = stored.sequence,
      last_message_at = stored.sent_at, untold_side = coalesce(${value('untoldSide')}, untold_side)
    from stored, locked where ${conversations.id} = stored.conversation_id
    returning pg_notify(${signalChannel},
      json_build_object('kind', 'entry', 'to', locked.audience, 'entryId', stored.id)::text)`);
  return db
    .with(locked, stored, signalled)
    .select({
      closedBecause: sql<string | null>`closed_because`,
      isStored: sql<boolean>`exists (select from signalled)`,
    })
    .from(sql`locked`)
    .prepare(name);
}

type Content = Partial<typeof threadEntries.$inferInsert> & { untoldSide?: Side };

/** The values for an append statement, apart from those that its own condition names. */
export function entryValues(ctx: Context, content: Content): Record<string, unknown> {
  const blank = { step: null, senderId: null, senderSide: null, clientId: null, untoldSide: null };
  return {
    ...blank,
    body: '',
    ...content,
    attachmentRef: content.attachmentRef ?? null,
    id: randomUUID(),
    sentAt: ctx.clock.now(),
  };
}

export async function recordStep(
  ctx: Context,
  { applicationId, step }: { applicationId: string; step: HiringStep },
): Promise<void> {
  const which = eq(conversations.applicationId, applicationId);
  const rows = await prepareAppend(ctx.db, 'append_step', which).execute(
    entryValues(ctx, { step }),
  );
  if (rows.length === 0) throw new Error('Open the conversation before announcing a step in it.');
}
