import { and, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { FacilityFacts, Site } from '@/types/postingDrafts';
import type { Context } from '../platform/context';
import { postings } from './tables';

const maxSites = 200;

function isPublishedBy(facilityId: string): SQL | undefined {
  return and(eq(postings.facilityId, facilityId), isNotNull(postings.publishedAt));
}

export async function lastFacts(ctx: Context, facilityId: string): Promise<FacilityFacts | null> {
  const [last] = await ctx.db
    .select()
    .from(postings)
    .where(isPublishedBy(facilityId))
    .orderBy(desc(postings.position))
    .limit(1);
  return last ?? null;
}

/** The last used first. Names that differ only in their capitals are one site. */
export function listSites(ctx: Context, facilityId: string): Promise<Site[]> {
  const { position, workMode, city, state, otherStates, pacs, credentialingWeeks } = postings;
  const name = sql`lower(${postings.siteName})`;
  const latest = ctx.db
    .selectDistinctOn([name], {
      siteName: sql<string>`${postings.siteName}`.as('site_name'),
      ...{ position, workMode, city, state, otherStates, pacs, credentialingWeeks },
    })
    .from(postings)
    .where(and(isPublishedBy(facilityId), isNotNull(postings.siteName)))
    .orderBy(name, desc(position))
    .as('latest');
  return ctx.db.select().from(latest).orderBy(desc(latest.position)).limit(maxSites);
}
