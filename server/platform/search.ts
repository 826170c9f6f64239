import { or, sql, type Column, type SQL } from 'drizzle-orm';

/** Any of these columns holds the text, in any case. No character in it is special. */
export function mentions({ search }: { search: string }, ...columns: Column[]): SQL | undefined {
  return or(...columns.map((column) => sql`strpos(lower(${column}), lower(${search})) > 0`));
}
