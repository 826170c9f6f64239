import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** Asks for a face or fingerprint, with the passcode as the way out. A phone with neither passes. */
export async function confirmPresence(promptMessage = 'Confirm that it is you'): Promise<boolean> {
  if ((await getEnrolledLevelAsync()) < SecurityLevel.BIOMETRIC_WEAK) return true;
  return (await authenticateAsync({ promptMessage })).success;
}
