import { randomUUID } from 'node:crypto';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { HiringStep } from '@/types/hiringSteps';
import type { Side } from '@/types/vocabulary';
import { users } from '../accounts/tables';
import { applications } from '../applications/tables';
import type { Context } from '../platform/context';
import { only, type Queryable } from '../platform/database';
import { withItsApplication } from './access';
import { signalChannel } from './signals';
import { conversations, readMarks, threadEntries } from './tables';

export type EntryValues = Omit<typeof threadEntries.$inferSelect, 'conversationId' | 'sequence'> & {
  untoldSide: Side | null;
};

/**
 * One statement locks the conversation, numbers and stores the entry, marks it unread and signals it. The lock
 * makes sequence order and commit order the same, and so the order of delivery. It gives no row
 * when no conversation fits.
 */
// oxlint-disable-next-line typescript/explicit-function-return-type -- Drizzle derives the row type.
export function appendEntry(
  db: Queryable,
  entry: (field: keyof EntryValues) => unknown,
  which: SQL | undefined,
  closedBecause: SQL = sql`null::text`,
) {
  const locked = db.$with('locked', {}).as(sql`
    select ${conversations.id}, ${conversations.lastSequence} + 1 as sequence,
      json_build_array(${applications.facilityId}, ${applications.radiologistId}) as audience,
      ${applications.facilityId}, ${applications.radiologistId},
      ${closedBecause} as closed_because
    from ${conversations} join ${applications} on ${withItsApplication}
    where ${which} for no key update of ${conversations}`);
  const stored = db.$with('stored', {}).as(sql`
    insert into ${threadEntries} (id, conversation_id, sequence, sent_at, step, sender_id,
      sender_side, client_id, body, attachment_ref)
    select ${entry('id')}, id, sequence, ${entry('sentAt')}, ${entry('step')}, ${entry('senderId')},
      ${entry('senderSide')}, ${entry('clientId')}, ${entry('body')}, ${entry('attachmentRef')}
    from locked where closed_because is null
    on conflict (sender_id, client_id) do nothing returning *`);
  const signalled = db.$with('signalled', {}).as(sql`
    update ${conversations} set position = default, last_sequence = stored.sequence,
      last_message_at = stored.sent_at, untold_side = coalesce(${entry('untoldSide')}, untold_side)
    from stored, locked where ${conversations.id} = stored.conversation_id
    returning pg_notify(${signalChannel},
      json_build_object('kind', 'entry', 'to', locked.audience, 'entryId', stored.id)::text)`);
  const marked = db.$with('marked', {}).as(sql`
    insert into ${readMarks} (user_id, conversation_id, sequence, latest_for_them)
    select reader.id, stored.conversation_id, 0, stored.sequence from stored, locked, lateral (
      select id from ${users} where stored.sender_side = 'facility' and id = locked.radiologist_id
      union all
      select id from ${users} where stored.sender_side = 'radiologist' and facility_id = locked.facility_id
    ) as reader
    on conflict (user_id, conversation_id) do update set latest_for_them = excluded.latest_for_them`);
  return db
    .with(locked, stored, signalled, marked)
    .select({
      closedBecause: sql<string | null>`closed_because`,
      /** False when it is closed, or the sender has used this `clientId` before. */
      isStored: sql<boolean>`exists (select from signalled)`,
    })
    .from(sql`locked`);
}

export function entryValues(ctx: Context, content: Partial<EntryValues>): EntryValues {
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
  const values = entryValues(ctx, { step });
  // It gives no row, and so fails, unless the conversation was opened before the step.
  only(
    await appendEntry(
      ctx.db,
      (field) => values[field],
      eq(conversations.applicationId, applicationId),
    ),
  );
}
