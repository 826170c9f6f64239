import { defineConfig } from '@playwright/test';
import usual from './playwright.config';

export default defineConfig(usual, {
  testDir: '__tests__/release',
  testMatch: '*.browser.ts',
  workers: 1,
  timeout: 600_000,
});
