import { Platform } from 'react-native';
import { create, get, isSupported } from 'react-native-passkeys';
import type { Assertion, CreationOptions, NewCredential, RequestOptions } from '@/types/passkeys';

export function supportsPasskeys(): boolean {
  return isSupported();
}

export function deviceName(): string {
  if (Platform.OS !== 'ios') return 'Android';
  return Platform.isPad ? 'iPad' : 'iPhone';
}

/** Rejects, or gives null, when the prompt is closed or the device refuses. */
export function makePasskey(options: CreationOptions): Promise<NewCredential | null> {
  return create(options);
}

export function signWithPasskey(options: RequestOptions): Promise<Assertion | null> {
  return get(options);
}
