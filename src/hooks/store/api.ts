import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { callRoute, type RouteInput } from '@/helpers/client/callRoute';
import { signInEnded } from '@/helpers/client/failure';
import type { RouteContract } from '@/types/contract';
import type { Failure } from '@/types/remote';
import { connectionChanged } from './connectionSlice';
import { sessionRefused } from './sessionSlice';

/** Reads say which of these they show, and writes which they change. */
export const tags = [
  'account',
  'packet',
  'postings',
  'drafts',
  'feed',
  'applications',
  'conversations',
  'agreements',
  'timesheets',
  'billing',
  'queue',
] as const;
export type Tag = (typeof tags)[number];

const baseQuery: BaseQueryFn<
  { contract: RouteContract; input: RouteInput },
  unknown,
  Failure
> = async ({ contract, input }, { dispatch, signal }) => {
  const { data, error } = await callRoute(contract, input);
  // The refusal of a sign-in that has been left says nothing of the next one.
  if (signal.aborted) return { error: signInEnded };
  if (error?.status === 'unreachable') dispatch(connectionChanged(false));
  if (error?.status === 401 && contract.access !== 'public') dispatch(sessionRefused());
  return error ? { error } : { data };
};

/** Each capability's hooks add their endpoints through `defineRead`, `defineList` and `defineWrite`. */
export const api = createApi({
  baseQuery,
  tagTypes: tags,
  endpoints: () => ({}),
  keepUnusedDataFor: 600,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
});

export function endpointName({ method, path }: RouteContract): string {
  return `${method} ${path}`;
}
