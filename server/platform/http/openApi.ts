import * as z from 'zod';
import { productName } from '@/helpers/format/labels';
import * as api from '@/types/api';
import { apiPrefix, problem } from '@/types/contract';
import type { Route } from '../capability';
import { shownField } from '../shown';

type Side = 'input' | 'output';
type Convert = (schema: z.ZodType, side: Side) => object;

const exported = Object.values(api).flatMap((module) => Object.entries<unknown>(module));
const capitalised = (name: string): string => name.charAt(0).toUpperCase() + name.slice(1);

/** `offerRoutes.send` is the operation `offerSend`. */
function operationIds(): Map<unknown, string> {
  const ids = new Map(exported.map(([name, value]) => [value, name.replace(/Route$/, '')]));
  for (const [name, group] of exported.filter(([name]) => name.endsWith('Routes')))
    for (const [key, contract] of Object.entries(group as object))
      ids.set(contract, name.replace(/Routes$/, capitalised(key)));
  return ids;
}

/** Each exported object and enum has its export's name. An object as it is sent ends in Input. */
function namesFor(side: Side): z.core.$ZodRegistry<{ id: string }> {
  const names = z.registry<{ id: string }>().add(problem, { id: 'Problem' });
  for (const [name, schema] of new Map(exported)) {
    const suffix = side === 'input' && schema instanceof z.ZodObject ? 'Input' : '';
    if (schema instanceof z.ZodObject || schema instanceof z.ZodEnum)
      names.add(schema, { id: capitalised(name) + suffix });
  }
  return names;
}

/** Gives a schema as JSON Schema, and adds the named ones that it refers to to `shared`. */
function converter(shared: object): Convert {
  const names = { input: namesFor('input'), output: namesFor('output') };
  return (schema, side) => {
    const converted = z.toJSONSchema(z.object({ schema }), {
      io: side,
      metadata: names[side],
      unrepresentable: 'any',
      override({ zodSchema, jsonSchema }) {
        Object.assign(jsonSchema, z.globalRegistry.get(zodSchema));
        // A later release may add fields to a reply.
        if (side === 'output' && jsonSchema.additionalProperties === false)
          delete jsonSchema.additionalProperties;
      },
    });
    const text = JSON.stringify(converted).replaceAll('#/$defs/', '#/components/schemas/');
    const { $defs, properties } = JSON.parse(text);
    Object.assign(shared, $defs);
    return properties.schema;
  };
}

const bytes = { type: 'string', format: 'binary' };
const fileForm = { type: 'object', properties: { file: bytes }, required: ['file'] };
const idempotencyKey = {
  in: 'header',
  name: 'Idempotency-Key',
  description: 'A repeat with the same key changes nothing, and gets the first reply.',
  schema: { type: 'string', minLength: 1, maxLength: 200 },
};

function contentOf(types: readonly string[], schema: object): { content: object } {
  return { content: Object.fromEntries(types.map((type) => [type, { schema }])) };
}

function operationOf({ contract, unmanaged }: Route, convert: Convert): object {
  const { method, summary, access, params, query, body, shown, takesFile, response, givesFile } =
    contract;
  const parts = [body, shown && z.object(shownField(shown))].flatMap((part) =>
    part ? [convert(part, 'input')] : [],
  );
  const takesKey = method !== 'GET' && access !== 'public' && !unmanaged;
  const parametersIn = (place: string, fields?: z.ZodObject): object[] =>
    Object.entries<z.ZodType>(fields?.shape ?? {}).map(([name, field]) => ({
      in: place,
      name,
      required: !field.safeParse(undefined).success,
      schema: convert(field, 'input'),
    }));
  const sent = takesFile
    ? contentOf(['multipart/form-data'], fileForm)
    : parts[0] && contentOf(['application/json'], parts.length > 1 ? { allOf: parts } : parts[0]);
  const reply = givesFile
    ? contentOf(givesFile, bytes)
    : contentOf(['application/json'], convert(response, 'output'));
  const refusal = contentOf(['application/problem+json'], convert(problem, 'output'));
  return {
    summary,
    description: typeof access === 'string' ? undefined : `For: ${access.join(', ')}.`,
    security: access === 'public' ? [] : [{ token: [] }],
    parameters: [
      ...parametersIn('path', params),
      ...parametersIn('query', query),
      ...(takesKey ? [idempotencyKey] : []),
    ],
    requestBody: sent && { required: takesFile ?? body?.safeParse({}).success === false, ...sent },
    responses: {
      200: { description: 'Done', ...reply },
      default: { description: 'Refused or failed', ...refusal },
    },
  };
}

export function describeApi(routes: Route[]): object {
  const schemas = {};
  const convert = converter(schemas);
  const ids = operationIds();
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const { path, method } = route.contract;
    const operations = (paths[apiPrefix + path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[method.toLowerCase()] = {
      operationId: ids.get(route.contract),
      ...operationOf(route, convert),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: productName, version: '1' },
    paths,
    components: { schemas, securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
  };
}
