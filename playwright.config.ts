import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { provideChromium } from './scripts/programs';

export default defineConfig({
  testDir: '__tests__/e2e',
  globalSetup: './__tests__/support/demoTemplate.ts',
  fullyParallel: true,
  workers: availableParallelism(),
  build: { external: ['**/dist/server/**'] },
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  // A test that fails now and then has found a race, in the app or in itself.
  retries: 0,
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Los_Angeles',
    // Each browser would fetch the whole app once more. One test allows them.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: await provideChromium(),
      args: [
        '--disable-background-networking',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        // No page lives long enough to repay the optimising compiler.
        '--js-flags=--max-optimized-bytecode-size=0',
      ],
    },
  },
});
