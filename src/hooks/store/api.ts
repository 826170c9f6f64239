import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { callRoute, type RouteInput } from '@/helpers/client/callRoute';
import { isTransient } from '@/helpers/client/failure';
import { isServerReachable } from '@/helpers/client/reachability';
import type { RouteContract } from '@/types/contract';
import type { Failure, Outcome } from '@/types/remote';
import { tags } from '@/types/tags';
import { connectionChanged } from './connectionSlice';
import { sessionRefused } from './sessionSlice';

export interface Call {
  contract: RouteContract;
  outcome: Promise<Outcome<unknown>>;
}

export function startCall(contract: RouteContract, input: RouteInput): Call {
  return { contract, outcome: callRoute(contract, input) };
}

const slowMilliseconds = 3000;

const baseQuery: BaseQueryFn<Call, unknown, Failure> = async (
  { contract, outcome },
  { dispatch, signal },
) => {
  // One slow or failing route does not mean that the server is gone, so the server is asked.
  async function checkConnection(): Promise<void> {
    if (!(await isServerReachable())) dispatch(connectionChanged(false));
  }
  const slow = setTimeout(() => void checkConnection(), slowMilliseconds);
  const { data, error } = await outcome.finally(() => clearTimeout(slow));
  if (error?.status === 'unreachable') dispatch(connectionChanged(false));
  else if (error && isTransient(error)) void checkConnection();
  // The refusal of a sign-in that has been left says nothing of the next one.
  if (error?.status === 401 && contract.access !== 'public' && !signal.aborted)
    dispatch(sessionRefused());
  return error ? { error } : { data };
};

/** Each capability's hooks add their endpoints through `defineRead`, `defineList` and `defineWrite`. */
export const api = createApi({
  baseQuery,
  tagTypes: tags,
  endpoints: () => ({}),
  // By default one slow call would hold back every refresh.
  invalidationBehavior: 'immediately',
  keepUnusedDataFor: 600,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
});

export function endpointName({ method, path }: RouteContract): string {
  return `${method} ${path}`;
}
