import {
  combineSlices,
  configureStore,
  isAnyOf,
  type Action,
  type EnhancedStore,
  type ThunkDispatch,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { api } from './api';
import { connectionSlice } from './connectionSlice';
import { sessionRefused, sessionSlice, signedOut } from './sessionSlice';

const slices = combineSlices(api, sessionSlice, connectionSlice);
export type AppState = ReturnType<typeof slices>;

const endsSession = isAnyOf(signedOut, sessionRefused);

/** Drops all that was fetched when a session ends, so the next user sees none of it. */
function reducer(state: AppState | undefined, action: Action): AppState {
  const isLeaving = state?.session.status === 'signedIn' && endsSession(action);
  return slices(isLeaving ? slices(state, api.util.resetApiState()) : state, action);
}

export function createStore(): EnhancedStore<AppState> {
  return configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(api.middleware),
  });
}

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<ThunkDispatch<AppState, undefined, Action>>();
