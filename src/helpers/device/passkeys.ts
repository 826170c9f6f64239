import { Platform } from 'react-native';
import { create, get, isSupported } from 'react-native-passkeys';
import type {
  Assertion,
  CreationOptions,
  NewCredential,
  PasskeySite,
  RequestOptions,
} from '@/types/passkeys';
import { serverUrl } from './serverUrl';

/** The library looks only at the system's version. */
export function supportsPasskeys({ origin, phoneApps }: PasskeySite): boolean {
  return isSupported() && phoneApps.includes(Platform.OS) && origin === new URL(serverUrl).origin;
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
