import { and, count, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { TabCounts } from '@/types/tabCounts';
import { agreements } from '../agreements/tables';
import { applications } from '../applications/tables';
import { isSeenBy } from '../applications/visibility';
import type { Actor, Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { postings } from '../postings/tables';

function awaitsAnswerOf({ role }: Pick<Party, 'role'>): SQL | undefined {
  return and(
    eq(applications.status, role === 'facility' ? 'applied' : 'offered'),
    eq(postings.status, 'open'),
  );
}

/** For applications joined to their posting and their latest offer's agreement. */
export function isTurnOf(party: Pick<Party, 'role'>): SQL | undefined {
  return or(
    awaitsAnswerOf(party),
    and(eq(agreements.status, 'awaitingSignatures'), isNull(agreements[`${party.role}SignedAt`])),
  );
}

/** Applicants or offers that wait for an answer. Signatures are counted with agreements. */
export async function countApplicationTurns(ctx: Context, actor: Actor): Promise<TabCounts> {
  if (actor.role !== 'facility' && actor.role !== 'radiologist') return {};
  // Makes the count start from the facility's open postings, and not from all who ever applied.
  const isOwnPosting = actor.facilityId
    ? sql`${applications.postingId} = any(array(select id from ${postings} where facility_id = ${actor.facilityId} and status = 'open'))`
    : undefined;
  const { waiting } = only(
    await ctx.db
      .select({ waiting: count() })
      .from(applications)
      .innerJoin(postings, eq(postings.id, applications.postingId))
      .where(and(isSeenBy(applications, actor), awaitsAnswerOf(actor), isOwnPosting)),
  );
  return actor.role === 'facility' ? { Postings: waiting } : { Applications: waiting };
}
