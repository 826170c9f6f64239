import { waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import * as Passkeys from 'react-native-passkeys';
import { reportCrash, tieCrashReportsTo } from '@/helpers/device/crashReports';
import {
  deviceName,
  makePasskey,
  signWithPasskey,
  supportsPasskeys,
} from '@/helpers/device/passkeys';
import { confirmPresence } from '@/helpers/device/presence';
import { readToken, storeToken } from '@/helpers/device/sessionToken';

// These stand-ins show what the app asks of each package, and not what a phone then does.
const mockCrashlytics = { loaded: jest.fn(), setUserId: jest.fn(), recordError: jest.fn() };
jest.mock('@react-native-firebase/crashlytics', () => {
  mockCrashlytics.loaded();
  return { ...mockCrashlytics, getCrashlytics: () => 'instance' };
});
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

jest.mock('react-native-passkeys', () => ({
  isSupported: jest.fn(() => true),
  create: jest.fn(),
  get: jest.fn(),
}));
jest.mock('@/helpers/device/serverUrl', () => ({ serverUrl: 'https://jobs.example.com' }));

beforeEach(() => expect.hasAssertions());

describe('crashReports', () => {
  test('Crashlytics loads only on a platform with Firebase, and learns only the user id', async () => {
    const crash = new Error('Made up');
    Constants.expoConfig!.extra!.firebasePlatforms = [Platform.OS === 'ios' ? 'android' : 'ios'];
    tieCrashReportsTo('an id');
    reportCrash(crash);
    await new Promise(setImmediate);
    expect(mockCrashlytics.loaded).not.toHaveBeenCalled();

    Constants.expoConfig!.extra!.firebasePlatforms = [Platform.OS];
    tieCrashReportsTo('an id');
    tieCrashReportsTo(null);
    reportCrash(crash);
    await waitFor(() =>
      expect(mockCrashlytics.recordError).toHaveBeenCalledWith('instance', crash),
    );
    expect(mockCrashlytics.setUserId.mock.calls).toEqual([
      ['instance', 'an id'],
      ['instance', ''],
    ]);
  });
});

describe('presence', () => {
  test('presence is asked of phones with biometrics only, and a closed prompt fails', async () => {
    const { getEnrolledLevelAsync, authenticateAsync, SecurityLevel } =
      jest.mocked(LocalAuthentication);
    authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
    expect(await confirmPresence()).toBe(true);
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
    expect(await confirmPresence()).toBe(false);
    authenticateAsync.mockResolvedValue({ success: true });
    expect(await confirmPresence()).toBe(true);
  });
});

describe('sessionToken', () => {
  test('is read from the keychain at launch, and erased from it at sign-out', async () => {
    await SecureStore.setItemAsync('session-token', 'from last time');
    expect(await readToken()).toBe('from last time');
    for (const token of ['new', null]) {
      await storeToken(token);
      expect([await readToken(), await SecureStore.getItemAsync('session-token')]).toEqual([
        token,
        token,
      ]);
    }
  });
});

describe('passkeys', () => {
  test('are offered only if the server names this app, at the HTTPS address that it was built for', () => {
    const site = { origin: 'https://jobs.example.com', phoneApps: [Platform.OS] };
    expect(supportsPasskeys(site)).toBe(true);
    expect(
      supportsPasskeys({ ...site, phoneApps: [Platform.OS === 'ios' ? 'android' : 'ios'] }),
    ).toBe(false);
    expect(supportsPasskeys({ ...site, origin: 'https://other.example.com' })).toBe(false);
    jest.mocked(Passkeys.isSupported).mockReturnValueOnce(false);
    expect(supportsPasskeys(site)).toBe(false);
  });

  test('the server’s options reach the phone as they are, and the passkey is named for it', async () => {
    const options: any = { challenge: 'made-up' };
    jest.mocked(Passkeys.create).mockImplementation(async (made): Promise<any> => ({ made }));
    jest.mocked(Passkeys.get).mockImplementation(async (signed): Promise<any> => ({ signed }));
    expect(await makePasskey(options)).toEqual({ made: options });
    expect(await signWithPasskey(options)).toEqual({ signed: options });
    expect(deviceName()).toBe(Platform.OS === 'ios' ? 'iPhone' : 'Android');
  });
});
