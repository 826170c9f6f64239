import { waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as LocalAuthentication from 'expo-local-authentication';
import { reportCrash, tieCrashReportsTo } from '@/helpers/device/crashReports';
import { confirmPresence } from '@/helpers/device/presence';

// These stand-ins show what the app asks of the two packages, and not what a phone then does.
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

test('Crashlytics loads only in a build with Firebase, and learns only the user id', async () => {
  const crash = new Error('Made up');
  tieCrashReportsTo('an id');
  reportCrash(crash);
  await new Promise(setImmediate);
  expect(mockCrashlytics.loaded).not.toHaveBeenCalled();

  Constants.expoConfig!.extra!.firebasePlatforms = ['ios', 'android'];
  tieCrashReportsTo('an id');
  tieCrashReportsTo(null);
  reportCrash(crash);
  await waitFor(() => expect(mockCrashlytics.recordError).toHaveBeenCalledWith('instance', crash));
  expect(mockCrashlytics.setUserId.mock.calls).toEqual([
    ['instance', 'an id'],
    ['instance', ''],
  ]);
});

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
