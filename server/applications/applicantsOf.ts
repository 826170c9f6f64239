import { and, eq, inArray } from 'drizzle-orm';
import type { ApplicationStatus } from '@/types/applications';
import type { Context } from '../platform/context';
import { applications } from './tables';

export function applicantsOf(
  ctx: Context,
  posting: { id: string },
  statuses: ApplicationStatus[],
): Promise<{ id: string; radiologistId: string }[]> {
  return ctx.db
    .select({ id: applications.id, radiologistId: applications.radiologistId })
    .from(applications)
    .where(and(eq(applications.postingId, posting.id), inArray(applications.status, statuses)));
}
