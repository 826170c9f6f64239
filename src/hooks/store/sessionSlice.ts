import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '@/types/me';

export interface Session {
  /** It is `unknown` until the server has been asked. */
  status: 'unknown' | 'signedIn' | 'signedOut' | 'expired';
  account: Account | null;
  /** How far the server's clock is ahead of this device's, in milliseconds. */
  clockOffset: number;
}

const initialState: Session = { status: 'unknown', account: null, clockOffset: 0 };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    accountLoaded: {
      prepare: (account: Account, clockOffset = Date.parse(account.now) - Date.now()) => ({
        payload: { account, clockOffset },
      }),
      reducer: (_state, { payload }: PayloadAction<Omit<Session, 'status'>>): Session => ({
        ...payload,
        status: 'signedIn',
      }),
    },
    /** There may be a token, whose account has yet to be read. */
    sessionStarted: (): Session => initialState,
    signedOut: (): Session => ({ ...initialState, status: 'signedOut' }),
    /** The server answered 401. */
    sessionRefused: ({ status }): Session => ({
      ...initialState,
      status: status === 'signedIn' || status === 'expired' ? 'expired' : 'signedOut',
    }),
  },
});

export const { accountLoaded, sessionStarted, signedOut, sessionRefused } = sessionSlice.actions;
