import { and, count, eq } from 'drizzle-orm';
import type { TabCounts } from '@/types/tabCounts';
import { applications } from '../applications/tables';
import { isSeenBy } from '../applications/visibility';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { postings } from '../postings/tables';

/** Applicants whom a facility has not answered, or offers that a radiologist has not. */
export async function countApplicationTurns(ctx: Context, actor: Actor): Promise<TabCounts> {
  if (actor.role !== 'facility' && actor.role !== 'radiologist') return {};
  const isFacility = actor.role === 'facility';
  const { waiting } = only(
    await ctx.db
      .select({ waiting: count() })
      .from(applications)
      .innerJoin(postings, eq(postings.id, applications.postingId))
      .where(
        and(
          isSeenBy(applications, actor),
          eq(applications.status, isFacility ? 'applied' : 'offered'),
          eq(postings.status, 'open'),
        ),
      ),
  );
  return isFacility ? { Postings: waiting } : { Applications: waiting };
}
