import { execFileSync } from 'node:child_process';
import { readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../support/demoTemplate';

test('prebuild writes both native projects, with permissions, links and the privacy manifest', () => {
  const folder = scratchFolder();
  execFileSync('git', ['checkout-index', '--all', `--prefix=${folder}/`]);
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: folder,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://jobs.example.com',
    },
  });
  const read = (path) => readFileSync(join(folder, path), 'utf8');

  const info = read('ios/RadiologyMarketplace/Info.plist');
  for (const text of ['government ID and a selfie', 'Face ID confirms', 'radiologymarketplace'])
    expect(info).toContain(text);
  expect(info).not.toContain('NSMicrophoneUsageDescription');
  expect(read('ios/RadiologyMarketplace/RadiologyMarketplace.entitlements')).toContain(
    'webcredentials:jobs.example.com',
  );
  expect(read('ios/RadiologyMarketplace/PrivacyInfo.xcprivacy')).toContain(
    'NSPrivacyCollectedDataTypeCrashData',
  );

  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:host="jobs.example.com"');
  expect(manifest).toMatch(/RECORD_AUDIO" tools:node="remove"/);
});
