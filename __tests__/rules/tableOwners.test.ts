import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { expect, test } from 'vitest';

const sources = readdirSync('server', { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.ts'))
  .map((path) => ({
    path,
    folder: path.split(sep)[0],
    text: readFileSync(join('server', path), 'utf8'),
  }));

const owners = new Map(
  sources.flatMap(({ folder, text }) =>
    [...text.matchAll(/export const (\w+) = pgTable/g)].map(
      ([, table]) => [table, folder] as const,
    ),
  ),
);

test('a table is written only by the folder that declares it', () => {
  const write =
    /\.(?:insert|update|delete)\((\w+)\)|(?:insert into|update|delete from) \$\{(\w+)\}/g;
  const writes = sources
    // The demo's seed makes up a past that no route could.
    .filter(({ folder }) => folder !== 'demo')
    .flatMap(({ path, folder, text }) =>
      [...text.matchAll(write)].map(([, built, raw]) => ({ path, folder, table: built ?? raw })),
    )
    .filter(({ table }) => owners.has(table));
  expect(writes.length).toBeGreaterThan(owners.size);
  expect(writes.filter(({ folder, table }) => owners.get(table) !== folder)).toEqual([]);
});
