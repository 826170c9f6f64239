import { and, desc, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import { deletedName } from '@/types/accounts';
import type { Message, ThreadEntry } from '@/types/chat';
import type { Page, PageQuery } from '@/types/contract';
import type { Role } from '@/types/vocabulary';
import { facilities, radiologists, users } from '../accounts/tables';
import { applications } from '../applications/tables';
import { fileInfoOf } from '../files/files';
import type { Party } from '../platform/actor';
import type { Context } from '../platform/context';
import type { Queryable } from '../platform/database';
import { toPage } from '../platform/paging';
import { prepared } from '../platform/prepared';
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

const selectByIds = prepared((db) =>
  // Inside a subquery the planner cannot see the list, and so keeps one plan.
  selectEntries(
    db,
    sql`${threadEntries.id} = any((select ${sql.placeholder('ids')}::uuid[])::uuid[])`,
  ),
);

export function readEntries(ctx: Context, ids: string[]): Promise<EntryRow[]> {
  return selectByIds(ctx).execute({ ids });
}

/** An entry as one side sees it. Names are looked up, not stored, so a deletion reaches them all. */
export function entryFor(reader: Role, row: EntryRow): ThreadEntry {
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

export const isMessage = isNull(threadEntries.step);

/** Newest first. The caller has seen to it that the reader may read them. */
export async function pageOfEntries(
  ctx: Context,
  reader: Role,
  conversationId: string,
  query: PageQuery,
  which?: SQL,
): Promise<Page<ThreadEntry>> {
  const onPage = and(
    eq(threadEntries.conversationId, conversationId),
    // The cast lets a cursor beyond the column's range mean "from the newest".
    query.cursor ? sql`${threadEntries.sequence} < ${query.cursor}::bigint` : undefined,
    which,
  );
  const rows = await selectEntries(ctx.db, onPage)
    .orderBy(desc(threadEntries.sequence))
    .limit(query.limit + 1);
  return toPage(
    rows.map((row) => ({ ...entryFor(reader, row), position: row.sequence })),
    query,
  );
}

export async function listThread(
  ctx: Context,
  party: Party,
  conversationId: string,
  query: PageQuery,
  which?: SQL,
): Promise<Page<ThreadEntry>> {
  await requireConversation(ctx, party, conversationId);
  return pageOfEntries(ctx, party.role, conversationId, query, which);
}

export function listMessages(
  ctx: Context,
  party: Party,
  conversationId: string,
  query: PageQuery,
): Promise<Page<Message>> {
  return listThread(ctx, party, conversationId, query, isMessage) as Promise<Page<Message>>;
}
