import { and, desc, eq, getTableColumns, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { AgreementSummary } from '@/types/agreements';
import type { Page, PageQuery } from '@/types/contract';
import type { TabCounts } from '@/types/tabCounts';
import type { Actor, Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { involves } from '../platform/ownership';
import { moreThan, toPage } from '../platform/paging';
import { counting, statement, type Given } from '../platform/statement';
import { agreements } from './tables';

const isUnsigned = eq(agreements.status, 'awaitingSignatures');

function awaits({ role }: Pick<Party, 'role'>): SQL | undefined {
  return and(isUnsigned, isNull(agreements[`${role}SignedAt`]));
}

const selectPage = statement((db, given: Given<Party & PageQuery>) => {
  const { terms, clauses, consent, ...columns } = getTableColumns(agreements);
  const urgency = sql`case when ${awaits(given)} then 3 when ${isUnsigned} then 2 when ${eq(agreements.status, 'signed')} then 1 else 0 end`;
  // One number to sort and page by: urgency first, then the newest.
  const position = sql`(${urgency}) * 1000000000000 + ${agreements.position}`.mapWith(Number);
  return db
    .select({ ...columns, position })
    .from(agreements)
    .where(and(involves(agreements, given), given.cursor && lt(position, given.cursor)))
    .orderBy(desc(position))
    .limit(moreThan(given));
});

export async function listAgreements(
  ctx: Context,
  party: Party,
  query: PageQuery,
): Promise<Page<AgreementSummary>> {
  return toPage(await selectPage(ctx, { ...party, ...query }), query);
}

const countAwaited = counting(agreements, (party: Given<Party>) =>
  and(involves(agreements, party), awaits(party)),
);

export async function countToSign(ctx: Context, actor: Actor): Promise<TabCounts> {
  if (actor.role !== 'facility' && actor.role !== 'radiologist') return {};
  const count = await countAwaited(ctx, actor);
  return actor.role === 'facility' ? { Timesheets: count, Agreements: count } : { Work: count };
}
