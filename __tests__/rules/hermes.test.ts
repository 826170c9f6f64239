import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { feeCases } from '../support/feeCases';
import { typedRates } from '../support/typedRates';

// The package has no build for other machines.
const folder = { 'linux x64': 'linux64-bin', 'darwin x64': 'osx-bin', 'darwin arm64': 'osx-bin' }[
  `${process.platform} ${process.arch}`
];
const hermes = `node_modules/hermes-engine-cli/${folder}/hermes`;

const sample = <T>(arbitrary: fc.Arbitrary<T>) => fc.sample(arbitrary, 300);
const typedCases = JSON.parse(readFileSync('__tests__/cases/typedRates.json', 'utf8')).cases;
const clockChanges = ['2027-03-14T09:59:00Z', '2027-03-14T10:00:00Z', '2027-11-07T08:30:00Z'];
const inputs = {
  money: [
    ...feeCases,
    ...sample(
      fc.record({
        rateCents: fc.integer({ min: 1, max: 500_000_000 }),
        rateUnit: fc.constantFrom('hour', 'read', 'shift', 'salary'),
        quantity: fc.integer({ min: 1, max: 40_000 }).map((quarters) => quarters / 4),
      }),
    ),
  ],
  typed: [...typedCases.map(({ text }) => ({ text, unit: 'hour' })), ...sample(typedRates)],
  dates: [
    ...[...clockChanges, '2028-02-29T23:59:59Z'].map((moment) => ({ moment, offset: 1 })),
    ...sample(
      fc.record({
        moment: fc
          .date({ min: new Date('2024-01-01'), max: new Date('2037-01-01'), noInvalidDate: true })
          .map((date) => date.toISOString()),
        offset: fc.integer({ min: -800, max: 800 }),
      }),
    ),
  ],
};

const scratch = mkdtempSync(join(tmpdir(), 'hermes-'));
afterAll(() => rmSync(scratch, { recursive: true }));

beforeAll(() => {
  const [bundle] = buildSync({
    entryPoints: ['__tests__/support/hermesRules.ts'],
    bundle: true,
    write: false,
  }).outputFiles;
  // As the app is compiled, but for an engine without classes or block scope.
  const compiled = transformSync(bundle!.text, {
    filename: 'rules.js',
    configFile: false,
    presets: [
      ['babel-preset-expo', { enableBabelRuntime: false, unstable_transformProfile: 'hermes-v0' }],
    ],
  })!.code;
  const given = `var inputs = ${JSON.stringify(inputs)};\n`;
  writeFileSync(join(scratch, 'hermes.js'), given + compiled);
  writeFileSync(join(scratch, 'node.js'), `var print = console.log;\n${given}${bundle!.text}`);
});

test.skipIf(!folder).each(['America/Los_Angeles', 'Pacific/Guam'])(
  "the money, date and typed-rate rules give Node's results on Hermes, in %s",
  (TZ) => {
    const resultsOf = (program: string, ...args: string[]) =>
      execFileSync(program, args, { env: { TZ, LC_ALL: 'C.UTF-8' }, encoding: 'utf8' })
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));
    const onNode = resultsOf(process.execPath, join(scratch, 'node.js'));
    expect(onNode).toHaveLength(Object.values(inputs).flat().length);
    expect(resultsOf(hermes, '-w', join(scratch, 'hermes.js'))).toEqual(onNode);
  },
);
