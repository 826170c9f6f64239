import { and, desc, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import { dayAt } from '@/helpers/calendar/days';
import { whyNotCovered } from '@/helpers/rules/guarantee';
import type { Page } from '@/types/contract';
import type { Claim, ClaimsQuery, Guarantee, Placement } from '@/types/guarantee';
import { readFacility } from '../../accounts/facilities';
import { facilities } from '../../accounts/tables';
import type { AgreementRow } from '../../agreements/agreements';
import { agreements } from '../../agreements/tables';
import type { FacilityMember } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { olderThan, toPage } from '../../platform/paging';
import { found } from '../../platform/problems';
import { freeReplacements } from '../../postings/replacementTables';
import { isOfSameJob } from '../../postings/sameJob';
import { postings } from '../../postings/tables';
import { firstCharged, readCreditRefund, readFeeStanding } from './placementFees';
import { guaranteeClaims as claims } from './tables';

export type ClaimRow = typeof claims.$inferSelect &
  Claim & { facilityId: string; postingId: string };

const withItsReplacement = eq(freeReplacements.id, claims.replacementId);
const waitsForOperator = or(
  eq(claims.status, 'open'),
  and(eq(claims.wantsCredit, true), eq(freeReplacements.status, 'unused')),
);

async function placementOf(
  ctx: Context,
  placed: Omit<Placement, 'firstFeeCents'> & Pick<AgreementRow, 'id' | 'offerId'>,
): Promise<Placement> {
  const first = await firstCharged(ctx, placed);
  return { ...placed, firstFeeCents: first.id === placed.id ? null : first.feeCents };
}

/** Where a replacement was used, or else where it is best used. */
const replacementPostingId = sql`case when ${freeReplacements.status} = 'unused' then (
  select best.id from ${postings} best where ${isOfSameJob(sql`best.id`, freeReplacements.postingId)}
  order by best.type = 'permanent' desc, best.status = 'open' desc, best.position desc limit 1
) else ${freeReplacements.postingId} end`;

async function selectClaims(ctx: Context, which: SQL | undefined, limit = 1): Promise<ClaimRow[]> {
  const { id, offerId, title, facilityName, radiologistName, startOn, feeCents } = agreements;
  const rows = await ctx.db
    .select({
      ...getTableColumns(claims),
      facilityId: agreements.facilityId,
      postingId: agreements.postingId,
      isFacilityClosed: sql<boolean>`${facilities.closedAt} is not null`,
      placed: { id, offerId, title, facilityName, radiologistName, startOn, feeCents },
      replacementStatus: freeReplacements.status,
      holder: { id: postings.id, status: postings.status },
    })
    .from(claims)
    .innerJoin(agreements, eq(agreements.id, claims.agreementId))
    .innerJoin(facilities, eq(facilities.id, agreements.facilityId))
    .leftJoin(freeReplacements, withItsReplacement)
    .leftJoin(postings, eq(postings.id, replacementPostingId))
    .where(which)
    .orderBy(desc(claims.position))
    .limit(limit);
  const read: ClaimRow[] = [];
  for (const { placed, replacementStatus: status, holder, ...claim } of rows) {
    read.push({
      ...claim,
      placement: await placementOf(ctx, placed),
      refundCents:
        claim.status === 'refunded'
          ? await readCreditRefund(ctx, (await firstCharged(ctx, placed)).id)
          : 0,
      replacement: status && holder && { postingId: holder.id, status },
      needsPosting: status === 'unused' && holder?.status !== 'open',
    });
  }
  return read;
}

/** Any claim, or with a member only their facility's. */
export async function readClaim(
  ctx: Context,
  id: string,
  member?: FacilityMember,
): Promise<ClaimRow> {
  const isOwn = member && eq(agreements.facilityId, member.facilityId);
  return found(await selectClaims(ctx, and(eq(claims.id, id), isOwn)), 'claim');
}

export async function listClaims(ctx: Context, query: ClaimsQuery): Promise<Page<Claim>> {
  const isShown = query.show === 'waiting' ? waitsForOperator : undefined;
  const onPage = and(isShown, olderThan(claims.position, query));
  return toPage(await selectClaims(ctx, onPage, query.limit + 1), query);
}

export function countWaitingClaims(ctx: Context): Promise<number> {
  return ctx.db.$count(
    ctx.db
      .select({ id: claims.id })
      .from(claims)
      .leftJoin(freeReplacements, withItsReplacement)
      .where(waitsForOperator)
      .as('waiting'),
  );
}

export async function readGuarantee(
  ctx: Context,
  { facilityId }: FacilityMember,
  agreementId: string,
): Promise<Guarantee & { timeZone: string }> {
  const agreement = found(
    await ctx.db
      .select()
      .from(agreements)
      .where(and(eq(agreements.id, agreementId), eq(agreements.facilityId, facilityId))),
    'agreement',
  );
  const { timeZone } = await readFacility(ctx, facilityId);
  const [claim = null] = await selectClaims(ctx, eq(claims.agreementId, agreementId));
  return {
    placement: await placementOf(ctx, agreement),
    acceptedOn: dayAt(agreement.createdAt, timeZone),
    whyNotCovered: claim ? null : whyNotCovered(agreement, await readFeeStanding(ctx, agreementId)),
    claim,
    timeZone,
  };
}
