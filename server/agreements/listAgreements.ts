import { and, desc, eq, getTableColumns, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { AgreementSummary } from '@/types/agreements';
import type { Page, PageQuery } from '@/types/contract';
import type { TabCounts } from '@/types/tabCounts';
import type { Actor, Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { involves } from '../platform/ownership';
import { toPage } from '../platform/paging';
import { agreements } from './tables';

const isUnsigned = eq(agreements.status, 'awaitingSignatures');

function awaits({ role }: Party): SQL | undefined {
  return and(isUnsigned, isNull(agreements[`${role}SignedAt`]));
}

export async function listAgreements(
  ctx: Context,
  party: Party,
  query: PageQuery,
): Promise<Page<AgreementSummary>> {
  const { terms, clauses, consent, ...columns } = getTableColumns(agreements);
  const urgency = sql`case when ${awaits(party)} then 3 when ${isUnsigned} then 2 when ${eq(agreements.status, 'signed')} then 1 else 0 end`;
  // One number to sort and page by: urgency first, then the newest.
  const position = sql`(${urgency}) * 1000000000000 + ${agreements.position}`.mapWith(Number);
  const rows = await ctx.db
    .select({ ...columns, position })
    .from(agreements)
    .where(
      and(
        involves(agreements, party),
        query.cursor === undefined ? undefined : lt(position, query.cursor),
      ),
    )
    .orderBy(desc(position))
    .limit(query.limit + 1);
  return toPage(rows, query);
}

export async function countToSign(ctx: Context, actor: Actor): Promise<TabCounts> {
  if (actor.role !== 'facility' && actor.role !== 'radiologist') return {};
  const count = await ctx.db.$count(agreements, and(involves(agreements, actor), awaits(actor)));
  return actor.role === 'facility' ? { Timesheets: count, Agreements: count } : { Work: count };
}
