import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { afterAll, beforeAll } from 'vitest';

const folder = { 'linux x64': 'linux64-bin', 'darwin x64': 'osx-bin', 'darwin arm64': 'osx-bin' }[
  `${process.platform} ${process.arch}`
];

/** The package has no build for other machines. */
export const hasHermes = folder !== undefined;

/** Prepares a program that prints lines of JSON, and gives a function that runs it on both engines. */
export function onNodeAndHermes(entry: string, inputs: unknown) {
  const scratch = mkdtempSync(join(tmpdir(), 'hermes-'));
  afterAll(() => rmSync(scratch, { recursive: true }));

  beforeAll(() => {
    const [bundle] = buildSync({
      entryPoints: [entry],
      bundle: true,
      write: false,
      conditions: ['react-native'],
    }).outputFiles;
    // As the app is compiled, but for an engine without classes or block scope.
    const compiled = transformSync(bundle!.text, {
      filename: 'rules.js',
      configFile: false,
      presets: [
        [
          'babel-preset-expo',
          { enableBabelRuntime: false, unstable_transformProfile: 'hermes-v0' },
        ],
      ],
    })!.code;
    const given = `var inputs = ${JSON.stringify(inputs)};\n`;
    writeFileSync(join(scratch, 'hermes.js'), given + compiled);
    writeFileSync(join(scratch, 'node.js'), `var print = console.log;\n${given}${bundle!.text}`);
  });

  return (TZ: string) => {
    const resultsOf = (program: string, ...args: string[]) =>
      execFileSync(program, args, { env: { TZ, LC_ALL: 'C.UTF-8' }, encoding: 'utf8' })
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));
    return {
      onNode: resultsOf(process.execPath, join(scratch, 'node.js')),
      onHermes: resultsOf(
        `node_modules/hermes-engine-cli/${folder}/hermes`,
        '-w',
        join(scratch, 'hermes.js'),
      ),
    };
  };
}
