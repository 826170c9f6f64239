import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder } from '../support/demoTemplate';

/** On the files that Git holds, which are all that EAS receives. */
function prebuild(variables = {}) {
  const folder = scratchFolder();
  execFileSync('git', ['checkout-index', '--all', `--prefix=${folder}/`]);
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_SERVER_URL: 'https://jobs.example.com',
    EAS_BUILD_PROFILE: 'production',
    ...variables,
  };
  const npx = (...args: string[]) => spawnSync('npx', args, { cwd: folder, env, encoding: 'utf8' });
  const { status, stderr } = npx('expo', 'prebuild', '--no-install');
  if (status !== 0) throw new Error(stderr);
  return {
    stderr,
    read: (path) => readFileSync(join(folder, path), 'utf8'),
    has: (path) => existsSync(join(folder, path)),
    linked: (platform) =>
      Object.keys(
        JSON.parse(
          npx('expo-modules-autolinking', 'react-native-config', '--json', '-p', platform).stdout,
        ).dependencies,
      ),
  };
}

test('prebuild writes both native projects, with permissions, links and the privacy manifest', () => {
  const { read, stderr } = prebuild({ EAS_BUILD_PLATFORM: 'android' });
  expect(stderr).toContain('this build has no push');
  // Prebuild adds Expo, React and React Native to "dependencies" if they are not there.
  expect(read('package.json')).toBe(execFileSync('git', ['show', ':package.json']).toString());

  const info = read('ios/RadiologyMarketplace/Info.plist');
  for (const text of ['government ID and a selfie', 'Face ID confirms', 'radiologymarketplace'])
    expect(info).toContain(text);
  for (const key of ['UIApplicationSceneManifest', 'NSPhotoLibraryAddUsageDescription'])
    expect(info).toContain(`<key>${key}</key>`);
  const [onPhones] = /<key>UISupportedInterfaceOrientations<.*?<\/array>/s.exec(info)!;
  expect(onPhones).not.toContain('Landscape');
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
  expect(manifest).toContain('android:screenOrientation="portrait"');
  expect(manifest).toContain('android:pathPrefix="/public/jobs/"');
  const claims = manifest.match(/<data [^>]*jobs\.example\.com[^>]*>/g)!;
  expect(claims.filter((claim) => !claim.includes('android:path'))).toEqual([]);
});

test('a release build without an HTTPS server stops', () => {
  expect(() => prebuild({ EXPO_PUBLIC_SERVER_URL: '' })).toThrow('Set EXPO_PUBLIC_SERVER_URL');
});

test.each([
  ['android', 'GOOGLE_SERVICES_JSON', '{}'],
  ['ios', 'GOOGLE_SERVICES_PLIST', '<plist version="1.0"><dict/></plist>'],
])('Firebase is set up for %s alone by %s', (platform, variable, content) => {
  const file = join(scratchFolder(), 'from-eas');
  writeFileSync(file, content);
  const { read, has, linked } = prebuild({ [variable]: file });
  const appDelegate = read('ios/RadiologyMarketplace/AppDelegate.swift');
  const signs = {
    android: [
      has('android/app/google-services.json'),
      read('android/app/build.gradle').includes('com.google.gms.google-services'),
      read('android/app/build.gradle').includes('com.google.firebase.crashlytics'),
    ],
    ios: [
      has('ios/RadiologyMarketplace/GoogleService-Info.plist'),
      appDelegate.includes('FirebaseApp.configure()'),
      read('ios/Podfile.properties.json').includes('dynamic'),
    ],
  };
  for (const [name, found] of Object.entries(signs)) {
    found.push(linked(name).includes('@react-native-firebase/crashlytics'));
    expect(found, name).toEqual(Array(4).fill(name === platform));
  }
  expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
});
