import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { everyRoute, nameOf, setScene, type Scene } from '../support/everyRoute';
import { useTestServer } from '../support/testServer';

const server = useTestServer();
let scene: Scene;
beforeAll(async () => void (scene = await setScene(server)));

const awkward = [
  null,
  true,
  '',
  ' ',
  '\u0000',
  'a\u0000b',
  '\ud800',
  '🩻',
  "'; drop table users; --",
  '%',
  '\\',
  '<b>',
  '${x}',
  'a\r\nBcc: x@example.com',
  'x'.repeat(30_000),
  0,
  -1,
  0.1,
  0.25,
  1e-9,
  24.25,
  32_768,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53 - 1,
  1e308,
  '1',
  '99999999999999999999',
  '999999999999999',
  'NaN',
  '2027-02-30',
  '0000-00-00',
  '2000-01-01',
  '2099-12-31',
  '9999-12-31',
  '2027-13',
  '0000-01',
  '2027-01-01T25:00:00Z',
  '00000000-0000-0000-0000-000000000000',
  [],
  [null],
  [[]],
  [''],
  ['\u0000'],
  [2 ** 31],
  ['2099-12-31'],
  [{}],
  {},
  { a: '\u0000' },
  { toString: null },
  { length: -1 },
];

const leavesOf = (value, path: string[] = []): string[][] =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [[...path, key], ...leavesOf(value[key], [...path, key])])
    : [];

function withValue(body, [key, ...deeper]: string[], value) {
  const copy = Array.isArray(body) ? [...body] : { ...body };
  copy[key!] = deeper.length > 0 ? withValue(body[key!], deeper, value) : value;
  return copy;
}

const inUrl = (value) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed().slice(0, 2000),
  );

/** Every field, at any depth, with each awkward value in turn, then seeded noise. */
function* malformedCalls(route) {
  const [path, body] = [scene.pathOf(route), scene.bodyOf(route)];
  const values = [
    ...awkward,
    ...fc.sample(fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }), 10),
  ];
  const fields = [
    ...Object.keys(route.body?.shape ?? {}).map((name) => [name]),
    ...leavesOf(body)
      .filter((leaf) => leaf.length > 1)
      .slice(0, 12),
  ];
  for (const value of values) {
    if (route.params) yield { path: scene.pathOf(route, inUrl(value)), body };
    for (const name of Object.keys(route.query?.shape ?? {}))
      yield { path: `${path}?${name}=${inUrl(value)}`, body };
    for (const field of fields) yield { path, body: withValue(body, field, value) };
    if (route.body) yield { path, body: value };
  }
  if (route.params) yield { path: scene.pathOf(route, '%E0%A4%A'), body };
}

const takingInput = everyRoute.filter((route) => route.params || route.query || route.body);

test.each(takingInput.map((route) => [nameOf(route), route]))(
  '%s never fails on malformed input',
  async (_name, route) => {
    const role = Array.isArray(route.access) ? route.access[0] : 'radiologist';
    const failures: string[] = [];
    for (const { path, body } of malformedCalls(route)) {
      const reply = await scene[role].call(route.method, path, body);
      const isExplained =
        reply.status < 400 || (reply.status < 500 && typeof reply.body.detail === 'string');
      if (!isExplained)
        failures.push(
          `${reply.status} for ${path.slice(0, 200)} ${JSON.stringify(body)?.slice(0, 400)}`,
        );
    }
    expect(failures.slice(0, 5)).toEqual([]);
    expect((await scene[role].call('GET', '/me')).status).toBe(200);
  },
);
