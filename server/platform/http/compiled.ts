import * as z from 'zod';

const kept = new WeakMap<z.ZodType, z.ZodType>();

/** The schema as generated code, which parses several times faster. Made on first use. */
export function compiled(schema: z.ZodType): z.ZodType {
  const known = kept.get(schema) ?? z.compile(schema);
  kept.set(schema, known);
  return known;
}
