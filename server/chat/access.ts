import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Side } from '@/types/vocabulary';
import { facilities, users } from '../accounts/tables';
import { applications } from '../applications/tables';
import { isSeenBy, isShownToFacilities } from '../applications/visibility';
import type { Actor, Party } from '../platform/actor';
import type { Context } from '../platform/context';
import type { Involved } from '../platform/ownership';
import { found } from '../platform/problems';
import { blocks } from './reportTables';
import { conversations } from './tables';

// These conditions need `conversations` joined to `applications`.
export const withItsApplication = eq(applications.id, conversations.applicationId);

export const isShownToFacility = sql<boolean>`${isShownToFacilities(applications.radiologistId)}`;

export function isParty(actor: Actor): actor is Party {
  return actor.role === 'facility' || actor.role === 'radiologist';
}

export function readableBy(party: Involved): SQL | undefined {
  return isSeenBy(applications, party);
}

const isBetweenThem = and(
  eq(blocks.facilityId, applications.facilityId),
  eq(blocks.radiologistId, applications.radiologistId),
);

/** By anyone, unless a side is named. */
export function isBlocked(by?: Side): SQL<boolean> {
  return sql`exists (select from ${blocks} where ${and(isBetweenThem, by && eq(blocks.blocker, by))})`;
}

const ownBlocks: Record<Side, string> = {
  facility: 'Your team has blocked this radiologist.',
  radiologist: 'You have blocked this facility.',
};

/** Why the party may read a conversation but not write to it, or null. */
export function closedBecause(party: Pick<Party, 'role'>): SQL<string | null> {
  const otherSide =
    party.role === 'facility'
      ? eq(users.id, applications.radiologistId)
      : eq(users.facilityId, applications.facilityId);
  const isSuspended = sql`exists (select from ${facilities}
    where ${facilities.id} = ${applications.facilityId} and ${facilities.suspendedAt} is not null)`;
  return sql`case
    when not exists (select from ${users} where ${otherSide} and ${users.deletedAt} is null)
      then 'The other side has deleted their account, so no more messages can be sent.'
    when ${isSuspended} then 'Messages are paused while this facility is suspended.'
    when not (${isShownToFacility}) then 'Messages are paused because of your exclusion check.'
    else (select case ${blocks.blocker}
        when 'operator' then 'The operator has stopped these messages.'
        when ${party.role} then ${ownBlocks[party.role]}
        else 'The other side has stopped messages with you.'
      end from ${blocks} where ${isBetweenThem}
      order by ${blocks.blocker} = 'operator' desc, ${blocks.blocker} = ${party.role} desc limit 1)
  end`;
}

interface Found {
  lastSequence: number;
  facilityId: string;
  radiologistId: string;
}

export function findConversation(ctx: Context, party: Party, id: string): Promise<Found[]> {
  return ctx.db
    .select({
      lastSequence: conversations.lastSequence,
      facilityId: applications.facilityId,
      radiologistId: applications.radiologistId,
    })
    .from(conversations)
    .innerJoin(applications, withItsApplication)
    .where(and(eq(conversations.id, id), readableBy(party)));
}

export async function requireConversation(ctx: Context, party: Party, id: string): Promise<Found> {
  return found(await findConversation(ctx, party, id), 'conversation');
}
