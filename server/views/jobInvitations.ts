import { and, desc, eq, not } from 'drizzle-orm';
import type { JobSummary } from '@/types/postings';
import { facilities } from '../accounts/tables';
import { isAnswered } from '../applications/jobInvitations';
import { jobInvitations } from '../applications/tables';
import type { Context } from '../platform/context';
import { withItsFacility } from '../postings/readPosting';
import { postings } from '../postings/tables';
import { jobSummaryColumns } from './jobSummaryColumns';

const maxListed = 100;

export function listInvitedJobs(ctx: Context, userId: string): Promise<JobSummary[]> {
  return ctx.db
    .select(jobSummaryColumns)
    .from(jobInvitations)
    .innerJoin(postings, eq(postings.id, jobInvitations.postingId))
    .innerJoin(facilities, withItsFacility)
    .where(
      and(eq(jobInvitations.radiologistId, userId), eq(postings.status, 'open'), not(isAnswered)),
    )
    .orderBy(desc(jobInvitations.createdAt))
    .limit(maxListed);
}
