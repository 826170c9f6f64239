import { customType, type PgCustomColumnBuilder } from 'drizzle-orm/pg-core';
import type * as z from 'zod';
import { withNewFields } from '@/types/stored';

type JsonColumn<Value> = PgCustomColumnBuilder<{
  name: '';
  dataType: 'custom';
  columnType: 'PgCustomColumn';
  data: Value;
  driverParam: unknown;
  enumValues: undefined;
}>;

/** A jsonb column whose older values are read with the fields that the schema has gained since. */
export function storedJson<Value>(schema: z.ZodType<Value>): JsonColumn<Value> {
  return customType<{ data: Value; driverData: unknown }>({
    dataType: () => 'jsonb',
    toDriver: (value) => JSON.stringify(value),
    fromDriver: (value) => withNewFields(schema, value) as Value,
  })();
}
