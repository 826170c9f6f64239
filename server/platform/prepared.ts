import type { Context } from './context';
import type { Queryable } from './database';
import { sha256 } from './hash';

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

interface Preparable<Result> {
  toSQL(): { sql: string };
  prepare(name: string): Statement<Result>;
}

/**
 * Drizzle's prepared statement, made once for each connection and variant, so that the query is
 * neither built nor planned again. Only for what a benchmark shows to need it.
 */
export function prepared<Result, Variant = void>(
  build: (db: Queryable, variant: Variant) => Preparable<Result>,
  { plansEachTime = false } = {},
): (ctx: Context, variant: Variant) => Statement<Result> {
  const byConnection = new WeakMap<Queryable, Map<Variant, Statement<Result>>>();
  return ({ db }, variant) => {
    const variants = byConnection.get(db) ?? new Map<Variant, Statement<Result>>();
    const known = variants.get(variant);
    if (known) return known;
    const query = build(db, variant);
    // PostgreSQL keeps a plan only for a statement that has a name.
    const statement = query.prepare(plansEachTime ? '' : sha256(query.toSQL().sql).slice(0, 32));
    byConnection.set(db, variants.set(variant, statement));
    return statement;
  };
}
