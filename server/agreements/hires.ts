import { and, eq, ne, or, sql } from 'drizzle-orm';
import type { Hire } from '@/types/cover';
import type { Context } from '../platform/context';
import { postings } from '../postings/tables';
import { agreements } from './tables';

/** The agreements that count toward a posting's cover, those of the postings that it replaced too. */
export function readHires(
  ctx: Context,
  postingId: string,
  ofRadiologist?: string,
): Promise<Hire[]> {
  const { id, applicationId, radiologistId, radiologistName, status, closedOn, isReleased } =
    agreements;
  const { offerId, startOn, endOn, weekdays, days } = agreements;
  const sameJob = ctx.db
    .select({ id: postings.id })
    .from(postings)
    .where(or(eq(postings.id, postingId), eq(postings.replacedBy, postingId)));
  return ctx.db
    .select({
      ...{ id, applicationId, radiologistId, radiologistName, status, closedOn, isReleased },
      ...{ offerId, startOn, endOn, weekdays, days },
    })
    .from(agreements)
    .where(
      and(
        sql`${agreements.postingId} = any(array${sameJob})`,
        ne(status, 'cancelled'),
        ofRadiologist ? eq(radiologistId, ofRadiologist) : undefined,
      ),
    )
    .orderBy(agreements.position);
}
