import { and, desc, eq, getTableColumns, isNull } from 'drizzle-orm';
import type { Page, SearchQuery } from '@/types/contract';
import type { ModeratedFacility, ModeratedPosting } from '@/types/moderation';
import { facilities } from '../accounts/tables';
import { fileInfoOf } from '../files/files';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { mentions } from '../platform/search';
import { withItsFacility } from '../postings/readPosting';
import { postings } from '../postings/tables';

const isOpen = eq(postings.status, 'open');

export async function listOpenPostings(
  ctx: Context,
  query: SearchQuery,
): Promise<Page<ModeratedPosting>> {
  const rows = await ctx.db
    .select({
      id: postings.id,
      position: postings.position,
      title: postings.title,
      facilityName: facilities.name,
      rateCents: postings.rateCents,
      rateUnit: postings.rateUnit,
      otherRates: postings.otherRates,
      descriptionText: postings.descriptionText,
      attachment: fileInfoOf(postings.attachmentRef),
      attachmentUrl: postings.attachmentUrl,
    })
    .from(postings)
    .innerJoin(facilities, withItsFacility)
    .where(
      and(
        isOpen,
        mentions(query, postings.title, facilities.name),
        olderThan(postings.position, query),
      ),
    )
    .orderBy(desc(postings.position))
    .limit(query.limit + 1);
  return toPage(rows, query);
}

export async function listFacilities(
  ctx: Context,
  query: SearchQuery,
): Promise<Page<ModeratedFacility>> {
  const rows = await ctx.db
    .select({
      ...getTableColumns(facilities),
      openPostings: ctx.db.$count(postings, and(withItsFacility, isOpen)),
    })
    .from(facilities)
    .where(
      and(
        isNull(facilities.closedAt),
        mentions(query, facilities.name, facilities.billingEmail),
        olderThan(facilities.position, query),
      ),
    )
    .orderBy(desc(facilities.position))
    .limit(query.limit + 1);
  return toPage(rows, query);
}
