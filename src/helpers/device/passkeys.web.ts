import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import type {
  Assertion,
  CreationOptions,
  NewCredential,
  PasskeySite,
  RequestOptions,
} from '@/types/passkeys';

const systems = ['iPhone', 'iPad', 'Android', 'Windows', 'Mac', 'Linux'];

export function supportsPasskeys({ origin }: PasskeySite): boolean {
  return browserSupportsWebAuthn() && origin === window.location.origin;
}

export function deviceName(): string {
  const system = systems.find((name) => navigator.userAgent.includes(name));
  return system ? `Browser on ${system}` : 'Browser';
}

export function makePasskey(optionsJSON: CreationOptions): Promise<NewCredential | null> {
  return startRegistration({ optionsJSON });
}

export function signWithPasskey(optionsJSON: RequestOptions): Promise<Assertion | null> {
  return startAuthentication({ optionsJSON });
}
