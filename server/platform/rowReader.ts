import { Column, getTableName, is, SQL, Subquery, type DriverValueDecoder } from 'drizzle-orm';

/** What Drizzle keeps on a prepared query, although its types do not say so. */
export interface Selection {
  fields?: { path: string[]; field: Column | SQL | SQL.Aliased | Subquery }[];
  joinsNotNullableMap?: Record<string, boolean>;
  customResultMapper?: (rows: unknown[][]) => unknown[];
}

type Field = NonNullable<Selection['fields']>[number] & { at: number };
type Reader = (row: unknown[]) => unknown;

function valueReader({ field, at }: Field): Reader {
  const expression = is(field, Subquery) ? field._.sql : is(field, SQL.Aliased) ? field.sql : field;
  const decoder: DriverValueDecoder<unknown, unknown> = is(field, Column)
    ? field
    : Reflect.get(expression, 'decoder');
  return (row) => (row[at] === null ? null : decoder.mapFromDriverValue(row[at]));
}

/** A group of one outer-joined table's columns is null when its first is, as in Drizzle. */
function groupReader(fields: Field[], isAlwaysThere: Record<string, boolean> = {}): Reader {
  const read = objectReader(fields);
  const columns = fields.flatMap(({ field, at }) =>
    is(field, Column) ? { at, table: getTableName(field.table) } : [],
  );
  const [first] = columns;
  const mayBeAbsent =
    first &&
    isAlwaysThere[first.table] === false &&
    columns.every(({ table }) => table === first.table);
  return mayBeAbsent ? (row) => (row[first.at] === null ? null : read(row)) : read;
}

function objectReader(fields: Field[], isAlwaysThere?: Record<string, boolean>): Reader {
  const keys = [...new Set(fields.map(({ path }) => path[0] as string))];
  const readers = keys.map((key) => {
    const inside = fields.flatMap((one) =>
      one.path[0] === key ? { ...one, path: one.path.slice(1) } : [],
    );
    const value = inside.find(({ path }) => path.length === 0);
    return { key, read: value ? valueReader(value) : groupReader(inside, isAlwaysThere) };
  });
  const blank = Object.fromEntries(keys.map((key) => [key, null as unknown]));
  return (row) => {
    const result = { ...blank };
    for (const { key, read } of readers) result[key] = read(row);
    return result;
  };
}

/** Drizzle works out how to read each cell as it meets it. This has it done once for the query. */
export function planRowReading(prepared: Selection): void {
  if (!prepared.fields) return;
  const fields = prepared.fields.map((field, at) => ({ ...field, at }));
  const read = objectReader(fields, prepared.joinsNotNullableMap);
  prepared.customResultMapper = (rows) => rows.map(read);
}
