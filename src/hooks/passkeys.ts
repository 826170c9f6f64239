import {
  deviceName,
  makePasskey,
  signWithPasskey,
  supportsPasskeys,
} from '@/helpers/device/passkeys';
import { passkeyRoutes, type Assertion, type Passkey } from '@/types/passkeys';
import type { Failure, Outcome } from '@/types/remote';
import { useStartSession } from './session';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';

const useSite = defineRead(passkeyRoutes.readSite, []);
const useStartSignIn = defineWrite(passkeyRoutes.startSignIn, []);
const useSignIn = defineWrite(passkeyRoutes.signIn, []);
const useRenew = defineWrite(passkeyRoutes.renew, []);
const useStartAdding = defineWrite(passkeyRoutes.startAdding, []);
const useAdd = defineWrite(passkeyRoutes.add, ['account']);

export const usePasskeys = defineList(passkeyRoutes.list, ['account']);
export const useRemovePasskey = defineWrite(passkeyRoutes.remove, ['account']);

/** Undefined until the server has said where its passkeys work. */
export function useSupportsPasskeys(): boolean | undefined {
  const site = useSite({}).data;
  return site && supportsPasskeys(site);
}

/** Devices do not tell a closed prompt from a missing passkey, so the message covers both. */
async function fromDevice<Answer>(
  prompt: Promise<Answer | null>,
  message: string,
): Promise<Outcome<Answer>> {
  const data = await prompt.catch(() => null);
  return data ? { data } : { error: { status: 400, message, errors: [] } };
}

function useAssertion(): () => Promise<Outcome<Assertion>> {
  const start = useStartSignIn();
  return async () => {
    const { data, error } = await start({});
    if (error) return { error };
    return fromDevice(signWithPasskey(data), 'No passkey was used. Try again, or use a code.');
  };
}

export function useSignInWithPasskey(): () => Promise<Failure | undefined> {
  const assert = useAssertion();
  const signIn = useSignIn();
  const startSession = useStartSession();
  return async () => {
    const signed = await assert();
    if (signed.error) return signed.error;
    const { data, error } = await signIn({ body: { credential: signed.data } });
    if (data) await startSession(data);
    return error;
  };
}

export function useRenewWithPasskey(): () => Promise<Failure | undefined> {
  const assert = useAssertion();
  const renew = useRenew();
  return async () => {
    const signed = await assert();
    return signed.error ?? (await renew({ body: { credential: signed.data } })).error;
  };
}

export function useAddPasskey(): () => Promise<Outcome<Passkey>> {
  const start = useStartAdding();
  const add = useAdd();
  return async () => {
    const { data, error } = await start({});
    if (error) return { error };
    const made = await fromDevice(
      makePasskey(data),
      'No passkey was added. The prompt was closed, or this device already has one.',
    );
    if (made.error) return { error: made.error };
    return add({ body: { credential: made.data, name: deviceName() } });
  };
}
