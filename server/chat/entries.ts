import { and, desc, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import { deletedName } from '@/types/accounts';
import type { Message, ThreadEntry } from '@/types/chat';
import type { Page, PageQuery } from '@/types/contract';
import type { Side } from '@/types/vocabulary';
import { facilities, radiologists, users } from '../accounts/tables';
import { applications } from '../applications/tables';
import { fileInfoOf } from '../files/files';
import type { Party } from '../platform/actor';
import type { Context } from '../platform/context';
import type { Queryable } from '../platform/database';
import { moreThan, toPage } from '../platform/paging';
import { isAmong, statement, type Given } from '../platform/statement';
import { isShownToFacility, requireConversation, withItsApplication } from './access';
import { conversations, threadEntries } from './tables';

// oxlint-disable-next-line typescript/explicit-function-return-type -- Drizzle derives the row type.
export function selectEntries(db: Queryable, which: SQL | undefined) {
  return db
    .select({
      ...getTableColumns(threadEntries),
      attachment: fileInfoOf(threadEntries.attachmentRef),
      senderEmail: users.email,
      senderDeletedAt: users.deletedAt,
      radiologistId: applications.radiologistId,
      radiologistName: radiologists.fullName,
      facilityId: applications.facilityId,
      facilityName: facilities.name,
      isShownToFacility,
    })
    .from(threadEntries)
    .innerJoin(conversations, eq(conversations.id, threadEntries.conversationId))
    .innerJoin(applications, withItsApplication)
    .innerJoin(facilities, eq(facilities.id, applications.facilityId))
    .innerJoin(radiologists, eq(radiologists.userId, applications.radiologistId))
    .leftJoin(users, eq(users.id, threadEntries.senderId))
    .where(which);
}

export type EntryRow = Awaited<ReturnType<typeof selectEntries>>[number];

export const readEntries = statement((db, { ids }: Given<{ ids: string[] }>) =>
  selectEntries(db, isAmong(threadEntries.id, ids)),
);

/** An entry as one side sees it. Names are looked up, not stored, so a deletion reaches them all. */
export function entryFor(reader: Side, row: EntryRow): ThreadEntry {
  const { id, conversationId, sequence, sentAt, step, body, attachment } = row;
  if (step) return { kind: 'step', id, conversationId, sequence, sentAt, step };
  // A check constraint gives every message these three.
  const { senderId, senderSide, clientId } = row as EntryRow & Message;
  const isDeleted = row.senderDeletedAt !== null;
  const name = senderSide === 'facility' ? row.facilityName : row.radiologistName;
  const isOwnTeam = reader === 'facility' && senderSide === 'facility';
  return {
    kind: 'message',
    id,
    conversationId,
    sequence,
    sentAt,
    clientId,
    senderId,
    senderSide,
    senderName: isDeleted ? deletedName : name,
    senderEmail: isOwnTeam && !isDeleted ? row.senderEmail : null,
    body,
    attachmentRef: attachment?.fileRef ?? null,
    attachment,
  };
}

type ThreadQuery = PageQuery & { onlyMessages?: boolean };

const selectThread = statement((db, given: Given<ThreadQuery & { conversationId: string }>) => {
  const onPage = and(
    eq(threadEntries.conversationId, given.conversationId),
    // The cast lets a cursor beyond the column's range mean "from the newest".
    given.cursor && sql`${threadEntries.sequence} < ${given.cursor}::bigint`,
    given.onlyMessages ? isNull(threadEntries.step) : undefined,
  );
  return selectEntries(db, onPage).orderBy(desc(threadEntries.sequence)).limit(moreThan(given));
});

export async function listThread(
  ctx: Context,
  party: Party,
  conversationId: string,
  query: ThreadQuery,
): Promise<Page<ThreadEntry>> {
  await requireConversation(ctx, party, conversationId);
  const rows = await selectThread(ctx, { ...query, conversationId });
  return toPage(
    rows.map((row) => ({ ...entryFor(party.role, row), position: row.sequence })),
    query,
  );
}

export function listMessages(
  ctx: Context,
  party: Party,
  conversationId: string,
  query: PageQuery,
): Promise<Page<Message>> {
  const page = listThread(ctx, party, conversationId, { ...query, onlyMessages: true });
  return page as Promise<Page<Message>>;
}
