import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export const resolve = { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } };

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      {
        resolve,
        test: {
          name: 'rules',
          include: ['__tests__/rules/**/*.test.ts'],
          setupFiles: '__tests__/support/seedProperties.ts',
          isolate: false,
          testTimeout: 30_000,
        },
      },
      {
        resolve,
        test: {
          name: 'server',
          include: ['__tests__/server/**/*.test.ts'],
          globalSetup: '__tests__/support/demoTemplate.ts',
          setupFiles: '__tests__/support/seedProperties.ts',
          isolate: false,
          testTimeout: 240_000,
          hookTimeout: 240_000,
        },
      },
    ],
  },
});
