import * as z from 'zod';

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** The schema as generated code, which parses several times faster. Made on first use. */
export function compiled(schema: z.ZodType): z.ZodType {
  const known = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, known);
  return known;
}
