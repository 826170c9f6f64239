import { and, desc, eq, getTableColumns, isNull } from 'drizzle-orm';
import type { AgreementSummary } from '@/types/agreements';
import type { Page, PageQuery } from '@/types/contract';
import type { TabCounts } from '@/types/tabCounts';
import type { Actor, Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { involves } from '../platform/ownership';
import { olderThan, toPage } from '../platform/paging';
import { isExcluded } from './agreements';
import { agreements, placeInList } from './tables';

export async function listAgreements(
  ctx: Context,
  party: Party,
  query: PageQuery,
): Promise<Page<AgreementSummary>> {
  const { terms, clauses, consent, ...columns } = getTableColumns(agreements);
  const position = placeInList(agreements, party.role).mapWith(Number);
  const rows = await ctx.db
    .select({ ...columns, position, isExcluded })
    .from(agreements)
    .where(and(involves(agreements, party), olderThan(position, query)))
    .orderBy(desc(position))
    .limit(query.limit + 1);
  return toPage(rows, query);
}

export async function countToSign(ctx: Context, actor: Actor): Promise<TabCounts> {
  if (actor.role !== 'facility' && actor.role !== 'radiologist') return {};
  const count = await ctx.db.$count(
    agreements,
    and(
      involves(agreements, actor),
      eq(agreements.status, 'awaitingSignatures'),
      isNull(agreements[`${actor.role}SignedAt`]),
    ),
  );
  return actor.role === 'facility' ? { Timesheets: count, Agreements: count } : { Work: count };
}
