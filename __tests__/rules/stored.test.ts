import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { ofAnyRelease, withNewFields } from '@/types/stored';

const gained = {
  text: z.string(),
  list: z.array(z.int()),
  flag: z.boolean(),
  nullable: z.int().nullable(),
  optional: z.int().optional(),
  choice: z.enum(['day', 'night']).default('night'),
  group: z.object({ note: z.string() }),
};
const blanks = {
  text: '',
  list: [],
  flag: false,
  nullable: null,
  choice: 'night',
  group: { note: '' },
};

test('a stored value gains each new field, blank or at its default, at any depth', () => {
  const item = z.object({ id: z.int(), ...gained });
  const schema = z.object({
    ...gained,
    one: item.nullable(),
    none: item.nullable(),
    many: z.array(z.array(item)).catch([]),
    either: z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('step'), step: z.string() }),
      item.extend({ kind: z.literal('message') }),
    ]),
  });
  const old = {
    one: { id: 1 },
    none: null,
    many: [[{ id: 2 }]],
    either: { kind: 'message', id: 3 },
  };
  expect(ofAnyRelease(schema).parse(old)).toStrictEqual({
    ...blanks,
    one: { id: 1, ...blanks },
    none: null,
    many: [[{ id: 2, ...blanks }]],
    either: { kind: 'message', id: 3, ...blanks },
  });
});

test('no amount or choice is made up for a field without a default', () => {
  const schema = z.object({ cents: z.int(), unit: z.enum(['hour', 'read']) });
  expect(withNewFields(schema, {})).toStrictEqual({});
});

test('whatever was stored stays as it is, valid or not', () => {
  const names = fc.constantFrom('text', 'list', 'flag', 'nullable', 'choice', 'dropped');
  fc.assert(
    fc.property(fc.dictionary(names, fc.jsonValue(), { noNullPrototype: true }), (stored) => {
      expect(withNewFields(z.object(gained), stored)).toEqual({ ...blanks, ...stored });
    }),
  );
});
