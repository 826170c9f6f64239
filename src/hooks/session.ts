import { useEffect } from 'react';
import { clearAddressBar } from '@/helpers/device/addressBar';
import { storeToken } from '@/helpers/device/sessionToken';
import { clearUserStorage, reopenUserStorage } from '@/helpers/device/userStorage';
import { meRoutes, type Account } from '@/types/me';
import type { Failure, Outcome, Remote } from '@/types/remote';
import { serviceRoutes } from '@/types/service';
import { signInRoutes, type SignedIn } from '@/types/signIn';
import { useAppDispatch, useAppSelector } from './store/createStore';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';
import { accountLoaded, sessionStarted, signedOut, type Session } from './store/sessionSlice';

const useMe = defineRead(meRoutes.read, ['account', 'packet']);
const useAbout = defineRead(serviceRoutes.about, []);
const useVerifyCode = defineWrite(signInRoutes.verifyCode, []);
const useEndSession = defineWrite(signInRoutes.signOut, []);

export const useRequestCode = defineWrite(signInRoutes.requestCode, []);
export const useJoinAsFacility = defineWrite(meRoutes.joinAsFacility, ['account']);
export const useJoinAsRadiologist = defineWrite(meRoutes.joinAsRadiologist, ['account']);

export function useSession(): Session {
  return useAppSelector((state) => state.session);
}

/** Keeps the session's account in step with the server. Mounted once, at the root. */
export function useAccountSync(): Remote<Account> {
  const dispatch = useAppDispatch();
  const { status } = useSession();
  const me = useMe(status === 'unknown' || status === 'signedIn' ? {} : null);
  useEffect(() => {
    if (me.data) dispatch(accountLoaded(me.data));
  }, [dispatch, me.data]);
  return me;
}

export function useIsDemo(): boolean {
  return useAbout({}).data?.isDemo ?? false;
}

export function useStartSession(): (session: SignedIn) => Promise<void> {
  const dispatch = useAppDispatch();
  return async ({ token, user }) => {
    reopenUserStorage(user.id);
    await storeToken(token);
    dispatch(sessionStarted());
  };
}

export function useSignInWithCode(): (email: string, code: string) => Promise<Failure | undefined> {
  const verifyCode = useVerifyCode();
  const startSession = useStartSession();
  return async (email, code) => {
    const { data, error } = await verifyCode({ body: { email, code } });
    if (data) await startSession(data);
    return error;
  };
}

/** Leaves nothing of the user on this device. For when the server has already ended the session. */
export function useForgetSession(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const userId = useSession().account?.user.id;
  return async () => {
    await storeToken(null);
    if (userId) await clearUserStorage(userId);
    dispatch(signedOut());
    clearAddressBar();
  };
}

export function useSignOut(): () => Promise<Outcome<object>> {
  const endSession = useEndSession();
  const forgetSession = useForgetSession();
  return async () => {
    const { error } = await endSession({});
    if (error && error.status !== 401) return { error };
    await forgetSession();
    return { data: {} };
  };
}
