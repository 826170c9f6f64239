import { and, desc, eq, sql } from 'drizzle-orm';
import type { Conversation } from '@/types/chat';
import type { Page, PageQuery } from '@/types/contract';
import { facilities, radiologists, users } from '../accounts/tables';
import { applications } from '../applications/tables';
import type { Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { found } from '../platform/problems';
import { postings } from '../postings/tables';
import { closedBecause, isBlocked, readableBy, withItsApplication } from './access';
import { entryFor, readEntries } from './entries';
import { conversations, readMarks, threadEntries } from './tables';
import { unreadCountFor, withMarkOf } from './unread';

const participantIds = sql<string[]>`array(select ${users.id}::text from ${users}
  where ${users.id} = ${applications.radiologistId} or ${users.facilityId} = ${applications.facilityId}
  order by ${users.id})`;

const latestId = sql<string | null>`(select ${threadEntries.id} from ${threadEntries}
  where ${threadEntries.conversationId} = ${conversations.id}
  and ${threadEntries.sequence} = ${conversations.lastSequence})`;

type Selection = Party & PageQuery & { id?: string };

async function selectConversations(
  ctx: Context,
  selection: Selection,
): Promise<(Conversation & { position: number })[]> {
  // The page is picked first, so that the other tables are read for its rows alone.
  const page = ctx.db
    .select({ id: conversations.id })
    .from(conversations)
    .innerJoin(applications, withItsApplication)
    .where(
      and(
        readableBy(selection),
        selection.role === 'facility'
          ? eq(conversations.facilityId, selection.facilityId)
          : undefined,
        selection.id ? eq(conversations.id, selection.id) : undefined,
        olderThan(conversations.position, selection),
      ),
    )
    .orderBy(desc(conversations.position))
    .limit(selection.limit + 1);
  const rows = await ctx.db
    .select({
      id: conversations.id,
      position: conversations.position,
      applicationId: conversations.applicationId,
      lastMessageAt: conversations.lastMessageAt,
      withName: selection.role === 'facility' ? radiologists.fullName : facilities.name,
      jobTitle: postings.title,
      participantIds,
      latestId,
      unreadCount: unreadCountFor(selection),
      closedBecause: closedBecause(selection),
      hasBlocked: isBlocked(selection.role),
    })
    .from(conversations)
    .innerJoin(applications, withItsApplication)
    .innerJoin(postings, eq(postings.id, applications.postingId))
    .innerJoin(facilities, eq(facilities.id, applications.facilityId))
    .innerJoin(radiologists, eq(radiologists.userId, applications.radiologistId))
    .leftJoin(readMarks, withMarkOf(selection))
    .where(sql`${conversations.id} = any(array${page})`)
    .orderBy(desc(conversations.position));
  const entries = await readEntries(
    ctx,
    rows.flatMap((row) => row.latestId ?? []),
  );
  const latest = new Map(entries.map((row) => [row.conversationId, entryFor(selection.role, row)]));
  return rows.map((row) => Object.assign(row, { latest: latest.get(row.id) ?? null }));
}

export async function listConversations(
  ctx: Context,
  party: Party,
  query: PageQuery,
): Promise<Page<Conversation>> {
  return toPage(await selectConversations(ctx, { ...party, ...query }), query);
}

export async function readConversation(
  ctx: Context,
  party: Party,
  id: string,
): Promise<Conversation> {
  return found(await selectConversations(ctx, { ...party, id, limit: 1 }), 'conversation');
}
