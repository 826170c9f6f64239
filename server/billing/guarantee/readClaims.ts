import { and, desc, eq, getTableColumns, or, type SQL } from 'drizzle-orm';
import { dayAt } from '@/helpers/calendar/days';
import { whyNotCovered } from '@/helpers/rules/guarantee';
import type { Page } from '@/types/contract';
import type { Claim, ClaimsQuery, Guarantee } from '@/types/guarantee';
import { readFacility } from '../../accounts/facilities';
import { agreements } from '../../agreements/tables';
import type { FacilityMember } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { olderThan, toPage } from '../../platform/paging';
import { found } from '../../platform/problems';
import { freeReplacements } from '../../postings/replacementTables';
import { guaranteeClaims as claims } from './tables';

export type ClaimRow = typeof claims.$inferSelect &
  Claim & { facilityId: string; postingId: string };

const withItsReplacement = eq(freeReplacements.id, claims.replacementId);
const waitsForOperator = or(
  eq(claims.status, 'open'),
  and(eq(claims.wantsCredit, true), eq(freeReplacements.status, 'unused')),
);

function selectClaims(ctx: Context, which: SQL | undefined, limit = 1): Promise<ClaimRow[]> {
  const { title, facilityName, radiologistName, startOn, feeCents } = agreements;
  return ctx.db
    .select({
      ...getTableColumns(claims),
      facilityId: agreements.facilityId,
      postingId: agreements.postingId,
      placement: { title, facilityName, radiologistName, startOn, feeCents },
      replacement: { postingId: freeReplacements.postingId, status: freeReplacements.status },
    })
    .from(claims)
    .innerJoin(agreements, eq(agreements.id, claims.agreementId))
    .leftJoin(freeReplacements, withItsReplacement)
    .where(which)
    .orderBy(desc(claims.position))
    .limit(limit);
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
    placement: agreement,
    acceptedOn: dayAt(agreement.createdAt, timeZone),
    whyNotCovered: whyNotCovered(agreement),
    claim,
    timeZone,
  };
}
