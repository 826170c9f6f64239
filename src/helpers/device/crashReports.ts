import Constants from 'expo-constants';
import { Platform } from 'react-native';

type Sdk = typeof import('@react-native-firebase/crashlytics');

/** A build without its Firebase file has no native module, so the package must not even load. */
function withCrashlytics(use: (sdk: Sdk) => unknown): void {
  if (!Constants.expoConfig?.extra?.firebasePlatforms?.includes(Platform.OS)) return;
  // A failure to report must never become another crash.
  import('@react-native-firebase/crashlytics').then(use).catch(console.warn);
}

/** The id is all that reports hold about a person. The first call also starts catching crashes. */
export function tieCrashReportsTo(userId: string | null): void {
  withCrashlytics((sdk) => sdk.setUserId(sdk.getCrashlytics(), userId ?? ''));
}

export function reportCrash(error: unknown): void {
  const reported =
    error instanceof Error ? error : new Error('Something other than an error was thrown.');
  withCrashlytics((sdk) => sdk.recordError(sdk.getCrashlytics(), reported));
}
