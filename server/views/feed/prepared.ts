import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { only, type Queryable } from '../../platform/database';

interface Statement {
  execute(values: Record<string, unknown>): Promise<{ value: unknown }[]>;
}

const statements = new WeakMap<Queryable, Map<string, Statement>>();

export interface Query {
  name: string;
  build(): SQL;
  /** For a query whose best index depends on its values. */
  plansEachTime?: boolean;
}

/**
 * Runs a query that gives one value, outside any transaction. It is built and planned once
 * for each name, since that costs more than running it.
 */
export async function runPrepared<Value>(
  ctx: Context,
  { name, build, plansEachTime }: Query,
  values: Record<string, unknown>,
): Promise<Value> {
  const { root } = ctx.database.driver;
  const known = statements.get(root) ?? new Map<string, Statement>();
  const statement =
    known.get(name) ??
    root
      .select({ value: sql`value` })
      .from(sql`(${build()}) as result (value)`)
      .prepare(plansEachTime ? '' : name);
  statements.set(root, known.set(name, statement));
  return only(await statement.execute(values)).value as Value;
}
