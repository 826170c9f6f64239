import { availableParallelism } from 'node:os';
import { stripVTControlCharacters } from 'node:util';
import seedTemplate from '../__tests__/support/demoTemplate';
import { buildWebApp } from './buildWebApp';
import { provideChromium, providePostgres } from './programs';
import { run, type Step } from './run';

// Each worker loads and warms up on its own, so more of them than this only add work.
const workers = Math.ceil(availableParallelism() / 2);

const serverTests: Step = {
  name: 'Rule and server tests',
  command: `vitest run --maxWorkers ${workers}`,
};
const screenTests: Step = {
  name: 'Screen tests for iOS and Android',
  command: `jest --maxWorkers ${workers}`,
};
const browserTests: Step = { name: 'Browser tests', command: 'playwright test' };
const nativeBundles: Step = {
  name: 'iOS and Android bundles',
  command:
    'expo export --platform ios --platform android --no-bytecode --no-minify --max-workers 1 --output-dir node_modules/.cache/native-bundles',
  env: { SHARE_TRANSFORMS: '1' },
};
const checks: Step[] = [
  {
    name: 'Lint',
    command: 'oxlint --type-aware --report-unused-disable-directives --deny-warnings',
  },
  { name: 'Types', command: 'tsc --noEmit' },
  { name: 'Types of the web twins', command: 'tsc --noEmit -p tsconfig.web.json' },
  { name: 'Format', command: 'oxfmt --check' },
  { name: 'Import rules', command: 'depcruise App.tsx src server' },
];

const failed: string[] = [];
let passedCount = 0;

async function attempt(step: Step, ...needs: Promise<unknown>[]): Promise<void> {
  try {
    await Promise.all(needs);
    const output = stripVTControlCharacters(await run(step));
    const count = Number([...output.matchAll(/(\d+) passed/g)].at(-1)?.[1] ?? 0);
    if (count > 0) console.log(`  ${count} tests`);
    passedCount += count;
  } catch (error) {
    console.error(String(error));
    failed.push(step.name);
  }
}

providePostgres();
process.env.CHROMIUM_PATH = await provideChromium('chromium-headless-shell');

const template = seedTemplate();
// The longest come first, so that none is left running alone at the end.
const tasks = [
  () => attempt(browserTests, template, buildWebApp()),
  () => attempt(serverTests, template),
  () => attempt(screenTests, template),
  ...[nativeBundles, ...checks].map((step) => () => attempt(step)),
];
// Four at a time, so that one has the processor while another waits.
async function takeTasks(): Promise<void> {
  for (let task = tasks.shift(); task; task = tasks.shift()) await task();
}
await Promise.all(Array.from({ length: 4 }, takeTasks));
const tearDown = await template;
tearDown();

if (failed.length > 0) console.error(`Failed: ${failed.join(', ')}`);
console.log(`${passedCount} passed, ${failed.length} failed`);
process.exitCode = failed.length > 0 ? 1 : 0;
