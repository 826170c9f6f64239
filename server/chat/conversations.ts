import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Conversation } from '@/types/chat';
import type { Page, PageQuery } from '@/types/contract';
import { facilities, radiologists, users } from '../accounts/tables';
import { applications } from '../applications/tables';
import type { Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { found } from '../platform/problems';
import { postings } from '../postings/tables';
import { closedBecause, readableBy, withItsApplication } from './access';
import { entryFor, selectEntries } from './entries';
import { conversations, threadEntries } from './tables';
import { unreadCountFor } from './unread';

const participantIds = sql<string[]>`array(select ${users.id}::text from ${users}
  where ${users.id} = ${applications.radiologistId} or ${users.facilityId} = ${applications.facilityId}
  order by ${users.id})`;

const latestId = sql<string | null>`(select ${threadEntries.id} from ${threadEntries}
  where ${threadEntries.conversationId} = ${conversations.id}
  and ${threadEntries.sequence} = ${conversations.lastSequence})`;

async function selectConversations(
  ctx: Context,
  party: Party,
  which: SQL | undefined,
  limit: number,
): Promise<(Conversation & { position: number })[]> {
  const rows = await ctx.db
    .select({
      id: conversations.id,
      position: conversations.position,
      applicationId: conversations.applicationId,
      lastMessageAt: conversations.lastMessageAt,
      withName: party.role === 'facility' ? radiologists.fullName : facilities.name,
      jobTitle: postings.title,
      participantIds,
      latestId,
      unreadCount: unreadCountFor(party),
      closedBecause: closedBecause(party),
    })
    .from(conversations)
    .innerJoin(applications, withItsApplication)
    .innerJoin(postings, eq(postings.id, applications.postingId))
    .innerJoin(facilities, eq(facilities.id, applications.facilityId))
    .innerJoin(radiologists, eq(radiologists.userId, applications.radiologistId))
    .where(and(readableBy(party), which))
    .orderBy(desc(conversations.position))
    .limit(limit);
  const latestIds = rows.flatMap((row) => row.latestId ?? []);
  const entries = await selectEntries(ctx.db, inArray(threadEntries.id, latestIds));
  const latest = new Map(entries.map((row) => [row.conversationId, entryFor(party.role, row)]));
  return rows.map((row) => ({ ...row, latest: latest.get(row.id) ?? null }));
}

export async function listConversations(
  ctx: Context,
  party: Party,
  query: PageQuery,
): Promise<Page<Conversation>> {
  const onPage = olderThan(conversations.position, query);
  return toPage(await selectConversations(ctx, party, onPage, query.limit + 1), query);
}

export async function readConversation(
  ctx: Context,
  party: Party,
  id: string,
): Promise<Conversation> {
  return found(await selectConversations(ctx, party, eq(conversations.id, id), 1), 'conversation');
}
