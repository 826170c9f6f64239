import { readFileSync } from 'node:fs';
import { afterEach, expect, test, vi } from 'vitest';
import { addresses } from '@/types/addresses';
import configure from '../../app.config.js';

const server = 'https://jobs.example.com';

function configWith(variables: Record<string, string>) {
  const unset = { EAS_BUILD_PROFILE: '', EXPO_PUBLIC_SERVER_URL: '' };
  for (const [name, value] of Object.entries({ ...unset, ...variables })) vi.stubEnv(name, value);
  return configure({ config: JSON.parse(readFileSync('app.json', 'utf8')).expo });
}

afterEach(() => vi.unstubAllEnvs());

test.each(['', 'http://192.168.1.20:3000', 'jobs.example.com'])(
  'only a development build may have "%s" for its server',
  (EXPO_PUBLIC_SERVER_URL) => {
    for (const EAS_BUILD_PROFILE of ['preview', 'production'])
      expect(() => configWith({ EXPO_PUBLIC_SERVER_URL, EAS_BUILD_PROFILE })).toThrow(
        /^Set EXPO_PUBLIC_SERVER_URL/,
      );
    for (const EAS_BUILD_PROFILE of ['', 'development'])
      expect(configWith({ EXPO_PUBLIC_SERVER_URL, EAS_BUILD_PROFILE }).android).not.toHaveProperty(
        'intentFilters',
      );
  },
);

test("Android claims each screen and the public job page, and none of the server's own pages", () => {
  const { android } = configWith({ EXPO_PUBLIC_SERVER_URL: server });
  const isClaimed = (address: string) =>
    android.intentFilters[0].data.some(({ path, pathPrefix }) =>
      path ? address === path : address.startsWith(pathPrefix ?? '/'),
    );
  const ours = [...Object.values(addresses), '/public/jobs/:id'];
  expect(ours.filter((address) => !isClaimed(address.replace(':id', 'a1')))).toEqual([]);
  expect(['/', '/privacy', '/api/v1/files/a1', '/public/other'].filter(isClaimed)).toEqual([]);
});

test('a platform takes its Firebase file from EAS without the other', () => {
  const release = {
    EXPO_PUBLIC_SERVER_URL: server,
    EAS_BUILD_PROFILE: 'production',
    GOOGLE_SERVICES_JSON: '/secrets/android',
  };
  const { android, extra } = configWith(release);
  expect(android.googleServicesFile).toBe('/secrets/android');
  expect(extra.firebasePlatforms).toContain('android');
});

test('phones stay upright, and iOS has scenes and a reason to save a photo', () => {
  const { orientation, ios, plugins } = configWith({});
  expect(orientation).toBe('portrait');
  expect(ios.infoPlist.NSPhotoLibraryAddUsageDescription).toMatch(/photos/);
  expect(plugins.at(-1)).toMatchObject([
    'expo-build-properties',
    { ios: { enableSceneSupport: true } },
  ]);
});
