import {
  combineSlices,
  configureStore,
  type Action,
  type EnhancedStore,
  type ThunkDispatch,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { api } from './api';
import { chatSlice } from './chatSlice';
import { connectionSlice } from './connectionSlice';
import { keptSlice } from './keptSlice';
import { sessionSlice } from './sessionSlice';

const slices = combineSlices(api, sessionSlice, connectionSlice, keptSlice, chatSlice);
export type AppState = ReturnType<typeof slices>;

/** Drops all that was fetched for a user once they are gone, so the next one sees none of it. */
function reducer(state: AppState | undefined, action: Action): AppState {
  const next = slices(state, action);
  const before = state?.session.account?.user.id;
  if (before === undefined || before === next.session.account?.user.id) return next;
  return {
    ...slices(next, api.util.resetApiState()),
    kept: keptSlice.getInitialState(),
    chat: chatSlice.getInitialState(),
  };
}

export function createStore(): EnhancedStore<AppState> {
  return configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(api.middleware),
  });
}

export const useAppStore = useStore.withTypes<EnhancedStore<AppState>>();
export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<ThunkDispatch<AppState, undefined, Action>>();
