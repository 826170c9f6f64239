import { availableParallelism } from 'node:os';
import { stripVTControlCharacters } from 'node:util';
import { buildWebApp } from './buildSteps';
import { provideChromium, providePostgres } from './programs';
import { run, type Step } from './run';

const checks: Step[] = [
  { name: 'Format', command: 'prettier --check .' },
  { name: 'Types', command: 'tsc --noEmit' },
  { name: 'Import rules', command: 'depcruise App.tsx src server' },
  {
    name: 'Lint',
    command: 'eslint --max-warnings 0 --cache --cache-location node_modules/.cache/eslint .',
  },
  {
    name: 'iOS and Android bundles',
    command:
      'expo export --platform ios --platform android --no-bytecode --no-minify --output-dir node_modules/.cache/native-bundles',
  },
];

const suites: Step[] = [
  { name: 'Rule and server tests', command: 'vitest run' },
  { name: 'Screen tests for iOS and Android', command: 'jest' },
  { name: 'Browser tests', command: 'playwright test' },
];

const failed: string[] = [];
let passedCount = 0;

async function attempt(step: Step): Promise<void> {
  try {
    const output = stripVTControlCharacters(await run(step));
    const count = Number([...output.matchAll(/(\d+) passed/g)].at(-1)?.[1] ?? 0);
    if (count > 0) console.log(`  ${count} tests`);
    passedCount += count;
  } catch {
    failed.push(step.name);
  }
}

providePostgres();
process.env.CHROMIUM_PATH = await provideChromium();

const tasks = [buildWebApp, ...checks.map((check) => () => attempt(check))];
await Promise.all(
  Array.from({ length: Math.min(availableParallelism(), 3) }, async () => {
    for (let task = tasks.shift(); task; task = tasks.shift()) await task();
  }),
);
// One at a time, since each suite uses every core.
for (const suite of suites) await attempt(suite);

if (failed.length > 0) console.error(`Failed: ${failed.join(', ')}`);
console.log(`${passedCount} passed, ${failed.length} failed`);
process.exitCode = failed.length > 0 ? 1 : 0;
