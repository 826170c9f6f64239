import {
  combineSlices,
  configureStore,
  type Action,
  type EnhancedStore,
  type Middleware,
  type ThunkDispatch,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { api } from './api';
import { chatSlice } from './chatSlice';
import { connectionSlice } from './connectionSlice';
import { jobNewsSlice } from './jobNewsSlice';
import { lastRepliesSlice } from './lastRepliesSlice';
import { sessionSlice, sessionStarted } from './sessionSlice';

const slices = combineSlices(
  api,
  sessionSlice,
  connectionSlice,
  lastRepliesSlice,
  chatSlice,
  jobNewsSlice,
);
export type AppState = ReturnType<typeof slices>;

/** Drops what the device keeps for a user once they are gone, so the next one sees none of it. */
function reducer(state: AppState | undefined, action: Action): AppState {
  const next = slices(state, action);
  const [before, after] = [state?.session.account?.user, next.session.account?.user];
  if (before?.id === after?.id && before?.facilityId === after?.facilityId) return next;
  return {
    ...next,
    lastReplies: lastRepliesSlice.getInitialState(),
    chat: chatSlice.getInitialState(),
  };
}

/**
 * Empties the cache when a user leaves, or a browser's cookie changes hands under an open app.
 * Only the dispatched action also gives up the calls under way, which new screens would wait on.
 */
const resetWhenUserLeaves: Middleware<object, AppState> = (store) => (next) => (action) => {
  const { account, status } = store.getState().session;
  const result = next(action);
  const hasLeft = account && account.user.id !== store.getState().session.account?.user.id;
  // Whoever was still being asked about has left too, once someone signs in.
  if (hasLeft || (status === 'unknown' && sessionStarted.match(action)))
    store.dispatch(api.util.resetApiState());
  return result;
};

export function createStore(): EnhancedStore<AppState> {
  return configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(
        api.middleware,
        resetWhenUserLeaves,
      ),
  });
}

export const useAppStore = useStore.withTypes<EnhancedStore<AppState>>();
export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<ThunkDispatch<AppState, undefined, Action>>();
