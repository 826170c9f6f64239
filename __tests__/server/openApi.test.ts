import { spawnSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { createClient } from '@hey-api/openapi-ts';
import { expect, test } from 'vitest';
import { scratchFolder } from '../support/demoTemplate';
import { dayFromNow } from '../support/hiring';
import { samplePdf } from '../support/sampleFiles';
import { useTestServer } from '../support/testServer';

const server = useTestServer();

async function readOperations() {
  const { paths } = await server.nobody.get('/openapi.json');
  return Object.entries<any>(paths).flatMap(([path, methods]) =>
    Object.entries<any>(methods).map(([method, operation]) => ({
      name: `${method} ${path}`,
      ...operation,
    })),
  );
}

test('the document describes the routes with their bodies and replies, by shared schemas', async () => {
  const { paths, components } = await server.nobody.get('/openapi.json');
  const { requestBody, responses } = paths['/api/v1/applications/{id}/offers'].post;
  expect(requestBody.content['application/json'].schema).toEqual({
    allOf: [
      { $ref: '#/components/schemas/NewOfferInput' },
      { type: 'object', properties: { shown: expect.objectContaining({ type: 'object' }) } },
    ],
  });
  expect(components.schemas.NewOfferInput.required.sort()).toEqual([
    'feeCents',
    'rateCents',
    'startOn',
    'terms',
  ]);
  expect(responses[200].content['application/json'].schema).toEqual({
    $ref: '#/components/schemas/Offer',
  });
  expect(components.schemas.Offer.properties).toHaveProperty('expiresAt');
  expect(Object.keys(responses.default.content)).toEqual(['application/problem+json']);
  expect(paths['/api/v1/files/{fileRef}'].get.responses[200].content).toHaveProperty([
    'application/pdf',
  ]);
});

test('every operation has an id of its own, and says what it answers with', async () => {
  const operations = await readOperations();
  const namesOf = (isWrong) => operations.filter(isWrong).map(({ name }) => name);
  expect(
    namesOf(({ operationId }) => !operationId),
    'Export these in an object named …Routes, from a module that src/types/api.ts lists',
  ).toEqual([]);
  expect(new Set(operations.map(({ operationId }) => operationId)).size).toBe(operations.length);
  expect(
    namesOf(
      ({ responses }) =>
        JSON.stringify(responses[200].content['application/json']?.schema) === '{}',
    ),
    'Give these contracts a response schema, or their content types in givesFile',
  ).toEqual([]);
});

test('the Idempotency-Key is offered only where the server keeps it', async () => {
  const withKey = (await readOperations())
    .filter(({ parameters }) => parameters.some(({ name }) => name === 'Idempotency-Key'))
    .map(({ operationId }) => operationId);
  expect(withKey).toEqual(expect.arrayContaining(['postingCreate', 'offerSend', 'offerAccept']));
  for (const without of ['feedList', 'fileUpload', 'signInVerifyCode'])
    expect(withKey).not.toContain(without);
});

test('a client generated from the document compiles, and runs the main job with an attachment', async () => {
  const folder = scratchFolder();
  await createClient({
    input: await server.nobody.get('/openapi.json'),
    output: join(folder, 'generated'),
    logs: { level: 'silent', file: false },
  });
  const program = join(folder, 'mainJob.ts');
  cpSync('__tests__/support/generatedClient/mainJob.ts', program);
  const options = '--strict --noEmit --module preserve --target es2022'.split(' ');
  const { status, stdout } = spawnSync(resolve('node_modules/.bin/tsc'), [...options, program], {
    cwd: folder,
    encoding: 'utf8',
  });
  expect({ status, stdout }).toEqual({ status: 0, stdout: '' });

  const { runMainJob } = await import(program);
  const pdf = await samplePdf();
  const today = await dayFromNow(server.facility, 0);
  const seen = await runMainJob(server.url, today, new File([pdf], 'Duties.pdf'));

  expect(seen.posting.attachment).toMatchObject({ name: 'Duties.pdf', kind: 'pdf' });
  expect(seen.repeat.id).toBe(seen.posting.id);
  expect(seen.card).toMatchObject({ rateCents: 30_000, rateUnit: 'hour' });
  expect(seen.attachment.type).toBe('application/pdf');
  expect(Buffer.from(await seen.attachment.arrayBuffer())).toEqual(pdf);
  expect(seen.refusal).toMatchObject({ status: 409, detail: expect.any(String) });
  expect(seen.offer).toMatchObject({ rateCents: 30_000, feeCents: 4500 });
  expect(seen.entry).toMatchObject({ status: 'confirmed', hours: 8 });
});
