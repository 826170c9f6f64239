import * as z from 'zod';

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** The field's default, or else the first way of saying "nothing" that it takes. Never a number. */
function blankOf(field: z.core.$ZodType): unknown {
  return [undefined, null, '', [], false, withNewFields(field, {})]
    .map((blank) => z.safeParse(field, blank))
    .find(({ success }) => success)?.data;
}

/**
 * Adds, at any depth, the fields that a schema has gained since a value was stored, and changes
 * nothing else. Only a new field that cannot be blank, such as a number, needs a `.default()`.
 */
export function withNewFields(schema: z.core.$ZodType, value: unknown): unknown {
  if (
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodDefault ||
    schema instanceof z.ZodCatch
  )
    return withNewFields(schema.unwrap(), value);
  if (schema instanceof z.ZodPipe) return withNewFields(schema.in, value);
  if (schema instanceof z.ZodUnion) {
    const readings = schema.options.map((option) => withNewFields(option, value));
    return [value, ...readings].find((reading) => schema.safeParse(reading).success) ?? value;
  }
  if (schema instanceof z.ZodArray && Array.isArray(value))
    return value.map((item) => withNewFields(schema.element, item));
  if (!(schema instanceof z.ZodObject && isRecord(value))) return value;

  const fields = Object.entries<z.core.$ZodType>(schema.shape).map(([name, field]) => [
    name,
    name in value ? withNewFields(field, value[name]) : blankOf(field),
  ]);
  return { ...value, ...Object.fromEntries(fields.filter(([, each]) => each !== undefined)) };
}

/** The schema, for a value that an earlier release may have written. */
export function ofAnyRelease<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema>, z.input<Schema>> {
  return z.preprocess((value: z.input<Schema>) => withNewFields(schema, value), schema);
}
