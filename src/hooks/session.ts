import { useEffect } from 'react';
import { callOnce } from '@/helpers/client/callRoute';
import { clearAddressBar } from '@/helpers/device/addressBar';
import { isSignOutOwed, storeLastUserId, storeSignOutOwed } from '@/helpers/device/sessionMarks';
import { storeToken } from '@/helpers/device/sessionToken';
import { clearUserStorage, reopenUserStorage } from '@/helpers/device/userStorage';
import { meRoutes, type Account } from '@/types/me';
import type { Failure, Remote } from '@/types/remote';
import { serviceRoutes } from '@/types/service';
import { signInRoutes, type SignedIn } from '@/types/signIn';
import { useIsOnline } from './connection';
import { forgetOnboarding } from './onboarding';
import { useAppDispatch, useAppSelector } from './store/createStore';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';
import { accountLoaded, sessionStarted, signedOut, type Session } from './store/sessionSlice';

const useMe = defineRead(meRoutes.read, ['account', 'packet']);
const useAbout = defineRead(serviceRoutes.about, []);
const useVerifyCode = defineWrite(signInRoutes.verifyCode, []);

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
    if (!me.data) return;
    reopenUserStorage(me.data.user.id);
    if (me.data.user.role) void forgetOnboarding(me.data.user.id);
    dispatch(accountLoaded(me.data));
  }, [dispatch, me.data]);
  return me;
}

export function useIsDemo(): boolean {
  return useAbout({}).data?.isDemo ?? false;
}

export function useSupportEmail(): string | undefined {
  return useAbout({}).data?.supportEmail;
}

export function useStartSession(): (session: SignedIn) => Promise<void> {
  const dispatch = useAppDispatch();
  return async ({ token }) => {
    await Promise.all([storeSignOutOwed(false), storeToken(token)]);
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

function useLeave(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const userId = useSession().account?.user.id;
  return async () => {
    if (userId) await clearUserStorage(userId);
    dispatch(signedOut());
    clearAddressBar();
    await storeLastUserId(null);
  };
}

/** Leaves nothing of the user on this device. For when the server has already ended the session. */
export function useForgetSession(): () => Promise<void> {
  const leave = useLeave();
  return async () => {
    await storeToken(null);
    await leave();
  };
}

async function endOwedSession(): Promise<void> {
  if (!(await isSignOutOwed())) return;
  // Without a retry, which could come late enough to end the next user's session.
  const { error } = await callOnce(signInRoutes.signOut);
  // Someone may have signed in meanwhile, and their token must stay.
  if ((error && error.status !== 401) || !(await isSignOutOwed())) return;
  await storeToken(null);
  await storeSignOutOwed(false);
}

/** Works offline too: the device is cleared at once, and the server is told when it can be. */
export function useSignOut(): () => Promise<void> {
  const isOnline = useIsOnline();
  const leave = useLeave();
  return async () => {
    await storeSignOutOwed(true);
    if (isOnline) await endOwedSession();
    await leave();
  };
}

/** Finishes a sign-out that the server has not heard of. Mounted once, at the root. */
export function useOwedSignOut(): void {
  const isOnline = useIsOnline();
  const { status } = useSession();
  useEffect(() => {
    if (isOnline && status === 'signedOut') void endOwedSession();
  }, [isOnline, status]);
}
