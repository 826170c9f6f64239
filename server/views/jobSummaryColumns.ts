import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { jobSummary, type JobSummary } from '@/types/postings';
import { postingColumns } from '../postings/readPosting';

/** Select these from postings joined to facilities. Lists leave the long description unread. */
export const jobSummaryColumns = Object.fromEntries(
  jobSummary.keyof().options.map((field) => [field, postingColumns[field]]),
) as Pick<typeof postingColumns, keyof JobSummary>;

/** Columns under their own names, for a row that is to become JSON. */
export function asFields(columns: Record<string, SQLWrapper>): SQL {
  const fields = Object.entries(columns).map(
    ([name, column]) => sql`${column} as ${sql.identifier(name)}`,
  );
  return sql.join(fields, sql`, `);
}

/** The same as one column, which is several times quicker to read than its twenty. */
export const jobSummaryJson = sql<JobSummary>`(select row_to_json(job) from (select ${asFields(jobSummaryColumns)}) as job)`;
