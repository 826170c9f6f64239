import { jobSummary, type JobSummary } from '@/types/postings';
import { postingColumns } from '../postings/readPosting';

/** Select these from postings joined to facilities. Lists leave the long description unread. */
export const jobSummaryColumns = Object.fromEntries(
  jobSummary.keyof().options.map((field) => [field, postingColumns[field]]),
) as Pick<typeof postingColumns, keyof JobSummary>;
