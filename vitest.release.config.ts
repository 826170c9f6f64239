import { defineConfig } from 'vitest/config';
import { resolve } from './vitest.config.js';

export default defineConfig({
  resolve,
  test: {
    include: ['__tests__/release/**/*.test.ts'],
    globalSetup: '__tests__/support/demoTemplate.ts',
    setupFiles: '__tests__/support/seedProperties.ts',
    fileParallelism: false,
    reporters: 'verbose',
    testTimeout: 1_200_000,
    hookTimeout: 1_200_000,
  },
});
