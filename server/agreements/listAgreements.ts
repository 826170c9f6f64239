import { and, desc, eq, getTableColumns, isNull, lt } from 'drizzle-orm';
import type { AgreementSummary } from '@/types/agreements';
import type { Page, PageQuery } from '@/types/contract';
import type { TabCounts } from '@/types/tabCounts';
import type { Actor, Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { involves } from '../platform/ownership';
import { moreThan, toPage } from '../platform/paging';
import { counting, statement, type Given } from '../platform/statement';
import { agreements, placeInList } from './tables';

const selectPage = statement((db, given: Given<Party & PageQuery>) => {
  const { terms, clauses, consent, ...columns } = getTableColumns(agreements);
  const position = placeInList(agreements, given.role).mapWith(Number);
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
  and(
    involves(agreements, party),
    eq(agreements.status, 'awaitingSignatures'),
    isNull(agreements[`${party.role}SignedAt`]),
  ),
);

export async function countToSign(ctx: Context, actor: Actor): Promise<TabCounts> {
  if (actor.role !== 'facility' && actor.role !== 'radiologist') return {};
  const count = await countAwaited(ctx, actor);
  return actor.role === 'facility' ? { Timesheets: count, Agreements: count } : { Work: count };
}
