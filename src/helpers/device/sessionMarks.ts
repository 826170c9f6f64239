import AsyncStorage from '@react-native-async-storage/async-storage';

const lastUserKey = 'device/last-user';
const signOutKey = 'device/sign-out-owed';

/** Whose saved screens to open with, before the server has answered. */
export function readLastUserId(): Promise<string | null> {
  return AsyncStorage.getItem(lastUserKey);
}

export function storeLastUserId(userId: string | null): Promise<void> {
  return userId ? AsyncStorage.setItem(lastUserKey, userId) : AsyncStorage.removeItem(lastUserKey);
}

/** True after signing out offline, until the server has been told. */
export async function isSignOutOwed(): Promise<boolean> {
  return (await AsyncStorage.getItem(signOutKey)) !== null;
}

export function storeSignOutOwed(isOwed: boolean): Promise<void> {
  return isOwed ? AsyncStorage.setItem(signOutKey, 'yes') : AsyncStorage.removeItem(signOutKey);
}
