import { count, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Context } from './context';
import { only, type Queryable } from './database';
import { planRowReading, type Selection } from './rowReader';

const keptKeys = ['role', 'limit'] as const;
type KeptKey = (typeof keptKeys)[number];
type Kept = boolean | null | undefined;

/**
 * A statement's input as its builder sees it. The role, the limit, booleans and what is absent are
 * themselves, so that they can shape the SQL. Every other value is a placeholder.
 */
export type Given<Input> = {
  [Key in keyof Input]: Key extends KeptKey
    ? Input[Key]
    : Extract<Input[Key], Kept> | Slot<Input[Key]>;
};
type Slot<Value> = Value extends Kept ? never : Placeholder;

/** For parts of a query that serve both statements and queries that are built each time. */
export type OrGiven<Input> = Input | Given<Input>;

/** For `values` and `set`, which take a placeholder for any column although their types do not say so. */
export function asRow<Input>(given: Given<Input>): Input {
  return given as Input;
}

/** `inArray` for a list that is given later. The planner cannot see it, and so keeps one plan. */
export function isAmong(column: Column, list: Placeholder): SQL {
  const type = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any((select ${list}::${type})::${type})`;
}

interface Prepared<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

/** With this many shapes of one statement kept, it starts afresh. */
const maxShapes = 128;

function isKept(key: string, value: unknown): boolean {
  return (
    value === undefined ||
    value === null ||
    typeof value === 'boolean' ||
    keptKeys.includes(key as KeptKey)
  );
}

/**
 * A query that is built once for each connection and shape, since building costs more than running.
 * Declare it at a module's top level, where it cannot capture one caller's values.
 */
export function statement<Input extends object, Result>(
  build: (db: Queryable, given: Given<Input>) => { prepare(name: string): Prepared<Result> },
): (ctx: Pick<Context, 'db'>, input: Input) => Promise<Result> {
  const built = new WeakMap<Queryable, Map<string, Prepared<Result>>>();
  return ({ db }, input) => {
    const values = input as Record<string, unknown>;
    const keys = Object.keys(values);
    const shape = keys
      .map((key) => (isKept(key, values[key]) ? `${key}=${String(values[key])}` : key))
      .join();
    const shapes = built.get(db) ?? new Map<string, Prepared<Result>>();
    const known = shapes.get(shape);
    if (known) return known.execute(values);

    const given = keys.map((key) => [
      key,
      isKept(key, values[key]) ? values[key] : sql.placeholder(key),
    ]);
    // The driver names it by its text.
    const prepared = build(db, Object.fromEntries(given)).prepare('');
    planRowReading(prepared as Selection);
    if (shapes.size === maxShapes) shapes.clear();
    built.set(db, shapes.set(shape, prepared));
    return prepared.execute(values);
  };
}

/** A statement that counts a table's rows. */
export function counting<Input extends object>(
  table: PgTable,
  where: (given: Given<Input>) => SQL | undefined,
): (ctx: Pick<Context, 'db'>, input: Input) => Promise<number> {
  const select = statement((db, given: Given<Input>) =>
    db.select({ rows: count() }).from(table).where(where(given)),
  );
  return async (ctx, input) => only(await select(ctx, input)).rows;
}
