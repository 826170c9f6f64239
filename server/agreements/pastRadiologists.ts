import { and, desc, eq, inArray, isNull, max, notExists, sql } from 'drizzle-orm';
import { maxInvitees, type PastRadiologist } from '@/types/jobInvitations';
import { radiologists, users } from '../accounts/tables';
import { applications, jobInvitations } from '../applications/tables';
import { blocks } from '../chat/reportTables';
import type { Context } from '../platform/context';
import { type PostingRow } from '../postings/readPosting';
import { agreements } from './tables';

/** Latest hire first. A block by either side leaves a radiologist out. */
export function listPastRadiologists(
  ctx: Context,
  { id, facilityId }: PostingRow,
): Promise<PastRadiologist[]> {
  const { userId, fullName } = radiologists;
  const block = ctx.db
    .select()
    .from(blocks)
    .where(and(eq(blocks.facilityId, facilityId), eq(blocks.radiologistId, userId)));
  return ctx.db
    .select({
      id: userId,
      fullName,
      lastTitle: sql<string>`(array_agg(${agreements.title} order by ${agreements.position} desc))[1]`,
      standing: sql<PastRadiologist['standing']>`case
        when exists (select from ${applications} where ${applications.radiologistId} = ${userId} and ${applications.postingId} = ${id}) then 'applied'
        when exists (select from ${jobInvitations} where ${jobInvitations.radiologistId} = ${userId} and ${jobInvitations.postingId} = ${id}) then 'invited'
        else 'uninvited' end`,
    })
    .from(agreements)
    .innerJoin(radiologists, eq(userId, agreements.radiologistId))
    .innerJoin(users, eq(users.id, userId))
    .where(
      and(
        eq(agreements.facilityId, facilityId),
        inArray(agreements.status, ['signed', 'ended']),
        isNull(users.deletedAt),
        notExists(block),
      ),
    )
    .groupBy(userId)
    .orderBy(desc(max(agreements.position)))
    .limit(maxInvitees);
}
